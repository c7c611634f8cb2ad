import { StyleSheet, Text, View } from 'react-native';
import { GAP, ROUND, THEME, TYPE } from '../../constants/tokens';

/** After a failed copy, the same text where it can be selected by hand. */
export function ManualCopy({ text }) {
  return (
    <View style={styles.box}>
      <Text style={TYPE.note}>Select the text to copy it by hand</Text>
      <Text testID="manual-copy" selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: GAP.x1,
    marginBottom: GAP.x2,
    padding: GAP.x3,
    borderWidth: 1,
    borderColor: THEME.accentText,
    borderRadius: ROUND.control,
    backgroundColor: THEME.card,
  },
  text: { ...TYPE.code, fontSize: 16 },
});
