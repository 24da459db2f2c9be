// A context is `{ timetable, realtime, nowMs, language }`, where `realtime` may be null and `language` absent.
// The board of a station is that of its bays.
import { getLiveRuns } from '../realtime/freshness.js';
import { getLocalDay, MS_PER_DAY } from '../time/serviceDay.js';
import { getRunHeadsign, getTripHeadsign } from '../timetable/datedRun.js';
import { getActiveServices, getServiceDay, listServiceDays } from '../timetable/services.js';
import { describeDepartures } from './describeDepartures.js';
import { collectEvents, compareEvents, listBoardingCalls } from './events.js';
import { DEPARTURE_EXPIRY_MS } from './rules.js';

const BOARD_WINDOW_MS = MS_PER_DAY;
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

/**
 * The departures of the next 24 hours by live time. Options, all applied before `limit`:
 *   fromMs       start of the window, inclusive; by default now, plus the rows that have not yet expired
 *   routeIndex   only this route
 *   runningOnly  no cancelled or skipped rows
 *   perRoute     at most this many rows for each route and headsign
 */
export function listDepartures(context, stopIndex, options = {}) {
  const { timetable, realtime, nowMs } = context;
  const {
    limit = DEFAULT_ROW_COUNT,
    fromMs = nowMs - DEPARTURE_EXPIRY_MS,
    routeIndex,
    runningOnly,
    perRoute,
  } = options;
  const toMs = (options.fromMs ?? nowMs) + BOARD_WINDOW_MS;
  const liveRuns = getLiveRuns(realtime, nowMs);
  const serviceDays = listServiceDays(timetable, fromMs, toMs);
  const events = collectEvents({ timetable, liveRuns, stopIndex, routeIndex, serviceDays, fromMs });

  const rows = events.filter((event) => event.timeMs <= toMs && (event.isRunning || !runningOnly)).sort(compareEvents);
  const selectedRows = perRoute === undefined ? rows : limitPerRoute(timetable, rows, perRoute);
  return describeDepartures(context, selectedRows.slice(0, limit), events);
}

/** The timetabled events from `fromMs` on, of `day` and of the day after. */
function collectTimetabledEvents(timetable, { stopIndex, routeIndex, day, fromMs }) {
  const serviceDays = [getServiceDay(timetable, day), getServiceDay(timetable, day + 1)];
  return collectEvents({ timetable, liveRuns: getLiveRuns(null), stopIndex, routeIndex, serviceDays, fromMs });
}

/** Every timetabled departure of one service day, with nothing live. */
export function listDayDepartures(context, stopIndex, { day, routeIndex }) {
  const events = collectTimetabledEvents(context.timetable, { stopIndex, routeIndex, day, fromMs: -Infinity });
  const rows = events.filter((event) => event.day === day).sort(compareEvents);
  return describeDepartures({ ...context, realtime: null }, rows, events);
}

function listBoardingServices(timetable, stopIndex, routeIndex) {
  const { calls, patterns, runs } = timetable;
  const serviceIndexes = new Set();
  for (const callIndex of listBoardingCalls(timetable, stopIndex, routeIndex)) {
    const patternIndex = calls.patternIndexes[callIndex];
    for (let run = patterns.runOffsets[patternIndex]; run < patterns.runOffsets[patternIndex + 1]; run++) {
      serviceIndexes.add(runs.serviceIndexes[run]);
    }
  }
  return [...serviceIndexes];
}

/** The next running departure, looking up to a year beyond the board's window; or null. */
export function findNextDeparture(context, stopIndex, { routeIndex } = {}) {
  const [onBoard] = listDepartures(context, stopIndex, { limit: 1, routeIndex, runningOnly: true });
  if (onBoard) return onBoard;

  const { timetable, nowMs } = context;
  const fromMs = nowMs + BOARD_WINDOW_MS;
  const serviceIndexes = listBoardingServices(timetable, stopIndex, routeIndex);
  const firstDay = Math.max(
    timetable.firstDay,
    getLocalDay(timetable.timeZone, fromMs - timetable.maxTimeSeconds * 1000),
  );
  const lastDay = Math.min(timetable.lastDay, firstDay + MAX_LOOKAHEAD_DAYS);
  for (let day = firstDay; day <= lastDay; day++) {
    const activeServices = getActiveServices(timetable, day);
    if (!serviceIndexes.some((serviceIndex) => activeServices[serviceIndex])) continue;
    const events = collectTimetabledEvents(timetable, { stopIndex, routeIndex, day, fromMs }).sort(compareEvents);
    if (events.length > 0) return describeDepartures(context, events.slice(0, 1), events)[0];
  }
  return null;
}
