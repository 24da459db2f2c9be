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

test('staying aboard adds no wait step', () => {
  const steps = listTimelineSteps([FIRST_RIDE, { ...SECOND_RIDE, staysAboard: true }]);
  expect(steps.map(({ kind }) => kind)).toEqual(['ride', 'ride', 'arrival']);
});
