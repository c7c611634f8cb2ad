import { StyleSheet } from 'react-native';
import { COLUMN, GAP, ROW } from '../../constants/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  swatch: { outlineOffset: -4 },
  column: { ...COLUMN, paddingHorizontal: GAP.base },
  passive: { pointerEvents: 'none' },
  toolbar: {
    ...COLUMN,
    ...ROW,
    justifyContent: 'space-between',
    padding: GAP.tight,
    pointerEvents: 'box-none',
  },
  field: {
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'center',
    padding: GAP.base,
    pointerEvents: 'none',
  },
  hint: { fontSize: 16, textAlign: 'center', userSelect: 'none' },
  name: {
    fontSize: 32,
    fontWeight: '700',
    letterSpacing: -0.5,
    paddingBottom: GAP.snug,
    userSelect: 'none',
  },
  roomyName: { fontSize: 42, letterSpacing: -1, paddingBottom: GAP.base },
});
