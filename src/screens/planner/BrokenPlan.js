import { getJourneysPath } from '@waslet/core/api/paths.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BrokenPlanCard } from '../../components/planner/BrokenPlanCard';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { useTransit } from '../../hooks/useTransit';
import { playLightHaptic } from '../../services/haptics';
import { startJourney } from '../../store/activeJourneySlice';
import { getRunKey } from '../../utils/runKeys';
import { createItineraryLink } from './itineraryLink';
import { JOURNEY_POLL_INTERVAL_MS } from './refreshIntervals';
import { getReplacementOrigin } from './getReplacementOrigin';
import { useIsActiveJourney } from './useActiveJourney';

function ReplacementOffer({ link, option, guidance, nowMs, onSwitch }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isActive = useIsActiveJourney(link);
  const { position } = useRiderLocation();
  const [origin] = useState(() => getReplacementOrigin({ link, option, guidance, position }));

  const request = { ...link, from: origin.from, fromName: origin.fromName ?? t('planner.ends.riderLocation') };
  const departAt = origin.departAtMs > nowMs ? origin.departAtMs : null;
  const { data, isLoading, error } = useTransit(getJourneysPath({ ...request, departAt, lang: i18n.language }), {
    pollIntervalMs: JOURNEY_POLL_INTERVAL_MS,
  });
  const replacement = data?.options[0];

  function handleSwitch() {
    const journey = { link: createItineraryLink(replacement, request), option: replacement };
    const isAboard = guidance.progress.isAboard && getRunKey(replacement.legs[0]) === getRunKey(guidance.ride);
    playLightHaptic();
    if (isActive) dispatch(startJourney({ ...journey, isAboard }));
    onSwitch?.(journey);
  }

  return (
    <BrokenPlanCard
      problem={guidance.problem}
      legs={option.legs}
      replacement={{ option: replacement, isLoading, error }}
      nowMs={nowMs}
      onSwitch={handleSwitch}
    />
  );
}

/**
 * Explains `guidance.problem` and offers the journey that now arrives first. Accepting it replaces the journey under
 * Go, if this is that journey, and calls `onSwitch({ link, option })`.
 */
export function BrokenPlan(props) {
  const { progress, nextStop } = props.guidance;
  // The origin is fixed for each leg and stop, so that a new position does not cause a new request.
  return <ReplacementOffer key={`${progress.legIndex} ${nextStop?.stopId}`} {...props} />;
}
