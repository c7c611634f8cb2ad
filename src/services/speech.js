// A phone's screen reader is told what to say. A browser's reads live regions instead.
import { AccessibilityInfo, Platform } from 'react-native';

export const speak = (text) => AccessibilityInfo.announceForAccessibility(text);

/** Props for a view whose changes `speak` announces. Android would say them twice. */
export const SPOKEN_ON_WEB = Platform.OS === 'web' ? { 'aria-live': 'polite' } : null;
