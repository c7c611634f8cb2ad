// Palette actions. A typed name has passed `nameProblem`.
import { nanoid } from 'nanoid/non-secure';
import { placed, sizeProblem, uniqueName } from '../utils/palette';
import { addPalette, editPalette, useArchive } from './archive';

const allPalettes = () => useArchive.getState().palettes;

const nameFor = (id, typed) =>
  uniqueName(
    typed,
    allPalettes().flatMap((palette) => (palette.id === id ? [] : palette.name)),
  );

export function createPalette(typedName, hexes) {
  const id = nanoid();
  const now = new Date().toISOString();
  addPalette({ id, name: nameFor(id, typedName), hexes, createdAt: now, updatedAt: now });
}

export const renamePalette = (id, typedName) =>
  editPalette(id, () => ({ name: nameFor(id, typedName) }));

/** Returns why the color cannot be added, or else null. */
export function addToPalette(id, hex) {
  const { hexes } = allPalettes().find((palette) => palette.id === id);
  const problem = hexes.includes(hex)
    ? 'This color is already in that palette.'
    : sizeProblem(hexes.length + 1);
  if (!problem) placeInPalette(id, hex, hexes.length);
  return problem;
}

/** Puts a color at `index`, from wherever it was. */
export const placeInPalette = (id, hex, index) =>
  editPalette(id, ({ hexes }) => ({ hexes: placed(hexes, hex, index) }));

export const removeFromPalette = (id, hex) =>
  editPalette(id, ({ hexes }) => ({ hexes: hexes.filter((other) => other !== hex) }));
