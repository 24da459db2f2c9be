import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { createExtractSource } from './extractSource.js';
import { readOsmExtract } from './readOsmExtract.js';
import { encodeOsmPbf } from './testing/encodeOsmPbf.js';
import { createTemporaryDirectory } from './testing/temporaryDirectory.js';
import { createTinyFixture } from './testing/tinyExtract.js';

const { osm: expectedOsm } = createTinyFixture();
const extractBytes = encodeOsmPbf(expectedOsm);

function readBytesAsExtract(context, bytes) {
  const osmPath = createTemporaryDirectory(context)('input.osm.pbf');
  writeFileSync(osmPath, bytes);
  return readOsmExtract(osmPath);
}

test('readOsmExtract returns the ways and relations of the file', async (context) => {
  const { ways, relations } = await readBytesAsExtract(context, extractBytes);
  assert.deepEqual({ ways, relations }, { ways: expectedOsm.ways, relations: expectedOsm.relations });
});

test('readOsmExtract gives an untagged node an empty tags object', async (context) => {
  const { nodes } = await readBytesAsExtract(context, extractBytes);
  assert.deepEqual(nodes.get(1).tags, {});
});

const DAMAGED_FILES = {
  'a truncated file': extractBytes.subarray(0, -20),
  'an XML extract': Buffer.from('<?xml version="1.0"?><osm version="0.6"></osm>'),
  'a corrupt compressed block': Buffer.from(extractBytes).fill(0, 100, 140),
};

for (const [description, bytes] of Object.entries(DAMAGED_FILES)) {
  test(`readOsmExtract rejects ${description} and names the file`, async (context) => {
    await assert.rejects(readBytesAsExtract(context, bytes), /input\.osm\.pbf is damaged/);
  });
}

test('readOsmExtract rejects an empty file', async (context) => {
  await assert.rejects(readBytesAsExtract(context, Buffer.alloc(0)), /contains no OpenStreetMap nodes/);
});

test('createExtractSource throws for a missing file', (context) => {
  const osmPath = createTemporaryDirectory(context)('absent.osm.pbf');
  assert.throws(() => createExtractSource(osmPath), /no OpenStreetMap extract at .*absent\.osm\.pbf/);
});
