import { cpSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { resolveProjectPath } from '../region/paths.js';

const REGION_FILE_NAMES = ['streets.pbf', 'places.pbf'];
// Inlined CommonJS packages call require() for Node's built-in modules, and an ES module has no require.
const REQUIRE_DEFINITION =
  "import { createRequire as createBundleRequire } from 'node:module';" +
  'const require = createBundleRequire(import.meta.url);';

/**
 * Bundles the release entry and its worker into `outputDirectory` with the streets and places of `regionDirectory`. Only the
 * dependencies in functions/package.json stay external. Writes esbuild's metafile to meta.json and returns it.
 */
export async function buildFunctions({ regionDirectory, outputDirectory }) {
  if (!REGION_FILE_NAMES.every((fileName) => existsSync(path.join(regionDirectory, fileName)))) {
    throw new Error(`No region is built in ${regionDirectory}. Build one with: npm run region -- --osm FILE`);
  }

  rmSync(outputDirectory, { recursive: true, force: true });
  const { dependencies } = JSON.parse(readFileSync(resolveProjectPath('functions/package.json'), 'utf8'));
  const { metafile } = await build({
    absWorkingDir: resolveProjectPath('.'),
    entryPoints: ['functions/index.js', 'functions/transitWorker.js'],
    outdir: outputDirectory,
    external: Object.keys(dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    banner: { js: REQUIRE_DEFINITION },
    metafile: true,
  });

  for (const fileName of REGION_FILE_NAMES) {
    cpSync(path.join(regionDirectory, fileName), path.join(outputDirectory, 'region', fileName));
  }
  writeFileSync(path.join(outputDirectory, 'meta.json'), JSON.stringify(metafile));
  return metafile;
}
