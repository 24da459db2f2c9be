import { useNavigation } from '@react-navigation/native';
import { getJourneyPath } from '@waslet/core/api/paths.js';
import { useDispatch } from 'react-redux';

import { useTextFormat } from '../../../hooks/useTextFormat';
import { transitApi } from '../../../store/transitApi';

/**
 * Returns `openItinerary(link, answer)`. `answer` is `{ now, realtime, option, alerts }` from the server's search, or
 * null. It seeds the cache, so that the itinerary appears at once while its own request is in flight.
 */
export function useOpenItinerary() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { language } = useTextFormat();

  return function openItinerary(link, answer) {
    if (answer) {
      const path = getJourneyPath(link.id, { ...link, lang: language });
      const entry = { endpointName: 'getAnswer', arg: path, value: { ...answer, vehicles: [] } };
      dispatch(transitApi.util.upsertQueryEntries([entry]));
    }
    navigation.navigate('Itinerary', link);
  };
}
