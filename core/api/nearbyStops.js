import { getBoundsAround } from '../geo/bounds.js';
import { getDistanceMetres } from '../geo/distance.js';
import { getStopPoint } from '../timetable/stops.js';

const NEARBY_RADIUS_METRES = 1000;

/** Returns `[{ stopIndex, distanceMetres }]`, nearest to `centre` first. A station is represented by its bays. */
export function findStopsInBounds({ timetable, getStopTree }, bounds, centre) {
  return getStopTree()
    .range(...bounds)
    .filter((stopIndex) => !timetable.stops.isStation[stopIndex])
    .map((stopIndex) => ({ stopIndex, distanceMetres: getDistanceMetres(centre, getStopPoint(timetable, stopIndex)) }))
    .sort((first, second) => first.distanceMetres - second.distanceMetres || first.stopIndex - second.stopIndex);
}

/** The stops within 1 km of `centre` in a straight line, in the form and order of findStopsInBounds. */
export function findNearbyStops(network, centre) {
  return findStopsInBounds(network, getBoundsAround(centre, NEARBY_RADIUS_METRES), centre).filter(
    ({ distanceMetres }) => distanceMetres <= NEARBY_RADIUS_METRES,
  );
}
