import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { measureLine } from '../../geo/line.js';
import { decodePolyline } from '../../geo/polyline.js';
import { buildShapeRows } from '../../testing/feedBuilder.js';
import { createAlert, createDelay, createTripUpdate } from '../../testing/realtimeBuilder.js';
import { formatClock, formatTrips, planOptions } from '../testing/scenario.js';

const A_TO_C = { from: 'A', to: 'C' };

describe('legs', () => {
  const trips = { t1: 'A 09:30 > B 09:40 > C 09:50' };

  test('the totals are summed in seconds, and exclude the wait before the first leg', () => {
    // Each walk takes 84 s.
    const [{ totalMin, walkMin }] = planOptions({ trips }, { from: -80, to: 4080 });
    assert.deepEqual({ totalMin, walkMin }, { totalMin: 23, walkMin: 3 });
  });

  test('a point at a stop gives no zero-length walk', () => {
    assert.equal(planOptions({ trips }, { from: 0, to: 4000 })[0].legs.length, 1);
  });

  test('a ride lists the stops between its ends', () => {
    const [ride] = planOptions({ trips }, A_TO_C)[0].legs;
    assert.deepEqual(
      ride.stops.map((stop) => `${stop.name} ${formatClock(stop.arriveAt)}`),
      ['Stop B 09:40'],
    );
  });

  test('a live ride keeps its timetabled times', () => {
    const [ride] = planOptions({ trips }, { ...A_TO_C, updates: [createTripUpdate('t1', [createDelay(1, 120)])] })[0]
      .legs;
    assert.deepEqual(
      [ride.live, formatClock(ride.departAt), formatClock(ride.scheduledDepartAt)],
      [true, '09:32', '09:30'],
    );
  });

  test('a ride carries the alerts of its route', () => {
    const updates = [createAlert('detour', [{ routeId: 'r1' }]), createAlert('elsewhere', [{ stopId: 'H' }])];
    assert.deepEqual(planOptions({ trips }, { ...A_TO_C, updates })[0].legs[0].alertIds, ['detour']);
  });

  test("a ride's polyline is its section of the shape", () => {
    const tables = {
      'shapes.txt': buildShapeRows('s1', [
        [0, 0],
        [2000, 0],
        [2000, 500],
        [4000, 500],
        [4000, 0],
      ]),
    };
    const [ride] = planOptions({ trips: { t1: { calls: trips.t1, shape: 's1' } }, tables }, { from: 'B', to: 'C' })[0]
      .legs;
    assert.ok(Math.abs(measureLine(decodePolyline(ride.polyline)).lengthMetres - 3000) < 5);
  });
});

describe('changes', () => {
  function getChange(onwardDeparture) {
    const trips = {
      feeder: 'A 09:00 > B 09:10',
      onward: `B ${onwardDeparture} > C 09:30`,
      elsewhere: 'B 09:20 > H 09:30',
      next: { calls: 'B 09:35 > D 09:40 > C 09:50', route: 'r2' },
    };
    return planOptions({ trips }, A_TO_C)[0].legs[1].change;
  }

  test('a change with 3 minutes to spare is not tight', () => {
    assert.deepEqual(getChange('09:13'), { spareSeconds: 180, tight: false, nextDeparture: null });
  });

  test('a tight change names the next run between the same stops', () => {
    const { tight, nextDeparture } = getChange('09:12');
    assert.deepEqual([tight, nextDeparture.tripId, formatClock(nextDeparture.departAt)], [true, 'next', '09:35']);
  });
});

describe('last journey of the night', () => {
  const evening = { early: 'A 21:00 > C 21:30', late: 'A 23:00 > C 23:30' };

  function listLastTrips(trips, request) {
    return planOptions({ trips }, { ...A_TO_C, ...request })
      .filter((option) => option.lastOfNight)
      .map(formatTrips);
  }

  test('the last evening journey is marked', () => {
    assert.deepEqual(listLastTrips({ ...evening, morning: 'A 29:30 > C 30:00' }), ['late']);
  });

  test('a later journey that waits until the morning does not count', () => {
    assert.deepEqual(listLastTrips({ ...evening, t1: 'A 23:30 > B 23:45', t2: 'B 29:30 > C 29:45' }), ['late']);
  });

  test('a later journey outside the options counts', () => {
    assert.deepEqual(listLastTrips(evening, { arriveBy: '22:00' }), []);
  });

  test('later runs of the same routes count only when their change is long enough', () => {
    const trips = { t1: 'A 21:00 > B 21:15', t2: 'B 21:20 > C 21:30', t3: 'A 23:00 > B 23:15' };
    assert.deepEqual(listLastTrips({ ...trips, t4: 'B 23:16 > C 23:26' }, { arriveBy: '22:00' }), []);
    assert.deepEqual(listLastTrips({ ...trips, t4: 'B 23:15 > C 23:25' }, { arriveBy: '22:00' }), ['t1+t2']);
  });

  test('a service that runs through the night has none', () => {
    assert.deepEqual(listLastTrips({ t1: 'A 27:20 > C 27:50', t2: 'A 28:20 > C 28:50' }), []);
  });

  test('a morning journey is not marked', () => {
    assert.deepEqual(listLastTrips({ t1: 'A 09:00 > C 09:30' }), []);
  });
});
