// A chord is a straight cut through the inside of a ring: `{ start, end, lengthMetres }`. Each end is
// `{ point, edgeIndex, x, sine }`: `x` is its coordinate in the cutting frame, `sine` that of its angle to the edge.
import { getDistance, interpolatePoint } from './plane.js';

/** The chords of `ring` along the x axis of `frame`. */
export function findChords(ring, frame) {
  const localRing = ring.map(frame.getLocalPoint);
  const crossings = [];
  localRing.forEach((from, edgeIndex) => {
    const to = localRing[(edgeIndex + 1) % ring.length];
    if (from.y > 0 === to.y > 0) return;
    const { x } = interpolatePoint(from, to, from.y / (from.y - to.y));
    crossings.push({
      point: frame.getPoint(x, 0),
      edgeIndex,
      x,
      sine: Math.abs(to.y - from.y) / getDistance(from, to),
    });
  });
  crossings.sort((first, second) => first.x - second.x);

  const chords = [];
  for (let index = 1; index < crossings.length; index += 2) {
    const [start, end] = [crossings[index - 1], crossings[index]];
    chords.push({ start, end, lengthMetres: end.x - start.x });
  }
  return chords;
}

function getVerticesBetween(ring, from, to) {
  if (from.edgeIndex < to.edgeIndex) return ring.slice(from.edgeIndex + 1, to.edgeIndex + 1);
  return [...ring.slice(from.edgeIndex + 1), ...ring.slice(0, to.edgeIndex + 1)];
}

/** The two rings on either side of `line`, which runs from the start of `chord` to its end. */
export function splitRing(ring, { start, end }, line = [start.point, end.point]) {
  return [
    [...getVerticesBetween(ring, start, end), ...line.toReversed()],
    [...getVerticesBetween(ring, end, start), ...line],
  ];
}
