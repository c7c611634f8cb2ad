import { codeText } from '../color/forms';

/** The ASCII words of a text, accents removed, run together as in `SkyBlue`. */
const pascalCase = (text) =>
  (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036F'’]/g, '')
      .match(/[a-z0-9]+/gi) ?? []
  )
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join('');

function typeName(title) {
  const stem = pascalCase(title).replace(/Palette$/, '');
  return /^\d/.test(stem) ? `Palette${stem}` : `${stem}Palette`;
}

/** The colors go in an enum of their own, where `teal` cannot clash with SwiftUI's `Color.teal`. */
export function swiftSource(colors, title) {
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
