import { StyleSheet } from 'react-native';
import { BODY } from '../../components/Page';
import { CARD, COLUMN, GAP, ROUND, THEME, TYPE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  top: { ...COLUMN, gap: GAP.x2, paddingHorizontal: GAP.x4, paddingVertical: GAP.x3 },
  loading: { flexGrow: 1, justifyContent: 'center' },

  // The space between rows belongs to the cells: the list cannot measure a gap.
  grid: { ...BODY, gap: 0, paddingTop: GAP.x1 },
  gridRow: { gap: GAP.x3 },
  cell: { paddingBottom: GAP.x3 },

  tile: { ...CARD, flexGrow: 1, overflow: 'hidden' },
  pickedTile: { backgroundColor: THEME.chosen, boxShadow: `0 0 0 2px ${THEME.chosenText}` },
  swatch: {
    height: 96,
    alignItems: 'flex-end',
    padding: GAP.x2,
    borderBottomWidth: 1,
    borderColor: THEME.hairline,
  },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.x1,
    borderWidth: 2,
    borderColor: THEME.card,
    borderRadius: ROUND.pill,
    backgroundColor: THEME.chosenText,
  },
  place: { ...TYPE.label, color: THEME.card },
  tileWords: { paddingHorizontal: GAP.x3, paddingVertical: GAP.x2 },

  card: { ...CARD, flexGrow: 1, alignItems: 'center', gap: GAP.x1, padding: GAP.x4 },
  cardName: { ...TYPE.strong, alignSelf: 'stretch', marginTop: GAP.x1, textAlign: 'center' },
});
