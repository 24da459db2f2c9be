import { useEffect, useEffectEvent, useRef } from 'react';
import { motionMs } from '../../../config/theme';
import { getFeaturePoint } from '../marks/features';
import { useObservable } from '../observable';
import { resolveCameraRequest } from './framing';

const MIN_FOLLOW_ZOOM = 15;

/** Moves to the vehicle once it is drawn, then pans with each of its frames. Returns a function that stops following. */
function followVehicle({ map, vehicleSource, vehicleId, getView, durationMs }) {
  let arrivalMs = null;
  function moveToVehicle({ features }) {
    const feature = features.find(({ properties }) => properties.id === vehicleId);
    if (!feature) return;
    const view = getView(getFeaturePoint(feature));
    if (arrivalMs === null) {
      arrivalMs = performance.now() + durationMs;
      map.moveTo(view, durationMs);
    } else if (performance.now() >= arrivalMs) {
      map.trackTo(view);
    }
  }
  moveToVehicle(vehicleSource.get());
  return vehicleSource.subscribe(moveToVehicle);
}

/** Applies the camera requests of `scope` to `map`, the handle of a MapView (null until the map has loaded). */
export function useCameraControl({ map, scope, followedVehicleId, vehicleSource, isAnimated }) {
  const { cameraRequest, viewport } = scope;
  const request = useObservable(cameraRequest);
  const insets = useObservable(scope.insets);
  const size = useObservable(viewport.size);
  const hasMovedRef = useRef(false);
  const getDurationMs = useEffectEvent(() => (isAnimated && hasMovedRef.current ? motionMs.slow : 0));

  useEffect(() => {
    if (followedVehicleId === undefined) return undefined;
    const followRequest = { vehicleId: followedVehicleId, zoom: Math.max(viewport.view.get().zoom, MIN_FOLLOW_ZOOM) };
    cameraRequest.set(followRequest);
    return () => {
      if (cameraRequest.get() === followRequest) cameraRequest.set(null);
    };
  }, [cameraRequest, viewport, followedVehicleId]);

  // A screen that loses the map keeps the view that the rider chose, and gets it back on return.
  useEffect(
    () => () => {
      if (cameraRequest.get() === null) cameraRequest.set({ view: viewport.view.get() });
    },
    [cameraRequest, viewport],
  );

  useEffect(() => {
    if (!map || !size || !request) return undefined;
    const durationMs = getDurationMs();
    hasMovedRef.current = true;
    if (request.vehicleId === undefined) {
      map.moveTo(resolveCameraRequest(request, size, insets), durationMs);
      return undefined;
    }
    const getView = (point) => resolveCameraRequest({ point, zoom: request.zoom }, size, insets);
    return followVehicle({ map, vehicleSource, vehicleId: request.vehicleId, getView, durationMs });
  }, [map, size, insets, request, vehicleSource]);
}
