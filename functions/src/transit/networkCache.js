import { createNetwork, replacePremiumStops } from '@waslet/core/api/network.js';
import * as z from 'zod/mini';
import { getServedEntry } from '../timetable/pointer.js';
import { createTimetableStore } from '../timetable/timetableStore.js';
import { readRegion } from './readRegion.js';
import { createRefresher, waitWithTimeout } from './refresher.js';

const POINTER_INTERVAL_MS = 60_000;
const DEFAULT_FIRST_LOAD_WAIT_MS = 5000;

const PREMIUM_STOP_IDS_SCHEMA = z.catch(z.array(z.string()), []);

/**
 * Keeps the active timetable in memory and follows its pointer and `settings/onDemand` in Firestore. Once a timetable
 * is loaded, no failure of Firestore removes it.
 */
export function createNetworkCache({ database, regionDirectory, clock, logger, waitLimits = {} }) {
  const { refreshMs, firstLoadMs = DEFAULT_FIRST_LOAD_WAIT_MS } = waitLimits;
  const store = createTimetableStore(database);
  const region = readRegion(regionDirectory);
  let loaded = null;
  let pendingLoad = null;

  async function loadEntry(entry) {
    const stored = await store.readTimetable(entry);
    if (!stored) throw new Error(`Stored timetable ${entry.version} is unreadable. The next import replaces it.`);
    return { network: createNetwork({ timetable: stored.timetable, ...region }), gzippedBytes: stored.gzippedBytes };
  }

  async function loadLatest() {
    const [pointer, onDemand] = await Promise.all([store.readPointer(), database.doc('settings/onDemand').get()]);
    const entry = getServedEntry(pointer, clock.getTimeMs());
    if (!entry) return;
    const { network, gzippedBytes } =
      entry.version === loaded?.network.timetable.version ? loaded : await loadEntry(entry);
    const premiumStopIds = PREMIUM_STOP_IDS_SCHEMA.parse(onDemand.get('stopIds'));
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
