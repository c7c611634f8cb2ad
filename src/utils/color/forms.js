// Every way a color is written, for the code rows and the exports alike.
// Nothing here follows the device's locale.

const oneDecimal = (value) => Math.round(value * 10) / 10;
const fraction = (byte) => (byte / 255).toFixed(3);

/** HSL for programs: one decimal is the least that returns to the same RGB for every color. */
export const exactHsl = ({ h, s, l }) => [oneDecimal(h), oneDecimal(s), oneDecimal(l)];

function cssHsl(color) {
  const [h, s, l] = exactHsl(color);
  return `hsl(${h}, ${s}%, ${l}%)`;
}

/** The keys are stored with the user's settings. */
export const CODES = {
  hex: {
    label: 'HEX',
    forms: {
      standard: { use: 'Standard', write: ({ hex }) => hex },
      bare: { use: 'Six-character fields', write: ({ hex }) => hex.slice(1) },
      lower: { use: 'Lowercase', write: ({ hex }) => hex.toLowerCase() },
      argb: { use: 'Compose, Flutter', write: ({ hex }) => `0xFF${hex.slice(1)}` },
    },
  },
  rgb: {
    label: 'RGB',
    forms: {
      standard: { use: 'Standard', write: ({ r, g, b }) => `${r}, ${g}, ${b}` },
      css: { use: 'CSS', write: ({ r, g, b }) => `rgb(${r}, ${g}, ${b})` },
      swiftui: {
        use: 'SwiftUI',
        write: ({ r, g, b }) =>
          `Color(red: ${fraction(r)}, green: ${fraction(g)}, blue: ${fraction(b)})`,
      },
    },
  },
  hsl: {
    label: 'HSL',
    forms: {
      standard: {
        use: 'Standard, rounded',
        write: ({ h, s, l }) => `${Math.round(h) % 360}°, ${Math.round(s)}%, ${Math.round(l)}%`,
      },
      css: { use: 'CSS, exact', write: cssHsl },
    },
  },
};

export const CODE_IDS = Object.keys(CODES);

export const STANDARD_FORMS = { hex: 'standard', rgb: 'standard', hsl: 'standard' };

export const isForm = (code, form) => Object.keys(CODES[code].forms).includes(form);

export const codeText = (color, code, form = 'standard') => CODES[code].forms[form].write(color);

/** The name and the three codes, one a line. */
export const allCodesText = (color, forms) =>
  [color.name, ...CODE_IDS.map((code) => codeText(color, code, forms[code]))].join('\n');
