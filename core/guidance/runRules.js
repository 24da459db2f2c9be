// Compares the rider's position with the run of a ride. `situation` is the argument of `getGuidance`.
import { DEPARTURE_EXPIRY_MS } from '../departures/rules.js';
import { getDistanceMetres } from '../geo/distance.js';
import { isPositionExpired } from '../vehicles/rules.js';
import { findRideVehicle, getClockOffsetMetres } from './estimateProgress.js';

const MS_PER_MINUTE = 60_000;
// A bus with no live data can be late, so it counts as missed only this long after its timetabled departure.
const UNTRACKED_EXPIRY_MS = 10 * MS_PER_MINUTE;
const VEHICLE_RADIUS_METRES = 100;
const MAX_VEHICLE_METRES_PER_SECOND = 20;
const MAX_FOOT_METRES_PER_SECOND = 3;
// Two positions closer than this, after their errors, show no speed.
const MIN_SPEED_SAMPLE_METRES = 100;
// A stop closer than this can be the one at which the bus is waiting for its departure time.
const DWELL_METRES = 100;
const MIN_DELAY_MINUTES = 2;

/** How long after its expected time the run of `ride` can still come. */
export function getExpiryMs(ride, { vehicles, nowMs }) {
  return ride.live || findRideVehicle(vehicles, ride, nowMs) ? DEPARTURE_EXPIRY_MS : UNTRACKED_EXPIRY_MS;
}

/** Whether the run of `ride` had left its boarding stop at the time of the position, with no vehicle beside the rider. */
export function hasRideLeft(ride, situation) {
  const { position, vehicles, nowMs } = situation;
  const vehicle = findRideVehicle(vehicles, ride, nowMs);
  if (vehicle && vehicle.nextStopSequence <= ride.fromStopSequence) return false;
  if (vehicle && getDistanceMetres(position, vehicle) <= VEHICLE_RADIUS_METRES) return false;
  return position.timeMs - Date.parse(ride.departAt) > getExpiryMs(ride, situation);
}

/** Whether the vehicle of `ride` can have reached the rider's position since its last report. */
export function isInVehicleRange(ride, { position, vehicles, nowMs }) {
  const vehicle = findRideVehicle(vehicles, ride, nowMs);
  if (!vehicle || isPositionExpired(position.timeMs, nowMs)) return false;
  const ageSeconds = Math.abs(position.timeMs - Date.parse(vehicle.updatedAt)) / 1000;
  return getDistanceMetres(position, vehicle) <= VEHICLE_RADIUS_METRES + ageSeconds * MAX_VEHICLE_METRES_PER_SECOND;
}

function isFasterThanFoot(start, end) {
  const metres = getDistanceMetres(start, end) - (start.accuracyMetres ?? 0) - (end.accuracyMetres ?? 0);
  const seconds = (end.timeMs - start.timeMs) / 1000;
  return metres > Math.max(MIN_SPEED_SAMPLE_METRES, seconds * MAX_FOOT_METRES_PER_SECOND);
}

/**
 * Whether a rider at `offsetMetres` along the ride of `track` can have boarded. Once the ride has left, the rider must
 * keep up with its run, or have moved too fast to be on foot since `problemPosition` or else since the departure.
 */
export function isBoardingPlausible(track, offsetMetres, situation) {
  const { leg } = track;
  const { position, problemPosition } = situation;
  if (!hasRideLeft(leg, situation)) return true;
  if (offsetMetres >= getClockOffsetMetres(track, position.timeMs - getExpiryMs(leg, situation))) return true;
  return isFasterThanFoot(problemPosition ?? { ...leg.from, timeMs: Date.parse(leg.departAt) }, position);
}

/** How far a rider on board at `offsetMetres` is behind the times of `track`, in whole minutes; 0 if only slightly. */
export function getRiderDelayMs({ leg, calls }, offsetMetres, situation) {
  if (isInVehicleRange(leg, situation)) return 0;
  const nextCall = calls.find((call) => call.offsetMetres > offsetMetres + DWELL_METRES) ?? calls[calls.length - 1];
  const delayMinutes = Math.floor((situation.position.timeMs - nextCall.timeMs) / MS_PER_MINUTE);
  return delayMinutes >= MIN_DELAY_MINUTES ? delayMinutes * MS_PER_MINUTE : 0;
}
