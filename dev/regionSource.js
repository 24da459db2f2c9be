import { createExtractSource } from '../scripts/region/extractSource.js';

const sourceByOsmPath = new Map();

async function createRegionSource(osmPath) {
  if (osmPath) return createExtractSource(osmPath);
  const { createSampleSource } = await import('./sampleRegion/sampleSource.js');
  return createSampleSource();
}

/**
 * Resolves to the region source of the extract at `osmPath`, or of the sample when `osmPath` is null.
 * Callers share one source, so a process loads the OSM data at most once.
 */
export function getRegionSource(osmPath) {
  if (!sourceByOsmPath.has(osmPath)) sourceByOsmPath.set(osmPath, createRegionSource(osmPath));
  return sourceByOsmPath.get(osmPath);
}
