const GTFS_TIME = /^\d{1,3}:[0-5]\d(?::[0-5]\d)?$/;
const ZERO_CODE = '0'.charCodeAt(0);

/** Unlike `Number(text.slice(start, end))`, it allocates nothing; an import parses millions of times. */
function parseDigits(text, start, end) {
  let value = 0;
  for (let index = start; index < end; index++) value = value * 10 + text.charCodeAt(index) - ZERO_CODE;
  return value;
}

/** Parses `H:MM:SS` or `H:MM` into seconds from the start of the service day. Returns null for any other text. */
export function parseGtfsTime(text) {
  if (!GTFS_TIME.test(text)) return null;
  const colonIndex = text.indexOf(':');
  const hours = parseDigits(text, 0, colonIndex);
  const minutes = parseDigits(text, colonIndex + 1, colonIndex + 3);
  return hours * 3600 + minutes * 60 + parseDigits(text, colonIndex + 4, text.length);
}

/** Formats as `HH:MM:SS`; the hour may exceed 23. */
export function formatGtfsTime(seconds) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
