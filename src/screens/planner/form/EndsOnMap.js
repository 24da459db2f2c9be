import { useEffect, useMemo } from 'react';

import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapScene } from '../../../components/map/useMapScene';

/** Marks and frames the ends chosen so far. The rider's location has its own mark, and no coordinates in the form. */
export function EndsOnMap({ from, to }) {
  const camera = useMapCamera();
  const waypoints = useMemo(
    () =>
      [
        { kind: 'origin', lat: from?.lat, lon: from?.lon },
        { kind: 'destination', lat: to?.lat, lon: to?.lon },
      ].filter(({ lat }) => lat !== undefined),
    [from?.lat, from?.lon, to?.lat, to?.lon],
  );
  useMapScene({ waypoints });
  useEffect(() => camera.fitPoints(waypoints), [camera, waypoints]);
  return null;
}
