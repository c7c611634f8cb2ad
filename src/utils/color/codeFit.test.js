import * as fc from 'fast-check';
import { codeFit, labelledParts, longestText } from './codeFit';
import { CODES, codeText } from './forms';
import { colorOfHex } from './specimen';

const FORMS = Object.entries(CODES).flatMap(([code, { forms }]) =>
  Object.keys(forms).map((form) => [code, form]),
);

test.each(FORMS)(
  'no color’s %s %s is longer than the text that its row is sized for',
  (code, form) => {
    const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 255));
    fc.assert(
      fc.property(fc.tuple(byte, byte, byte), (bytes) => {
        const color = colorOfHex(`#${Buffer.from(bytes).toString('hex')}`);
        return codeText(color, code, form).length <= longestText(code, form).length;
      }),
      { numRuns: 1000 },
    );
  },
);

test('SwiftUI’s form is cut before its labels, and no other form is cut', () => {
  const cut = FORMS.map((pair) => labelledParts(longestText(...pair))).filter(([, more]) => more);
  expect(cut).toEqual([['Color(red: 0.655, ', 'green: 0.663, ', 'blue: 0.737)']]);
});

test('large text wraps onto reserved lines and does not shrink away', () => {
  const fit = (fontScale) => codeFit('hsl', 'standard', { width: 224, largest: 17, fontScale });
  expect([fit(1), fit(2)]).toEqual([
    { fontSize: 17, minHeight: 23 },
    { fontSize: 12, minHeight: 64 },
  ]);
});
