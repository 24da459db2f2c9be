export const isClosed = (refs) => refs.length > 3 && refs[0] === refs.at(-1);

function indexByEndNode(refLists) {
  const refListsByEndNode = new Map();
  for (const refs of refLists) {
    for (const nodeId of [refs[0], refs.at(-1)]) {
      if (!refListsByEndNode.has(nodeId)) refListsByEndNode.set(nodeId, []);
      refListsByEndNode.get(nodeId).push(refs);
    }
  }
  return refListsByEndNode;
}

/**
 * Joins lists of node ids that share an end node into longer chains. With `keepsDirection` no list is reversed, which
 * coastlines need because their direction says on which side the land is.
 */
export function joinWays(refLists, { keepsDirection = false } = {}) {
  const unused = new Set(refLists.filter((refs) => refs.length > 1));
  const refListsByEndNode = indexByEndNode(unused);

  // `joiningEnd` is the index, 0 or -1, of the end that a list must join with to keep its direction.
  function extendChain(chain, joiningEnd) {
    while (!isClosed(chain)) {
      const endNodeId = chain.at(-1);
      const next = refListsByEndNode
        .get(endNodeId)
        .find((refs) => unused.has(refs) && (!keepsDirection || refs.at(joiningEnd) === endNodeId));
      if (!next) break;
      unused.delete(next);
      chain.push(...(next[0] === endNodeId ? next : next.toReversed()).slice(1));
    }
    return chain;
  }

  const chains = [];
  for (const refs of unused) {
    unused.delete(refs);
    const chain = extendChain([...refs], 0);
    chains.push(extendChain(chain.reverse(), -1).reverse());
  }
  return chains;
}
