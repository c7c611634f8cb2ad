// Conversions. An `rgb` is always `{ r, g, b }` in integers from 0 to 255.
import { convertHslToRgb, convertRgbToHsl, convertRgbToLab65, convertRgbToLrgb } from './culori';

const BYTES = Array.from({ length: 256 }, (_, byte) => byte);
const HEX_PAIRS = BYTES.map((byte) => byte.toString(16).padStart(2, '0').toUpperCase());

/** Linear light for each channel value. */
export const LINEAR = BYTES.map((byte) => convertRgbToLrgb({ r: byte / 255 }).r);

export const isHex = (value) => typeof value === 'string' && /^#[0-9A-F]{6}$/.test(value);

export const hexOf = ({ r, g, b }) => '#' + HEX_PAIRS[r] + HEX_PAIRS[g] + HEX_PAIRS[b];

export const rgbOfInteger = (n) => ({ r: n >> 16, g: (n >> 8) & 255, b: n & 255 });

export const rgbOfHex = (hex) => rgbOfInteger(parseInt(hex.slice(1), 16));

/** Takes a hue in degrees, and saturation and lightness in percent. */
export function rgbOfHsl({ h, s, l }) {
  const { r, g, b } = convertHslToRgb({ h, s: s / 100, l: l / 100 });
  return { r: Math.round(r * 255), g: Math.round(g * 255), b: Math.round(b * 255) };
}

/** Unrounded degrees and percentages. A grey has hue 0. */
export function hslOf({ r, g, b }) {
  const { h = 0, s, l } = convertRgbToHsl({ r: r / 255, g: g / 255, b: b / 255 });
  // Floating point can put a full saturation a hair over 1.
  return { h, s: s > 1 ? 100 : s * 100, l: l * 100 };
}

/** CIELAB under D65, as `{ l, a, b }`. */
export const labOf = ({ r, g, b }) => convertRgbToLab65({ r: r / 255, g: g / 255, b: b / 255 });
