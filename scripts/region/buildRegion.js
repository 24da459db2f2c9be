// The cached region build. `options` is `{ onProgress(text), cacheDirectory }`, both optional. Each step imports its
// code only on a cache miss, so that a warm start loads none of the steps' libraries.
import { readFile } from 'node:fs/promises';
import { getCachedFile } from './cache.js';
import { resolveProjectPath } from './paths.js';

const COMMON_CODE = ['core/geo', 'scripts/region/readOsmExtract.js', 'scripts/region/buildRegion.js'];
const PLACES_CODE = ['core/places', 'scripts/region/osm', 'scripts/region/places'];
const TILES_CODE = [...PLACES_CODE, 'scripts/region/tiles', 'scripts/region/glyphs.js'];

const STREETS_STEP = {
  fileName: 'streets.pbf',
  progressText: 'Building the walking graph',
  codePaths: ['core/streets'],
  async createContent(osm) {
    const { buildStreetGraph } = await import('@waslet/core/streets/buildStreetGraph.js');
    return buildStreetGraph(osm);
  },
};

const PLACES_STEP = {
  fileName: 'places.pbf',
  progressText: 'Listing the places',
  codePaths: PLACES_CODE,
  async createContent(osm) {
    const { encodePlaces } = await import('@waslet/core/places/encodePlaces.js');
    const { extractPlaces } = await import('./places/extractPlaces.js');
    return encodePlaces(extractPlaces(osm));
  },
};

const EXTENT_STEP = {
  fileName: 'extent.json',
  progressText: 'Tracing the coast',
  codePaths: TILES_CODE,
  async createContent(osm) {
    const { getMapExtent } = await import('./tiles/buildTiles.js');
    return JSON.stringify(getMapExtent(osm));
  },
};

const TILES_STEP = {
  fileName: 'tiles.pmtiles',
  progressText: 'Cutting the map tiles',
  codePaths: TILES_CODE,
  async createContent(osm, source) {
    const { buildTiles } = await import('./tiles/buildTiles.js');
    return buildTiles(osm, source.credit);
  },
};

function runStep(step, source, { onProgress, cacheDirectory }) {
  const inputPaths = [...source.inputPaths, ...[...COMMON_CODE, ...step.codePaths].map(resolveProjectPath)];
  return getCachedFile({ fileName: step.fileName, inputPaths, variant: source.credit, cacheDirectory }, async () => {
    const osm = await source.loadOsm();
    onProgress?.(step.progressText);
    return step.createContent(osm, source);
  });
}

/** Builds what the server needs of a region source, in the cache. Returns `{ streetsPath, placesPath }`. */
export async function buildRegionData(source, options = {}) {
  return {
    streetsPath: await runStep(STREETS_STEP, source, options),
    placesPath: await runStep(PLACES_STEP, source, options),
  };
}

/** Builds a whole region into `outputDirectory`. Returns its manifest and the paths of its cached data files. */
export async function buildRegion(source, outputDirectory, options = {}) {
  const extent = JSON.parse(await readFile(await runStep(EXTENT_STEP, source, options), 'utf8'));
  const { streetsPath, placesPath } = await buildRegionData(source, options);
  const tilesPath = await runStep(TILES_STEP, source, options);
  const manifest = { name: source.name, credit: source.credit, ...extent };
  const { writeRegionDirectory } = await import('./regionDirectory.js');
  await writeRegionDirectory(outputDirectory, manifest, { tiles: tilesPath, streets: streetsPath, places: placesPath });
  return { ...manifest, tilesPath, streetsPath, placesPath };
}

/** Builds a region with no map data, for a feed without an extract. Its glyphs draw the labels of stops and buses. */
export async function buildGlyphOnlyRegion({ name, bounds }, outputDirectory) {
  const { writeRegionDirectory } = await import('./regionDirectory.js');
  await writeRegionDirectory(outputDirectory, { name, credit: null, bounds, isSurroundedBySea: false }, {});
}
