import { createDirectOption } from '@waslet/core/guidance/testing/journeyFixture.js';

import { activeJourneySlice, startJourney } from './activeJourneySlice';
import { changeUser } from './sessionSlice';

const JOURNEY = { link: { toName: 'Home' }, option: createDirectOption() };

const reduceAfterStart = (...actions) =>
  [startJourney(JOURNEY), ...actions].reduce(activeJourneySlice.reducer, undefined);

test('signing out ends the journey', () => {
  expect(reduceAfterStart(changeUser(null))).toEqual(activeJourneySlice.getInitialState());
});

test('signing in keeps the journey', () => {
  expect(reduceAfterStart(changeUser({ uid: 'rider' }))).toMatchObject(JOURNEY);
});
