import { NavigationContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

function readIsWatched(navigation) {
  return AppState.currentState !== 'background' && (navigation?.isFocused() ?? true);
}

/** True while the app is in the foreground and the enclosing screen, if there is one, is focused. */
export function useIsWatched() {
  const navigation = useContext(NavigationContext);
  const [isWatched, setIsWatched] = useState(() => readIsWatched(navigation));

  useEffect(() => {
    const updateIsWatched = () => setIsWatched(readIsWatched(navigation));
    const appStateSubscription = AppState.addEventListener('change', updateIsWatched);
    const removeFocusListener = navigation?.addListener('focus', updateIsWatched);
    // As a transition, the covered screen's render does not delay the first frame of the screen that covers it.
    const removeBlurListener = navigation?.addListener('blur', () => startTransition(updateIsWatched));
    updateIsWatched();
    return () => {
      appStateSubscription.remove();
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }, [navigation]);

  return isWatched;
}
