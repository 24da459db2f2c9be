// A schedule is the routes (see routes.js) of a few consecutive service days on one time axis, in seconds since
// `originMs`: `{ originMs, serviceDays, nodes, routes, inSeatLinks, stepFree }`, and caches of what derives from them.
import { getOrCreate } from '../../gtfs/collections.js';
import { getLocalDay, getServiceDayStartMs, SECONDS_PER_DAY } from '../../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD, IS_LIVE, IS_PASSED, IS_SKIPPED } from '../../timetable/callFlags.js';
import { getOrCreateWithEviction } from '../cache.js';
import { splitRouteByClosures } from './closedRoutes.js';
import { listInSeatLinks } from './inSeatLinks.js';
import { buildNodes, findCallNode } from './nodes.js';
import { buildRoutes, insertRun } from './routes.js';
import { createLiveRun, getDatedRun, listDayRuns } from './runs.js';

const MAX_CACHED_SCHEDULES = 6;
const NOT_WHEELCHAIR_ACCESSIBLE = 2;

function isRunAccessible({ trips, runs }, { liveRun, runIndex }) {
  return (liveRun ? liveRun.wheelchair : trips.wheelchair[runs.tripIndexes[runIndex]]) !== NOT_WHEELCHAIR_ACCESSIBLE;
}

/** Returns the calls of `datedRun`, with CAN_BOARD and CAN_ALIGHT only where this rider can. */
function buildCalls(timetable, { stopIndexes, flags, routeIndex, tripIndex }, { nodes, stepFree }) {
  const { wheelchair } = timetable.stops;

  function getUsableFlags(callFlags, position) {
    const isBarred = stepFree && wheelchair[stopIndexes[position]] === NOT_WHEELCHAIR_ACCESSIBLE;
    return isBarred || callFlags & (IS_SKIPPED | IS_PASSED) ? 0 : callFlags & (CAN_BOARD | CAN_ALIGHT);
  }

  return {
    stopIndexes,
    nodes: stopIndexes.map((stopIndex) => findCallNode(nodes, stopIndex, routeIndex, tripIndex)),
    flags: flags.map(getUsableFlags),
  };
}

/** Whether a trip update closes a call that the timetable has open. */
function hasRestrictedCalls({ calls, patterns }, { flags, patternIndex }) {
  const firstCall = patterns.callOffsets[patternIndex];
  return flags.some((callFlags, position) => (callFlags & ~IS_LIVE) !== calls.flags[firstCall + position]);
}

function groupIntoRoutes(timetable, runs, { nodes, inSeatLinks, stepFree }) {
  const linkedKeys = new Set(inSeatLinks.flatMap((link) => [link.fromKey, link.toKey]));

  /** Runs with one key have the same calls. A run that is its own key gets a route to itself. */
  function getGroupKey(run) {
    if (run.key === null || linkedKeys.has(run.key)) return run;
    if (run.liveRun && hasRestrictedCalls(timetable, run.liveRun)) return run;
    const tripIndex = timetable.runs.tripIndexes[run.runIndex];
    return nodes.qualifiedTripIndexes.has(tripIndex) ? `trip:${tripIndex}` : timetable.trips.patternIndexes[tripIndex];
  }

  const groups = new Map();
  for (const run of runs) getOrCreate(groups, getGroupKey(run), () => []).push(run);
  return Array.from(groups.values()).flatMap((members) =>
    buildRoutes(buildCalls(timetable, getDatedRun(timetable, members[0]), { nodes, stepFree }), members),
  );
}

/** Returns the empty caches of what derives from a schedule's routes. */
function createRouteCaches() {
  return { routesByStop: null, slices: new Map(), searchNetworks: new Map(), closedSchedules: new WeakMap() };
}

function buildTimetabledSchedule(timetable, { firstDay, lastDay, stepFree }) {
  const originMs = getServiceDayStartMs(timetable.timeZone, firstDay);
  // Earlier service days reach into `firstDay` through times past 24:00 and through delays.
  const serviceDays = { first: firstDay - Math.ceil(timetable.maxTimeSeconds / SECONDS_PER_DAY), last: lastDay };
  let runs = [];
  for (let day = serviceDays.first; day <= serviceDays.last; day++) {
    runs = runs.concat(listDayRuns(timetable, day, originMs));
  }

  const inSeatLinks = listInSeatLinks(timetable, runs);
  const usableRuns = stepFree ? runs.filter((run) => isRunAccessible(timetable, run)) : runs;
  const nodes = buildNodes(timetable, runs);
  const routes = groupIntoRoutes(timetable, usableRuns, { nodes, inSeatLinks, stepFree });
  return {
    originMs,
    serviceDays,
    nodes,
    routes,
    inSeatLinks,
    stepFree,
    transfersByPace: new Map(),
    ...createRouteCaches(),
  };
}

