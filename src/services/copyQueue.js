import { CLIPBOARD_PATIENCE_MS } from '../constants/timings';
import { writeClipboard } from './clipboard';

let newest = null;
let isWriting = false;

async function didWrite(text) {
  try {
    return (await writeClipboard(text)) === true;
  } catch {
    return false;
  }
}

async function drain() {
  isWriting = true;
  let request;
  let isCopied;
  do {
    request = newest;
    isCopied = await didWrite(request.text);
  } while (request !== newest);
  isWriting = false;
  clearTimeout(request.deadline);
  request.report(isCopied);
}

/**
 * Copies text and calls `report(isCopied)`. Writes go one at a time, so a slow one cannot land on
 * top of a later one, and only the newest request is reported. A write that stalls is reported as
 * failed, and once more when it ends.
 */
export function requestCopy(text, report) {
  clearTimeout(newest?.deadline);
  newest = { text, report, deadline: setTimeout(() => report(false), CLIPBOARD_PATIENCE_MS) };
  if (!isWriting) drain();
}
