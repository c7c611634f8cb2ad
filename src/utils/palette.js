import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import { PALETTE_MAX_COLORS, PALETTE_NAME_MAX } from '../constants/limits';

// One visible character can stack any number of marks; 40 of the longest emoji stay under this.
const NAME_MAX_CODE_UNITS = 1000;
const INVISIBLE = /^[\s\u00AD\u200B-\u200F\u2060\u3164\uFE0F]*$/;

const tidy = (typed) => typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Why a typed name cannot be used, or null. Length is counted in characters as people see them. */
export function nameProblem(typed) {
  const name = tidy(typed);
  if (INVISIBLE.test(name)) return 'Give the palette a name.';
  if (name.length > NAME_MAX_CODE_UNITS || countGraphemes(name) > PALETTE_NAME_MAX) {
    return `Shorten the name to ${PALETTE_NAME_MAX} characters or fewer.`;
  }
  return null;
}

/** The tidied name, numbered if another palette has it in any letter case. */
export function uniqueName(typed, otherNames) {
  const taken = new Set(otherNames.map((name) => name.toLowerCase()));
  const characters = collectGraphemes(tidy(typed));
  let name = characters.join('');
  for (let copy = 2; taken.has(name.toLowerCase()); copy++) {
    const suffix = ` (${copy})`;
    name =
      characters
        .slice(0, PALETTE_NAME_MAX - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return name;
}

/** Why a palette cannot have this many colors, or null. */
export const sizeProblem = (count) =>
  count > PALETTE_MAX_COLORS
    ? `A palette holds up to ${PALETTE_MAX_COLORS} colors, and this would make ${count}.`
    : null;

/** The list with one item moved by `step` places, or the same order if it cannot go there. */
export function moved(items, item, step) {
  const from = items.indexOf(item);
  if (from < 0 || from + step < 0) return items;
  const rest = items.filter((other) => other !== item);
  rest.splice(from + step, 0, item);
  return rest;
}
