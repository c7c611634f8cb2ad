import { useEffect, useMemo, useState } from 'react';
import { CONFIRMATION_MS } from '../constants/timings';
import { requestCopy } from '../services/copyQueue';
import { showConfirmation, showProblem } from '../services/notices';
import { vibrateIfAllowed } from '../stores/settings';

/**
 * Copying, with its feedback. `copy(label, text)` says "Copied {label}" only once the write has
 * succeeded. `copiedText` is that text for a moment; `failedText` is a text that did not make it,
 * until the next copy or until `subject` changes.
 */
export function useCopy(subject) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!result?.isCopied) return undefined;
    const timer = setTimeout(() => setResult(null), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [result]);

  const copy = useMemo(
    () =>
      (label, text, summary = text) =>
        requestCopy(text, (isCopied) => {
          setResult({ isCopied, text, subject });
          if (!isCopied) return showProblem("Couldn't copy");
          showConfirmation(`Copied ${label}`, summary);
          return vibrateIfAllowed('success');
        }),
    [subject],
  );

  return {
    copy,
    copiedText: result?.isCopied ? result.text : null,
    failedText: result && !result.isCopied && result.subject === subject ? result.text : null,
  };
}
