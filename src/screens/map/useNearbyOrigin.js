import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { useCoarsePosition } from '../../hooks/useCoarsePosition';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useNetworkInfo } from '../../hooks/useNetworkInfo';
import { useRiderLocation } from '../../hooks/useRiderLocation';
import { useServices } from '../../hooks/useServices';

/** A rider further than this from the bounds of the network's stops is outside the network. */
const NETWORK_MARGIN_METRES = 5000;
const FIRST_FIX_TIMEOUT_MS = 3000;

function isOutsideNetwork([west, south, east, north], { lat, lon }) {
  const nearestPoint = { lat: Math.min(north, Math.max(south, lat)), lon: Math.min(east, Math.max(west, lon)) };
  return getDistanceMetres({ lat, lon }, nearestPoint) > NETWORK_MARGIN_METRES;
}

/**
 * What "nearby" is measured from: `{ point, isRider, fallbackReason }`. Where the rider's position cannot be used,
 * `point` is the capital and `fallbackReason` is 'denied', 'outside' or 'locating'. `point` is null only during a short
 * wait for the first fix.
 */
export function useNearbyOrigin() {
  const { capital } = useServices().operator;
  const bounds = useNetworkInfo()?.bounds;
  const location = useRiderLocation();
  const position = useCoarsePosition(location.position);
  const hasTimedOut = useHasElapsed(FIRST_FIX_TIMEOUT_MS);

  if (location.status === 'denied') return { point: capital, isRider: false, fallbackReason: 'denied' };
  if (!position && hasTimedOut) return { point: capital, isRider: false, fallbackReason: 'locating' };
  if (position && bounds && isOutsideNetwork(bounds, position)) {
    return { point: capital, isRider: false, fallbackReason: 'outside' };
  }
  return { point: position, isRider: position !== null, fallbackReason: null };
}
