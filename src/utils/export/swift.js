import { codeText } from '../color/forms';

// The parts of Swift's identifier grammar that hold the letters, marks and digits of every script.
// They are ranges because `\p{L}` is a build option of Hermes, and throws where it is left out.
const WORD =
  /[0-9A-Za-z\xC0-\xD6\xD8-\xF6\xF8-\u167F\u1681-\u1FFF\u2132\u214E\u2183\u2184\u2C00-\u2DFF\u3005-\u3007\u303C\u3041-\u30FA\u30FC-\uD7FF\uFA0E-\uFA29\uFE73\u{10000}-\u{1EFFF}\u{20000}-\u{2FFFD}\u{30000}-\u{3FFFD}]+/gu;

// Apostrophes, and the invisible characters among those ranges, which no one could type back.
const UNWRITTEN =
  /['’\u034F\u061C\u115F\u1160\u17B4\u17B5\u180B-\u180F\u{1BCA0}-\u{1BCA3}\u{1D173}-\u{1D17A}]/gu;

const CANNOT_START_A_NAME = /^[0-9\u0300-\u036F\u1DC0-\u1DFF]/;

/** A text's words run together, as in `SkyBlue`. NFKC turns forms such as `Ａ` into plain letters. */
const pascalCase = (text) =>
  (text.normalize('NFKC').replace(UNWRITTEN, '').match(WORD) ?? [])
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join('');

function typeName(title) {
  const stem = pascalCase(title).replace(/Palette$/, '');
  return CANNOT_START_A_NAME.test(stem) ? `Palette${stem}` : `${stem}Palette`;
}

/** The colors go in an enum of their own, where `teal` cannot clash with SwiftUI's `Color.teal`. */
export function swiftSource({ title, colors }) {
  const uses = new Map();
  const lines = colors.map((color) => {
    const count = (uses.get(color.name) ?? 0) + 1;
    uses.set(color.name, count);
    const stem = pascalCase(color.name).replace(/^./, (initial) => initial.toLowerCase());
    const constant = count > 1 ? stem + count : stem;
    return `    static let ${constant} = ${codeText(color, 'rgb', 'swiftui')}`;
  });
  return `import SwiftUI\n\nenum ${typeName(title)} {\n${lines.join('\n')}\n}`;
}
