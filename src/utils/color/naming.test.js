import namedColors from '../../../assets/named-colors.json';
import { bruteForceNamer } from '../../../scripts/verify/reference';
import { seeded } from '../../../test/random';
import { sampleRun } from './modes';
import { nameOf } from './naming';
import { nearestAmong } from './nearest';
import { rgbOfHex } from './space';

const bruteForce = bruteForceNamer(namedColors);

test('the list has about 300 distinct, plainly spelt names, with white and black', () => {
  const names = namedColors.map(({ name }) => name);
  expect(names.length).toBeGreaterThan(280);
  expect(names.length).toBeLessThan(330);
  expect(new Set(names).size).toBe(names.length);
  expect(names.filter((name) => !/^[A-Z][a-z]+( [A-Z][a-z]+)*$/.test(name))).toEqual([]);
  expect(['#FFFFFF', '#000000'].map(rgbOfHex).map(nameOf)).toEqual(['White', 'Black']);
});

test('every listed color gets its own name', () => {
  expect(namedColors.filter(({ name, hex }) => nameOf(rgbOfHex(hex)) !== name)).toEqual([]);
});

test.each([
  ['pastel', 8],
  ['deep', 8],
  ['any', 10],
])('%s names match a brute-force search, at a mean ΔE76 under %d', (mode, limit) => {
  const colors = sampleRun(mode, 3000, seeded(7));
  const nearest = colors.map(bruteForce);
  expect(colors.map(nameOf)).toEqual(nearest.map(({ name }) => name));
  expect(nearest.reduce((sum, { distance }) => sum + distance, 0) / 3000).toBeLessThan(limit);
});

test('a tie goes to the earlier entry', () => {
  const entries = [{ lab: [0, 0, 0] }, { lab: [40, 0, 0] }, { lab: [60, 0, 0] }];
  expect(nearestAmong([0, 1, 2], entries, { l: 50, a: 0, b: 0 })).toBe(1);
});
