import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csvFormat, dsvFormat } from 'd3-dsv';
import { buildFeedTables, buildFeedZip, buildShapeRows, zipTables } from '../testing/feedBuilder.js';
import { loadTimetable } from '../timetable/loadTimetable.js';
import { importFeed } from './importFeed.js';

const SPECIFICATION = {
  stops: { A: { name: 'Rabat, Gozo' } },
  trips: { t1: { calls: 'A 09:00 > B ? > C 09:20', shape: 's1' }, t2: { calls: 'C 09:30 > A 09:50', route: 'r2' } },
  dates: { daily: ['2026-03-10', '2026-03-14'] },
  tables: {
    'shapes.txt': buildShapeRows('s1', [
      [0, 0],
      [1000, 300],
      [2000, 0],
      [4000, 0],
    ]),
  },
};
const TABLES = buildFeedTables(SPECIFICATION);

const importTables = (changedTables) =>
  importFeed(buildFeedZip({ ...SPECIFICATION, tables: { ...TABLES, ...changedTables } }));
const mapText = (changeText) => (path, rows) => [path, changeText(csvFormat(rows))];

/** Imports the feed with `fields` changed in the first row of a table. */
function importWithFirstRow(fileName, fields) {
  const [firstRow, ...otherRows] = TABLES[fileName];
  return importTables({ [fileName]: [{ ...firstRow, ...fields }, ...otherRows] });
}

