import { getStopWalkPath } from '@waslet/core/api/paths.js';
import { useCoarsePosition } from '../../hooks/useCoarsePosition';
import { useJourneyPreferences } from '../../hooks/useJourneyPreferences';
import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { useTransit } from '../../hooks/useTransit';

/** Within this distance the rider counts as standing at the stop, and can catch a bus that is due. */
const AT_STOP_METRES = 40;

/** The rider's walk to the stop. It is null without a position, beyond walking distance and at the stop itself. */
export function useStopWalk(stopId) {
  const origin = useCoarsePosition(useRiderLocation().position);
  const { pace, stepFree } = useJourneyPreferences();
  const result = useTransit(origin && getStopWalkPath(stopId, origin, { pace, stepFree }), { showSavedFirst: true });
  const previousAnswer = useLastServerAnswer(result, stopId);
  const walk = (result.data ?? previousAnswer)?.walk;
  return origin && walk?.metres > AT_STOP_METRES ? walk : null;
}
