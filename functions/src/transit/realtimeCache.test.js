import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listAlerts } from '@waslet/core/alerts/alerts.js';
import { listDepartures } from '@waslet/core/departures/board.js';
import { buildTimetable, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import { createAlert, createDelay, createTripUpdate, encodeRealtime } from '@waslet/core/testing/realtimeBuilder.js';
import { neverRespond, respondWithError, startFeedServer } from '../testing/feedServer.js';
import { createManualClock, createRecordingLogger } from '../testing/services.js';
import { createRealtimeCache } from './realtimeCache.js';

const START_MS = getTestTimeMs('08:00');
const MAX_WAIT_SECONDS = 4;
const timetable = buildTimetable({ trips: { t1: 'A 12:00 > B 12:10' } });

function encodeDelay(delaySeconds, timeMs) {
  return encodeRealtime([createTripUpdate('t1', [createDelay(1, delaySeconds)])], timeMs);
}

async function loadSnapshot(cache, snapshotTimetable) {
  await cache.refreshIfDue();
  return cache.getSnapshot(snapshotTimetable);
}

/** A cache that has fetched a delay of 60 s and one alert at START_MS. */
async function createFixture(t) {
  const clock = createManualClock(START_MS);
  const logger = createRecordingLogger();
  const tripUpdates = await startFeedServer(t, encodeDelay(60, START_MS));
  const alerts = await startFeedServer(t, encodeRealtime([createAlert('works', [{ routeId: 'r1' }])], START_MS));
  const feeds = [
    { url: tripUpdates.url, kind: 'tripUpdates' },
    { url: alerts.url, kind: 'alerts' },
  ];
  const cache = createRealtimeCache({ feeds, clock, logger, waitLimits: { refreshMs: MAX_WAIT_SECONDS * 1000 } });
  await loadSnapshot(cache, timetable);

  const loadContext = async () => ({
    timetable,
    realtime: await loadSnapshot(cache, timetable),
    nowMs: clock.getTimeMs(),
  });
  async function getDelaySeconds() {
    const [{ live, expectedAt, scheduledAt }] = listDepartures(await loadContext(), timetable.stops.indexById.get('A'));
    return live ? (Date.parse(expectedAt) - Date.parse(scheduledAt)) / 1000 : null;
  }
  const countAlerts = async () => listAlerts(await loadContext(), {}).length;
  return { cache, clock, logger, tripUpdates, alerts, getDelaySeconds, countAlerts };
}

describe('fetching', () => {
  test('concurrent requests share one fetch of each feed', async (t) => {
    const { cache, clock, tripUpdates, alerts } = await createFixture(t);
    clock.advanceSeconds(30);
    await Promise.all(Array.from({ length: 20 }, () => loadSnapshot(cache, timetable)));
    assert.deepEqual([tripUpdates.getRequestCount(), alerts.getRequestCount()], [2, 2]);
  });

  test('the snapshot is reused until a message changes', async (t) => {
    const { cache } = await createFixture(t);
    assert.equal(await loadSnapshot(cache, timetable), await loadSnapshot(cache, timetable));
  });

  test('a background refresh is merged once all feeds have replied or the wait limit has passed', async (t) => {
    const { clock, tripUpdates, alerts, getDelaySeconds } = await createFixture(t);
    tripUpdates.setReply(encodeDelay(120, START_MS));
    alerts.setReply(neverRespond);
    clock.advanceSeconds(5);
    await getDelaySeconds();
    // The cache reads the time when a reply has arrived, and accepts the reply in the same tick.
    const nowMs = clock.getTimeMs();
    await new Promise((resolve) => {
      t.mock.method(clock, 'getTimeMs', () => {
        resolve();
        return nowMs;
      });
    });

    assert.equal(await getDelaySeconds(), 60);
    clock.advanceSeconds(MAX_WAIT_SECONDS);
    assert.equal(await getDelaySeconds(), 120);
  });

  test('a new timetable is merged again without a fetch', async (t) => {
    const { cache, tripUpdates } = await createFixture(t);
    const { report } = await loadSnapshot(cache, buildTimetable({ trips: { t2: 'A 12:00 > B 12:10' } }));
    assert.deepEqual([report.unknownTripCount, tripUpdates.getRequestCount()], [1, 1]);
  });

  test('fetching continues while the clock is held', async (t) => {
    const { clock, tripUpdates, getDelaySeconds } = await createFixture(t);
    tripUpdates.setReply(encodeDelay(120, START_MS));
    clock.advanceSeconds(30);
    clock.setTime(START_MS);
    assert.equal(await getDelaySeconds(), 120);
  });

  test('updates for unknown trips are logged', async (t) => {
    const { cache, clock, logger, tripUpdates } = await createFixture(t);
    tripUpdates.setReply(encodeRealtime([createTripUpdate('unknown', [createDelay(1, 60)])], START_MS));
    clock.advanceSeconds(30);
    await loadSnapshot(cache, timetable);
    assert.equal(logger.entries[0].unknownTripCount, 1);
  });
});

describe('order of replies', () => {
  test('an older reply does not replace a newer one', async (t) => {
    const { clock, tripUpdates, getDelaySeconds } = await createFixture(t);
    tripUpdates.setReply(encodeDelay(120, START_MS - 10_000));
    clock.advanceSeconds(30);
    assert.equal(await getDelaySeconds(), 60);
  });

  test('replies are accepted after the clock is set back', async (t) => {
    const { clock, tripUpdates, getDelaySeconds } = await createFixture(t);
    clock.advanceSeconds(30);
    clock.setTime(getTestTimeMs('07:00'));
    tripUpdates.setReply(encodeDelay(120, clock.getTimeMs()));
    assert.equal(await getDelaySeconds(), 120);
  });
});

describe('failures', () => {
  const failingReplies = {
    'status 500': respondWithError,
    'a page of HTML': '<html>Maintenance</html>',
    'an empty body': '',
    'a file over 20 MB': (response) => response.writeHead(200, { 'Content-Length': 21 * 1024 * 1024 }).write('a'),
    'a closed connection': (response) => response.destroy(),
  };
  for (const [title, reply] of Object.entries(failingReplies)) {
    test(`the last good message outlives ${title}`, async (t) => {
      const { clock, logger, tripUpdates, getDelaySeconds } = await createFixture(t);
      tripUpdates.setReply(reply);
      clock.advanceSeconds(30);
      assert.deepEqual([await getDelaySeconds(), logger.entries.length], [60, 1]);
    });
  }

  test('a failing feed does not affect the others', async (t) => {
    const { clock, tripUpdates, alerts, getDelaySeconds } = await createFixture(t);
    clock.advanceSeconds(300);
    alerts.setReply(respondWithError);
    tripUpdates.setReply(encodeDelay(120, clock.getTimeMs()));
    assert.equal(await getDelaySeconds(), 120);
  });

  test('a continuing outage is logged once', async (t) => {
    const { cache, clock, logger, alerts } = await createFixture(t);
    alerts.setReply(respondWithError);
    for (let attemptCount = 0; attemptCount < 3; attemptCount++) {
      clock.advanceSeconds(30);
      await loadSnapshot(cache, timetable);
    }
    assert.equal(logger.entries.length, 1);
  });

  test('the alerts of a failing feed are kept for one hour', async (t) => {
    const { clock, alerts, countAlerts } = await createFixture(t);
    alerts.setReply(respondWithError);
    clock.advanceSeconds(3600);
    assert.equal(await countAlerts(), 1);
    clock.advanceSeconds(1);
    assert.equal(await countAlerts(), 0);
  });
});