function listUsableLiveRuns(timetable, { originMs, serviceDays, stepFree }, { byKey, extras }) {
  const runs = extras.map((liveRun) => createLiveRun(null, liveRun, originMs));
  byKey.forEach((liveRun, key) => runs.push(createLiveRun(key, liveRun, originMs)));
  return runs
    .filter(({ liveRun, day }) => liveRun.status === 'running' && day >= serviceDays.first && day <= serviceDays.last)
    .filter((run) => !stepFree || isRunAccessible(timetable, run));
}

/**
 * An updated run stays in its route if it keeps its calls and overtakes nothing. Only the others are partitioned anew.
 */
function applyLiveRuns(timetable, schedule, liveRuns) {
  const unplacedRuns = new Set(listUsableLiveRuns(timetable, schedule, liveRuns));
  const updatedRunByKey = new Map(Array.from(unplacedRuns, (run) => [run.key, run]));

  function updateRoute(timetabledRoute) {
    const unchangedRuns = [];
    const updatedKeys = [];
    for (const run of timetabledRoute.runs) {
      if (liveRuns.byKey.has(run.key)) updatedKeys.push(run.key);
      else unchangedRuns.push(run);
    }
    if (updatedKeys.length === 0) return timetabledRoute;

    const route = { ...timetabledRoute, runs: unchangedRuns };
    for (const key of updatedKeys) {
      const run = updatedRunByKey.get(key);
      if (run && !hasRestrictedCalls(timetable, run.liveRun) && insertRun(route, run)) unplacedRuns.delete(run);
    }
    return route;
  }

  const updatedRoutes = schedule.routes.map(updateRoute).filter((route) => route.runs.length > 0);
  const addedRoutes = groupIntoRoutes(timetable, Array.from(unplacedRuns), schedule);
  return { ...schedule, routes: updatedRoutes.concat(addedRoutes), ...createRouteCaches() };
}

function applyClosures(timetable, schedule, closures) {
  const routes = schedule.routes.flatMap((route) =>
    splitRouteByClosures(timetable, closures, route, schedule.originMs),
  );
  return { ...schedule, routes, ...createRouteCaches() };
}

function groupRoutesByStop({ nodes, routes }) {
  const routesByStop = nodes.nodesByStop.map(() => []);
  for (const route of routes) route.stopIndexes.forEach((stopIndex) => routesByStop[stopIndex].push(route));
  return routesByStop;
}

/** Lists the route of each call at stop `stopIndex`. */
export function listStopRoutes(schedule, stopIndex) {
  schedule.routesByStop ??= groupRoutesByStop(schedule);
  return schedule.routesByStop[stopIndex];
}

function getLiveSchedule({ timetable, schedules }, { fromMs, toMs, stepFree, liveRuns }) {
  const { timeZone } = timetable;
  const firstDay = getLocalDay(timeZone, fromMs);
  const endDay = getLocalDay(timeZone, toMs);
  // When the clocks go forward, a service day starts before its midnight.
  const lastDay = getServiceDayStartMs(timeZone, endDay + 1) <= toMs ? endDay + 1 : endDay;

  const { schedule, liveSchedules } = getOrCreateWithEviction(
    schedules,
    `${firstDay}:${lastDay}:${stepFree}`,
    () => ({
      schedule: buildTimetabledSchedule(timetable, { firstDay, lastDay, stepFree }),
      liveSchedules: new WeakMap(),
    }),
    MAX_CACHED_SCHEDULES,
  );
  if (liveRuns.byKey.size === 0 && liveRuns.extras.length === 0) return schedule;
  return getOrCreate(liveSchedules, liveRuns, () => applyLiveRuns(timetable, schedule, liveRuns));
}

/**
 * Returns the schedule that covers `fromMs` to `toMs`, with `liveRuns` (see realtime/freshness.js) and then `closures`
 * (see alerts/closures.js) applied.
 */
export function getSchedule(planner, { fromMs, toMs, stepFree, liveRuns, closures }) {
  const schedule = getLiveSchedule(planner, { fromMs, toMs, stepFree, liveRuns });
  if (closures.size === 0) return schedule;
  return getOrCreate(schedule.closedSchedules, closures, () => applyClosures(planner.timetable, schedule, closures));
}
