import { isDeepStrictEqual } from 'node:util';
import { gunzipSync, gzipSync } from 'node:zlib';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { FEED_LIMITS } from '@waslet/core/gtfs/limits.js';
import { getServiceDayStartMs, MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { joinTimetables } from '@waslet/core/timetable/joinTimetables.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { downloadFile } from '../operator/downloadFile.js';
import { areBothFeedsRunning, getActiveEntry, planPointerChange } from './pointer.js';
import { countChunks, createTimetableStore } from './timetableStore.js';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Returns the `entry` and the `gzippedBytes` under which the timetable in `bytes` is stored. */
function packTimetable(bytes) {
  const { version, timeZone, firstDay, lastDay, maxTimeSeconds } = loadTimetable(bytes);
  const gzippedBytes = gzipSync(bytes, { level: 9 });
  const overnightMs = Math.max(0, maxTimeSeconds * 1000 - MS_PER_DAY);
  const entry = {
    version,
    chunkCount: countChunks(gzippedBytes),
    startsAtMs: getServiceDayStartMs(timeZone, firstDay),
    endsAtMs: getServiceDayStartMs(timeZone, lastDay) + MS_PER_DAY + overnightMs,
    overnightMs,
  };
  return { entry, gzippedBytes };
}

/**
 * Returns the handler of the scheduled import. It resolves to 'activated', 'deferred' or 'unchanged'. When the feed
 * cannot be used it rejects with the cause and leaves the stored timetable as it is. Imports must not run concurrently.
 */
export function createImportHandler({ clock, database, logger, settings, timeoutMs = DOWNLOAD_TIMEOUT_MS }) {
  const store = createTimetableStore(database);

  /** Resolves to `{ entry, gzippedBytes }`, or to null when no feed is active or its chunks are unreadable. */
  async function readActiveFeed(pointer, nowMs) {
    const entry = getActiveEntry(pointer, nowMs);
    const stored = entry && (await store.readTimetable(entry));
    return stored && { entry, gzippedBytes: stored.gzippedBytes };
  }

  async function ensureChunksStored({ entry, gzippedBytes }) {
    if (await store.readTimetable(entry)) return;
    await store.writeChunks(entry, gzippedBytes);
    if (!(await store.readTimetable(entry))) throw new Error(`Timetable ${entry.version} failed its read-back check.`);
  }

  /** Stores `feed` unless it has expired, and resolves to the outcome. */
  async function storeFeed(feed) {
    const nowMs = clock.getTimeMs();
    const storedPointer = await store.readPointer();
    // The pointer has no room for a third feed, so a later import stores it.
    if (areBothFeedsRunning(storedPointer, nowMs) && feed.entry.startsAtMs > nowMs) return 'deferred';

    const activeFeed = await readActiveFeed(storedPointer, nowMs);
    const { outcome, pointer } = planPointerChange(activeFeed?.entry, feed.entry, nowMs);
    if (!pointer) return outcome;

    await ensureChunksStored(feed);
    if (pointer.upcoming) {
      const changeover = packTimetable(
        joinTimetables(gunzipSync(activeFeed.gzippedBytes), gunzipSync(feed.gzippedBytes)),
      );
      await ensureChunksStored(changeover);
      pointer.changeover = changeover.entry;
    }
    if (!isDeepStrictEqual(pointer, storedPointer)) await store.switchPointer(pointer, storedPointer);
    return outcome;
  }

  return async function importTimetable() {
    const zipBytes = await downloadFile(settings.feedUrl, { sizeLimit: FEED_LIMITS.zippedBytes, timeoutMs });
    const { bytes, report } = importFeed(zipBytes);
    const feed = packTimetable(bytes);
    const outcome = await storeFeed(feed);
    if (outcome === 'expired') throw new Error(`The feed expired on ${report.lastDate}. The stored timetable is kept.`);
    logger.info('Imported the timetable.', { outcome, version: feed.entry.version, ...report });
    return outcome;
  };
}
