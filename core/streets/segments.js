function isLeftOf(start, end, point) {
  return (end.lon - start.lon) * (point.lat - start.lat) > (end.lat - start.lat) * (point.lon - start.lon);
}

/**
 * Counts how often the segment between `from` and `to` crosses the line through `points`, other than at its own ends.
 */
export function countCrossings(from, to, points) {
  let crossingCount = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    if (start === from || start === to || end === from || end === to) continue;
    const straddlesSegment = isLeftOf(from, to, start) !== isLeftOf(from, to, end);
    if (straddlesSegment && isLeftOf(start, end, from) !== isLeftOf(start, end, to)) crossingCount++;
  }
  return crossingCount;
}
