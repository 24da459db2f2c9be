import { getEpochMs, getWallClock } from '../time/zone.js';
import { hasJourneyBetween } from './rideSearch.js';

const EVENING_START_HOUR = 16;
const NIGHT_END_HOUR = 4;
/** A service that runs through the night has shorter gaps than this, and so no last journey. */
const MIN_NIGHT_GAP_MS = 2 * 3_600_000;

/** Returns the end of the night that `timeMs` falls in, or null in the daytime. */
function getNightEndMs(timeZone, timeMs) {
  const { year, month, day, hour } = getWallClock(timeZone, timeMs);
  if (hour >= NIGHT_END_HOUR && hour < EVENING_START_HOUR) return null;
  return getEpochMs(timeZone, { year, month, day: hour < NIGHT_END_HOUR ? day : day + 1, hour: NIGHT_END_HOUR });
}

/**
 * Whether a rider who misses `option`, one of the ride `options` of `query`, cannot arrive until the morning. `journey`
 * is the search result that `option` describes.
 */
export function isLastOfNight(timeZone, query, { option, journey }, options) {
  const departMs = Date.parse(option.departAt);
  const arriveMs = Date.parse(option.arriveAt);
  const nightEndMs = getNightEndMs(timeZone, departMs);
  if (nightEndMs === null || arriveMs > nightEndMs) return false;

  const morningMs = Math.max(nightEndMs, arriveMs + MIN_NIGHT_GAP_MS);
  const hasLaterOption = options.some(
    (other) => other.departAt > option.departAt && Date.parse(other.arriveAt) <= morningMs,
  );
  return !hasLaterOption && !hasJourneyBetween(query, departMs + 1000, morningMs, journey);
}
