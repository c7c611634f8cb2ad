import { memo, useCallback } from 'react';
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { ALPHA, GAP, MONO, ROUND, ROW } from '../../constants/tokens';
import { CODES } from '../../utils/color/forms';
import { IconButton } from '../IconButton';
import { CopyTarget } from './CopyTarget';

/** Longer than any standard form. */
const LONG_TEXT = 18;

export const CodeRow = memo(function CodeRow({
  code,
  text,
  ink,
  isRoomy,
  copy,
  isCopied,
  onOpenForms,
}) {
  const name = CODES[code].label;
  const formsLabel = `Other ${name} forms`;
  const openForms = useCallback(() => onOpenForms(code), [code, onOpenForms]);
  const fontSize = (isRoomy ? 22 : 17) * (text.length >= LONG_TEXT ? 0.72 : 1);
  // With large text, the code drops below its label and has the row's whole width.
  const flexBasis = 120 * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, { borderColor: ink + ALPHA.rule }]}>
      <CopyTarget
        testID={`code-${code}`}
        name={name}
        text={text}
        ink={ink}
        copy={copy}
        isCopied={isCopied}
        onLongPress={openForms}
        accessibilityActions={[{ name: 'forms', label: formsLabel }]}
        onAccessibilityAction={openForms}
        style={[styles.target, isRoomy && styles.roomy]}
      >
        <View style={styles.words}>
          <Text style={[styles.name, { color: ink }]}>{name}</Text>
          <Text testID={`text-${code}`} style={[styles.code, { color: ink, fontSize, flexBasis }]}>
            {text}
          </Text>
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

const styles = StyleSheet.create({
  row: { ...ROW, borderTopWidth: 1 },
  target: {
    ...ROW,
    flex: 1,
    gap: GAP.x1,
    minHeight: 48,
    marginLeft: -GAP.x2,
    paddingHorizontal: GAP.x2,
    paddingVertical: GAP.x1,
    borderRadius: ROUND.control,
  },
  roomy: { minHeight: 58 },
  words: { ...ROW, flex: 1, flexWrap: 'wrap', columnGap: GAP.x3 },
  name: { fontFamily: MONO, fontSize: 12, letterSpacing: 1 },
  code: { fontFamily: MONO, flexGrow: 1, flexShrink: 1 },
  more: { marginRight: -GAP.x3 },
});
