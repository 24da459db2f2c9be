import { getNearbyBoardsPath } from '@waslet/core/api/paths.js';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../config/refreshIntervals';
import { useJourneyPreferences } from '../../hooks/useJourneyPreferences';
import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';

function getLiveStatus({ data, error, isOffline, isFromTimetable }) {
  if (isOffline || error) return 'offline';
  if (!data || isFromTimetable) return 'updating';
  return data.realtime === 'fresh' ? 'live' : 'timetable';
}

/**
 * The `useTransit` result for the boards near `origin`, plus the `status` for the search capsule. While the rider
 * walks, the last live answer stays until the next arrives, so that rows do not flick to timetabled times.
 */
export function useNearbyBoards({ point, isRider }) {
  const { language } = useTextFormat();
  const { pace, stepFree } = useJourneyPreferences();
  const path = point && getNearbyBoardsPath(point, { pace, stepFree, lang: language });
  const result = useTransit(path, { pollIntervalMs: DEPARTURE_POLL_INTERVAL_MS, showSavedFirst: true });
  const lastAnswer = useLastServerAnswer(result, isRider);
  const status = getLiveStatus(result);
  return { ...result, status, data: status === 'updating' ? (lastAnswer ?? result.data) : result.data };
}
