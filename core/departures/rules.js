// Display rules that the server and the app share. A departure here is `{ scheduledAt, expectedAt }` in ISO 8601.

/** A row stays on a board for this long after its time. */
export const DEPARTURE_EXPIRY_MS = 60_000;

const MS_PER_MINUTE = 60_000;
const ON_TIME_TOLERANCE_MS = 60_000;

export function getDepartureTimeMs({ scheduledAt, expectedAt }) {
  return Date.parse(expectedAt ?? scheduledAt);
}

/** Whole minutes, rounded up. A result of 0 or less is shown as "Due". */
export function getMinutesUntil(departure, nowMs) {
  return Math.ceil((getDepartureTimeMs(departure) - nowMs) / MS_PER_MINUTE);
}

export function isDepartureExpired(departure, nowMs) {
  return nowMs - getDepartureTimeMs(departure) > DEPARTURE_EXPIRY_MS;
}

/** Returns `{ kind, minutes }`. `kind` is scheduled, onTime, late or early; `minutes` is 0 unless late or early. */
export function getPunctuality({ scheduledAt, expectedAt }) {
  if (!expectedAt) return { kind: 'scheduled', minutes: 0 };
  const delayMs = Date.parse(expectedAt) - Date.parse(scheduledAt);
  if (Math.abs(delayMs) <= ON_TIME_TOLERANCE_MS) return { kind: 'onTime', minutes: 0 };
  return { kind: delayMs > 0 ? 'late' : 'early', minutes: Math.round(Math.abs(delayMs) / MS_PER_MINUTE) };
}
