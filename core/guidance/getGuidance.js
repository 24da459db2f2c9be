import { getDistanceMetres } from '../geo/distance.js';
import { sliceLine } from '../geo/line.js';
import { findProblem } from './findProblem.js';
import { getLegStart } from './progress.js';
import { resolveProgress } from './resolveProgress.js';
import { isRide } from './track.js';

// On a longer last hop, such as a ferry crossing, the alight stage starts this far from the stop.
const ALIGHT_STAGE_METRES = 1500;

function getWalkStage({ leg, line }, { offsetMetres }, { ride, riderPosition, nowMs }) {
  const directMetres = riderPosition ? getDistanceMetres(riderPosition, leg.to) : 0;
  const lineMetres = Math.max(line.lengthMetres - offsetMetres, directMetres);
  const remainingFraction = line.lengthMetres > 0 ? lineMetres / line.lengthMetres : 0;
  const remainingSeconds = (remainingFraction * (Date.parse(leg.arriveAt) - Date.parse(leg.departAt))) / 1000;
  return {
    stage: 'walk',
    target: leg.to,
    remainingMetres: Math.round(remainingFraction * leg.metres),
    remainingSeconds: Math.round(remainingSeconds),
    spareSeconds: ride ? Math.round((Date.parse(ride.departAt) - nowMs) / 1000 - remainingSeconds) : null,
  };
}

/** The index of the leg at whose end the rider of `legs[legIndex]` alights. */
function findAlightingLegIndex(legs, legIndex) {
  let index = legIndex;
  while (legs[index + 1]?.staysAboard) index++;
  return index;
}

function getRideStage(rideTracks, { offsetMetres }, { delayMs, canAlight }) {
  const [{ calls }, ...laterTracks] = rideTracks;
  const lastIndex = calls.length - 1;
  const remainingCalls = [
    ...calls.filter((call, index) => call.offsetMetres > offsetMetres || index === lastIndex),
    ...laterTracks.flatMap((track) => track.calls),
  ];
  const alightingCall = remainingCalls[remainingCalls.length - 1];
  const isAlighting = remainingCalls.length === 1 && alightingCall.offsetMetres - offsetMetres <= ALIGHT_STAGE_METRES;
  return {
    stage: isAlighting && canAlight ? 'alight' : 'ride',
    target: alightingCall.place,
    alightTimeMs: alightingCall.timeMs + delayMs,
    nextStop: remainingCalls[0].place,
    nextStopTimeMs: remainingCalls[0].timeMs + delayMs,
    remainingStopCount: remainingCalls.length,
    stopCount: rideTracks.reduce((count, track) => count + track.calls.length, 0),
  };
}

function getStage({ progress, position, isOffRoute, delayMs }, { tracks, nowMs }) {
  const { legIndex, isAboard, offsetMetres } = progress;
  const legs = tracks.map(({ leg }) => leg);
  const track = tracks[legIndex];
  const ride = legs.slice(legIndex).find(isRide) ?? null;
  const common = { ride, remainingPoints: sliceLine(track.line, offsetMetres, track.line.lengthMetres) };

  if (isAboard) {
    const nextLegIndex = findAlightingLegIndex(legs, legIndex) + 1;
    const isTargetSkipped = Boolean(legs[nextLegIndex - 1].skipsAlighting);
    const canAlight = !isTargetSkipped && !isOffRoute;
    const rideStage = getRideStage(tracks.slice(legIndex, nextLegIndex), progress, { delayMs, canAlight });
    return { ...common, ...rideStage, isTargetSkipped, nextProgress: getLegStart(legs, nextLegIndex) };
  }
  if (isRide(track.leg)) {
    return { ...common, stage: 'wait', target: ride.from, nextProgress: { ...progress, isAboard: true } };
  }
  const walkStage = getWalkStage(track, progress, { ride, riderPosition: position, nowMs });
  return { ...common, ...walkStage, nextProgress: getLegStart(legs, legIndex + 1) };
}

/**
 * The current stage of a journey. `situation` is `{ tracks, problem, confirmed, position, problemPosition, vehicles,
 * nowMs }`. `tracks` comes from `buildTracks`, and `problem` is that of the journey option, or null. `confirmed` is the
 * last progress that the rider's position or input established. `position` is `{ lat, lon, accuracyMetres, timeMs }`
 * or null. `problemPosition` is that of an earlier result, and replaces a `position` that is not usable.
 *
 * Returns `{ stage, progress, source, position, isOffRoute, delayMs }`. `source` is 'rider', 'lastKnown', 'vehicle' or
 * 'clock', and `position` is the one used, or null. `delayMs` is how far a rider on board is behind the ride's times.
 * Every stage but 'arrived' adds `target` (the place to reach or wait at), `ride` (the current or next one, or null),
 * `remainingPoints` (of the current leg), `nextProgress` (the start of the next stage), `problem` and `problemPosition`.
 * `problem` is null, the option's while it lies ahead, or one that the position shows: 'missed_ride',
 * 'missed_connection' or 'off_route'. `problemPosition` is the position while it shows a problem, otherwise null.
 * - 'walk' adds `remainingMetres`, `remainingSeconds` and `spareSeconds` (null with no ride ahead).
 * - 'wait' adds nothing.
 * - 'ride' and 'alight' add `nextStop`, `remainingStopCount`, `stopCount`, `isTargetSkipped`, and `nextStopTimeMs` and
 *   `alightTimeMs`, which include `delayMs`.
 */
export function getGuidance(situation) {
  const resolved = resolveProgress(situation);
  if (resolved.progress.legIndex >= situation.tracks.length) return { ...resolved, stage: 'arrived' };
  const guidance = { ...resolved, ...getStage(resolved, situation) };
  return { ...guidance, ...findProblem(guidance, situation) };
}
