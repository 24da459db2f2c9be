// A dated run is one run on one service day, with its calls as arrays by position. Timetabled runs, runs with trip
// updates and extra trips all have this shape. Times are seconds from `dayStartMs`. `arrivalSeconds` and
// `departureSeconds` are live where a call has IS_LIVE, and never decrease. The arrays may be views of the timetable,
// so they are replaced and never written to.
import { formatGtfsTime } from '../time/gtfsTime.js';
import { getGroup, groupIndexesByKey } from './groups.js';
import { memoizePerIndex, memoizePerTimetable } from './memoize.js';
import { getPatternKey, getPatternPoints, slicePatternColumn } from './patterns.js';
import { getServiceDay } from './services.js';
import { getStopPoint } from './stops.js';
import { translateField, translateStopName, translateTripHeadsign } from './translations.js';

const getRunsByTrip = memoizePerTimetable(1, ({ runs, trips }) => groupIndexesByKey(runs.tripIndexes, trips.count));

/** Views of typed arrays are slow to create, so the runs of a pattern share them. */
const getPatternViews = memoizePerIndex((timetable, patternIndex) => ({
  stopIndexes: slicePatternColumn(timetable, timetable.calls.stopIndexes, patternIndex),
  flags: slicePatternColumn(timetable, timetable.calls.flags, patternIndex),
}));

/** A number that is unique to one run on one day. */
export function getRunKey(timetable, runIndex, day) {
  return day * timetable.runs.count + runIndex;
}

/** A text that is unique to one dated run. Unlike a run key, it exists for extra trips too. */
export function getRunIdentity({ tripId, day, startTime }) {
  return `${day} ${startTime} ${tripId}`;
}

/** Whether two runs have the same identity. */
export function isSameRun(first, second) {
  return first.tripId === second.tripId && first.day === second.day && first.startTime === second.startTime;
}

/** The runs of a trip, by start time. */
export function getTripRunIndexes(timetable, tripIndex) {
  return getGroup(getRunsByTrip(timetable), tripIndex);
}

/** The run as timetabled, or moved so that it first departs at `startSeconds`. */
export function createDatedRun(timetable, runIndex, day, startSeconds = timetable.runs.startSeconds[runIndex]) {
  const { runs, trips, patterns, times, labels } = timetable;
  const tripIndex = runs.tripIndexes[runIndex];
  const patternIndex = trips.patternIndexes[tripIndex];
  const { stopIndexes, flags } = getPatternViews(timetable, patternIndex);
  const timeOffset = runs.timeOffsets[runIndex];
  const labelOffset = trips.labelOffsets[tripIndex];
  const arrivalSeconds = new Array(stopIndexes.length);
  const departureSeconds = new Array(stopIndexes.length);
  for (let position = 0; position < stopIndexes.length; position++) {
    arrivalSeconds[position] = startSeconds + times.arrivalSeconds[timeOffset + position];
    departureSeconds[position] = startSeconds + times.departureSeconds[timeOffset + position];
  }
  return {
    runIndex,
    tripIndex,
    patternIndex,
    routeIndex: patterns.routeIndexes[patternIndex],
    directionId: patterns.directionIds[patternIndex],
    tripId: trips.ids[tripIndex],
    startTime: trips.isHeadway[tripIndex] ? formatGtfsTime(startSeconds) : null,
    day,
    dayStartMs: getServiceDay(timetable, day).startMs,
    wheelchair: trips.wheelchair[tripIndex],
    status: 'running',
    vehicleId: null,
    stopIndexes,
    sequences: labels.sequences.subarray(labelOffset, labelOffset + stopIndexes.length),
    flags,
    scheduledArrivalSeconds: arrivalSeconds,
    scheduledDepartureSeconds: departureSeconds,
    arrivalSeconds,
    departureSeconds,
    // By position, where a trip update gives them.
    liveHeadsigns: null,
    occupancies: null,
  };
}

/** The timetabled destination at `position`: the call's headsign, the trip's, or else the last stop's name. */
export function getTripHeadsign(timetable, tripIndex, position, language) {
  const { trips, labels, headsigns, patterns, calls } = timetable;
  const labelIndex = trips.labelOffsets[tripIndex] + position;
  if (labels.headsignIndexes[labelIndex] >= 0) {
    return translateField(timetable, language, {
      field: 'stop_headsign',
      recordId: trips.ids[tripIndex],
      stopSequence: labels.sequences[labelIndex],
      value: headsigns.texts[labels.headsignIndexes[labelIndex]],
    });
  }
  const lastStopIndex = calls.stopIndexes[patterns.callOffsets[trips.patternIndexes[tripIndex] + 1] - 1];
  return translateTripHeadsign(timetable, tripIndex, language) ?? translateStopName(timetable, lastStopIndex, language);
}

export function getRunHeadsign(timetable, { liveHeadsigns, tripIndex, stopIndexes }, position, language) {
  if (liveHeadsigns?.[position]) return liveHeadsigns[position];
  if (tripIndex >= 0) return getTripHeadsign(timetable, tripIndex, position, language);
  return translateStopName(timetable, stopIndexes[stopIndexes.length - 1], language);
}

/** The points between two positions: cut from the shape, or from stop to stop when there is none. */
export function getRunPoints(timetable, { patternIndex, stopIndexes }, fromPosition, toPosition) {
  if (patternIndex >= 0) return getPatternPoints(timetable, patternIndex, fromPosition, toPosition);
  return Array.from(stopIndexes.slice(fromPosition, toPosition + 1), (stopIndex) => getStopPoint(timetable, stopIndex));
}

/** The fields by which API records name a run. `directionIndex` indexes the `directions` of its route. */
export function identifyRun(timetable, { tripId, routeIndex, day, startTime, directionId, patternIndex }) {
  return {
    tripId,
    routeId: timetable.routes.ids[routeIndex],
    serviceDate: getServiceDay(timetable, day).isoDate,
    startTime,
    directionId: directionId >= 0 ? directionId : null,
    directionIndex: patternIndex >= 0 ? timetable.patterns.directionIndexes[patternIndex] : null,
    patternKey: patternIndex >= 0 ? getPatternKey(timetable, patternIndex) : null,
  };
}
