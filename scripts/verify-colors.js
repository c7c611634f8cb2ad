// Checks every RGB color against an independent implementation.
// `--sample` checks every 61st color and a tenth of the names.
import namedColors from '../assets/named-colors.json';
import { sampleRun } from '../src/utils/color/modes';
import { nameOf } from '../src/utils/color/naming';
import { hexOf, rgbOfInteger } from '../src/utils/color/space';
import { seeded } from '../test/random';
import { faultsOf } from './verify/faults';
import { bruteForceNamer } from './verify/reference';

const [stride, nameCount] = process.argv.includes('--sample') ? [61, 100000] : [1, 1000000];

let mismatches = 0;
function report(rgb, fault) {
  if (++mismatches <= 20) console.error(`${hexOf(rgb)}: ${fault}`);
}

let checked = 0;
for (let n = 0; n < 2 ** 24; n += stride, checked++) {
  const rgb = rgbOfInteger(n);
  for (const fault of faultsOf(rgb)) report(rgb, fault);
}
console.log(`Codes, forms, ratios and grades: ${checked} colors checked`);

const bruteForce = bruteForceNamer(namedColors);
for (const rgb of sampleRun('any', nameCount, seeded(76))) {
  const { name } = bruteForce(rgb);
  if (nameOf(rgb) !== name) report(rgb, `named ${nameOf(rgb)}, but ${name} is nearest`);
}
console.log(`Names: ${nameCount} colors checked`);

console.log(`${mismatches} mismatches`);
process.exitCode = mismatches ? 1 : 0;
