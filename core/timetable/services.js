import { formatIsoDate, getLocalDay, getServiceDayStartMs } from '../time/serviceDay.js';
import { memoizePerTimetable } from './memoize.js';

const CACHED_DAY_COUNT = 512;
// Day 0, 1970-01-01, is a Thursday; bit 0 of a weekday mask is Monday.
const EPOCH_WEEKDAY = 3;

export function isInWeeklyCalendar(startDay, endDay, weekdayMask, day) {
  const weekday = (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;
  return day >= startDay && day <= endDay && (weekdayMask & (1 << weekday)) !== 0;
}

function computeActiveServices({ services, serviceExceptions }, day) {
  const { startDays, endDays, weekdayMasks } = services;
  const activeServices = new Uint8Array(weekdayMasks.length);
  for (let index = 0; index < activeServices.length; index++) {
    activeServices[index] = isInWeeklyCalendar(startDays[index], endDays[index], weekdayMasks[index], day) ? 1 : 0;
  }
  const { serviceIndexes, days, isAdded } = serviceExceptions;
  for (let index = days.indexOf(day); index >= 0; index = days.indexOf(day, index + 1)) {
    activeServices[serviceIndexes[index]] = isAdded[index];
  }
  return activeServices;
}

/** `(timetable, day)` gives `{ day, isoDate, startMs, activeServices }`. */
export const getServiceDay = memoizePerTimetable(CACHED_DAY_COUNT, (timetable, day) => ({
  day,
  isoDate: formatIsoDate(day),
  startMs: getServiceDayStartMs(timetable.timeZone, day),
  activeServices: computeActiveServices(timetable, day),
}));

/** A Uint8Array by service index, with 1 for each service that runs on `day`. */
export function getActiveServices(timetable, day) {
  return getServiceDay(timetable, day).activeServices;
}

/**
 * The service days, ascending, whose runs can be under way between `fromMs` and `toMs`. The day before is always
 * included, because of delays, and so is the day after, which starts before midnight when the clocks go forward.
 */
export function listServiceDays(timetable, fromMs, toMs) {
  const { timeZone, maxTimeSeconds } = timetable;
  const firstDay = Math.min(getLocalDay(timeZone, fromMs) - 1, getLocalDay(timeZone, fromMs - maxTimeSeconds * 1000));
  const lastDay = getLocalDay(timeZone, toMs) + 1;
  const serviceDays = [];
  for (let day = firstDay; day <= lastDay; day++) serviceDays.push(getServiceDay(timetable, day));
  return serviceDays;
}
