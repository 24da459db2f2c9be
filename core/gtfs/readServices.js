import { isInWeeklyCalendar } from '../timetable/services.js';
import { readTable } from './archive.js';
import { getOrCreate, indexRecords } from './collections.js';

const WEEKDAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const EXCEPTION_TYPE_ADDED = 1;

function readWeekdayMask(row) {
  return WEEKDAY_COLUMNS.reduce(
    (mask, column, bit) => mask | (row.getInteger(column, { min: 0, max: 1 }, 0) << bit),
    0,
  );
}

/** Reads both calendar tables as `{ list, indexById }` of `{ id, startDay, endDay, weekdayMask, isAddedByDay }`. */
export function readServices(archive) {
  const serviceById = new Map();
  function getService(row) {
    const id = row.getRequiredText('service_id');
    return getOrCreate(serviceById, id, () => ({
      id,
      startDay: 0,
      endDay: 0,
      weekdayMask: 0,
      isAddedByDay: new Map(),
    }));
  }

  readTable(archive, 'calendar.txt', ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'], (row) => {
    const service = getService(row);
    service.startDay = row.getDay('start_date');
    service.endDay = row.getDay('end_date');
    service.weekdayMask = readWeekdayMask(row);
  });
  readTable(archive, 'calendar_dates.txt', ['service_id', 'date', 'exception_type'], (row) => {
    const isAdded = row.getInteger('exception_type', { min: 1, max: 2 }) === EXCEPTION_TYPE_ADDED;
    getService(row).isAddedByDay.set(row.getDay('date'), isAdded);
  });
  return indexRecords(serviceById.values());
}

/** The first day of the weekly calendar that is not removed, from `fromDay` in steps of `step`; null when none. */
function findWeeklyDay({ startDay, endDay, weekdayMask, isAddedByDay }, fromDay, step) {
  if (weekdayMask === 0) return null;
  for (let day = fromDay; day >= startDay && day <= endDay; day += step) {
    if (isInWeeklyCalendar(startDay, endDay, weekdayMask, day) && isAddedByDay.get(day) !== false) return day;
  }
  return null;
}

/** Returns `{ firstDay, lastDay }` on which any of `services` is active, or null when none ever is. */
export function findActiveDayRange(services) {
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const service of services) {
    const addedDays = [...service.isAddedByDay].filter(([, isAdded]) => isAdded).map(([day]) => day);
    const weeklyDays = [findWeeklyDay(service, service.startDay, 1), findWeeklyDay(service, service.endDay, -1)];
    for (const day of [...addedDays, ...weeklyDays].filter((candidate) => candidate !== null)) {
      firstDay = Math.min(firstDay, day);
      lastDay = Math.max(lastDay, day);
    }
  }
  return firstDay <= lastDay ? { firstDay, lastDay } : null;
}
