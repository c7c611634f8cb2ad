// The value runs past a "#", which people paste unescaped and a URL parser would cut off.
const COLOR_PARAMETER = /[?&]color=([^&]*)/i;
const HEX_VALUE = /^(?:\s|\+|%20)*(?:#|%23)?([0-9a-f]{3}|[0-9a-f]{6})(?:\s|\+|%20)*$/i;

/** Null when the URL names no color, `{ hex }` when it names one, else `{ problem }`. */
export function readColorLink(url) {
  const value = COLOR_PARAMETER.exec(url ?? '')?.[1];
  if (value === undefined) return null;
  const digits = HEX_VALUE.exec(value)?.[1].toUpperCase();
  if (!digits) return { problem: 'A color link needs 3 or 6 hex digits, like 3A7BD5.' };
  return { hex: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` };
}
