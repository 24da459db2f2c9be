import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { parseDevFlags, readSourceBytes } from './flags.js';

const FEED_URL = 'http://127.0.0.1:5055/gtfs.zip';
const FILE_PATH = import.meta.filename;

test('no flags select the sample and the system time', () => {
  assert.deepEqual(parseDevFlags([]), { osmPath: null, feedSource: null, realtimeSources: [], nowMs: null });
});

test('paths become absolute and URLs stay unchanged', () => {
  const relativePath = path.relative(process.cwd(), FILE_PATH);
  const flags = parseDevFlags(['--feed', FEED_URL, '--realtime', relativePath, '--realtime', FEED_URL]);
  assert.deepEqual(flags.realtimeSources, [FILE_PATH, FEED_URL]);
});

for (const instant of ['2027-01-13T08:00:00Z', '2027-01-13T09:00:00.000+01:00', '2027-01-13T09:00+01:00']) {
  test(`--now accepts ${instant}`, () => {
    assert.equal(parseDevFlags(['--now', instant]).nowMs, Date.UTC(2027, 0, 13, 8));
  });
}

const REFUSALS = {
  'an unknown flag': [['--fed', FEED_URL], /--fed/],
  'a missing file': [['--osm', 'missing.osm.pbf'], /--osm: "missing.osm.pbf" is not a file/],
  '--realtime without --feed': [['--realtime', FEED_URL], /requires --feed/],
  'a time without an offset': [['--now', '2027-01-13T08:00:00'], /not an ISO 8601 instant/],
};
for (const [description, [args, expectedMessage]] of Object.entries(REFUSALS)) {
  test(`${description} is refused`, () => assert.throws(() => parseDevFlags(args), expectedMessage));
}

test('a file that exceeds the size limit is refused with the name of the limit', async () => {
  await assert.rejects(readSourceBytes(FILE_PATH, { max: 10, label: '10 bytes' }), /exceeds the limit of 10 bytes/);
});
