import { ActivityIndicator, Image, StyleSheet, Text, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Prompt } from '../../../components/Prompt';
import { CARD, ROW, THEME, TYPE } from '../../../constants/tokens';
import { pngUri } from '../../../utils/export/printPage';
import { SHEET } from '../../../utils/export/sheet';

export function SheetPreview({ index, count, png, hasFailed, turnTo }) {
  const name = `Sheet ${index + 1} of ${count}`;
  if (hasFailed) {
    return (
      <Prompt icon="alert-circle-outline" title="Couldn't draw the sheet">
        <Button testID="redraw" title="Retry" onPress={() => turnTo(index)} />
      </Prompt>
    );
  }
  return (
    <>
      {count > 1 && (
        <View style={styles.pager}>
          <IconButton
            testID="previous-sheet"
            icon="chevron-back"
            label="Previous sheet"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text style={styles.place}>{name}</Text>
          <IconButton
            testID="next-sheet"
            icon="chevron-forward"
            label="Next sheet"
            disabled={index === count - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
      <View style={styles.paper}>
        {png ? (
          <Image
            testID="sheet-preview"
            accessible
            accessibilityLabel={name}
            source={{ uri: pngUri(png) }}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ActivityIndicator aria-label="Drawing the sheet" color={THEME.accent} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: ROW,
  place: { ...TYPE.body, flex: 1, textAlign: 'center' },
  paper: {
    ...CARD,
    borderRadius: 0,
    width: '100%',
    aspectRatio: SHEET.width / SHEET.height,
    justifyContent: 'center',
  },
});
