import { rgbOfHsl } from './space';

/** 360° divided by the golden ratio. */
const SPREAD_STEP = 222.4922;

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

const within = ([least, most], random) => least + random() * (most - least);

/** Where Spread begins. */
export const firstSpreadHue = (random = Math.random) => within(WHOLE_WHEEL, random);

/** Draws one color. Returns it with the `spreadHue` to pass to the next draw. */
export function sample(mode, spreadHue, random = Math.random) {
  const { h, s, l, hueStep } = MODES[mode];
  if (!s) {
    const byte = () => Math.floor(random() * 256);
    return { rgb: { r: byte(), g: byte(), b: byte() }, spreadHue };
  }
  const hue = (hueStep ? spreadHue + hueStep : within(h, random)) % 360;
  return {
    rgb: rgbOfHsl({ h: hue, s: within(s, random), l: within(l, random) }),
    spreadHue: hueStep ? hue : spreadHue,
  };
}

/** Draws `count` consecutive colors. */
export function sampleRun(mode, count, random = Math.random) {
  let drawn = { spreadHue: firstSpreadHue(random) };
  return Array.from({ length: count }, () => {
    drawn = sample(mode, drawn.spreadHue, random);
    return drawn.rgb;
  });
}
