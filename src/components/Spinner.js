import { ActivityIndicator, View } from 'react-native';
import { THEME } from '../constants/tokens';

/** Says what is being waited for. On a phone, ActivityIndicator itself drops `aria-*` props. */
export function Spinner({ label, color = THEME.accent, style }) {
  return (
    <View accessible role="progressbar" aria-label={label} aria-hidden={!label} style={style}>
      <View aria-hidden>
        <ActivityIndicator color={color} />
      </View>
    </View>
  );
}
