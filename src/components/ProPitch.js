import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GAP, ROUND, THEME, TYPE } from '../constants/tokens';
import { sampleRun } from '../utils/color/modes';
import { hexOf } from '../utils/color/space';
import { Icon } from './Icon';

const STRIP_LENGTH = 8;

/** A strip of freshly drawn colors and what Pro gives. `modes` names the choice of modes. */
export function ProPitch({ modes = 'any mode' }) {
  const [hexes] = useState(() => sampleRun('spread', STRIP_LENGTH).map(hexOf));
  const benefits = [
    `A new color per tap, in ${modes}`,
    'HEX, RGB and HSL, copied in a tap',
    'Color names and contrast grades',
    'Unlimited archive, palettes, exports',
  ];
  return (
    <View style={styles.pitch}>
      <View testID="color-strip" style={styles.strip}>
        {hexes.map((hex, index) => (
          <View key={index} style={[styles.stripe, { backgroundColor: hex }]} />
        ))}
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" size={16} color={THEME.accent} />
          <Text style={styles.words}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: GAP.x1 },
  strip: {
    flexDirection: 'row',
    height: GAP.x8,
    marginBottom: GAP.x1,
    borderRadius: ROUND.control,
    overflow: 'hidden',
  },
  stripe: { flex: 1 },
  benefit: { flexDirection: 'row', alignItems: 'baseline', gap: GAP.x1 },
  words: { ...TYPE.note, color: THEME.text, flex: 1 },
});
