import { memo, useCallback, useMemo } from 'react';
import { Text, View, useWindowDimensions } from 'react-native';
import { ALPHA, CONTENT_WIDTH } from '../../constants/tokens';
import { useSettings } from '../../stores/settings';
import { codeFit } from '../../utils/color/codeFit';
import { CODES, codeText } from '../../utils/color/forms';
import { IconButton } from '../IconButton';
import { CodeText } from './CodeText';
import { CopyTarget } from './CopyTarget';
import { LABEL_WIDTH, ROW_TRIMMINGS, styles } from './styles';

/** From this text size up, the code goes under its label and has the row's whole width. */
const STACKING_SCALE = 1.25;

function useLayout(code, form, isRoomy) {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const isStacked = fontScale >= STACKING_SCALE;
    const labelWidth = LABEL_WIDTH * fontScale;
    const width =
      Math.min(screenWidth, CONTENT_WIDTH) - ROW_TRIMMINGS - (isStacked ? 0 : labelWidth);
    const fit = codeFit(code, form, { width, largest: isRoomy ? 22 : 17, fontScale });
    return { ...fit, isStacked, labelWidth };
  }, [code, form, isRoomy, screenWidth, fontScale]);
}

export const CodeRow = memo(function CodeRow({ code, color, ink, isRoomy, onOpenForms }) {
  const form = useSettings(({ forms }) => forms[code]);
  const { fontSize, minHeight, isStacked, labelWidth } = useLayout(code, form, isRoomy);
  const text = codeText(color, code, form);
  const name = CODES[code].label;
  const formsLabel = `Other ${name} forms`;
  const openForms = useCallback(() => onOpenForms(code), [code, onOpenForms]);
  return (
    <View style={[styles.row, { borderColor: ink + ALPHA.rule }]}>
      <CopyTarget
        testID={`code-${code}`}
        name={name}
        text={text}
        ink={ink}
        onLongPress={openForms}
        accessibilityActions={[{ name: 'forms', label: formsLabel }]}
        onAccessibilityAction={openForms}
        style={[styles.rowTarget, isRoomy && styles.roomyRow]}
      >
        <View style={isStacked ? styles.stacked : styles.sideBySide}>
          <Text style={[styles.rowLabel, { color: ink, width: labelWidth }]}>{name}</Text>
          <View style={[styles.codeBox, { minHeight }]}>
            <CodeText
              testID={`text-${code}`}
              text={text}
              style={[styles.code, { color: ink, fontSize }]}
            />
          </View>
        </View>
      </CopyTarget>
      <IconButton
        testID={`forms-${code}`}
        icon="ellipsis-horizontal"
        size={18}
        ink={ink}
        label={formsLabel}
        onPress={openForms}
        style={styles.more}
      />
    </View>
  );
});
