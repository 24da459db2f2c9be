import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { measureLine } from '../geo/line.js';
import { decodePolyline } from '../geo/polyline.js';
import { buildStreets } from '../streets/testing/osmBuilder.js';
import { buildTimetable, getTestPoint } from '../testing/feedBuilder.js';
import { createPlanner, findWalkToStop, getWalkMetresToStops } from './planner.js';
import { createScenario, formatOption, planLines, planOptions, planTrips } from './testing/scenario.js';

describe('first and last walks', () => {
  const trips = { t1: 'A 09:40 > D 10:00' };

  test('a stop as an end includes its neighbours', () => {
    assert.deepEqual(planLines({ trips, stops: { X: 200 } }, { from: 'X', to: 'D' }), [
      'walk 260 m, t1 A 09:40 > D 10:00',
    ]);
  });

  test('a run that leaves before the rider can walk to it is not offered', () => {
    assert.deepEqual(planTrips({ trips }, { from: -500, to: 'D', now: '09:32' }), []);
  });

  test('a walk over 1,000 m is not used while a nearer stop gives a ride', () => {
    const feed = { trips: { ...trips, express: 'X 09:40 > D 09:45' }, stops: { X: -900 } };
    assert.deepEqual(planTrips(feed, { from: 'A', to: 'D' }), ['t1']);
  });

  test('the walks widen to 2,500 m when no nearer stop gives a ride', () => {
    assert.deepEqual(planLines({ trips }, { from: -1900, to: 'D' }), ['walk 2470 m, t1 A 09:40 > D 10:00']);
  });

  test('a walk over 2,500 m is never used', () => {
    assert.deepEqual(planTrips({ trips }, { from: -1950, to: 'D' }), []);
  });

  test('the pace sets the walking time', () => {
    const getWalkMinutes = (pace) => planOptions({ trips }, { from: -690, to: 'D', pace })[0].walkMin;
    assert.deepEqual(['slow', 'normal', 'fast'].map(getWalkMinutes), [15, 12, 10]);
  });
});

describe('least walking', () => {
  test('the same runs change where the walk is shortest', () => {
    const feed = {
      stops: { X: 2200 },
      trips: { t1: 'A 09:00 > B 09:05 > C 09:10', t2: 'X 09:15 > C 09:20 > F 09:40' },
    };
    assert.deepEqual(planLines(feed, { from: 'A', to: 'F' }), ['t1 A 09:00 > C 09:10, t2 C 09:20 > F 09:40']);
  });

  test('of different runs with equal times, those with the least walking are taken', () => {
    const trips = {
      t1: 'A 09:00 > B 09:05',
      far: 'X 09:10 > D 09:20',
      near: 'B 09:15 > D 09:25',
      t3: 'D 09:30 > F 09:40',
    };
    assert.deepEqual(planTrips({ trips, stops: { X: 2200 } }, { from: 'A', to: 'F' }), ['t1+near+t3']);
  });

  test('of changes with equal walking, the one with more time is taken', () => {
    const trips = { t1: 'A 09:00 > B 09:05 > C 09:10 > D 09:19', t2: 'B 09:06 > C 09:15 > D 09:20 > F 09:40' };
    assert.deepEqual(planLines({ trips }, { from: 'A', to: 'F' }), ['t1 A 09:00 > C 09:10, t2 C 09:15 > F 09:40']);
  });
});

describe('walk-only option', () => {
  // The walk from A to X is 780 m, or 10.4 minutes.
  const feed = { stops: { X: 600 }, trips: { t1: 'A 09:00 > X 09:03' } };
  const request = { from: 'A', to: 'X' };

  test('it is added when it arrives before the best ride', () => {
    assert.deepEqual(planLines(feed, request), ['walk 780 m', 't1 A 09:00 > X 09:03']);
  });

  test('it is left out when the best ride arrives first', () => {
    assert.deepEqual(planTrips(feed, { ...request, departAt: '08:55' }), ['t1']);
  });

  test('for arrive-by, it is added when it leaves after the best ride', () => {
    assert.deepEqual(planTrips(feed, { ...request, arriveBy: '09:15' }), ['t1', 'walk']);
  });

  test('for arrive-by, it is left out when it would start before now', () => {
    assert.deepEqual(planTrips(feed, { ...request, arriveBy: '08:55' }), []);
  });

  test('it is at most 2 km long', () => {
    assert.deepEqual(planTrips(feed, { from: 'A', to: 1550, now: '12:00' }), []);
  });

  test('it displaces the fifth ride', () => {
    const trips = Object.fromEntries([1, 2, 3, 4, 5].map((index) => [`t${index}`, `A 09:${index}0 > X 09:${index}3`]));
    assert.deepEqual(planTrips({ ...feed, trips }, request), ['walk', 't1', 't2', 't3', 't4']);
  });

  test('a ride that walks as far as the direct walk is dropped', () => {
    assert.deepEqual(planTrips(feed, { from: 150, to: 450 }), ['walk']);
  });
});

describe('step-free', () => {
  const request = { from: 'A', to: 'D', stepFree: true };

  test('an inaccessible trip is not used', () => {
    const trips = { t1: { calls: 'A 09:00 > D 09:20', wheelchair: 2 }, t2: 'A 09:10 > D 09:30' };
    assert.deepEqual(planTrips({ trips }, request), ['t2']);
  });

  test('an inaccessible stop is passed but not used', () => {
    const feed = { stops: { D: { wheelchair: 2 }, X: 6100 }, trips: { t1: 'A 09:00 > D 09:20 > X 09:21' } };
    assert.deepEqual(planLines(feed, request), ['t1 A 09:00 > X 09:21, walk 130 m']);
  });
});

describe('streets', () => {
  // Stops A and X face each other across an inlet. The street round it is 900 m long, and ends far from stop D.
  const streets = buildStreets(['0,0 0,400 100,400 100,0']);
  const feed = { stops: { X: 100 }, trips: { inbound: 'C 09:00 > A 09:10', outbound: 'X 09:40 > D 10:00' } };
  const scenario = createScenario(feed, streets);

  test('walks follow the streets where there are any, and are estimated elsewhere', () => {
    const lines = scenario.planOptions({ from: 'A', to: 6100 }).map(formatOption);
    assert.deepEqual(lines, ['walk 900 m, outbound X 09:40 > D 10:00, walk 130 m']);
  });

  test("a walk's polyline follows the streets", () => {
    const [walk] = scenario.planOptions({ from: 'A', to: 'D' })[0].legs;
    assert.ok(Math.abs(measureLine(decodePolyline(walk.polyline)).lengthMetres - 900) < 3);
  });

  test('the limit at a change applies to walked metres', () => {
    assert.deepEqual(scenario.planOptions({ from: 'C', to: 'D' }), []);
  });

  test('a point far from any street still walks along the streets', () => {
    const timetable = buildTimetable(feed);
    const metresByStop = getWalkMetresToStops(createPlanner({ timetable, streets }), getTestPoint(-300), 2000);
    assert.equal(Math.round(metresByStop.get(timetable.stops.indexById.get('X'))), 1200);
  });

  test('findWalkToStop returns null beyond 2,500 m', () => {
    const timetable = buildTimetable(feed);
    const planner = createPlanner({ timetable, streets });
    assert.equal(findWalkToStop(planner, getTestPoint(0), timetable.stops.indexById.get('D')), null);
  });
});
