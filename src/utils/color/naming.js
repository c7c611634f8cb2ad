import shortlists from '../../../assets/name-shortlists.json';
import namedColors from '../../../assets/named-colors.json';
import { cellOf, nearestAmong } from './nearest';
import { labOf } from './space';

const LABS = namedColors.map(({ lab }) => lab);

/**
 * The everyday name nearest to a color. A cell's shortlist holds every name that is nearest to
 * some color in that cell, so searching it gives the same answer as searching the whole list.
 */
export function nameOf(rgb) {
  const candidates = shortlists[cellOf(rgb)];
  const index =
    candidates.length === 1 ? candidates[0] : nearestAmong(candidates, LABS, labOf(rgb));
  return namedColors[index].name;
}
