import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, use, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { INKS } from '../../constants/tokens';
import { contrastOf } from '../../utils/color/contrast';
import { colorOfHex } from '../../utils/color/specimen';
import { ManualCopy } from '../ManualCopy';
import { Tappable, UNCHANGED } from '../Tappable';
import { Details } from './Details';
import { InkedText } from './Inked';
import { Ink, ShownColor, ShownColorRef } from './shown';
import { styles } from './styles';

const useFill = () => ({ backgroundColor: use(ShownColor).color.hex });

const Fill = (props) => <View style={[StyleSheet.absoluteFill, useFill()]} {...props} />;

function Swatch({ onPress }) {
  return (
    <Tappable
      testID="swatch"
      repeats
      label="New color"
      onPress={onPress}
      pressedStyle={UNCHANGED}
      style={[styles.swatch, useFill()]}
    />
  );
}

function InkedStatusBar() {
  const style = use(Ink) === 'white' ? 'light' : 'dark';
  return useIsFocused() && <StatusBar style={style} />;
}

const WithInk = ({ render }) => render(INKS[use(Ink)]);

const FailedCopy = () => <ManualCopy subject={use(ShownColor).color} style={styles.column} />;

const Layout = memo(function Layout({ toolbar, footer, hint, onSwatchPress }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <InkedStatusBar />
      <Fill />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {onSwatchPress ? <Swatch onPress={onSwatchPress} /> : <Fill testID="swatch" />}
        <View style={styles.toolbar}>
          <WithInk render={toolbar} />
        </View>
        <View style={styles.field}>
          {hint && <InkedText style={styles.hint}>{hint}</InkedText>}
        </View>
        <FailedCopy />
        {/* A real view across the whole width, so that a tap beside a row cannot reach the swatch. */}
        <View collapsable={false}>
          <View style={styles.column}>
            <Details />
            {footer && (
              <View style={{ paddingBottom: insets.bottom }}>
                <WithInk render={footer} />
              </View>
            )}
          </View>
        </View>
      </ScrollView>
    </View>
  );
});

/**
 * A color edge to edge with its name, codes and contrast. `toolbar(ink)` and `footer(ink)` render
 * the screen's own controls. With `onSwatchPress`, all above the name is one button.
 */
export function SpecimenView({ hex, ...layout }) {
  const shown = useMemo(() => {
    const color = colorOfHex(hex);
    return { color, readout: contrastOf(color) };
  }, [hex]);
  const colorRef = useRef(null);
  useLayoutEffect(() => {
    colorRef.current = shown.color;
  });
  return (
    <ShownColorRef value={colorRef}>
      <ShownColor value={shown}>
        <Ink value={shown.readout.ink}>
          <Layout {...layout} />
        </Ink>
      </ShownColor>
    </ShownColorRef>
  );
}
