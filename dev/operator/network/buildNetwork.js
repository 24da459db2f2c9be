// The network is plain JSON: `{ hub, stations, stops, routes, patterns }`.
// A pattern is a sequence of stops on a shape, with its running-time profiles and its trips (see patterns.js).
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { findMinimum, groupItems } from '../collections.js';
import { listBusLines } from './busLines.js';
import { listFerryLines } from './ferryLines.js';
import { buildPatterns, groupDirections } from './patterns.js';
import { createRoute, isNightRoute } from './routes.js';
import { buildStops } from './stops.js';
import { listTowns } from './towns.js';

const HUB_RADIUS_METRES = 400;
const ALL_NIGHT_ROUTE_COUNT = 8;
const MAX_HARBOUR_CROSSING_METRES = 3000;

/** The point where most lines start, which in Malta is Valletta's bus station. */
function findHub(lines) {
  const origins = lines.map(({ calls }) => calls[0].stop);
  const countOriginsNear = (point) =>
    origins.filter((origin) => getDistanceMetres(origin, point) < HUB_RADIUS_METRES).length;
  const { lat, lon } = findMinimum(origins, (origin) => -countOriginsNear(origin));
  return { lat, lon };
}

function getDaytimeServiceLevel({ kind, routeNumber, calls }, hub) {
  if (kind === 'ferry')
    return calls.at(-1).offsetMetres > MAX_HARBOUR_CROSSING_METRES ? 'channelFerry' : 'harbourFerry';
  if (isNightRoute(routeNumber)) return 'night';
  return calls.some(({ stop }) => getDistanceMetres(stop, hub) < HUB_RADIUS_METRES) ? 'trunk' : 'local';
}

/** Returns a service level (see schedule.js) for each of `mainLines`. Some evenly spaced trunk routes run all night. */
function assignServiceLevels(mainLines, hub) {
  const levels = mainLines.map((line) => getDaytimeServiceLevel(line, hub));
  const trunkIndexes = [...levels.keys()].filter((index) => levels[index] === 'trunk');
  const stride = Math.ceil(trunkIndexes.length / ALL_NIGHT_ROUTE_COUNT);
  const allNightIndexes = trunkIndexes.filter((lineIndex, rank) => rank % stride === 0);
  // The end of summer time inserts an hour between two service days. Alternate routes change day at different hours,
  // so that half of them always run.
  allNightIndexes.forEach((lineIndex, rank) => {
    levels[lineIndex] = rank % 2 === 0 ? 'allNightFromFive' : 'allNightFromThree';
  });
  return levels;
}

/** Returns the directions of each route, in the natural order of the route numbers. */
function groupRoutes(lines, hub) {
  return [...groupItems(lines, ({ routeNumber }) => routeNumber)]
    .sort(([first], [second]) => first.localeCompare(second, 'en', { numeric: true }))
    .map(([, routeLines]) => groupDirections(routeLines, hub));
}

/** Draws the network from the bus route relations and ferry ways in `osm`, and invents its timetable. */
export function buildNetwork(osm) {
  const towns = listTowns(osm);
  const busLines = listBusLines(osm, towns);
  if (busLines.length === 0) throw new Error('The extract has no usable bus route relations, so --feed is required.');

  const busStops = busLines.flatMap(({ calls }) => calls.map(({ stop }) => stop));
  const lines = [...busLines, ...listFerryLines(osm, towns, busStops)];
  const hub = findHub(busLines);
  const { stopByNodeId, stations } = buildStops(lines);

  const directionsByRoute = groupRoutes(lines, hub);
  const mainLines = directionsByRoute.map((directions) => directions[0].lines[0]);
  const routes = mainLines.map(createRoute);
  const serviceLevels = assignServiceLevels(mainLines, hub);
  const patterns = directionsByRoute.flatMap((directions, index) =>
    directions.flatMap((direction) =>
      buildPatterns(direction, { routeId: routes[index].id, serviceLevel: serviceLevels[index], stopByNodeId }),
    ),
  );
  return { hub, stations, stops: [...stopByNodeId.values()], routes, patterns };
}
