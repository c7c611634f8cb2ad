import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { BODY } from '../../../components/Page';
import { CONTENT_WIDTH, GAP } from '../../../constants/tokens';

const CARD_WIDTH = 130;

/** A virtualized grid with as many columns as fit at the user's text size. */
export function CardGrid({ renderCard, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, CONTENT_WIDTH) - 2 * GAP.x4 + GAP.x3;
  const columns = Math.max(1, Math.floor(room / (CARD_WIDTH * fontScale + GAP.x3)));
  const cell = { width: room / columns - GAP.x3 };
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      contentContainerStyle={styles.content}
      initialNumToRender={6}
      windowSize={5}
      renderItem={({ item }) => <View style={[styles.cell, cell]}>{renderCard(item)}</View>}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The space between rows belongs to the cells: the list cannot measure a gap.
  content: { ...BODY, gap: 0, paddingTop: GAP.x1 },
  row: { gap: GAP.x3 },
  cell: { paddingBottom: GAP.x3 },
});
