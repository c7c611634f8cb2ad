import { StyleSheet } from 'react-native';
import { GAP, ROW, THEME } from '../../constants/tokens';

export const styles = StyleSheet.create({
  chosen: { backgroundColor: THEME.chosen },
  chosenText: { color: THEME.chosenText },
  choice: {
    ...ROW,
    flex: 1,
    gap: GAP.x1,
    minHeight: 58,
    paddingLeft: GAP.x4,
    paddingRight: GAP.x1,
    paddingVertical: GAP.x2,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});
