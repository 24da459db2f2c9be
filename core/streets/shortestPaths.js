// Bounded Dijkstra between snaps (see snap.js). Lengths here run from street position to street position.
import { sliceLine } from '../geo/line.js';
import { decodeLinePoints, getLine } from './lineIndex.js';
import { IS_STEP_FREE } from './streetFormat.js';

const NO_ARC = -1;

/** Fills `streets.search` with the shortest path tree from `source`, out to `maxMetres`. */
function searchFrom(streets, source, { maxMetres, stepFree }) {
  const { firstArcs, nextArcs, arcTargets, edgeMetres, edgeFlags } = streets;
  const { vertexMetres, parentArcs, visitedVertices, queue } = streets.search;
  for (let index = 0; index < streets.search.visitedCount; index++) vertexMetres[visitedVertices[index]] = Infinity;
  let visitedCount = 0;

  function relaxVertex(vertex, metres, parentArc) {
    if (metres > maxMetres || metres >= vertexMetres[vertex]) return;
    vertexMetres[vertex] = metres;
    parentArcs[vertex] = parentArc;
    visitedVertices[visitedCount++] = vertex;
    queue.push(vertex, metres);
  }

  relaxVertex(streets.edgeStartVertices[source.edge], source.offsetMetres, NO_ARC);
  relaxVertex(streets.edgeEndVertices[source.edge], edgeMetres[source.edge] - source.offsetMetres, NO_ARC);
  while (queue.length > 0) {
    const metres = queue.peekValue();
    const vertex = queue.pop();
    if (metres > vertexMetres[vertex]) continue;
    const parentEdge = parentArcs[vertex] >> 1;
    for (let arc = firstArcs[vertex]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const edge = arc >> 1;
      if (edge === parentEdge || (stepFree && !(edgeFlags[edge] & IS_STEP_FREE))) continue;
      relaxVertex(arcTargets[arc], metres + edgeMetres[edge], arc);
    }
  }
  streets.search.visitedCount = visitedCount;
}

/**
 * Reads the last search for the shortest way onto the edge of `target`. Returns the path's length in `metres`, and the
 * `vertex` and `offsetMetres` at which it enters that edge. `vertex` is -1 when the path never leaves the edge.
 */
function findEntry(streets, source, target) {
  const { vertexMetres } = streets.search;
  const startVertex = streets.edgeStartVertices[target.edge];
  const endVertex = streets.edgeEndVertices[target.edge];
  const lengthMetres = streets.edgeMetres[target.edge];

  const directMetres = source.edge === target.edge ? Math.abs(target.offsetMetres - source.offsetMetres) : Infinity;
  const viaStartMetres = vertexMetres[startVertex] + target.offsetMetres;
  const viaEndMetres = vertexMetres[endVertex] + lengthMetres - target.offsetMetres;
  const metres = Math.min(directMetres, viaStartMetres, viaEndMetres);

  if (metres === directMetres) return { metres, vertex: -1, offsetMetres: source.offsetMetres };
  if (metres === viaStartMetres) return { metres, vertex: startVertex, offsetMetres: 0 };
  return { metres, vertex: endVertex, offsetMetres: lengthMetres };
}

function sliceEdge(streets, edge, fromMetres, toMetres) {
  const line = getLine(streets.lines, edge);
  return fromMetres <= toMetres
    ? sliceLine(line, fromMetres, toMetres)
    : sliceLine(line, toMetres, fromMetres).reverse();
}

/**
 * Searches from `source`, and returns `getPathMetres(target)`, which is valid until the next search of `streets`.
 * A length over `maxMetres` is only an upper bound.
 */
export function measurePaths(streets, source, options) {
  searchFrom(streets, source, options);
  return (target) => findEntry(streets, source, target).metres;
}

/** Returns the points of the shortest path from `source` to `target`, which must lie within `maxMetres`. */
export function tracePath(streets, source, target, options) {
  searchFrom(streets, source, options);
  const { parentArcs, vertexMetres } = streets.search;
  const entry = findEntry(streets, source, target);
  const sections = [sliceEdge(streets, target.edge, entry.offsetMetres, target.offsetMetres)];
  if (entry.vertex === -1) return sections[0];

  let { vertex } = entry;
  while (parentArcs[vertex] !== NO_ARC) {
    const arc = parentArcs[vertex];
    const points = decodeLinePoints(streets.lines, arc >> 1);
    sections.push(arc & 1 ? points.reverse() : points);
    vertex = streets.arcTargets[arc ^ 1];
  }
  // Both ends of a loop edge are one vertex, so its label decides which way the path left the source.
  const leavesByStart =
    vertex === streets.edgeStartVertices[source.edge] && vertexMetres[vertex] === source.offsetMetres;
  const exitMetres = leavesByStart ? 0 : streets.edgeMetres[source.edge];
  sections.push(sliceEdge(streets, source.edge, source.offsetMetres, exitMetres));

  const path = sections.pop();
  while (sections.length > 0) path.push(...sections.pop().slice(1));
  return path;
}
