// A schedule is the routes (see routes.js) of a few consecutive days on one time axis:
// `{ originMs, routes, inSeatLinks, searchNetworks }`. Its times are seconds since `originMs`.
import { getLocalDay, getServiceDayStartMs, SECONDS_PER_DAY } from '../../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD, IS_LIVE, IS_PASSED, IS_SKIPPED } from '../../timetable/callFlags.js';
import { createDatedRun, getRunKey } from '../../timetable/datedRun.js';
import { getActiveServices } from '../../timetable/services.js';
import { getOrCreate, getOrCreateWithEviction } from '../cache.js';
import { listInSeatLinks } from './inSeatLinks.js';
import { findCallNode, getNodes } from './nodes.js';
import { buildRoutes, getArrivalSeconds } from './routes.js';

const MAX_CACHED_SCHEDULES = 6;
const NOT_WHEELCHAIR_ACCESSIBLE = 2;
/** A service day starts up to this long after midnight when the clocks change. */
const MAX_CLOCK_CHANGE_SECONDS = 7200;

/** Returns the dated run (see timetable/datedRun.js) of a schedule's `run`. */
export function getDatedRun(timetable, run) {
  return run.liveRun ?? createDatedRun(timetable, run.runIndex, run.day);
}

/** Lists the runs of service day `day` that have not ended by the calendar day that starts near `originMs`. */
function listDayRuns(timetable, day, originMs) {
  const { patterns, runs, times } = timetable;
  const activeServices = getActiveServices(timetable, day);
  const dayStartSeconds = (getServiceDayStartMs(timetable.timeZone, day) - originMs) / 1000;
  const dayRuns = [];
  for (let patternIndex = 0; patternIndex < patterns.count; patternIndex++) {
    const lastPosition = patterns.callOffsets[patternIndex + 1] - patterns.callOffsets[patternIndex] - 1;
    for (
      let runIndex = patterns.runOffsets[patternIndex];
      runIndex < patterns.runOffsets[patternIndex + 1];
      runIndex++
    ) {
      if (!activeServices[runs.serviceIndexes[runIndex]]) continue;
      const run = {
        key: getRunKey(timetable, runIndex, day),
        runIndex,
        day,
        liveRun: null,
        startSeconds: dayStartSeconds + runs.startSeconds[runIndex],
        times,
        timeOffset: runs.timeOffsets[runIndex],
      };
      if (getArrivalSeconds(run, lastPosition) >= -MAX_CLOCK_CHANGE_SECONDS) dayRuns.push(run);
    }
  }
  return dayRuns;
}

function createLiveRun(key, liveRun, originMs) {
  return {
    key,
    runIndex: liveRun.runIndex,
    day: liveRun.day,
    liveRun,
    startSeconds: (liveRun.dayStartMs - originMs) / 1000,
    times: { arrivalSeconds: liveRun.arrivalSeconds, departureSeconds: liveRun.departureSeconds },
    timeOffset: 0,
  };
}

/** Returns the calls of `datedRun`, with CAN_BOARD and CAN_ALIGHT only where this rider can. */
function buildCalls(planner, datedRun, stepFree) {
  const { stopIndexes, routeIndex, tripIndex } = datedRun;
  const nodes = getNodes(planner);
  const isBarred = (stopIndex) =>
    stepFree && planner.timetable.stops.wheelchair[stopIndex] === NOT_WHEELCHAIR_ACCESSIBLE;
  return {
    stopIndexes,
    nodes: stopIndexes.map((stopIndex) => findCallNode(nodes, stopIndex, routeIndex, tripIndex)),
    flags: datedRun.flags.map((flags, position) =>
      flags & (IS_SKIPPED | IS_PASSED) || isBarred(stopIndexes[position]) ? 0 : flags & (CAN_BOARD | CAN_ALIGHT),
    ),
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

  function isAccessible({ liveRun, runIndex }) {
    const wheelchair = liveRun ? liveRun.wheelchair : timetable.trips.wheelchair[timetable.runs.tripIndexes[runIndex]];
    return wheelchair !== NOT_WHEELCHAIR_ACCESSIBLE;
  }

  const groups = new Map();
  for (const run of stepFree ? runs.filter(isAccessible) : runs)
    getOrCreate(groups, getGroupKey(run), () => []).push(run);
  return Array.from(groups.values()).flatMap((members) =>
    buildRoutes({ calls: buildCalls(planner, getDatedRun(timetable, members[0]), stepFree), runs: members }),
  );
}

function buildTimetabledSchedule(planner, { firstDay, lastDay, stepFree }) {
  const { timetable } = planner;
  const originMs = getServiceDayStartMs(timetable.timeZone, firstDay);
  const earlierDayCount = Math.ceil(timetable.maxTimeSeconds / SECONDS_PER_DAY);
  let runs = [];
  for (let day = firstDay - earlierDayCount; day <= lastDay; day++)
    runs = runs.concat(listDayRuns(timetable, day, originMs));

  const inSeatLinks = listInSeatLinks(timetable, runs);
  const routes = groupIntoRoutes(planner, runs, { inSeatLinks, stepFree });
  return { originMs, routes, inSeatLinks, searchNetworks: new Map() };
}

/** Moves the updated runs into routes of their own, so that a snapshot never repartitions the timetabled runs. */
function applyLiveRuns(planner, { originMs, routes, inSeatLinks }, { byKey, extras }, stepFree) {
  const timetabledRoutes = routes
    .map((route) => ({ ...route, runs: route.runs.filter((run) => !byKey.has(run.key)) }))
    .filter((route) => route.runs.length > 0);

  const updatedRuns = extras.map((liveRun) => createLiveRun(null, liveRun, originMs));
  byKey.forEach((liveRun, key) => updatedRuns.push(createLiveRun(key, liveRun, originMs)));
  const runningRuns = updatedRuns.filter((run) => run.liveRun.status === 'running');
  const liveRoutes = groupIntoRoutes(planner, runningRuns, { inSeatLinks, stepFree });

  return { originMs, routes: timetabledRoutes.concat(liveRoutes), inSeatLinks, searchNetworks: new Map() };
}

/** Returns the schedule that covers `fromMs` to `toMs`, with `liveRuns` (see realtime/freshness.js) applied. */
export function getSchedule(planner, { fromMs, toMs, stepFree, liveRuns }) {
  const { timeZone } = planner.timetable;
  const firstDay = getLocalDay(timeZone, fromMs);
  const endDay = getLocalDay(timeZone, toMs);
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
  return getOrCreate(liveSchedules, liveRuns, () => applyLiveRuns(planner, schedule, liveRuns, stepFree));
}
