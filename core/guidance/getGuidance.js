import { DEPARTURE_EXPIRY_MS } from '../departures/rules.js';
import { getDistanceMetres } from '../geo/distance.js';
import { sliceLine } from '../geo/line.js';
import { estimateProgress, findRideVehicle } from './estimateProgress.js';
import { locateRider } from './locateRider.js';
import { getLegStart } from './progress.js';
import { isRide } from './track.js';

// A bus with no live data can be late, so it counts as missed only this long after its timetabled departure.
const UNTRACKED_EXPIRY_MS = 10 * 60_000;
// On a longer last hop, such as a ferry crossing, the alight stage starts this far from the stop.
const ALIGHT_STAGE_METRES = 1500;

function hasRideLeft(ride, vehicles, nowMs) {
  const vehicle = findRideVehicle(vehicles, ride, nowMs);
  if (vehicle && vehicle.nextStopSequence <= ride.fromStopSequence) return false;
  return nowMs - Date.parse(ride.departAt) > (vehicle || ride.live ? DEPARTURE_EXPIRY_MS : UNTRACKED_EXPIRY_MS);
}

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

function getRideStage(rideTracks, { offsetMetres }) {
  const [{ calls }, ...laterTracks] = rideTracks;
  const lastIndex = calls.length - 1;
  const remainingCalls = [
    ...calls.filter((call, index) => call.offsetMetres > offsetMetres || index === lastIndex),
    ...laterTracks.flatMap((track) => track.calls),
  ];
  const alightingCall = remainingCalls[remainingCalls.length - 1];
  const isAlighting = remainingCalls.length === 1 && alightingCall.offsetMetres - offsetMetres <= ALIGHT_STAGE_METRES;
  return {
    stage: isAlighting ? 'alight' : 'ride',
    target: alightingCall.place,
    alightTimeMs: alightingCall.timeMs,
    nextStop: remainingCalls[0].place,
    nextStopTimeMs: remainingCalls[0].timeMs,
    remainingStopCount: remainingCalls.length,
    stopCount: rideTracks.reduce((count, track) => count + track.calls.length, 0),
  };
}

/** Whether the `problem` of a journey option (`{ kind, legIndex }`) still affects a rider at `progress`. */
function isProblemAhead(problem, { legIndex, isAboard }) {
  if (problem.legIndex !== legIndex) return problem.legIndex > legIndex;
  return !isAboard || problem.kind !== 'missed_connection';
}

/**
 * The current stage of a journey, from the rider's `position`, else from `vehicles`, else from `nowMs`.
 * `tracks` comes from `buildTracks`. `confirmed` is the last progress that the rider's position or input established.
 * `problem` is that of the journey option, or null.
 *
 * Returns `{ stage, source, progress }`; `source` is 'rider', 'vehicle' or 'clock'. Every stage but 'arrived' adds
 * `target` (the place to reach or wait at), `ride` (the current or next one, or null), `remainingPoints` (of the
 * current leg), `nextProgress` (the start of the next stage) and `problem`: the option's while it lies ahead,
 * `{ kind: 'missed_ride', legIndex }` when the next ride has left without the rider, or null.
 * - 'walk' adds `remainingMetres`, `remainingSeconds` and `spareSeconds` (null with no ride ahead).
 * - 'wait' adds nothing.
 * - 'ride' and 'alight' add `nextStop`, `nextStopTimeMs`, `remainingStopCount`, `stopCount` and `alightTimeMs`.
 */
export function getGuidance({ tracks, problem, confirmed, position, vehicles, nowMs }) {
  const located = locateRider({ tracks, confirmed, position, nowMs });
  const { progress, source } = located
    ? { progress: located, source: 'rider' }
    : estimateProgress({ tracks, problem, confirmed, vehicles, nowMs });
  const { legIndex, isAboard, offsetMetres } = progress;
  if (legIndex >= tracks.length) return { stage: 'arrived', source, progress };

  const legs = tracks.map(({ leg }) => leg);
  const track = tracks[legIndex];
  const ride = legs.slice(legIndex).find(isRide) ?? null;
  const hasMissedRide = source === 'rider' && !isAboard && ride !== null && hasRideLeft(ride, vehicles, nowMs);
  const missedRide = hasMissedRide ? { kind: 'missed_ride', legIndex: legs.indexOf(ride) } : null;
  const common = {
    source,
    progress,
    ride,
    remainingPoints: sliceLine(track.line, offsetMetres, track.line.lengthMetres),
    problem: problem && isProblemAhead(problem, progress) ? problem : missedRide,
  };

  if (isAboard) {
    const nextLegIndex = findAlightingLegIndex(legs, legIndex) + 1;
    const rideStage = getRideStage(tracks.slice(legIndex, nextLegIndex), progress);
    return { ...common, ...rideStage, nextProgress: getLegStart(legs, nextLegIndex) };
  }
  if (isRide(track.leg)) {
    return { ...common, stage: 'wait', target: ride.from, nextProgress: { ...progress, isAboard: true } };
  }
  const walkStage = getWalkStage(track, progress, { ride, riderPosition: located ? position : null, nowMs });
  return { ...common, ...walkStage, nextProgress: getLegStart(legs, legIndex + 1) };
}
