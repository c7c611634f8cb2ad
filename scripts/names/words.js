// What the words of a name promise. The families and the limits are model-labelled.
import { labOf } from '../../src/utils/color/space';

/** The color words of each family. A word between two families is in both. */
const FAMILIES = {
  red: /red|maroon|burgundy|crimson|brick|wine/,
  orange: /orange|tangerine|apricot|peach|coral|terracotta|rust/,
  yellow: /yellow|gold|mustard|ochre|cream/,
  brown: /brown|chocolate|sienna|rust|tan|sand|beige|khaki|taupe/,
  green: /green|lime|chartreuse|olive|pistachio|sage|mint|seafoam/,
  teal: /teal|turquoise|aqua|cyan/,
  blue: /blue|navy|ultramarine|periwinkle|indigo|azure|cerulean/,
  purple: /purple|violet|indigo|lavender|lilac|mauve|orchid|grape|plum|eggplant|magenta|fuchsia/,
  pink: /pink|rose|salmon|coral|peach|magenta|fuchsia/,
  grey: /grey/,
  black: /black/,
  white: /white|cream/,
};

/** The families that a word, or several run together as in "skyblue", belongs to. */
export const familiesOf = (text) =>
  Object.keys(FAMILIES).filter((family) => FAMILIES[family].test(text.toLowerCase()));

export const lastWordOf = (name) => name.split(' ').at(-1);

/** The range of each trait, for every color whose name has one of the words. */
export const PROMISES = [
  { words: ['Pale'], ranges: { lightness: [70, 100], saturation: [0, 50] } },
  {
    words: ['Pastel', 'Baby', 'Powder', 'Ice'],
    ranges: { lightness: [60, 100], saturation: [0, 50] },
  },
  { words: ['Light'], ranges: { lightness: [50, 100], saturation: [0, 80] } },
  { words: ['Medium'], ranges: { lightness: [35, 70] } },
  { words: ['Dark'], ranges: { lightness: [0, 45], brightness: [0, 65] } },
  { words: ['Deep'], ranges: { lightness: [0, 50], saturation: [40, 100] } },
  { words: ['Midnight', 'Night', 'Black'], ranges: { lightness: [0, 25] } },
  { words: ['Neon', 'Electric'], ranges: { brightness: [80, 100], saturation: [60, 100] } },
  { words: ['Bright', 'Vivid', 'Hot'], ranges: { brightness: [75, 100], saturation: [50, 100] } },
  { words: ['Soft'], ranges: { lightness: [40, 100], saturation: [0, 75] } },
  { words: ['Dusty', 'Faded', 'Muted'], ranges: { saturation: [0, 65] } },
  { words: ['Greyish'], ranges: { chroma: [0, 30] } },
  { words: ['Grey'], ranges: { chroma: [0, 20] } },
  { words: ['White'], ranges: { lightness: [85, 100], chroma: [0, 15] } },
];

/** Lightness and chroma are CIELAB's; brightness and saturation are HSB's. All are whole. */
function traitsOf(rgb) {
  const { l, a, b } = labOf(rgb);
  const most = Math.max(rgb.r, rgb.g, rgb.b);
  const least = Math.min(rgb.r, rgb.g, rgb.b);
  return {
    lightness: Math.round(l),
    chroma: Math.round(Math.hypot(a, b)),
    brightness: Math.round(most / 2.55),
    saturation: most && Math.round((100 * (most - least)) / most),
  };
}

/** The traits of a color that belie a word of its name, such as `lightness 44`. */
export function untruthsOf(name, rgb) {
  const traits = traitsOf(rgb);
  const parts = name.split(' ');
  return PROMISES.filter(({ words }) => parts.some((part) => words.includes(part)))
    .flatMap(({ ranges }) => Object.entries(ranges))
    .filter(([trait, [least, most]]) => traits[trait] < least || traits[trait] > most)
    .map(([trait]) => `${trait} ${traits[trait]}`);
}
