import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { compareDepartureTimes } from '../../utils/departureFreshness';

const FRAMED_VEHICLE_COUNT = 3;
const STOP_MARGIN_RATIO = 0.2;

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

/** The points that frame `stop` with `vehicles`. They reach a little beyond the stop, so that its label is not cut. */
export function listFramePoints(stop, vehicles) {
  const marginPoints = vehicles.map(({ lat, lon }) => ({
    lat: stop.lat + (stop.lat - lat) * STOP_MARGIN_RATIO,
    lon: stop.lon + (stop.lon - lon) * STOP_MARGIN_RATIO,
  }));
  return [...vehicles, ...marginPoints];
}
