import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { ColorDots } from '../../../components/ColorDots';
import { Tappable } from '../../../components/Tappable';
import { CARD, GAP, TYPE } from '../../../constants/tokens';
import { paletteLabel, paletteSize } from '../../../utils/wording';

export const PaletteCard = memo(function PaletteCard({ palette, onOpen }) {
  return (
    <Tappable
      testID="palette-card"
      label={paletteLabel(palette)}
      onPress={() => onOpen(palette.id)}
      style={styles.card}
    >
      <ColorDots hexes={palette.hexes} />
      <Text style={styles.name}>{palette.name}</Text>
      <Text style={TYPE.caption}>{paletteSize(palette)}</Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { ...CARD, flexGrow: 1, alignItems: 'center', gap: GAP.x1, padding: GAP.x4 },
  name: { ...TYPE.strong, alignSelf: 'stretch', marginTop: GAP.x1, textAlign: 'center' },
});
