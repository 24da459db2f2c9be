import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildContext, createTimeEvent, listStopDepartures } from '../testing/contextBuilder.js';
import { formatTestTime, getTestPoint, getTestTimeMs, TEST_DATE } from '../testing/feedBuilder.js';
import { createDelay, createTripUpdate, createVehicle } from '../testing/realtimeBuilder.js';
import { describeRun } from './runDetail.js';

const trips = { t1: 'A 09:00 > B 09:10 > C 09:20 > D 09:30-09:45' };
const RUN_NAME = { tripId: 't1', serviceDate: TEST_DATE };

const formatCallTimes = (run) => run.calls.map((call) => formatTestTime(call.expectedAt ?? call.scheduledAt));
const listPassedStops = (run) => run.calls.filter((call) => call.isPassed).map((call) => call.stopId);

test('lists live departure times, and the arrival time of the last call', () => {
  const context = buildContext({ trips, entities: [createTripUpdate('t1', [createDelay(2, 120)])] });
  assert.deepEqual(formatCallTimes(describeRun(context, RUN_NAME)), ['09:00', '09:12', '09:22', '09:32']);
});

test('marks passed calls by the clock when the run has no vehicle', () => {
  assert.deepEqual(listPassedStops(describeRun(buildContext({ now: '09:15', trips }), RUN_NAME)), ['A', 'B']);
});

test('marks passed calls by the position of the vehicle', () => {
  const entities = [createVehicle('v1', 't1', getTestPoint(1500), getTestTimeMs('09:15'))];
  assert.deepEqual(listPassedStops(describeRun(buildContext({ now: '09:15', trips, entities }), RUN_NAME)), ['A']);
});

test('opens the headway run that a departure names', () => {
  const headway = { trip_id: 't1', start_time: '10:00:00', end_time: '11:00:00', headway_secs: 1200 };
  const context = buildContext({ trips, tables: { 'frequencies.txt': [headway] } });
  const run = describeRun(context, listStopDepartures(context, 'B')[1]);
  assert.deepEqual(formatCallTimes(run), ['10:20', '10:30', '10:40', '10:50']);
});

test('opens the extra trip that a departure names', () => {
  const updates = [
    { stopId: 'E', departure: createTimeEvent('09:05') },
    { stopId: 'F', arrival: createTimeEvent('09:15') },
  ];
  const entities = [createTripUpdate('extra', updates, { scheduleRelationship: 'NEW', routeId: 'r1' })];
  const context = buildContext({ trips, entities });
  assert.deepEqual(formatCallTimes(describeRun(context, listStopDepartures(context, 'E')[0])), ['09:05', '09:15']);
});

test('returns null for a date on which the trip does not run', () => {
  assert.equal(describeRun(buildContext({ trips }), { ...RUN_NAME, serviceDate: '2026-03-11' }), null);
});

test('returns null for a deleted run', () => {
  const entities = [createTripUpdate('t1', [], { scheduleRelationship: 'DELETED' })];
  assert.equal(describeRun(buildContext({ trips, entities }), RUN_NAME), null);
});
