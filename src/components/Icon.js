import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';
import { THEME } from '../constants/tokens';

// The stock set is named in lowercase, so phones would not find the copy embedded in the app.
const Ionicons = createIconSet(glyphs, 'Ionicons', font);

/** A decorative icon: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = THEME.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden selectable={false} />;
});

Icon.font = Ionicons.font;
