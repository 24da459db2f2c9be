import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildContext, createTimeEvent, formatBoard, listStopDepartures } from '../testing/contextBuilder.js';
import { formatTestTime, TEST_DATE } from '../testing/feedBuilder.js';
import { createDelay, createTripUpdate } from '../testing/realtimeBuilder.js';

const trips = { t1: 'A 09:00 > B 09:10 > C 09:20' };
const dates = { daily: [TEST_DATE, '2026-03-11'] };
const EXTRA_CALLS = [
  { stopId: 'A', departure: createTimeEvent('09:05') },
  { stopId: 'D', arrival: createTimeEvent('09:25') },
];

function formatHeadwayBoard(exactTimes, entities) {
  const headway = {
    trip_id: 't1',
    start_time: '09:00:00',
    end_time: '09:40:00',
    headway_secs: 1200,
    exact_times: exactTimes,
  };
  return formatBoard(buildContext({ trips, entities, tables: { 'frequencies.txt': [headway] } }), 'A');
}

const createStartUpdate = (startTime, delaySeconds) =>
  createTripUpdate('t1', [createDelay(1, delaySeconds)], { startTime });

test('applies live times before it filters, sorts and limits', () => {
  const entities = [createTripUpdate('t1', [createDelay(1, 900)])];
  const context = buildContext({ now: '09:08', trips: { ...trips, t2: 'A 09:12 > B 09:22' }, entities });
  assert.deepEqual(formatBoard(context, 'A'), ['t2 09:12 scheduled', 't1 09:15 live']);
  assert.deepEqual(formatBoard(context, 'A', { limit: 1 }), ['t2 09:12 scheduled']);
});

test('applies a dated update to that service date only', () => {
  const entities = [createTripUpdate('t1', [createDelay(1, -120)], { startDate: '20260311' })];
  assert.deepEqual(formatBoard(buildContext({ now: '09:00', trips, dates, entities }), 'A'), [
    't1 09:00 scheduled',
    't1 08:58 live',
  ]);
});

test("applies an undated delay after midnight to yesterday's run", () => {
  const entities = [createTripUpdate('t1', [createDelay(1, 1200)])];
  const context = buildContext({
    now: '00:05',
    date: '2026-03-11',
    trips: { t1: 'A 23:50 > B 24:15' },
    dates,
    entities,
  });
  assert.deepEqual(formatBoard(context, 'A'), ['t1 00:10 live', 't1 23:50 scheduled']);
});

test('applies an undated clock time to the run nearest to that time', () => {
  const entities = [createTripUpdate('t1', [{ stopSequence: 1, departure: createTimeEvent('09:03', '2026-03-11') }])];
  assert.deepEqual(formatBoard(buildContext({ now: '10:00', trips, dates, entities }), 'A'), ['t1 09:03 live']);
});

test('does not apply an undated cancellation to a run on a distant day', () => {
  const entities = [createTripUpdate('t1', [], { scheduleRelationship: 'CANCELED' })];
  assert.equal(buildContext({ trips, dates: { daily: ['2026-03-14'] }, entities }).realtime.report.unknownTripCount, 1);
});

test('identifies a run by route, direction, start time and date', () => {
  const descriptor = { routeId: 'r1', directionId: 1, startTime: '09:00:00', startDate: '20260310' };
  const context = buildContext({
    trips: { t1: { calls: 'A 09:00 > B 09:10', direction: 0 }, t2: { calls: 'A 09:00 > C 09:10', direction: 1 } },
    entities: [createTripUpdate(undefined, [createDelay(1, 60)], descriptor)],
  });
  assert.deepEqual(formatBoard(context, 'A'), ['t1 09:00 scheduled', 't2 09:01 live']);
});

test('applies an update to the headway run with its start time', () => {
  assert.deepEqual(formatHeadwayBoard(1, [createStartUpdate('09:20:00', 120)]), [
    't1 09:00 scheduled',
    't1 09:22 live',
  ]);
});

test('ignores a start time that an exact headway lacks', () => {
  assert.deepEqual(formatHeadwayBoard(1, [createStartUpdate('09:17:00', 0)]), [
    't1 09:00 scheduled',
    't1 09:20 scheduled',
  ]);
});

test('replaces the nearest run of an inexact headway', () => {
  assert.deepEqual(formatHeadwayBoard(0, [createStartUpdate('09:17:00', 0)]), ['t1 09:00 scheduled', 't1 09:17 live']);
});

