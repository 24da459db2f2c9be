import { useEffect } from 'react';
import { createObservable, useObservable } from '../components/map/observable';

const START_UP_TIMEOUT_MS = 3000;

const isStartingUp = createObservable(true);

export function finishStartUp() {
  isStartingUp.set(false);
}

/** True until a map has been drawn. The timeout covers a first screen without a map, and a map that fails. */
export function useIsStartingUp() {
  useEffect(() => {
    const timer = setTimeout(finishStartUp, START_UP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return useObservable(isStartingUp);
}
