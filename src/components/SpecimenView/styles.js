import { StyleSheet } from 'react-native';
import { COLUMN, GAP, ROW } from '../../constants/tokens';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  swatch: { outlineOffset: -4 },
  column: { ...COLUMN, paddingHorizontal: GAP.x4 },
  passive: { pointerEvents: 'none' },
  toolbar: {
    ...COLUMN,
    ...ROW,
    justifyContent: 'space-between',
    padding: GAP.x2,
    pointerEvents: 'box-none',
  },
  field: {
    flexGrow: 1,
    minHeight: 96,
    justifyContent: 'center',
    padding: GAP.x4,
    pointerEvents: 'none',
  },
  hint: { fontSize: 16, textAlign: 'center', userSelect: 'none' },
  name: {
    fontSize: 32,
    fontWeight: '700',
    letterSpacing: -0.5,
    paddingBottom: GAP.x3,
    userSelect: 'none',
  },
  roomyName: { fontSize: 42, letterSpacing: -1, paddingBottom: GAP.x4 },
});
