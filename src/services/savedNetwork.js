import { createNetwork } from '@waslet/core/api/network.js';
import { TIMETABLE_PATH } from '@waslet/core/api/paths.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { loadStreetGraph } from '@waslet/core/streets/loadStreetGraph.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { readAssetBytes } from './assets';
import { downloadBytes } from './downloadBytes';
import { readTimetableBytes, writeTimetableBytes } from './timetableStorage';

async function loadRegionData(region) {
  const [streets, places] = await Promise.all([
    region.streets && readAssetBytes(region.streets).then(loadStreetGraph),
    region.places && readAssetBytes(region.places).then(loadPlaces),
  ]);
  return { streets, places };
}

/** Resolves to null for absent, damaged or outdated bytes, which makes the caller download a replacement. */
async function restoreTimetable() {
  try {
    const bytes = await readTimetableBytes();
    return bytes ? loadTimetable(bytes) : null;
  } catch {
    return null;
  }
}

/** The phone's own copy of the network (timetable, streets, places), as a store for `useSyncExternalStore`. */
export function createSavedNetwork({ region, functionsUrl }) {
  const listeners = new Set();
  let regionData = null;
  let network = null;
  let lastUpdate = Promise.resolve();

  function publishNetwork(timetable, premiumStopIds) {
    network = createNetwork({ timetable, ...regionData, premiumStopIds });
    listeners.forEach((listener) => listener());
  }

  async function applyNetworkInfo({ timetableVersion, premiumStopIds }) {
    regionData ??= await loadRegionData(region);
    const timetable = network?.timetable ?? (await restoreTimetable());
    if (timetable) publishNetwork(timetable, premiumStopIds);
    if (timetable?.version === timetableVersion) return;

    const bytes = await downloadBytes(`${functionsUrl}/transit${TIMETABLE_PATH}`);
    publishNetwork(loadTimetable(bytes), premiumStopIds);
    await writeTimetableBytes(bytes);
  }

  return {
    getNetwork: () => network,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Restores the stored timetable, and replaces it when `networkInfo.timetableVersion` differs. Calls run in order.
     * A failed or damaged download rejects and keeps the previous timetable.
     */
    update(networkInfo) {
      const runUpdate = () => applyNetworkInfo(networkInfo);
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },
  };
}
