// The names, in list order. Each is an everyday word or two, and no two say the same thing.

const list = (text) => text.trim().split(/,\s*/);

/** From the xkcd color survey (CC0), commonest first. The survey supplies their colors. */
export const SURVEY_NAMES = list(`
  purple, green, blue, pink, brown, red, light blue, teal, orange, light green, magenta, yellow,
  sky blue, grey, lime green, light purple, violet, dark green, turquoise, lavender, dark blue, tan,
  cyan, aqua, forest green, mauve, dark purple, bright green, maroon, olive, salmon, beige,
  royal blue, lilac, black, hot pink, light brown, pale green, peach, dark pink, periwinkle,
  sea green, indigo, mustard, light pink, rose, bright blue, neon green, burnt orange, aquamarine,
  navy, grass green, pale blue, dark red, bright purple, yellow green, baby blue, gold, plum,
  royal purple, brick red, dark teal, burgundy, khaki, blue green, kelly green, pea green, taupe,
  dark brown, deep purple, chartreuse, bright pink, light orange, mint, pastel green, sand,
  dark orange, spring green, seafoam, army green, dark grey, dark yellow, goldenrod, slate,
  light teal, rust, deep blue, pale pink, cerulean, light red, ochre, pale yellow, crimson, fuchsia,
  hunter green, blue grey, slate blue, pale purple, sea blue, pinkish purple, light grey,
  leaf green, light yellow, eggplant, steel blue, moss green, white, grey green, sage, burnt sienna,
  reddish brown, cream, coral, ocean blue, dark magenta, red orange, bluish purple, midnight blue,
  light violet, dusty rose, medium blue, grape, light olive, cornflower, pinkish red, bright red,
  azure, dark turquoise, electric blue, off white, powder blue, wine, apple green, light turquoise,
  neon purple, cobalt, olive drab, dark cyan, dark violet, dark lavender, pale orange, dark tan,
  pastel blue, deep pink, terracotta, pastel purple, sienna, dark olive, scarlet, chocolate,
  blue violet, baby pink, charcoal, pine green, pumpkin, greenish brown, tangerine, raspberry,
  greyish purple, neon pink, orange brown, deep red, orchid, reddish purple, yellow orange,
  light cyan, light magenta, pale red, emerald, dark beige, jade, dark salmon, dark aqua,
  light aqua, clay, medium green, burnt umber, pale brown, dark rose, faded green, dusty pink,
  deep green, mahogany, evergreen, dark sky blue, pastel pink, dark mauve, cadet blue, ice blue,
  light tan, neon blue, denim, eggshell, jungle green, dark peach, umber, light lavender,
  bright yellow, golden yellow, dusty blue, electric green, slate grey, marine blue, avocado,
  dusty purple, dark lilac, dark periwinkle, ultramarine, bright teal, light sky blue, pale violet,
  grey brown, apricot, faded purple, cerise, pale lavender, lemon, bright orange, soft green, blush,
  electric purple, steel, marigold, light mauve, faded blue, dark forest green, dark maroon,
  light indigo, teal blue, pistachio, bubblegum pink, pale teal, bronze, dark gold, slate green,
  prussian blue, bright violet, russet, bright turquoise, golden brown, soft blue, amber, silver,
  melon, cranberry, ecru, mocha, coffee, sepia, canary yellow, pastel yellow, pale turquoise,
  greyish pink, purplish grey, camel, cherry red, sandstone, maize, dark khaki, dusty green, ivory,
  copper, strawberry, celery, celadon, auburn, mulberry, watermelon, bottle green, wheat,
  pale lilac, pinkish grey, dark navy, berry, dark indigo, medium grey, warm grey, gunmetal
`);

/** Pale named colors from CSS, with spaces put back. */
export const CSS_NAMES = list(`
  antique white, honeydew, lavender blush, light steel blue, linen, misty rose, thistle
`);

/** Our own, model-labelled, for the pale and very dark colors that the survey leaves thin. */
export const OWN_COLORS = {
  'pale sage': '#C8DCC0',
  'pale mint': '#C0E6D0',
  'pale aqua': '#BFE0DF',
  'pale periwinkle': '#C3C3E8',
  'pale orchid': '#E4BFE2',
  'pale rose': '#E4C2C8',
  'pale pistachio': '#DAE6BC',
  oatmeal: '#E2D5BE',
  'mist blue': '#CCD9E6',
  espresso: '#2E1A12',
  'dark walnut': '#45301A',
  'black cherry': '#300E14',
  'dark brick': '#4A1C1A',
  'dark berry': '#45182F',
  blackberry: '#261026',
  'night violet': '#2A1A48',
  'ink blue': '#11152B',
  'night blue': '#172C45',
  'night teal': '#123436',
  'night green': '#0C2214',
  'dark spruce': '#17402A',
  'dark fern': '#264419',
  'dark moss': '#3A3C16',
  'black olive': '#21230E',
};
