// A region source is `{ name, credit, inputPaths, loadOsm() }`. `inputPaths` are the files and directories that
// determine its data, and `loadOsm` is memoised.
import { statSync } from 'node:fs';
import path from 'node:path';
import { readOsmExtract } from './readOsmExtract.js';

const OSM_CREDIT = '© OpenStreetMap contributors';

/** "porto-alegre-latest.osm.pbf" gives "Porto Alegre". */
function getNameFromPath(osmPath) {
  return path
    .basename(osmPath)
    .replace(/(-latest|-\d+)?(\.osm)?\.pbf$/, '')
    .replace(/[-_]+/g, ' ')
    .replace(/(^| )\p{L}/gu, (initial) => initial.toUpperCase());
}

export function createExtractSource(osmPath, name = getNameFromPath(osmPath)) {
  if (!statSync(osmPath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no OpenStreetMap extract at ${osmPath}.`);
  }
  let osmPromise;
  return { name, credit: OSM_CREDIT, inputPaths: [osmPath], loadOsm: () => (osmPromise ??= readOsmExtract(osmPath)) };
}
