export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const paletteSize = ({ colorIds }) =>
  colorIds.length ? counted(colorIds.length, 'color') : 'Empty';

/** What a screen reader says for a palette. */
export const paletteLabel = (palette) => `${palette.name}, ${paletteSize(palette)}`;
