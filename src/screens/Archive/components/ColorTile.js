import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { DIMMED, Tappable } from '../../../components/Tappable';
import { CARD, GAP, INKS, THEME, TYPE } from '../../../constants/tokens';
import { contrastOf } from '../../../utils/color/contrast';
import { colorOfHex } from '../../../utils/color/specimen';

const SELECT_ACTION = [{ name: 'select', label: 'Select' }];

export const ColorTile = memo(function ColorTile({
  hex,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
}) {
  const color = colorOfHex(hex);
  const toggle = () => onToggle(hex);
  return (
    <Tappable
      testID="archive-tile"
      label={`${color.name} ${hex}`}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityActions={SELECT_ACTION}
      onAccessibilityAction={toggle}
      onPress={isSelecting ? toggle : () => onOpen(hex)}
      onLongPress={toggle}
      pressedStyle={DIMMED}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <View style={[styles.swatch, { backgroundColor: hex }]}>
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={INKS[contrastOf(color).ink]}
          />
        )}
      </View>
      <View style={styles.words}>
        <Text style={TYPE.label}>{color.name}</Text>
        <Text style={TYPE.codeCaption}>{hex}</Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: { ...CARD, flexGrow: 1, overflow: 'hidden' },
  selected: { backgroundColor: THEME.chosen, boxShadow: `0 0 0 2px ${THEME.chosenText}` },
  swatch: {
    height: 96,
    alignItems: 'flex-end',
    padding: GAP.x2,
    borderBottomWidth: 1,
    borderColor: THEME.hairline,
  },
  words: { paddingHorizontal: GAP.x3, paddingVertical: GAP.x2 },
});
