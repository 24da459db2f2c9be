import { useEffect, useEffectEvent, useMemo } from 'react';

import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapScene } from '../../../components/map/useMapScene';
import { buildJourneyScene, listLegPoints } from '../../../utils/journey/journeyScene';

/** Draws `option`. A refresh frames it again only when its path has changed. */
export function OptionOnMap({ option: { legs } }) {
  const camera = useMapCamera();
  useMapScene(useMemo(() => buildJourneyScene(legs), [legs]));

  const pathKey = legs.map((leg) => leg.polyline).join();
  const frameLegs = useEffectEvent(() => camera.fitPoints(listLegPoints(legs)));
  useEffect(() => frameLegs(), [pathKey]);
  return null;
}
