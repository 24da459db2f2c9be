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
  const confirmed = isActive ? storedProgress : getLegStart(option.legs, 0);
  const tracks = useMemo(() => buildTracks(option.legs), [option.legs]);
  // Being on the route of a journey that has not begun is not progress.
  const hasBegun = isActive || nowMs >= Date.parse(option.departAt);
  return getGuidance({
    tracks,
    problem: option.problem,
    confirmed,
    position: hasBegun ? position : null,
    vehicles,
    nowMs,
  });
}
