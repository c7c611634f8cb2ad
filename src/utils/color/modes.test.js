import { seeded } from '../../../test/random';
import { ruleOf } from './modeRule';
import { sample, sampleRun } from './modes';
import { hslOf } from './space';

const draw = (mode) => sampleRun(mode, 6000, seeded(11)).map(hslOf);
const share = (values, matches) => values.filter(matches).length / values.length;

function expectToFill(values, [least, most], margin) {
  expect(Math.abs(Math.min(...values) - least)).toBeLessThanOrEqual(margin);
  expect(Math.abs(Math.max(...values) - most)).toBeLessThanOrEqual(margin);
  expect(share(values, (value) => value < (least + most) / 2)).toBeCloseTo(0.5, 1);
}

test.each([
  ['pastel', [0, 360], [25, 60], [78, 90]],
  ['vivid', [0, 360], [75, 100], [45, 60]],
  ['muted', [0, 360], [10, 35], [35, 65]],
  ['deep', [0, 360], [30, 80], [6, 20]],
  ['cool', [160, 280], [35, 85], [30, 70]],
  ['spread', [0, 360], [55, 85], [45, 65]],
  ['warm', null, [45, 90], [35, 70]],
])('%s fills its ranges evenly, give or take RGB rounding', (mode, h, s, l) => {
  const colors = draw(mode);
  if (h)
    expectToFill(
      colors.map((color) => color.h),
      h,
      2,
    );
  expectToFill(
    colors.map((color) => color.s),
    s,
    3,
  );
  expectToFill(
    colors.map((color) => color.l),
    l,
    0.5,
  );
});

test('Warm is even over its 90°, a third of it before red', () => {
  const hues = draw('warm').map(({ h }) => (h > 180 ? h - 360 : h));
  expectToFill(hues, [-30, 60], 1);
  expect(share(hues, (hue) => hue < 0)).toBeCloseTo(1 / 3, 1);
});

test('check 3: consecutive Spread hues differ by 222.49°', () => {
  const hues = draw('spread').map(({ h }) => h);
  const errors = hues.slice(1).map((hue, i) => Math.abs(((hue - hues[i] + 360) % 360) - 222.49));
  expect(Math.max(...errors)).toBeLessThan(1);
  expect(sample('spread', 200).spreadHue).toBeCloseTo(62.4922, 9);
});

test('other modes leave the Spread hue alone', () => {
  expect(['vivid', 'any'].map((mode) => sample(mode, 200).spreadHue)).toEqual([200, 200]);
});

test('Any gives each of the 256 channel values an equal slice of the random source', () => {
  for (let byte = 0; byte < 256; byte++) {
    for (const position of [byte / 256, (byte + 0.999) / 256]) {
      expect(sample('any', 0, () => position).rgb).toEqual({ r: byte, g: byte, b: byte });
    }
  }
});

test('the described rules carry the sampler’s ranges', () => {
  expect(ruleOf('warm').ranges).toEqual([
    ['Hue', '330–360° or 0–60°'],
    ['Saturation', '45–90%'],
    ['Lightness', '35–70%'],
  ]);
  expect(ruleOf('spread').ranges[0]).toEqual(['Hue', 'previous + 222.4922°']);
  expect(ruleOf('any').ranges[0]).toEqual(['Red', '0–255']);
});
