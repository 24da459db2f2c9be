import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { importFeed } from '../gtfs/importFeed.js';
import { generateDamagedBytes } from '../testing/damagedBytes.js';
import { buildFeedZip, buildTimetable } from '../testing/feedBuilder.js';
import { decodeTimetable, encodeTimetable, TimetableError } from './format.js';
import { loadTimetable } from './loadTimetable.js';

const { bytes } = importFeed(buildFeedZip({ trips: { t1: 'A 09:00 > B 09:10' } }));

test('round-trips extreme integers and any text', () => {
  const tables = { sample: { values: Int32Array.of(2 ** 31 - 1, -(2 ** 31), 0, -1), texts: ['Ħ’🚌', null] } };
  assert.deepEqual(decodeTimetable(encodeTimetable({ properties: {}, tables })).tables, tables);
});

test('loads bytes that start at an odd offset of their buffer', () => {
  assert.deepEqual(loadTimetable(Uint8Array.of(0, ...bytes).subarray(1)), loadTimetable(bytes));
});

test('changes the version when one time changes', () => {
  assert.notEqual(buildTimetable({ trips: { t1: 'A 09:00 > B 09:11' } }).version, loadTimetable(bytes).version);
});

test('refuses another format version by number', () => {
  assert.throws(() => loadTimetable(bytes.with(4, 7)), /format version 7, expected 1/);
});

test('refuses any damaged bytes with a TimetableError', () => {
  const property = fc.property(generateDamagedBytes(bytes), (damaged) => {
    assert.throws(() => loadTimetable(damaged), TimetableError);
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
