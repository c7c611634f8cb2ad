import { nanoid } from 'nanoid/non-secure';
import { isMode } from './modes';
import { nameOf } from './naming';
import { hexOf, isHex, rgbOfHex } from './space';

/** One integer RGB with its hex and name. Every code is written from it, so they all agree. */
export const colorOf = (rgb) => ({
  hex: hexOf(rgb),
  r: rgb.r,
  g: rgb.g,
  b: rgb.b,
  name: nameOf(rgb),
});

export const colorOfHex = (hex) => colorOf(rgbOfHex(hex));

/** One appearance of a color. It holds only what `colorOfHex` cannot derive. */
export const createSpecimen = (hex, mode, now = Date.now()) => ({
  id: nanoid(),
  hex,
  mode,
  createdAt: new Date(now).toISOString(),
});

export const isSpecimen = (value) => isHex(value?.hex) && isMode(value.mode);
