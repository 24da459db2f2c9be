import { getGuidance } from '@waslet/core/guidance/getGuidance.js';
import { buildTracks } from '@waslet/core/guidance/track.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { useIsActiveJourney } from '../useActiveJourney';

const JOURNEY_START = { legIndex: 0, isAboard: false, offsetMetres: 0 };

/** The `getGuidance` result for a journey. It continues from the stored progress when that journey is under Go. */
export function useGuidance({ link, option, vehicles, nowMs }) {
  const { position } = useRiderLocation();
  const isActive = useIsActiveJourney(link);
  const confirmed = useSelector((state) => (isActive && state.activeJourney.confirmed) || JOURNEY_START);
  const tracks = useMemo(() => buildTracks(option.legs), [option.legs]);
  return getGuidance({ tracks, problem: option.problem, confirmed, position, vehicles, nowMs });
}
