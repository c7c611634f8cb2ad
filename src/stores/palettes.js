// Palette actions. One that can be refused returns the reason, or else null.
import { nanoid } from 'nanoid/non-secure';
import { moved, nameProblem, sizeProblem, uniqueName } from '../utils/palette';
import { addPalette, editPalette, useArchive } from './archive';

const allPalettes = () => useArchive.getState().palettes;
const othersThan = (id) => allPalettes().filter((palette) => palette.id !== id);

const nameFor = (id, typed) =>
  uniqueName(
    typed,
    othersThan(id).map(({ name }) => name),
  );

export function createPalette(typedName, hexes) {
  const problem = nameProblem(typedName) ?? sizeProblem(hexes.length);
  if (problem) return problem;
  const id = nanoid();
  const now = new Date().toISOString();
  const palette = {
    id,
    name: nameFor(id, typedName),
    hexes,
    createdAt: now,
    updatedAt: now,
  };
  addPalette(palette);
  return null;
}

export function renamePalette(id, typedName) {
  const problem = nameProblem(typedName);
  if (!problem) editPalette(id, () => ({ name: nameFor(id, typedName) }));
  return problem;
}

export function addToPalette(id, hex) {
  const { hexes } = allPalettes().find((palette) => palette.id === id);
  const problem = hexes.includes(hex)
    ? 'This color is already in that palette.'
    : sizeProblem(hexes.length + 1);
  if (!problem) editPalette(id, () => ({ hexes: [...hexes, hex] }));
  return problem;
}

export const moveInPalette = (id, hex, step) =>
  editPalette(id, ({ hexes }) => ({ hexes: moved(hexes, hex, step) }));

export const removeFromPalette = (id, hex) =>
  editPalette(id, ({ hexes }) => ({ hexes: hexes.filter((other) => other !== hex) }));
