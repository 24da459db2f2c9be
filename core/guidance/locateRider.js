import { getDistanceMetres } from '../geo/distance.js';
import { getLegStart } from './progress.js';
import { isBoardingPlausible } from './runRules.js';
import { isRide, projectOntoFirstPass } from './track.js';

const MAX_POSITION_AGE_MS = 60_000;
const MAX_POSITION_ERROR_METRES = 100;
const CORRIDOR_METRES = 50;
const ARRIVAL_RADIUS_METRES = 30;
// A rider on foot within this distance of the planned line is taking another street, not another journey.
const DETOUR_METRES = 400;
const BOARDING_METRES = 80;
const EARLY_DEPARTURE_MS = 120_000;

export function isPositionUsable(position, nowMs) {
  if (!position) return false;
  return nowMs - position.timeMs <= MAX_POSITION_AGE_MS && (position.accuracyMetres ?? 0) <= MAX_POSITION_ERROR_METRES;
}

function isDepartureDue(leg, nowMs) {
  return nowMs >= Date.parse(leg.departAt) - EARLY_DEPARTURE_MS;
}

/** The progress within one leg, from `start` onwards, or null when the rider is not on that leg. */
function locateOnLeg(start, situation) {
  const { tracks, position, nowMs } = situation;
  const { leg, line } = tracks[start.legIndex];
  const toleranceMetres = CORRIDOR_METRES + (position.accuracyMetres ?? 0);
  const projection = projectOntoFirstPass(line, position, start.offsetMetres, toleranceMetres);
  if (!projection) return null;

  const { offsetMetres } = projection;
  if (isRide(leg) && !start.isAboard) {
    const minOffsetMetres = isDepartureDue(leg, nowMs) ? Math.min(BOARDING_METRES, line.lengthMetres) : DETOUR_METRES;
    if (offsetMetres < minOffsetMetres) return offsetMetres <= ARRIVAL_RADIUS_METRES ? start : null;
    if (!isBoardingPlausible(tracks[start.legIndex], offsetMetres, situation)) return null;
  }
  if (line.lengthMetres - offsetMetres <= ARRIVAL_RADIUS_METRES) {
    const legs = tracks.map((track) => track.leg);
    return getLegStart(legs, start.legIndex + 1);
  }
  return { legIndex: start.legIndex, isAboard: isRide(leg), offsetMetres };
}

/** Searches the legs after `legIndex`. Beyond a ride, a leg must be due, because legs can share a street. */
function locateOnLaterLeg({ legIndex }, situation) {
  const { tracks, nowMs } = situation;
  const legs = tracks.map((track) => track.leg);
  for (let index = legIndex + 1; index < legs.length; index++) {
    if (legs.slice(legIndex, index).some(isRide) && !isDepartureDue(legs[index], nowMs)) return null;
    const progress = locateOnLeg(getLegStart(legs, index), situation);
    if (progress) return progress;
  }
  return null;
}

/** Whether a rider on foot at `position` is near enough to the leg of `progress` to be following it. */
export function isOnDetour({ leg, line }, progress, position) {
  if (progress.isAboard) return false;
  if (isRide(leg)) return getDistanceMetres(position, leg.from) <= DETOUR_METRES;
  return projectOntoFirstPass(line, position, 0, DETOUR_METRES) !== null;
}

/**
 * The progress that the usable `position` of `situation` (the argument of `getGuidance`) shows, never behind
 * `confirmed`. Returns null when the position is away from the journey.
 */
export function locateRider(situation) {
  const { tracks, confirmed, position } = situation;
  const progress = locateOnLeg(confirmed, situation) ?? locateOnLaterLeg(confirmed, situation);
  if (progress) return progress;
  return isOnDetour(tracks[confirmed.legIndex], confirmed, position) ? confirmed : null;
}
