import { useMemo, useReducer } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useWatchedEffect } from './useWatchedEffect';

const selectClockOffsetMs = (state) => state.network.clockOffsetMs;

/** A stable `{ getTimeMs() }` on the server's time. Reading it causes no render. */
export function useClock() {
  const store = useStore();
  return useMemo(() => ({ getTimeMs: () => Date.now() + selectClockOffsetMs(store.getState()) }), [store]);
}

/** The server's time. The caller renders again every `tickMs` while it is watched, and when the clock is corrected. */
export function useNowMs(tickMs = 1000) {
  const clock = useClock();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useSelector(selectClockOffsetMs);
  const nowMs = clock.getTimeMs();

  // A screen that is watched again renders at once only if it has missed a tick.
  useWatchedEffect(() => {
    let timer;
    function handleTick() {
      forceRender();
      timer = setTimeout(handleTick, tickMs);
    }
    const elapsedMs = Math.abs(clock.getTimeMs() - nowMs);
    if (elapsedMs >= tickMs) handleTick();
    else timer = setTimeout(handleTick, tickMs - elapsedMs);
    return () => clearTimeout(timer);
  }, tickMs);

  return nowMs;
}
