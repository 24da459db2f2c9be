// A polyline holds the difference of each point from the one before. The text of a ride's inner points can therefore be
// cut from the polyline of its pattern's whole line, and only the ends of the ride need encoding.
import { encodePolyline } from '../../geo/polyline.js';
import { getOrCreate } from '../../gtfs/collections.js';
import { getRunPoints } from '../../timetable/datedRun.js';
import { getPatternLine } from '../../timetable/patterns.js';

/** The stop, its position on the line, and the first point of the line itself. */
const END_POINT_COUNT = 3;
/** In a polyline, only the last character of a number has a lower code. */
const CONTINUATION_CHARACTER_CODE = 95;

const encodingByLine = new WeakMap();

/** Returns the polyline of a measured line as `text`, and the offset in it at which each point ends. */
function encodeLine({ points }) {
  const text = encodePolyline(points);
  const endOffsets = new Int32Array(points.length);
  let numberCount = 0;
  for (let offset = 0; offset < text.length; offset++) {
    if (text.charCodeAt(offset) < CONTINUATION_CHARACTER_CODE) endOffsets[Math.floor(numberCount++ / 2)] = offset + 1;
  }
  return { text, endOffsets };
}

/** Returns the text that continues a polyline from the first of `points` through the others. */
function encodeContinuation(points) {
  return encodePolyline(points).slice(encodePolyline([points[0]]).length);
}

/** Equals the encodePolyline of the ride's points. */
export function encodeRidePolyline(timetable, { datedRun, fromPosition, toPosition }) {
  const points = getRunPoints(timetable, datedRun, fromPosition, toPosition);
  const hasShape = datedRun.patternIndex !== -1 && timetable.patterns.shapeIndexes[datedRun.patternIndex] !== -1;
  if (!hasShape || points.length < 2 * END_POINT_COUNT) return encodePolyline(points);

  const line = getPatternLine(timetable, datedRun.patternIndex);
  const { text, endOffsets } = getOrCreate(encodingByLine, line, () => encodeLine(line));
  const getEndOffset = (point) => endOffsets[line.points.indexOf(point)];
  const firstPoints = points.slice(0, END_POINT_COUNT);
  const lastPoints = points.slice(-END_POINT_COUNT);
  const innerText = text.slice(getEndOffset(firstPoints[END_POINT_COUNT - 1]), getEndOffset(lastPoints[0]));
  return encodePolyline(firstPoints) + innerText + encodeContinuation(lastPoints);
}
