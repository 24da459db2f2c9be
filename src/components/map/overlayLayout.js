import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createHeightHandler } from '../ui/createHeightHandler';
import { useMapScope } from './mapScope';
import { useObservable } from './observable';
import { useMapInset } from './useMapInset';
import { useMapSafeArea } from './useMapSafeArea';

/** The gap between the map's edge and whatever floats over it. */
export const OVERLAY_MARGIN = spacing.md;

/** The strip above a sheet or a bar in which the data credit would cover a mark or its name. */
export const CREDIT_HEIGHT = 20;

const SIDE_COLUMN = { minWidth: 320, maxWidth: 400, windowFraction: 0.44 };

/**
 * The `{ left, width }` of the column that bars and the side panel share on a wide layout.
 * There, it also pads the camera for the column and for a notch opposite.
 */
export function useSideColumn() {
  const isWideLayout = useIsWideLayout();
  const safeArea = useMapSafeArea();
  const { minWidth, maxWidth, windowFraction } = SIDE_COLUMN;
  const width = Math.min(maxWidth, Math.max(minWidth, Math.round(useWindowDimensions().width * windowFraction)));
  const left = safeArea.left + OVERLAY_MARGIN;
  useMapInset('left', isWideLayout ? left + width : 0);
  useMapInset('right', safeArea.right);
  return { left, width };
}

/** The highest position for whatever floats beneath the top bar, or beneath the status bar on a screen without one. */
export function useTopBarEnd() {
  const safeTop = useMapSafeArea().top;
  const { top, columnTop } = useObservable(useMapScope().insets);
  return Math.max(safeTop + OVERLAY_MARGIN, top + spacing.sm, columnTop + spacing.sm);
}

/** Returns `[height, onLayout]`. */
export function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  return [height, createHeightHandler(setHeight)];
}
