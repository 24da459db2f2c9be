import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildContext, formatBoard, listStopDepartures } from '../testing/contextBuilder.js';
import { buildFeedTables, buildShapeRows, buildTimetable } from '../testing/feedBuilder.js';

/** Adds `columnValues[column][position]` to the stop times of a feed with one trip. */
function buildWithStopTimeColumns(calls, columnValues) {
  const trips = { t1: calls };
  const rows = buildFeedTables({ trips })['stop_times.txt'].map((row, position) => ({
    ...row,
    ...Object.fromEntries(Object.entries(columnValues).map(([column, values]) => [column, values[position]])),
  }));
  return buildContext({ trips, tables: { 'stop_times.txt': rows } });
}

const createHeadway = (startTime, endTime, seconds) => ({
  trip_id: 't1',
  start_time: startTime,
  end_time: endTime,
  headway_secs: seconds,
});

test('shares one pattern and one time profile between equal trips', () => {
  const { patterns, times, runs } = buildTimetable({ trips: { t1: 'A 10:00 > B 10:10', t2: 'A 09:00 > B 09:10' } });
  assert.deepEqual([patterns.count, times.arrivalSeconds.length], [1, 2]);
  assert.deepEqual([...runs.startSeconds], [32_400, 36_000]);
});

test('interpolates a blank time by straight-line distance when there is no shape', () => {
  const context = buildContext({ stops: { B: 1000 }, trips: { t1: 'A 08:58-09:00 > B ? > C 09:20-09:25' } });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:05 scheduled']);
});

test('interpolates a blank time along the shape', () => {
  const shape = buildShapeRows('s1', [
    [0, 0],
    [0, 2000],
    [2000, 2000],
    [2000, 0],
    [4000, 0],
  ]);
  const context = buildContext({
    trips: { t1: { calls: 'A 09:00 > B ? > C 09:20', shape: 's1' } },
    tables: { 'shapes.txt': shape },
  });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:15 scheduled']);
});

test('prefers shape_dist_traveled for interpolation', () => {
  const context = buildWithStopTimeColumns('A 09:00 > B ? > C 09:20', { shape_dist_traveled: [0, 4.5, 5] });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:18 scheduled']);
});

test('spaces blank times evenly between stops at one position', () => {
  const context = buildContext({ stops: { B: 0, C: 0 }, trips: { t1: 'A 09:00 > B ? > C 09:20' } });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:10 scheduled']);
});

test('uses the arrival time for a blank departure time', () => {
  const context = buildWithStopTimeColumns('A 09:00 > B 09:03 > C 09:20', { departure_time: ['', '', ''] });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:03 scheduled']);
});

test('continues past 24:00 when a trip wraps at midnight', () => {
  const context = buildContext({ now: '23:00', trips: { t1: 'A 23:50 > B 00:05 > C 00:20' } });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 00:05 scheduled']);
});

test('raises a timetabled time that runs backwards', () => {
  const context = buildContext({ trips: { t1: 'A 09:10 > B 09:08 > C 09:20' } });
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:10 scheduled']);
});

test('orders calls by the numeric value of stop_sequence', () => {
  const context = buildWithStopTimeColumns('B 09:10 > A 09:00 > C 09:20', { stop_sequence: [10, 9, 100] });
  assert.deepEqual([...context.timetable.labels.sequences], [9, 10, 100]);
});

test('applies a stop headsign to its own call only', () => {
  const context = buildWithStopTimeColumns('A 09:00 > B 09:10 > C 09:20', { stop_headsign: ['Airport', '', ''] });
  assert.deepEqual(
    ['A', 'B'].map((stopId) => listStopDepartures(context, stopId)[0].headsign),
    ['Airport', 'Stop C'],
  );
});

test('expands each headway period up to, and excluding, its end time', () => {
  const headways = [createHeadway('09:00:00', '09:30:00', 900), createHeadway('09:30:00', '10:30:00', 1800)];
  const context = buildContext({
    trips: { t1: 'A 05:58-06:00 > B 06:05 > C 06:10' },
    tables: { 'frequencies.txt': headways },
  });
  assert.deepEqual(
    formatBoard(context, 'B'),
    ['09:05', '09:20', '09:35', '10:05'].map((time) => `t1 ${time} scheduled`),
  );
});

test('resolves the stop, route and trip references of transfers', () => {
  const { transfers, stops, routes, trips } = buildTimetable({
    trips: { t1: 'A 09:00 > B 09:10', t2: { calls: 'B 09:10 > C 09:20', route: 'r2' } },
    tables: {
      'transfers.txt': [
        { transfer_type: 4, from_trip_id: 't1', to_trip_id: 't2' },
        { transfer_type: 2, from_stop_id: 'B', to_stop_id: 'C', to_route_id: 'r2', min_transfer_time: 0 },
        { transfer_type: 3, from_stop_id: 'B', to_stop_id: 'B', from_route_id: 'absent' },
        { transfer_type: 5, from_trip_id: 't1' },
      ],
    },
  });
  const [linked, timed] = transfers;
  assert.equal(transfers.length, 2);
  assert.deepEqual(
    [trips.ids[linked.fromTripIndex], trips.ids[linked.toTripIndex], linked.fromStopIndex],
    ['t1', 't2', -1],
  );
  assert.deepEqual(
    [stops.ids[timed.toStopIndex], routes.ids[timed.toRouteIndex], timed.minTransferSeconds],
    ['C', 'r2', 0],
  );
});
