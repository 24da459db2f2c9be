import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { planLines, planTrips } from './testing/scenario.js';

const A_TO_C = { from: 'A', to: 'C' };
const MINUTES = [0, 1, 2, 3, 4, 5];

/** Returns six trips a minute apart: `#` in `calls` stands for the digits 0 to 5. */
function repeatTrip(prefix, calls) {
  return Object.fromEntries(MINUTES.map((minute) => [`${prefix}${minute}`, calls.replaceAll('#', minute)]));
}

describe('the five options', () => {
  const trips = repeatTrip('t', 'A 09:0# > C 09:3#');

  test('depart-at gives the five that arrive first', () => {
    assert.deepEqual(planTrips({ trips }, { ...A_TO_C, departAt: '09:00' }), ['t0', 't1', 't2', 't3', 't4']);
  });

  test('arrive-by gives the five that leave last, sorted by arrival', () => {
    assert.deepEqual(planTrips({ trips }, { ...A_TO_C, arriveBy: '09:35' }), ['t1', 't2', 't3', 't4', 't5']);
  });

  test('a run that serves the journey twice is one option', () => {
    const loop = 'A 09:00 > C 09:10 > A 09:20 > C 09:30';
    assert.deepEqual(planLines({ trips: { loop } }, A_TO_C), ['loop A 09:00 > C 09:10']);
  });

  for (const tripId of ['before', 'other']) {
    test(`run "${tripId}" is offered where it ties with the second pass of a loop`, () => {
      const trips = { loop: 'A 09:00 > C 09:10 > A 09:20 > C 09:30', [tripId]: 'A 09:20 > C 09:30' };
      assert.deepEqual(planLines({ trips }, A_TO_C), ['loop A 09:00 > C 09:10', `${tripId} A 09:20 > C 09:30`]);
    });
  }
});

describe('the cost of a change', () => {
  const connection = { feeder: 'A 09:10 > B 09:20', onward: 'B 09:25 > C 09:40' };

  test('a change that saves 3 minutes is offered beside the direct run', () => {
    assert.deepEqual(planTrips({ trips: { ...connection, direct: 'A 09:10 > C 09:43' } }, A_TO_C), [
      'feeder+onward',
      'direct',
    ]);
  });

  test('a change that saves less than 3 minutes is dropped', () => {
    assert.deepEqual(planTrips({ trips: { ...connection, direct: 'A 09:10 > C 09:42:59' } }, A_TO_C), ['direct']);
  });

  test('a direct run that leaves earlier does not drop a change', () => {
    assert.deepEqual(planTrips({ trips: { ...connection, direct: 'A 09:09 > C 09:41' } }, A_TO_C), [
      'feeder+onward',
      'direct',
    ]);
  });

  test('for arrive-by, a change that leaves less than 3 minutes later is dropped', () => {
    const trips = { ...connection, direct: 'A 09:08 > C 09:40' };
    assert.deepEqual(planTrips({ trips }, { ...A_TO_C, arriveBy: '10:00' }), ['direct']);
  });
});

describe('guaranteed options', () => {
  const connections = { ...repeatTrip('f', 'A 10:0# > B 10:1#'), ...repeatTrip('o', 'B 10:1#:30 > C 10:2#') };
  const tables = { 'transfers.txt': [{ from_stop_id: 'B', to_stop_id: 'B', transfer_type: 1 }] };
  const planWithDirect = (direct, request) =>
    planTrips({ trips: { ...connections, direct }, tables }, { ...A_TO_C, ...request });

  test('the fewest changes within 30 minutes of the best displace the last arrival', () => {
    assert.deepEqual(planWithDirect('A 09:55 > C 10:50'), ['f0+o0', 'f1+o1', 'f2+o2', 'f3+o3', 'direct']);
  });

  test('the fewest changes beyond 30 minutes of the best displace nothing', () => {
    assert.deepEqual(planWithDirect('A 09:55 > C 10:51'), ['f0+o0', 'f1+o1', 'f2+o2', 'f3+o3', 'f4+o4']);
  });

  test('for arrive-by, the fewest changes displace the first departure', () => {
    assert.deepEqual(planWithDirect('A 09:35 > C 10:30', { arriveBy: '10:30' }), [
      'f2+o2',
      'f3+o3',
      'f4+o4',
      'f5+o5',
      'direct',
    ]);
  });

  test('the best journey is offered even when five arrive before it', () => {
    const trips = {
      ...repeatTrip('f', 'A 10:00:0# > B 10:10:0#'),
      ...repeatTrip('m', 'B 10:11:0# > D 10:15:0#'),
      ...repeatTrip('o', 'D 10:16:0# > C 10:20:0#'),
      first: 'A 09:50 > E 10:00',
      second: 'E 10:05 > C 10:22',
      direct: 'A 15:00 > C 15:30',
    };
    assert.equal(planTrips({ trips }, A_TO_C)[4], 'first+second');
  });
});

// The schedule slice of a request at 08:50 ends at 15:00.
describe('journeys after the schedule slice', () => {
  const connections = { ...repeatTrip('f', 'A 14:20:0# > B 14:30:0#'), ...repeatTrip('o', 'B 14:31:0# > C 14:40:0#') };

  test('a run after the slice follows one within it', () => {
    const trips = { within: 'A 14:00 > C 15:00', after: 'A 15:01 > C 15:30' };
    assert.deepEqual(planTrips({ trips }, A_TO_C), ['within', 'after']);
  });

  test('the fewest changes after the slice displace the last arrival', () => {
    assert.equal(planTrips({ trips: { ...connections, direct: 'A 15:01 > C 15:10' } }, A_TO_C)[4], 'direct');
  });

  const withTwoChanges = {
    ...repeatTrip('f', 'A 10:00:0# > B 10:10:0#'),
    ...repeatTrip('m', 'B 10:11:0# > D 10:15:0#'),
    ...repeatTrip('o', 'D 10:16:0# > C 10:20:0#'),
    first: 'A 09:50 > E 10:00',
    second: 'E 10:05 > C 10:40',
  };

  test('one change displaces the last arrival when no run of the day is direct', () => {
    assert.equal(planTrips({ trips: withTwoChanges }, A_TO_C)[4], 'first+second');
  });

  test('one change displaces nothing when a run after the slice is direct', () => {
    assert.equal(planTrips({ trips: { ...withTwoChanges, direct: 'A 20:00 > C 20:30' } }, A_TO_C)[4], 'f4+m4+o4');
  });
});
