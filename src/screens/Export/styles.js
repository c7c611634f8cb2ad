import { StyleSheet } from 'react-native';
import { CARD, GAP, ROW, THEME, TYPE } from '../../constants/tokens';
import { SHEET } from '../../utils/export/sheet';

export const styles = StyleSheet.create({
  hint: { ...ROW, gap: GAP.x2 },
  note: { ...TYPE.note, flexShrink: 1 },

  textCard: CARD,
  textContent: { padding: GAP.x4 },
  text: { ...TYPE.code, fontSize: 13 },

  pager: ROW,
  place: { ...TYPE.body, flex: 1, textAlign: 'center' },
  paper: {
    ...CARD,
    borderRadius: 0,
    width: '100%',
    aspectRatio: SHEET.width / SHEET.height,
    justifyContent: 'center',
  },
  sheet: { flex: 1 },

  progressRow: { ...ROW, gap: GAP.x3 },
  progress: { flex: 1, gap: GAP.x2 },
  track: { height: GAP.x1, backgroundColor: THEME.hairline },
  bar: { height: '100%', backgroundColor: THEME.accent },
});
