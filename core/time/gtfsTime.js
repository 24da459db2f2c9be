// An import parses millions of times, so these functions use no regular expression and allocate nothing.
const ZERO_CODE = '0'.charCodeAt(0);
const MAX_HOUR_DIGITS = 3;

/** Returns NaN unless every character from `start` up to `end` is a digit. */
function parseDigits(text, start, end) {
  let value = 0;
  for (let index = start; index < end; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (!(digit >= 0 && digit <= 9)) return NaN;
    value = value * 10 + digit;
  }
  return value;
}

/** Parses `:00` to `:59` at `colonIndex`, or returns NaN. */
function parseSexagesimal(text, colonIndex) {
  const value = parseDigits(text, colonIndex + 1, colonIndex + 3);
  return text[colonIndex] === ':' && value < 60 ? value : NaN;
}

/** Parses `H:MM:SS` or `H:MM` into seconds from the start of the service day. Returns null for anything else. */
export function parseGtfsTime(text) {
  const hourLength = text?.indexOf(':') ?? -1;
  if (hourLength < 1 || hourLength > MAX_HOUR_DIGITS || text.length > hourLength + ':MM:SS'.length) return null;
  const minutesEnd = hourLength + ':MM'.length;
  const seconds = text.length > minutesEnd ? parseSexagesimal(text, minutesEnd) : 0;
  const totalSeconds = parseDigits(text, 0, hourLength) * 3600 + parseSexagesimal(text, hourLength) * 60 + seconds;
  return Number.isNaN(totalSeconds) ? null : totalSeconds;
}

/** Formats as `HH:MM:SS`; the hour may exceed 23. */
export function formatGtfsTime(seconds) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
