import { findPatternIndex, getPatternLine } from '@waslet/core/timetable/patterns.js';
import { useEffect, useMemo } from 'react';
import { useClock } from '../../../hooks/useNowMs';
import { createVehicleAnimator } from './createVehicleAnimator';

/** Zoom differences below this are rounding noise from the native map. */
const ZOOM_TOLERANCE = 0.01;

/** The measured line of the vehicle's pattern, or null where `timetable` lacks it. */
function findVehicleLine(timetable, { patternKey }) {
  const patternIndex = timetable ? findPatternIndex(timetable, patternKey) : -1;
  return patternIndex < 0 ? null : getPatternLine(timetable, patternIndex);
}

/** Animates the scene's vehicles in the observable `source`. `view` is the map's observable view. */
export function useVehicleAnimation({ source, view, scene, timetable, isAnimated }) {
  const clock = useClock();
  const animator = useMemo(() => createVehicleAnimator({ source, view, clock }), [source, view, clock]);
  const { vehicles } = scene;
  const selectedVehicleId = scene.followedVehicleId ?? scene.selectedVehicleId;

  useEffect(() => {
    const getLine = (vehicle) => findVehicleLine(timetable, vehicle);
    animator.setVehicles(vehicles ?? [], { getLine, selectedVehicleId, isAnimated });
    return animator.cancelTimer;
  }, [animator, vehicles, timetable, selectedVehicleId, isAnimated]);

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
