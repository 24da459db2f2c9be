import { getCalendarDay } from '../time/serviceDay.js';

const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MIDNIGHT_SUFFIX = /[T ]0?0:00(:00(\.0+)?)?Z?$/;
const UNAMBIGUOUS_FORMATS = [
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})(?:\.00?)?$/,
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<day>\d{1,2})[- ](?<month>[a-z]{3,9})[- ](?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,9}) (?<day>\d{1,2}),? (?<year>\d{4})$/i,
];
const YEAR_LAST_FORMAT = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})$/;

function parseMonth(text) {
  return Number(text) || MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}

/** Every day that `text` can denote: none when it is no date, and two when it is ambiguous, as 01/02/2027 is. */
export function parseDateCandidates(text) {
  const dateText = text.replace(MIDNIGHT_SUFFIX, '');
  for (const format of UNAMBIGUOUS_FORMATS) {
    const fields = format.exec(dateText)?.groups;
    if (!fields) continue;
    const day = getCalendarDay(Number(fields.year), parseMonth(fields.month), Number(fields.day));
    return day === null ? [] : [day];
  }
  const match = YEAR_LAST_FORMAT.exec(dateText);
  if (!match) return [];
  const [first, second, year] = match.slice(1).map(Number);
  const days = new Set([getCalendarDay(year, second, first), getCalendarDay(year, first, second)]);
  return [...days].filter((day) => day !== null);
}
