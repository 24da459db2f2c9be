// Loads what ask.js answers from. The importer, the region build, the local operator and the realtime decoder are slow
// to import, so each is imported only when the flags need it.
import { readFile } from 'node:fs/promises';
import { createNetwork } from '@waslet/core/api/network.js';
import { FEED_LIMITS } from '@waslet/core/gtfs/limits.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { REALTIME_KINDS } from '@waslet/core/realtime/freshness.js';
import { mergeRealtime } from '@waslet/core/realtime/mergeRealtime.js';
import { loadStreetGraph } from '@waslet/core/streets/loadStreetGraph.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { readSourceBytes } from '../../dev/flags.js';
import { getCachedFile } from '../region/cache.js';
import { resolveProjectPath } from '../region/paths.js';

const REALTIME_INTERVAL_MS = 5000;
const IMPORTER_CODE_PATHS = ['core/csv', 'core/geo', 'core/gtfs', 'core/time', 'core/timetable'].map(
  resolveProjectPath,
);

async function compileFeed(zipBytes) {
  const { importFeed } = await import('@waslet/core/gtfs/importFeed.js');
  return importFeed(zipBytes).bytes;
}

async function compileFeedWithCache(zipBytes) {
  const entry = { fileName: 'timetable.bin', inputPaths: IMPORTER_CODE_PATHS, variant: zipBytes };
  return readFile(await getCachedFile(entry, () => compileFeed(zipBytes)));
}

async function loadRegion({ osmPath, feedSource }) {
  if (feedSource && !osmPath) return {};
  const { getRegionSource } = await import('../../dev/regionSource.js');
  const { buildRegionData } = await import('../region/buildRegion.js');
  const paths = await buildRegionData(await getRegionSource(osmPath), { onProgress: console.error });
  return {
    streets: loadStreetGraph(await readFile(paths.streetsPath)),
    places: loadPlaces(await readFile(paths.placesPath)),
  };
}

/** Returns `{ timetableBytes, premiumStopIds, realtimeFeeds }`. A realtime feed is `{ name, kind, readBytes(nowMs) }`. */
async function openOperator({ osmPath, feedSource, realtimeSources }) {
  if (feedSource) {
    return {
      timetableBytes: await compileFeed(await readSourceBytes(feedSource)),
      premiumStopIds: [],
      realtimeFeeds: realtimeSources.map((name) => ({
        name,
        readBytes: () => readSourceBytes(name, FEED_LIMITS.realtimeBytes),
      })),
    };
  }
  const { loadOperatorFeed } = await import('../../dev/operator/loadOperatorFeed.js');
  const { buildRealtimeFeed } = await import('../../dev/operator/realtime/buildRealtimeFeeds.js');
  const { listPremiumStopIds } = await import('../../dev/seeds/generateOperatorData.js');
  const { network, zipBytes } = await loadOperatorFeed(osmPath);
  return {
    timetableBytes: await compileFeedWithCache(zipBytes),
    premiumStopIds: listPremiumStopIds(network),
    realtimeFeeds: REALTIME_KINDS.map((kind) => ({
      name: kind,
      kind,
      readBytes: (nowMs) => buildRealtimeFeed(kind, network, nowMs),
    })),
  };
}

async function readMessage({ name, kind, readBytes }, nowMs) {
  const { decodeRealtime } = await import('@waslet/core/realtime/decodeRealtime.js');
  const bytes = await readBytes(nowMs);
  try {
    return decodeRealtime(bytes, { receivedAtMs: nowMs, kind });
  } catch (cause) {
    throw new Error(`${name}: ${cause.message}`, { cause });
  }
}

/**
 * Returns `readMessages(nowMs)`, which resolves to the last good message of each of `feeds`. It logs a feed that fails,
 * and rejects only when no feed has ever been read.
 */
function createMessageReader(feeds) {
  const messageByFeed = new Map();
  return async function readMessages(nowMs) {
    const results = await Promise.allSettled(
      feeds.map(async (feed) => messageByFeed.set(feed, await readMessage(feed, nowMs))),
    );
    const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
    if (errors.length > 0 && messageByFeed.size === 0) throw errors[0];
    for (const error of errors) console.error(error.message);
    return feeds.flatMap((feed) => messageByFeed.get(feed) ?? []);
  };
}

/**
 * Loads the sources that `flags` (from parseDevFlags) name, and rejects when they cannot be used. Resolves to
 * `loadState()`, which gives the current `{ network, realtime, nowMs }`. Unless the clock is held, it reads the realtime
 * feeds again at most every 5 s.
 */
export async function createStateLoader(flags) {
  const { timetableBytes, premiumStopIds, realtimeFeeds } = await openOperator(flags);
  const timetable = loadTimetable(timetableBytes);
  const network = createNetwork({ timetable, premiumStopIds, ...(await loadRegion(flags)) });
  const readMessages = createMessageReader(realtimeFeeds);
  const readRealtime = async (nowMs) => mergeRealtime(timetable, await readMessages(nowMs), nowMs);
  const getNowMs = () => flags.nowMs ?? Date.now();

  let readAtMs = getNowMs();
  let realtime = await readRealtime(readAtMs);

  return async function loadState() {
    const nowMs = getNowMs();
    if (nowMs - readAtMs >= REALTIME_INTERVAL_MS) {
      readAtMs = nowMs;
      realtime = await readRealtime(nowMs);
    }
    return { network, realtime, nowMs };
  };
}
