// In-seat transfers (type 4) between the runs of a schedule.
import { getOrCreate } from '../../gtfs/collections.js';
import { getArrivalSeconds, getDepartureSeconds } from './runs.js';
import { listInSeatRules } from './transferRules.js';

function getTripStopIndexes({ trips, patterns, calls }, tripIndex) {
  const patternIndex = trips.patternIndexes[tripIndex];
  return calls.stopIndexes.subarray(patterns.callOffsets[patternIndex], patterns.callOffsets[patternIndex + 1]);
}

/** A rule joins the last call of one trip to the first call of the next, unless it names other stops of theirs. */
function getLinkPositions(timetable, rule) {
  const fromStopIndexes = getTripStopIndexes(timetable, rule.fromTripIndex);
  const toStopIndexes = getTripStopIndexes(timetable, rule.toTripIndex);
  const fromPosition = fromStopIndexes.lastIndexOf(rule.fromStopIndex);
  const toPosition = toStopIndexes.subarray(0, -1).indexOf(rule.toStopIndex);
  return {
    fromPosition: fromPosition > 0 ? fromPosition : fromStopIndexes.length - 1,
    toPosition: Math.max(0, toPosition),
  };
}

/**
 * The first of `toRuns` to leave after `fromRun` arrives: on its service day, or on the next if the trip is earlier.
 */
function findContinuation(timetable, fromRun, toRuns, { fromPosition, toPosition }) {
  const getDayStartSeconds = (run) => run.startSeconds - timetable.runs.startSeconds[run.runIndex];
  const arrivalSeconds = getArrivalSeconds(fromRun, fromPosition);
  const toRun = toRuns.find((run) => run.day >= fromRun.day && getDepartureSeconds(run, toPosition) >= arrivalSeconds);
  if (!toRun || toRun.day === fromRun.day) return toRun;

  const isEarlierInItsDay =
    getDepartureSeconds(toRun, toPosition) - getDayStartSeconds(toRun) < arrivalSeconds - getDayStartSeconds(fromRun);
  return isEarlierInItsDay && toRun.day === fromRun.day + 1 ? toRun : undefined;
}

/** Lists `{ fromKey, fromPosition, toKey, toPosition }` for timetabled `runs`, whose trips' runs are in time order. */
export function listInSeatLinks(timetable, runs) {
  const rules = listInSeatRules(timetable);
  if (rules.length === 0) return [];

  const runsByTrip = new Map();
  for (const run of runs) getOrCreate(runsByTrip, timetable.runs.tripIndexes[run.runIndex], () => []).push(run);

  return rules.flatMap((rule) => {
    const positions = getLinkPositions(timetable, rule);
    return (runsByTrip.get(rule.fromTripIndex) ?? []).flatMap((fromRun) => {
      const toRun = findContinuation(timetable, fromRun, runsByTrip.get(rule.toTripIndex) ?? [], positions);
      return toRun ? [{ fromKey: fromRun.key, toKey: toRun.key, ...positions }] : [];
    });
  });
}
