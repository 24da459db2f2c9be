import { getDistanceMetres } from '../geo/distance.js';
import { getLegStart } from './progress.js';
import { isRide, projectOntoFirstPass } from './track.js';

const MAX_POSITION_AGE_MS = 60_000;
const MAX_POSITION_ERROR_METRES = 100;
const CORRIDOR_METRES = 50;
const ARRIVAL_RADIUS_METRES = 30;
// A rider on foot within this distance of the planned line is taking another street, not another journey.
const DETOUR_METRES = 400;
const BOARDING_METRES = 80;
const EARLY_DEPARTURE_MS = 120_000;

function isPositionUsable(position, nowMs) {
  if (!position) return false;
  return nowMs - position.timeMs <= MAX_POSITION_AGE_MS && (position.accuracyMetres ?? 0) <= MAX_POSITION_ERROR_METRES;
}

function isDepartureDue(leg, nowMs) {
  return nowMs >= Date.parse(leg.departAt) - EARLY_DEPARTURE_MS;
}

/** The progress within one leg, from `start` onwards, or null when `position` is not on that leg. */
function locateOnLeg(tracks, start, position, nowMs) {
  const { leg, line } = tracks[start.legIndex];
  const toleranceMetres = CORRIDOR_METRES + (position.accuracyMetres ?? 0);
  const projection = projectOntoFirstPass(line, position, start.offsetMetres, toleranceMetres);
  if (!projection) return null;

  const { offsetMetres } = projection;
  if (isRide(leg) && !start.isAboard) {
    const minOffsetMetres = isDepartureDue(leg, nowMs) ? Math.min(BOARDING_METRES, line.lengthMetres) : DETOUR_METRES;
    if (offsetMetres < minOffsetMetres) return offsetMetres <= ARRIVAL_RADIUS_METRES ? start : null;
  }
  if (line.lengthMetres - offsetMetres <= ARRIVAL_RADIUS_METRES) {
    const legs = tracks.map((track) => track.leg);
    return getLegStart(legs, start.legIndex + 1);
  }
  return { legIndex: start.legIndex, isAboard: isRide(leg), offsetMetres };
}

/** Searches the legs after `legIndex`. Beyond a ride, a leg must be due, because legs can share a street. */
function locateOnLaterLeg(tracks, { legIndex }, position, nowMs) {
  const legs = tracks.map((track) => track.leg);
  for (let index = legIndex + 1; index < legs.length; index++) {
    if (legs.slice(legIndex, index).some(isRide) && !isDepartureDue(legs[index], nowMs)) return null;
    const progress = locateOnLeg(tracks, getLegStart(legs, index), position, nowMs);
    if (progress) return progress;
  }
  return null;
}

function isOnDetour({ leg, line }, progress, position) {
  if (progress.isAboard) return false;
  if (isRide(leg)) return getDistanceMetres(position, leg.from) <= DETOUR_METRES;
  return projectOntoFirstPass(line, position, 0, DETOUR_METRES) !== null;
}

/**
 * The progress that the rider's `position` (`{ lat, lon, accuracyMetres, timeMs }`) shows, never behind `confirmed`.
 * Returns null when the position is absent, stale, inaccurate or away from the journey.
 */
export function locateRider({ tracks, confirmed, position, nowMs }) {
  if (confirmed.legIndex >= tracks.length || !isPositionUsable(position, nowMs)) return null;
  const progress =
    locateOnLeg(tracks, confirmed, position, nowMs) ?? locateOnLaterLeg(tracks, confirmed, position, nowMs);
  if (progress) return progress;
  return isOnDetour(tracks[confirmed.legIndex], confirmed, position) ? confirmed : null;
}
