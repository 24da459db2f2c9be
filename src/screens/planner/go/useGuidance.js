import { getGuidance } from '@waslet/core/guidance/getGuidance.js';
import { getLegStart } from '@waslet/core/guidance/progress.js';
import { buildTracks } from '@waslet/core/guidance/track.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { useIsActiveJourney } from '../useActiveJourney';

/** The `getGuidance` result for a journey. It continues from the stored progress when that journey is under Go. */
export function useGuidance({ link, option, vehicles, nowMs }) {
  const { position } = useRiderLocation();
  const isActive = useIsActiveJourney(link);
  const storedProgress = useSelector((state) => state.activeJourney.confirmed);
  const problemPosition = useSelector((state) => state.activeJourney.problemPosition);
  const tracks = useMemo(() => buildTracks(option.legs), [option.legs]);
  const plan = { tracks, problem: option.problem, vehicles, nowMs };
  if (isActive) return getGuidance({ ...plan, confirmed: storedProgress, position, problemPosition });

  // Without Go, the rider counts as travelling only on the route of a journey that has begun.
  const confirmed = getLegStart(option.legs, 0);
  const hasBegun = nowMs >= Date.parse(option.departAt);
  const located = hasBegun ? getGuidance({ ...plan, confirmed, position }) : null;
  return located && !located.isOffRoute ? located : getGuidance({ ...plan, confirmed, position: null });
}
