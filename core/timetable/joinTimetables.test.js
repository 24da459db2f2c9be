import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerRequest } from '../api/answerRequest.js';
import { createNetwork } from '../api/network.js';
import { describeRun } from '../departures/runDetail.js';
import { importFeed } from '../gtfs/importFeed.js';
import { formatBoard } from '../testing/contextBuilder.js';
import { buildFeedZip, buildShapeRows, getTestTimeMs, TEST_DATE } from '../testing/feedBuilder.js';
import { buildRealtime, createDelay, createTripUpdate } from '../testing/realtimeBuilder.js';
import { joinTimetables } from './joinTimetables.js';
import { loadTimetable } from './loadTimetable.js';
import { describeRoute } from './routes.js';

const NEXT_DATE = '2026-03-11';
const NIGHT_FEED = { trips: { t1: 'A 24:30 > B 24:40' } };

/** Both feeds list NEXT_DATE, on which the incoming one begins. */
const compileOutgoing = (feed) => importFeed(buildFeedZip({ dates: { daily: [TEST_DATE, NEXT_DATE] }, ...feed })).bytes;
const compileIncoming = (feed) => importFeed(buildFeedZip({ dates: { daily: [NEXT_DATE] }, ...feed })).bytes;
const createContext = (bytes) => ({ timetable: loadTimetable(bytes), realtime: null, nowMs: getTestTimeMs('23:50') });

function joinFeeds(outgoingFeed, incomingFeed) {
  return createContext(joinTimetables(compileOutgoing(outgoingFeed), compileIncoming(incomingFeed)));
}

function planTripIds(context, query) {
  const { options } = answerRequest({ ...context, network: createNetwork(context) }, `/v1/journeys?${query}`).body;
  return options.map(({ legs }) => legs.map(({ tripId }) => tripId));
}

test("a board has the outgoing feed's overnight trips among the incoming feed's first", () => {
  const context = joinFeeds(NIGHT_FEED, { trips: { t1: 'A 05:00 > B 05:10', t2: 'A 00:10 > B 00:20' } });
  assert.deepEqual(formatBoard(context, 'A'), ['t2 00:10 scheduled', 't1 00:30 scheduled', 't1 05:00 scheduled']);
});

const WEEKLY_CALENDAR = {
  'calendar_dates.txt': null,
  'calendar.txt':
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n' +
    'daily,1,1,1,1,1,1,1,20260101,20261231',
};
for (const [title, tables] of Object.entries({ 'added dates': {}, 'weekly calendars': WEEKLY_CALENDAR })) {
  test(`the outgoing feed's ${title} end when the incoming feed begins`, () => {
    const context = joinFeeds({ trips: { old: 'A 06:00 > B 06:10' }, tables }, { trips: { new: 'A 07:00 > B 07:10' } });
    assert.deepEqual(formatBoard(context, 'A'), ['new 07:00 scheduled']);
  });
}

test('each run of a reused trip id is described as in its own feed', () => {
  const buildFeed = (trip, coordinates) => ({
    trips: { t1: { ...trip, shape: 's1' } },
    tables: { 'shapes.txt': buildShapeRows('s1', coordinates) },
  });
  const outgoing = buildFeed({ calls: 'A 24:30 > B 24:40', headsign: 'Old' }, [
    [0, 0],
    [2000, 0],
  ]);
  const incoming = buildFeed({ calls: 'C 05:00 > B 05:07 > A 05:20', headsign: 'New', route: 'r2' }, [
    [4000, 20],
    [0, 20],
  ]);
  const describeDatedRun = (context, serviceDate) => ({
    ...describeRun(context, { tripId: 't1', serviceDate }),
    patternKey: null,
  });
  assert.deepEqual(
    [TEST_DATE, NEXT_DATE].map((serviceDate) => describeDatedRun(joinFeeds(outgoing, incoming), serviceDate)),
    [
      { ...describeDatedRun(createContext(compileOutgoing(outgoing)), TEST_DATE), headsign: 'Old' },
      { ...describeDatedRun(createContext(compileIncoming(incoming)), NEXT_DATE), headsign: 'New' },
    ],
  );
});

test('an undated update of a reused trip id applies to the nearest run', () => {
  const context = joinFeeds(NIGHT_FEED, { trips: { t1: 'A 09:00 > B 09:10' } });
  const realtime = buildRealtime(context.timetable, [createTripUpdate('t1', [createDelay(1, 120)])], context);
  assert.deepEqual(formatBoard({ ...context, realtime }, 'A'), ['t1 00:32 live', 't1 09:00 scheduled']);
});

test('a journey changes from an outgoing trip to an incoming one', () => {
  const context = joinFeeds(NIGHT_FEED, { trips: { t2: { calls: 'B 00:50 > C 01:00', route: 'r2' } } });
  assert.deepEqual(planTripIds(context, 'from=stop:A&to=stop:C'), [['t1', 't2']]);
});

test("the incoming feed's transfer rules apply to its trips", () => {
  const trips = { t2: 'C 05:00 > D 05:10', t3: 'D 05:20 > E 05:30', t4: 'D 05:40 > E 05:50' };
  const rule = { from_stop_id: 'D', to_stop_id: 'D', from_trip_id: 't2', to_trip_id: 't3', transfer_type: 3 };
  const context = joinFeeds(NIGHT_FEED, { trips, tables: { 'transfers.txt': [rule] } });
  assert.deepEqual(planTripIds(context, 'from=stop:C&to=stop:E'), [['t2', 't4']]);
});

test('a renumbered stop keeps one board', () => {
  const stops = { A: { east: 50_000, name: 'Elsewhere' }, X: { east: 0, name: 'Stop A' } };
  const context = joinFeeds(NIGHT_FEED, { stops, trips: { t2: 'X 05:00 > B 05:10' } });
  assert.deepEqual(formatBoard(context, 'A'), ['t1 00:30 scheduled', 't2 05:00 scheduled']);
});

test('a stop id that is reused for another stop gives two boards', () => {
  const stops = { A: { east: 50_000, name: 'Elsewhere' } };
  const context = joinFeeds(NIGHT_FEED, { stops, trips: { t2: 'A 05:00 > B 06:10' } });
  const boards = ['A', 'A~next'].map((stopId) => formatBoard(context, stopId));
  assert.deepEqual(boards, [['t1 00:30 scheduled'], ['t2 05:00 scheduled']]);
});

test('a shared route gains a direction that only the incoming feed has', () => {
  const trips = { t2: { calls: 'A 05:00 > B 05:10', direction: 0 }, t3: { calls: 'B 06:00 > A 06:10', direction: 1 } };
  const { directions } = describeRoute(joinFeeds(NIGHT_FEED, { trips }).timetable, 0);
  assert.deepEqual(
    directions.map(({ stopIds }) => stopIds.join(' > ')),
    ['A > B', 'B > A'],
  );
});

test("a reused trip id does not get the other feed's translation", () => {
  const buildFeed = (headsign, translation) => ({
    trips: { t1: { calls: 'A 23:55 > B 23:59', headsign } },
    tables: { 'translations.txt': [{ field_name: 'trip_headsign', record_id: 't1', language: 'mt', translation }] },
  });
  const context = { ...joinFeeds(buildFeed('Airport', 'Ajruport'), buildFeed('Hospital', 'Sptar')), language: 'mt' };
  assert.equal(describeRun(context, { tripId: 't1', serviceDate: NEXT_DATE }).headsign, 'Hospital');
});
