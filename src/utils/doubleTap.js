import { DOUBLE_TAP_MS } from '../constants/timings';

/** How far a finger drifts between the halves of a double tap, in points. */
const DRIFT = 32;

/**
 * Whether a tap is only the second half of a double tap, and so must not act on whatever the first
 * half revealed. A tap is `{ x, y, time, repeats }`; between controls that repeat, all taps count.
 */
export const isSecondHalf = (first, tap) =>
  !(first.repeats && tap.repeats) &&
  tap.time - first.time < DOUBLE_TAP_MS &&
  Math.hypot(tap.x - first.x, tap.y - first.y) < DRIFT;
