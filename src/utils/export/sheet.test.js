/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { distinctHexes } from '../../../test/random';
import { readSheet, sheetOf } from '../../../test/sheetPixels';
import { colorOfHex } from '../color/specimen';
import { drawSheet, sheetCount } from './sheet';

const Skia = JsiSkApi(globalThis.CanvasKit);
const font = Skia.Data.fromBytes(readFileSync('assets/fonts/JetBrainsMono-Medium.ttf'));
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(font);

test.each([
  [3, 1],
  [24, 1],
  [100, 5],
])('%d colors fill %d labelled sheets, in order', (count, sheets) => {
  const hexes = ['#FFFFFF', ...distinctHexes(count - 1, 3)];
  expect(sheetCount(count)).toBe(sheets);
  for (let index = 0; index < sheets; index++) {
    const png = Buffer.from(drawSheet(Skia, typeface, hexes.map(colorOfHex), index), 'base64');
    expect(readSheet(png)).toEqual(sheetOf(hexes.slice(index * 24, index * 24 + 24)));
  }
});
