import { memo } from 'react';
import { Text, View } from 'react-native';
import { ALPHA, INKS } from '../../constants/tokens';
import { ratioText } from '../../utils/color/contrast';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { GRADE_MARKS } from './grades';
import { styles } from './styles';

function ContrastLine({ against, ratio, grade, hex, ink }) {
  const rule = { borderColor: ink + ALPHA.rule };
  return (
    <View style={styles.contrastLine}>
      <View style={[styles.sample, rule, { backgroundColor: INKS[against] }]}>
        <Icon name="text" size={16} color={hex} />
      </View>
      <View testID={`contrast-${against}`} style={styles.contrastWords}>
        <Text style={[styles.against, { color: ink }]}>{`vs ${against} `}</Text>
        <Text style={[styles.ratio, { color: ink }]}>{`${ratio} : 1 `}</Text>
        <Text style={[styles.grade, { color: ink }]}>{grade}</Text>
      </View>
      <Icon name={GRADE_MARKS[grade].icon} size={20} color={ink} />
    </View>
  );
}

export const ContrastBlock = memo(function ContrastBlock({ hex, readout, ink, isRoomy, onPress }) {
  const lines = [
    { against: 'white', ratio: ratioText(readout.vsWhite), grade: readout.gradeWhite },
    { against: 'black', ratio: ratioText(readout.vsBlack), grade: readout.gradeBlack },
  ];
  const spoken = lines.map(({ against, ratio, grade }) => `${ratio} to 1 on ${against}, ${grade}.`);
  return (
    <Tappable
      testID="contrast"
      label={`Contrast ${spoken.join(' ')}`}
      accessibilityHint="Explains the grades"
      ink={ink}
      onPress={onPress}
      style={[styles.contrast, isRoomy && styles.roomyContrast, { borderColor: ink + ALPHA.rule }]}
    >
      {lines.map((line) => (
        <ContrastLine key={line.against} {...line} hex={hex} ink={ink} />
      ))}
    </Tappable>
  );
});
