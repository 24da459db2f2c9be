// An event is a departure before it is described:
// `{ timeMs, isRunning, routeIndex, directionIndex, day, runIndex, position, liveRun }`.
// `timeMs` is the live time where there is one, and `liveRun` is null for a run with no trip update.
import { isWithinPeriod, listCallClosedPeriods, skipClosedCalls } from '../alerts/closures.js';
import { CAN_BOARD, IS_PASSED } from '../timetable/callFlags.js';
import { getRunKey } from '../timetable/datedRun.js';
import { memoizePerIndex } from '../timetable/memoize.js';
import { getBayIndexes, getStopCallIndexes } from '../timetable/stops.js';
import { getCallStatus, getCallTimes } from './callTimes.js';

/** The timetable's calls with a pickup at a stop or at a station's bays; only those of `routeIndex` if it is given. */
export function listBoardingCalls(timetable, stopIndex, routeIndex) {
  const { calls, patterns } = timetable;
  const isOnRoute = (call) =>
    routeIndex === undefined || patterns.routeIndexes[calls.patternIndexes[call]] === routeIndex;
  const callIndexes = [];
  for (const bayIndex of getBayIndexes(timetable, stopIndex)) {
    for (const callIndex of getStopCallIndexes(timetable, bayIndex)) {
      if (calls.flags[callIndex] & CAN_BOARD && isOnRoute(callIndex)) callIndexes.push(callIndex);
    }
  }
  return callIndexes;
}

function appendLiveEvent(events, { timetable, closures, fromMs, toMs }, updatedRun, position) {
  const hasClosure = closures.has(updatedRun.stopIndexes[position]);
  const liveRun = hasClosure ? skipClosedCalls(timetable, closures, updatedRun) : updatedRun;
  const flags = liveRun.flags[position];
  if (liveRun.status === 'deleted' || !(flags & CAN_BOARD) || flags & IS_PASSED) return;
  const { scheduledMs, expectedMs } = getCallTimes(liveRun, position);
  const timeMs = expectedMs ?? scheduledMs;
  if (timeMs < fromMs || timeMs > toMs) return;
  const { routeIndex, patternIndex, day, runIndex } = liveRun;
  const isRunning = getCallStatus(liveRun, position) === 'running';
  const directionIndex = patternIndex >= 0 ? timetable.patterns.directionIndexes[patternIndex] : -1;
  events.push({ timeMs, isRunning, routeIndex, directionIndex, day, runIndex, position, liveRun });
}

/** `(timetable, patternIndex)` gives the time that the slowest of its runs takes from start to end. */
const getMaxRunSeconds = memoizePerIndex(({ patterns, runs, times }, patternIndex) => {
  const lastPosition = patterns.callOffsets[patternIndex + 1] - patterns.callOffsets[patternIndex] - 1;
  return runs.timeOffsets
    .subarray(patterns.runOffsets[patternIndex], patterns.runOffsets[patternIndex + 1])
    .reduce((maxSeconds, timeOffset) => Math.max(maxSeconds, times.departureSeconds[timeOffset + lastPosition]), 0);
});

/** Binary search for a run of the pattern before which every run has ended by `seconds` of the service day. */
function findFirstUnfinishedRunIndex(timetable, patternIndex, seconds) {
  const minStartSeconds = seconds - getMaxRunSeconds(timetable, patternIndex);
  let low = timetable.patterns.runOffsets[patternIndex];
  let high = timetable.patterns.runOffsets[patternIndex + 1];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timetable.runs.startSeconds[middle] < minStartSeconds) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Appends the events of the runs that have no trip update. */
function appendScheduledEvents(events, query, patternIndex, position) {
  const { timetable, liveRuns, closures, serviceDays, fromMs, toMs } = query;
  const { patterns, runs, times, maxTimeSeconds } = timetable;
  const routeIndex = patterns.routeIndexes[patternIndex];
  const directionIndex = patterns.directionIndexes[patternIndex];
  const closedPeriods = listCallClosedPeriods(timetable, closures, patterns.callOffsets[patternIndex] + position);
  const endRunIndex = patterns.runOffsets[patternIndex + 1];
  for (const { day, startMs, activeServices } of serviceDays) {
    if (startMs > toMs || startMs + maxTimeSeconds * 1000 < fromMs) continue;
    const firstRunIndex = findFirstUnfinishedRunIndex(timetable, patternIndex, (fromMs - startMs) / 1000);
    for (let runIndex = firstRunIndex; runIndex < endRunIndex; runIndex++) {
      const runStartMs = startMs + runs.startSeconds[runIndex] * 1000;
      if (runStartMs > toMs) break;
      if (!activeServices[runs.serviceIndexes[runIndex]]) continue;
      const timeMs = runStartMs + times.departureSeconds[runs.timeOffsets[runIndex] + position] * 1000;
      if (timeMs < fromMs || timeMs > toMs || liveRuns.byKey.has(getRunKey(timetable, runIndex, day))) continue;
      const isRunning = !isWithinPeriod(closedPeriods, timeMs);
      events.push({ timeMs, isRunning, routeIndex, directionIndex, day, runIndex, position, liveRun: null });
    }
  }
}

function appendExtraEvents(events, query) {
  const bayIndexes = getBayIndexes(query.timetable, query.stopIndex);
  for (const run of query.liveRuns.extras) {
    if (query.routeIndex !== undefined && run.routeIndex !== query.routeIndex) continue;
    run.stopIndexes.forEach((stopIndex, position) => {
      if (bayIndexes.includes(stopIndex)) appendLiveEvent(events, query, run, position);
    });
  }
}

function compareEvents(first, second) {
  return first.timeMs - second.timeMs || first.routeIndex - second.routeIndex || first.runIndex - second.runIndex;
}

/**
 * The events from `fromMs` to `toMs`, both inclusive, by time; only those of `routeIndex` if it is given.
 * `source` is `{ timetable, liveRuns, closures, serviceDays, stopIndex }`.
 */
export function collectEvents({ timetable, liveRuns, closures, serviceDays, stopIndex }, { routeIndex, fromMs, toMs }) {
  const query = { timetable, liveRuns, closures, serviceDays, stopIndex, routeIndex, fromMs, toMs };
  const events = [];
  for (const callIndex of listBoardingCalls(timetable, stopIndex, routeIndex)) {
    const patternIndex = timetable.calls.patternIndexes[callIndex];
    const position = callIndex - timetable.patterns.callOffsets[patternIndex];
    appendScheduledEvents(events, query, patternIndex, position);
    for (const run of liveRuns.byPattern.get(patternIndex) ?? []) appendLiveEvent(events, query, run, position);
  }
  appendExtraEvents(events, query);
  return events.sort(compareEvents);
}
