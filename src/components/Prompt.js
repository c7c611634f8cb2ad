import { StyleSheet, Text, View } from 'react-native';
import { GAP, THEME, TYPE } from '../constants/tokens';
import { ButtonRow } from './Button';
import { Icon } from './Icon';

/** An empty, locked or failed state: what is going on, and any buttons for what to do next. */
export function Prompt({ icon, title, message, children }) {
  return (
    <View style={styles.prompt}>
      <Icon name={icon} size={44} color={THEME.accent} />
      <Text style={styles.title}>{title}</Text>
      {message && <Text style={styles.message}>{message}</Text>}
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.x3,
    padding: GAP.x6,
  },
  title: { ...TYPE.header, textAlign: 'center' },
  message: { ...TYPE.body, color: THEME.secondary, textAlign: 'center' },
});
