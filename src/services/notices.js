import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { CONFIRMATION_MS, PROBLEM_MS } from '../constants/timings';

/** The newest notice, which the topmost ToastHost shows until `endsAt`. */
export const useNotice = create(() => ({ serial: 0, endsAt: 0 }));

const notice = (type, duration) => (text1, text2) => {
  useNotice.setState(({ serial }) => ({
    serial: serial + 1,
    type,
    text1,
    text2,
    endsAt: Date.now() + duration,
  }));
  AccessibilityInfo.announceForAccessibility(text2 ? `${text1}: ${text2}` : text1);
};

/** Each shows a title with optional detail in place of the last notice, and speaks it. */
export const showConfirmation = notice('success', CONFIRMATION_MS);
export const showProblem = notice('error', PROBLEM_MS);
