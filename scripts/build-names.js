// Rebuilds the two name assets from names/list.js. It visits every RGB color once.
import { writeFileSync } from 'node:fs';
import { CELL_COUNT, cellOf, nearestAmong } from '../src/utils/color/nearest';
import { isHex, labOf, rgbOfHex, rgbOfInteger } from '../src/utils/color/space';
import { HEX_BY_NAME } from './names/list';

const entries = Object.entries(HEX_BY_NAME).map(([name, hex]) => {
  if (!isHex(hex)) throw new Error(`${name} needs a color like #3A7BD5, not ${hex}.`);
  const { l, a, b } = labOf(rgbOfHex(hex));
  // With fewer decimals, some colors near a boundary would take the second nearest name.
  return { name, hex, lab: [l, a, b].map((value) => Number(value.toFixed(8))) };
});

const labs = entries.map(({ lab }) => lab);
const everyIndex = [...labs.keys()];
const winners = Array.from({ length: CELL_COUNT }, () => new Set());
for (let n = 0; n < 2 ** 24; n++) {
  const rgb = rgbOfInteger(n);
  winners[cellOf(rgb)].add(nearestAmong(everyIndex, labs, labOf(rgb)));
}

const shortlists = winners.map((indexes) => [...indexes].sort((a, b) => a - b));

const lines = entries.map((entry) => JSON.stringify(entry));
writeFileSync('assets/named-colors.json', `[\n${lines.join(',\n')}\n]\n`);
writeFileSync('assets/name-shortlists.json', `${JSON.stringify(shortlists)}\n`);
console.log(`${entries.length} names`);
