import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadMapResources } from './loadMapResources';

const loadsByRegion = new WeakMap();

/** The result of loadMapResources, loaded once per region. A failed load is discarded, so the next call retries. */
export function preloadMapResources(region) {
  if (!loadsByRegion.has(region)) {
    const load = loadMapResources(region);
    loadsByRegion.set(region, load);
    load.catch(() => loadsByRegion.delete(region));
  }
  return loadsByRegion.get(region);
}

/** The result of loadMapResources, shared by all maps, or null while loading. A failure goes to the error boundary. */
export function useMapResources(region) {
  const [resources, setResources] = useState(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    preloadMapResources(region).then(setResources, showBoundary);
  }, [region, showBoundary]);

  return resources;
}
