import { createNetwork, replacePremiumStops } from '@waslet/core/api/network.js';
import * as z from 'zod/mini';
import { decodeStoredTimetable } from '../timetable/timetableStore.js';
import { readRegion } from './readRegion.js';
import { createRefresher, waitWithTimeout } from './refresher.js';

const POINTER_INTERVAL_MS = 60_000;
const DEFAULT_FIRST_LOAD_WAIT_MS = 5000;

const PREMIUM_STOP_IDS_SCHEMA = z.catch(z.array(z.string()), []);

/**
 * Keeps in memory what `readServedTimetable` (timetable/servedTimetable.js) gives, and follows its changes. Once a
 * timetable is loaded, no failure of Firestore removes it.
 */
export function createNetworkCache({ readServedTimetable, regionDirectory, clock, logger, waitLimits = {} }) {
  const { refreshMs, firstLoadMs = DEFAULT_FIRST_LOAD_WAIT_MS } = waitLimits;
  const region = readRegion(regionDirectory);
  let loaded = null;
  let pendingLoad = null;

  function loadServed({ version, gzippedBytes }) {
    const timetable = decodeStoredTimetable(gzippedBytes);
    if (!timetable) throw new Error(`Stored timetable ${version} is unreadable. The next import replaces it.`);
    return { network: createNetwork({ timetable, ...region }), gzippedBytes };
  }

  async function loadLatest() {
    const loadedVersion = loaded?.network.timetable.version;
    const served = await readServedTimetable({ nowMs: clock.getTimeMs(), loadedVersion });
    if (!served) return;
    const { network, gzippedBytes } = served.version === loadedVersion ? loaded : loadServed(served);
    const premiumStopIds = PREMIUM_STOP_IDS_SCHEMA.parse(served.onDemandStopIds);
    loaded = { network: replacePremiumStops(network, premiumStopIds), gzippedBytes };
  }

  function shareLoad() {
    pendingLoad ??= loadLatest()
      .catch((error) => logger.error('Loading the timetable failed.', { cause: error.message }))
      .finally(() => {
        pendingLoad = null;
      });
    return pendingLoad;
  }

  const refresher = createRefresher({
    refresh: shareLoad,
    intervalMs: POINTER_INTERVAL_MS,
    clock,
    maxWaitMs: refreshMs,
  });

  /** Returns a promise when the caller should wait for newer data, and else null. */
  function refreshIfDue() {
    const boundedRefresh = refresher.refreshIfDue();
    // With nothing to answer from, every request retries and waits longer than a refresh would.
    return loaded ? boundedRefresh : waitWithTimeout(shareLoad(), firstLoadMs);
  }

  return {
    refreshIfDue,

    /** Returns `{ network, gzippedBytes }`, or null while no timetable is loaded. */
    getLoaded: () => loaded,

    /** As getLoaded, after refreshIfDue. */
    async getLatest() {
      await refreshIfDue();
      return loaded;
    },

    /** As getLatest, but it always reads Firestore and waits for it. For scheduled functions. */
    async reloadLatest() {
      await shareLoad();
      return loaded;
    },
  };
}
