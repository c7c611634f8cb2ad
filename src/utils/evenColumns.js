/**
 * How many columns to give `count` items where `fitting` fit side by side: the most that fill every
 * row, or else as few as take no extra row.
 */
export function evenColumns(count, fitting) {
  for (let columns = Math.min(count, fitting); columns > 1; columns--) {
    if (count % columns === 0) return columns;
  }
  const rows = Math.ceil(count / Math.max(fitting, 1));
  return Math.ceil(count / rows);
}
