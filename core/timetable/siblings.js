import { getBearingDegrees, getDistanceMetres, METRES_PER_DEGREE } from '../geo/distance.js';
import { CAN_BOARD } from './callFlags.js';
import { memoizePerTimetable } from './memoize.js';
import { getBayIndexes, getStopCallIndexes, getStopPoint, getStopRouteIndexes } from './stops.js';

const CACHED_STOP_COUNT = 10_000;
const SAME_NAME_RADIUS_METRES = 250;
const OPPOSITE_RADIUS_METRES = 150;
const MIN_OPPOSITE_ANGLE_DEGREES = 120;
// The end of "Valletta A3", "Valletta Bay 12" or "Valletta (Platform B)".
const BAY_SUFFIX = /[\s,(-]+((bay|platform|stand|gate)\s+\w{1,3}|[a-z]?\d{1,2}[a-z]?|[a-z])\)?$/i;

function getBaseName({ stops }, stopIndex) {
  return stops.names[stopIndex].replace(BAY_SUFFIX, '').toLowerCase();
}

/** The bearings from a stop to the next stop of each pattern that departs from it. */
function listDepartureBearings(timetable, stopIndex) {
  const { flags, stopIndexes } = timetable.calls;
  const point = getStopPoint(timetable, stopIndex);
  return Array.from(getStopCallIndexes(timetable, stopIndex))
    .filter((callIndex) => flags[callIndex] & CAN_BOARD)
    .map((callIndex) => getBearingDegrees(point, getStopPoint(timetable, stopIndexes[callIndex + 1])));
}

function departsInOppositeDirection(timetable, stopIndex, otherIndex) {
  const otherBearings = listDepartureBearings(timetable, otherIndex);
  const measureAngle = (first, second) => 180 - Math.abs(Math.abs(first - second) - 180);
  return listDepartureBearings(timetable, stopIndex).some((bearing) =>
    otherBearings.some((otherBearing) => measureAngle(bearing, otherBearing) >= MIN_OPPOSITE_ANGLE_DEGREES),
  );
}

/** Those of `otherIndexes` that have departures, as `{ stopIndex, distanceMetres }`, nearest first. */
function measureStops(timetable, stopIndex, otherIndexes) {
  const point = getStopPoint(timetable, stopIndex);
  return otherIndexes
    .filter((otherIndex) => otherIndex !== stopIndex && listDepartureBearings(timetable, otherIndex).length > 0)
    .map((index) => ({ stopIndex: index, distanceMetres: getDistanceMetres(point, getStopPoint(timetable, index)) }))
    .sort((first, second) => first.distanceMetres - second.distanceMetres);
}

function listNeighbours(timetable, stopIndex) {
  const { lats, count } = timetable.stops;
  const point = getStopPoint(timetable, stopIndex);
  const neighbourIndexes = [];
  for (let index = 0; index < count; index++) {
    if (Math.abs(lats[index] - point.lat) * METRES_PER_DEGREE > SAME_NAME_RADIUS_METRES) continue;
    if (getDistanceMetres(point, getStopPoint(timetable, index)) <= SAME_NAME_RADIUS_METRES)
      neighbourIndexes.push(index);
  }
  return measureStops(timetable, stopIndex, neighbourIndexes);
}

/** The neighbours with the stop's name, except those just before or after it on a route: they lie along the road. */
function listSameNameStops(timetable, stopIndex, neighbours) {
  const { stopIndexes, patternIndexes } = timetable.calls;
  const adjacentStopIndexes = Array.from(getStopCallIndexes(timetable, stopIndex))
    .flatMap((call) => [call - 1, call + 1].filter((other) => patternIndexes[other] === patternIndexes[call]))
    .map((call) => stopIndexes[call]);
  const baseName = getBaseName(timetable, stopIndex);
  return neighbours.filter(
    (other) => getBaseName(timetable, other.stopIndex) === baseName && !adjacentStopIndexes.includes(other.stopIndex),
  );
}

function findOppositeStop(timetable, stopIndex, neighbours) {
  const routeIndexes = getStopRouteIndexes(timetable, stopIndex);
  return neighbours.find(
    (neighbour) =>
      neighbour.distanceMetres <= OPPOSITE_RADIUS_METRES &&
      getStopRouteIndexes(timetable, neighbour.stopIndex).some((routeIndex) => routeIndexes.includes(routeIndex)) &&
      departsInOppositeDirection(timetable, stopIndex, neighbour.stopIndex),
  );
}

function findSiblingStops(timetable, stopIndex) {
  const { isStation, parentIndexes, names, platforms } = timetable.stops;
  const addRelation = (siblings, relation) => siblings.map((sibling) => ({ ...sibling, relation }));
  const stationIndex = isStation[stopIndex] ? stopIndex : parentIndexes[stopIndex];
  const bays = stationIndex >= 0 ? measureStops(timetable, stopIndex, getBayIndexes(timetable, stationIndex)) : [];
  if (bays.length > 0) return addRelation(bays, 'bay');

  const neighbours = listNeighbours(timetable, stopIndex);
  const sameNameStops = listSameNameStops(timetable, stopIndex, neighbours);
  if (sameNameStops.length > 1) return addRelation(sameNameStops, 'bay');
  if (sameNameStops.length === 1) {
    const otherIndex = sameNameStops[0].stopIndex;
    const isPair =
      names[otherIndex] === names[stopIndex] || departsInOppositeDirection(timetable, stopIndex, otherIndex);
    return addRelation(sameNameStops, isPair && platforms[stopIndex] === null ? 'opposite' : 'bay');
  }
  const opposite = findOppositeStop(timetable, stopIndex, neighbours);
  return opposite ? addRelation([opposite], 'opposite') : [];
}

/**
 * `(timetable, stopIndex)` gives `[{ stopIndex, distanceMetres, relation }]`, nearest first: the other bays of its
 * station or of a cluster of stops with its name (`bay`), or the one stop across the road (`opposite`).
 */
export const listSiblingStops = memoizePerTimetable(CACHED_STOP_COUNT, findSiblingStops);
