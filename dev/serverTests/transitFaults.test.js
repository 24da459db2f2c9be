import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createDelay, createTripUpdate, encodeRealtime } from '@waslet/core/testing/realtimeBuilder.js';
import { neverRespond, respondWithError, startFeedServer } from '../../functions/src/testing/feedServer.js';
import { startFirestoreProxy } from './testing/firestoreProxy.js';
import {
  BOARD_PATH,
  buildFeed,
  createTransitFixture,
  IDLE_SECONDS,
  START_MS,
  waitForValue,
} from './testing/transitFixture.js';

const encodeDelay = (timeMs) => encodeRealtime([createTripUpdate('t1', [createDelay(1, 60)])], timeMs);

async function createFixtureWithTimetable(t) {
  const fixture = await createTransitFixture(t);
  await fixture.importFeed(buildFeed('t1'));
  return fixture;
}

describe('operator faults', () => {
  async function startLiveInstance(t, reply) {
    const { clock, startInstance } = await createFixtureWithTimetable(t);
    const { url, setReply } = await startFeedServer(t, reply);
    const { fetchBody } = await startInstance({ realtimeFeeds: [{ url, kind: 'tripUpdates' }] });
    async function fetchBoardState() {
      const { realtime, departures } = await fetchBody(BOARD_PATH);
      return { realtime, live: departures[0].live };
    }
    return { clock, setReply, fetchBoardState };
  }

  const faults = { hangs: neverRespond, 'answers 500': respondWithError, 'sends HTML': '<html>Maintenance</html>' };
  for (const [title, reply] of Object.entries(faults)) {
    test(`a cold start serves the timetable while the operator ${title}`, async (t) => {
      const { fetchBoardState } = await startLiveInstance(t, reply);
      assert.deepEqual(await fetchBoardState(), { realtime: 'none', live: false });
    });
  }

  test('live times turn stale during an outage and return after it', async (t) => {
    const { clock, setReply, fetchBoardState } = await startLiveInstance(t, encodeDelay(START_MS));
    assert.deepEqual(await fetchBoardState(), { realtime: 'fresh', live: true });

    setReply(respondWithError);
    clock.advanceSeconds(121);
    assert.deepEqual(await fetchBoardState(), { realtime: 'stale', live: false });

    clock.advanceSeconds(30);
    setReply(encodeDelay(clock.getTimeMs()));
    assert.deepEqual(await fetchBoardState(), { realtime: 'fresh', live: true });
  });
});

describe('Firestore faults', () => {
  test('requests are refused until the first import', async (t) => {
    const { importFeed, startInstance } = await createTransitFixture(t);
    const { fetchBody, fetchNextTripId } = await startInstance();
    assert.equal((await fetchBody(BOARD_PATH)).error.code, 'timetable_unavailable');
    await importFeed(buildFeed('t1'));
    assert.equal(await fetchNextTripId(), 't1');
  });

  test('a running instance keeps its timetable while Firestore is unreachable', async (t) => {
    const { clock, projectId, startInstance } = await createFixtureWithTimetable(t);
    const { database, suspend } = await startFirestoreProxy(t, projectId);
    const { fetchNextTripId } = await startInstance({ database });
    await fetchNextTripId();

    suspend();
    clock.advanceSeconds(IDLE_SECONDS);
    assert.equal(await fetchNextTripId(), 't1');
  });

  test('a cold start answers 503 while Firestore is unreachable, then recovers', async (t) => {
    const { projectId, startInstance } = await createFixtureWithTimetable(t);
    const { database, suspend, resume } = await startFirestoreProxy(t, projectId);
    suspend();
    const { fetchPath } = await startInstance({ database, waitLimits: { firstLoadMs: 200 } });
    const fetchStatus = async () => (await fetchPath(BOARD_PATH)).status;
    assert.equal(await fetchStatus(), 503);

    resume();
    await waitForValue(fetchStatus, 200);
  });

  test('a running instance keeps its timetable when the pointer names missing chunks', async (t) => {
    const { clock, database, logger, startInstance } = await createFixtureWithTimetable(t);
    const { fetchNextTripId } = await startInstance();
    await fetchNextTripId();

    await database.doc('timetables/pointer').update({ 'current.version': 'missing' });
    clock.advanceSeconds(IDLE_SECONDS);
    await fetchNextTripId();
    await waitForValue(() => logger.entries.at(-1).severity, 'error');
    assert.equal(await fetchNextTripId(), 't1');
  });
});

// The Functions emulator answers preflight requests itself, so this test needs an instance outside it.
test('a preflight request from any origin may add any header', async (t) => {
  const { fetchPath } = await (await createTransitFixture(t)).startInstance();
  const { status, headers } = await fetchPath(BOARD_PATH, { method: 'OPTIONS' });
  assert.deepEqual(
    [status, headers.get('Access-Control-Allow-Origin'), headers.get('Access-Control-Allow-Headers')],
    [204, '*', '*'],
  );
});

describe('premium stops', () => {
  test('follow settings/onDemand', async (t) => {
    const { clock, database, startInstance } = await createFixtureWithTimetable(t);
    const { fetchBody } = await startInstance();
    assert.equal((await fetchBody(BOARD_PATH)).stop.premiumZone, false);

    await database.doc('settings/onDemand').set({ stopIds: ['A'] });
    clock.advanceSeconds(IDLE_SECONDS);
    await waitForValue(async () => (await fetchBody(BOARD_PATH)).stop.premiumZone, true);
  });

  test('are none when stopIds is malformed', async (t) => {
    const { database, startInstance } = await createFixtureWithTimetable(t);
    await database.doc('settings/onDemand').set({ stopIds: 'A' });
    const { fetchBody } = await startInstance();
    assert.deepEqual((await fetchBody('/v1/network')).premiumStopIds, []);
  });
});
