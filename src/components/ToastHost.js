import { useId, useLayoutEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { CONTENT_WIDTH, GAP, HEADER_HEIGHT, ROUND, ROW, THEME, TYPE } from '../constants/tokens';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { dismissNotice, resumeNotice } from '../services/notices';
import { Button } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

function Notice({ serial, title, detail, isProblem, undo }) {
  const isStacked = useIsLargeText();
  function undoOnce() {
    dismissNotice();
    undo();
  }
  return (
    <View
      testID="toast"
      style={[styles.toast, isStacked && styles.stacked, isProblem && styles.problem]}
    >
      {/* It takes every tap on it, so that none reaches a control that it hides. */}
      <Tappable
        accessibilityHint="Closes the message"
        onPress={dismissNotice}
        style={styles.message}
      >
        <Icon name={isProblem ? 'alert-circle' : 'checkmark-circle'} color={THEME.card} />
        <View style={styles.words}>
          {/* A browser speaks the same words again only if they are new to the page. */}
          <Text key={serial} style={styles.title}>
            {title}
          </Text>
          {!!detail && <Text style={styles.detail}>{detail}</Text>}
        </View>
      </Tappable>
      {undo && (
        <View style={isStacked ? styles.actionBelow : styles.actionBeside}>
          <Button testID="undo" kind="bare" ink={THEME.chosen} title="Undo" onPress={undoOnce} />
        </View>
      )}
    </View>
  );
}

const RENDERERS = {
  success: ({ isVisible, props: notice }) => (
    <View role="status" style={styles.lane}>
      {isVisible && <Notice {...notice} />}
    </View>
  ),
};
const AT_ONCE = { type: 'timing', duration: 0 };

/** Under the header, whose controls stay in reach, and clear of Android's own copy notice below. */
function TopmostToast() {
  const { top } = useSafeAreaInsets();
  useLayoutEffect(resumeNotice, [top]);
  return (
    <Toast
      config={RENDERERS}
      topOffset={top + HEADER_HEIGHT + GAP.x2}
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
  return useHosts(({ ids }) => ids[ids.length - 1] === id) && <TopmostToast />;
}

const styles = StyleSheet.create({
  lane: { maxWidth: '100%', paddingHorizontal: GAP.x4, pointerEvents: 'box-none' },
  // A dark fill inside a white edge stands out from any color.
  toast: {
    flexDirection: 'row',
    maxWidth: CONTENT_WIDTH,
    overflow: 'hidden',
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: THEME.card,
    backgroundColor: THEME.text,
  },
  stacked: { flexDirection: 'column' },
  problem: { backgroundColor: THEME.accentText },
  message: {
    ...ROW,
    flexShrink: 1,
    gap: GAP.x2,
    paddingVertical: GAP.x2,
    paddingHorizontal: GAP.x3,
  },
  words: { flexShrink: 1 },
  title: { ...TYPE.strong, color: THEME.card },
  detail: { ...TYPE.note, color: THEME.card },
  actionBeside: { flexDirection: 'row', borderLeftWidth: 1, borderColor: THEME.secondary },
  actionBelow: { borderTopWidth: 1, borderColor: THEME.secondary },
});
