import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { createMapScope, createViewport, MapScopeContext } from './mapScope';
import { ScopedMap } from './ScopedMap';
import { useMapCamera } from './useMapCamera';
import { useMapScene } from './useMapScene';

function EmbeddedScene({ scene, framedPoints }) {
  const camera = useMapCamera();
  useMapScene(scene);
  useEffect(() => camera.fitPoints(framedPoints), [camera, framedPoints]);
  return null;
}

/**
 * A map of its own for a pushed page. `scene` takes the keys of useMapScene, and `style` must give the map a size.
 * The camera fits `framedPoints` whenever that array's identity changes.
 */
export function EmbeddedMap({ scene, framedPoints, accessibilityLabel, style }) {
  const { operator } = useServices();
  const [scope] = useState(() => createMapScope(createViewport(framedPoints[0] ?? operator.capital)));
  return (
    <MapScopeContext value={scope}>
      <ScopedMap scope={scope} label={accessibilityLabel} isEmbedded style={style} />
      <EmbeddedScene scene={scene} framedPoints={framedPoints} />
    </MapScopeContext>
  );
}
