import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

const PATTERNS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

/** A device that cannot vibrate rejects, which is nothing to tell the user about. */
export const vibrate = (pattern) => PATTERNS[pattern]().catch(() => {});
