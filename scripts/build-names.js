// Rebuilds the two name assets from names/sources.js. It visits every RGB color once.
import { writeFileSync } from 'node:fs';
import { lists } from 'color-name-lists/dist/colorlists.json';
import { CELL_COUNT, cellOf, nearestAmong } from '../src/utils/color/nearest';
import { labOf, rgbOfHex, rgbOfInteger } from '../src/utils/color/space';
import { CSS_NAMES, OWN_COLORS, SURVEY_NAMES } from './names/sources';

function lookUp(source, name) {
  const entry = lists[source].find((color) => color.name === name);
  if (!entry) throw new Error(`The ${source} list has no color named "${name}".`);
  return entry.hex.toUpperCase();
}

const entries = [
  ...SURVEY_NAMES.map((name) => [name, lookUp('xkcd', name)]),
  ...CSS_NAMES.map((name) => [name, lookUp('html', name.replaceAll(' ', ''))]),
  ...Object.entries(OWN_COLORS),
].map(([name, hex]) => {
  const { l, a, b } = labOf(rgbOfHex(hex));
  return {
    name: name.replace(/\b[a-z]/g, (initial) => initial.toUpperCase()),
    hex,
    lab: [l, a, b].map((value) => Number(value.toFixed(8))),
  };
});

const everyIndex = entries.map((_, index) => index);
const winners = Array.from({ length: CELL_COUNT }, () => new Set());
for (let n = 0; n < 2 ** 24; n++) {
  const rgb = rgbOfInteger(n);
  winners[cellOf(rgb)].add(nearestAmong(everyIndex, entries, labOf(rgb)));
}

// Many cells share a shortlist, so each distinct one is stored once.
const byCell = winners.map((indexes) => `[${[...indexes].sort((a, b) => a - b)}]`);
const distinct = [...new Set(byCell)];
const cells = byCell.map((shortlist) => distinct.indexOf(shortlist));

const lines = entries.map((entry) => JSON.stringify(entry));
writeFileSync('assets/named-colors.json', `[\n${lines.join(',\n')}\n]\n`);
writeFileSync('assets/name-shortlists.json', `{"lists":[${distinct}],"cells":[${cells}]}\n`);
console.log(`${entries.length} names, ${distinct.length} shortlists`);
