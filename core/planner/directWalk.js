import { getDistanceMetres } from '../geo/distance.js';
import { measureWalk } from '../streets/walks.js';
import { MAX_WALK_ONLY_METRES } from './rules.js';

/** Absorbs rounding, where a ride's walks add up to the direct walk exactly. */
const TOLERANCE_METRES = 0.05;

/** The walk all the way between the ends of `plan`. The street search runs only as far as a question needs. */
export function createDirectWalk({ planner, from, to, preferences: { stepFree } }) {
  let searchedMetres = getDistanceMetres(from.location, to.location);
  let metres = Infinity;

  /** Returns the length of the walk, or Infinity when it exceeds `maxMetres`. */
  function getMetresWithin(maxMetres) {
    if (metres === Infinity && maxMetres > searchedMetres) {
      searchedMetres = Math.max(maxMetres, MAX_WALK_ONLY_METRES);
      metres = measureWalk(planner.streets, from.location, to.location, { maxMetres: searchedMetres, stepFree });
    }
    return metres <= maxMetres ? metres : Infinity;
  }

  function isLongerThan(otherMetres) {
    return getMetresWithin(otherMetres + TOLERANCE_METRES) === Infinity;
  }

  return { getMetresWithin, isLongerThan };
}
