// The shapes of the archive's stored values, and what can be rescued from a damaged one.
import { PALETTE_MAX_COLORS } from '../constants/limits';
import { RECORD_NAMES } from '../constants/recordNames';
import { isHex } from '../utils/color/space';
import { isSpecimen } from '../utils/color/specimen';

const isTime = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

const isSavedColor = (value) => isSpecimen(value) && isTime(value.savedAt);

const isPalette = ({ name, colorIds, createdAt }) =>
  typeof name === 'string' && isTime(createdAt) && Array.isArray(colorIds) && colorIds.every(isHex);

const LONG_AGO = new Date(0).toISOString();

/** A saved color of which only the hex is known. It sorts after all others. */
export const rebuiltColor = (hex) => ({
  id: hex,
  hex,
  mode: 'any',
  createdAt: LONG_AGO,
  savedAt: LONG_AGO,
});

const hexesIn = (text) => [...new Set(text.match(/#[0-9A-F]{6}(?=")/g))];

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Every color whose hex is still legible, whole if the rest of its entry is too. */
function salvageColors(text) {
  const whole = (text.match(/\{[^{}]*\}/g) ?? []).map(parseOrNull).filter(isSavedColor);
  const colors = hexesIn(text).map(
    (hex) => whole.find((color) => color.hex === hex) ?? rebuiltColor(hex),
  );
  return colors.length ? colors : null;
}

function salvagePalette(id, text) {
  const colorIds = hexesIn(text.slice(text.indexOf('"colorIds"') + 1)).slice(0, PALETTE_MAX_COLORS);
  const name = `Recovered ${id.slice(0, 4)}`;
  return colorIds.length ? { id, name, colorIds, createdAt: LONG_AGO, updatedAt: LONG_AGO } : null;
}

export const pageRecord = (id) => ({
  name: RECORD_NAMES.colors + id,
  accepts: (colors) => colors.every(isSavedColor),
  salvage: salvageColors,
});

export const paletteRecord = (id) => ({
  name: RECORD_NAMES.palette + id,
  accepts: (palette) => palette.id === id && isPalette(palette),
  salvage: (text) => salvagePalette(id, text),
});
