import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

export const SNAP_INDEXES = { low: 0, middle: 1, high: 2 };

/** 30, 55 and 90%. The middle one is a share of the window, not of the map, which leaves room for four departures. */
export function useSnapPoints() {
  const { height } = useWindowDimensions();
  return useMemo(() => [0.3, Math.round(height * 0.55), 0.9], [height]);
}
