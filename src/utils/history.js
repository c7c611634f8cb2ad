import { HISTORY_LENGTH } from '../constants/limits';

/** Makes a specimen current, dropping whatever lay ahead and the oldest beyond the limit. */
export function withNewest({ history, currentIndex }, specimen) {
  const kept = [...history.slice(0, currentIndex + 1), specimen].slice(-HISTORY_LENGTH);
  return { history: kept, currentIndex: kept.length - 1 };
}
