// A schedule is the routes (see routes.js) of a few consecutive days on one time axis:
// `{ originMs, routes, inSeatLinks, stepFree }`, and caches of what derives from them. Its times are seconds since `originMs`.
import { getOrCreate } from '../../gtfs/collections.js';
import { getLocalDay, getServiceDayStartMs, SECONDS_PER_DAY } from '../../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD, IS_LIVE, IS_PASSED, IS_SKIPPED } from '../../timetable/callFlags.js';
import { getOrCreateWithEviction } from '../cache.js';
import { listInSeatLinks } from './inSeatLinks.js';
import { findCallNode, getNodes } from './nodes.js';
import { buildRoutes, insertRun } from './routes.js';
import { createLiveRun, getDatedRun, listDayRuns } from './runs.js';

const MAX_CACHED_SCHEDULES = 6;
const NOT_WHEELCHAIR_ACCESSIBLE = 2;

function isRunAccessible({ trips, runs }, { liveRun, runIndex }) {
  return (liveRun ? liveRun.wheelchair : trips.wheelchair[runs.tripIndexes[runIndex]]) !== NOT_WHEELCHAIR_ACCESSIBLE;
}

/** Returns the calls of `datedRun`, with CAN_BOARD and CAN_ALIGHT only where this rider can. */
function buildCalls(planner, { stopIndexes, flags, routeIndex, tripIndex }, stepFree) {
  const { wheelchair } = planner.timetable.stops;
  const nodes = getNodes(planner);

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

function groupIntoRoutes(planner, runs, { inSeatLinks, stepFree }) {
  const { timetable } = planner;
  const { qualifiedTripIndexes } = getNodes(planner);
  const linkedKeys = new Set(inSeatLinks.flatMap((link) => [link.fromKey, link.toKey]));

  /** Runs with one key have the same calls. A run that is its own key gets a route to itself. */
  function getGroupKey(run) {
    if (run.key === null || linkedKeys.has(run.key)) return run;
    if (run.liveRun && hasRestrictedCalls(timetable, run.liveRun)) return run;
    const tripIndex = timetable.runs.tripIndexes[run.runIndex];
    return qualifiedTripIndexes.has(tripIndex) ? `trip:${tripIndex}` : timetable.trips.patternIndexes[tripIndex];
  }

  const groups = new Map();
  for (const run of runs) getOrCreate(groups, getGroupKey(run), () => []).push(run);
  return Array.from(groups.values()).flatMap((members) =>
    buildRoutes(buildCalls(planner, getDatedRun(timetable, members[0]), stepFree), members),
  );
}

function buildTimetabledSchedule(planner, { firstDay, lastDay, stepFree }) {
  const { timetable } = planner;
  const originMs = getServiceDayStartMs(timetable.timeZone, firstDay);
  const earlierDayCount = Math.ceil(timetable.maxTimeSeconds / SECONDS_PER_DAY);
  let runs = [];
  for (let day = firstDay - earlierDayCount; day <= lastDay; day++) {
    runs = runs.concat(listDayRuns(timetable, day, originMs));
  }

  const inSeatLinks = listInSeatLinks(timetable, runs);
  const usableRuns = stepFree ? runs.filter((run) => isRunAccessible(timetable, run)) : runs;
  const routes = groupIntoRoutes(planner, usableRuns, { inSeatLinks, stepFree });
  return { originMs, routes, inSeatLinks, stepFree, routesByStop: new Map(), searchNetworks: new Map() };
}

function listUsableLiveRuns(timetable, { originMs, stepFree }, { byKey, extras }) {
  const runs = extras.map((liveRun) => createLiveRun(null, liveRun, originMs));
  byKey.forEach((liveRun, key) => runs.push(createLiveRun(key, liveRun, originMs)));
  return runs.filter((run) => run.liveRun.status === 'running' && (!stepFree || isRunAccessible(timetable, run)));
}

/** An updated run stays in its route if it keeps its calls and overtakes nothing. Only the others are partitioned anew. */
function applyLiveRuns(planner, schedule, liveRuns) {
  const { timetable } = planner;
  const unplacedRuns = new Set(listUsableLiveRuns(timetable, schedule, liveRuns));
  const updatedRunByKey = new Map(Array.from(unplacedRuns, (run) => [run.key, run]));

  function updateRoute(timetabledRoute) {
    const unchangedRuns = timetabledRoute.runs.filter((run) => !liveRuns.byKey.has(run.key));
    if (unchangedRuns.length === timetabledRoute.runs.length) return timetabledRoute;

    const route = { ...timetabledRoute, minHopSeconds: timetabledRoute.minHopSeconds.slice(), runs: unchangedRuns };
    for (const { key } of timetabledRoute.runs) {
      const run = updatedRunByKey.get(key);
      if (run && !hasRestrictedCalls(timetable, run.liveRun) && insertRun(route, run)) unplacedRuns.delete(run);
    }
    return route;
  }

  const updatedRoutes = schedule.routes.map(updateRoute).filter((route) => route.runs.length > 0);
  const addedRoutes = groupIntoRoutes(planner, Array.from(unplacedRuns), schedule);
  return { ...schedule, routes: updatedRoutes.concat(addedRoutes), routesByStop: new Map(), searchNetworks: new Map() };
}

export function listStopRoutes({ routes, routesByStop }, stopIndex) {
  return getOrCreate(routesByStop, stopIndex, () => routes.filter((route) => route.stopIndexes.includes(stopIndex)));
}

/** Returns the schedule that covers `fromMs` to `toMs`, with `liveRuns` (see realtime/freshness.js) applied. */
export function getSchedule(planner, { fromMs, toMs, stepFree, liveRuns }) {
  const { timeZone } = planner.timetable;
  const firstDay = getLocalDay(timeZone, fromMs);
  const endDay = getLocalDay(timeZone, toMs);
  // When the clocks go forward, a service day starts before its midnight.
  const lastDay = getServiceDayStartMs(timeZone, endDay + 1) <= toMs ? endDay + 1 : endDay;

  const { schedule, liveSchedules } = getOrCreateWithEviction(
    planner.schedules,
    `${firstDay}:${lastDay}:${stepFree}`,
    () => ({
      schedule: buildTimetabledSchedule(planner, { firstDay, lastDay, stepFree }),
      liveSchedules: new WeakMap(),
    }),
    MAX_CACHED_SCHEDULES,
  );
  if (liveRuns.byKey.size === 0 && liveRuns.extras.length === 0) return schedule;
  return getOrCreate(liveSchedules, liveRuns, () => applyLiveRuns(planner, schedule, liveRuns));
}
