import { getJourneysPath } from '@waslet/core/api/paths.js';
import { validateJourneyEnds } from '@waslet/core/planner/validation.js';

import { motionMs } from '../../config/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useJourneyPreferences } from '../../hooks/useJourneyPreferences';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useWatchedEffect } from '../../hooks/useWatchedEffect';
import { usePrefetch } from '../../store/transitApi';
import { useRiderEnd } from './form/useRiderEnd';

/**
 * Fetches the options from the rider's position to the point `to` once the enclosing screen has slid in, so that the
 * planner opens on them. A rider who walks on causes no further request.
 */
export function JourneyPrefetch({ to }) {
  const { language } = useTextFormat();
  const { position } = useRiderEnd();
  const preferences = useJourneyPreferences();
  const prefetchAnswer = usePrefetch('getAnswer');
  const canPlan = !useIsOffline() && Boolean(position) && !validateJourneyEnds(position, to);

  useWatchedEffect(() => {
    if (!canPlan) return undefined;
    const path = getJourneysPath({ from: position, to, ...preferences, lang: language });
    const timer = setTimeout(() => prefetchAnswer(path), motionMs.normal);
    return () => clearTimeout(timer);
  }, canPlan && to);
  return null;
}
