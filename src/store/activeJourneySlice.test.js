import { createDirectOption } from '@waslet/core/guidance/testing/journeyFixture.js';

import {
  activeJourneySlice,
  confirmProgress,
  rerouteJourney,
  setProblemPosition,
  startJourney,
} from './activeJourneySlice';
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

test.each([
  ['confirming progress', confirmProgress({ legIndex: 1, isAboard: true, offsetMetres: 0 })],
  ['starting another journey', startJourney(JOURNEY)],
  ['rerouting', rerouteJourney(JOURNEY)],
])('%s clears the problem position', (_name, action) => {
  expect(reduceAfterStart(setProblemPosition({ lat: 0, lon: 0, timeMs: 0 }), action).problemPosition).toBeNull();
});
