import { create } from 'zustand';
import { CONFIRMATION_MS } from '../constants/timings';
import { requestCopy } from '../services/copyQueue';
import { showConfirmation, showProblem } from '../services/notices';
import { vibrateIfAllowed } from './settings';

/** The last copy's text: `copiedText` for a moment if it worked, or else `failedText`. */
export const useCopying = create(() => ({ copiedText: null, failedText: null }));

let confirmation;

/** Says "Copied {label}" only once the write has succeeded. */
export const copy = (label, text, summary = text) =>
  requestCopy(text, (isCopied) => {
    clearTimeout(confirmation);
    if (!isCopied) {
      useCopying.setState({ copiedText: null, failedText: text });
      return showProblem("Couldn't copy");
    }
    useCopying.setState({ copiedText: text, failedText: null });
    confirmation = setTimeout(() => useCopying.setState({ copiedText: null }), CONFIRMATION_MS);
    showConfirmation(`Copied ${label}`, summary);
    return vibrateIfAllowed('success');
  });

export const forgetFailedCopy = () =>
  useCopying.setState((state) => (state.failedText ? { failedText: null } : state));
