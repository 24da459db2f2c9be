import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { getNearbyBoardsPath, getNearbyStopsPath, getPlacePath } from '@waslet/core/api/paths.js';
import { useEffect } from 'react';
import { useClock } from './useNowMs';
import { useSavedNetwork } from './useSavedNetwork';
import { useServices } from './useServices';

// Touches and frames are handled between two tasks.
const TASK_INTERVAL_MS = 100;

// The library parts that take longest to evaluate, of those that the home map does not use.
const LIBRARY_LOADERS = [
  () => require('react-native-reanimated').LinearTransition,
  () => require('@shopify/flash-list').FlashList,
];

/**
 * Once the saved network has loaded, does the work that a rider's first tap would otherwise wait for. It evaluates
 * libraries, and discards a few answers, for which the network builds its indexes.
 */
export function useWarmUp() {
  const { capital } = useServices().operator;
  const network = useSavedNetwork();
  const clock = useClock();

  useEffect(() => {
    if (!network) return undefined;
    const requestTasks = [getNearbyStopsPath, getNearbyBoardsPath, getPlacePath].map(
      (getPath) => () => answerRequest({ network, realtime: null, nowMs: clock.getTimeMs() }, getPath(capital)),
    );
    const timers = [...requestTasks, ...LIBRARY_LOADERS].map((runTask, index) =>
      setTimeout(runTask, (index + 1) * TASK_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [network, clock, capital]);
}
