// Walks between stops and the ends of a journey. Locations are those of streets/walks.js.
import { getBoundsAround } from '../../geo/bounds.js';
import { getCoordinateDistanceMetres } from '../../geo/distance.js';
import { buildPointTree } from '../../geo/pointTree.js';
import { getOrCreate } from '../../gtfs/collections.js';
import { locatePoint, measureWalks } from '../../streets/walks.js';
import { getStopPoint } from '../../timetable/stops.js';
import { MAX_TRANSFER_WALK_METRES, MAX_WIDENED_END_WALK_METRES } from '../rules.js';

/** A stop stands on a street, so a stop with no street this near lies outside the street data. */
const MAX_STOP_SNAP_METRES = 150;

function buildStopTree(timetable) {
  return buildPointTree(timetable.stops.count, (stopIndex) => getStopPoint(timetable, stopIndex));
}

/** Returns the indexes of the stops in the square that encloses `radiusMetres` around `point`. */
export function findStopsAround(planner, point, radiusMetres) {
  const tree = getOrCreate(planner.indexes, 'stopTree', () => buildStopTree(planner.timetable));
  return tree.range(...getBoundsAround(point, radiusMetres));
}

export function locateStop(planner, stopIndex, stepFree) {
  const locations = stepFree ? planner.stepFreeStopLocations : planner.stopLocations;
  if (locations[stopIndex] === undefined) {
    const point = getStopPoint(planner.timetable, stopIndex);
    locations[stopIndex] = locatePoint(planner.streets, point, { maxMetres: MAX_STOP_SNAP_METRES, stepFree });
  }
  return locations[stopIndex];
}

/** Whether the street data covers `point`, judged by the nearest stop. */
function hasStreetData(planner, point) {
  const { lats, lons } = planner.timetable.stops;
  let nearestStopIndex = -1;
  let nearestMetres = Infinity;
  for (const stopIndex of findStopsAround(planner, point, MAX_WIDENED_END_WALK_METRES)) {
    const metres = getCoordinateDistanceMetres(point.lat, point.lon, lats[stopIndex], lons[stopIndex]);
    if (metres < nearestMetres) {
      nearestStopIndex = stopIndex;
      nearestMetres = metres;
    }
  }
  return nearestStopIndex === -1 || locateStop(planner, nearestStopIndex, false).snap !== null;
}

/** Locates a rider's point. Unlike a stop, it may lie far from a street where there is street data: in a field. */
export function locateEnd(planner, point, stepFree) {
  const { streets } = planner;
  const location = locatePoint(streets, point, { maxMetres: MAX_STOP_SNAP_METRES, stepFree });
  if (location.snap || !streets || !hasStreetData(planner, point)) return location;
  return locatePoint(streets, point, { maxMetres: MAX_WIDENED_END_WALK_METRES, stepFree });
}

function listWalks(planner, location, stopIndexes, options) {
  const targets = stopIndexes.map((stopIndex) => locateStop(planner, stopIndex, options.stepFree));
  return measureWalks(planner.streets, location, targets, options)
    .map((metres, index) => ({ stopIndex: stopIndexes[index], metres }))
    .filter((walk) => walk.metres !== Infinity);
}

/** Lists `{ stopIndex, metres }` for the stops within `options.maxMetres` of `location` on foot. */
export function listWalksToStops(planner, location, options) {
  return listWalks(planner, location, findStopsAround(planner, location, options.maxMetres), options);
}

function buildFootpaths(planner, stepFree) {
  const options = { maxMetres: MAX_TRANSFER_WALK_METRES, stepFree };
  const footpaths = planner.timetable.stops.ids.map((_, stopIndex) => [{ stopIndex, metres: 0 }]);
  footpaths.forEach((walks, stopIndex) => {
    const location = locateStop(planner, stopIndex, stepFree);
    // Walks are symmetric, so each pair is measured once.
    const laterStopIndexes = findStopsAround(planner, location, options.maxMetres).filter((index) => index > stopIndex);
    for (const walk of listWalks(planner, location, laterStopIndexes, options)) {
      walks.push(walk);
      footpaths[walk.stopIndex].push({ stopIndex, metres: walk.metres });
    }
  });
  return footpaths;
}

/** Returns, by stop index, `{ stopIndex, metres }` for the stop itself and each stop within a transfer's walk. */
export function getFootpaths(planner, stepFree) {
  return getOrCreate(planner.indexes, `footpaths:${stepFree}`, () => buildFootpaths(planner, stepFree));
}
