import { useId, useLayoutEffect } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { CONTENT_WIDTH, GAP, ROUND, ROW, TARGET, THEME, TYPE } from '../constants/tokens';
import { useNotice } from '../services/notices';
import { Icon } from './Icon';

// Phones are told to speak a notice when it is shown; a browser needs a live region.
const LIVE_REGION = Platform.OS === 'web' ? { role: 'status' } : null;

function renderNotice({ type, isVisible, text1, text2, props }) {
  const isProblem = type === 'error';
  return (
    <View style={styles.lane} {...LIVE_REGION}>
      {isVisible && (
        <View key={props.serial} testID="toast" style={[styles.toast, isProblem && styles.problem]}>
          <Icon name={isProblem ? 'alert-circle' : 'checkmark-circle'} color={THEME.card} />
          <View style={styles.words}>
            <Text style={styles.title}>{text1}</Text>
            {!!text2 && <Text style={isProblem ? styles.detail : styles.code}>{text2}</Text>}
          </View>
        </View>
      )}
    </View>
  );
}

const RENDERERS = { success: renderNotice, error: renderNotice };
const AT_ONCE = { type: 'timing', duration: 0 };

function NoticeToast() {
  const { top } = useSafeAreaInsets();
  const { serial, endsAt, type, text1, text2 } = useNotice();
  useLayoutEffect(() => {
    const visibilityTime = endsAt - Date.now();
    if (visibilityTime > 0) Toast.show({ type, text1, text2, visibilityTime, props: { serial } });
  }, [serial, endsAt, type, text1, text2]);
  return (
    <Toast
      config={RENDERERS}
      topOffset={top + GAP.x2}
      swipeable={false}
      animationConfig={AT_ONCE}
    />
  );
}

const useHosts = create(() => ({ ids: [] }));

/**
 * Where notices appear. A native modal covers the host beneath it, so each has its own. Only the
 * topmost holds a Toast: given several, the library uses whichever rendered last.
 */
export function ToastHost() {
  const id = useId();
  useLayoutEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useHosts(({ ids }) => ids[ids.length - 1] === id) && <NoticeToast />;
}

const styles = StyleSheet.create({
  lane: { maxWidth: '100%', paddingHorizontal: GAP.x4, pointerEvents: 'none' },
  // A dark fill inside a white edge stands out from any color.
  toast: {
    ...ROW,
    gap: GAP.x2,
    minHeight: TARGET,
    maxWidth: CONTENT_WIDTH,
    paddingVertical: GAP.x2,
    paddingLeft: GAP.x3,
    paddingRight: GAP.x4,
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: THEME.card,
    backgroundColor: THEME.text,
    pointerEvents: 'none',
  },
  problem: { backgroundColor: THEME.accentText },
  words: { flexShrink: 1 },
  title: { ...TYPE.strong, color: THEME.card },
  detail: { ...TYPE.note, color: THEME.card },
  code: { ...TYPE.code, color: THEME.card },
});
