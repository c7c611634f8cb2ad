import { memo } from 'react';
import { Text } from 'react-native';
import { ColorDots } from '../../../components/ColorDots';
import { Tappable } from '../../../components/Tappable';
import { TYPE } from '../../../constants/tokens';
import { paletteLabel, paletteSize } from '../../../utils/wording';
import { styles } from '../styles';

export const PaletteCard = memo(function PaletteCard({ palette, onOpen }) {
  return (
    <Tappable
      testID="palette-card"
      label={paletteLabel(palette)}
      onPress={() => onOpen(palette.id)}
      style={styles.card}
    >
      <ColorDots hexes={palette.hexes} />
      <Text style={styles.cardName}>{palette.name}</Text>
      <Text style={TYPE.caption}>{paletteSize(palette)}</Text>
    </Tappable>
  );
});
