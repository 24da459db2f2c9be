import { getDistanceMetres } from '../geo/distance.js';
import { findStopsAround } from '../planner/network/stopWalks.js';
import { getBayIndexes, getStopPoint } from '../timetable/stops.js';

const NEARBY_RADIUS_METRES = 1000;

/**
 * Returns `[{ stopIndex, distanceMetres }]` for the stops within 1 km of `centre` in a straight line, nearest first.
 * A station is represented by its bays, unless trips call at the station itself.
 */
export function findNearbyStops({ timetable, planner }, centre) {
  return findStopsAround(planner, centre, NEARBY_RADIUS_METRES)
    .filter((stopIndex) => getBayIndexes(timetable, stopIndex).includes(stopIndex))
    .map((stopIndex) => ({ stopIndex, distanceMetres: getDistanceMetres(centre, getStopPoint(timetable, stopIndex)) }))
    .filter(({ distanceMetres }) => distanceMetres <= NEARBY_RADIUS_METRES)
    .sort((first, second) => first.distanceMetres - second.distanceMetres || first.stopIndex - second.stopIndex);
}
