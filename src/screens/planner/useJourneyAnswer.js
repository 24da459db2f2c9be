import { getJourneyPath } from '@waslet/core/api/paths.js';
import { useMemo } from 'react';

import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { getRunKey } from '../../utils/runKeys';

function listVehiclesWithRoutes({ option, vehicles }) {
  return vehicles.map((vehicle) => ({
    ...vehicle,
    route: option.legs.find((leg) => getRunKey(leg) === getRunKey(vehicle)).route,
  }));
}

/**
 * The `useTransit` result for the journey of an itinerary `link`, on the current live times. It adds `vehicles`, each
 * with its `route`; the last known ones outlive a failed fetch.
 */
export function useJourneyAnswer(link, pollIntervalMs) {
  const { language } = useTextFormat();
  const result = useTransit(getJourneyPath(link.id, { ...link, lang: language }), { pollIntervalMs });
  const serverAnswer = useLastServerAnswer(result, link.id);
  const vehicles = useMemo(() => (serverAnswer ? listVehiclesWithRoutes(serverAnswer) : []), [serverAnswer]);
  return { ...result, vehicles };
}
