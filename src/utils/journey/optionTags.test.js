import { createDirectOption } from '@waslet/core/guidance/testing/journeyFixture.js';

import { listOptionTags } from './optionTags';

function listTagsOfOptions(overridesList, dayOffset = 0) {
  const options = overridesList.map((overrides) => ({ ...createDirectOption(), ...overrides }));
  return options.map((option) => listOptionTags(option, options, { getDayOffset: () => dayOffset }));
}

test('the first of the shortest options is fastest', () => {
  expect(listTagsOfOptions([{ totalMin: 30 }, { totalMin: 20 }, { totalMin: 20 }])).toEqual([[], ['fastest'], []]);
});

test('a difference of one minute gives no tag', () => {
  expect(listTagsOfOptions([{ totalMin: 21 }, { totalMin: 20 }])).toEqual([[], []]);
});

test('the option with the fewest walk minutes is least walking', () => {
  expect(listTagsOfOptions([{ walkMin: 9 }, { walkMin: 3 }])).toEqual([[], ['leastWalking']]);
});

test('an option is direct only beside one with a change', () => {
  expect(listTagsOfOptions([{ changes: 1 }, { changes: 0 }])).toEqual([[], ['direct']]);
});

test('cautions apply to a single option', () => {
  expect(listTagsOfOptions([{ lastOfNight: true, tight: true }], 1)).toEqual([
    ['tomorrow', 'lastOfNight', 'tightChange'],
  ]);
});
