import { useNavigation } from '@react-navigation/native';
import { getJourneyPath } from '@waslet/core/api/paths.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { transitApi } from '../../../store/transitApi';

/**
 * Returns `openItinerary(link, answer)`. `answer` is `{ now, realtime, option, alerts }` from the server's search, or
 * null. It seeds the cache, so that the itinerary appears at once while its own request is in flight.
 */
export function useOpenItinerary() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { i18n } = useTranslation();

  return function openItinerary(link, answer) {
    if (answer) {
      const path = getJourneyPath(link.id, { ...link, lang: i18n.language });
      const entry = { endpointName: 'getAnswer', arg: path, value: { ...answer, vehicles: [] } };
      dispatch(transitApi.util.upsertQueryEntries([entry]));
    }
    navigation.navigate('Itinerary', link);
  };
}
