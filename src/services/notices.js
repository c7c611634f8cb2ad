// Toasts. Each takes the place of the last, and is spoken.
import Toast from 'react-native-toast-message';
import { CONFIRMATION_MS, PROBLEM_MS, UNDO_MS } from '../constants/timings';
import { speak } from './speech';

let newest = { serial: 0, endsAt: 0 };

/** Shows the newest notice for the time that it has left, as when the topmost host changes. */
export function resumeNotice() {
  const visibilityTime = newest.endsAt - Date.now();
  if (visibilityTime > 0) Toast.show({ visibilityTime, props: newest });
}

export function dismissNotice() {
  newest.endsAt = 0;
  Toast.hide();
}

function show(duration, notice) {
  newest = { ...notice, serial: newest.serial + 1, endsAt: Date.now() + duration };
  resumeNotice();
  speak(notice.detail ? `${notice.title}: ${notice.detail}` : notice.title);
}

export const showConfirmation = (title, detail) => show(CONFIRMATION_MS, { title, detail });

export const showProblem = (title, detail) => show(PROBLEM_MS, { title, detail, isProblem: true });

export const offerUndo = (title, undo) => show(UNDO_MS, { title, undo });

/** For a change after which the Undo on offer would no longer be right. */
export function withdrawUndo() {
  if (newest.undo) dismissNotice();
}
