import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD, COLUMN, GAP, INKS, ROUND } from '../../../constants/tokens';
import { contrastOf } from '../../../utils/color/contrast';
import { rgbOfHex } from '../../../utils/color/space';
import { UnlockPrompt } from './UnlockPrompt';

// Bars stand in for the name and codes: a blur hides nothing from a screen reader.
const BARS = [
  { width: '62%', height: 34 },
  { width: '44%', height: 16 },
  { width: '58%', height: 16 },
  { width: '66%', height: 16 },
  { width: '90%', height: 10 },
];

export function LockedSwatch({ hex }) {
  const target = useRef(null);
  const { top } = useSafeAreaInsets();
  const ink = INKS[contrastOf(rgbOfHex(hex)).ink];
  return (
    <View style={styles.screen}>
      <BlurTargetView ref={target} style={StyleSheet.absoluteFill}>
        <View testID="swatch" style={[styles.swatch, { backgroundColor: hex }]}>
          <View style={styles.bars}>
            {BARS.map((size) => (
              <View key={size.width} style={[size, { backgroundColor: ink }]} />
            ))}
          </View>
        </View>
      </BlurTargetView>
      <BlurView
        blurTarget={target}
        blurMethod="dimezisBlurView"
        intensity={60}
        tint="light"
        style={StyleSheet.absoluteFill}
      />
      <ScrollView style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <View style={styles.card}>
          <UnlockPrompt
            testID="unlock"
            title="Your color is ready"
            message="Pro shows its codes, name and contrast, and a new color with every tap."
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  swatch: { flex: 1, justifyContent: 'flex-end' },
  bars: { ...COLUMN, gap: GAP.x8, padding: GAP.x6, opacity: 0.7 },
  content: { ...COLUMN, flexGrow: 1, justifyContent: 'center', padding: GAP.x6 },
  card: { ...CARD, borderRadius: ROUND.dialog },
});
