// Loads what ask.js answers from. The region build and the local operator are imported only when the flags need them.
import { readFile } from 'node:fs/promises';
import { createNetwork } from '@waslet/core/api/network.js';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { decodeRealtime } from '@waslet/core/realtime/decodeRealtime.js';
import { mergeRealtime } from '@waslet/core/realtime/mergeRealtime.js';
import { loadStreetGraph } from '@waslet/core/streets/loadStreetGraph.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { readSourceBytes } from '../../dev/flags.js';

const REALTIME_INTERVAL_MS = 5000;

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

async function readRealtimeSource(source, nowMs) {
  const bytes = await readSourceBytes(source);
  try {
    return decodeRealtime(bytes, { receivedAtMs: nowMs });
  } catch (cause) {
    throw new Error(`${source}: ${cause.message}`, { cause });
  }
}

/** Returns `{ zipBytes, readRealtimeMessages(nowMs) }`. */
async function openOperator({ osmPath, feedSource, realtimeSources }) {
  if (feedSource) {
    return {
      zipBytes: await readSourceBytes(feedSource),
      readRealtimeMessages: (nowMs) => Promise.all(realtimeSources.map((source) => readRealtimeSource(source, nowMs))),
    };
  }
  const { loadOperatorFeed } = await import('../../dev/operator/loadOperatorFeed.js');
  const { buildRealtimeFeeds } = await import('../../dev/operator/realtime/buildRealtimeFeeds.js');
  const { network, zipBytes } = await loadOperatorFeed(osmPath);
  return {
    zipBytes,
    readRealtimeMessages: (nowMs) =>
      Object.entries(buildRealtimeFeeds(network, nowMs)).map(([kind, bytes]) =>
        decodeRealtime(bytes, { receivedAtMs: nowMs, kind }),
      ),
  };
}

/**
 * Loads the sources that `flags` (from parseDevFlags) name, and rejects when one cannot be used. Resolves to
 * `loadState()`, which gives the current `{ network, realtime, nowMs }`. Unless the clock is held, it reads the realtime
 * sources again at most every 5 s, and keeps the previous snapshot when that fails.
 */
export async function createStateLoader(flags) {
  const operator = await openOperator(flags);
  const timetable = loadTimetable(importFeed(operator.zipBytes).bytes);
  const network = createNetwork({ timetable, ...(await loadRegion(flags)) });
  const getNowMs = () => flags.nowMs ?? Date.now();

  async function readRealtime(nowMs) {
    return mergeRealtime(timetable, await operator.readRealtimeMessages(nowMs), nowMs);
  }

  let readAtMs = getNowMs();
  let realtime = await readRealtime(readAtMs);

  return async function loadState() {
    const nowMs = getNowMs();
    if (nowMs - readAtMs >= REALTIME_INTERVAL_MS) {
      readAtMs = nowMs;
      try {
        realtime = await readRealtime(nowMs);
      } catch (error) {
        console.error(error.message);
      }
    }
    return { network, realtime, nowMs };
  };
}
