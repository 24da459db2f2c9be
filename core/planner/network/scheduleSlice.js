// Most requests are settled by the runs of a few hours. Without the other runs there are fewer routes to scan, and the
// lower bounds follow the traffic of those hours.
import { getOrCreate } from '../../gtfs/collections.js';
import { getArrivalSeconds, getDepartureSeconds } from './runs.js';

/** The requests whose times fall in one period of this length share a slice. */
const PERIOD_SECONDS = 2 * 3600;
/** A slice reaches this far beyond its period: after it for depart-at, and before it for arrive-by. */
const REACH_SECONDS = 5 * 3600;

function sliceRoute(route, startSeconds, endSeconds) {
  const lastPosition = route.nodes.length - 1;
  const runs = route.runs.filter(
    (run) => getDepartureSeconds(run, 0) <= endSeconds && getArrivalSeconds(run, lastPosition) >= startSeconds,
  );
  return { ...route, runs };
}

/**
 * Returns the part of a schedule that runs in the hours after `timeMs`, or before it for `arriveBy`. It holds every
 * journey that lies between its `startMs` and `endMs`.
 */
export function getScheduleSlice({ originMs, nodes, routes, inSeatLinks, slices }, timeMs, arriveBy) {
  const periodStartSeconds = Math.floor((timeMs - originMs) / 1000 / PERIOD_SECONDS) * PERIOD_SECONDS;
  const startSeconds = arriveBy ? periodStartSeconds - REACH_SECONDS : periodStartSeconds;
  const endSeconds = startSeconds + PERIOD_SECONDS + REACH_SECONDS;
  return getOrCreate(slices, startSeconds, () => ({
    startMs: originMs + startSeconds * 1000,
    endMs: originMs + endSeconds * 1000,
    nodes,
    routes: routes.map((route) => sliceRoute(route, startSeconds, endSeconds)).filter(({ runs }) => runs.length > 0),
    inSeatLinks,
    searchNetworks: new Map(),
  }));
}
