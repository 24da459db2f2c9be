import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getLegStart } from './progress.js';
import { ABOARD, assertFields, getGuidanceAt, LEGS, RIDE, WAITING } from './testing/guidanceFixture.js';
import { createRide, createWalk, getTimeMs } from './testing/journeyFixture.js';

describe('with the position of the rider', () => {
  test('spare time is the time to departure minus the remaining walk', () => {
    const guidance = getGuidanceAt(5, { rider: [150] });
    assertFields(guidance, { stage: 'walk', source: 'rider', remainingMetres: 150, spareSeconds: 180 });
  });

  test('spare time is negative when the walk ends after the departure', () => {
    assert.equal(getGuidanceAt(8, { rider: [0] }).spareSeconds, -120);
  });

  test('the last walk has no spare time', () => {
    const guidance = getGuidanceAt(20, { confirmed: ABOARD, rider: [3450] });
    assertFields(guidance, { stage: 'walk', ride: null, spareSeconds: null });
  });

  test('a detour on foot counts the distance from the rider', () => {
    assertFields(getGuidanceAt(5, { rider: [300, 390] }), { stage: 'walk', source: 'rider', remainingMetres: 390 });
  });

  test('reaching the stop starts the wait', () => {
    assertFields(getGuidanceAt(7, { rider: [290] }), { stage: 'wait', target: RIDE.from });
  });

  test('moving along the route long before the departure is not boarding', () => {
    assert.equal(getGuidanceAt(2, { confirmed: WAITING, rider: [450] }).stage, 'wait');
  });

  test('a detour along the route is not arrival at the stop', () => {
    assert.equal(getGuidanceAt(2, { rider: [500] }).stage, 'walk');
  });

  test('moving along the route at the departure is boarding', () => {
    const guidance = getGuidanceAt(10.5, { confirmed: WAITING, rider: [450] });
    assertFields(guidance, { stage: 'ride', remainingStopCount: 3, stopCount: 3, nextStop: RIDE.stops[0] });
  });

  test('boarding an earlier bus is detected beyond walking range', () => {
    assert.equal(getGuidanceAt(4, { confirmed: WAITING, rider: [900] }).stage, 'ride');
  });

  test('passing the penultimate stop starts the alight stage', () => {
    const guidance = getGuidanceAt(16, { confirmed: ABOARD, rider: [2400] });
    assertFields(guidance, { stage: 'alight', remainingStopCount: 1, target: RIDE.to });
  });

  test('reaching the destination is arrival', () => {
    assert.equal(getGuidanceAt(22, { confirmed: getLegStart(LEGS, 2), rider: [3590] }).stage, 'arrived');
  });

  test('a position on a later leg skips the legs before it', () => {
    assertFields(getGuidanceAt(14, { rider: [1500] }), { stage: 'ride', source: 'rider', remainingStopCount: 2 });
  });

  test('a position at the destination before the ride is due is not arrival', () => {
    const legs = [createWalk([0, 6], [300, 10]), RIDE, createWalk([3300, 19], [4000, 28])];
    assert.equal(getGuidanceAt(1, { legs, rider: [4000] }).stage, 'walk');
  });

  test('a position on a later ride before its departure does not end the current ride', () => {
    // prettier-ignore
    const legs = [...LEGS, createRide('41', [[3600, 30], [6000, 40]])];
    assert.equal(getGuidanceAt(14, { legs, confirmed: ABOARD, rider: [5000] }).progress.legIndex, 1);
  });

  test('position noise does not move progress backwards', () => {
    const confirmed = { ...ABOARD, offsetMetres: 1020 };
    assert.equal(getGuidanceAt(13, { confirmed, rider: [1280] }).remainingStopCount, 2);
  });

  test('the outbound pass of an out-and-back route matches first', () => {
    // prettier-ignore
    const legs = [createRide('13', [[0, 0], [1000, 3], [2000, 6], [1000, 9], [500, 11]])];
    assert.equal(getGuidanceAt(2, { legs, rider: [600] }).remainingStopCount, 4);
  });

  test('the position outranks the vehicle', () => {
    const bus = { eastMetres: 2500, nextStopSequence: 4 };
    assert.equal(getGuidanceAt(14, { confirmed: ABOARD, rider: [1500], bus }).remainingStopCount, 2);
  });
});

