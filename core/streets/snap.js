import { getBoundsAround } from '../geo/bounds.js';
import { getPointAlongLine, projectOntoLine } from '../geo/line.js';
import { countCoastlineCrossings } from './coastline.js';
import { findLineIndexes, getLine } from './lineIndex.js';
import { IS_SNAP_TARGET, IS_STEP_FREE_SNAP_TARGET } from './streetFormat.js';

const INITIAL_RADIUS_METRES = 15;
const RADIUS_GROWTH_FACTOR = 3;

/** Lists the nearest position on each edge with `requiredFlag` within `radiusMetres` of `point`, nearest first. */
function listSnaps(streets, point, radiusMetres, requiredFlag) {
  const snaps = [];
  for (const edge of findLineIndexes(streets.lines, getBoundsAround(point, radiusMetres))) {
    if (edge >= streets.edgeCount || !(streets.edgeFlags[edge] & requiredFlag)) continue;
    const { offsetMetres, distanceMetres } = projectOntoLine(getLine(streets.lines, edge), point);
    if (distanceMetres <= radiusMetres) snaps.push({ edge, offsetMetres, distanceMetres });
  }
  return snaps.sort((first, second) => first.distanceMetres - second.distanceMetres || first.edge - second.edge);
}

/** One coastline crossing is a point just off the shore, such as a berth. Two have water between them. */
function isAcrossWater(streets, point, snap) {
  const streetPoint = getPointAlongLine(getLine(streets.lines, snap.edge), snap.offsetMetres);
  return countCoastlineCrossings(streets, point, streetPoint) > 1;
}

/**
 * Finds the nearest street position on the same shore as `point`. Returns `{ edge, offsetMetres, distanceMetres }`, or
 * null when there is none within `maxMetres`.
 */
export function snapToStreet(streets, point, { maxMetres, stepFree }) {
  const requiredFlag = stepFree ? IS_STEP_FREE_SNAP_TARGET : IS_SNAP_TARGET;
  for (let radiusMetres = INITIAL_RADIUS_METRES; ; radiusMetres *= RADIUS_GROWTH_FACTOR) {
    const snaps = listSnaps(streets, point, Math.min(radiusMetres, maxMetres), requiredFlag);
    const snap = snaps.find((candidate) => !isAcrossWater(streets, point, candidate));
    if (snap) return snap;
    if (radiusMetres >= maxMetres) return null;
  }
}
