import { readFile } from 'node:fs/promises';
import { getCachedFile } from '../../scripts/region/cache.js';
import { resolveProjectPath } from '../../scripts/region/paths.js';
import { getRegionSource } from '../regionSource.js';

const CODE_PATHS = [
  'core/geo',
  'dev/operator/collections.js',
  'dev/operator/random.js',
  'dev/operator/network',
  'dev/operator/gtfs',
  'scripts/region/readOsmExtract.js',
].map(resolveProjectPath);
const CACHE_DIRECTORY = resolveProjectPath('.cache/operator');

/**
 * Returns `{ network, zipBytes }` for the extract at `osmPath`, or for the sample when it is null.
 * The builders are imported only on a cache miss.
 */
export async function loadOperatorFeed(osmPath, { onProgress } = {}) {
  const source = await getRegionSource(osmPath);
  const cacheOptions = { inputPaths: [...source.inputPaths, ...CODE_PATHS], cacheDirectory: CACHE_DIRECTORY };
  const networkPath = await getCachedFile({ ...cacheOptions, fileName: 'network.json' }, async () => {
    onProgress?.('Building the bus network and its timetable');
    const { buildNetwork } = await import('./network/buildNetwork.js');
    return JSON.stringify(buildNetwork(await source.loadOsm()));
  });
  const network = JSON.parse(await readFile(networkPath, 'utf8'));

  const zipPath = await getCachedFile({ ...cacheOptions, fileName: 'gtfs.zip' }, async () => {
    const { buildGtfsZip } = await import('./gtfs/buildGtfsZip.js');
    return buildGtfsZip(network);
  });
  return { network, zipBytes: await readFile(zipPath) };
}
