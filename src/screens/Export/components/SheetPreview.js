import { memo } from 'react';
import { Image, Text, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Prompt } from '../../../components/Prompt';
import { Spinner } from '../../../components/Spinner';
import { PRINT_MAX_COLORS, PRINT_MAX_SHEETS, pngUri } from '../../../utils/export/printPage';
import { styles } from '../styles';

// Memoized, because a sheet's address is the whole picture.
const Paper = memo(function Paper({ name, png }) {
  return (
    <View style={styles.paper}>
      {png ? (
        <Image
          testID="sheet-preview"
          accessible
          role="img"
          aria-label={name}
          source={{ uri: pngUri(png) }}
          style={styles.sheet}
        />
      ) : (
        <Spinner label="Drawing the sheet" />
      )}
    </View>
  );
});

export function SheetPreview({ index, count, png, problem, isPrintable, turnTo }) {
  const name = `Sheet ${index + 1} of ${count}`;
  return (
    <>
      {!isPrintable && (
        <Text testID="print-limit" style={styles.note}>
          Print takes up to {PRINT_MAX_COLORS.toLocaleString('en-US')} colors ({PRINT_MAX_SHEETS}{' '}
          sheets). Select fewer, or share one sheet at a time.
        </Text>
      )}
      {count > 1 && (
        <View style={styles.pager}>
          <IconButton
            testID="previous-sheet"
            icon="chevron-back"
            label="Previous sheet"
            repeats
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text style={styles.place}>{name}</Text>
          <IconButton
            testID="next-sheet"
            icon="chevron-forward"
            label="Next sheet"
            repeats
            disabled={index === count - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
      {problem ? (
        <Prompt icon="alert-circle-outline" title={problem}>
          <Button testID="redraw" title="Retry" onPress={() => turnTo(index)} />
        </Prompt>
      ) : (
        <Paper name={name} png={png} />
      )}
    </>
  );
}
