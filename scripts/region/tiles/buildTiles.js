import { readFontCodePoints } from '../glyphs.js';
import { getRegionBounds } from '../osm/regionBounds.js';
import { extractPlaces } from '../places/extractPlaces.js';
import { assembleCoast } from './coast.js';
import { cutTiles } from './cutTiles.js';
import { encodeArchive } from './encodeArchive.js';
import { extractFeatures } from './extractFeatures.js';

/** Returns the bytes of tiles.pmtiles. */
export async function buildTiles(osm, credit) {
  const bounds = getRegionBounds(osm);
  const features = extractFeatures({
    osm,
    bounds,
    coast: assembleCoast(osm, bounds),
    placeList: extractPlaces(osm).list,
    codePoints: await readFontCodePoints(),
  });
  const layerIds = [...new Set(features.map(({ properties }) => properties.layer))];
  return encodeArchive(cutTiles(features), { bounds, credit, layerIds });
}

/** What the map style must know about the tiles before it loads them. */
export function getMapExtent(osm) {
  const bounds = getRegionBounds(osm);
  return { bounds, isSurroundedBySea: assembleCoast(osm, bounds).isSurroundedBySea };
}
