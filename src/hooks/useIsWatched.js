import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function readIsWatched(navigation) {
  return AppState.currentState !== 'background' && (navigation?.isFocused() ?? true);
}

/** Calls `listener` on each event that can change `readIsWatched`, or `blurListener` when the screen is covered. */
export function subscribeToWatchEvents(navigation, listener, blurListener = listener) {
  const appStateSubscription = AppState.addEventListener('change', listener);
  const removeFocusListener = navigation?.addListener('focus', listener);
  const removeBlurListener = navigation?.addListener('blur', blurListener);
  return () => {
    appStateSubscription.remove();
    removeFocusListener?.();
    removeBlurListener?.();
  };
}

/** True while the app is in the foreground and the enclosing screen, if there is one, is focused. */
export function useIsWatched() {
  const navigation = useContext(NavigationContext);
  const [isWatched, setIsWatched] = useState(() => readIsWatched(navigation));

  useEffect(() => {
    const updateIsWatched = () => setIsWatched(readIsWatched(navigation));
    updateIsWatched();
    // As a transition, the covered screen's render does not delay the first frame of the screen that covers it.
    return subscribeToWatchEvents(navigation, updateIsWatched, () => startTransition(updateIsWatched));
  }, [navigation]);

  return isWatched;
}
