import { useSelector } from 'react-redux';

import { getItineraryKey } from './itineraryLink';

/** Whether any journey is under Go. */
export function useHasActiveJourney() {
  return useSelector((state) => state.activeJourney.link !== null);
}

/** Whether the journey of the itinerary `link` is the one under Go. */
export function useIsActiveJourney(link) {
  const activeLink = useSelector((state) => state.activeJourney.link);
  return activeLink !== null && getItineraryKey(activeLink) === getItineraryKey(link);
}
