import { LOOPBACK_HOST, OPERATOR_URL, PORTS, PROJECT_ID } from '../addresses.js';
import { devClock } from '../clock.js';
import { isUrl } from '../flags.js';
import { expireFunctionCaches } from '../functions/cacheExpiry.js';
import { createFileFeed, SIMULATED_FEEDS } from '../operator/server/feeds.js';
import { startOperator } from '../operator/server/startOperator.js';
import { writeDevSettings } from '../settings.js';
import { startEmulators, warmWorkers } from './emulators.js';
import { DEV_REGION_DIRECTORY } from './region.js';
import { SEED_STEPS } from './seedSteps.js';

/** Points the Firebase Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Returns the `feeds` that the local operator serves, and the `feedUrl` and `realtimeFeeds` that the functions read. */
function resolveFeeds({ feedSource, realtimeSources }) {
  const getUrl = (feed) => `${OPERATOR_URL}${feed.path}`;
  if (feedSource === null) {
    const [gtfsFeed, ...simulatedRealtimeFeeds] = SIMULATED_FEEDS;
    const realtimeFeeds = simulatedRealtimeFeeds.map((feed) => ({ url: getUrl(feed), kind: feed.name }));
    return { feeds: SIMULATED_FEEDS, feedUrl: getUrl(gtfsFeed), realtimeFeeds };
  }

  const feeds = [];
  function serveSource(name, source) {
    if (isUrl(source)) return source;
    feeds.push(createFileFeed(name, source));
    return getUrl(feeds.at(-1));
  }
  const feedUrl = serveSource('gtfs', feedSource);
  const realtimeFeeds = realtimeSources.map((source, index) => ({ url: serveSource(`realtime${index + 1}`, source) }));
  return { feeds, feedUrl, realtimeFeeds };
}

/**
 * Starts the emulators and the local operator, and seeds them. `regionBuild` is the promise from `buildDevRegion`.
 * Returns the summary rows of the seed steps.
 */
export async function startBackend({ supervisor, flags, regionBuild, isStackReady }) {
  const { feeds, feedUrl, realtimeFeeds } = resolveFeeds(flags);
  writeDevSettings({ feedUrl, realtimeFeeds, regionDirectory: DEV_REGION_DIRECTORY });

  const [operatorFeed] = await Promise.all([regionBuild, startEmulators(supervisor)]);
  await startOperator({
    port: PORTS.operator,
    operatorFeed,
    feeds,
    clock: devClock,
    heldAtMs: flags.nowMs,
    isStackReady,
    onStateChange: expireFunctionCaches,
  });

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const seedContext = { flags, regionDirectory: DEV_REGION_DIRECTORY, network: operatorFeed?.network ?? null };
  const rows = {};
  for (const runSeedStep of SEED_STEPS) Object.assign(rows, await runSeedStep(seedContext));
  await warmWorkers();
  return rows;
}
