import { memo } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { DIMMED, Tappable } from '../../../components/Tappable';
import { INKS, TYPE } from '../../../constants/tokens';
import { contrastOf } from '../../../utils/color/contrast';
import { colorOfHex } from '../../../utils/color/specimen';
import { styles } from '../styles';

const SELECT_ACTION = [{ name: 'select', label: 'Select' }];

/** `place` is the tile's number in the order of picking, if it is picked. */
export const ColorTile = memo(function ColorTile({ hex, isSelecting, place, onOpen, onToggle }) {
  const color = colorOfHex(hex);
  const toggle = () => onToggle(hex);
  return (
    <Tappable
      testID="archive-tile"
      label={`${place ? `Number ${place}, ` : ''}${color.name} ${hex}`}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? !!place : undefined}
      accessibilityActions={SELECT_ACTION}
      onAccessibilityAction={toggle}
      onPress={isSelecting ? toggle : () => onOpen(hex)}
      onLongPress={toggle}
      pressedStyle={DIMMED}
      style={[styles.tile, place && styles.pickedTile]}
    >
      <View style={[styles.swatch, { backgroundColor: hex }]}>
        {place ? (
          <View style={styles.badge}>
            <Text testID="pick-order" style={styles.place}>
              {place}
            </Text>
          </View>
        ) : (
          isSelecting && (
            <Icon name="ellipse-outline" size={28} color={INKS[contrastOf(color).ink]} />
          )
        )}
      </View>
      <View style={styles.tileWords}>
        <Text style={TYPE.label}>{color.name}</Text>
        <Text style={TYPE.codeCaption}>{hex}</Text>
      </View>
    </Tappable>
  );
});
