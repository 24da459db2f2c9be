// Connected components of the street graph. Map data has many fragments, such as a garden's paths drawn without their
// gate. A walk that starts on a fragment reaches no stop, so fragments are never snap targets.

const MIN_COMPONENT_METRES = 10_000;
const MIN_SHARE_OF_LARGEST_COMPONENT = 0.1;

function findRoot(parents, vertex) {
  let root = vertex;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
}

/** Returns the `edges` whose component is 10 km long, or a tenth as long as the largest component. */
export function removeFragments(edges, vertexCount) {
  const parents = Int32Array.from({ length: vertexCount }, (_, vertex) => vertex);
  for (const edge of edges) parents[findRoot(parents, edge.startVertex)] = findRoot(parents, edge.endVertex);

  const metresByRoot = new Float64Array(vertexCount);
  for (const edge of edges) metresByRoot[findRoot(parents, edge.startVertex)] += edge.metres;

  const largestMetres = metresByRoot.reduce((largest, metres) => Math.max(largest, metres), 0);
  const minMetres = Math.min(MIN_COMPONENT_METRES, largestMetres * MIN_SHARE_OF_LARGEST_COMPONENT);
  return edges.filter((edge) => metresByRoot[findRoot(parents, edge.startVertex)] >= minMetres);
}
