import * as fc from 'fast-check';
import namedColors from '../../../assets/named-colors.json';
import { colorOfHex } from '../color/specimen';
import { fileNameFor } from './fileName';
import { EXPORT_FORMATS } from './formats';

const colors = ['#3A7BD5', '#029386', '#029387'].map(colorOfHex);
const written = (format, title = 'Brand', of = colors) => EXPORT_FORMATS[format].write(of, title);

// The reserved words that begin with a small letter, from The Swift Programming Language.
const SWIFT_KEYWORDS = `associatedtype borrowing class consuming deinit enum extension fileprivate
  func import init inout internal let nonisolated open operator private precedencegroup protocol
  public rethrows static struct subscript typealias var break case catch continue default defer do
  else fallthrough for guard if in repeat return throw switch where while as await false is nil self
  super throws true try`.split(/\s+/);

test('a hex list has one code a line', () => {
  expect(written('hex')).toBe('#3A7BD5\n#029386\n#029387');
});

test('CSS numbers its variables in order', () => {
  expect(written('css')).toBe(
    ':root {\n  --color-1: #3A7BD5;\n  --color-2: #029386;\n  --color-3: #029387;\n}',
  );
});

test('JSON parses, with HSL to one decimal', () => {
  const list = JSON.parse(written('json'));
  expect(list).toHaveLength(3);
  expect(list[0]).toEqual({
    name: 'Dark Sky Blue',
    hex: '#3A7BD5',
    rgb: [58, 123, 213],
    hsl: [214.8, 64.9, 53.1],
  });
});

test('SwiftUI numbers repeated names, inside a type of its own', () => {
  expect(written('swiftui')).toBe(`import SwiftUI

enum BrandPalette {
    static let darkSkyBlue = Color(red: 0.227, green: 0.482, blue: 0.835)
    static let teal = Color(red: 0.008, green: 0.576, blue: 0.525)
    static let teal2 = Color(red: 0.008, green: 0.576, blue: 0.529)
}`);
});

test('every color name, twice over, makes a distinct Swift identifier', () => {
  const all = [...namedColors, ...namedColors].map(({ hex }) => colorOfHex(hex));
  const names = written('swiftui', 'All', all).match(/(?<=static let )[a-z][A-Za-z]*2?(?= = )/g);
  expect(new Set(names).size).toBe(all.length);
  expect(names.filter((name) => SWIFT_KEYWORDS.includes(name))).toEqual([]);
});

test.each([
  ['café crème', 'CafeCremePalette'],
  ["Mia's palette", 'MiasPalette'],
  ['2027', 'Palette2027'],
  ['色🎨', 'Palette'],
  ['Color', 'ColorPalette'],
  ['} print("x") //', 'PrintXPalette'],
])('the title %s names the Swift type %s', (title, type) => {
  expect(written('swiftui', title)).toContain(`\nenum ${type} {\n`);
});

test.each([
  ['Brand (2)', null, 'Brand-(2).png'],
  ['../../etc', null, 'etc.png'],
  ['色 🎨', 2, '色-🎨-2.png'],
  ['...', null, 'palette.png'],
])('the title %s names a file', (title, part, name) =>
  expect(fileNameFor(title, 'png', part)).toBe(name),
);

test('no title breaks out of a Swift type or a file name', () => {
  const titles = fc.oneof(
    fc.string({ size: 'medium' }),
    fc.string({ unit: 'grapheme', size: 'medium' }),
  );
  fc.assert(
    fc.property(titles, (title) => {
      expect(written('swiftui', title).split('\n')[2]).toMatch(/^enum [A-Z][A-Za-z0-9]* \{$/);
      const name = fileNameFor(title, 'css');
      expect(name).toMatch(/^[^./\\\s#?%]+\.css$/);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
    }),
  );
});
