import { useMemo, useState, useSyncExternalStore } from 'react';
import { useMapScope } from '../../components/map/mapScope';
import { createObservable, mergeIntoObservable, useObservable } from '../../components/map/observable';
import { SHEET_HANDLE_HEIGHT } from '../../components/ui/SheetHandle';

export const SNAP_INDEXES = { low: 0, middle: 1, high: 2 };

// Fractions of the map's height.
const LOW_FRACTION = 0.3;
const HIGH_FRACTION = 0.9;
const MIDDLE_FRACTIONS = { min: 0.55, maxWithBuses: 0.62, max: 0.85 };

const UNMEASURED_HEIGHTS = { header: 0, facts: 0, notices: 0, controls: 0, timeRows: 0, routeRows: 0 };

/**
 * The middle snap point, in points: 55% of the map, or more where the leading rows need it. The notices always add
 * their own height, so that the sheet grows upwards for a new one and the rows stay where they are.
 */
export function getMiddleSnapHeight(heights, { mapHeight, grouping, showsBuses }) {
  const { header, facts, notices, controls } = heights;
  const boardHeight = SHEET_HANDLE_HEIGHT + header + facts + controls + heights[`${grouping}Rows`];
  const maxHeight = mapHeight * (showsBuses ? MIDDLE_FRACTIONS.maxWithBuses : MIDDLE_FRACTIONS.max);
  return Math.ceil(Math.min(maxHeight, Math.max(mapHeight * MIDDLE_FRACTIONS.min, boardHeight) + notices));
}

/** The `snapPoints` of Stop Detail. `reportHeight(part, height)` takes the measured 'rows' or another part. */
export function useSnapPoints({ grouping, showsBuses }) {
  const mapHeight = useObservable(useMapScope().viewport.size)?.height ?? 0;
  const [heights] = useState(() => createObservable(UNMEASURED_HEIGHTS));
  const middleHeight = useSyncExternalStore(heights.subscribe, () =>
    getMiddleSnapHeight(heights.get(), { mapHeight, grouping, showsBuses }),
  );
  const snapPoints = useMemo(() => [LOW_FRACTION, middleHeight, HIGH_FRACTION], [middleHeight]);

  function reportHeight(part, height) {
    const rowsKey = `${grouping}Rows`;
    // The rows keep their greatest height, so that the sheet does not follow each note that comes and goes.
    const change = part === 'rows' ? { [rowsKey]: Math.max(height, heights.get()[rowsKey]) } : { [part]: height };
    mergeIntoObservable(heights, change);
  }

  return { snapPoints, reportHeight };
}
