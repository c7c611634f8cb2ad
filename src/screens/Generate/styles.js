import { StyleSheet } from 'react-native';
import { GAP, ROUND, ROW, TARGET } from '../../constants/tokens';

export const styles = StyleSheet.create({
  // Both sides are as wide as two buttons, which keeps the chip in the middle.
  side: { ...ROW, width: 2 * TARGET },
  end: { justifyContent: 'flex-end' },
  chip: {
    ...ROW,
    gap: GAP.x1,
    paddingLeft: GAP.x4,
    paddingRight: GAP.x3,
    borderWidth: 1,
    borderRadius: ROUND.pill,
  },
});
