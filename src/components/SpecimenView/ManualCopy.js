import { StyleSheet, Text, View } from 'react-native';
import { GAP, HUES, ROUND, TYPE } from '../../constants/tokens';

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
    gap: GAP.hair,
    marginBottom: GAP.tight,
    padding: GAP.snug,
    borderWidth: 1,
    borderColor: HUES.accentText,
    borderRadius: ROUND.control,
    backgroundColor: HUES.card,
  },
  text: { ...TYPE.code, fontSize: 16 },
});
