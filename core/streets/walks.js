// Walks between locations. A location is `{ lat, lon, snap }`, where `snap` is its street position (see snap.js), or
// null where there is no street data. `streets` is null for a network without any.
import { getDistanceMetres } from '../geo/distance.js';
import { countCoastlineCrossings } from './coastline.js';
import { measurePaths, tracePath } from './shortestPaths.js';
import { snapToStreet } from './snap.js';

/** Walked metres per straight-line metre where there is no street data. */
const DETOUR_FACTOR = 1.3;
const MIN_RADIUS_METRES = 100;

/** Returns the location of `point`, snapped to a street within `options.maxMetres` if there is one. */
export function locatePoint(streets, point, options) {
  return { lat: point.lat, lon: point.lon, snap: streets ? snapToStreet(streets, point, options) : null };
}

/**
 * Returns the length of a walk that uses no street: Infinity across water, and null when the walk follows streets.
 * Two locations use no street when either has none, or when they are nearer to each other than to their streets.
 */
function estimateOffStreetMetres(streets, from, to) {
  const metres = DETOUR_FACTOR * getDistanceMetres(from, to);
  const hasStreets = from.snap !== null && to.snap !== null;
  if (hasStreets && metres > from.snap.distanceMetres + to.snap.distanceMetres) return null;
  if (!streets || countCoastlineCrossings(streets, from, to) === 0) return metres;
  return hasStreets ? null : Infinity;
}

/** Returns the walked metres from `from` to each of `targets`; Infinity where they exceed `maxMetres`. */
export function measureWalks(streets, from, targets, { maxMetres, stepFree }) {
  let getPathMetres = null;

  function measureStreetWalk({ snap }) {
    getPathMetres ??= measurePaths(streets, from.snap, { maxMetres: maxMetres - from.snap.distanceMetres, stepFree });
    return from.snap.distanceMetres + getPathMetres(snap) + snap.distanceMetres;
  }

  return targets.map((target) => {
    const metres = estimateOffStreetMetres(streets, from, target) ?? measureStreetWalk(target);
    return metres <= maxMetres ? metres : Infinity;
  });
}

/** Returns the walked metres from `from` to `to`; Infinity when they exceed `maxMetres`. */
export function measureWalk(streets, from, to, { maxMetres, stepFree }) {
  // The cost of a search grows with the square of its radius, so the radius starts at the likely length and doubles.
  for (let radiusMetres = DETOUR_FACTOR * getDistanceMetres(from, to) + MIN_RADIUS_METRES; ; radiusMetres *= 2) {
    const [metres] = measureWalks(streets, from, [to], { maxMetres: Math.min(radiusMetres, maxMetres), stepFree });
    if (metres !== Infinity || radiusMetres >= maxMetres) return metres;
  }
}

/** Returns the points of the walk from `from` to `to`, which measureWalks found to be `metres` long. */
export function traceWalk(streets, from, to, { metres, stepFree }) {
  if (estimateOffStreetMetres(streets, from, to) !== null) return [from, to];
  const pathMetres = metres - from.snap.distanceMetres - to.snap.distanceMetres;
  return [from, ...tracePath(streets, from.snap, to.snap, { maxMetres: Math.ceil(pathMetres) + 1, stepFree }), to];
}
