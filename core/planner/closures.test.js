import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClosure } from '../testing/contextBuilder.js';
import { createDelay, createTripUpdate } from '../testing/realtimeBuilder.js';
import { createScenario, planLines, planOptions, planTrips } from './testing/scenario.js';

const FEED = { trips: { early: 'A 09:00 > B 09:10 > C 09:20', late: 'A 12:00 > B 12:10 > C 12:20' } };
const CLOSURE_OF_B = createClosure({ stopId: 'B' }, '09:00', '10:00');

test('a journey does not board at a closed stop until it reopens', () => {
  assert.deepEqual(planTrips(FEED, { from: 'B', to: 'C', updates: [CLOSURE_OF_B] }), ['late']);
});

test('a journey does not alight at a closed stop', () => {
  assert.deepEqual(planTrips(FEED, { from: 'A', to: 'B', updates: [CLOSURE_OF_B] }), ['late']);
});

test('a journey does not change at a closed stop', () => {
  const trips = { feeder: 'A 09:00 > B 09:10', onward: 'B 09:15 > C 09:30' };
  assert.deepEqual(planTrips({ trips }, { from: 'A', to: 'C', updates: [CLOSURE_OF_B] }), []);
});

test('a ride passes through a closed stop, and marks it as skipped', () => {
  const [option] = planOptions(FEED, { from: 'A', to: 'C', updates: [CLOSURE_OF_B] });
  assert.equal(option.legs[0].stops[0].skipped, true);
});

test('a journey from a closed stop walks to a neighbouring stop', () => {
  const feed = { stops: { X: 1900 }, trips: { t1: 'X 09:09 > B 09:10 > C 09:20' } };
  assert.deepEqual(planLines(feed, { from: 'B', to: 'C', updates: [CLOSURE_OF_B] }), [
    'walk 130 m, t1 X 09:09 > C 09:20',
  ]);
});

test('a run that is delayed beyond a closure is boarded', () => {
  const updates = [createClosure({ stopId: 'B' }, '09:00', '09:12'), createTripUpdate('early', [createDelay(1, 300)])];
  assert.deepEqual(planTrips(FEED, { from: 'B', to: 'C', updates }), ['early', 'late']);
});

test('a closure applies when its message is too old for trip updates', () => {
  assert.deepEqual(planTrips(FEED, { from: 'B', to: 'C', updates: [CLOSURE_OF_B], ageSeconds: 600 }), ['late']);
});

test('a closure does not outlast its snapshot', () => {
  const scenario = createScenario(FEED);
  scenario.planOptions({ from: 'B', to: 'C', updates: [CLOSURE_OF_B] });
  assert.equal(scenario.planOptions({ from: 'B', to: 'C', updates: [] }).length, 2);
});

test('a refresh reports a closed boarding stop as skipped', () => {
  const scenario = createScenario(FEED);
  const request = { from: 'B', to: 'C' };
  const [option] = scenario.planOptions(request);
  const { problem } = scenario.refreshOption(option, { ...request, updates: [CLOSURE_OF_B] });
  assert.deepEqual(problem, { kind: 'skipped', legIndex: 0 });
});
