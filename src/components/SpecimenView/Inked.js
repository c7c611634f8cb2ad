// Parts drawn in whichever ink reads best on the color.
import { memo, use } from 'react';
import { Text, View } from 'react-native';
import { INKS } from '../../constants/tokens';
import { Icon } from '../Icon';
import { Ink } from './shown';
import { inkedRule, inkedText, styles } from './styles';

export const InkedText = memo(function InkedText({ style, ...props }) {
  return <Text style={[style, inkedText[use(Ink)]]} {...props} />;
});

export const InkedIcon = (props) => <Icon color={INKS[use(Ink)]} {...props} />;

export const Rule = () => <View style={[styles.rule, inkedRule[use(Ink)]]} />;
