import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ROUND, THEME } from '../constants/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export const IconButton = memo(function IconButton({
  icon,
  size,
  ink = THEME.text,
  style,
  ...props
}) {
  return (
    <Tappable ink={ink} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={ink} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: ROUND.pill },
});
