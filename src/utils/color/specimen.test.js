import * as fc from 'fast-check';
import { faultsOf } from '../../../scripts/verify/faults';
import cases from '../../../test/fixtures/color-cases.json';
import { contrastOf, ratioText } from './contrast';
import { codeText } from './forms';
import { rgbOfInteger } from './space';
import { colorOf, colorOfHex } from './specimen';

const anyRgb = fc.nat(2 ** 24 - 1).map(rgbOfInteger);

test.each(cases)('$hex: $why', ({ why, ...expected }) => {
  const color = colorOfHex(expected.hex);
  const readout = contrastOf(color);
  expect({
    hex: codeText(color, 'hex'),
    rgb: codeText(color, 'rgb'),
    hsl: codeText(color, 'hsl'),
    cssHsl: codeText(color, 'hsl', 'css'),
    vsWhite: { shown: ratioText(readout.vsWhite), grade: readout.gradeWhite },
    vsBlack: { shown: ratioText(readout.vsBlack), grade: readout.gradeBlack },
    text: readout.ink,
  }).toEqual(expected);
});

test('codes, forms, ratios and grades agree with the reference', () => {
  fc.assert(
    fc.property(anyRgb, (rgb) => void expect(faultsOf(rgb)).toEqual([])),
    { numRuns: 3000 },
  );
});

test('unrounded HSL stays within its ranges', () => {
  fc.assert(
    fc.property(anyRgb, (rgb) => {
      const { h, s, l } = colorOf({ ...rgb, r: rgb.r % 2 ? 255 : 0 });
      return h >= 0 && h < 360 && s >= 0 && s <= 100 && l >= 0 && l <= 100;
    }),
    { numRuns: 3000 },
  );
});
