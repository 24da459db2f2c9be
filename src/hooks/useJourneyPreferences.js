import { shallowEqual, useSelector } from 'react-redux';

/** The rider's `{ pace, stepFree }`, named as the API's path builders take them. */
export function useJourneyPreferences() {
  return useSelector(({ journeyPreferences: { pace, stepFree } }) => ({ pace, stepFree }), shallowEqual);
}
