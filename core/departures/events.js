// An event is a departure before it is described, cheap enough to create for every run at a stop:
// `{ timeMs, isRunning, routeIndex, directionIndex, day, runIndex, position, liveRun }`.
// `timeMs` is the live time where there is one, and `liveRun` is null for a run with no trip update.
import { CAN_BOARD, IS_PASSED } from '../timetable/callFlags.js';
import { getRunKey } from '../timetable/datedRun.js';
import { getBayIndexes, getStopCallIndexes } from '../timetable/stops.js';
import { getCallStatus, getCallTimes } from './callTimes.js';

/** The timetable's calls with a pickup at a stop or at a station's bays; only those of `routeIndex` if it is given. */
export function listBoardingCalls(timetable, stopIndex, routeIndex) {
  const { calls, patterns } = timetable;
  const isOnRoute = (call) =>
    routeIndex === undefined || patterns.routeIndexes[calls.patternIndexes[call]] === routeIndex;
  return getBayIndexes(timetable, stopIndex)
    .flatMap((bayIndex) => Array.from(getStopCallIndexes(timetable, bayIndex)))
    .filter((callIndex) => calls.flags[callIndex] & CAN_BOARD && isOnRoute(callIndex));
}

/** Returns null when the call is not on a board. */
function createLiveEvent({ patterns }, liveRun, position) {
  const flags = liveRun.flags[position];
  if (liveRun.status === 'deleted' || !(flags & CAN_BOARD) || flags & IS_PASSED) return null;
  const { scheduledMs, expectedMs } = getCallTimes(liveRun, position);
  return {
    timeMs: expectedMs ?? scheduledMs,
    isRunning: getCallStatus(liveRun, position) === 'running',
    routeIndex: liveRun.routeIndex,
    directionIndex: liveRun.patternIndex >= 0 ? patterns.directionIndexes[liveRun.patternIndex] : -1,
    day: liveRun.day,
    runIndex: liveRun.runIndex,
    position,
    liveRun,
  };
}

function appendCallEvents(events, { timetable, liveRuns, fromMs }, callIndex, { day, startMs, activeServices }) {
  const { calls, patterns, runs, times } = timetable;
  const patternIndex = calls.patternIndexes[callIndex];
  const position = callIndex - patterns.callOffsets[patternIndex];
  const routeIndex = patterns.routeIndexes[patternIndex];
  const directionIndex = patterns.directionIndexes[patternIndex];
  for (let runIndex = patterns.runOffsets[patternIndex]; runIndex < patterns.runOffsets[patternIndex + 1]; runIndex++) {
    if (!activeServices[runs.serviceIndexes[runIndex]]) continue;
    const liveRun = liveRuns.byKey.get(getRunKey(timetable, runIndex, day)) ?? null;
    const seconds = runs.startSeconds[runIndex] + times.departureSeconds[runs.timeOffsets[runIndex] + position];
    const timeMs = startMs + seconds * 1000;
    const event = liveRun
      ? createLiveEvent(timetable, liveRun, position)
      : { timeMs, isRunning: true, routeIndex, directionIndex, day, runIndex, position, liveRun };
    if (event && event.timeMs >= fromMs) events.push(event);
  }
}

function appendExtraEvents(events, { timetable, liveRuns, stopIndex, routeIndex, fromMs }) {
  const bayIndexes = getBayIndexes(timetable, stopIndex);
  for (const run of liveRuns.extras) {
    if (routeIndex !== undefined && run.routeIndex !== routeIndex) continue;
    run.stopIndexes.forEach((callStopIndex, position) => {
      const event = bayIndexes.includes(callStopIndex) && createLiveEvent(timetable, run, position);
      if (event && event.timeMs >= fromMs) events.push(event);
    });
  }
}

/** The unsorted events of `query`, which is `{ timetable, liveRuns, stopIndex, routeIndex, serviceDays, fromMs }`. */
export function collectEvents(query) {
  const events = [];
  for (const callIndex of listBoardingCalls(query.timetable, query.stopIndex, query.routeIndex)) {
    for (const serviceDay of query.serviceDays) appendCallEvents(events, query, callIndex, serviceDay);
  }
  appendExtraEvents(events, query);
  return events;
}

export function compareEvents(first, second) {
  return first.timeMs - second.timeMs || first.routeIndex - second.routeIndex || first.runIndex - second.runIndex;
}
