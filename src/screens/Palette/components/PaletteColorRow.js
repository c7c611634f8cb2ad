import { memo } from 'react';
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { CARD, GAP, ROW, THEME, TYPE } from '../../../constants/tokens';
import { moveInPalette, removeFromPalette } from '../../../stores/palettes';
import { colorOfHex } from '../../../utils/color/specimen';

export const PaletteColorRow = memo(function PaletteColorRow({ paletteId, hex, isFirst, isLast }) {
  const { name } = colorOfHex(hex);
  const { fontScale } = useWindowDimensions();
  return (
    <View testID="palette-color" style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: hex }]} />
      <View style={styles.content}>
        <View accessible style={[styles.words, { flexBasis: 90 * fontScale }]}>
          <Text style={TYPE.label}>{name}</Text>
          <Text style={TYPE.codeCaption}>{hex}</Text>
        </View>
        <View style={ROW}>
          <IconButton
            testID="move-up"
            icon="arrow-up"
            size={20}
            label={`Move ${name} up`}
            disabled={isFirst}
            onPress={() => moveInPalette(paletteId, hex, -1)}
          />
          <IconButton
            testID="move-down"
            icon="arrow-down"
            size={20}
            label={`Move ${name} down`}
            disabled={isLast}
            onPress={() => moveInPalette(paletteId, hex, 1)}
          />
          <IconButton
            testID="remove-color"
            icon="remove-circle-outline"
            ink={THEME.accent}
            label={`Take ${name} out of the palette`}
            onPress={() => removeFromPalette(paletteId, hex)}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...CARD, flexDirection: 'row', marginBottom: GAP.x2, overflow: 'hidden' },
  swatch: { width: 48, borderRightWidth: 1, borderColor: THEME.hairline },
  content: { ...ROW, flex: 1, flexWrap: 'wrap', paddingLeft: GAP.x3, paddingVertical: GAP.x2 },
  words: { flexGrow: 1, flexShrink: 1 },
});
