import { hslOf, rgbOfHsl, wholeHslOf } from './hsl';

/** 360° divided by the golden ratio. */
const SPREAD_STEP = 222.4922;

/**
 * How far a Spread color's true hue may lie from its whole-number one. Two of these and the
 * rounding of the step to 222° or 223° stay within a degree of the step.
 */
const SPREAD_SLACK = 0.24;

const WHOLE_WHEEL = [0, 360];

/**
 * Every mode's rule, read by the sampler and by Mode Info. A hue range that ends above 360 runs
 * on past red. `hueStep` replaces the hue range; a mode without HSL ranges samples the RGB cube.
 */
export const MODES = {
  pastel: { label: 'Pastel', summary: 'Soft and light', h: WHOLE_WHEEL, s: [25, 60], l: [78, 90] },
  vivid: {
    label: 'Vivid',
    summary: 'Bright and strong',
    h: WHOLE_WHEEL,
    s: [75, 100],
    l: [45, 60],
  },
  muted: { label: 'Muted', summary: 'Quiet and greyed', h: WHOLE_WHEEL, s: [10, 35], l: [35, 65] },
  deep: { label: 'Deep', summary: 'Dark and rich', h: WHOLE_WHEEL, s: [30, 80], l: [6, 20] },
  warm: { label: 'Warm', summary: 'Reds to yellows', h: [330, 420], s: [45, 90], l: [35, 70] },
  cool: { label: 'Cool', summary: 'Teals to violets', h: [160, 280], s: [35, 85], l: [30, 70] },
  spread: {
    label: 'Spread',
    summary: 'Far from the last',
    hueStep: SPREAD_STEP,
    s: [55, 85],
    l: [45, 65],
  },
  any: { label: 'Any', summary: 'Every possible color' },
};

export const MODE_IDS = Object.keys(MODES);

export const isMode = (value) => MODE_IDS.includes(value);

/** A whole number in the range. 360° is 0° again, and must not get two chances. */
const within = ([least, most], random) =>
  least + Math.floor(random() * Math.min(most - least + 1, 360));

const isIn = (value, [least, most]) => value >= least && value <= most;

const trueHueOf = (rgb) => hslOf(rgb, 1e6).h;

const hasSpreadHue = (rgb, hue) =>
  Math.abs(((trueHueOf(rgb) - Math.round(hue) + 540) % 360) - 180) <= SPREAD_SLACK;

/** Draws until a color's own whole-number HSL is exact, in the ranges and `accepted`. */
function drawExact({ s, l }, drawHue, accepted, random) {
  for (;;) {
    const rgb = rgbOfHsl({ h: drawHue() % 360, s: within(s, random), l: within(l, random) });
    const shown = wholeHslOf(rgb);
    if (shown && isIn(shown.s, s) && isIn(shown.l, l) && accepted(rgb, shown.h)) return rgb;
  }
}

/** Where Spread begins when no color is on screen. */
export const firstSpreadHue = (random = Math.random) => random() * 360;

/**
 * Draws the color to follow `{ rgb, spreadHue }`, in the same shape. `spreadHue` is the unrounded
 * hue of the last Spread color. While that color is the one on screen, Spread steps from it, so
 * that rounding does not add up over a run; after any other, it steps from that color's own hue.
 */
export function sample(mode, { rgb, spreadHue }, random = Math.random) {
  const rule = MODES[mode];
  if (rule.hueStep) {
    const from = !rgb || hasSpreadHue(rgb, spreadHue) ? spreadHue : trueHueOf(rgb);
    const hue = (from + rule.hueStep) % 360;
    const isOnStep = (drawn) => hasSpreadHue(drawn, hue);
    return { rgb: drawExact(rule, () => Math.round(hue), isOnStep, random), spreadHue: hue };
  }
  if (rule.h) {
    const isInRange = (_, hue) => isIn(hue, rule.h) || isIn(hue + 360, rule.h);
    return { rgb: drawExact(rule, () => within(rule.h, random), isInRange, random), spreadHue };
  }
  const byte = () => within([0, 255], random);
  return { rgb: { r: byte(), g: byte(), b: byte() }, spreadHue };
}

/** Draws `count` consecutive colors. */
export function sampleRun(mode, count, random = Math.random) {
  let drawn = { spreadHue: firstSpreadHue(random) };
  return Array.from({ length: count }, () => {
    drawn = sample(mode, drawn, random);
    return drawn.rgb;
  });
}
