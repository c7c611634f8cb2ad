import shortlists from '../../../assets/name-shortlists.json';
import namedColors from '../../../assets/named-colors.json';
import { cellOf, nearestAmong } from './nearest';
import { labOf } from './space';

/**
 * The everyday name nearest to a color. A cell's shortlist holds every name that is nearest to
 * some color in that cell, so searching it gives the same answer as searching the whole list.
 */
export function nameOf(rgb) {
  const candidates = shortlists.lists[shortlists.cells[cellOf(rgb)]];
  const index =
    candidates.length === 1 ? candidates[0] : nearestAmong(candidates, namedColors, labOf(rgb));
  return namedColors[index].name;
}