test('keeps two vehicles that are nearest to one run of an inexact headway', () => {
  const entities = [createStartUpdate('09:17:00', 0), createStartUpdate('09:24:00', 0)];
  assert.deepEqual(formatHeadwayBoard(0, entities), ['t1 09:00 scheduled', 't1 09:17 live', 't1 09:24 live']);
});

test('keeps a cancelled trip at its timetabled time, whatever its predictions', () => {
  const entities = [createTripUpdate('t1', [createDelay(1, 300)], { scheduleRelationship: 'CANCELED' })];
  const [{ status, expectedAt, live }] = listStopDepartures(buildContext({ trips, entities }), 'B');
  assert.deepEqual({ status, expectedAt, live }, { status: 'cancelled', expectedAt: null, live: false });
});

test('hides a deleted trip', () => {
  const entities = [createTripUpdate('t1', [], { scheduleRelationship: 'DELETED' })];
  assert.deepEqual(formatBoard(buildContext({ trips, entities }), 'A'), []);
});

for (const scheduleRelationship of ['NEW', 'ADDED']) {
  test(`lists a ${scheduleRelationship} trip at each of its stops but the last`, () => {
    const context = buildContext({
      trips,
      entities: [createTripUpdate('x1', EXTRA_CALLS, { scheduleRelationship, routeId: 'r1' })],
    });
    assert.deepEqual(formatBoard(context, 'A'), ['t1 09:00 scheduled', 'x1 09:05 live']);
    assert.deepEqual(formatBoard(context, 'D'), []);
  });
}

test('derives the timetabled time of an extra trip from its time and delay', () => {
  const calls = [{ stopId: 'E', departure: { ...createTimeEvent('09:05'), delay: 180 } }, EXTRA_CALLS[1]];
  const entities = [createTripUpdate('x1', calls, { scheduleRelationship: 'ADDED', routeId: 'r1' })];
  assert.equal(formatTestTime(listStopDepartures(buildContext({ trips, entities }), 'E')[0].scheduledAt), '09:02');
});

test('lists a NEW trip with scheduled times only as scheduled', () => {
  const createCall = (stopId, time) => ({
    stopId,
    scheduleRelationship: 'NO_DATA',
    arrival: { scheduledTime: createTimeEvent(time).time },
  });
  const calls = [createCall('E', '09:05'), createCall('F', '09:15')];
  const entities = [createTripUpdate('x1', calls, { scheduleRelationship: 'NEW', routeId: 'r1' })];
  assert.deepEqual(formatBoard(buildContext({ trips, entities }), 'E'), ['x1 09:05 scheduled']);
});

test('lists a duplicated trip beside its unchanged original', () => {
  const tripProperties = { tripId: 'copy', startDate: '20260310', startTime: '09:30:00' };
  const entities = [
    createTripUpdate('t1', [createDelay(2, 60)], { scheduleRelationship: 'DUPLICATED' }, { tripProperties }),
  ];
  assert.deepEqual(formatBoard(buildContext({ trips, entities }), 'B'), ['t1 09:10 scheduled', 'copy 09:41 live']);
});

test('moves a replaced trip to the stops of its replacement', () => {
  const context = buildContext({
    trips,
    entities: [createTripUpdate('t1', EXTRA_CALLS, { scheduleRelationship: 'REPLACEMENT' })],
  });
  assert.deepEqual([formatBoard(context, 'A'), formatBoard(context, 'B')], [['t1 09:05 live'], []]);
});

test('moves a call to its assigned stop', () => {
  const update = { stopSequence: 2, scheduleRelationship: 'NO_DATA', stopTimeProperties: { assignedStopId: 'H' } };
  const context = buildContext({ trips, entities: [createTripUpdate('t1', [update])] });
  assert.deepEqual(
    [...'ABH'].map((stopId) => formatBoard(context, stopId)),
    [['t1 09:00 scheduled'], [], ['t1 09:10 scheduled']],
  );
});

test('counts updates for unknown trips and applies the others', () => {
  const entities = [
    createTripUpdate('absent', [createDelay(1, 600)]),
    createTripUpdate('x1', [], { scheduleRelationship: 'ADDED', routeId: 'r1' }),
    createTripUpdate('t1', [createDelay(1, 60)]),
  ];
  const context = buildContext({ trips, entities });
  assert.deepEqual(formatBoard(context, 'A'), ['t1 09:01 live']);
  assert.deepEqual(context.realtime.report, { matchedCount: 1, extraTripCount: 0, unknownTripCount: 2 });
});
