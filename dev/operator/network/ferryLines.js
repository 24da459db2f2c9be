import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { measureLine } from '@waslet/core/geo/line.js';
import { findNearest, getTownName } from './towns.js';

const MAX_BUS_STOP_DISTANCE_METRES = 800;
const MIN_CROSSING_METRES = 200;
const MAX_PORT_TOWN_DISTANCE_METRES = 1000;
const TERMINAL_SUFFIX = ' Ferry Terminal';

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
  return { ...node, tags: { ...node.tags, name: /ferry|terminal/i.test(name) ? name : name + TERMINAL_SUFFIX } };
}

/** The nearby town that the ferry's name mentions, or else the terminal's name. The nearest town can be across the water. */
function getPortName(terminal, ferryName, towns) {
  const portTown = towns.find(
    (town) => ferryName.includes(town.tags.name) && getDistanceMetres(town, terminal) < MAX_PORT_TOWN_DISTANCE_METRES,
  );
  return portTown?.tags.name ?? terminal.tags.name.replace(TERMINAL_SUFFIX, '');
}

function createFerryLine(routeNumber, ferryName, nodes, towns) {
  const [origin, destination] = [nodes[0], nodes.at(-1)].map((node) => nameTerminal(node, towns));
  const points = nodes.map(({ lat, lon }) => ({ lat, lon }));
  return {
    kind: 'ferry',
    routeNumber,
    origin: getPortName(origin, ferryName, towns),
    destination: getPortName(destination, ferryName, towns),
    turnaroundIndex: null,
    points,
    calls: [
      { stop: origin, offsetMetres: 0 },
      { stop: destination, offsetMetres: measureLine(points).lengthMetres },
    ],
  };
}

/** Returns a line (see busLines.js) for each direction of each public ferry that connects with `busStops`. */
export function listFerryLines(osm, towns, busStops) {
  return [...osm.ways.values()]
    .filter(isPublicFerry)
    .map((way) => ({ name: way.tags.name, nodes: way.refs.map((id) => osm.nodes.get(id)) }))
    .filter(({ nodes }) => nodes.every(Boolean) && isCrossingInNetwork(nodes, busStops))
    .flatMap(({ name, nodes }, index) => [
      createFerryLine(`F${index + 1}`, name, nodes, towns),
      createFerryLine(`F${index + 1}`, name, nodes.toReversed(), towns),
    ]);
}
