// A NO_SERVICE alert closes the calls at its selected stops during its impact periods, whether or not it is shown.
// `closures` maps a stop index to a list of `{ selector, periods }`. The time of a call is its departure, or its arrival
// at the end of the run, and is live where there is a prediction.
import { getOrCreate } from '../gtfs/collections.js';
import { IS_LIVE, IS_SKIPPED } from '../timetable/callFlags.js';
import { getBayIndexes } from '../timetable/stops.js';
import { matchesRouteAndDirection } from './selectors.js';

const NO_CLOSURES = new Map();

/** Whether `selector` names a trip, by its id or by its start. */
function namesTrip({ tripId, day, startSeconds }) {
  return tripId !== null || day !== null || startSeconds !== null;
}

/** Returns the closures of `alerts` (see realtime/mergeAlerts.js). */
export function indexClosures(timetable, alerts) {
  const closures = new Map();
  for (const { effect, impactPeriods, selectors } of alerts) {
    if (effect !== 'noService' || impactPeriods.length === 0) continue;
    for (const selector of selectors) {
      const stopIndex = timetable.stops.indexById.get(selector.stopId);
      if (stopIndex === undefined || namesTrip(selector)) continue;
      for (const bayIndex of getBayIndexes(timetable, stopIndex)) {
        getOrCreate(closures, bayIndex, () => []).push({ selector, periods: impactPeriods });
      }
    }
  }
  return closures;
}

/** `realtime` is a snapshot or null. Unlike trip updates, closures do not go stale. */
export function getClosures(realtime) {
  return realtime?.closures ?? NO_CLOSURES;
}

/** Lists the periods in which stop `stopIndex` is closed to the runs of `routeIndex` and `directionId`. */
export function listClosedPeriods(timetable, closures, stopIndex, { routeIndex, directionId }) {
  if (!closures.has(stopIndex)) return [];
  return closures
    .get(stopIndex)
    .filter(({ selector }) => matchesRouteAndDirection(timetable, selector, routeIndex, directionId))
    .flatMap(({ periods }) => periods);
}

/** As listClosedPeriods, for the call `callIndex` of the timetable. */
export function listCallClosedPeriods(timetable, closures, callIndex) {
  const { calls, patterns } = timetable;
  const patternIndex = calls.patternIndexes[callIndex];
  return listClosedPeriods(timetable, closures, calls.stopIndexes[callIndex], {
    routeIndex: patterns.routeIndexes[patternIndex],
    directionId: patterns.directionIds[patternIndex],
  });
}

/** Whether one of `periods` contains the whole time from `fromMs` to `toMs`. A period excludes its end. */
export function isWithinPeriod(periods, fromMs, toMs = fromMs) {
  for (const { startMs, endMs } of periods) {
    if (startMs <= fromMs && toMs < endMs) return true;
  }
  return false;
}

/** Whether the call `callIndex` of the timetable is closed at the context's `nowMs`. */
export function isCallClosedNow({ timetable, realtime, nowMs }, callIndex) {
  return isWithinPeriod(listCallClosedPeriods(timetable, getClosures(realtime), callIndex), nowMs);
}

function isCallClosed(timetable, closures, run, position) {
  const isLast = position === run.stopIndexes.length - 1;
  const timeMs = run.dayStartMs + (isLast ? run.arrivalSeconds : run.departureSeconds)[position] * 1000;
  return isWithinPeriod(listClosedPeriods(timetable, closures, run.stopIndexes[position], run), timeMs);
}

/** Returns the dated run `run` with each closed call flagged as a SKIPPED trip update would flag it. */
export function skipClosedCalls(timetable, closures, run) {
  if (closures.size === 0 || !run.stopIndexes.some((stopIndex) => closures.has(stopIndex))) return run;
  const flags = run.flags.map((callFlags, position) =>
    isCallClosed(timetable, closures, run, position) ? (callFlags | IS_SKIPPED) & ~IS_LIVE : callFlags,
  );
  return { ...run, flags };
}
