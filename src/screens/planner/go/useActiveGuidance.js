import { useSelector } from 'react-redux';

import { COUNTDOWN_TICK_MS, VEHICLE_POLL_INTERVAL_MS } from '../../../config/refreshIntervals';
import { useNowMs } from '../../../hooks/useNowMs';
import { useJourneyAnswer } from '../useJourneyAnswer';
import { useGuidance } from './useGuidance';

/**
 * The journey under Go, which must exist, with its `guidance` and the `result` of its refresh. `option` is the stored
 * one, which keeps the last live times when the connection drops: timetabled times would end a late ride too early.
 */
export function useActiveGuidance() {
  const link = useSelector((state) => state.activeJourney.link);
  const option = useSelector((state) => state.activeJourney.option);
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const result = useJourneyAnswer(link, VEHICLE_POLL_INTERVAL_MS);
  const guidance = useGuidance({ link, option, vehicles: result.vehicles, nowMs });
  return { link, option, result, guidance, nowMs, targetName: guidance.target?.name ?? link.toName };
}
