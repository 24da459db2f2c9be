import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';
import { createOsmFixture, parseLine } from '../testing/osmFixture.js';
import { createTinyFixture } from '../testing/tinyExtract.js';
import { buildTiles } from './buildTiles.js';

const VALLETTA_TILES = { 10: [553, 402], 14: [8852, 6439] };

async function openArchive(osm) {
  return new PMTiles(new FileSource(new File([await buildTiles(osm, 'Test')], 'tiles.pmtiles')));
}

async function readFeatures(osm, layerId, zoom = 14) {
  const { data } = await (await openArchive(osm)).getZxy(zoom, ...VALLETTA_TILES[zoom]);
  const layer = new VectorTile(new Pbf(data)).layers[layerId];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index));
}

async function readProperty(osm, layerId, property, zoom) {
  return (await readFeatures(osm, layerId, zoom)).map(({ properties }) => properties[property]);
}

test('the archive header has the bounds of the coast, without a ferry route that leaves it', async () => {
  const { osm, addWay } = createTinyFixture();
  addWay(parseLine('0,250 0,90000'), { route: 'ferry' });
  const { minLon, minLat, maxLon, maxLat } = await (await openArchive(osm)).getHeader();
  const bounds = [minLon, minLat, maxLon, maxLat].map((degrees) => degrees.toFixed(4));
  assert.deepEqual(bounds, ['14.5113', '35.8962', '14.5179', '35.9016']);
});

test('main roads follow minor streets in drawing order', async () => {
  assert.deepEqual(await readProperty(createTinyFixture().osm, 'transport', 'class'), ['minor', 'primary']);
});

test('minor streets are absent from low zooms', async () => {
  assert.deepEqual(await readProperty(createTinyFixture().osm, 'transport', 'class', 10), ['primary']);
});

test('a multipolygon keeps its hole', async () => {
  const [building] = await readFeatures(createTinyFixture().osm, 'building');
  assert.equal(building.loadGeometry().length, 2);
});

test('a multipolygon ring is assembled from ways of opposite direction', async () => {
  const { osm, addRelation } = createTinyFixture();
  const outer = [parseLine('10,-90 90,-90 90,-30'), parseLine('10,-90 10,-30 90,-30')];
  addRelation({ outer }, { type: 'multipolygon', natural: 'water' });
  assert.deepEqual(await readProperty(osm, 'water', 'class'), ['lake']);
});

test('ways of one street are joined into one feature', async () => {
  const { osm, addWay } = createOsmFixture();
  addWay(parseLine('0,0 50,0'), { highway: 'residential', name: 'Triq Twila' });
  addWay(parseLine('100,0 50,0'), { highway: 'residential', name: 'Triq Twila' });
  assert.deepEqual(await readProperty(osm, 'transport', 'name'), ['Triq Twila']);
});

test('a way is split at a node that the extract lacks', async () => {
  const { osm, addWay, addNode } = createOsmFixture();
  addWay(parseLine('0,0 50,0 100,0 150,0 200,0'), { highway: 'residential' });
  osm.nodes.delete(addNode([100, 0]));
  assert.equal((await readFeatures(osm, 'transport')).length, 2);
});

test('a town label carries its local and English names', async () => {
  const [{ properties }] = await readFeatures(createTinyFixture().osm, 'place');
  assert.deepEqual([properties.name, properties.name_en], ['Ħal Żgħir', 'Little Town']);
});

test('a name that the font cannot draw is replaced by the English name', async () => {
  const { osm, addWay } = createOsmFixture();
  addWay(parseLine('0,0 50,0'), { highway: 'residential', name: 'Οδός Ερμού', 'name:en': 'Ermou Street' });
  assert.deepEqual(await readProperty(osm, 'transport', 'name'), ['Ermou Street']);
});

test('a narrow no-break space, which the font lacks, becomes a space', async () => {
  const { osm, addWay } = createOsmFixture();
  addWay(parseLine('0,0 50,0'), { highway: 'residential', name: 'Route\u202f1' });
  assert.deepEqual(await readProperty(osm, 'transport', 'name'), ['Route 1']);
});

test('buildTiles rejects an extract with no streets', async () => {
  await assert.rejects(buildTiles(createOsmFixture().osm, 'Test'), /contains no streets/);
});
