import { useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { THEME } from '../../../constants/tokens';
import { styles } from '../styles';

/** Any palette fits. Laying out thousands of lines of a large selection would take seconds. */
const MAX_LINES = 120;

export function TextPreview({ text }) {
  const [cardWidth, setCardWidth] = useState(Infinity);
  const [textWidth, setTextWidth] = useState(0);
  const shown = text.split('\n', MAX_LINES).join('\n');
  return (
    <>
      {shown.length < text.length && (
        <Text style={styles.note}>
          Showing the first {MAX_LINES} lines. Copy and Share take them all.
        </Text>
      )}
      {textWidth > cardWidth + 1 && (
        <View testID="scroll-hint" aria-hidden style={styles.hint}>
          <Icon name="swap-horizontal" size={18} color={THEME.secondary} />
          <Text style={styles.note}>Scroll sideways to see whole lines.</Text>
        </View>
      )}
      <View style={styles.textCard}>
        <ScrollView
          testID="text-scroller"
          horizontal
          // Lets a browser's keyboard scroll it.
          tabIndex={0}
          onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
          onContentSizeChange={setTextWidth}
          contentContainerStyle={styles.textContent}
        >
          <Text testID="text-preview" selectable style={styles.text}>
            {shown}
          </Text>
        </ScrollView>
      </View>
    </>
  );
}
