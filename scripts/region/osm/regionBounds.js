import { getBounds, isInsideBounds } from '@waslet/core/geo/bounds.js';
import { getNodes } from './geometry.js';

/**
 * The bounds of the streets and the coast within the extract's own bounds. Other elements do not count, because ferry
 * routes and maritime borders reach far outside a region.
 */
export function getRegionBounds(osm) {
  const ways = [...osm.ways.values()];
  const getNodesInBounds = ({ refs }) =>
    getNodes(osm, refs).filter((node) => node && (!osm.bounds || isInsideBounds(osm.bounds, node)));
  const streetNodes = ways.filter(({ tags }) => tags.highway).flatMap(getNodesInBounds);
  if (streetNodes.length === 0) throw new Error('The OpenStreetMap extract contains no streets.');
  const coastNodes = ways.filter(({ tags }) => tags.natural === 'coastline').flatMap(getNodesInBounds);
  return getBounds([...streetNodes, ...coastNodes]);
}
