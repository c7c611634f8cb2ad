/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import namedColors from '../../../assets/named-colors.json';
import { distinctHexes } from '../../../test/random';
import { readSheet, sheetOf } from '../../../test/sheetPixels';
import { CODE_IDS, codeText } from '../color/forms';
import { colorOfHex } from '../color/specimen';
import { PRINT_MAX_SHEETS, printPage } from './printPage';
import { drawSheet, sheetCount } from './sheet';

const Skia = JsiSkApi(globalThis.CanvasKit);
const font = Skia.Data.fromBytes(readFileSync('assets/fonts/JetBrainsMono-Medium.ttf'));
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(font);

const draw = (colors, { title = 'Brand', index = 0 } = {}) =>
  drawSheet({ Skia, typeface }, { title, colors }, index);
const read = (png) => readSheet(Buffer.from(png, 'base64'));
const longest = (items, textOf) =>
  items.reduce((best, item) => (textOf(item).length > textOf(best).length ? item : best));

test.each([
  [3, 1],
  [24, 1],
  [100, 5],
])('%d colors fill %d labelled sheets, in order', (count, sheets) => {
  const hexes = ['#FFFFFF', ...distinctHexes(count - 1, 3)];
  expect(sheetCount(count)).toBe(sheets);
  for (let index = 0; index < sheets; index++) {
    expect(read(draw(hexes.map(colorOfHex), { index }))).toEqual(
      sheetOf(hexes.slice(index * 24, index * 24 + 24)),
    );
  }
});

test('the longest name and the longest of each code fit under their swatch', () => {
  const sample = distinctHexes(5000, 9).map(colorOfHex);
  const { name } = longest(namedColors, (color) => color.name);
  const colors = CODE_IDS.map((code) => ({
    ...longest(sample, (color) => codeText(color, code)),
    name,
  }));
  expect(read(draw(colors))).toEqual(sheetOf(colors.map(({ hex }) => hex)));
});

test.each([
  ['Brand', 'Brand'],
  ['Łódź Синий Μπλε', 'Łódź Синий Μπλε'],
  ['日本の色', 'Random Color Generator'],
  ['Brand 🎨', 'Random Color Generator'],
])('a sheet of %s is headed %s', (title, heading) => {
  const canvas = Object.getPrototypeOf(Skia.Surface.Make(1, 1).getCanvas());
  const drawText = jest.spyOn(canvas, 'drawText');
  draw([colorOfHex('#3A7BD5')], { title });
  const [[firstText]] = drawText.mock.calls;
  drawText.mockRestore();
  expect(firstText).toBe(`${heading} · sheet 1 of 1`);
});

test("the largest print job fits Android's WebView, which encodes it in base64 once more", () => {
  const sheet = draw(distinctHexes(24, 2).map(colorOfHex));
  const html = printPage(Array(PRINT_MAX_SHEETS).fill(sheet));
  expect(Buffer.from(html).toString('base64').length).toBeLessThan(20 * 2 ** 20);
});
