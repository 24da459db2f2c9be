// A favourite is `{ id, kind, refId, label, code, lat, lon, notify, createdAt }`. `code` is a stop's code or a route's
// number. firestore.rules enforces the same key and limits.
export const MAX_FAVOURITE_COUNT = 50;

const MAX_TEXT_LENGTH = 200;
const COORDINATE_SCALE = 10_000;

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);
const roundCoordinate = (degrees) => scaleCoordinate(degrees) / COORDINATE_SCALE;

/** Truncates to MAX_TEXT_LENGTH UTF-16 units without splitting a surrogate pair. */
const truncateText = (text) => text.slice(0, MAX_TEXT_LENGTH).replace(/[\uD800-\uDBFF]$/, '');

/** The fields that identify and name `subject`: an API stop, an API route, or a place's `{ name, lat, lon }`. */
export function describeSubject(kind, subject) {
  if (kind === 'place') {
    const point = { lat: roundCoordinate(subject.lat), lon: roundCoordinate(subject.lon) };
    return { kind, refId: null, label: truncateText(subject.name), code: null, ...point };
  }
  const isStop = kind === 'stop';
  const code = isStop ? subject.code : subject.shortName;
  return {
    kind,
    refId: subject.id,
    label: truncateText(isStop ? subject.name : subject.longName || subject.shortName),
    code: code ? truncateText(code) : null,
    lat: isStop ? subject.lat : null,
    lon: isStop ? subject.lon : null,
  };
}

/** What makes a favourite distinct: its kind with its `refId`, or a place's coordinates to four decimals. */
export function getFavouriteKey({ kind, refId, lat, lon }) {
  return kind === 'place' ? `place:${scaleCoordinate(lat)},${scaleCoordinate(lon)}` : `${kind}:${refId}`;
}
