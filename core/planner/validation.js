// Request rules that the form and the server share. Each function returns an error code, or null for valid input.
import { getDistanceMetres } from '../geo/distance.js';

const MIN_END_DISTANCE_METRES = 100;
const MAX_PAST_MS = 60_000;

export function validateJourneyEnds(from, to) {
  return getDistanceMetres(from, to) < MIN_END_DISTANCE_METRES ? 'ends_too_close' : null;
}

export function validateJourneyTime(timeMs, nowMs) {
  return nowMs - timeMs > MAX_PAST_MS ? 'time_in_past' : null;
}
