import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCancellation, createDelay, createTripUpdate } from '../testing/realtimeBuilder.js';
import { createScenario, formatOption } from './testing/scenario.js';

const scenario = createScenario({
  trips: { feeder: 'A 09:00 > B 09:10', onward: 'B 09:15 > D 09:20 > C 09:30', next: 'B 09:45 > C 10:00' },
});
const request = { from: -100, to: 'C' };
const [option] = scenario.planOptions(request);

function refreshOption(changes) {
  return scenario.refreshOption(option, { ...request, ...changes });
}

function createFeederDelay(delaySeconds) {
  return [createTripUpdate('feeder', [createDelay(1, delaySeconds)])];
}

function createOnwardSkip(stopSequence) {
  return [createTripUpdate('onward', [{ stopSequence, scheduleRelationship: 'SKIPPED' }])];
}

test('a refresh applies live times after the journey has begun', () => {
  const refreshed = refreshOption({ now: '09:08', updates: createFeederDelay(120) });
  assert.equal(formatOption(refreshed), 'walk 130 m, feeder A 09:02 > B 09:12, onward B 09:15 > C 09:30');
});

test('a delay does not change the id', () => {
  assert.equal(refreshOption({ updates: createFeederDelay(120) }).id, option.id);
});

test('a delay that leaves under 3 minutes makes the change tight, not missed', () => {
  const { tight, problem } = refreshOption({ updates: createFeederDelay(270) });
  assert.deepEqual({ tight, problem }, { tight: true, problem: null });
});

test('a delay past the onward departure is a missed connection', () => {
  assert.deepEqual(refreshOption({ updates: createFeederDelay(360) }).problem, {
    kind: 'missed_connection',
    legIndex: 2,
  });
});

test('a missed connection names the next run', () => {
  assert.equal(refreshOption({ updates: createFeederDelay(360) }).legs[2].change.nextDeparture.tripId, 'next');
});

test('a cancelled run is a problem', () => {
  assert.deepEqual(refreshOption({ updates: [createCancellation('onward')] }).problem, {
    kind: 'cancelled',
    legIndex: 2,
  });
});

test('a skipped alighting stop is a problem', () => {
  assert.deepEqual(refreshOption({ updates: createOnwardSkip(3) }).problem, { kind: 'skipped', legIndex: 2 });
});

test('a ride says which of its ends is skipped', () => {
  const skipsAlighting = (stopSequence) =>
    refreshOption({ updates: createOnwardSkip(stopSequence) }).legs[2].skipsAlighting;
  assert.deepEqual([skipsAlighting(1), skipsAlighting(3)], [false, true]);
});

test('a skipped stop on the way is no problem', () => {
  assert.equal(refreshOption({ updates: createOnwardSkip(2) }).problem, null);
});

test('a cancelled ride in the past is no problem', () => {
  assert.equal(refreshOption({ now: '09:20', updates: [createCancellation('feeder')] }).problem, null);
});

test('a past change that relied on a delay is not missed once its predictions have gone', () => {
  const delayed = createScenario({ trips: { feeder: 'A 09:00 > B 09:10', onward: 'B 09:05 > C 09:30' } });
  const [planned] = delayed.planOptions({ ...request, updates: [createTripUpdate('onward', [createDelay(1, 600)])] });
  const updates = [createTripUpdate('onward', [createDelay(2, 600)])];
  assert.equal(delayed.refreshOption(planned, { ...request, now: '09:20', updates }).problem, null);
});

test('a walk-only option keeps its departure', () => {
  const walkRequest = { from: -100, to: -600, arriveBy: '12:00' };
  const [walk] = scenario.planOptions(walkRequest);
  assert.deepEqual(scenario.refreshOption(walk, { ...walkRequest, now: '10:00' }), walk);
});

test('a trip id with separators survives the round trip through the option id', () => {
  const tripId = 'a,b;c%2C/ħ';
  const unusual = createScenario({ trips: { [tripId]: 'A 09:00 > C 09:10' } });
  assert.equal(unusual.refreshOption(unusual.planOptions(request)[0], request).legs[1].tripId, tripId);
});

test('ends beyond walking distance of the rides give null', () => {
  assert.equal(refreshOption({ from: 'H' }), null);
});

for (const id of [
  '',
  'walk',
  'ghost,2026-03-10,,1,2',
  'feeder,2026-03-11,,1,2',
  'feeder,2026-02-31,,1,2',
  'feeder,2026-03-10,,2,1',
  'feeder,2026-03-10,,1,2,aboard',
]) {
  test(`the id "${id}" gives null`, () => {
    assert.equal(scenario.refreshOption({ id }, request), null);
  });
}
