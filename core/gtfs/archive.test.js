import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csvFormat } from 'd3-dsv';
import fc from 'fast-check';
import { unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { listDepartures } from '../departures/board.js';
import { generateDamagedBytes } from '../testing/damagedBytes.js';
import { buildFeedTables, buildShapeRows, getTestTimeMs, zipTables } from '../testing/feedBuilder.js';
import { loadTimetable } from '../timetable/loadTimetable.js';
import { describeRoute } from '../timetable/routes.js';
import { FeedError } from './feedError.js';
import { importFeed } from './importFeed.js';

const TABLES = buildFeedTables({
  stops: { S: { isStation: true }, A: { parent: 'S' } },
  trips: { t1: { calls: 'A 09:00 > B ? > C 09:20', shape: 's1' }, t2: 'C 00:00 > A 00:20' },
  tables: {
    'shapes.txt': buildShapeRows('s1', [
      [0, 0],
      [2000, 50],
      [4000, 0],
    ]),
    'frequencies.txt': [{ trip_id: 't2', start_time: '09:00:00', end_time: '10:00:00', headway_secs: 900 }],
    'transfers.txt': [{ from_stop_id: 'C', to_stop_id: 'C', transfer_type: 2, min_transfer_time: 120 }],
  },
});
const ZIP_BYTES = zipTables(TABLES);
const DIRECTORY_OFFSET = Buffer.from(ZIP_BYTES).indexOf('PK\x01\x02');
const ENTRY_BYTES = ZIP_BYTES.subarray(0, DIRECTORY_OFFSET);
const DIRECTORY_BYTES = ZIP_BYTES.subarray(DIRECTORY_OFFSET);
// In a central directory record, the unzipped size lies this many bytes before the file name.
const SIZE_OFFSET_BEFORE_NAME = 22;

function setDeclaredSize(zipBytes, fileName, size) {
  const patched = Buffer.from(zipBytes);
  patched.writeUInt32LE(size, patched.lastIndexOf(fileName) - SIZE_OFFSET_BEFORE_NAME);
  return patched;
}

/** Returns the loaded timetable, or null after a FeedError. Any other error fails the test. */
function importOrRefuse(zipBytes) {
  try {
    return loadTimetable(importFeed(zipBytes).bytes);
  } catch (error) {
    assert.ok(error instanceof FeedError, error);
    return null;
  }
}

test('reads a zip that was written as a stream, with its sizes after the data', () => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(unzipSync(ZIP_BYTES))) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  assert.deepEqual(importFeed(Buffer.concat(chunks)), importFeed(ZIP_BYTES));
});

test('refuses bytes that are no zip', () => {
  assert.throws(() => importFeed(Buffer.from('<html>502 Bad Gateway</html>')), /not a complete zip file/);
});

test('refuses half a zip', () => {
  assert.throws(() => importFeed(ZIP_BYTES.subarray(0, ZIP_BYTES.length / 2)), /not a complete zip file/);
});

test('refuses a zip with two feeds', () => {
  const listFiles = (directory) => Object.entries(TABLES).map(([path, rows]) => [`${directory}/${path}`, rows]);
  const zipBytes = zipTables(Object.fromEntries([...listFiles('summer'), ...listFiles('winter')]));
  assert.throws(() => importFeed(zipBytes), /more than one feed, in "summer" and "winter"/);
});

test('refuses a zip past the zipped size limit', () => {
  assert.throws(() => importFeed(new Uint8Array(200_000_001)), /limit of 200 MB zipped/);
});

test('refuses a zip whose declared size is past the unzipped size limit', () => {
  const storedZip = zipSync(unzipSync(ZIP_BYTES), { level: 0 });
  assert.throws(() => importFeed(setDeclaredSize(storedZip, 'stop_times.txt', 3e9)), /limit of 2 GB unzipped/);
});

test('refuses an entry that inflates beyond its declared size', () => {
  const zipBytes = zipTables({ ...TABLES, 'stop_times.txt': csvFormat(TABLES['stop_times.txt']) + '\n'.repeat(1e6) });
  assert.throws(
    () => importFeed(setDeclaredSize(zipBytes, 'stop_times.txt', 1000)),
    /stop_times\.txt .* declared 1000 bytes/,
  );
});

test('refuses more than 20 million stop times before it parses them', () => {
  const stopTimes = Buffer.alloc(20_000_002 * 8, 't,,,A,1\n');
  const zipBytes = zipSync({ ...unzipSync(ZIP_BYTES), 'stop_times.txt': stopTimes }, { level: 0 });
  assert.throws(() => importFeed(zipBytes), /stop_times\.txt exceeds the limit of 20 million stop times/);
});

test('refuses headways that expand past the run limit', () => {
  const headway = { trip_id: 't2', start_time: '00:00:00', end_time: '999:00:00', headway_secs: 1 };
  const zipBytes = zipTables({ ...TABLES, 'frequencies.txt': [headway, headway, headway] });
  assert.throws(() => importFeed(zipBytes), /frequencies\.txt exceeds the limit of 10 million runs/);
});

test('refuses any zip whose compressed tables are damaged', () => {
  const { version } = importOrRefuse(ZIP_BYTES);
  const property = fc.property(generateDamagedBytes(ENTRY_BYTES), (entryBytes) => {
    const timetable = importOrRefuse(Buffer.concat([entryBytes, DIRECTORY_BYTES]));
    return timetable === null || timetable.version === version;
  });
  fc.assert(property, { seed: 1, numRuns: 80 });
});

test('refuses a damaged central directory, or reads the tables that it still lists', () => {
  const property = fc.property(generateDamagedBytes(DIRECTORY_BYTES), (directoryBytes) => {
    const timetable = importOrRefuse(Buffer.concat([ENTRY_BYTES, directoryBytes]));
    return timetable === null || timetable.trips.count === 2;
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('refuses any damaged value, or yields a timetable that answers', () => {
  const cells = Object.entries(TABLES).flatMap(([fileName, rows]) =>
    rows.flatMap((row, rowIndex) => Object.keys(row).map((column) => ({ fileName, rowIndex, column }))),
  );
  const edgeValues = ['', '0', '1', '-1', '90', '1e99', '2147483647', '999:00:00', '00:00', 'A', 'S', 't1', '99991231'];
  const edit = fc.tuple(
    fc.constantFrom(...cells),
    fc.oneof(fc.constantFrom(...edgeValues), fc.string({ maxLength: 4 })),
  );
  const property = fc.property(fc.noBias(fc.array(edit, { minLength: 1, maxLength: 3 })), (edits) => {
    const tables = structuredClone(TABLES);
    for (const [{ fileName, rowIndex, column }, value] of edits) tables[fileName][rowIndex][column] = value;
    const timetable = importOrRefuse(zipTables(tables));
    if (!timetable) return;
    const context = { timetable, realtime: null, nowMs: getTestTimeMs('08:00') };
    const times = listDepartures(context, timetable.calls.stopIndexes[0]).map(({ scheduledAt }) => scheduledAt);
    assert.deepEqual(times, times.toSorted());
    assert.ok(describeRoute(timetable, timetable.patterns.routeIndexes[0]).directions[0].stopIds.length >= 2);
  });
  fc.assert(property, { seed: 2, numRuns: 80 });
});
