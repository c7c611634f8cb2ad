import { Platform, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { CONTENT_WIDTH, GAP, HUES, ROUND, ROW, TARGET, TYPE } from '../constants/tokens';
import { useNoticeCount } from '../services/notices';
import { Icon } from './Icon';

// Phones are told to speak a notice when it is shown; a browser needs a live region.
const LIVE_REGION = Platform.OS === 'web' ? { role: 'status' } : null;

function Notice({ type, isVisible, text1, text2, props }) {
  const isNewest = useNoticeCount() === props.serial;
  const isProblem = type === 'error';
  return (
    <View style={styles.lane} {...LIVE_REGION}>
      {isVisible && isNewest && (
        <View key={props.serial} testID="toast" style={[styles.toast, isProblem && styles.problem]}>
          <Icon name={isProblem ? 'alert-circle' : 'checkmark-circle'} color={HUES.card} />
          <View style={styles.words}>
            <Text style={styles.title}>{text1}</Text>
            {!!text2 && <Text style={isProblem ? styles.detail : styles.code}>{text2}</Text>}
          </View>
        </View>
      )}
    </View>
  );
}

const renderNotice = (notice) => <Notice {...notice} />;
const CONFIG = { success: renderNotice, error: renderNotice };
const AT_ONCE = { type: 'timing', duration: 0 };

/** Where notices appear. A native modal covers the host beneath it, so each has its own. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      topOffset={top + GAP.tight}
      swipeable={false}
      animationConfig={AT_ONCE}
    />
  );
}

const styles = StyleSheet.create({
  lane: { maxWidth: '100%', paddingHorizontal: GAP.base, pointerEvents: 'none' },
  // A dark fill inside a white edge stands out from any color.
  toast: {
    ...ROW,
    gap: GAP.tight,
    minHeight: TARGET,
    maxWidth: CONTENT_WIDTH,
    paddingVertical: GAP.tight,
    paddingLeft: GAP.snug,
    paddingRight: GAP.base,
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: HUES.card,
    backgroundColor: HUES.text,
    pointerEvents: 'none',
  },
  problem: { backgroundColor: HUES.accentText },
  words: { flexShrink: 1 },
  title: { ...TYPE.strong, color: HUES.card },
  detail: { ...TYPE.note, color: HUES.card },
  code: { ...TYPE.code, color: HUES.card },
});
