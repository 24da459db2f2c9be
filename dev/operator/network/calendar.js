import { buildTimeZone } from '@waslet/core/time/buildTimeZone.js';
import { getLocalDay, getServiceDayStartMs, MS_PER_DAY } from '@waslet/core/time/serviceDay.js';

export const TIME_ZONE_NAME = 'Europe/Malta';
export const CALENDAR_START_DATE = '20000101';
export const CALENDAR_END_DATE = '20991231';
export const SERVICE_IDS = ['weekday', 'weekend'];

/** `dayOfWeek` is 0 for Sunday, as in `Date.prototype.getDay`. */
export function getServiceId(dayOfWeek) {
  return dayOfWeek === 0 || dayOfWeek === 6 ? 'weekend' : 'weekday';
}

/** Returns `{ day, startMs, serviceId }` for yesterday, today and tomorrow at `nowMs`. */
export function listNearbyServiceDays(nowMs) {
  const timeZone = buildTimeZone(TIME_ZONE_NAME, nowMs - 3 * MS_PER_DAY, nowMs + 3 * MS_PER_DAY);
  const today = getLocalDay(timeZone, nowMs);
  return [today - 1, today, today + 1].map((day) => ({
    day,
    startMs: getServiceDayStartMs(timeZone, day),
    serviceId: getServiceId(new Date(day * MS_PER_DAY).getUTCDay()),
  }));
}
