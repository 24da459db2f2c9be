import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { loadMapResources } from './loadMapResources';

const loadsByRegion = new WeakMap();

/** The result of loadMapResources, shared by all maps, or null while loading. A failure goes to the error boundary. */
export function useMapResources(region) {
  const [resources, setResources] = useState(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!loadsByRegion.has(region)) loadsByRegion.set(region, loadMapResources(region));
    loadsByRegion.get(region).then(setResources, (error) => {
      loadsByRegion.delete(region);
      showBoundary(error);
    });
  }, [region, showBoundary]);

  return resources;
}
