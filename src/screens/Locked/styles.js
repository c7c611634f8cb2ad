import { StyleSheet } from 'react-native';
import { CARD, COLUMN, GAP, ROUND, THEME, TYPE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  swatch: { flex: 1 },
  content: { ...COLUMN, flexGrow: 1, justifyContent: 'flex-end', gap: GAP.x3, padding: GAP.x4 },
  // The blur keeps clear of the card's edge, where it would draw the color in.
  readout: { margin: GAP.x2 },
  bars: { gap: GAP.x2, padding: GAP.x3, backgroundColor: THEME.card },
  bar: { backgroundColor: THEME.secondary },
  card: { ...CARD, borderRadius: ROUND.dialog },
  offer: { gap: GAP.x3, padding: GAP.x4 },
  appName: TYPE.header,
});
