import { StyleSheet } from 'react-native';
import { CARD, COLUMN, GAP, ROUND, TYPE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  swatch: { flex: 1 },
  content: { ...COLUMN, flexGrow: 1, justifyContent: 'flex-end', gap: GAP.x3, padding: GAP.x4 },
  readout: { borderRadius: ROUND.dialog, overflow: 'hidden' },
  bars: { gap: GAP.x3, padding: GAP.x4 },
  card: { ...CARD, borderRadius: ROUND.dialog },
  offer: { gap: GAP.x3, padding: GAP.x4 },
  appName: TYPE.header,
});
