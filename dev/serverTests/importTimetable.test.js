import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';
import { buildFeedZip, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import { neverRespond, respondWithError } from '../../functions/src/testing/feedServer.js';
import { BOARD_PATH, buildFeed, createTransitFixture, IDLE_SECONDS, waitForValue } from './testing/transitFixture.js';

const NEXT_DAY = '2026-03-11';
const NEXT_WEEK = '2026-03-17';

const countChunks = async (database) => (await database.collection('timetableChunks').count().get()).data().count;

describe('switching', () => {
  test('a running instance picks up a new timetable', async (t) => {
    const { clock, importFeed, startInstance } = await createTransitFixture(t);
    await importFeed(buildFeed('first'));
    const { fetchNextTripId } = await startInstance();
    assert.equal(await fetchNextTripId(), 'first');

    await importFeed(buildFeed('second'));
    clock.advanceSeconds(IDLE_SECONDS);
    await waitForValue(fetchNextTripId, 'second');
  });

  test('importing the same feed again does not rewrite the pointer', async (t) => {
    const { database, importFeed } = await createTransitFixture(t);
    const readUpdateTime = async () => (await database.doc('timetables/pointer').get()).updateTime;
    await importFeed(buildFeed('first'));
    const updateTime = await readUpdateTime();
    assert.equal(await importFeed(buildFeed('first')), 'unchanged');
    assert.deepEqual(await readUpdateTime(), updateTime);
  });

  test('a timetable over the document size limit is stored in several chunks', async (t) => {
    const { database, importFeed, startInstance } = await createTransitFixture(t);
    const buildIncompressibleName = (index) =>
      createHash('shake256', { outputLength: 300 }).update(`${index}`).digest('base64');
    const stops = Array.from({ length: 4000 }, (_, index) => [`s${index}`, { name: buildIncompressibleName(index) }]);
    await importFeed(buildFeedZip({ stops: Object.fromEntries(stops), trips: { large: 'A 23:00 > B 23:10' } }));

    assert.equal(await countChunks(database), 2);
    assert.equal(await (await startInstance()).fetchNextTripId(), 'large');
  });

  test('only the chunks of the current and the previous timetable are kept', async (t) => {
    const { database, importFeed } = await createTransitFixture(t);
    for (const tripId of ['first', 'second', 'third']) await importFeed(buildFeed(tripId));
    assert.equal(await countChunks(database), 2);
  });

  test('the next import repairs a damaged chunk', async (t) => {
    const { database, importFeed, startInstance } = await createTransitFixture(t);
    await importFeed(buildFeed('first'));
    const [chunk] = (await database.collection('timetableChunks').get()).docs;
    await chunk.ref.update({ bytes: chunk.get('bytes').subarray(0, -20) });
    const { fetchPath, fetchNextTripId } = await startInstance();
    assert.equal((await fetchPath(BOARD_PATH)).status, 503);

    await importFeed(buildFeed('first'));
    assert.equal(await fetchNextTripId(), 'first');
  });
});

describe('a feed whose dates have not begun', () => {
  async function createFixtureWithFutureFeed(t) {
    const fixture = await createTransitFixture(t);
    const runningFeed = buildFeed('running', ['2026-03-10', NEXT_WEEK]);
    await fixture.importFeed(runningFeed);
    await fixture.importFeed(buildFeed('future', [NEXT_WEEK]));
    return { ...fixture, ...(await fixture.startInstance()), runningFeed };
  }

  test('does not replace the running one', async (t) => {
    const { fetchNextTripId } = await createFixtureWithFutureFeed(t);
    assert.equal(await fetchNextTripId(), 'running');
  });

  test('takes over on its first date without another import', async (t) => {
    const { clock, fetchNextTripId } = await createFixtureWithFutureFeed(t);
    await fetchNextTripId();
    clock.advanceSeconds((getTestTimeMs('00:00', NEXT_WEEK) - clock.getTimeMs()) / 1000);
    await waitForValue(fetchNextTripId, 'future');
  });

  test('is discarded when the operator publishes the running feed again', async (t) => {
    const { clock, fetchNextTripId, importFeed, runningFeed } = await createFixtureWithFutureFeed(t);
    await importFeed(runningFeed);
    clock.setTime(getTestTimeMs('08:00', NEXT_WEEK));
    assert.equal(await fetchNextTripId(), 'running');
  });
});

describe('on the night of a changeover', () => {
  async function createChangeoverFixture(t) {
    const fixture = await createTransitFixture(t);
    await fixture.importFeed(buildFeedZip({ trips: { night: 'A 25:00 > B 25:10' } }));
    await fixture.importFeed(buildFeedZip({ trips: { early: 'A 00:45 > B 00:55' }, dates: { daily: [NEXT_DAY] } }));
    fixture.clock.setTime(getTestTimeMs('00:30', NEXT_DAY));
    const { fetchBody } = await fixture.startInstance();
    const fetchTripIds = async () => (await fetchBody(BOARD_PATH)).departures.map(({ tripId }) => tripId);
    return { ...fixture, fetchTripIds };
  }

  test('a board has the trips of both feeds', async (t) => {
    const { fetchTripIds } = await createChangeoverFixture(t);
    assert.deepEqual(await fetchTripIds(), ['early', 'night']);
  });

  test('a third feed whose dates have not begun displaces neither', async (t) => {
    const { fetchTripIds, importFeed } = await createChangeoverFixture(t);
    await importFeed(buildFeed('third', [NEXT_WEEK]));
    assert.deepEqual(await fetchTripIds(), ['early', 'night']);
  });
});

describe('the last good timetable keeps serving', () => {
  const nextFeed = buildFeed('next');
  const faults = [
    ['hangs', neverRespond, /timed out/, { timeoutMs: 100 }],
    ['answers 500', respondWithError, /status 500/],
    ['sends HTML', '<html>Maintenance</html>', /zip/],
    ['sends half a zip', nextFeed.subarray(0, nextFeed.length / 2), /zip/],
    [
      'omits a table',
      buildFeedZip({ trips: { next: 'A 23:00 > B 23:10' }, tables: { 'stops.txt': null } }),
      /stops\.txt/,
    ],
    ['sends an expired feed', buildFeed('expired', ['2026-03-09']), /expired on 2026-03-09/],
    [
      'sends a zip over the limit',
      (response) => response.writeHead(200, { 'Content-Length': 3e8 }).write('PK'),
      /200 MB/,
    ],
  ];
  for (const [title, reply, expectedError, overrides] of faults) {
    test(`when the operator ${title}`, async (t) => {
      const { importFeed, startInstance } = await createTransitFixture(t);
      await importFeed(buildFeed('good'));
      await assert.rejects(importFeed(reply, overrides), expectedError);
      assert.equal(await (await startInstance()).fetchNextTripId(), 'good');
    });
  }
});
