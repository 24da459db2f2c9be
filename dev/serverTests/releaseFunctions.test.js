import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { TIMETABLE_PATH } from '@waslet/core/api/paths.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { startFeedServer } from '../../functions/src/testing/feedServer.js';
import { buildRegion } from '../../scripts/region/buildRegion.js';
import { createExtractSource } from '../../scripts/region/extractSource.js';
import { writeTinyExtract } from '../../scripts/region/testing/tinyExtract.js';
import { stageRelease } from './testing/releaseInstance.js';
import { BOARD_PATH, buildFeed } from './testing/transitFixture.js';

const directory = mkdtempSync(path.join(tmpdir(), 'waslet-release-'));
after(() => rmSync(directory, { recursive: true }));

const extractPath = path.join(directory, 'tiny.osm.pbf');
const regionDirectory = path.join(directory, 'region');
await writeTinyExtract(extractPath);
await buildRegion(createExtractSource(extractPath), regionDirectory);
const release = await stageRelease(regionDirectory);

test('the bundle has no module from dev/, scripts/ or a testing directory', () => {
  const inputPaths = Object.keys(release.metafile.inputs);
  assert.ok(inputPaths.includes('core/api/answerRequest.js'));
  assert.deepEqual(
    inputPaths.filter((inputPath) => /^(dev|scripts)\/|^(core|functions)\/(.*\/)?testing\//.test(inputPath)),
    [],
  );
});

test('the bundle imports a feed and serves it with its region, outside the project', async (t) => {
  const environment = {
    GTFS_URL: (await startFeedServer(t, buildFeed('t1'))).url,
  };
  const instances = await Promise.all(
    ['importTimetable', 'transit'].map((name) => release.startFunction(name, environment)),
  );
  instances.forEach(({ stop }) => t.after(stop));
  const [importer, transit] = instances;

  await fetch(importer.origin, { method: 'POST' });
  const { stop } = await (await fetch(transit.origin + BOARD_PATH)).json();
  assert.equal(stop.locality, 'Ħal Żgħir');
  const timetableBytes = await (await fetch(transit.origin + TIMETABLE_PATH)).arrayBuffer();
  assert.deepEqual(loadTimetable(new Uint8Array(timetableBytes)).trips.ids, ['t1']);
});

test('the build says how to build a region when there is none', async () => {
  await assert.rejects(stageRelease(path.join(directory, 'absent')), /npm run region -- --osm FILE/);
});
