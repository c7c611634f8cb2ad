import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { CONFIRMATION_MS, PROBLEM_MS } from '../constants/timings';

/** Counts the notices. A toast host hides its own once another host has a newer one. */
export const useNoticeCount = create(() => 0);

const notice = (type, visibilityTime) => (text1, text2) => {
  const serial = useNoticeCount.getState() + 1;
  useNoticeCount.setState(serial);
  Toast.show({ type, text1, text2, visibilityTime, props: { serial } });
  AccessibilityInfo.announceForAccessibility(text2 ? `${text1}: ${text2}` : text1);
};

/** Each shows a title with optional detail in place of the last notice, and speaks it. */
export const showConfirmation = notice('success', CONFIRMATION_MS);
export const showProblem = notice('error', PROBLEM_MS);
