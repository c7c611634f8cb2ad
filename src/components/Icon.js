import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { GLYPHS } from '../constants/glyphs';
import { THEME } from '../constants/tokens';

/** Also the name by which phones find the copy that app.config.js embeds. */
const FAMILY = 'Ionicons';

export const ICON_FONT = { [FAMILY]: font };

/** A decorative icon: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = THEME.text }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {GLYPHS[name]}
    </Text>
  );
});

const styles = StyleSheet.create({ icon: { fontFamily: FAMILY, userSelect: 'none' } });
