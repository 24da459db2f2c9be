// An answer holds hundreds of instants, nearly all of them whole seconds within the same hour as the one before.
// Reusing the text of that hour is several times faster than calling toISOString for each.

const MS_PER_HOUR = 3_600_000;
const SUFFIX_LENGTH = 'mm:ss.000Z'.length;
const TWO_DIGITS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

let cachedHour = NaN;
let cachedHourPrefix = '';

/** Equals `new Date(timeMs).toISOString()`. */
export function formatInstant(timeMs) {
  if (timeMs % 1000 !== 0) return new Date(timeMs).toISOString();
  const hour = Math.floor(timeMs / MS_PER_HOUR);
  if (hour !== cachedHour) {
    cachedHour = hour;
    cachedHourPrefix = new Date(timeMs).toISOString().slice(0, -SUFFIX_LENGTH);
  }
  const seconds = (timeMs - hour * MS_PER_HOUR) / 1000;
  return cachedHourPrefix + `${TWO_DIGITS[Math.floor(seconds / 60)]}:${TWO_DIGITS[seconds % 60]}.000Z`;
}
