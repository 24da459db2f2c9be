import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getLegStart } from './progress.js';
import { ABOARD, assertFields, createPosition, getGuidanceAt, LEGS, RIDE, WAITING } from './testing/guidanceFixture.js';
import { createPoint, createRide, createVehicle, getTimeMs } from './testing/journeyFixture.js';

const UNTRACKED_LEGS = [LEGS[0], { ...RIDE, live: false }, LEGS[2]];
// prettier-ignore
const CHANGE_LEGS = [LEGS[0], RIDE, createRide('41', [[3300, 25], [6000, 35]])];
const SKIPPING_LEGS = [LEGS[0], { ...RIDE, skipsAlighting: true }, LEGS[2]];
const LAST_WALK = getLegStart(LEGS, 2);
const MISSED_RIDE = { kind: 'missed_ride', legIndex: 1 };

describe('a missed ride', () => {
  test('is reported when a live bus left over a minute ago', () => {
    assert.deepEqual(getGuidanceAt(11.5, { confirmed: WAITING, rider: [300] }).problem, MISSED_RIDE);
  });

  test('is reported for a rider far from the journey', () => {
    const bus = { eastMetres: 1500, nextStopSequence: 3 };
    assert.deepEqual(getGuidanceAt(14, { rider: [0, 5000], bus }).problem, MISSED_RIDE);
  });

  test('is not reported while the vehicle has yet to reach the stop', () => {
    const bus = { eastMetres: 0, nextStopSequence: 1 };
    assert.equal(getGuidanceAt(13, { confirmed: WAITING, rider: [300], bus }).problem, null);
  });

  test('is not reported while an untracked bus may be late', () => {
    assert.equal(getGuidanceAt(15, { legs: UNTRACKED_LEGS, rider: [300] }).problem, null);
  });

  test('is not reported from a position that predates the expiry of the departure', () => {
    const fix = { timeMs: getTimeMs(10.5) };
    assert.equal(getGuidanceAt(11.4, { confirmed: WAITING, rider: [300], fix }).problem, null);
  });
});

describe('after the ride has left', () => {
  test('walking along its street is not boarding', () => {
    assertFields(getGuidanceAt(14, { confirmed: WAITING, rider: [395] }), { stage: 'wait', problem: MISSED_RIDE });
  });

  test('a rider beside its vehicle in a queue is on board', () => {
    const bus = { eastMetres: 400, nextStopSequence: 2 };
    assertFields(getGuidanceAt(14, { confirmed: WAITING, rider: [395], bus }), { stage: 'ride', problem: null });
  });

  test('a rider who keeps up with a late untracked bus is on board', () => {
    assert.equal(getGuidanceAt(21, { legs: UNTRACKED_LEGS, confirmed: WAITING, rider: [900] }).stage, 'ride');
  });

  test('a rider who is further than a runner could be is on board', () => {
    assert.equal(getGuidanceAt(18, { confirmed: WAITING, rider: [2000] }).stage, 'ride');
  });
});

describe('after a position has shown a missed ride', () => {
  const missed = { confirmed: WAITING, problemPosition: createPosition(12, [300]) };

  test('the miss outlasts a loss of position', () => {
    assertFields(getGuidanceAt(30, missed), { stage: 'wait', source: 'lastKnown', problem: MISSED_RIDE });
  });

  test('the miss outlasts an inaccurate position', () => {
    const guidance = getGuidanceAt(13, { ...missed, rider: [300], fix: { accuracyMetres: 120 } });
    assert.deepEqual(guidance.problem, MISSED_RIDE);
  });

  test('a long walk along the route is not boarding', () => {
    assert.deepEqual(getGuidanceAt(20, { ...missed, rider: [900] }).problem, MISSED_RIDE);
  });

  test('a jump within the error of the position is not boarding', () => {
    const guidance = getGuidanceAt(12.1, { ...missed, rider: [450], fix: { accuracyMetres: 80 } });
    assert.deepEqual(guidance.problem, MISSED_RIDE);
  });

  test('moving at the speed of a bus is boarding', () => {
    assertFields(getGuidanceAt(12.5, { ...missed, rider: [500] }), { stage: 'ride', problem: null });
  });

  test('a vehicle that is still to come withdraws the miss', () => {
    const bus = { eastMetres: 0, nextStopSequence: 1 };
    assert.equal(getGuidanceAt(14, { ...missed, bus }).problemPosition, null);
  });
});

describe('a rider on board who is behind the run', () => {
  const aboard = { legs: CHANGE_LEGS, confirmed: ABOARD, rider: [1500] };

  test('alights later by the delay', () => {
    assert.equal(getGuidanceAt(20, aboard).alightTimeMs, getTimeMs(23));
  });

  test('has no problem while the next ride can be reached', () => {
    assert.equal(getGuidanceAt(20, aboard).problem, null);
  });

  test('misses a next ride that leaves before the rider can reach it', () => {
    assert.deepEqual(getGuidanceAt(24, aboard).problem, { kind: 'missed_connection', legIndex: 2 });
  });

  test('has no delay beside the vehicle', () => {
    assert.equal(getGuidanceAt(24, { ...aboard, bus: { eastMetres: 1500, nextStopSequence: 3 } }).delayMs, 0);
  });

  test('has no delay while the bus waits at a stop', () => {
    assert.equal(getGuidanceAt(16, { ...aboard, rider: [1290] }).delayMs, 0);
  });
});

