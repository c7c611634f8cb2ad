import { memo } from 'react';
import { Text, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { ROW, THEME, TYPE } from '../../../constants/tokens';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { colorOfHex } from '../../../utils/color/specimen';
import { styles } from '../styles';

export const PaletteColorRow = memo(function PaletteColorRow({
  hex,
  index,
  isPicked,
  onOpen,
  onPick,
  onTakeOut,
}) {
  const { name } = colorOfHex(hex);
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.row, isPicked && styles.picked]}>
      <Tappable
        testID="palette-color"
        label={`${name} ${hex}`}
        onPress={() => onOpen(hex)}
        style={styles.color}
      >
        <View style={[styles.swatch, { backgroundColor: hex }]} />
        <View style={styles.words}>
          <Text style={TYPE.label}>{name}</Text>
          <Text style={TYPE.codeCaption}>{hex}</Text>
        </View>
      </Tappable>
      <View style={!isStacked && ROW}>
        <IconButton
          testID="move-color"
          aria-expanded={isPicked}
          icon="swap-vertical"
          size={20}
          ink={isPicked ? THEME.chosenText : THEME.text}
          label={`Move ${name}`}
          onPress={() => onPick(hex)}
        />
        <IconButton
          testID="remove-color"
          icon="remove-circle-outline"
          ink={THEME.accent}
          label={`Take ${name} out of the palette`}
          onPress={() => onTakeOut(hex, index)}
        />
      </View>
    </View>
  );
});
