import { listDepartures } from '../departures/board.js';
import { buildTimetable, formatTestTime, getTestTimeMs } from './feedBuilder.js';
import { buildRealtime, createAlert } from './realtimeBuilder.js';

/** Builds `{ timetable, realtime, nowMs }` from a feed specification with a clock time and realtime `entities`. */
export function buildContext({ now = '08:50', date, entities, ageSeconds, ...specification }) {
  const timetable = buildTimetable(specification);
  const nowMs = getTestTimeMs(now, date);
  return { timetable, nowMs, realtime: entities ? buildRealtime(timetable, entities, { nowMs, ageSeconds }) : null };
}

export function listStopDepartures(context, stopId, options) {
  return listDepartures(context, context.timetable.stops.indexById.get(stopId), options);
}

/** Formats a departure as "trip time state", where the state is live, scheduled, cancelled or skipped. */
export function formatDeparture({ tripId, expectedAt, scheduledAt, status, live }) {
  const liveState = live ? 'live' : 'scheduled';
  return `${tripId} ${formatTestTime(expectedAt ?? scheduledAt)} ${status === 'running' ? liveState : status}`;
}

export function formatBoard(context, stopId, options) {
  return listStopDepartures(context, stopId, options).map(formatDeparture);
}

/** A StopTimeEvent with a clock time. */
export function createTimeEvent(clockTime, date) {
  return { time: getTestTimeMs(clockTime, date) / 1000 };
}

/** A NO_SERVICE alert with one impact period. A bound is `'09:00'` or `'09:00 2026-03-11'`, and `end` is optional. */
export function createClosure(selector, start, end) {
  const parseSeconds = (text) => text && createTimeEvent(...text.split(' ')).time;
  const impactPeriod = [{ start: parseSeconds(start), end: parseSeconds(end) }];
  return createAlert('closure', [selector], { effect: 'NO_SERVICE', impactPeriod });
}
