import { useRef } from 'react';

/**
 * The `ref` and `onChange` of a Sheet, and `revealMap(onLowered)`. That lowers a sheet above `maxSnapIndex` to it, and
 * calls `onLowered` once its list has the smaller height. It leaves a lower sheet alone.
 */
export function useMapReveal(maxSnapIndex) {
  const sheetRef = useRef(null);
  const snapIndexRef = useRef(maxSnapIndex);
  const onLoweredRef = useRef(null);

  function handleSheetChange(snapIndex) {
    snapIndexRef.current = snapIndex;
    onLoweredRef.current?.();
    onLoweredRef.current = null;
  }

  function revealMap(onLowered) {
    if (snapIndexRef.current <= maxSnapIndex) return;
    onLoweredRef.current = onLowered;
    sheetRef.current.snapToIndex(maxSnapIndex);
  }

  return { sheetRef, handleSheetChange, revealMap };
}
