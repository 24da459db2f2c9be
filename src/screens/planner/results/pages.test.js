import { createOption, createRide, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';

import { getEffectiveTime, getTimeParameter, turnPage } from './pages';

/** Options of 20 minutes that leave every 10 minutes, with the given numbers of changes. */
function createOptions(changeCounts) {
  // prettier-ignore
  return changeCounts.map((changes, index) =>
    createOption([createRide('13', [[0, index * 10], [1000, index * 10 + 20]])], { changes }));
}

test('the later page departs one second after the last departure', () => {
  expect(turnPage([], 'later', createOptions([0, 0, 0]))).toEqual([
    { direction: 'later', timeMode: 'departAt', timeMs: getTimeMs(20) + 1000 },
  ]);
});

test('the earlier page arrives one second before the first arrival', () => {
  expect(turnPage([], 'earlier', createOptions([0, 0, 0]))).toEqual([
    { direction: 'earlier', timeMode: 'arriveBy', timeMs: getTimeMs(20) - 1000 },
  ]);
});

test('the later page includes journeys that the fewest-changes option displaced', () => {
  const [page] = turnPage([], 'later', createOptions([1, 1, 1, 1, 0]));
  expect(page.timeMs).toBe(getTimeMs(30) + 1000);
});

test('turning in the opposite direction restores the previous page', () => {
  const pages = turnPage([], 'later', createOptions([0]));
  expect(turnPage(pages, 'earlier', [])).toEqual([]);
});

test.each([
  ['now', null, {}],
  ['departAt', getTimeMs(-1), {}],
  ['departAt', getTimeMs(1), { departAt: getTimeMs(1) }],
  ['arriveBy', getTimeMs(-1), { arriveBy: getTimeMs(-1) }],
  ['arriveBy', getTimeMs(1), { arriveBy: getTimeMs(1) }],
])('the time parameter for %s at %s is %j', (timeMode, timeMs, expected) => {
  expect(getTimeParameter(getEffectiveTime({ timeMode, timeMs }, getTimeMs(0)))).toEqual(expected);
});
