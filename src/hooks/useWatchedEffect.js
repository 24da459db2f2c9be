import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { readIsWatched, subscribeToWatchEvents } from './useIsWatched';

/**
 * Runs `effect` when the enclosing screen becomes watched, and the clean-up that it returns when that ends. Neither
 * renders the caller, so a screen costs nothing while another opens over it. A new `restartKey` runs `effect` again.
 */
export function useWatchedEffect(effect, restartKey) {
  const navigation = useContext(NavigationContext);
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    let isWatched = false;
    let cleanUpEffect;

    function setIsWatched(nextIsWatched) {
      if (nextIsWatched === isWatched) return;
      isWatched = nextIsWatched;
      if (isWatched) cleanUpEffect = runEffect();
      else cleanUpEffect?.();
    }

    const updateIsWatched = () => setIsWatched(readIsWatched(navigation));
    const unsubscribe = subscribeToWatchEvents(navigation, updateIsWatched);
    updateIsWatched();
    return () => {
      unsubscribe();
      setIsWatched(false);
    };
  }, [navigation, restartKey]);
}
