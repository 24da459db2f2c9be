// A line is one direction or variant of a route as the map draws it, before it has ids and times:
// `{ kind, routeNumber, origin, destination, points, calls: [{ stop, offsetMetres }], turnaroundIndex }`.
// `stop` is an OSM node. A circular line's `destination` is its far end, which it passes at `turnaroundIndex`.
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { findMinimum } from '../collections.js';
import { matchShape } from './matchShape.js';
import { buildRoadGraph } from './roadGraph.js';
import { getTownName } from './towns.js';

const SAME_STOP_METRES = 40;
const CIRCULAR_END_METRES = 300;

function listMemberIds(relation, type) {
  return relation.members.filter((member) => member.type === type).map(({ ref }) => ref);
}

/** Relations can list a stop twice in a row, as a platform and as a stop position. */
function isSameStop(first, second) {
  return first.tags.name === second.tags.name && getDistanceMetres(first, second) < SAME_STOP_METRES;
}

function listStopNodes(osm, relation) {
  const nodes = listMemberIds(relation, 'node').map((id) => osm.nodes.get(id));
  const namedNodes = nodes.filter((node) => node?.tags.name);
  return namedNodes.filter((node, index) => index === 0 || !isSameStop(namedNodes[index - 1], node));
}

function describeEnds({ from, to }, stops, towns) {
  const origin = from ?? getTownName(towns, stops[0]);
  if (getDistanceMetres(stops[0], stops.at(-1)) > CIRCULAR_END_METRES) {
    return { origin, destination: to ?? getTownName(towns, stops.at(-1)), turnaroundIndex: null };
  }
  const farthestStop = findMinimum(stops, (stop) => -getDistanceMetres(stops[0], stop));
  const placeName = [to, getTownName(towns, farthestStop)].find((name) => name && name !== origin);
  const destination = placeName ?? farthestStop.tags.name;
  return { origin, destination, turnaroundIndex: stops.indexOf(farthestStop) };
}

export function listBusLines(osm, towns) {
  const relations = [...osm.relations.values()].filter(
    (relation) => relation.tags.route === 'bus' && relation.tags.ref && listMemberIds(relation, 'way').length > 0,
  );
  const roadGraph = buildRoadGraph(osm, new Set(relations.flatMap((relation) => listMemberIds(relation, 'way'))));

  return relations.flatMap((relation) => {
    const shape = matchShape(roadGraph, listStopNodes(osm, relation), new Set(listMemberIds(relation, 'way')));
    if (!shape) return [];
    const stops = shape.calls.map(({ stop }) => stop);
    return { kind: 'bus', routeNumber: relation.tags.ref, ...describeEnds(relation.tags, stops, towns), ...shape };
  });
}
