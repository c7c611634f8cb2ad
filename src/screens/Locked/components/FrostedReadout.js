import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { INKS } from '../../../constants/tokens';
import { contrastOf } from '../../../utils/color/contrast';
import { rgbOfHex } from '../../../utils/color/space';
import { styles } from '../styles';

// Bars stand in for the name and codes: a blur hides nothing from a screen reader.
const BARS = [
  { width: '56%', height: 20 },
  { width: '38%', height: 8 },
  { width: '70%', height: 8 },
];

/** Every platform's blur tints what is under it, so it covers this panel and not the color. */
export function FrostedReadout({ hex }) {
  const target = useRef(null);
  const ink = INKS[contrastOf(rgbOfHex(hex)).ink];
  return (
    <View style={styles.readout}>
      <BlurTargetView ref={target}>
        <View style={[styles.bars, { backgroundColor: hex }]}>
          {BARS.map((size) => (
            <View key={size.width} style={[size, { backgroundColor: ink }]} />
          ))}
        </View>
      </BlurTargetView>
      <BlurView
        blurTarget={target}
        blurMethod="dimezisBlurView"
        intensity={35}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
