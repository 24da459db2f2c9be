import assert from 'node:assert/strict';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { openArchive } from './archive.js';
import { precheckRowLimit } from './precheckRowLimit.js';

const LIMIT = { max: 10_000, label: '10,000 rows' };
const ROW = 'trip-1,08:00:00,08:00:00,stop-1,1\n';

/** An entry whose last byte is damaged, which only a read to its end detects. */
function createEntryWithDamagedEnd(rowCount) {
  const zipBytes = Buffer.from(zipSync({ 'stop_times.txt': Buffer.from(ROW.repeat(rowCount)) }, { level: 0 }));
  zipBytes[zipBytes.lastIndexOf(ROW) + ROW.length - 1] = 0;
  return openArchive(zipBytes).get('stop_times.txt');
}

test('refuses a table past the limit before reading it to its end', () => {
  assert.throws(() => precheckRowLimit(createEntryWithDamagedEnd(12_000), LIMIT), /limit of 10,000 rows/);
});

test('reads a table near the limit to its end', () => {
  assert.throws(() => precheckRowLimit(createEntryWithDamagedEnd(9000), LIMIT), /checksum/);
});

test('reads only the start of a table well within the limit', () => {
  assert.doesNotThrow(() => precheckRowLimit(createEntryWithDamagedEnd(5000), LIMIT));
});
