import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { findMinimum } from '../collections.js';

const TOWN_KINDS = new Set(['city', 'town', 'village', 'suburb', 'hamlet']);

export function listTowns(osm) {
  return [...osm.nodes.values()].filter(({ tags }) => TOWN_KINDS.has(tags.place) && tags.name);
}

export function findNearest(points, origin) {
  return findMinimum(points, (point) => getDistanceMetres(point, origin));
}

/** The name of the town nearest to the OSM node `node`, or the node's own name in a region with no towns. */
export function getTownName(towns, node) {
  return (findNearest(towns, node) ?? node).tags.name;
}
