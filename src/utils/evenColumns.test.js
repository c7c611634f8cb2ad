import * as fc from 'fast-check';
import { evenColumns } from './evenColumns';

test.each([
  [8, 5, 4],
  [8, 3, 2],
  [6, 4, 3],
  [5, 5, 5],
  [5, 4, 3],
  [5, 2, 2],
  [2, 6, 2],
  [2, 0, 1],
])('%d items, where %d fit, take %d columns', (count, fitting, columns) =>
  expect(evenColumns(count, fitting)).toBe(columns),
);

test('the columns always fit, and up to ten items leave at most two places empty', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 }),
      fc.integer({ min: 1, max: 12 }),
      (count, fitting) => {
        const columns = evenColumns(count, fitting);
        expect(columns).toBeLessThanOrEqual(Math.min(count, fitting));
        expect(Math.ceil(count / columns) * columns - count).toBeLessThanOrEqual(2);
      },
    ),
  );
});
