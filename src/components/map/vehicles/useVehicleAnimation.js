import { measureLine } from '@waslet/core/geo/line.js';
import { decodePolyline } from '@waslet/core/geo/polyline.js';
import { describePattern, findPatternIndex } from '@waslet/core/timetable/patterns.js';
import { useEffect, useMemo } from 'react';
import { useClock } from '../../../hooks/useNowMs';
import { createVehicleAnimator } from './createVehicleAnimator';

/** Zoom differences below this are rounding noise from the native map. */
const ZOOM_TOLERANCE = 0.01;

function measurePatternLine(timetable, patternKey) {
  const patternIndex = findPatternIndex(timetable, patternKey);
  return patternIndex < 0 ? null : measureLine(decodePolyline(describePattern(timetable, patternIndex).polyline));
}

/** Returns `getLine(vehicle)`: the measured line of the vehicle's pattern, or null where `timetable` lacks it. */
function createLineLookup(timetable) {
  const linesByPatternKey = new Map();
  return function getLine({ patternKey }) {
    if (!timetable || !patternKey) return null;
    if (!linesByPatternKey.has(patternKey))
      linesByPatternKey.set(patternKey, measurePatternLine(timetable, patternKey));
    return linesByPatternKey.get(patternKey);
  };
}

/** Animates the scene's vehicles in the observable `source`. `view` is the map's observable view. */
export function useVehicleAnimation({ source, view, scene, timetable, isAnimated }) {
  const clock = useClock();
  const animator = useMemo(() => createVehicleAnimator({ source, view, clock }), [source, view, clock]);
  const getLine = useMemo(() => createLineLookup(timetable), [timetable]);
  const { vehicles } = scene;
  const selectedVehicleId = scene.followedVehicleId ?? scene.selectedVehicleId;

  useEffect(() => {
    animator.setVehicles(vehicles ?? [], { getLine, selectedVehicleId, isAnimated });
    return animator.cancelTimer;
  }, [animator, vehicles, getLine, selectedVehicleId, isAnimated]);

  // The frame rate and the overlap of markers depend on the zoom.
  useEffect(() => {
    let drawnZoom = view.get().zoom;
    return view.subscribe(({ zoom }) => {
      if (Math.abs(zoom - drawnZoom) < ZOOM_TOLERANCE) return;
      drawnZoom = zoom;
      animator.drawFrame();
    });
  }, [animator, view]);
}
