// Linear referencing. A measured line is `{ points, offsetsMetres, lengthMetres }`, where `offsetsMetres[i]` is the
// distance along the line from its start to `points[i]`.
import { getBearingDegrees, getDistanceMetres, getMetresPerLonDegree, METRES_PER_DEGREE } from './distance.js';

/** Measures a line of at least two points. */
export function measureLine(points) {
  const offsetsMetres = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    offsetsMetres[index] = offsetsMetres[index - 1] + getDistanceMetres(points[index - 1], points[index]);
  }
  return { points, offsetsMetres, lengthMetres: offsetsMetres[points.length - 1] };
}

/** Index of the segment that contains `offsetMetres`, clamped to the first and last segment. */
function findSegmentIndex({ offsetsMetres }, offsetMetres) {
  let low = 0;
  let high = offsetsMetres.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (offsetsMetres[middle] <= offsetMetres) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns `{ lat, lon, bearing }` at `offsetMetres`, clamped to the ends of the line. */
export function getPointAlongLine(line, offsetMetres) {
  const index = findSegmentIndex(line, offsetMetres);
  const from = line.points[index];
  const to = line.points[index + 1];
  const segmentMetres = line.offsetsMetres[index + 1] - line.offsetsMetres[index];
  const fraction =
    segmentMetres > 0 ? Math.min(1, Math.max(0, (offsetMetres - line.offsetsMetres[index]) / segmentMetres)) : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    bearing: getBearingDegrees(from, to),
  };
}

/**
 * Projects `point` onto the part of the line between `minOffsetMetres` and `maxOffsetMetres`.
 * Returns `{ offsetMetres, distanceMetres }`; of equally near positions, the first.
 */
export function projectOntoLine(line, point, minOffsetMetres = 0, maxOffsetMetres = line.lengthMetres) {
  const { points, offsetsMetres } = line;
  const metresPerLonDegree = getMetresPerLonDegree(point.lat);
  const lastIndex = findSegmentIndex(line, maxOffsetMetres);
  let bestOffsetMetres = minOffsetMetres;
  let bestSquaredDistance = Infinity;

  for (let index = findSegmentIndex(line, minOffsetMetres); index <= lastIndex; index++) {
    const startX = (points[index].lon - point.lon) * metresPerLonDegree;
    const startY = (points[index].lat - point.lat) * METRES_PER_DEGREE;
    const deltaX = (points[index + 1].lon - points[index].lon) * metresPerLonDegree;
    const deltaY = (points[index + 1].lat - points[index].lat) * METRES_PER_DEGREE;
    const segmentMetres = offsetsMetres[index + 1] - offsetsMetres[index];

    let fraction = 0;
    if (segmentMetres > 0) {
      const minFraction = Math.max(0, (minOffsetMetres - offsetsMetres[index]) / segmentMetres);
      const maxFraction = Math.min(1, (maxOffsetMetres - offsetsMetres[index]) / segmentMetres);
      const nearestFraction = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
      fraction = Math.min(maxFraction, Math.max(minFraction, nearestFraction));
    }

    const squaredDistance = (startX + deltaX * fraction) ** 2 + (startY + deltaY * fraction) ** 2;
    if (squaredDistance < bestSquaredDistance) {
      bestSquaredDistance = squaredDistance;
      bestOffsetMetres = offsetsMetres[index] + segmentMetres * fraction;
    }
  }
  return { offsetMetres: bestOffsetMetres, distanceMetres: Math.sqrt(bestSquaredDistance) };
}

/** The points of the line from `startMetres` to `endMetres`, with both ends interpolated. */
export function sliceLine(line, startMetres, endMetres) {
  const start = getPointAlongLine(line, startMetres);
  const end = getPointAlongLine(line, endMetres);
  return [
    { lat: start.lat, lon: start.lon },
    ...line.points.slice(findSegmentIndex(line, startMetres) + 1, findSegmentIndex(line, endMetres) + 1),
    { lat: end.lat, lon: end.lon },
  ];
}
