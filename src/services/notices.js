import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { CONFIRMATION_MS, PROBLEM_MS } from '../constants/timings';

let serial = 0;

const notice = (type, visibilityTime) => (text1, text2) => {
  Toast.show({ type, text1, text2, visibilityTime, props: { serial: ++serial } });
  AccessibilityInfo.announceForAccessibility(text2 ? `${text1}: ${text2}` : text1);
};

/** Each shows a title with optional detail in place of the last notice, and speaks it. */
export const showConfirmation = notice('success', CONFIRMATION_MS);
export const showProblem = notice('error', PROBLEM_MS);
