import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildContext, createTimeEvent, formatBoard, listStopDepartures } from '../testing/contextBuilder.js';
import { buildRealtime, createDelay, createTripUpdate } from '../testing/realtimeBuilder.js';

const lineContext = buildContext({ trips: { t1: 'A 09:00 > B 09:10 > C 09:20 > D 09:30 > E 09:40' } });
const loopContext = buildContext({ trips: { t1: 'A 09:00 > B 09:10 > C 09:20 > B 09:30 > D 09:40' } });

function applyUpdates(context, updates, updateFields) {
  return {
    ...context,
    realtime: buildRealtime(context.timetable, [createTripUpdate('t1', updates, {}, updateFields)], context),
  };
}

/** The row of t1 at each of stops A to D, or "absent". */
function formatLine(updates, updateFields) {
  const context = applyUpdates(lineContext, updates, updateFields);
  return [...'ABCD'].map((stopId) => formatBoard(context, stopId)[0]?.replace('t1 ', '') ?? 'absent').join(', ');
}

test('propagates a delay forward and leaves earlier calls scheduled', () => {
  assert.equal(formatLine([createDelay(2, 180)]), '09:00 scheduled, 09:13 live, 09:23 live, 09:33 live');
});

test('treats a delay of zero as live', () => {
  assert.equal(
    formatLine([{ stopSequence: 3, arrival: { delay: 0 } }]),
    '09:00 scheduled, 09:10 scheduled, 09:20 live, 09:30 live',
  );
});

test('does not treat an absent delay as zero', () => {
  const updates = [createDelay(1, 120), { stopSequence: 2, arrival: { uncertainty: 30 } }];
  assert.equal(formatLine(updates), '09:02 live, 09:12 live, 09:22 live, 09:32 live');
});

test('prefers a clock time to a delay, and propagates it', () => {
  const updates = [{ stopSequence: 3, departure: { ...createTimeEvent('09:24'), delay: 60 } }];
  assert.equal(formatLine(updates), '09:00 scheduled, 09:10 scheduled, 09:24 live, 09:34 live');
});

test('falls back to the delay when the clock time is zero', () => {
  assert.equal(
    formatLine([{ stopSequence: 1, departure: { time: 0, delay: 60 } }]),
    '09:01 live, 09:11 live, 09:21 live, 09:31 live',
  );
});

test('propagates the departure delay and not the arrival delay', () => {
  const updates = [{ stopSequence: 2, arrival: { delay: 60 }, departure: { delay: 240 } }];
  assert.equal(formatLine(updates), '09:00 scheduled, 09:14 live, 09:24 live, 09:34 live');
});

test('ends a delay at the next update, in any order of updates', () => {
  assert.equal(formatLine([createDelay(3, 60), createDelay(1, 300)]), '09:05 live, 09:15 live, 09:21 live, 09:31 live');
});

test('ends a delay at NO_DATA', () => {
  const updates = [createDelay(1, 1500), { stopSequence: 3, scheduleRelationship: 'NO_DATA' }];
  assert.equal(formatLine(updates), '09:25 live, 09:35 live, 09:20 scheduled, 09:30 scheduled');
});

test('keeps a skipped call at its timetabled time and carries the delay past it', () => {
  const updates = [createDelay(1, 180), { stopSequence: 3, scheduleRelationship: 'SKIPPED' }];
  assert.equal(formatLine(updates), '09:03 live, 09:13 live, 09:20 skipped, 09:33 live');
});

test('makes no call live through a skipped call alone', () => {
  const updates = [{ stopSequence: 2, scheduleRelationship: 'SKIPPED' }];
  assert.equal(formatLine(updates), '09:00 scheduled, 09:10 skipped, 09:20 scheduled, 09:30 scheduled');
});

test('applies the delay of the trip until the first stop time update', () => {
  assert.equal(formatLine([createDelay(3, 60)], { delay: 120 }), '09:02 live, 09:12 live, 09:21 live, 09:31 live');
});

test('raises a live time that runs backwards', () => {
  assert.equal(formatLine([createDelay(1, 840), createDelay(2, 0)]), '09:14 live, 09:14 live, 09:20 live, 09:30 live');
});

test('removes an earlier call only when it is timetabled after the first live time', () => {
  assert.equal(formatLine([createDelay(3, -660)]), '09:00 scheduled, absent, 09:09 live, 09:19 live');
});

test('keeps an earlier call that is timetabled at exactly the first live time', () => {
  assert.equal(formatLine([createDelay(3, -600)]), '09:00 scheduled, 09:10 scheduled, 09:10 live, 09:20 live');
});

test('ignores an update that matches no call', () => {
  const updates = [createDelay(99, 600), { stopId: 'H', arrival: { delay: 600 } }, createDelay(4, 60)];
  assert.equal(formatLine(updates), '09:00 scheduled, 09:10 scheduled, 09:20 scheduled, 09:31 live');
});

test('removes a departure whose pickup is withdrawn', () => {
  const updates = [{ ...createDelay(1, 0), stopTimeProperties: { pickupType: 'NONE' } }];
  assert.equal(formatLine(updates), 'absent, 09:10 live, 09:20 live, 09:30 live');
});

test('shows the live headsign and occupancy of a call', () => {
  const update = {
    ...createDelay(1, 0),
    departureOccupancyStatus: 'FULL',
    stopTimeProperties: { stopHeadsign: 'Msida' },
  };
  const [{ headsign, occupancy }] = listStopDepartures(applyUpdates(lineContext, [update]), 'A');
  assert.deepEqual([headsign, occupancy], ['Msida', 'full']);
});

test('predicts two visits to one stop separately by sequence', () => {
  const context = applyUpdates(loopContext, [createDelay(2, 60), createDelay(4, 240)]);
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:11 live', 't1 09:34 live']);
});

test('matches updates with only a stop id to successive visits', () => {
  const context = applyUpdates(loopContext, [
    { stopId: 'B', arrival: { delay: 60 } },
    { stopId: 'B', arrival: { delay: 240 } },
  ]);
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:11 live', 't1 09:34 live']);
});

test('matches a clock time with only a stop id to the nearest visit', () => {
  const context = applyUpdates(loopContext, [{ stopId: 'B', arrival: createTimeEvent('09:32') }]);
  assert.deepEqual(formatBoard(context, 'B'), ['t1 09:10 scheduled', 't1 09:32 live']);
});

test('matches the clock time of a late bus to the visit that precedes the next update', () => {
  const updates = [
    { stopId: 'B', arrival: createTimeEvent('09:25') },
    { stopId: 'C', arrival: createTimeEvent('09:35') },
  ];
  assert.deepEqual(formatBoard(applyUpdates(loopContext, updates), 'B'), ['t1 09:25 live', 't1 09:45 live']);
});

test('yields times that never decrease for any updates', () => {
  const event = fc.record({ delay: fc.integer({ min: -3600, max: 3600 }) }, { requiredKeys: [] });
  const update = fc.record({
    stopSequence: fc.integer({ min: 1, max: 5 }),
    arrival: event,
    departure: event,
    scheduleRelationship: fc.constantFrom('SCHEDULED', 'SKIPPED', 'NO_DATA'),
  });
  const property = fc.property(fc.array(update, { maxLength: 5 }), (updates) => {
    const [run] = applyUpdates(lineContext, updates).realtime.liveRuns.byKey.values();
    const times = run.arrivalSeconds.flatMap((seconds, position) => [seconds, run.departureSeconds[position]]);
    assert.deepEqual(
      times,
      times.toSorted((first, second) => first - second),
    );
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
