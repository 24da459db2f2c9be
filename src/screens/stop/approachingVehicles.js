import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { compareDepartureTimes } from '../../utils/departureFreshness';

const FRAMED_VEHICLE_COUNT = 3;

/** The vehicles that will still call at the stop, soonest first. */
export function listApproachingVehicles(vehicles) {
  return vehicles
    .filter(({ approach }) => approach?.status === 'running')
    .sort((first, second) => compareDepartureTimes(first.approach, second.approach));
}

/** The vehicles that the camera frames with `stop`: the next to call there, or else the nearest that have passed. */
export function listFramedVehicles(vehicles, stop) {
  const approaching = listApproachingVehicles(vehicles);
  const candidates =
    approaching.length > 0
      ? approaching
      : [...vehicles].sort((first, second) => getDistanceMetres(stop, first) - getDistanceMetres(stop, second));
  return candidates.slice(0, FRAMED_VEHICLE_COUNT);
}
