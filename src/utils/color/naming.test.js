import * as fc from 'fast-check';
import namedColors from '../../../assets/named-colors.json';
import { HEX_BY_NAME } from '../../../scripts/names/list';
import { familiesOf, lastWordOf, untruthsOf } from '../../../scripts/names/words';
import { bruteForceNamer } from '../../../scripts/verify/reference';
import { seeded } from '../../../test/random';
import { hslOf } from './hsl';
import { MODE_IDS, sampleRun } from './modes';
import { nameOf } from './naming';
import { nearestAmong } from './nearest';
import { labOf, rgbOfHex } from './space';

const names = namedColors.map(({ name }) => name);
const nameOfHex = (hex) => nameOf(rgbOfHex(hex));
const NEUTRAL = /(Grey|Black|White)$/;

describe('the list', () => {
  test('is built from its source, with the Lab of each hex', () => {
    expect(namedColors).toEqual(
      Object.entries(HEX_BY_NAME).map(([name, hex]) => {
        const { l, a, b } = labOf(rgbOfHex(hex));
        return { name, hex, lab: [l, a, b].map((value) => expect.closeTo(value, 7)) };
      }),
    );
  });

  test('has about 300 distinct, short, plainly spelt names', () => {
    expect(names.length).toBeGreaterThan(280);
    expect(names.length).toBeLessThanOrEqual(330);
    expect(new Set(names).size).toBe(names.length);
    expect(names.filter((name) => !/^[A-Z][a-z]+( [A-Z][a-z]+)*$/.test(name))).toEqual([]);
    expect(names.filter((name) => name.length > 18)).toEqual([]);
  });

  test('ends every name in a color word', () => {
    expect(names.filter((name) => familiesOf(lastWordOf(name)).length === 0)).toEqual([]);
  });

  test('gives every listed color its own name', () => {
    expect(namedColors.filter(({ name, hex }) => nameOfHex(hex) !== name)).toEqual([]);
  });
});

describe('the search', () => {
  test.each(MODE_IDS)('matches brute force in %s, at a mean ΔE76 under 8', (mode) => {
    const colors = sampleRun(mode, 2000, seeded(7));
    const nearest = colors.map(bruteForceNamer(namedColors));
    expect(colors.map(nameOf)).toEqual(nearest.map(({ name }) => name));
    expect(nearest.reduce((sum, { distance }) => sum + distance, 0) / 2000).toBeLessThan(8);
  });

  test('gives a tie to the earlier entry', () => {
    const labs = [0, 40, 60].map((l) => [l, 0, 0]);
    expect(nearestAmong([0, 1, 2], labs, { l: 50, a: 0, b: 0 })).toBe(1);
  });
});

describe('familiar colors', () => {
  test.each([
    ['#000000', 'Black'],
    ['#FFFFFF', 'White'],
    ['#FF0000', 'Red'],
    ['#00FF00', 'Bright Green'],
    ['#0000FF', 'Blue'],
    ['#FFFF00', 'Yellow'],
    ['#00FFFF', 'Cyan'],
    ['#FF00FF', 'Magenta'],
    ['#808080', 'Grey'],
    ['#008080', 'Teal'],
    ['#808000', 'Olive'],
    ['#000080', 'Navy Blue'],
    ['#C22B3A', 'Crimson Red'],
    ['#185FCF', 'True Blue'],
    ['#A3786E', 'Rosy Brown'],
    ['#734943', 'Cocoa Brown'],
    ['#EBEBEB', 'Pale Grey'],
  ])('%s is %s', (hex, name) => {
    expect(nameOfHex(hex)).toBe(name);
  });

  test.each([
    ['Material', 'Red', '#EF5350 #F44336 #E53935 #D32F2F #C62828'],
    ['Material', 'Green', '#66BB6A #4CAF50 #43A047 #388E3C #2E7D32'],
    ['Material', 'Blue', '#42A5F5 #2196F3 #1E88E5 #1976D2 #1565C0'],
    ['Tailwind', 'Red', '#EF4444 #DC2626 #B91C1C #FB2C36 #E7000B'],
    ['Tailwind', 'Green', '#22C55E #16A34A #15803D #00C950 #00A63E'],
    ['Tailwind', 'Blue', '#3B82F6 #2563EB #1D4ED8 #2B7FFF #155DFC'],
    ['Bootstrap', 'Red', '#DC3545'],
    ['Bootstrap', 'Green', '#198754 #28A745'],
    ['Bootstrap', 'Blue', '#0D6EFD #007BFF'],
    ['iOS', 'Red', '#FF3B30 #FF453A #FF383C'],
    ['iOS', 'Green', '#34C759 #30D158'],
    ['iOS', 'Blue', '#007AFF #0A84FF #0088FF'],
  ])('the mid-tones that %s calls %s end in that word', (_, word, hexes) => {
    const given = hexes.split(' ').map(nameOfHex);
    expect(given.filter((name) => lastWordOf(name) !== word)).toEqual([]);
  });
});

describe('greys', () => {
  test('the 256 greys run from Black to White through names with no hue', () => {
    const given = Array.from({ length: 256 }, (_, byte) => nameOf({ r: byte, g: byte, b: byte }));
    expect([...new Set(given)].join(', ')).toBe(
      'Black, Charcoal Grey, Dark Grey, Iron Grey, Grey, Silver Grey, Light Grey, Pale Grey, White',
    );
  });

  test('every color whose channels are within 4 of each other is a grey, black or white', () => {
    const steps = [0, 1, 2, 3, 4];
    const tints = steps.flatMap((r) => steps.flatMap((g) => steps.map((b) => ({ r, g, b }))));
    const given = Array.from({ length: 252 }, (_, base) =>
      tints.map(({ r, g, b }) => nameOf({ r: base + r, g: base + g, b: base + b })),
    );
    expect([...new Set(given.flat())].filter((name) => !NEUTRAL.test(name))).toEqual([]);
  });
});

describe('modifiers', () => {
  const isTrulyNamed = (rgb) => untruthsOf(nameOf(rgb), rgb).length === 0;

  test.each([
    ['Pale Red', '#C22B3A', ['lightness 44', 'saturation 78']],
    ['Dark Periwinkle', '#185FCF', ['brightness 81']],
    ['Warm Grey', '#B9786E', ['chroma 29']],
    ['Neon Green', '#2E7D32', ['brightness 49']],
  ])('%s would be untrue of %s', (name, hex, untruths) => {
    expect(untruthsOf(name, rgbOfHex(hex))).toEqual(untruths);
  });

  test('are true of any color that gets them', () => {
    const byte = fc.nat(255);
    const rgb = fc.record({ r: byte, g: byte, b: byte });
    fc.assert(fc.property(rgb, isTrulyNamed), { seed: 76, numRuns: 20000 });
  });

  test.each(MODE_IDS)('are true of the colors of %s', (mode) => {
    expect(sampleRun(mode, 2000, seeded(8)).filter((rgb) => !isTrulyNamed(rgb))).toEqual([]);
  });

  test('order the shades of a color: Pale, Light, the plain name, Deep, Dark', () => {
    // By HSL, since in CIELAB a full yellow is already as light as its tints.
    const lightnessOf = (name) => hslOf(rgbOfHex(HEX_BY_NAME[name]), 10).l;
    for (const plain of names) {
      const shades = [`Pale ${plain}`, `Light ${plain}`, plain, `Deep ${plain}`, `Dark ${plain}`];
      const listed = shades.filter((name) => name in HEX_BY_NAME);
      expect([...listed].sort((a, b) => lightnessOf(b) - lightnessOf(a))).toEqual(listed);
    }
  });
});
