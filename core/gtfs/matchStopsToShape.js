// A shape may pass a stop several times (loops, spurs), so the nearest point is not always the right one. Each pass
// is a candidate, and the Viterbi algorithm selects one candidate per stop so that the offsets increase.
import { getDistanceMetres, getMetresPerLonDegree, METRES_PER_DEGREE } from '../geo/distance.js';
import { getPointAlongLine } from '../geo/line.js';

const MAX_CANDIDATE_COUNT = 16;
const BACKWARD_COST_FACTOR = 2;
const MAX_STOP_DISTANCE_METRES = 250;
const MAX_DISTANT_STOP_SHARE = 1 / 3;

/** The nearest local minima of the distance from `point` to the line, as `{ offsetMetres, distanceMetres }`. */
function listCandidates({ points, offsetsMetres }, point) {
  const metresPerLonDegree = getMetresPerLonDegree(point.lat);
  const candidates = [];
  let wasApproaching = true;
  let startX = (points[0].lon - point.lon) * metresPerLonDegree;
  let startY = (points[0].lat - point.lat) * METRES_PER_DEGREE;
  for (let index = 1; index < points.length; index++) {
    const deltaX = (points[index].lon - point.lon) * metresPerLonDegree - startX;
    const deltaY = (points[index].lat - point.lat) * METRES_PER_DEGREE - startY;
    const projection = -(startX * deltaX + startY * deltaY);
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const isApproaching = projection >= squaredLength && index < points.length - 1;
    if (!isApproaching && (projection > 0 || wasApproaching)) {
      const fraction = projection > 0 ? Math.min(1, projection / squaredLength) : 0;
      candidates.push({
        offsetMetres: offsetsMetres[index - 1] + (offsetsMetres[index] - offsetsMetres[index - 1]) * fraction,
        distanceMetres: Math.hypot(startX + deltaX * fraction, startY + deltaY * fraction),
      });
    }
    wasApproaching = isApproaching;
    startX += deltaX;
    startY += deltaY;
  }
  return candidates.sort((first, second) => first.distanceMetres - second.distanceMetres).slice(0, MAX_CANDIDATE_COUNT);
}

/** The cheapest path that ends in `candidate`. A path is a linked list of `{ offsetMetres, cost, previous }`. */
function extendCheapestPath(paths, { offsetMetres, distanceMetres }) {
  const extended = { offsetMetres, cost: Infinity, previous: null };
  for (const path of paths) {
    const cost = path.cost + distanceMetres + BACKWARD_COST_FACTOR * Math.max(0, path.offsetMetres - offsetMetres);
    if (cost >= extended.cost) continue;
    extended.cost = cost;
    extended.previous = path;
  }
  return extended;
}

/**
 * The offset of each of `stopPoints` along a measured line, in metres and never decreasing.
 * Returns null when the line does not fit the stops, as when it is reversed or belongs to another route.
 */
export function matchStopsToShape(line, stopPoints) {
  let paths = [{ offsetMetres: 0, cost: 0, previous: null }];
  for (const point of stopPoints) {
    const previousPaths = paths;
    paths = listCandidates(line, point).map((candidate) => extendCheapestPath(previousPaths, candidate));
  }

  const offsetsMetres = new Float64Array(stopPoints.length);
  let path = paths.reduce((cheapest, other) => (other.cost < cheapest.cost ? other : cheapest));
  for (let index = stopPoints.length - 1; index >= 0; index--) {
    offsetsMetres[index] = Math.min(path.offsetMetres, offsetsMetres[index + 1] ?? Infinity);
    path = path.previous;
  }

  const distantStops = stopPoints.filter(
    (point, index) =>
      getDistanceMetres(point, getPointAlongLine(line, offsetsMetres[index])) > MAX_STOP_DISTANCE_METRES,
  );
  return distantStops.length > stopPoints.length * MAX_DISTANT_STOP_SHARE ? null : offsetsMetres;
}