describe('without a usable position', () => {
  const bus = { eastMetres: 1500, nextStopSequence: 3 };

  test('the vehicle outranks the clock', () => {
    assertFields(getGuidanceAt(18, { bus }), { stage: 'ride', source: 'vehicle', remainingStopCount: 2 });
  });

  test('a stale position falls back on the vehicle', () => {
    assert.equal(getGuidanceAt(14, { rider: [0], fix: { timeMs: getTimeMs(12) }, bus }).source, 'vehicle');
  });

  test('an inaccurate position falls back on the vehicle', () => {
    assert.equal(getGuidanceAt(14, { rider: [0], fix: { accuracyMetres: 500 }, bus }).source, 'vehicle');
  });

  test('a vehicle before the boarding stop extends the wait', () => {
    assert.equal(getGuidanceAt(12, { bus: { eastMetres: 0, nextStopSequence: 1 } }).stage, 'wait');
  });

  test('a vehicle past the alighting stop ends the ride', () => {
    assert.equal(getGuidanceAt(18, { bus: { eastMetres: 3500, nextStopSequence: 5 } }).progress.legIndex, 2);
  });

  test('an expired vehicle falls back on the clock', () => {
    assertFields(getGuidanceAt(17, { bus: { ...bus, minute: 14 } }), { stage: 'alight', source: 'clock' });
  });

  test('the clock alone passes through the stages in order', () => {
    const stages = [0, 8, 11, 17, 20, 23].map((minute) => getGuidanceAt(minute).stage);
    assert.deepEqual(stages, ['walk', 'walk', 'ride', 'alight', 'walk', 'arrived']);
  });

  test('an estimate is never behind the confirmed progress', () => {
    assert.equal(getGuidanceAt(7, { confirmed: ABOARD }).stage, 'ride');
  });
});

describe('the remaining stops', () => {
  test('exclude a skipped stop', () => {
    const stops = [RIDE.stops[0], { ...RIDE.stops[1], skipped: true }];
    assert.equal(getGuidanceAt(14, { legs: [{ ...RIDE, stops }] }).remainingStopCount, 1);
  });

  test('include those of a ride that the rider stays aboard for', () => {
    // prettier-ignore
    const continuation = createRide('14', [[3300, 19], [4300, 22], [5300, 25]], { staysAboard: true });
    const guidance = getGuidanceAt(17, { legs: [RIDE, continuation] });
    assertFields(guidance, { stage: 'ride', remainingStopCount: 3, target: continuation.to });
  });
});

test('confirming nextProgress advances one stage at a time', () => {
  const walk = getGuidanceAt(0);
  const wait = getGuidanceAt(0, { confirmed: walk.nextProgress });
  const ride = getGuidanceAt(0, { confirmed: wait.nextProgress });
  const lastWalk = getGuidanceAt(0, { confirmed: ride.nextProgress });
  const arrival = getGuidanceAt(0, { confirmed: lastWalk.nextProgress });
  const stages = [wait, ride, lastWalk, arrival].map(({ stage }) => stage);
  assert.deepEqual(stages, ['wait', 'ride', 'walk', 'arrived']);
});

test('a long last hop delays the alight stage', () => {
  // prettier-ignore
  const legs = [createRide('Ferry', [[0, 0], [6000, 24]])];
  assert.deepEqual(
    [5, 20].map((minute) => getGuidanceAt(minute, { legs }).stage),
    ['ride', 'alight'],
  );
});

describe('the problem of the option', () => {
  const problem = { kind: 'cancelled', legIndex: 1 };

  test('is reported while its leg lies ahead', () => {
    assert.deepEqual(getGuidanceAt(0, { problem }).problem, problem);
  });

  test('stops the estimate before its ride', () => {
    assertFields(getGuidanceAt(30, { problem }), { stage: 'wait', problem });
  });

  test('is not reported after its leg', () => {
    assert.equal(getGuidanceAt(20, { problem, confirmed: getLegStart(LEGS, 2) }).problem, null);
  });

  test('is not reported for a missed connection that the rider has boarded', () => {
    const missedConnection = { kind: 'missed_connection', legIndex: 1 };
    assert.equal(getGuidanceAt(11, { problem: missedConnection, confirmed: ABOARD }).problem, null);
  });
});
