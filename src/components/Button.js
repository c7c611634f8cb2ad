import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { GAP, ROUND, ROW, THEME, TYPE } from '../constants/tokens';
import { DIMMED, Tappable } from './Tappable';

/** `kind` is `filled` for the main action, `outlined` for the others, or `bare` in a header. */
export function Button({ title, kind = 'outlined', ink, isBusy = false, ...props }) {
  const isFilled = kind === 'filled';
  const color = ink ?? (isFilled ? THEME.card : THEME.accentText);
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
    gap: GAP.x2,
    maxWidth: '100%',
    paddingHorizontal: GAP.x3,
    paddingVertical: GAP.x2,
    borderRadius: ROUND.control,
  },
  filled: { flexGrow: 1, backgroundColor: THEME.accentText },
  outlined: { flexGrow: 1, borderWidth: 1 },
  title: { ...TYPE.strong, flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2, alignSelf: 'stretch' },
});
