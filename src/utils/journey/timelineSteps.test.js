import { createRide, createWalk } from '@waslet/core/guidance/testing/journeyFixture.js';

import { listTimelineSteps } from './timelineSteps';

// prettier-ignore
const [FIRST_RIDE, SECOND_RIDE] = [createRide('13', [[0, 0], [1000, 5]]), createRide('41', [[1000, 12], [2000, 20]])];

test('a change at one stop becomes a wait step', () => {
  const steps = listTimelineSteps([FIRST_RIDE, { ...SECOND_RIDE, change: { spareSeconds: 420 } }]);
  expect(steps[1]).toMatchObject({ kind: 'wait', time: FIRST_RIDE.arriveAt, waitMinutes: 7 });
});

test('a walk at a change carries the wait that follows it', () => {
  const legs = [FIRST_RIDE, createWalk([1000, 5], [1100, 7]), { ...SECOND_RIDE, change: { spareSeconds: 330 } }];
  expect(listTimelineSteps(legs)).toMatchObject([
    { kind: 'ride' },
    { kind: 'walk', waitMinutes: 5 },
    { kind: 'ride' },
    { kind: 'arrival' },
  ]);
});

test('a wait is the difference of the clock times on either side of it', () => {
  const legs = [
    { ...FIRST_RIDE, arriveAt: '2026-03-10T09:05:50Z' },
    { ...SECOND_RIDE, departAt: '2026-03-10T09:12:10Z', change: { spareSeconds: 380 } },
  ];
  expect(listTimelineSteps(legs)[1].waitMinutes).toBe(7);
});

test('a journey on foot has the same minutes in its step as in its total', () => {
  const walk = { ...createWalk([0, 0], [500, 7]), departAt: '2026-03-10T09:05:50Z', arriveAt: '2026-03-10T09:12:10Z' };
  expect(listTimelineSteps([walk])[0].walkMinutes).toBe(7);
});

test('a walk is never longer than the clock times on either side of it allow', () => {
  const walk = { ...createWalk([0, 0], [500, 7]), departAt: '2026-03-10T09:11:10Z', arriveAt: '2026-03-10T09:18:50Z' };
  expect(listTimelineSteps([walk, SECOND_RIDE])[0].walkMinutes).toBe(7);
});

test('staying aboard adds no wait step', () => {
  const steps = listTimelineSteps([FIRST_RIDE, { ...SECOND_RIDE, staysAboard: true }]);
  expect(steps.map(({ kind }) => kind)).toEqual(['ride', 'ride', 'arrival']);
});
