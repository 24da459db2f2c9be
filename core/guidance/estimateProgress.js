import { projectOntoLine } from '../geo/line.js';
import { isVehicleExpired } from '../vehicles/rules.js';
import { getLegStart, isProgressAhead } from './progress.js';
import { isRide } from './track.js';

/** The vehicle on the run of `ride`, when its report is current and names its next stop; otherwise null. */
export function findRideVehicle(vehicles, ride, nowMs) {
  const vehicle = vehicles.find(
    ({ tripId, serviceDate, startTime }) =>
      tripId === ride.tripId && serviceDate === ride.serviceDate && startTime === ride.startTime,
  );
  return vehicle && vehicle.nextStopSequence !== null && !isVehicleExpired(vehicle, nowMs) ? vehicle : null;
}

// Both functions below return the offset along the leg: -Infinity before the leg starts and Infinity after it ends.

function getVehicleOffsetMetres({ leg, line, calls }, vehicle) {
  if (vehicle.nextStopSequence <= leg.fromStopSequence) return -Infinity;
  const callIndex = calls.findIndex((call) => call.stopSequence >= vehicle.nextStopSequence);
  if (callIndex === -1) return Infinity;
  const startMetres = calls[callIndex - 1]?.offsetMetres ?? 0;
  return projectOntoLine(line, vehicle, startMetres, calls[callIndex].offsetMetres).offsetMetres;
}

export function getClockOffsetMetres({ leg, calls }, nowMs) {
  const departure = { timeMs: Date.parse(leg.departAt), offsetMetres: 0 };
  if (nowMs < departure.timeMs) return -Infinity;
  const callIndex = calls.findIndex((call) => call.timeMs > nowMs);
  if (callIndex === -1) return Infinity;
  const previous = calls[callIndex - 1] ?? departure;
  const next = calls[callIndex];
  const fraction = (nowMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.offsetMetres + (next.offsetMetres - previous.offsetMetres) * fraction;
}

/**
 * The progress of a rider who follows the plan, from each ride's vehicle or else from the clock, never behind
 * `confirmed`. It stops before the ride that has the `problem`, unless the rider has boarded it.
 * Returns `{ progress, source }`, where `source` is 'vehicle' or 'clock'.
 */
export function estimateProgress({ tracks, problem, confirmed, vehicles, nowMs }) {
  const legs = tracks.map((track) => track.leg);
  for (let legIndex = confirmed.legIndex; legIndex < legs.length; legIndex++) {
    const isBoarded = confirmed.isAboard && legIndex === confirmed.legIndex;
    if (legIndex === problem?.legIndex && !isBoarded) return { progress: getLegStart(legs, legIndex), source: 'clock' };

    const track = tracks[legIndex];
    const vehicle = isRide(track.leg) ? findRideVehicle(vehicles, track.leg, nowMs) : null;
    const offsetMetres = vehicle ? getVehicleOffsetMetres(track, vehicle) : getClockOffsetMetres(track, nowMs);
    if (offsetMetres === Infinity) continue;

    const estimate =
      offsetMetres === -Infinity
        ? getLegStart(legs, legIndex)
        : { legIndex, isAboard: isRide(track.leg), offsetMetres };
    return {
      progress: isProgressAhead(estimate, confirmed) ? estimate : confirmed,
      source: vehicle ? 'vehicle' : 'clock',
    };
  }
  return { progress: getLegStart(legs, legs.length), source: 'clock' };
}
