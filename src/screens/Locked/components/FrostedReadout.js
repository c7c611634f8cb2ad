import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { styles } from '../styles';

// Bars stand in for the name and codes: a blur hides nothing from a screen reader.
const BARS = [
  { width: '56%', height: 20 },
  { width: '38%', height: 8 },
  { width: '70%', height: 8 },
];

/** Every platform's blur tints what is under it, so it covers a white panel, never the color. */
export function FrostedReadout() {
  const target = useRef(null);
  return (
    <View style={styles.readout}>
      <BlurTargetView ref={target}>
        <View style={styles.bars}>
          {BARS.map((size) => (
            <View key={size.width} style={[styles.bar, size]} />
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
