import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { INKS } from '../../constants/tokens';
import { useCopy } from '../../hooks/useCopy';
import { useSettings } from '../../stores/settings';
import { contrastOf } from '../../utils/color/contrast';
import { CODE_IDS, codeText } from '../../utils/color/forms';
import { colorOfHex } from '../../utils/color/specimen';
import { CodeRow } from './CodeRow';
import { ContrastBlock } from './ContrastBlock';
import { FormsDialog } from './FormsDialog';
import { ManualCopy } from './ManualCopy';
import { styles } from './styles';

const ROOMY = { width: 360, height: 700 };

/**
 * A color edge to edge with its name, codes and contrast. `toolbar(ink)` and `footer(ink)` render
 * the screen's own controls. With `onSwatchPress`, all above the codes is one button.
 */
export function SpecimenView({ hex, toolbar, footer, hint, onSwatchPress }) {
  const color = useMemo(() => colorOfHex(hex), [hex]);
  const readout = useMemo(() => contrastOf(color), [color]);
  const ink = INKS[readout.ink];
  const forms = useSettings((settings) => settings.forms);
  const copier = useCopy(hex);
  const [openCode, setOpenCode] = useState(null);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const isRoomy = width >= ROOMY.width && height >= ROOMY.height;
  const fill = { backgroundColor: hex };

  function renderRow(code) {
    const text = codeText(color, code, forms[code]);
    return (
      <CodeRow
        key={code}
        code={code}
        text={text}
        ink={ink}
        isRoomy={isRoomy}
        copy={copier.copy}
        isCopied={copier.copiedText === text}
        onOpenForms={setOpenCode}
      />
    );
  }

  return (
    <View style={[styles.screen, fill]}>
      {isFocused && <StatusBar style={readout.ink === 'white' ? 'light' : 'dark'} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {onSwatchPress ? (
          <Pressable
            testID="swatch"
            role="button"
            aria-label={`${color.name}. New color`}
            onPress={onSwatchPress}
            style={[StyleSheet.absoluteFill, styles.swatch, fill]}
          />
        ) : (
          <View testID="swatch" style={[StyleSheet.absoluteFill, fill]} />
        )}
        <View style={styles.toolbar}>{toolbar(ink)}</View>
        <View style={styles.field}>
          {hint && <Text style={[styles.hint, { color: ink }]}>{hint}</Text>}
        </View>
        {copier.failedText && !openCode && (
          <View collapsable={false} style={styles.column}>
            <ManualCopy text={copier.failedText} />
          </View>
        )}
        <View style={[styles.column, styles.passive]}>
          <Text
            testID="color-name"
            role="heading"
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            style={[styles.name, isRoomy && styles.roomyName, { color: ink }]}
          >
            {color.name}
          </Text>
        </View>
        {/* A real view across the whole width, so that a tap beside a row cannot reach the swatch. */}
        <View collapsable={false}>
          <View style={styles.column}>
            {CODE_IDS.map(renderRow)}
            <ContrastBlock hex={hex} readout={readout} ink={ink} isRoomy={isRoomy} />
            {footer && <View style={{ paddingBottom: insets.bottom }}>{footer(ink)}</View>}
          </View>
        </View>
      </ScrollView>
      {openCode && (
        <FormsDialog
          code={openCode}
          color={color}
          forms={forms}
          copier={copier}
          onClose={() => setOpenCode(null)}
        />
      )}
    </View>
  );
}
