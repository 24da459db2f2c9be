import { createContext, useContext } from 'react';
import { INITIAL_ZOOM } from './camera/framing';
import { createObservable } from './observable';

/** The state of one map: its `view` (`{ centre, zoom }`) and its `size` (`{ width, height }`, null before layout). */
export function createViewport(centre) {
  return { view: createObservable({ centre, zoom: INITIAL_ZOOM }), size: createObservable(null) };
}

/** What one screen asks of a map. Screens that share a map share its `viewport`; the map obeys one scope at a time. */
export function createMapScope(viewport) {
  return {
    viewport,
    scene: createObservable({}),
    handlers: createObservable({}),
    // The points covered at each edge. `controls` is the height of the controls that float above `bottom`, and
    // `columnTop` is where the top bar ends in the side column of a wide layout.
    insets: createObservable({ statusBar: 0, top: 0, bottom: 0, left: 0, right: 0, controls: 0, columnTop: 0 }),
    // See resolveCameraRequest. Null once the rider has moved the map.
    cameraRequest: createObservable(null),
  };
}

export const MapScopeContext = createContext(null);

export function useMapScope() {
  const scope = useContext(MapScopeContext);
  if (!scope) throw new Error("useMapScope requires a screen with presentation 'map'.");
  return scope;
}
