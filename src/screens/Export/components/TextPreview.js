import { ScrollView, StyleSheet, Text } from 'react-native';
import { CARD, GAP, TYPE } from '../../../constants/tokens';

/** Any palette fits. Laying out thousands of lines of a large selection would take seconds. */
const MAX_LINES = 120;

export function TextPreview({ text }) {
  const shown = text.split('\n', MAX_LINES).join('\n');
  return (
    <>
      {shown.length < text.length && (
        <Text style={TYPE.note}>
          Showing the first {MAX_LINES} lines. Copy and Share take them all.
        </Text>
      )}
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.card}
        contentContainerStyle={styles.content}
      >
        <Text testID="text-preview" selectable style={styles.text}>
          {shown}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD, flexGrow: 0, flexShrink: 0 },
  content: { padding: GAP.x4 },
  text: { ...TYPE.code, fontSize: 13 },
});
