import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getTestTimeMs, TEST_DATE } from '../testing/feedBuilder.js';
import { createCancellation, createDelay, createTripUpdate } from '../testing/realtimeBuilder.js';
import { createScenario, formatTrips, planLines, planOptions, planTrips } from './testing/scenario.js';

const A_TO_B = { from: 'A', to: 'B' };
const A_TO_C = { from: 'A', to: 'C' };

for (const [direction, time] of Object.entries({ 'depart-at': {}, 'arrive-by': { arriveBy: '12:00' } })) {
  describe(direction, () => {
    test('an overtaking run replaces the run that it overtakes', () => {
      const trips = { slow: 'A 09:00 > B 09:40 > C 09:45', fast: 'A 09:10 > B 09:25 > C 09:55' };
      assert.deepEqual(planTrips({ trips }, { ...A_TO_B, ...time }), ['fast']);
    });

    test('a journey starts with the last run that makes its connection', () => {
      const trips = { early: 'A 09:00 > B 09:15', late: 'A 09:20 > B 09:35', onward: 'B 09:40 > C 09:50' };
      assert.deepEqual(planTrips({ trips }, { ...A_TO_C, ...time }), ['late+onward']);
    });

    test('a journey ends with the first run that it can connect to', () => {
      const trips = { feeder: 'A 09:00 > B 09:15', first: 'B 09:20 > C 09:30', second: 'B 09:40 > C 09:50' };
      assert.deepEqual(planTrips({ trips }, { ...A_TO_C, ...time }), ['feeder+first']);
    });

    test('a detour to board the same run upstream is not offered', () => {
      const trips = { westbound: 'B 09:00 > A 09:06', eastbound: 'A 09:10 > B 09:16 > C 09:22' };
      assert.deepEqual(planLines({ trips }, { from: 'B', to: 'C', ...time }), ['eastbound B 09:16 > C 09:22']);
    });

    test('a call without pickup is not boarded', () => {
      const trips = { t1: 'A 09:00 > B 09:05 noPickup > C 09:10' };
      assert.deepEqual(planTrips({ trips }, { from: 'B', to: 'C', ...time }), []);
    });

    test('a call without drop-off is not alighted at', () => {
      const trips = { t1: 'A 09:00 > B 09:05 noDropOff > C 09:10' };
      assert.deepEqual(planTrips({ trips }, { ...A_TO_B, ...time }), []);
    });

    test('a ride on a loop uses the nearest visits of its stops', () => {
      const trips = { loop: 'A 09:00 > D 09:10 > A 09:20 > B 09:30 > C 09:40 > B 09:50' };
      assert.deepEqual(planLines({ trips }, { ...A_TO_B, ...time }), ['loop A 09:20 > B 09:30']);
    });

    const chain = Object.fromEntries(
      [...'ABCDEF'].map((stopId, index) => [`t${index}`, `${stopId} 09:${index}0 > ${'BCDEFG'[index]} 09:${index}7`]),
    );

    test('a journey may have four changes', () => {
      assert.equal(planOptions({ trips: chain }, { from: 'A', to: 'F', ...time })[0].changes, 4);
    });

    test('a journey may not have five changes', () => {
      assert.deepEqual(planTrips({ trips: chain }, { from: 'A', to: 'G', ...time }), []);
    });
  });
}

