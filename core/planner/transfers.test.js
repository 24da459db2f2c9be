import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createCancellation } from '../testing/realtimeBuilder.js';
import { planLines, planOptions, planTrips } from './testing/scenario.js';

const A_TO_C = { from: 'A', to: 'C' };

/**
 * Returns the minutes between the feeder's arrival at B and the connection taken, which leaves `stopId` every minute.
 */
function getChangeMinutes(stopId, rules = [], stops = {}) {
  const connections = Array.from({ length: 10 }, (_, minute) => [
    `c${minute}`,
    { calls: `${stopId} 09:1${minute} > C 09:3${minute}`, route: 'r2' },
  ]);
  const feed = {
    // The walk from B to X is 195 m, or 156 s.
    stops: { X: 2150, ...stops },
    trips: { feeder: 'A 09:00 > B 09:10', other: 'G 09:00 > H 09:10', ...Object.fromEntries(connections) },
    tables: {
      'transfers.txt':
        rules.length > 0 ? rules.map((rule) => ({ from_stop_id: 'B', to_stop_id: stopId, ...rule })) : null,
    },
  };
  return Number(planTrips(feed, A_TO_C)[0]?.slice(-1) ?? Infinity);
}

describe('change times', () => {
  const sevenMinutes = { transfer_type: 2, min_transfer_time: 420 };

  test('a change at one stop takes 60 s', () => {
    assert.equal(getChangeMinutes('B'), 1);
  });

  test('a change between stops takes the walk plus 60 s', () => {
    assert.equal(getChangeMinutes('X'), 4);
  });

  test('a change walks at most 500 m', () => {
    assert.equal(getChangeMinutes('X', [], { X: 2390, C: 9000 }), Infinity);
  });

  test('a change does not chain two walks', () => {
    assert.equal(getChangeMinutes('X', [], { X: 2400, Y: 2200, C: 9000 }), Infinity);
  });

  test('type 1 drops the 60 s', () => {
    assert.equal(getChangeMinutes('X', [{ transfer_type: 1 }]), 3);
  });

  test('type 2 can lengthen a change', () => {
    assert.equal(getChangeMinutes('B', [sevenMinutes]), 7);
  });

  test('type 2 replaces the walk and the 60 s', () => {
    assert.equal(getChangeMinutes('X', [{ transfer_type: 2, min_transfer_time: 60 }]), 1);
  });

  test('type 3 forbids a change', () => {
    assert.equal(getChangeMinutes('B', [{ transfer_type: 3 }]), Infinity);
  });

  test('a rule applies in one direction', () => {
    assert.equal(getChangeMinutes('X', [{ transfer_type: 3, from_stop_id: 'X', to_stop_id: 'B' }]), 4);
  });

  test("a station's rule applies to its bays", () => {
    const stops = { S: { east: 2100, isStation: true }, B: { parent: 'S' }, X: { east: 2150, parent: 'S' } };
    assert.equal(getChangeMinutes('X', [{ ...sevenMinutes, from_stop_id: 'S', to_stop_id: 'S' }], stops), 7);
  });

  test('a rule for another trip does not apply', () => {
    assert.equal(getChangeMinutes('B', [{ transfer_type: 3, from_trip_id: 'other' }]), 1);
  });

  test('a rule for one departing trip leaves the other trips of its route available', () => {
    assert.equal(getChangeMinutes('B', [{ transfer_type: 3, to_trip_id: 'c1' }]), 2);
  });

  test('a rule with a route outranks a rule with stops only', () => {
    assert.equal(getChangeMinutes('B', [{ transfer_type: 3 }, { ...sevenMinutes, to_route_id: 'r2' }]), 7);
  });

  test('a rule with one trip outranks a rule with two routes', () => {
    const rules = [
      { transfer_type: 3, from_route_id: 'r1', to_route_id: 'r2' },
      { ...sevenMinutes, from_trip_id: 'feeder' },
    ];
    assert.equal(getChangeMinutes('B', rules), 7);
  });
});

describe('staying aboard', () => {
  const trips = { inbound: 'A 09:00 > B 09:10 noDropOff', outbound: 'B 09:10 noPickup > C 09:20' };
  const createLink = (fields) => ({
    'transfers.txt': [{ transfer_type: 4, from_trip_id: 'inbound', to_trip_id: 'outbound', ...fields }],
  });
  const expectedLines = ['inbound A 09:00 > B 09:10, aboard outbound B 09:10 > C 09:20'];

  test('type 4 needs no time, drop-off or pickup', () => {
    assert.deepEqual(planLines({ trips, tables: createLink() }, A_TO_C), expectedLines);
  });

  test('type 4 applies to arrive-by', () => {
    assert.deepEqual(planLines({ trips, tables: createLink() }, { ...A_TO_C, arriveBy: '10:00' }), expectedLines);
  });

  test('type 4 counts as no change', () => {
    assert.equal(planOptions({ trips, tables: createLink() }, A_TO_C)[0].changes, 0);
  });

  test('type 4 applies at the stop that it names', () => {
    const feed = {
      trips: { ...trips, inbound: `${trips.inbound} > H 09:50` },
      tables: createLink({ from_stop_id: 'B', to_stop_id: 'B' }),
    };
    assert.deepEqual(planLines(feed, A_TO_C), expectedLines);
  });

  test('type 4 continues into the next service day', () => {
    const feed = {
      trips: { inbound: 'A 23:50 > B 24:10', outbound: { calls: 'B 00:10 > C 00:30', service: 'next' } },
      dates: { daily: ['2026-03-10'], next: ['2026-03-11'] },
      tables: createLink(),
    };
    assert.deepEqual(planTrips(feed, A_TO_C), ['inbound+outbound']);
  });

  test('a shared block_id alone does not let the rider stay aboard', () => {
    const rows = Object.keys(trips).map((id) => ({ route_id: 'r1', service_id: 'daily', trip_id: id, block_id: 'b1' }));
    assert.deepEqual(planTrips({ trips, tables: { 'trips.txt': rows } }, A_TO_C), []);
  });

  test('type 5 does not let the rider stay aboard', () => {
    assert.deepEqual(planTrips({ trips, tables: createLink({ transfer_type: 5 }) }, A_TO_C), []);
  });

  test('a cancelled continuation is not offered', () => {
    const request = { ...A_TO_C, updates: [createCancellation('outbound')] };
    assert.deepEqual(planTrips({ trips, tables: createLink() }, request), []);
  });
});
