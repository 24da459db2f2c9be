// A day is a calendar date, counted in days since 1970-01-01.
import { getEpochMs, getOffsetSeconds } from './zone.js';

export const SECONDS_PER_DAY = 86_400;
export const MS_PER_DAY = SECONDS_PER_DAY * 1000;

/** The calendar date in `timeZone` at `epochMs`. */
export function getLocalDay(timeZone, epochMs) {
  return Math.floor((epochMs + getOffsetSeconds(timeZone, epochMs) * 1000) / MS_PER_DAY);
}

/** The origin of GTFS times on `day`: twelve hours before noon, which is not midnight when the offset changes. */
export function getServiceDayStartMs(timeZone, day) {
  return getEpochMs(timeZone, { year: 1970, month: 1, day: 1 + day, hour: 12 }) - MS_PER_DAY / 2;
}

/** Returns null when the date does not exist. `month` is 1 to 12. */
export function getCalendarDay(year, month, dayOfMonth) {
  const date = new Date(Date.UTC(year, month - 1, dayOfMonth));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists ? date.getTime() / MS_PER_DAY : null;
}

/** Parses `YYYY-MM-DD` or `YYYYMMDD`. Returns null for any other text. */
export function parseIsoDate(text) {
  const match = /^(\d{4})-?(\d{2})-?(\d{2})$/.exec(text);
  return match && getCalendarDay(Number(match[1]), Number(match[2]), Number(match[3]));
}

export function formatIsoDate(day) {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}
