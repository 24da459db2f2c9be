import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { measureLine } from '@waslet/core/geo/line.js';
import { findNearest, getTownName } from './towns.js';

const MAX_BUS_STOP_DISTANCE_METRES = 800;
const MIN_CROSSING_METRES = 200;

function isPublicFerry({ tags }) {
  return tags.route === 'ferry' && tags.name && tags.ferry !== 'tourist' && tags.access !== 'no';
}

/** Excludes round trips, and crossings to a port outside the bus network, such as ships that leave the region. */
function isCrossingInNetwork(nodes, busStops) {
  const terminals = [nodes[0], nodes.at(-1)];
  const hasBusStop = (node) => getDistanceMetres(node, findNearest(busStops, node)) < MAX_BUS_STOP_DISTANCE_METRES;
  return getDistanceMetres(...terminals) > MIN_CROSSING_METRES && terminals.every(hasBusStop);
}

function nameTerminal(node, towns) {
  const name = node.tags.name ?? getTownName(towns, node);
  return { ...node, tags: { ...node.tags, name: /ferry|terminal/i.test(name) ? name : `${name} Ferry Terminal` } };
}

function createFerryLine(routeNumber, nodes, towns) {
  const points = nodes.map(({ lat, lon }) => ({ lat, lon }));
  return {
    kind: 'ferry',
    routeNumber,
    origin: getTownName(towns, nodes[0]),
    destination: getTownName(towns, nodes.at(-1)),
    turnaroundIndex: null,
    points,
    calls: [
      { stop: nameTerminal(nodes[0], towns), offsetMetres: 0 },
      { stop: nameTerminal(nodes.at(-1), towns), offsetMetres: measureLine(points).lengthMetres },
    ],
  };
}

/** Returns a line (see busLines.js) for each direction of each public ferry that connects with `busStops`. */
export function listFerryLines(osm, towns, busStops) {
  return [...osm.ways.values()]
    .filter(isPublicFerry)
    .map((way) => way.refs.map((id) => osm.nodes.get(id)))
    .filter((nodes) => nodes.every(Boolean) && isCrossingInNetwork(nodes, busStops))
    .flatMap((nodes, index) => [
      createFerryLine(`F${index + 1}`, nodes, towns),
      createFerryLine(`F${index + 1}`, nodes.toReversed(), towns),
    ]);
}
