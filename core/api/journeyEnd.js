// The text forms of points and journey ends, shared by API paths and the app's links.
const STOP_PREFIX = 'stop:';
const DECIMAL_PATTERN = /^ *-?(\d+(\.\d*)?|\.\d+)(e-?\d+)? *$/;
// Six decimal places are about 0.1 m.
const COORDINATE_DECIMALS = 6;

/** Parses `LAT,LON`. Returns null when the text is malformed or a coordinate is out of range. */
export function parsePoint(text) {
  const fields = text.split(',');
  if (fields.length !== 2 || !fields.every((field) => DECIMAL_PATTERN.test(field))) return null;
  const [lat, lon] = fields.map(Number);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export function formatPoint({ lat, lon }) {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS))).join(',');
}

/** Parses `LAT,LON` to `{ lat, lon }` and `stop:ID` to `{ stopId }`. Returns null for any other text. */
export function parseJourneyEnd(text) {
  if (!text.startsWith(STOP_PREFIX)) return parsePoint(text);
  const stopId = text.slice(STOP_PREFIX.length);
  return stopId ? { stopId } : null;
}

/** Formats a point or an object with `stopId`. Text is returned unchanged. */
export function formatJourneyEnd(end) {
  if (typeof end === 'string') return end;
  return end.stopId ? STOP_PREFIX + end.stopId : formatPoint(end);
}
