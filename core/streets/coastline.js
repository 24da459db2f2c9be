import { getBounds } from '../geo/bounds.js';
import { findLineIndexes, getLine } from './lineIndex.js';

function isLeftOf(start, end, point) {
  return (end.lon - start.lon) * (point.lat - start.lat) > (end.lat - start.lat) * (point.lon - start.lon);
}

/** Counts how often the straight line between the points `from` and `to` crosses a coastline. */
export function countCoastlineCrossings(streets, from, to) {
  let crossingCount = 0;
  for (const lineIndex of findLineIndexes(streets.lines, getBounds([from, to]))) {
    if (lineIndex < streets.edgeCount) continue;
    const { points } = getLine(streets.lines, lineIndex);
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const end = points[index];
      const isCrossing =
        isLeftOf(from, to, start) !== isLeftOf(from, to, end) &&
        isLeftOf(start, end, from) !== isLeftOf(start, end, to);
      if (isCrossing) crossingCount++;
    }
  }
  return crossingCount;
}
