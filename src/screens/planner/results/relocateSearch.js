import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { validateJourneyEnds } from '@waslet/core/planner/validation.js';

import { locateEnd } from '../form/resolvePlannerForm';

// A shorter move changes the walk by under 3 minutes, and a new search blanks the options that the rider is reading.
const MIN_MOVE_METRES = 200;

/** `search` with the rider's end at `position`, or null when the rider has not moved far or has reached the other end. */
export function relocateSearch(search, position) {
  const riderEnd = [search.from, search.to].find((end) => end.isRiderLocation);
  if (!riderEnd || !position || getDistanceMetres(riderEnd, position) < MIN_MOVE_METRES) return null;
  const from = locateEnd(search.from, position);
  const to = locateEnd(search.to, position);
  return validateJourneyEnds(from, to) ? null : { ...search, from, to };
}
