// Prints the figures of docs/names.md. The one argument, the survey's file, is optional.
import namedColors from '../assets/named-colors.json';
import { MODE_IDS, MODES, sampleRun } from '../src/utils/color/modes';
import { nameOf } from '../src/utils/color/naming';
import { hexOf, rgbOfInteger } from '../src/utils/color/space';
import { seeded } from '../test/random';
import { surveyJudge } from './names/survey';
import { PROMISES, untruthsOf } from './names/words';
import { bruteForceNamer } from './verify/reference';

const COLORS_PER_MODE = 20000;

const surveyPath = process.argv[2];
const agrees = surveyPath && surveyJudge(surveyPath);
const nearestTo = bruteForceNamer(namedColors);

function figuresOf(mode) {
  const colors = sampleRun(mode, COLORS_PER_MODE, seeded(1));
  const meanOf = (value) => colors.reduce((sum, rgb) => sum + value(rgb), 0) / colors.length;
  const figures = { 'mean ΔE76': meanOf((rgb) => nearestTo(rgb).distance).toFixed(1) };
  if (agrees) figures.off = `${meanOf((rgb) => (agrees(nameOf(rgb), rgb) ? 0 : 100)).toFixed(2)}%`;
  return figures;
}

console.log(`${namedColors.length} names`);
console.table(Object.fromEntries(MODE_IDS.map((mode) => [MODES[mode].label, figuresOf(mode)])));

for (const { words, ranges } of PROMISES) {
  const spans = Object.entries(ranges).map(([trait, range]) => `${trait} ${range.join('–')}`);
  console.log(`${words.join(', ')}: ${spans.join(', ')}`);
}

let untrue = 0;
for (let n = 0; n < 2 ** 24; n++) {
  const rgb = rgbOfInteger(n);
  const name = nameOf(rgb);
  const untruths = untruthsOf(name, rgb);
  if (untruths.length && ++untrue <= 20) console.error(`${hexOf(rgb)} is ${name}, at ${untruths}`);
}
console.log(`${untrue} of ${2 ** 24} colors are outside the ranges of their name's words`);
process.exitCode = untrue ? 1 : 0;
