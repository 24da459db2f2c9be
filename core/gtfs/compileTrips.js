import { getGroup, groupIndexesByKey } from '../timetable/groups.js';
import { indexRecords, IntegerArraysMap } from './collections.js';
import { BLANK_TIME } from './fields.js';
import { PatternRegistry } from './patternRegistry.js';
import { collectCalls, interpolateBlankTimes, repairBackwardTimes } from './tripCalls.js';

/** The start of each run of a headway trip, ascending: from each start time up to, not including, its end time. */
function listHeadwayStarts(headways) {
  const starts = new Set();
  for (const { startSeconds, endSeconds, headwaySeconds } of headways) {
    for (let seconds = startSeconds; seconds < endSeconds; seconds += headwaySeconds) starts.add(seconds);
  }
  return [...starts].sort((first, second) => first - second);
}

/** The issue code that makes a trip unusable, or null. */
function findTripFault({ headways }, { arrivalSeconds }) {
  if (arrivalSeconds.length < 2) return 'trip_without_two_calls';
  if (arrivalSeconds[0] === BLANK_TIME || arrivalSeconds.at(-1) === BLANK_TIME) return 'trip_without_end_times';
  const hasNoRuns = headways.length > 0 && headways.every((headway) => headway.endSeconds <= headway.startSeconds);
  return hasNoRuns ? 'headway_trip_without_runs' : null;
}

/** Returns the first block (an object of integer arrays) in `blocks` that equals `block`, adding it if it is new. */
function internBlock(blocks, block) {
  return blocks.getOrCreate(Object.values(block), () => block);
}

function compareTrips(first, second) {
  return first.pattern.index - second.pattern.index || first.runStarts[0] - second.runStarts[0];
}

/**
 * Reduces stop times to what trips share. Returns `{ trips, patterns }`, where each usable trip has gained a
 * `pattern`, a time `profile` relative to its first departure, the `labels` of its calls and its `runStarts`.
 */
export function compileTrips({ stops, shapes, trips, stopTimes }, issueLog) {
  const rowsByTrip = groupIndexesByKey(stopTimes.tripIndexes, trips.list.length);
  const patternRegistry = new PatternRegistry({ stops, shapes }, issueLog);
  const profileByKey = new IntegerArraysMap();
  const labelsByKey = new IntegerArraysMap();

  for (const [tripIndex, trip] of trips.list.entries()) {
    if (trip.isDropped) continue;
    const calls = collectCalls(stopTimes, getGroup(rowsByTrip, tripIndex));
    const fault = findTripFault(trip, calls);
    if (fault) {
      issueLog.addIssue(fault, `stop_times.txt: trip_id "${trip.id}"`);
      continue;
    }
    if (repairBackwardTimes(calls)) issueLog.addIssue('times_run_backwards', `stop_times.txt: trip_id "${trip.id}"`);
    trip.pattern = patternRegistry.registerPattern(trip, calls);
    trip.pattern.trips.push(trip);
    interpolateBlankTimes(calls, trip.pattern.offsetsMetres);

    const startSeconds = calls.departureSeconds[0];
    trip.runStarts = trip.headways.length > 0 ? listHeadwayStarts(trip.headways) : [startSeconds];
    trip.labels = internBlock(labelsByKey, { sequences: calls.sequences, headsignIndexes: calls.headsignIndexes });
    trip.profile = internBlock(profileByKey, {
      arrivalSeconds: calls.arrivalSeconds.map((seconds) => seconds - startSeconds),
      departureSeconds: calls.departureSeconds.map((seconds) => seconds - startSeconds),
    });
  }

  const patterns = patternRegistry.listPatterns();
  const usableTrips = patterns.flatMap((pattern) => pattern.trips);
  return { patterns, trips: indexRecords(usableTrips, compareTrips) };
}
