import { getBounds } from '../geo/bounds.js';
import { findLineIndexes, getLine } from './lineIndex.js';
import { countCrossings } from './segments.js';

/** Counts how often the straight line between the points `from` and `to` crosses a coastline. */
export function countCoastlineCrossings(streets, from, to) {
  return findLineIndexes(streets.lines, getBounds([from, to]), streets.edgeCount).reduce(
    (count, lineIndex) => count + countCrossings(from, to, getLine(streets.lines, lineIndex).points),
    0,
  );
}
