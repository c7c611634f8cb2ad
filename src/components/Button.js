import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { GAP, HUES, ROUND, ROW, TYPE } from '../constants/tokens';
import { DIMMED, Tappable } from './Tappable';

/** `kind` is `filled` for the main action, `outlined` for the others, or `bare` in a header. */
export function Button({ title, kind = 'outlined', ink, isBusy = false, ...props }) {
  const isFilled = kind === 'filled';
  const color = ink ?? (isFilled ? HUES.card : HUES.accentText);
  return (
    <Tappable
      label={title}
      ink={color}
      aria-busy={isBusy}
      pressedStyle={isFilled ? DIMMED : undefined}
      style={[styles.button, styles[kind], { borderColor: color }]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      <Text style={[styles.title, { color }]}>{title}</Text>
    </Tappable>
  );
}

/** Buttons side by side, wrapping when they do not fit. */
export const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  button: {
    ...ROW,
    justifyContent: 'center',
    gap: GAP.tight,
    maxWidth: '100%',
    paddingHorizontal: GAP.snug,
    paddingVertical: GAP.tight,
    borderRadius: ROUND.control,
  },
  filled: { flexGrow: 1, backgroundColor: HUES.accentText },
  outlined: { flexGrow: 1, borderWidth: 1 },
  title: { ...TYPE.strong, flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tight, alignSelf: 'stretch' },
});
