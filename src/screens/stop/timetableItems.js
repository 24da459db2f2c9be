import { getLocalDay, parseIsoDate } from '@waslet/core/time/serviceDay.js';
import { getWallClock } from '@waslet/core/time/zone.js';
import { millisecondsInHour } from 'date-fns/constants';
import { compareDepartureTimes } from '../../utils/departureFreshness';
import { groupByService } from './boardRows';

const MAX_DAY_COUNT = 366;

/**
 * The days that the rider can pick: from `today` to the end of the timetable, for at most a year. `selectedDay` is
 * always among them, because a link can name any day.
 */
export function listSelectableDays(today, validUntil, selectedDay) {
  const dayCount = Math.min(MAX_DAY_COUNT, Math.max(1, parseIsoDate(validUntil) - today + 1));
  const days = Array.from({ length: dayCount }, (_, index) => today + index);
  if (days.includes(selectedDay)) return days;
  return selectedDay < today ? [selectedDay, ...days] : [...days, selectedDay];
}

/** Hours are told apart by their start instant, because one repeats on the night when the clocks go back. */
function groupByHour(departures, timeZone, day) {
  const hoursByStartMs = new Map();
  for (const departure of departures) {
    const timeMs = Date.parse(departure.scheduledAt);
    const { hour, minute, second } = getWallClock(timeZone, timeMs);
    const startMs = timeMs - (minute * 60 + second) * 1000;
    if (!hoursByStartMs.has(startMs)) {
      hoursByStartMs.set(startMs, { startMs, hour, isNextDay: getLocalDay(timeZone, timeMs) > day, departures: [] });
    }
    hoursByStartMs.get(startMs).departures.push(departure);
  }
  return [...hoursByStartMs.values()];
}

/**
 * Flattens a timetable answer into list items: for each route and destination a 'service' heading, then an 'hour' item
 * for each hour with departures. The rest of last night's departures join today's. `nextDeparture` is the service's
 * first one after `nowMs`, and a future day has none. `maxServiceCount` is optional.
 */
export function listTimetableItems(
  { date, departures, overnightDepartures = [], routes },
  { timeZone, nowMs, maxServiceCount },
) {
  const day = parseIsoDate(date);
  const hasBegun = day <= getLocalDay(timeZone, nowMs);
  const allDepartures =
    overnightDepartures.length > 0 ? [...overnightDepartures, ...departures].sort(compareDepartureTimes) : departures;
  const services = groupByService(allDepartures, routes).slice(0, maxServiceCount);
  return services.flatMap((service) => {
    const nextDeparture = hasBegun
      ? service.departures.find(({ scheduledAt }) => Date.parse(scheduledAt) >= nowMs)
      : null;
    const hourItems = groupByHour(service.departures, timeZone, day).map((hourGroup, index, hourGroups) => ({
      ...hourGroup,
      kind: 'hour',
      key: service.key + hourGroup.startMs,
      route: service.route,
      nextDeparture,
      isLast: index === hourGroups.length - 1,
    }));
    return [{ ...service, kind: 'service', endsNextDay: hourItems[hourItems.length - 1].isNextDay }, ...hourItems];
  });
}

/** `items` without the hours that have ended by `nowMs`. A service that has finished keeps its last hour. */
export function omitPastHours(items, nowMs) {
  return items.filter(({ kind, isLast, startMs }) => kind !== 'hour' || isLast || startMs + millisecondsInHour > nowMs);
}
