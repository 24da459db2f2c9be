import FlatQueue from 'flatqueue';
import { loadLineIndex } from './lineIndex.js';
import { decodeStreetData } from './streetFormat.js';

/**
 * Loads the bytes of buildStreetGraph. Throws when they are truncated or of another format version.
 *
 * Edge `e` has two arcs: `2e` from its start vertex to its end vertex, and `2e + 1` back. The arcs that leave a vertex
 * form a linked list from `firstArcs[vertex]` through `nextArcs`, ended by -1. In `lines`, line `e` is the geometry of
 * edge `e`, and the lines from `edgeCount` on are coastlines.
 */
export function loadStreetGraph(bytes) {
  const data = decodeStreetData(bytes);
  const { edgeStartVertices, edgeEndVertices, edgeCentimetres, edgeFlags } = data;
  const edgeCount = edgeFlags.length;

  const edgeMetres = new Float64Array(edgeCount);
  const arcTargets = new Int32Array(2 * edgeCount);
  let vertexCount = 0;
  for (let edge = 0; edge < edgeCount; edge++) {
    edgeMetres[edge] = edgeCentimetres[edge] / 100;
    arcTargets[2 * edge] = edgeEndVertices[edge];
    arcTargets[2 * edge + 1] = edgeStartVertices[edge];
    vertexCount = Math.max(vertexCount, edgeStartVertices[edge] + 1, edgeEndVertices[edge] + 1);
  }

  const firstArcs = new Int32Array(vertexCount).fill(-1);
  const nextArcs = new Int32Array(2 * edgeCount);
  for (let arc = 0; arc < 2 * edgeCount; arc++) {
    const source = arcTargets[arc ^ 1];
    nextArcs[arc] = firstArcs[source];
    firstArcs[source] = arc;
  }

  return {
    edgeCount,
    edgeStartVertices,
    edgeEndVertices,
    edgeMetres,
    edgeFlags,
    firstArcs,
    nextArcs,
    arcTargets,
    lines: loadLineIndex(data),
    // Working memory of shortestPaths.js, reused so that a search costs only what it visits.
    search: {
      vertexMetres: new Float64Array(vertexCount).fill(Infinity),
      parentArcs: new Int32Array(vertexCount),
      visitedVertices: [],
      visitedCount: 0,
      queue: new FlatQueue(),
    },
  };
}
