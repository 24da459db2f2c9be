import { useEffect, useMemo, useReducer } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useIsWatched } from './useIsWatched';

const selectClockOffsetMs = (state) => state.network.clockOffsetMs;

/** A stable `{ getTimeMs() }` on the server's time. Reading it causes no render. */
export function useClock() {
  const store = useStore();
  return useMemo(() => ({ getTimeMs: () => Date.now() + selectClockOffsetMs(store.getState()) }), [store]);
}

/** The server's time. The caller renders again every `tickMs` while it is watched, and when the clock is corrected. */
export function useNowMs(tickMs = 1000) {
  const clock = useClock();
  const isWatched = useIsWatched();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useSelector(selectClockOffsetMs);

  useEffect(() => {
    if (!isWatched) return undefined;
    const timer = setInterval(forceRender, tickMs);
    return () => clearInterval(timer);
  }, [isWatched, tickMs]);

  return clock.getTimeMs();
}
