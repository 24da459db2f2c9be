import { getLocalDay } from '@waslet/core/time/serviceDay.js';
import { getWallClock } from '@waslet/core/time/zone.js';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { mt } from 'date-fns/locale/mt';

const DATE_LOCALES = { en: enGB, mt };
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const toEpochMs = (time) => new Date(time).getTime();
const padToTwoDigits = (value) => String(value).padStart(2, '0');

/** Formatters in `timeZone`, whatever the phone's zone. Each `time` is an ISO string or epoch milliseconds. */
export function createTimeFormat({ timeZone, language, clock, t }) {
  /** "08:05" */
  function formatClock(time) {
    const { hour, minute } = getWallClock(timeZone, toEpochMs(time));
    return `${padToTwoDigits(hour)}:${padToTwoDigits(minute)}`;
  }

  /** `pattern` is a date-fns pattern of date fields only: the phone's own zone may lack the network's hour. */
  function formatWithPattern(time, pattern) {
    const { year, month, day } = getWallClock(timeZone, toEpochMs(time));
    return format(new Date(year, month - 1, day, 12), pattern, { locale: DATE_LOCALES[language] });
  }

  /** Calendar days from today: 0 is today, 1 is tomorrow. */
  function getDayOffset(time) {
    return getLocalDay(timeZone, toEpochMs(time)) - getLocalDay(timeZone, clock.getTimeMs());
  }

  /** "Today", "Tomorrow", "Yesterday", "Wed 13 Jan", or "13 Jan 2026" in another year. */
  function formatDay(time) {
    const relativeDayKey = RELATIVE_DAY_KEYS[getDayOffset(time)];
    if (relativeDayKey) return t(relativeDayKey);
    const isThisYear = getWallClock(timeZone, toEpochMs(time)).year === getWallClock(timeZone, clock.getTimeMs()).year;
    return formatWithPattern(time, isThisYear ? 'EEE d MMM' : 'd MMM yyyy');
  }

  /** "Tomorrow, 08:05" */
  function formatDateTime(time) {
    return `${formatDay(time)}, ${formatClock(time)}`;
  }

  return {
    timeZone,
    formatClock,
    formatWithPattern,
    getDayOffset,
    formatDay,
    formatDateTime,
  };
}
