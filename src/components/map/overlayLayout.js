import { useState } from 'react';
import { spacing } from '../../config/theme';

/** The gap between the map's edge and whatever floats over it. */
export const OVERLAY_MARGIN = spacing.md;

/** On a wide layout, bars and the side panel share one column at the left. */
export const SIDE_COLUMN_WIDTH = 400;
export const SIDE_COLUMN_INSET = OVERLAY_MARGIN + SIDE_COLUMN_WIDTH;

/** Returns `[height, onLayout]`. The height survives while a browser hides the view and lays it out at zero size. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setHeight(nativeEvent.layout.height);
  }
  return [height, handleLayout];
}
