import { isDeepStrictEqual } from 'node:util';
import { gzipSync } from 'node:zlib';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { FEED_LIMITS } from '@waslet/core/gtfs/limits.js';
import { getServiceDayStartMs, MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { getActiveServices } from '@waslet/core/timetable/services.js';
import { downloadFile } from '../operator/downloadFile.js';
import { getActiveEntry, planPointerChange } from './pointer.js';
import { countChunks, createTimetableStore } from './timetableStore.js';

const DOWNLOAD_TIMEOUT_MS = 120_000;

function findFirstDepartureSeconds(timetable) {
  const { startSeconds, serviceIndexes } = timetable.runs;
  const activeServices = getActiveServices(timetable, timetable.firstDay);
  return startSeconds
    .filter((_, runIndex) => activeServices[serviceIndexes[runIndex]])
    .reduce((earliestSeconds, seconds) => Math.min(earliestSeconds, seconds));
}

function buildEntry(timetable, gzippedBytes) {
  const { version, timeZone, firstDay, lastDay, maxTimeSeconds } = timetable;
  const startsAtMs = getServiceDayStartMs(timeZone, firstDay);
  const overnightMs = Math.max(0, maxTimeSeconds * 1000 - MS_PER_DAY);
  return {
    version,
    chunkCount: countChunks(gzippedBytes),
    startsAtMs,
    endsAtMs: getServiceDayStartMs(timeZone, lastDay) + MS_PER_DAY + overnightMs,
    firstDepartureAtMs: startsAtMs + findFirstDepartureSeconds(timetable) * 1000,
    overnightMs,
  };
}

/**
 * Returns the handler of the scheduled import. It resolves to 'activated', 'deferred' or 'unchanged'. When the feed
 * cannot be used it rejects with the cause and leaves the stored timetable as it is. Imports must not run concurrently.
 */
export function createImportHandler({ clock, database, logger, settings, timeoutMs = DOWNLOAD_TIMEOUT_MS }) {
  const store = createTimetableStore(database);

  async function findReadableActiveEntry(pointer, nowMs) {
    const entry = getActiveEntry(pointer, nowMs);
    return entry && (await store.readTimetable(entry)) ? entry : null;
  }

  async function ensureChunksStored(entry, gzippedBytes) {
    if (await store.readTimetable(entry)) return;
    await store.writeChunks(entry, gzippedBytes);
    if (!(await store.readTimetable(entry))) throw new Error(`Timetable ${entry.version} failed its read-back check.`);
  }

  return async function importTimetable() {
    const zipBytes = await downloadFile(settings.feedUrl, { sizeLimit: FEED_LIMITS.zippedBytes, timeoutMs });
    const { bytes, report } = importFeed(zipBytes);
    const gzippedBytes = gzipSync(bytes, { level: 9 });
    const entry = buildEntry(loadTimetable(bytes), gzippedBytes);

    const nowMs = clock.getTimeMs();
    const storedPointer = await store.readPointer();
    const { outcome, pointer } = planPointerChange(await findReadableActiveEntry(storedPointer, nowMs), entry, nowMs);
    if (!pointer) throw new Error(`The feed expired on ${report.lastDate}. The stored timetable is kept.`);

    await ensureChunksStored(entry, gzippedBytes);
    if (!isDeepStrictEqual(pointer, storedPointer)) await store.switchPointer(pointer, storedPointer);
    logger.info('Imported the timetable.', { outcome, version: entry.version, ...report });
    return outcome;
  };
}
