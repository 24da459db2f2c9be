import { getBounds } from '@waslet/core/geo/bounds.js';
import { useMemo } from 'react';
import { getUncoveredCentre, STREET_ZOOM } from './camera/framing';
import { useMapScope } from './mapScope';

function createCamera({ cameraRequest, insets, viewport }) {
  return {
    fitBounds(bounds) {
      cameraRequest.set({ bounds });
    },
    fitPoints(points) {
      if (points.length > 0) cameraRequest.set({ bounds: getBounds(points) });
    },
    /** Without `zoom`, zooms in to street level but never out. */
    centreOn({ lat, lon }, { zoom = Math.max(viewport.view.get().zoom, STREET_ZOOM) } = {}) {
      cameraRequest.set({ point: { lat, lon }, zoom });
    },
    /** The position at the centre of the area that no bar, sheet or panel covers. */
    getCentre() {
      const view = viewport.view.get();
      const size = viewport.size.get();
      return size ? getUncoveredCentre(view, size, insets.get()) : view.centre;
    },
  };
}

/**
 * The calling screen's camera, with a stable identity. A request waits for the map and for the screen's focus, and is
 * applied again whenever the uncovered area changes, until the rider moves the map.
 */
export function useMapCamera() {
  const scope = useMapScope();
  return useMemo(() => createCamera(scope), [scope]);
}
