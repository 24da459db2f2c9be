import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { getNearbyBoardsPath, getPlacePath } from '@waslet/core/api/paths.js';
import { useEffect } from 'react';
import { useClock } from './useNowMs';
import { useSavedNetwork } from './useSavedNetwork';
import { useServices } from './useServices';

// Touches and frames are handled between two requests.
const REQUEST_INTERVAL_MS = 200;

/**
 * The saved network builds each index on first use. This answers the requests that need those of a stop's board and of
 * a place, and discards the answers, so that the rider's first tap does not wait for them.
 */
export function useSavedNetworkWarmUp() {
  const { capital } = useServices().operator;
  const network = useSavedNetwork();
  const clock = useClock();

  useEffect(() => {
    if (!network) return undefined;
    const answerPath = (path) => answerRequest({ network, realtime: null, nowMs: clock.getTimeMs() }, path);
    const timers = [getPlacePath(capital), getNearbyBoardsPath(capital)].map((path, index) =>
      setTimeout(() => answerPath(path), (index + 1) * REQUEST_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [network, clock, capital]);
}
