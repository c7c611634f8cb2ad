import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { hexOf, rgbOfInteger } from '../src/utils/color/space';

/** A repeatable stand-in for `Math.random`. */
export function seeded(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

export function distinctHexes(count, seed) {
  const random = seeded(seed);
  const hexes = new Set();
  while (hexes.size < count) hexes.add(hexOf(rgbOfInteger(Math.floor(random() * 2 ** 24))));
  return [...hexes];
}
