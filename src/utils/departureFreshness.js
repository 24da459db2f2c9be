import { getDepartureTimeMs, isDepartureExpired } from '@waslet/core/departures/rules.js';
import { DEPARTURE_POLL_INTERVAL_MS } from '../config/refreshIntervals';

/** An older answer has missed a refresh, for example while the app was in the background. */
const LIVE_ANSWER_MAX_AGE_MS = 2 * DEPARTURE_POLL_INTERVAL_MS;

/** `answeredAt` is the `now` field of an API answer. */
export function isAnswerStale(answeredAt, nowMs) {
  return nowMs - Date.parse(answeredAt) > LIVE_ANSWER_MAX_AGE_MS;
}

/** Removes the prediction and the occupancy. A cancellation stays, because it does not become wrong with age. */
export function removeLiveData(departure) {
  return { ...departure, expectedAt: null, live: false, occupancy: null, isUntracked: false };
}

export function compareDepartureTimes(first, second) {
  return getDepartureTimeMs(first) - getDepartureTimeMs(second);
}

/** The departures to show at `nowMs`: none that has left, and none live once the answer is stale. */
export function getCurrentDepartures(departures, { answeredAt, nowMs }) {
  const trustedDepartures = isAnswerStale(answeredAt, nowMs)
    ? departures.map(removeLiveData).sort(compareDepartureTimes)
    : departures;
  return trustedDepartures.filter((departure) => !isDepartureExpired(departure, nowMs));
}
