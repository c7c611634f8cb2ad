import { use } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH } from '../../constants/tokens';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSettings } from '../../stores/settings';
import { codeFit } from '../../utils/color/codeFit';
import { CODES } from '../../utils/color/forms';
import { Tappable } from '../Tappable';
import { CodeText } from './CodeText';
import { CopyTarget } from './CopyTarget';
import { InkedIcon, InkedText } from './Inked';
import { Ink, ShownColor } from './shown';
import { LABEL_WIDTH, ROW_TRIMMINGS, inkedText, styles } from './styles';

function ShownCode({ write, fontSize, testID }) {
  const style = [styles.code, inkedText[use(Ink)], { fontSize }];
  return <CodeText testID={testID} text={write(use(ShownColor).color)} style={style} />;
}

export function CodeRow({ code, isRoomy, onOpenForms }) {
  const form = useSettings(({ forms }) => forms[code]);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  const labelWidth = LABEL_WIDTH * fontScale;
  const { fontSize, minHeight } = codeFit(code, form, {
    width: Math.min(width, CONTENT_WIDTH) - ROW_TRIMMINGS - (isStacked ? 0 : labelWidth),
    largest: isRoomy ? 22 : 17,
    fontScale,
  });
  const { label, forms } = CODES[code];
  const formsLabel = `Other ${label} forms`;
  return (
    <View style={styles.row}>
      <CopyTarget
        testID={`code-${code}`}
        name={label}
        write={forms[form].write}
        onLongPress={onOpenForms}
        accessibilityActions={[{ name: 'forms', label: formsLabel }]}
        onAccessibilityAction={onOpenForms}
        style={[styles.rowTarget, isRoomy && styles.roomyRow]}
      >
        <View style={isStacked ? styles.stacked : styles.sideBySide}>
          <View style={{ width: labelWidth }}>
            <InkedText style={styles.rowLabel}>{label}</InkedText>
          </View>
          <View style={[styles.codeBox, { minHeight }]}>
            <ShownCode testID={`text-${code}`} write={forms[form].write} fontSize={fontSize} />
          </View>
        </View>
      </CopyTarget>
      <Tappable
        testID={`forms-${code}`}
        label={formsLabel}
        onPress={onOpenForms}
        pressedStyle={styles.pressed}
        style={styles.more}
      >
        <InkedIcon name="ellipsis-horizontal" size={18} />
      </Tappable>
    </View>
  );
}