describe('service days', () => {
  const trips = { t1: 'A 09:00 > B 09:20' };
  const dates = { daily: [TEST_DATE, '2026-03-11', '2026-03-12'] };
  const listServiceDates = (feed, request) => planOptions(feed, request).map((option) => option.legs[0].serviceDate);

  test("a run of yesterday's service past 24:00 is found", () => {
    const feed = { trips: { night: 'A 25:10 > B 25:30' }, dates: { daily: ['2026-03-09'] } };
    assert.deepEqual(planLines(feed, { ...A_TO_B, now: '01:00' }), ['night A 01:10 > B 01:30']);
  });

  test("after the last run, tomorrow's first is found", () => {
    assert.deepEqual(listServiceDates({ trips, dates }, { ...A_TO_B, now: '09:05' }), ['2026-03-11']);
  });

  test('a departure more than 24 hours ahead is not offered', () => {
    assert.deepEqual(listServiceDates({ trips, dates }, { ...A_TO_B, now: '08:59' }), [TEST_DATE]);
  });

  test('arrive-by looks 24 hours back', () => {
    assert.deepEqual(listServiceDates({ trips, dates }, { ...A_TO_B, arriveBy: '08:00 2026-03-12' }), ['2026-03-11']);
  });

  test('arrive-by offers no departure before now', () => {
    assert.deepEqual(planTrips({ trips }, { ...A_TO_B, now: '09:01', arriveBy: '10:00' }), []);
  });

  test('a change joins two service days on the night that the clocks go forward', () => {
    const feed = {
      trips: {
        t1: { calls: 'A 25:30 > B 25:55', service: 'saturday' },
        t2: { calls: 'B 03:00 > C 03:20', service: 'sunday' },
      },
      dates: { saturday: ['2026-03-28'], sunday: ['2026-03-29'] },
    };
    assert.equal(planOptions(feed, { ...A_TO_C, now: '23:00 2026-03-28' })[0].totalMin, 50);
  });

  test('each run of a headway trip is an option', () => {
    const tables = {
      'frequencies.txt': [{ trip_id: 't1', start_time: '09:00:00', end_time: '09:30:00', headway_secs: 900 }],
    };
    assert.deepEqual(planLines({ trips, tables }, A_TO_B), ['t1 A 09:00 > B 09:20', 't1 A 09:15 > B 09:35']);
  });
});

describe('live data', () => {
  const trips = { t1: 'A 09:00 > B 09:20', t2: 'A 09:10 > B 09:30' };

  test('a delayed run can be boarded after its timetabled departure', () => {
    const updates = [createTripUpdate('t2', [createDelay(1, 600)])];
    assert.deepEqual(planLines({ trips }, { ...A_TO_B, now: '09:15', updates }), ['t2 A 09:20 > B 09:40']);
  });

  test('a run overtakes a delayed run', () => {
    assert.deepEqual(planTrips({ trips }, { ...A_TO_B, updates: [createTripUpdate('t1', [createDelay(2, 900)])] }), [
      't2',
    ]);
  });

  test('a delay moves a connection to the next run', () => {
    const feed = { trips: { t1: trips.t1, first: 'B 09:24 > C 09:34', second: 'B 09:44 > C 09:54' } };
    assert.deepEqual(planTrips(feed, { ...A_TO_C, updates: [createTripUpdate('t1', [createDelay(1, 240)])] }), [
      't1+second',
    ]);
  });

  test('a cancelled run is not offered', () => {
    assert.deepEqual(planTrips({ trips }, { ...A_TO_B, updates: [createCancellation('t1')] }), ['t2']);
  });

  test('a skipped stop is not used', () => {
    const updates = [createTripUpdate('t1', [{ stopSequence: 2, scheduleRelationship: 'SKIPPED' }])];
    assert.deepEqual(planTrips({ trips }, { ...A_TO_B, updates }), ['t2']);
  });

  test('an extra trip is offered', () => {
    const createCall = (stopId, time) => ({ stopId, departure: { time: getTestTimeMs(time) / 1000 } });
    const calls = [createCall('A', '09:05'), createCall('C', '09:25')];
    const updates = [createTripUpdate('extra', calls, { routeId: 'r1', scheduleRelationship: 'NEW' })];
    assert.deepEqual(planLines({ trips }, { ...A_TO_C, updates }), ['extra A 09:05 > C 09:25']);
  });

  test('a live run does not wrap round into a request 2^32 seconds later', () => {
    const updates = [createTripUpdate('t1', [createDelay(1, 60)])];
    assert.deepEqual(planTrips({ trips }, { ...A_TO_B, updates, timeMs: getTestTimeMs('08:00') + 2 ** 32 * 1000 }), []);
  });

  test('stale trip updates are ignored', () => {
    const request = { ...A_TO_B, updates: [createCancellation('t1')], ageSeconds: 121 };
    assert.deepEqual(planTrips({ trips }, request), ['t1', 't2']);
  });

  test('a snapshot does not affect the plans of the next snapshot', () => {
    const scenario = createScenario({ trips });
    scenario.planOptions({ ...A_TO_B, updates: [createCancellation('t1')] });
    assert.deepEqual(scenario.planOptions({ ...A_TO_B, updates: [createCancellation('t2')] }).map(formatTrips), ['t1']);
  });
});
