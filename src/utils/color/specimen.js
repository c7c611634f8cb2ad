import { nanoid } from 'nanoid/non-secure';
import { isMode } from './modes';
import { nameOf } from './naming';
import { hexOf, hslOf, isHex, rgbOfHex } from './space';

/** Everything that follows from one integer RGB, so that the codes and the name always agree. */
export function colorOf(rgb) {
  const { h, s, l } = hslOf(rgb);
  return { hex: hexOf(rgb), r: rgb.r, g: rgb.g, b: rgb.b, h, s, l, name: nameOf(rgb) };
}

export const colorOfHex = (hex) => colorOf(rgbOfHex(hex));

/** One appearance of a color. It holds only what `colorOfHex` cannot derive. */
export const createSpecimen = (hex, mode, now = Date.now()) => ({
  id: nanoid(),
  hex,
  mode,
  createdAt: new Date(now).toISOString(),
});

export const isSpecimen = (value) => isHex(value?.hex) && isMode(value.mode);
