import { createDirectOption, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';

import { listOptionTags } from './optionTags';

function createDuration(minutes) {
  return { departAt: new Date(getTimeMs(0)).toISOString(), arriveAt: new Date(getTimeMs(minutes)).toISOString() };
}

function createLegsWithWalk(minutes) {
  const [walk, ride] = createDirectOption().legs;
  return { legs: [{ ...walk, ...createDuration(minutes) }, ride] };
}

function listTagsOfOptions(overridesList, dayOffset = 0) {
  const options = overridesList.map((overrides) => ({ ...createDirectOption(), ...overrides }));
  return options.map((option) => listOptionTags(option, options, { getDayOffset: () => dayOffset }));
}

test('the first of the shortest options is fastest', () => {
  expect(listTagsOfOptions([30, 20, 20].map(createDuration))).toEqual([[], ['fastest'], []]);
});

test('a difference of one minute gives no tag', () => {
  expect(listTagsOfOptions([21, 20].map(createDuration))).toEqual([[], []]);
});

test('the option with the fewest walk minutes is least walking', () => {
  expect(listTagsOfOptions([9, 3].map(createLegsWithWalk))).toEqual([[], ['leastWalking']]);
});

test('an option is direct only beside one with a change', () => {
  expect(listTagsOfOptions([{ changes: 1 }, { changes: 0 }])).toEqual([[], ['direct']]);
});

test('cautions apply to a single option', () => {
  expect(listTagsOfOptions([{ lastOfNight: true, tight: true }], 1)).toEqual([
    ['tomorrow', 'lastOfNight', 'tightChange'],
  ]);
});
