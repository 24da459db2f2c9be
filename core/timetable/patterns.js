import { getDistanceMetres } from '../geo/distance.js';
import { measureLine, sliceLine } from '../geo/line.js';
import { encodePolyline } from '../geo/polyline.js';
import { SHAPE_COORDINATE_SCALE } from './format.js';
import { memoizePerIndex, memoizePerTimetable } from './memoize.js';
import { getStopPoint } from './stops.js';

const CACHED_LINE_COUNT = 1000;
// A cut of the shape that ends farther than this from its stop is extended to the stop.
const MAX_END_GAP_METRES = 50;

/** The part of a column of `timetable.calls` that belongs to one pattern, by position. */
export function slicePatternColumn({ patterns }, callColumn, patternIndex) {
  return callColumn.subarray(patterns.callOffsets[patternIndex], patterns.callOffsets[patternIndex + 1]);
}

export function getPatternStopIndexes(timetable, patternIndex) {
  return Array.from(slicePatternColumn(timetable, timetable.calls.stopIndexes, patternIndex));
}

function getPatternStopPoints(timetable, patternIndex) {
  return getPatternStopIndexes(timetable, patternIndex).map((stopIndex) => getStopPoint(timetable, stopIndex));
}

/** `(timetable, patternIndex)` gives the measured line of its shape, or from stop to stop when it has none. */
export const getPatternLine = memoizePerTimetable(CACHED_LINE_COUNT, (timetable, patternIndex) => {
  const shapeIndex = timetable.patterns.shapeIndexes[patternIndex];
  if (shapeIndex < 0) return measureLine(getPatternStopPoints(timetable, patternIndex));
  const { pointOffsets, scaledLats, scaledLons } = timetable.shapes;
  const points = [];
  for (let index = pointOffsets[shapeIndex]; index < pointOffsets[shapeIndex + 1]; index++) {
    points.push({ lat: scaledLats[index] / SHAPE_COORDINATE_SCALE, lon: scaledLons[index] / SHAPE_COORDINATE_SCALE });
  }
  return measureLine(points);
});

/** The points that a vehicle passes between two positions of a pattern. */
export function getPatternPoints(timetable, patternIndex, fromPosition, toPosition) {
  if (timetable.patterns.shapeIndexes[patternIndex] < 0) {
    return getPatternStopPoints(timetable, patternIndex).slice(fromPosition, toPosition + 1);
  }
  const stopIndexes = slicePatternColumn(timetable, timetable.calls.stopIndexes, patternIndex);
  const offsetsMetres = slicePatternColumn(timetable, timetable.calls.shapeOffsetsMetres, patternIndex);
  const line = getPatternLine(timetable, patternIndex);
  const points = sliceLine(line, offsetsMetres[fromPosition], offsetsMetres[toPosition]);
  const firstStop = getStopPoint(timetable, stopIndexes[fromPosition]);
  const lastStop = getStopPoint(timetable, stopIndexes[toPosition]);
  if (getDistanceMetres(firstStop, points[0]) > MAX_END_GAP_METRES) points.unshift(firstStop);
  if (getDistanceMetres(lastStop, points[points.length - 1]) > MAX_END_GAP_METRES) points.push(lastStop);
  return points;
}

/** `(timetable, patternIndex)` gives the encoded polyline from its first stop to its last. */
export const getPatternPolyline = memoizePerTimetable(CACHED_LINE_COUNT, (timetable, patternIndex) => {
  const lastPosition = getPatternStopIndexes(timetable, patternIndex).length - 1;
  return encodePolyline(getPatternPoints(timetable, patternIndex, 0, lastPosition));
});

/** Identifies a pattern between server and phone. A key never denotes another pattern in a later timetable. */
export const getPatternKey = memoizePerIndex(({ version }, patternIndex) => `${version}.${patternIndex}`);

/** Returns -1 for a null key and for the key of another timetable. */
export function findPatternIndex(timetable, patternKey) {
  const patternIndex = Number(patternKey?.split('.')[1]);
  const isInRange = Number.isInteger(patternIndex) && patternIndex >= 0 && patternIndex < timetable.patterns.count;
  return isInRange && getPatternKey(timetable, patternIndex) === patternKey ? patternIndex : -1;
}
