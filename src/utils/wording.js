export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const paletteSize = ({ colorIds }) =>
  colorIds.length ? counted(colorIds.length, 'color') : 'Empty';
