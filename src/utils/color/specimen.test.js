import * as fc from 'fast-check';
import { faultsOf } from '../../../scripts/verify/faults';
import cases from '../../../test/fixtures/color-cases.json';
import { contrastOf, ratioText } from './contrast';
import { codeText } from './forms';
import { rgbOfInteger } from './space';
import { colorOfHex } from './specimen';

const anyRgb = fc.nat(2 ** 24 - 1).map(rgbOfInteger);

test.each(cases)('$hex: $why', ({ why, ...expected }) => {
  const color = colorOfHex(expected.hex);
  const readout = contrastOf(color);
  expect({
    hex: codeText(color, 'hex'),
    rgb: codeText(color, 'rgb'),
    hsl: codeText(color, 'hsl'),
    roundedHsl: codeText(color, 'hsl', 'rounded'),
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

test.each(['#CC5544', '#881100'])('the hue 7.5° of %s rounds up', (hex) =>
  expect(codeText(colorOfHex(hex), 'hsl', 'rounded')).toMatch(/^8°/),
);

test('whole numbers that land on half a channel are not taken for exact', () => {
  // Half of 255 is 127.5, which one converter makes 127 and another 128.
  expect(codeText(colorOfHex('#808080'), 'hsl')).toBe('0°, 0%, 50.2%');
});
