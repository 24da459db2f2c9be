import { startTransition, useMemo, useState } from 'react';
import { useMapScope } from '../../components/map/mapScope';
import { useObservable } from '../../components/map/observable';
import { SHEET_HANDLE_HEIGHT } from '../../components/ui/SheetHandle';
import { useFontScale } from '../../hooks/useFontScale';

export const SNAP_INDEXES = { low: 0, middle: 1, high: 2 };

// Fractions of the map's height.
const LOW_FRACTION = 0.3;
const HIGH_FRACTION = 0.9;
const MIDDLE_FRACTIONS = { min: 0.55, maxWithBuses: 0.62, max: 0.85 };

/** The usual heights of the parts. They apply until each is measured, so that the sheet opens where it will stay. */
function estimateHeights({ answer, isOffline }, fontScale) {
  const noticeCount = [isOffline, answer?.alerts.length > 0].filter(Boolean).length;
  return {
    header: 68 * fontScale,
    facts: 0,
    notices: 48 * noticeCount,
    controls: 88,
    timeRows: 240 * fontScale,
    routeRows: 332 * fontScale,
  };
}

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

/**
 * The `snapPoints` of Stop Detail for `board`, the result of `useBoard`.
 * `reportHeight(part, height)` takes the measured 'rows' or another part.
 */
export function useSnapPoints(board, showsBuses) {
  const { grouping } = board;
  const fontScale = useFontScale();
  const mapHeight = useObservable(useMapScope().viewport.size)?.height ?? 0;
  const [heights, setHeights] = useState(() => estimateHeights(board, fontScale));
  const middleHeight = getMiddleSnapHeight(heights, { mapHeight, grouping, showsBuses });
  const snapPoints = useMemo(() => [LOW_FRACTION, middleHeight, HIGH_FRACTION], [middleHeight]);

  function reportHeight(part, measuredHeight) {
    const key = part === 'rows' ? `${grouping}Rows` : part;
    function updateHeights(previous) {
      // The rows keep their greatest height, so that the sheet does not follow each note that comes and goes.
      const height = part === 'rows' ? Math.max(measuredHeight, previous[key]) : measuredHeight;
      return height === previous[key] ? previous : { ...previous, [key]: height };
    }
    // As a transition, the first measurements do not delay the first frames of the rows.
    startTransition(() => setHeights(updateHeights));
  }

  return { snapPoints, reportHeight };
}
