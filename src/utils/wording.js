export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const paletteSize = ({ hexes }) => (hexes.length ? counted(hexes.length, 'color') : 'Empty');

/** What a screen reader says for a palette. */
export const paletteLabel = (palette) => `${palette.name}, ${paletteSize(palette)}`;
