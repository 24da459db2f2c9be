async function loadSampleOsm() {
  const { generateSampleOsm } = await import('./generateSampleOsm.js');
  return generateSampleOsm();
}

/** The sample as a region source (see scripts/region/extractSource.js). It is generated only on a cache miss. */
export function createSampleSource() {
  let osmPromise;
  return {
    name: 'Malta',
    credit: 'Sample map · GSHHG, GeoNames',
    inputPaths: [import.meta.dirname],
    loadOsm: () => (osmPromise ??= loadSampleOsm()),
  };
}