const EXPORT_VARIANTS = {
  'byte-order marks and CRLF': mapText((text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`),
  'space-padded one-digit hours': mapText((text) => text.replaceAll(',09:', ', 9:')),
  'blank lines between rows': mapText((text) => text.replaceAll('\n', '\n\n\n')),
  'upper-case headers with spaces': mapText((text) =>
    text.replace(/.*/, (line) => line.toUpperCase().replaceAll('_', ' ')),
  ),
  'ISO dates': mapText((text) => text.replace(/,(2026)(03)(\d\d),/g, ',$1-$2-$3,')),
  'semicolon separators': (path, rows) => [path, dsvFormat(';').format(rows)],
  'reversed rows': (path, rows) => [path, rows.toReversed()],
  'reversed columns': (path, rows) => [path, csvFormat(rows, Object.keys(rows[0]).reverse())],
  'nested directories': (path, rows) => [`export/March 2026/${path}`, rows],
  'Windows paths in upper case': (path, rows) => [`EXPORT\\${path.toUpperCase()}`, rows],
};

for (const [variant, exportTable] of Object.entries(EXPORT_VARIANTS)) {
  test(`stores the same timetable for a feed with ${variant}`, () => {
    const files = Object.entries(TABLES).map(([path, rows]) => exportTable(path, rows));
    assert.deepEqual(importFeed(zipTables(Object.fromEntries(files))), importTables({}));
  });
}

test('ignores stray files, resource forks and an old copy in a subdirectory', () => {
  const strayFiles = { 'notes.pdf': '%PDF', '__MACOSX/stops.txt': '\0\0', '._trips.txt': '\0', 'old/stops.txt': 'x' };
  assert.deepEqual(importTables(strayFiles), importTables({}));
});

test('treats ids as text', () => {
  const stops = { '01': 0, 1: 500, '1.0': 900, ['__proto__']: 1500 };
  const zipBytes = buildFeedZip({ stops, trips: { t1: '01 09:00 > 1 09:05 > 1.0 09:08 > __proto__ 09:10' } });
  const timetable = loadTimetable(importFeed(zipBytes).bytes);
  const stopIds = Array.from(timetable.calls.stopIndexes, (stopIndex) => timetable.stops.ids[stopIndex]);
  assert.deepEqual(stopIds, ['01', '1', '1.0', '__proto__']);
});

test('reports the size and the dates of a clean feed', () => {
  assert.deepEqual(importTables({}).report, {
    stopCount: 8,
    routeCount: 2,
    tripCount: 2,
    stopTimeCount: 5,
    firstDate: '2026-03-10',
    lastDate: '2026-03-14',
    droppedTripCount: 0,
    issues: [],
  });
});

for (const fileName of ['agency.txt', 'stops.txt', 'routes.txt', 'trips.txt', 'stop_times.txt', 'calendar_dates.txt']) {
  test(`refuses a feed without ${fileName}`, () => {
    assert.throws(() => importTables({ [fileName]: null }), {
      name: 'FeedError',
      message: new RegExp(`missing.*${fileName}`),
    });
  });
}

test('refuses a table without a required column', () => {
  const expected = { name: 'FeedError', message: 'stop_times.txt, line 1: missing required column stop_sequence' };
  assert.throws(() => importTables({ 'stop_times.txt': 'trip_id,arrival_time,departure_time,stop_id' }), expected);
});

const INVALID_VALUES = [
  ['stop_times.txt', 'arrival_time', '9 am'],
  ['stops.txt', 'stop_lat', '135.9'],
  ['calendar_dates.txt', 'date', '10/03/2026'],
  ['agency.txt', 'agency_timezone', 'Malta Time'],
];

for (const [fileName, column, value] of INVALID_VALUES) {
  test(`refuses an invalid ${column} by file, line, column and value`, () => {
    const message = new RegExp(`^${fileName}, line 2, column ${column}: expected .*"${value}"$`);
    assert.throws(() => importWithFirstRow(fileName, { [column]: value }), { name: 'FeedError', message });
  });
}

const TRIP_FAULTS = [
  ['unknown_stop', 'stop_times.txt', { stop_id: 'absent' }],
  ['unknown_route', 'trips.txt', { route_id: 'absent' }],
  ['unknown_service', 'trips.txt', { service_id: 'absent' }],
  ['trip_without_end_times', 'stop_times.txt', { arrival_time: '', departure_time: '' }],
];

for (const [code, fileName, fields] of TRIP_FAULTS) {
  test(`drops and counts only the trip with the fault ${code}`, () => {
    const { bytes, report } = importWithFirstRow(fileName, fields);
    assert.deepEqual(loadTimetable(bytes).trips.ids, ['t2']);
    assert.equal(report.droppedTripCount, 1);
    assert.deepEqual(
      report.issues.map((issue) => [issue.code, issue.count]),
      [[code, 1]],
    );
  });
}

test('counts a stop time of an unknown trip with its location', () => {
  const { report } = importWithFirstRow('stop_times.txt', { trip_id: 'absent' });
  assert.deepEqual(report.issues[0], {
    code: 'unknown_trip',
    count: 1,
    example: 'stop_times.txt, line 2: trip_id "absent"',
  });
});

test('skips and counts a shape point with no position', () => {
  const { report } = importWithFirstRow('shapes.txt', { shape_pt_lat: '', shape_pt_lon: '' });
  assert.deepEqual([report.tripCount, report.issues[0].code], [2, 'shape_point_without_position']);
});

test('keeps and counts each trip whose shape is absent', () => {
  const trip = { calls: 'A 09:00 > B 09:10', shape: 'absent' };
  const { report } = importFeed(zipTables(buildFeedTables({ trips: { t1: trip, t2: trip } })));
  assert.deepEqual([report.tripCount, report.issues[0].code, report.issues[0].count], [2, 'unknown_shape', 2]);
});

test('refuses a feed in which every trip is dropped, and names the cause', () => {
  const calendarDates = [{ service_id: 'other', date: 20260310, exception_type: 1 }];
  assert.throws(
    () => importTables({ 'calendar_dates.txt': calendarDates }),
    /no usable trip: unknown_service \(2, first at trips\.txt/,
  );
});

test('refuses a feed whose services are never active', () => {
  const calendarDates = [{ service_id: 'daily', date: 20260310, exception_type: 2 }];
  assert.throws(() => importTables({ 'calendar_dates.txt': calendarDates }), /no date on which a trip runs/);
});

test('accepts empty optional tables', () => {
  assert.deepEqual(
    importTables({ 'frequencies.txt': '', 'transfers.txt': '\n', 'calendar.txt': '' }),
    importTables({}),
  );
});

test('replaces control characters in a name with one space', () => {
  const { bytes } = importWithFirstRow('stops.txt', { stop_name: 'Rabat\r\n\tGozo\0' });
  assert.equal(loadTimetable(bytes).stops.names[0], 'Rabat Gozo');
});
