// An option's id holds all that is needed to evaluate it again, so the server keeps no state.
//
//   rides      `tripId,serviceDate,startTime,fromStopSequence,toStopSequence[,aboard]`, joined by `;`
//   walk-only  `walk,departMs`
import { parseIsoDate } from '../../time/serviceDay.js';

/** Five boardings, each with a chain of runs on which the rider stays aboard. */
const MAX_RIDES = 50;
const WALK_PATTERN = /^walk,(\d{1,14})$/;
const RIDE_PATTERN = /^([^,]+),(\d{4}-\d\d-\d\d),(\d{2,3}:\d\d:\d\d)?,(\d{1,10}),(\d{1,10})(,aboard)?$/;

function escapeTripId(tripId) {
  return /[%,;]/.test(tripId) ? tripId.replace(/[%,;]/g, encodeURIComponent) : tripId;
}

function unescapeTripId(text) {
  return text.replace(/%(?:25|2C|3B)/g, decodeURIComponent);
}

export function formatWalkJourneyId(departMs) {
  return `walk,${departMs}`;
}

export function formatRideJourneyId(rideLegs) {
  return rideLegs
    .map(({ tripId, serviceDate, startTime, fromStopSequence, toStopSequence, staysAboard }) => {
      const text = `${escapeTripId(tripId)},${serviceDate},${startTime ?? ''},${fromStopSequence},${toStopSequence}`;
      return staysAboard ? `${text},aboard` : text;
    })
    .join(';');
}

function parseRide(text) {
  const match = RIDE_PATTERN.exec(text);
  if (!match || parseIsoDate(match[2]) === null) return null;
  return {
    tripId: unescapeTripId(match[1]),
    serviceDate: match[2],
    startTime: match[3] ?? null,
    fromStopSequence: Number(match[4]),
    toStopSequence: Number(match[5]),
    staysAboard: match[6] !== undefined,
  };
}

/** Returns `{ walkDepartMs }` or `{ rides }`, or null when `id` is malformed. */
export function parseJourneyId(id) {
  const walkMatch = WALK_PATTERN.exec(id);
  if (walkMatch) return { walkDepartMs: Number(walkMatch[1]) };

  const rideTexts = id.split(';');
  if (rideTexts.length > MAX_RIDES) return null;
  const rides = rideTexts.map(parseRide);
  return rides.includes(null) || rides[0].staysAboard ? null : { rides };
}
