import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ALPHA, GAP, INKS, MONO, ROUND, ROW } from '../../constants/tokens';
import { ratioText } from '../../utils/color/contrast';
import { Icon } from '../Icon';

function ContrastLine({ against, ratio, grade, hex, ink }) {
  const rule = { borderColor: ink + ALPHA.rule };
  return (
    <View style={styles.line}>
      <View style={[styles.sample, rule, { backgroundColor: INKS[against] }]}>
        <Icon name="text" size={16} color={hex} />
      </View>
      <View testID={`contrast-${against}`} accessible style={styles.words}>
        <Text style={[styles.against, { color: ink }]}>vs {against} </Text>
        <Text style={[styles.ratio, { color: ink }]}>{ratioText(ratio)} : 1 </Text>
        <Text style={[styles.grade, { color: ink }]}>{grade}</Text>
      </View>
    </View>
  );
}

export const ContrastBlock = memo(function ContrastBlock({ hex, readout, ink, isRoomy }) {
  return (
    <View style={[styles.block, isRoomy && styles.roomy, { borderColor: ink + ALPHA.rule }]}>
      <ContrastLine
        against="white"
        ratio={readout.vsWhite}
        grade={readout.gradeWhite}
        hex={hex}
        ink={ink}
      />
      <ContrastLine
        against="black"
        ratio={readout.vsBlack}
        grade={readout.gradeBlack}
        hex={hex}
        ink={ink}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  block: { gap: GAP.x2, paddingVertical: GAP.x3, borderTopWidth: 1 },
  roomy: { gap: GAP.x3, paddingTop: GAP.x4, paddingBottom: GAP.x6 },
  line: { ...ROW, gap: GAP.x2 },
  sample: {
    width: 30,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND.control,
    borderWidth: 1,
  },
  words: { ...ROW, flex: 1, flexWrap: 'wrap', columnGap: GAP.x1 },
  against: { fontSize: 14, minWidth: 64 },
  ratio: { fontFamily: MONO, fontSize: 15, flexGrow: 1 },
  grade: { fontSize: 14, fontWeight: '700' },
});
