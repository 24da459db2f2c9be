import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { callbackify } from 'node:util';
import { buildFeedZip, getTestTimeMs, TEST_DATE } from '@waslet/core/testing/feedBuilder.js';
import { listenDuringTest, startFeedServer } from '../../../functions/src/testing/feedServer.js';
import { createManualClock, createRecordingLogger } from '../../../functions/src/testing/services.js';
import { createImportHandler } from '../../../functions/src/timetable/importHandler.js';
import { createServedTimetableReader } from '../../../functions/src/timetable/servedTimetable.js';
import { createTransitHandler } from '../../../functions/src/transit/transitHandler.js';
import { createTransitService } from '../../../functions/src/transit/transitService.js';
import { getAdminClients } from '../../adminClients.js';
import { waitUntil } from '../../stack/waitUntil.js';
import { createFunctionServer } from './functionServer.js';

export const START_MS = getTestTimeMs('08:00');
export const BOARD_PATH = '/v1/stops/A/departures';
// Longer than every cache lifetime of an instance.
export const IDLE_SECONDS = 900;
const POLL_TIMEOUT_MS = 20_000;

export function connectToFirestore(projectId) {
  return getAdminClients(projectId).database;
}

/** A feed whose one trip, `tripId`, leaves stop A at 23:00 on each of `dates`. */
export function buildFeed(tripId, dates = [TEST_DATE]) {
  return buildFeedZip({ trips: { [tripId]: 'A 23:00 > B 23:10' }, dates: { daily: dates } });
}

/** An instance waits only briefly for Firestore, so on a slow machine a change reaches a later request. */
export async function waitForValue(readValue, expectedValue) {
  await waitUntil(async () => (await readValue()) === expectedValue, POLL_TIMEOUT_MS);
  assert.equal(await readValue(), expectedValue);
}

/** The import and the transit handler on an empty project of the Firestore emulator, with their own operator and clock. */
export async function createTransitFixture(t) {
  const projectId = `demo-${randomUUID()}`;
  const feedServer = await startFeedServer(t, '');
  const services = {
    clock: createManualClock(START_MS),
    database: connectToFirestore(projectId),
    logger: createRecordingLogger(),
  };

  /** Runs the import while the operator gives `reply`. */
  function importFeed(reply, overrides) {
    feedServer.setReply(reply);
    return createImportHandler({ ...services, settings: { feedUrl: feedServer.url }, ...overrides })();
  }

  /** Starts an instance of `transit` with empty caches and no region. */
  async function startInstance({
    realtimeFeeds = [],
    waitLimits = { firstLoadMs: POLL_TIMEOUT_MS },
    ...overrides
  } = {}) {
    const settings = { realtimeFeeds, waitLimits, regionDirectory: import.meta.dirname };
    const instanceServices = { ...services, settings, ...overrides };
    const readServedTimetable = createServedTimetableReader(instanceServices.database);
    const requestReply = callbackify(createTransitService({ ...instanceServices, readServedTimetable }));
    const handler = createTransitHandler({ ...instanceServices, requestReply });
    const origin = await listenDuringTest(t, createFunctionServer(handler));
    const fetchPath = (path, options) => fetch(origin + path, options);
    const fetchBody = async (path) => (await fetchPath(path)).json();
    const fetchNextTripId = async () => (await fetchBody(BOARD_PATH)).departures[0]?.tripId;
    return { fetchPath, fetchBody, fetchNextTripId };
  }

  return { ...services, projectId, importFeed, startInstance };
}
