import { useLayoutEffect, useRef } from 'react';
import { useMapScope } from './mapScope';
import { mergeIntoObservable } from './observable';

const HANDLER_KEY_PATTERN = /^on[A-Z]/;

/** Writes `keys` of `scene` to `scope`. A key that `scene` lacks is cleared. */
function publishScene(scope, scene, keys) {
  const marks = {};
  const handlers = {};
  for (const key of keys) {
    const target = HANDLER_KEY_PATTERN.test(key) ? handlers : marks;
    target[key] = scene[key] ?? undefined;
  }
  mergeIntoObservable(scope.scene, marks);
  mergeIntoObservable(scope.handlers, handlers);
}

/**
 * Declares what the map draws while the calling screen is focused. It never re-renders the caller. Several components
 * of a screen may call it, each with different keys. Arrays should be referentially stable; handlers need not be.
 *
 * - `stops`: `[{ id, name, lat, lon, isChoice }]`; a choice stays prominent at every zoom.
 * - `labelledStopId`; `selectedStop`; `showsNetworkStops`.
 * - `lines`: `[{ kind: 'ride' | 'ferry' | 'walk', polyline or points, colour, isDimmed }]`, the last on top.
 * - `passedStops`: `[{ id, name, lat, lon, colour }]`.
 * - `waypoints`: `[{ kind: 'origin' | 'destination' | 'change' | 'pin', lat, lon, name }]`.
 * - `alerts`: API alerts. `vehicles`: API vehicles, each with its `route` summary.
 * - `selectedVehicleId`; `followedVehicleId`, which also keeps the camera on that vehicle.
 * - `onPressStop(id)`, `onPressVehicle(id)`, `onPressAlert(id)`, `onPressMap(point)`, `onLongPress(point)`,
 *   `onUserMove()`.
 */
export function useMapScene(scene) {
  const scope = useMapScope();
  const publishedKeysRef = useRef([]);

  useLayoutEffect(() => {
    const keys = Object.keys(scene);
    publishScene(scope, scene, [...publishedKeysRef.current, ...keys]);
    publishedKeysRef.current = keys;
  });

  useLayoutEffect(() => () => publishScene(scope, {}, publishedKeysRef.current), [scope]);
}
