import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';

// MapLibre overzooms the last level. At this extent its coordinates are precise to about 0.25 m.
const MAX_ZOOM = 14;
const TILE_OPTIONS = { maxZoom: MAX_ZOOM, extent: 8192, buffer: 128, tolerance: 6 };
const LINE_NAME_MIN_ZOOM = 13;

function groupByLayer(features, zoom) {
  const layers = {};
  for (const feature of features) {
    const { layer, minZoom, ...tags } = feature.tags;
    if (zoom < minZoom) continue;
    const omitsNames = layer === 'transport' && zoom < LINE_NAME_MIN_ZOOM;
    layers[layer] ??= { features: [] };
    layers[layer].features.push({ ...feature, tags: omitsNames ? { class: tags.class } : tags });
  }
  return layers;
}

function encodeTile(features, zoom) {
  return vtPbf.fromGeojsonVt(groupByLayer(features, zoom), { version: 2, extent: TILE_OPTIONS.extent });
}

function* cutTileAndDescendants(tileIndex, zoom, x, y) {
  const tile = tileIndex.getTile(zoom, x, y);
  if (!tile) return;
  // A tile whose features are all too small for its zoom is empty, but its descendants may not be.
  if (tile.features.length > 0) yield { zoom, x, y, bytes: encodeTile(tile.features, zoom) };
  if (zoom === MAX_ZOOM) return;
  for (const childX of [2 * x, 2 * x + 1]) {
    for (const childY of [2 * y, 2 * y + 1]) yield* cutTileAndDescendants(tileIndex, zoom + 1, childX, childY);
  }
}

/** Cuts the features of `extractFeatures` into Mapbox Vector Tiles, each `{ zoom, x, y, bytes }`. */
export function cutTiles(features) {
  const tileIndex = new GeoJSONVT({ type: 'FeatureCollection', features }, TILE_OPTIONS);
  return [...cutTileAndDescendants(tileIndex, 0, 0, 0)];
}
