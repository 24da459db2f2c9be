import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { useNearbyOrigin } from '../../map/useNearbyOrigin';

/** The rider's `position` as a journey's end. `problem` is 'denied' or 'outside' when it cannot be one. */
export function useRiderEnd() {
  const { position } = useRiderLocation();
  const { fallbackReason } = useNearbyOrigin();
  const problem = fallbackReason === 'locating' ? null : fallbackReason;
  return { position: problem ? null : position, problem };
}
