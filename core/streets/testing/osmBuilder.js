import { getTestPoint } from '../../testing/feedBuilder.js';
import { buildStreetGraph } from '../buildStreetGraph.js';
import { loadStreetGraph } from '../loadStreetGraph.js';

/**
 * Builds OSM data. A way is `'0,0 100,0'` (a residential street) or `['0,0 100,0', tags]`. Each position is
 * `eastMetres,northMetres` as in getTestPoint, and equal positions are one node. `nodeTags` is keyed by position.
 */
export function buildOsm(wayDefinitions, { nodeTags = {}, relations = [] } = {}) {
  const ways = wayDefinitions.map((definition, id) => {
    const [positions, tags] = typeof definition === 'string' ? [definition, { highway: 'residential' }] : definition;
    return { id, refs: positions.split(' '), tags };
  });
  const nodes = [...ways.flatMap((way) => way.refs), ...Object.keys(nodeTags)].map((id) => ({
    id,
    ...getTestPoint(...id.split(',').map(Number)),
    tags: nodeTags[id] ?? {},
  }));
  const indexById = (elements) => new Map(elements.map((element) => [element.id, element]));
  return { nodes: indexById(nodes), ways: indexById(ways), relations: indexById(relations) };
}

export function buildStreets(wayDefinitions, options) {
  return loadStreetGraph(buildStreetGraph(buildOsm(wayDefinitions, options)));
}
