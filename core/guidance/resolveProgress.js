import { projectOntoLine } from '../geo/line.js';
import { estimateProgress, findRideVehicle } from './estimateProgress.js';
import { isOnDetour, isPositionUsable, locateRider } from './locateRider.js';
import { getLegStart, isProgressAhead } from './progress.js';
import { getRiderDelayMs, isBoardingPlausible, isInVehicleRange } from './runRules.js';

// A bus within this distance of its planned line can be on a diversion.
const DIVERSION_METRES = 1500;
const LINE_END_METRES = 30;

/** Whether a rider who is off the line of the ride `legIndex` can be on its bus. */
function canBeAboard(legIndex, situation) {
  const { tracks, confirmed, position, vehicles, nowMs } = situation;
  const track = tracks[legIndex];
  if (isInVehicleRange(track.leg, situation)) return true;
  const { distanceMetres, offsetMetres } = projectOntoLine(track.line, position);
  if (distanceMetres > DIVERSION_METRES) return false;
  if (confirmed.isAboard && confirmed.legIndex === legIndex) return true;
  return !findRideVehicle(vehicles, track.leg, nowMs) && isBoardingPlausible(track, offsetMetres, situation);
}

/** Whether the ride's vehicle, or without one the rider, is beyond the alighting stop. */
function isPastAlightingStop({ leg, line }, { position, vehicles, nowMs }) {
  const vehicle = findRideVehicle(vehicles, leg, nowMs);
  if (vehicle) return vehicle.nextStopSequence > leg.toStopSequence;
  const remainingMetres = line.lengthMetres - projectOntoLine(line, position).offsetMetres;
  return nowMs > Date.parse(leg.arriveAt) && remainingMetres <= LINE_END_METRES;
}

/** The `estimateProgress` result, short of arrival, or null when the rider's position contradicts it. */
function findConsistentEstimate(situation) {
  const { tracks, confirmed, position } = situation;
  const estimate = estimateProgress(situation);
  const legs = tracks.map((track) => track.leg);
  const progress = estimate.progress.legIndex < legs.length ? estimate.progress : getLegStart(legs, legs.length - 1);
  if (isProgressAhead(confirmed, progress)) return null;
  const isConsistent = progress.isAboard
    ? canBeAboard(progress.legIndex, situation)
    : isOnDetour(tracks[progress.legIndex], progress, position);
  return isConsistent ? { ...estimate, progress } : null;
}

function resolveFromPosition(situation) {
  const { tracks, confirmed, position, problemPosition } = situation;
  const defaults = { source: 'rider', position, isOffRoute: false, delayMs: 0 };
  const located = locateRider(situation);
  if (located) {
    const delayMs = located.isAboard ? getRiderDelayMs(tracks[located.legIndex], located.offsetMetres, situation) : 0;
    return { ...defaults, progress: located, delayMs };
  }
  // An estimate assumes that the rider follows the plan, which an earlier problem disproves.
  const estimate = problemPosition ? null : findConsistentEstimate(situation);
  if (estimate) return { ...defaults, ...estimate };

  const { legIndex, isAboard } = confirmed;
  const isDiverted = isAboard && canBeAboard(legIndex, situation) && !isPastAlightingStop(tracks[legIndex], situation);
  return { ...defaults, progress: confirmed, isOffRoute: !isDiverted };
}

/**
 * The `{ progress, source, position, isOffRoute, delayMs }` of `getGuidance`, for its argument `situation`. A usable
 * position that fits neither the journey nor the estimate holds the progress at `confirmed`.
 */
export function resolveProgress(situation) {
  const { tracks, confirmed, position, problemPosition, nowMs } = situation;
  if (confirmed.legIndex < tracks.length) {
    if (isPositionUsable(position, nowMs)) return resolveFromPosition(situation);
    if (problemPosition)
      return { ...resolveFromPosition({ ...situation, position: problemPosition }), source: 'lastKnown' };
  }
  return { ...estimateProgress(situation), position: null, isOffRoute: false, delayMs: 0 };
}
