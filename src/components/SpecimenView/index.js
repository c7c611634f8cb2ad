import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, Text, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { INKS } from '../../constants/tokens';
import { SPOKEN_ON_WEB } from '../../services/speech';
import { contrastOf } from '../../utils/color/contrast';
import { CODE_IDS } from '../../utils/color/forms';
import { colorOfHex } from '../../utils/color/specimen';
import { ManualCopy } from '../ManualCopy';
import { Tappable, UNCHANGED } from '../Tappable';
import { CodeRow } from './CodeRow';
import { ContrastBlock } from './ContrastBlock';
import { CopyTarget } from './CopyTarget';
import { FormsDialog } from './FormsDialog';
import { GradesDialog } from './GradesDialog';
import { styles } from './styles';

const ROOMY = { width: 360, height: 700 };

/**
 * A color edge to edge with its name, codes and contrast. `toolbar(ink)` and `footer(ink)` render
 * the screen's own controls. With `onSwatchPress`, all above the name is one button.
 */
export function SpecimenView({ hex, toolbar, footer, hint, onSwatchPress }) {
  const color = useMemo(() => colorOfHex(hex), [hex]);
  const readout = useMemo(() => contrastOf(color), [color]);
  const ink = INKS[readout.ink];
  const [openCode, setOpenCode] = useState(null);
  const [isExplaining, setIsExplaining] = useState(false);
  const explain = useCallback(() => setIsExplaining(true), []);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isRoomy = width >= ROOMY.width && height >= ROOMY.height;
  const fill = { backgroundColor: hex };

  return (
    <View style={[styles.screen, fill]}>
      {isFocused && <StatusBar style={readout.ink === 'white' ? 'light' : 'dark'} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {onSwatchPress ? (
          <Tappable
            testID="swatch"
            repeats
            label="New color"
            onPress={onSwatchPress}
            pressedStyle={UNCHANGED}
            style={[styles.swatch, fill]}
          />
        ) : (
          <View testID="swatch" style={[styles.swatch, fill]} />
        )}
        <View style={styles.toolbar}>{toolbar(ink)}</View>
        <View style={styles.field}>
          {hint && <Text style={[styles.hint, { color: ink }]}>{hint}</Text>}
        </View>
        <ManualCopy subject={hex} style={styles.column} />
        {/* A real view across the whole width, so that a tap beside a row cannot reach the swatch. */}
        <View collapsable={false}>
          <View style={styles.column}>
            <CopyTarget
              testID="copy-name"
              name="name"
              text={color.name}
              ink={ink}
              style={styles.nameTarget}
            >
              <Text
                testID="color-name"
                maxFontSizeMultiplier={1.3}
                style={[styles.name, isRoomy && styles.roomyName, { color: ink }]}
                {...SPOKEN_ON_WEB}
              >
                {color.name}
              </Text>
            </CopyTarget>
            {CODE_IDS.map((code) => (
              <CodeRow
                key={code}
                code={code}
                color={color}
                ink={ink}
                isRoomy={isRoomy}
                onOpenForms={setOpenCode}
              />
            ))}
            <ContrastBlock
              hex={hex}
              readout={readout}
              ink={ink}
              isRoomy={isRoomy}
              onPress={explain}
            />
            {footer && <View style={{ paddingBottom: insets.bottom }}>{footer(ink)}</View>}
          </View>
        </View>
      </ScrollView>
      {openCode && <FormsDialog code={openCode} color={color} onClose={() => setOpenCode(null)} />}
      {isExplaining && <GradesDialog onClose={() => setIsExplaining(false)} />}
    </View>
  );
}
