// The roads that a bus can drive on. A vertex is `{ lat, lon, isInterpolated, edges }`, and an edge is
// `{ source, target, wayId, metres, classFactor, isAgainstOneWay }`.
import { getBoundsAround } from '@waslet/core/geo/bounds.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import KDBush from 'kdbush';

/** Longer segments are subdivided, so that every stop has a vertex next to it. */
const MAX_EDGE_METRES = 25;

/** Cost per metre by `highway` value. Link roads count as the class that they join. */
const CLASS_FACTORS = new Map([
  ['motorway', 1],
  ['trunk', 1],
  ['primary', 1],
  ['busway', 1],
  ['secondary', 1.1],
  ['tertiary', 1.2],
  ['unclassified', 1.5],
  ['residential', 1.7],
  ['living_street', 2],
  ['service', 2],
]);
const OTHER_CLASS_FACTOR = 2;

function createVertex(vertices, lat, lon, isInterpolated) {
  const vertex = { lat, lon, isInterpolated, edges: [] };
  vertices.push(vertex);
  return vertex;
}

/** Returns 1 for a road that is one-way along its nodes, -1 for one-way against them, and 0 for two-way. */
function getOneWayDirection(tags) {
  if (tags['oneway:bus'] === 'no' || tags['oneway:psv'] === 'no') return 0;
  if (tags.oneway === '-1') return -1;
  return tags.oneway === 'yes' || tags.junction === 'roundabout' ? 1 : 0;
}

function addSegment(vertices, start, end, { wayId, classFactor, oneWayDirection }) {
  const segmentMetres = getDistanceMetres(start, end);
  const edgeCount = Math.max(1, Math.ceil(segmentMetres / MAX_EDGE_METRES));
  const metres = segmentMetres / edgeCount;
  let source = start;
  for (let index = 1; index <= edgeCount; index++) {
    const lat = start.lat + ((end.lat - start.lat) * index) / edgeCount;
    const lon = start.lon + ((end.lon - start.lon) * index) / edgeCount;
    const target = index === edgeCount ? end : createVertex(vertices, lat, lon, true);
    source.edges.push({ source, target, wayId, metres, classFactor, isAgainstOneWay: oneWayDirection === -1 });
    target.edges.push({
      source: target,
      target: source,
      wayId,
      metres,
      classFactor,
      isAgainstOneWay: oneWayDirection === 1,
    });
    source = target;
  }
}

/** Builds the graph of every road, and of every way in `routeWayIds` whatever its class. */
export function buildRoadGraph(osm, routeWayIds) {
  const vertices = [];
  const vertexByNodeId = new Map();
  function getNodeVertex({ id, lat, lon }) {
    if (!vertexByNodeId.has(id)) vertexByNodeId.set(id, createVertex(vertices, lat, lon, false));
    return vertexByNodeId.get(id);
  }

  for (const { id, refs, tags } of osm.ways.values()) {
    const roadClass = tags.highway?.replace('_link', '');
    if (!CLASS_FACTORS.has(roadClass) && !routeWayIds.has(id)) continue;
    const classFactor = CLASS_FACTORS.get(roadClass) ?? OTHER_CLASS_FACTOR;
    const road = { wayId: id, classFactor, oneWayDirection: getOneWayDirection(tags) };
    for (let index = 1; index < refs.length; index++) {
      const start = osm.nodes.get(refs[index - 1]);
      const end = osm.nodes.get(refs[index]);
      if (start && end) addSegment(vertices, getNodeVertex(start), getNodeVertex(end), road);
    }
  }

  const spatialIndex = new KDBush(vertices.length);
  for (const { lat, lon } of vertices) spatialIndex.add(lon, lat);
  return { vertices, spatialIndex: spatialIndex.finish() };
}

export function findVerticesNear({ vertices, spatialIndex }, point, radiusMetres) {
  return spatialIndex.range(...getBoundsAround(point, radiusMetres)).map((index) => vertices[index]);
}
