// An answer holds hundreds of instants, nearly all of them whole seconds on the same UTC date as the one before.
// Reusing the text of that date is several times faster than calling toISOString for each.
import { MS_PER_DAY } from './serviceDay.js';

const SUFFIX_LENGTH = 'hh:mm:ss.000Z'.length;
const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
const SECOND_SUFFIXES = TWO_DIGITS.map((digits) => `:${digits}.000Z`);

let cachedDay = NaN;
let cachedDayPrefix = '';

/** Equals `new Date(timeMs).toISOString()`. */
export function formatInstant(timeMs) {
  if (timeMs % 1000 !== 0) return new Date(timeMs).toISOString();
  const day = Math.floor(timeMs / MS_PER_DAY);
  if (day !== cachedDay) {
    cachedDayPrefix = new Date(timeMs).toISOString().slice(0, -SUFFIX_LENGTH);
    cachedDay = day;
  }
  const seconds = (timeMs - day * MS_PER_DAY) / 1000;
  const clockText = `${TWO_DIGITS[Math.floor(seconds / 3600)]}:${TWO_DIGITS[Math.floor(seconds / 60) % 60]}`;
  return cachedDayPrefix + clockText + SECOND_SUFFIXES[seconds % 60];
}
