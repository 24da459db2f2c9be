import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { useState } from 'react';

const MIN_MOVE_METRES = 30;

/** Follows `position` (or null) in steps of at least MIN_MOVE_METRES, so that each GPS fix does not cause a request. */
export function useCoarsePosition(position) {
  const [coarsePosition, setCoarsePosition] = useState(position);
  const hasMoved =
    position && coarsePosition
      ? getDistanceMetres(position, coarsePosition) >= MIN_MOVE_METRES
      : position !== coarsePosition;
  if (hasMoved) setCoarsePosition(position);
  return hasMoved ? position : coarsePosition;
}
