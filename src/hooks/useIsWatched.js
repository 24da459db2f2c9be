import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True while the app is in the foreground and the enclosing screen, if there is one, is focused. */
export function useIsWatched() {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      const appStateSubscription = AppState.addEventListener('change', onChange);
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        appStateSubscription.remove();
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background' && (navigation?.isFocused() ?? true),
  );
}
