import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { getPlacesOfKind, loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { buildGlyphOnlyRegion, buildRegion, buildRegionData } from './buildRegion.js';
import { createExtractSource } from './extractSource.js';
import { resolveProjectPath } from './paths.js';
import { createTemporaryDirectory } from './testing/temporaryDirectory.js';
import { writeTinyExtract } from './testing/tinyExtract.js';

async function prepareBuild(context, name) {
  const resolvePath = createTemporaryDirectory(context);
  const osmPath = resolvePath('tiny-island-latest.osm.pbf');
  await writeTinyExtract(osmPath);
  const progressLines = [];
  const options = { cacheDirectory: resolvePath('cache'), onProgress: (text) => progressLines.push(text) };
  return {
    osmPath,
    source: createExtractSource(osmPath, name),
    directory: resolvePath('region'),
    options,
    progressLines,
  };
}

/** Evaluates index.js with each asset replaced by the bytes of its file. */
function loadRegionModule(directory) {
  const source = readFileSync(path.join(directory, 'index.js'), 'utf8').replace('export const', '');
  return runInNewContext(source, { require: (assetPath) => readFileSync(path.join(directory, assetPath)) });
}

test('buildRegion writes an index module whose assets hold the extract', async (context) => {
  const { source, directory, options } = await prepareBuild(context);
  await buildRegion(source, directory, options);
  const [hotel] = getPlacesOfKind(loadPlaces(loadRegionModule(directory).places), 'hotel');
  assert.equal(hotel.name, 'Harbour Hotel');
});

test('buildRegion writes the name, credit and surroundings to region.json', async (context) => {
  const { source, directory, options } = await prepareBuild(context);
  await buildRegion(source, directory, options);
  const { name, credit, isSurroundedBySea } = JSON.parse(readFileSync(path.join(directory, 'region.json')));
  assert.deepEqual([name, credit, isSurroundedBySea], ['Tiny Island', '© OpenStreetMap contributors', true]);
});

test('buildRegion escapes the region name in the index module', async (context) => {
  const name = `Ta' "Xbiex"\n};`;
  const { source, directory, options } = await prepareBuild(context, name);
  await buildRegion(source, directory, options);
  assert.equal(loadRegionModule(directory).name, name);
});

test('a cached buildRegion does not load the extract', async (context) => {
  const { source, directory, options } = await prepareBuild(context);
  await buildRegion(source, directory, options);
  const loadOsm = context.mock.fn();
  await buildRegion({ ...source, loadOsm }, directory, options);
  assert.equal(loadOsm.mock.callCount(), 0);
});

test('buildRegionData cuts no tiles', async (context) => {
  const { source, options, progressLines } = await prepareBuild(context);
  await buildRegionData(source, options);
  assert.deepEqual(progressLines, ['Building the walking graph', 'Listing the places']);
});

test('buildGlyphOnlyRegion removes the data files of an earlier region', async (context) => {
  const { source, directory, options } = await prepareBuild(context);
  await buildRegion(source, directory, options);
  await buildGlyphOnlyRegion({ name: 'Kingston', bounds: [-77, 44, -76, 45] }, directory);
  assert.deepEqual([loadRegionModule(directory).tiles, existsSync(path.join(directory, 'streets.pbf'))], [null, false]);
});

test('every font stack has the glyph range of the Maltese letters', async (context) => {
  const { directory } = await prepareBuild(context);
  await buildGlyphOnlyRegion({ name: 'Kingston', bounds: [-77, 44, -76, 45] }, directory);
  const { glyphs, emptyGlyphs } = loadRegionModule(directory);
  const fontStacks = Object.keys(glyphs).filter((stack) => glyphs[stack]['256-511'].length > emptyGlyphs.length);
  assert.deepEqual(fontStacks, ['Outfit-Regular', 'Outfit-SemiBold']);
});

test('the region command reports a damaged extract in one line and writes nothing', async (context) => {
  const { osmPath, directory } = await prepareBuild(context);
  writeFileSync(osmPath, 'not an extract');
  const commandArguments = [resolveProjectPath('scripts/region.js'), '--osm', osmPath, '--out', directory];
  const { status, stderr } = spawnSync(process.execPath, commandArguments, { encoding: 'utf8' });
  assert.deepEqual(
    [status, stderr, existsSync(directory)],
    [1, `${osmPath} is damaged or is not an OpenStreetMap .osm.pbf file.\n`, false],
  );
});
