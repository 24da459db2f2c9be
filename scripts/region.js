// Builds the map tiles, walking graph, places and glyphs of a region from an OpenStreetMap extract.
import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildRegion } from './region/buildRegion.js';
import { createExtractSource } from './region/extractSource.js';
import { RELEASE_REGION_DIRECTORY } from './region/paths.js';

const USAGE = 'Usage: npm run region -- --osm FILE.osm.pbf [--name NAME] [--out DIRECTORY] [--cache DIRECTORY]';
const BYTES_PER_MEGABYTE = 1e6;
const OPTIONS = {
  osm: { type: 'string' },
  name: { type: 'string' },
  out: { type: 'string', default: RELEASE_REGION_DIRECTORY },
  cache: { type: 'string' },
  help: { type: 'boolean' },
};

function printFileSize(filePath) {
  console.log(
    `  ${path.basename(filePath).padEnd(14)} ${(statSync(filePath).size / BYTES_PER_MEGABYTE).toFixed(2)} MB`,
  );
}

async function runCommand() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  if (!values.osm) throw new Error(USAGE);

  const source = createExtractSource(values.osm, values.name);
  console.log(`Reading ${values.osm}`);
  const region = await buildRegion(source, values.out, { onProgress: console.log, cacheDirectory: values.cache });
  console.log(`Built ${region.name} in ${process.uptime().toFixed(1)} s: ${values.out}`);
  [region.tilesPath, region.streetsPath, region.placesPath].forEach(printFileSize);
}

try {
  await runCommand();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
