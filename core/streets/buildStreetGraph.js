import { measureLine } from '../geo/line.js';
import { removeFragments } from './components.js';
import { isClosedGate, isStepFree, isTunnel, isWalkable } from './footAccess.js';
import { encodeLineIndex, quantisePoint } from './lineIndex.js';
import { listSquareChords } from './squares.js';
import { insertStopCrossings } from './stopCrossings.js';
import { encodeStreetData, IS_SNAP_TARGET, IS_STEP_FREE, IS_STEP_FREE_SNAP_TARGET } from './streetFormat.js';

/** Returns the paths `{ tags, nodes }` of `ways`. A way is split where the extract lacks one of its nodes. */
function listPaths(osm, ways) {
  const paths = [];
  for (const { refs, tags } of ways) {
    let nodes = [];
    for (const ref of refs) {
      if (osm.nodes.has(ref)) nodes.push(osm.nodes.get(ref));
      else nodes = [];
      if (nodes.length === 2) paths.push({ tags, nodes });
    }
  }
  return paths;
}

function findJunctionIds(paths) {
  const visitedIds = new Set();
  const junctionIds = new Set();
  for (const { nodes } of paths) {
    for (const { id } of nodes) {
      if (visitedIds.has(id)) junctionIds.add(id);
      visitedIds.add(id);
    }
  }
  return junctionIds;
}

/** A square with holes is a relation, which carries the tags of its member ways. */
function listMultipolygonOutlines(osm) {
  return Array.from(osm.relations.values())
    .filter(({ tags }) => tags.type === 'multipolygon' && isWalkable(tags))
    .flatMap(({ members, tags }) =>
      members
        .filter(({ type, ref }) => type === 'way' && osm.ways.has(ref))
        .map(({ ref }) => ({ refs: osm.ways.get(ref).refs, tags: { ...tags, area: 'no' } })),
    );
}

function listWalkablePaths(osm) {
  const ways = Array.from(osm.ways.values()).filter((way) => isWalkable(way.tags));
  const mappedPaths = listPaths(osm, ways.concat(listMultipolygonOutlines(osm)));
  const busStops = Array.from(osm.nodes.values()).filter((node) => node.tags.highway === 'bus_stop');
  const paths = mappedPaths.concat(insertStopCrossings(mappedPaths, busStops));
  return paths.concat(listSquareChords(paths, findJunctionIds(paths)));
}

/** Splits `paths` at junctions and closed gates. Returns `{ edges, vertexCount }`. */
function splitIntoEdges(paths) {
  const junctionIds = findJunctionIds(paths);
  const vertexByNodeId = new Map();
  const edges = [];
  let vertexCount = 0;

  function assignVertex(node) {
    // Each side of a closed gate gets its own vertex, which disconnects the two sides.
    if (!vertexByNodeId.has(node.id) || isClosedGate(node.tags)) vertexByNodeId.set(node.id, vertexCount++);
    return vertexByNodeId.get(node.id);
  }

  for (const { tags, nodes } of paths) {
    let startIndex = 0;
    for (let index = 1; index < nodes.length; index++) {
      const node = nodes[index];
      if (index < nodes.length - 1 && !junctionIds.has(node.id) && !isClosedGate(node.tags)) continue;
      const points = nodes.slice(startIndex, index + 1).map(quantisePoint);
      edges.push({
        startVertex: assignVertex(nodes[startIndex]),
        endVertex: assignVertex(node),
        metres: measureLine(points).lengthMetres,
        points,
        tags,
      });
      startIndex = index;
    }
  }
  return { edges, vertexCount };
}

function getEdgeFlags(edge, connectedStepFreeEdges) {
  const stepFlags = isStepFree(edge.tags) ? IS_STEP_FREE : 0;
  if (isTunnel(edge.tags)) return stepFlags;
  return stepFlags | IS_SNAP_TARGET | (connectedStepFreeEdges.has(edge) ? IS_STEP_FREE_SNAP_TARGET : 0);
}

/**
 * Builds the walking graph of `osm` (`{ nodes, ways, relations }` Maps by id). Returns the bytes that loadStreetGraph
 * reads.
 */
export function buildStreetGraph(osm) {
  const { edges: allEdges, vertexCount } = splitIntoEdges(listWalkablePaths(osm));
  const edges = removeFragments(allEdges, vertexCount);
  const stepFreeEdges = edges.filter((edge) => isStepFree(edge.tags));
  const connectedStepFreeEdges = new Set(removeFragments(stepFreeEdges, vertexCount));
  const coastlineWays = Array.from(osm.ways.values()).filter((way) => way.tags.natural === 'coastline');
  const coastlines = listPaths(osm, coastlineWays);

  return encodeStreetData({
    edgeStartVertices: edges.map((edge) => edge.startVertex),
    edgeEndVertices: edges.map((edge) => edge.endVertex),
    edgeCentimetres: edges.map((edge) => Math.round(edge.metres * 100)),
    edgeFlags: edges.map((edge) => getEdgeFlags(edge, connectedStepFreeEdges)),
    ...encodeLineIndex([
      ...edges.map((edge) => edge.points),
      ...coastlines.map((coastline) => coastline.nodes.map(quantisePoint)),
    ]),
  });
}
