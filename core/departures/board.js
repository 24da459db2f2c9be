// A context is `{ timetable, realtime, nowMs, language }`, where `realtime` may be null and `language` absent.
// The board of a station is that of its bays.
import { getClosures, isWithinPeriod, listCallClosedPeriods } from '../alerts/closures.js';
import { getLiveRuns } from '../realtime/freshness.js';
import { getLocalDay, MS_PER_DAY } from '../time/serviceDay.js';
import { getRunHeadsign, getTripHeadsign } from '../timetable/datedRun.js';
import { getServiceDay, listServiceDays } from '../timetable/services.js';
import { describeDepartures } from './describeDepartures.js';
import { collectEvents, listBoardingCalls } from './events.js';
import { DEPARTURE_EXPIRY_MS } from './rules.js';

const BOARD_WINDOW_MS = MS_PER_DAY;
// Most boards are full within a few hours, so the window widens only as far as it has to.
const SEARCH_WINDOWS_MS = [BOARD_WINDOW_MS / 48, BOARD_WINDOW_MS / 12, BOARD_WINDOW_MS / 3, BOARD_WINDOW_MS];
const DEFAULT_ROW_COUNT = 20;
const MAX_LOOKAHEAD_DAYS = 366;

function limitPerRoute(timetable, sortedEvents, maxCount) {
  const countByKey = new Map();
  return sortedEvents.filter(({ routeIndex, runIndex, position, liveRun }) => {
    const headsign = liveRun
      ? getRunHeadsign(timetable, liveRun, position)
      : getTripHeadsign(timetable, timetable.runs.tripIndexes[runIndex], position);
    const key = `${routeIndex} ${headsign}`;
    countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
    return countByKey.get(key) <= maxCount;
  });
}

function selectRows(timetable, events, { runningOnly, perRoute }) {
  const rows = runningOnly ? events.filter((event) => event.isRunning) : events;
  return perRoute === undefined ? rows : limitPerRoute(timetable, rows, perRoute);
}

/**
 * The departures of the next 24 hours by live time. Options, all applied before `limit`:
 *   fromMs       start of the window, inclusive; by default now, plus the rows that have not yet expired
 *   routeIndex   only this route
 *   runningOnly  no cancelled or skipped rows
 *   perRoute     at most this many rows for each route and headsign
 */
export function listDepartures(context, stopIndex, options = {}) {
  const { timetable, realtime, nowMs } = context;
  const { limit = DEFAULT_ROW_COUNT, fromMs = nowMs - DEPARTURE_EXPIRY_MS, routeIndex } = options;
  const windowStartMs = options.fromMs ?? nowMs;
  const serviceDays = listServiceDays(timetable, fromMs, windowStartMs + BOARD_WINDOW_MS);
  const liveRuns = getLiveRuns(realtime, nowMs);
  const source = { timetable, liveRuns, closures: getClosures(realtime), serviceDays, stopIndex };

  let events;
  let rows;
  for (const windowMs of SEARCH_WINDOWS_MS) {
    events = collectEvents(source, { routeIndex, fromMs, toMs: windowStartMs + windowMs });
    rows = selectRows(timetable, events, options);
    if (rows.length >= limit) break;
  }
  return describeDepartures(context, source, rows.slice(0, limit), events);
}

/** The source of the timetabled events of `day`, and of the day after, which may overlap it. */
function createDaySource({ timetable, realtime }, stopIndex, day) {
  const serviceDays = [getServiceDay(timetable, day), getServiceDay(timetable, day + 1)];
  return { timetable, liveRuns: getLiveRuns(null), closures: getClosures(realtime), serviceDays, stopIndex };
}

/** Every timetabled departure of one service day, with nothing live. */
export function listDayDepartures(context, stopIndex, { day, routeIndex }) {
  const timetableContext = { ...context, realtime: null };
  const source = createDaySource(timetableContext, stopIndex, day);
  const events = collectEvents(source, { routeIndex, fromMs: -Infinity, toMs: Infinity });
  const rows = events.filter((event) => event.day === day);
  return describeDepartures(timetableContext, source, rows, events);
}

function listCallServices({ calls, patterns, runs }, callIndex) {
  const patternIndex = calls.patternIndexes[callIndex];
  const serviceIndexes = new Set();
  for (let run = patterns.runOffsets[patternIndex]; run < patterns.runOffsets[patternIndex + 1]; run++) {
    serviceIndexes.add(runs.serviceIndexes[run]);
  }
  return [...serviceIndexes];
}

/** Whether one of `calls` has an active service on `day`, and is not closed for all of that day. */
function hasOpenCall(timetable, calls, day) {
  const { startMs, activeServices } = getServiceDay(timetable, day);
  const endMs = startMs + timetable.maxTimeSeconds * 1000;
  return calls.some(
    ({ serviceIndexes, closedPeriods }) =>
      !isWithinPeriod(closedPeriods, startMs, endMs) && serviceIndexes.some((index) => activeServices[index]),
  );
}

/** The next running departure, looking up to a year beyond the board's window; or null. */
export function findNextDeparture(context, stopIndex, { routeIndex } = {}) {
  const [onBoard] = listDepartures(context, stopIndex, { limit: 1, routeIndex, runningOnly: true });
  if (onBoard) return onBoard;

  const { timetable, realtime, nowMs } = context;
  const fromMs = nowMs + BOARD_WINDOW_MS;
  const calls = listBoardingCalls(timetable, stopIndex, routeIndex).map((callIndex) => ({
    serviceIndexes: listCallServices(timetable, callIndex),
    closedPeriods: listCallClosedPeriods(timetable, getClosures(realtime), callIndex),
  }));
  const firstDay = Math.max(
    timetable.firstDay,
    getLocalDay(timetable.timeZone, fromMs - timetable.maxTimeSeconds * 1000),
  );
  const lastDay = Math.min(timetable.lastDay, firstDay + MAX_LOOKAHEAD_DAYS);
  for (let day = firstDay; day <= lastDay; day++) {
    if (!hasOpenCall(timetable, calls, day)) continue;
    const source = createDaySource(context, stopIndex, day);
    const events = collectEvents(source, { routeIndex, fromMs, toMs: Infinity });
    const nextEvent = events.find((event) => event.isRunning);
    if (nextEvent) return describeDepartures(context, source, [nextEvent], events)[0];
  }
  return null;
}
