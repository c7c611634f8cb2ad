// People paste a leading "#" unescaped, where a URL parser would cut the value off.
const COLOR_PARAMETER = /[?&]color=((?:\s|\+|%20)*#?[^&#]*)/i;
const HEX_VALUE = /^(?:\s|\+|%20)*(?:#|%23)?([0-9a-f]{3}|[0-9a-f]{6})(?:\s|\+|%20)*$/i;

// On web, the host and path say only where the app is served from.
const PLAIN_LAUNCH = /^(?:https?:[^?#]*|[\w+.-]+:\/*)?[?#]*$/i;
const DEVELOPMENT_LAUNCH = /^exps?:|^[\w+.-]+:\/\/expo-development-client\b/i;

const PROBLEM = 'A color link ends in ?color= and 3 or 6 hex digits, like ?color=3A7BD5.';

/** Null when the URL only opens the app, `{ hex }` when it names a color, else `{ problem }`. */
export function readColorLink(url) {
  const value = COLOR_PARAMETER.exec(url ?? '')?.[1];
  if (value === undefined && (PLAIN_LAUNCH.test(url ?? '') || DEVELOPMENT_LAUNCH.test(url))) {
    return null;
  }
  const digits = HEX_VALUE.exec(value ?? '')?.[1].toUpperCase();
  if (!digits) return { problem: PROBLEM };
  return { hex: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` };
}
