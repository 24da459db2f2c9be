// Stop closures (see alerts/closures.js) applied to the routes of a schedule (see schedule.js).
import { isWithinPeriod, listClosedPeriods } from '../../alerts/closures.js';
import { getOrCreate } from '../../gtfs/collections.js';
import { getArrivalSeconds, getDatedRun, getDepartureSeconds } from './runs.js';

/** Lists `{ position, periods }` for the calls of `route` that are closed at some time. */
function listAffectedCalls(timetable, closures, { stopIndexes, runs }) {
  if (!stopIndexes.some((stopIndex) => closures.has(stopIndex))) return [];
  // The runs of a route share their route index and direction.
  const datedRun = getDatedRun(timetable, runs[0]);
  return Array.from(stopIndexes, (stopIndex, position) => ({
    position,
    periods: listClosedPeriods(timetable, closures, stopIndex, datedRun),
  })).filter(({ periods }) => periods.length > 0);
}

function listClosedPositions(run, affectedCalls, { originMs, lastPosition }) {
  const closedPositions = [];
  for (const { position, periods } of affectedCalls) {
    const seconds = position === lastPosition ? getArrivalSeconds(run, position) : getDepartureSeconds(run, position);
    if (isWithinPeriod(periods, originMs + seconds * 1000)) closedPositions.push(position);
  }
  return closedPositions;
}

function createEmptyRoute(route, closedPositions) {
  const flags = route.flags.map((callFlags, position) => (closedPositions.includes(position) ? 0 : callFlags));
  return { ...route, flags, runs: [] };
}

/**
 * Splits `route` into one route for each set of closed calls, at which nobody boards or alights. The runs keep their
 * order, so none overtakes another.
 */
export function splitRouteByClosures(timetable, closures, route, originMs) {
  const affectedCalls = listAffectedCalls(timetable, closures, route);
  if (affectedCalls.length === 0) return [route];

  const lastPosition = route.stopIndexes.length - 1;
  const routeByKey = new Map();
  for (const run of route.runs) {
    const closedPositions = listClosedPositions(run, affectedCalls, { originMs, lastPosition });
    getOrCreate(routeByKey, closedPositions.join(), () => createEmptyRoute(route, closedPositions)).runs.push(run);
  }
  return Array.from(routeByKey.values());
}