describe('being off the route', () => {
  test('is reported instead of arrival', () => {
    const guidance = getGuidanceAt(26, { confirmed: LAST_WALK, rider: [5000] });
    assertFields(guidance, { stage: 'walk', problem: { kind: 'off_route', legIndex: 2 } });
  });

  test('is reported on a vehicle that has passed the alighting stop', () => {
    const bus = { eastMetres: 4200, nextStopSequence: 6 };
    assert.equal(getGuidanceAt(22, { confirmed: ABOARD, rider: [4200], bus }).problem.kind, 'off_route');
  });

  test('is reported beyond the alighting stop of an untracked bus', () => {
    const guidance = getGuidanceAt(22, { legs: UNTRACKED_LEGS, confirmed: ABOARD, rider: [4200] });
    assert.equal(guidance.problem.kind, 'off_route');
  });

  test('outranks the problem of the option', () => {
    const problem = { kind: 'skipped', legIndex: 1 };
    assert.equal(
      getGuidanceAt(22, { legs: SKIPPING_LEGS, problem, confirmed: ABOARD, rider: [4200] }).problem.kind,
      'off_route',
    );
  });

  test('outlasts a loss of position', () => {
    const problemPosition = createPosition(22, [5000]);
    assert.equal(getGuidanceAt(30, { confirmed: LAST_WALK, problemPosition }).problem.kind, 'off_route');
  });

  test('ends when the rider returns', () => {
    const problemPosition = createPosition(22, [5000]);
    assert.equal(getGuidanceAt(40, { confirmed: LAST_WALK, problemPosition, rider: [3800] }).problem, null);
  });

  test('is not reported beside the vehicle on a diversion', () => {
    const vehicle = createVehicle(RIDE, { eastMetres: 1500, nextStopSequence: 3, minute: 14 });
    const vehicles = [{ ...vehicle, ...createPoint(1500, 2000) }];
    assertFields(getGuidanceAt(14, { rider: [1500, 2000], vehicles }), { stage: 'ride', problem: null });
  });

  test('is not reported on the diversion of a late untracked bus', () => {
    const guidance = getGuidanceAt(26, { legs: UNTRACKED_LEGS, confirmed: ABOARD, rider: [1500, 800] });
    assertFields(guidance, { stage: 'ride', problem: null });
  });

  test('is not reported for position noise on board', () => {
    assertFields(getGuidanceAt(14, { confirmed: ABOARD, rider: [1500, 120] }), { stage: 'ride', problem: null });
  });

  test('is not reported in a tunnel', () => {
    const guidance = getGuidanceAt(14, { confirmed: ABOARD, rider: [1500, 3000], fix: { accuracyMetres: 900 } });
    assertFields(guidance, { stage: 'ride', problem: null });
  });

  test('is not reported for a rider who alighted unobserved and takes another street', () => {
    assertFields(getGuidanceAt(25, { confirmed: ABOARD, rider: [3500, 200] }), { stage: 'walk', problem: null });
  });

  test('is not reported before the journey begins', () => {
    assert.equal(getGuidanceAt(0, { rider: [0, 5000] }).problem, null);
  });

  test('is not reported while the next ride can be reached on foot', () => {
    const guidance = getGuidanceAt(15, {
      legs: CHANGE_LEGS,
      confirmed: getLegStart(CHANGE_LEGS, 2),
      rider: [3300, 500],
    });
    assert.equal(guidance.problem, null);
  });
});

describe('a skipped alighting stop', () => {
  const skipped = { legs: SKIPPING_LEGS, problem: { kind: 'skipped', legIndex: 1 }, confirmed: ABOARD, rider: [3000] };

  test('is marked as the target', () => {
    assert.equal(getGuidanceAt(18, skipped).isTargetSkipped, true);
  });

  test('does not start the alight stage', () => {
    assert.equal(getGuidanceAt(18, skipped).stage, 'ride');
  });

  test('of a later ride leaves the current target unmarked', () => {
    const guidance = getGuidanceAt(18, {
      ...skipped,
      legs: CHANGE_LEGS.with(2, { ...CHANGE_LEGS[2], skipsAlighting: true }),
      problem: { kind: 'skipped', legIndex: 2 },
    });
    assert.equal(guidance.isTargetSkipped, false);
  });
});

test('a skipped boarding stop is no problem for a rider on board', () => {
  const guidance = getGuidanceAt(18, { problem: { kind: 'skipped', legIndex: 1 }, confirmed: ABOARD, rider: [3000] });
  assert.equal(guidance.problem, null);
});
