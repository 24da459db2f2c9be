import { useEffect, useEffectEvent, useMemo } from 'react';

import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapScene } from '../../../components/map/useMapScene';
import { useRiderLocation } from '../../../hooks/useRiderLocation';

/** Marks and frames the ends chosen so far. The rider's location has its own mark, and no coordinates in the form. */
export function EndsOnMap({ from, to }) {
  const camera = useMapCamera();
  const { position } = useRiderLocation();
  const waypoints = useMemo(
    () =>
      [
        { kind: 'origin', lat: from?.lat, lon: from?.lon },
        { kind: 'destination', lat: to?.lat, lon: to?.lon },
      ].filter(({ lat }) => lat !== undefined),
    [from?.lat, from?.lon, to?.lat, to?.lon],
  );
  useMapScene({ waypoints });

  const includesRider = Boolean(position) && waypoints.length > 0 && [from, to].some((end) => end?.isRiderLocation);
  const frameEnds = useEffectEvent(() => camera.fitPoints(includesRider ? [...waypoints, position] : waypoints));
  useEffect(() => frameEnds(), [waypoints, includesRider]);
  return null;
}
