// Loads what ask.js answers from. The region build, the local operator and the realtime decoder are slow to import,
// so each is imported only when the flags need it.
import { readFile } from 'node:fs/promises';
import { createNetwork } from '@waslet/core/api/network.js';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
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

async function decodeFile({ name, bytes, kind }, nowMs) {
  const { decodeRealtime } = await import('@waslet/core/realtime/decodeRealtime.js');
  try {
    return decodeRealtime(bytes, { receivedAtMs: nowMs, kind });
  } catch (cause) {
    throw new Error(`${name}: ${cause.message}`, { cause });
  }
}

/** Returns `{ zipBytes, readRealtimeFiles(nowMs) }`. A file is `{ name, bytes, kind }`. */
async function openOperator({ osmPath, feedSource, realtimeSources }) {
  if (feedSource) {
    return {
      zipBytes: await readSourceBytes(feedSource),
      readRealtimeFiles: () =>
        Promise.all(realtimeSources.map(async (name) => ({ name, bytes: await readSourceBytes(name) }))),
    };
  }
  const { loadOperatorFeed } = await import('../../dev/operator/loadOperatorFeed.js');
  const { buildRealtimeFeeds } = await import('../../dev/operator/realtime/buildRealtimeFeeds.js');
  const { network, zipBytes } = await loadOperatorFeed(osmPath);
  return {
    zipBytes,
    readRealtimeFiles: (nowMs) =>
      Object.entries(buildRealtimeFeeds(network, nowMs)).map(([kind, bytes]) => ({ name: kind, bytes, kind })),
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
    const files = await operator.readRealtimeFiles(nowMs);
    return mergeRealtime(timetable, await Promise.all(files.map((file) => decodeFile(file, nowMs))), nowMs);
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
