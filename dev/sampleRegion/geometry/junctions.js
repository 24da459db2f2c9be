import Flatbush from 'flatbush';
import { getExtent, getLength, interpolatePoint } from './plane.js';

const PARALLEL_TOLERANCE = 1e-6;
const FRACTION_TOLERANCE = 1e-9;
const MIN_DEAD_END_METRES = 5;

/** Points with the same key are the same node. */
export const getPointKey = ({ x, y }) => `${Math.round(x * 10)},${Math.round(y * 10)}`;

/** The fractions along two segments at which they meet, or null. */
function intersectSegments(first, second) {
  const [firstX, firstY] = [first.to.x - first.from.x, first.to.y - first.from.y];
  const [secondX, secondY] = [second.to.x - second.from.x, second.to.y - second.from.y];
  const [gapX, gapY] = [second.from.x - first.from.x, second.from.y - first.from.y];
  const determinant = firstX * secondY - firstY * secondX;
  if (Math.abs(determinant) < PARALLEL_TOLERANCE) return null;
  const fractions = [(gapX * secondY - gapY * secondX) / determinant, (gapX * firstY - gapY * firstX) / determinant];
  return fractions.every((fraction) => Math.abs(fraction - 0.5) <= 0.5 + FRACTION_TOLERANCE) ? fractions : null;
}

function recordCrossings(segments) {
  const extents = segments.map(({ from, to }) => getExtent([from, to]));
  const spatialIndex = new Flatbush(segments.length);
  for (const extent of extents) spatialIndex.add(...extent);
  spatialIndex.finish();

  segments.forEach((segment, index) => {
    for (const otherIndex of spatialIndex.search(...extents[index])) {
      const other = segments[otherIndex];
      const fractions = otherIndex > index && other.street !== segment.street && intersectSegments(segment, other);
      if (!fractions) continue;
      const point = interpolatePoint(segment.from, segment.to, fractions[0]);
      segment.crossings.push({ fraction: fractions[0], point });
      other.crossings.push({ fraction: fractions[1], point });
    }
  });
}

function splitStreet(street, segments) {
  const lines = [[street.line[0]]];
  const appendPoint = (point) => {
    if (getPointKey(lines.at(-1).at(-1)) !== getPointKey(point)) lines.at(-1).push(point);
  };
  for (const { to, crossings } of segments) {
    for (const { point } of crossings.sort((first, second) => first.fraction - second.fraction)) {
      appendPoint(point);
      lines.push([point]);
    }
    appendPoint(to);
  }
  return lines
    .filter((line) => line.length > 1)
    .map((line) => ({ ...street, line, endKeys: [getPointKey(line[0]), getPointKey(line.at(-1))] }));
}

function removeOvershoots(edges) {
  const degrees = new Map();
  for (const key of edges.flatMap(({ endKeys }) => endKeys)) degrees.set(key, (degrees.get(key) ?? 0) + 1);
  const isDeadEnd = ({ endKeys }) => endKeys.some((key) => degrees.get(key) === 1);
  return edges.filter((edge) => !isDeadEnd(edge) || getLength(edge.line) >= MIN_DEAD_END_METRES);
}

/**
 * Splits `streets`, each with a `line`, wherever they cross. Each resulting edge keeps its street's properties and
 * gains `endKeys`, the keys of its first and last point.
 */
export function splitAtJunctions(streets) {
  const segmentsByStreet = streets.map((street) =>
    street.line.slice(1).map((to, index) => ({ street, from: street.line[index], to, crossings: [] })),
  );
  recordCrossings(segmentsByStreet.flat());
  return removeOvershoots(streets.flatMap((street, index) => splitStreet(street, segmentsByStreet[index])));
}
