import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { moveFocus } from './moveFocus';

// A screen reader ignores a focus request for a view that is not on screen yet.
const FOCUS_DELAY_MS = 150;

/**
 * Returns a ref for a heading that takes the focus when its screen comes to the top, as a native page's title does.
 * With `isOnlyOnReturn`, a screen that mounts on top leaves the focus where it is.
 */
export function useTitleFocus({ isOnlyOnReturn = false } = {}) {
  const navigation = useNavigation();
  const titleRef = useRef(null);
  const shouldSkipRef = useRef(isOnlyOnReturn && navigation.isFocused());

  useFocusEffect(
    useCallback(() => {
      if (shouldSkipRef.current) {
        shouldSkipRef.current = false;
        return undefined;
      }
      const timeoutId = setTimeout(() => titleRef.current && moveFocus(titleRef.current), FOCUS_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, []),
  );
  return titleRef;
}
