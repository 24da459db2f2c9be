import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { moveFocus } from './moveFocus';
import { Text } from './Text';

// A screen reader ignores a focus request for a view that is not on screen yet.
const FOCUS_DELAY_MS = 150;

/** A sheet's heading. It takes the focus when its screen comes to the top, as a native page's title does. */
export function SheetTitle(props) {
  const titleRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => titleRef.current && moveFocus(titleRef.current), FOCUS_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, []),
  );
  return <Text ref={titleRef} variant="sheetTitle" role="heading" {...props} />;
}
