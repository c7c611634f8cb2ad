// Palette actions. One that can be refused returns the reason, or else null.
import { nanoid } from 'nanoid/non-secure';
import { discardPalette, storePalette } from '../services/archiveStorage';
import { moved, nameProblem, sizeProblem, uniqueName } from '../utils/palette';
import { editPalette, useArchive } from './archive';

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
    colorIds: hexes,
    createdAt: now,
    updatedAt: now,
  };
  storePalette(palette);
  useArchive.setState({ palettes: [palette, ...allPalettes()] });
  return null;
}

export function renamePalette(id, typedName) {
  const problem = nameProblem(typedName);
  if (!problem) editPalette(id, () => ({ name: nameFor(id, typedName) }));
  return problem;
}

export function addToPalette(id, hex) {
  const { colorIds } = allPalettes().find((palette) => palette.id === id);
  const problem = colorIds.includes(hex)
    ? 'This color is already in that palette.'
    : sizeProblem(colorIds.length + 1);
  if (!problem) editPalette(id, () => ({ colorIds: [...colorIds, hex] }));
  return problem;
}

export const moveInPalette = (id, hex, step) =>
  editPalette(id, ({ colorIds }) => ({ colorIds: moved(colorIds, hex, step) }));

export const removeFromPalette = (id, hex) =>
  editPalette(id, ({ colorIds }) => ({ colorIds: colorIds.filter((other) => other !== hex) }));

export function deletePalette(id) {
  discardPalette(id);
  useArchive.setState({ palettes: othersThan(id) });
}
