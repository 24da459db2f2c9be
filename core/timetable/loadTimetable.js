// The timetable in memory: tables of parallel columns, in which an absent index is -1.
//   trip      a row of trips.txt
//   run       a trip at one start time; a headway trip has many
//   pattern   the route, direction, shape and ordered calls that runs share; it owns a range of calls and of runs
//   position  the index of a call within its pattern
// Run r departs from position p at `runs.startSeconds[r] + times.departureSeconds[runs.timeOffsets[r] + p]`, in
// seconds from the start of its service day. The runs of a pattern are sorted by start, and may overtake.
import { decodeTimetable, STOP_COORDINATE_SCALE } from './format.js';
import { groupIndexesByKey } from './groups.js';

function addIdIndex(table) {
  const indexById = new Map();
  table.ids.forEach((id, index) => indexById.set(id, index));
  return { ...table, count: table.ids.length, indexById };
}

function expandStops({ scaledLats, scaledLons, ...stops }) {
  const convertToDegrees = (values) => new Float64Array(values).map((value) => value / STOP_COORDINATE_SCALE);
  return { ...addIdIndex(stops), lats: convertToDegrees(scaledLats), lons: convertToDegrees(scaledLons) };
}

function expandCalls({ calls, patterns }) {
  const patternIndexes = new Int32Array(calls.stopIndexes.length);
  for (let patternIndex = 0; patternIndex < patterns.routeIndexes.length; patternIndex++) {
    patternIndexes.fill(patternIndex, patterns.callOffsets[patternIndex], patterns.callOffsets[patternIndex + 1]);
  }
  return { ...calls, patternIndexes };
}

function expandRuns({ runs, trips }) {
  return {
    ...runs,
    count: runs.tripIndexes.length,
    timeOffsets: runs.tripIndexes.map((tripIndex) => trips.timeOffsets[tripIndex]),
    serviceIndexes: runs.tripIndexes.map((tripIndex) => trips.serviceIndexes[tripIndex]),
  };
}

function findMaxTimeSeconds({ patterns, times }, runs) {
  let maxTimeSeconds = 0;
  for (let patternIndex = 0; patternIndex < patterns.routeIndexes.length; patternIndex++) {
    const lastPosition = patterns.callOffsets[patternIndex + 1] - patterns.callOffsets[patternIndex] - 1;
    for (let run = patterns.runOffsets[patternIndex]; run < patterns.runOffsets[patternIndex + 1]; run++) {
      const endSeconds = runs.startSeconds[run] + times.departureSeconds[runs.timeOffsets[run] + lastPosition];
      if (endSeconds > maxTimeSeconds) maxTimeSeconds = endSeconds;
    }
  }
  return maxTimeSeconds;
}

/** Loads the bytes that `importFeed` produced. Throws a TimetableError when they are damaged or outdated. */
export function loadTimetable(bytes) {
  const { version, properties, tables } = decodeTimetable(bytes);
  const runs = expandRuns(tables);
  const callsByStop = groupIndexesByKey(tables.calls.stopIndexes, tables.stops.ids.length);
  return {
    ...properties,
    ...tables,
    version,
    maxTimeSeconds: findMaxTimeSeconds(tables, runs),
    translations: new Map(properties.translations.map(([language, entries]) => [language, new Map(entries)])),
    stops: expandStops(tables.stops),
    routes: addIdIndex(tables.routes),
    trips: addIdIndex(tables.trips),
    patterns: { ...tables.patterns, count: tables.patterns.routeIndexes.length },
    calls: expandCalls(tables),
    stopCalls: { offsets: callsByStop.offsets, callIndexes: callsByStop.indexes },
    runs,
  };
}
