import { getJourneyPath, getJourneysPath } from '@waslet/core/api/paths.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { BrokenPlanCard } from '../../components/planner/BrokenPlanCard';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { playLightHaptic } from '../../services/haptics';
import { rerouteJourney, startJourney } from '../../store/activeJourneySlice';
import { describeGuidanceProblem } from '../../utils/journey/describeGuidance';
import { createItineraryLink } from './itineraryLink';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../config/refreshIntervals';
import { getJoinedJourneyId, getReplacementOrigin } from './replacement';
import { useIsActiveJourney } from './useActiveJourney';

// The replacement is planned again when the rider has moved this far, so that each position does not cause a request.
const REPLAN_METRES = 200;

/**
 * The `option` that now arrives first from `origin`, and the `journey` (`{ link, option }`) to switch to. With kept
 * rides, that journey includes them, so guidance continues on the current ride.
 */
function useReplacement(link, { from, fromName, departAtMs, keptRides }, nowMs) {
  const { t, language } = useTextFormat();
  const lang = language;
  const request = { ...link, from, fromName: fromName ?? t('planner.ends.riderLocation') };
  const searchPath = getJourneysPath({ ...request, departAt: departAtMs > nowMs ? departAtMs : null, lang });
  const search = useTransit(searchPath, { pollIntervalMs: DEPARTURE_POLL_INTERVAL_MS });
  const option = search.data?.options[0];
  const joined = useTransit(
    option && keptRides ? getJourneyPath(getJoinedJourneyId(keptRides, option), { ...link, lang }) : null,
  );

  const wholeOption = keptRides ? joined.data?.option : option;
  return {
    option: wholeOption && option,
    journey: wholeOption && { link: createItineraryLink(wholeOption, keptRides ? link : request), option: wholeOption },
    fromName: request.fromName,
    isLoading: search.isLoading || joined.isLoading,
    error: search.error ?? joined.error,
  };
}

/**
 * Explains `guidance.problem` and offers the journey that now arrives first. Accepting it replaces the journey under
 * Go, if this is that journey, and calls `onSwitch({ link, option })`.
 */
export function BrokenPlan({ link, option, guidance, nowMs, onSwitch }) {
  const format = useTextFormat();
  const dispatch = useDispatch();
  const isActive = useIsActiveJourney(link);
  const [position, setPosition] = useState(guidance.position);
  if (guidance.position && (!position || getDistanceMetres(position, guidance.position) > REPLAN_METRES)) {
    setPosition(guidance.position);
  }
  const origin = getReplacementOrigin({ link, option, guidance, position });
  const { journey, ...replacement } = useReplacement(link, origin, nowMs);

  function handleSwitch() {
    playLightHaptic();
    if (isActive) dispatch(origin.keptRides ? rerouteJourney(journey) : startJourney(journey));
    onSwitch?.(journey);
  }

  return (
    <BrokenPlanCard
      explanation={describeGuidanceProblem(guidance, option.legs, format)}
      replacement={replacement}
      nowMs={nowMs}
      onSwitch={handleSwitch}
    />
  );
}
