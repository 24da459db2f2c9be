import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTestPoint, getTestTimeMs } from '../../testing/feedBuilder.js';
import { createAlert, createCancellation, createVehicle } from '../../testing/realtimeBuilder.js';
import { getJourneyPath, getJourneysPath } from '../paths.js';
import { createTestApi, formatRefusal, listIds, NOW_MS } from '../testing/apiFixture.js';

const ENDS = { from: { stopId: 'A' }, to: { stopId: 'C' } };
const TRIPS = {
  first: { calls: 'A 09:00 > C 09:20', wheelchair: 2 },
  second: 'A 10:00 > C 10:20',
  other: { route: 'r2', calls: 'E 09:00 > F 09:20' },
};
const requestPath = createTestApi({
  trips: TRIPS,
  entities: [
    createVehicle('bus1', 'first', getTestPoint(0), NOW_MS),
    createAlert('works', [{ routeId: 'r1' }]),
    createAlert('unrelated', [{ routeId: 'r2' }]),
  ],
});

const requestJourneys = (request) => requestPath(getJourneysPath({ ...ENDS, ...request }));
const listTripIds = ({ body }) => body.options.map(({ legs }) => legs.find(({ mode }) => mode === 'bus').tripId);
const getFirstOptionPath = () => getJourneyPath(requestJourneys().body.options[0].id, ENDS);

test('no time means departing now', () => {
  assert.deepEqual(listTripIds(requestJourneys()), ['first', 'second']);
});

test('arriveBy excludes later arrivals', () => {
  assert.deepEqual(listTripIds(requestJourneys({ arriveBy: getTestTimeMs('10:00') })), ['first']);
});

test('departAt honours a UTC offset, with or without percent-encoding', () => {
  for (const time of ['2026-03-10T09:30%2B01:00', '2026-03-10T09:30:00+01:00']) {
    assert.deepEqual(listTripIds(requestPath(`${getJourneysPath(ENDS)}&departAt=${time}`)), ['second']);
  }
});

test('a slow pace misses a bus that the normal pace catches', () => {
  const from = getTestPoint(-260);
  assert.equal(listTripIds(requestJourneys({ from }))[0], 'first');
  assert.equal(listTripIds(requestJourneys({ from, pace: 'slow' }))[0], 'second');
});

test('stepFree excludes an inaccessible trip', () => {
  assert.deepEqual(listTripIds(requestJourneys({ stepFree: true })), ['second']);
});

test('only the alerts of the options are included', () => {
  assert.deepEqual(listIds(requestJourneys().body.alerts), ['works']);
});

test('ends under 100 m apart are refused', () => {
  assert.equal(formatRefusal(requestJourneys({ to: getTestPoint(99) })), '400 ends_too_close');
});

test('a time over a minute in the past is refused', () => {
  assert.equal(formatRefusal(requestJourneys({ departAt: NOW_MS - 61_000 })), '400 time_in_past');
});

test('a refreshed journey has the vehicles of its runs', () => {
  assert.deepEqual(listIds(requestPath(getFirstOptionPath()).body.vehicles), ['bus1']);
});

test('another instance refreshes a journey from its id alone', () => {
  const requestAfterCancellation = createTestApi({ trips: TRIPS, entities: [createCancellation('first')] });
  assert.equal(requestAfterCancellation(getFirstOptionPath()).body.option.problem.kind, 'cancelled');
});

test('a journey is not found once its trip has left the timetable', () => {
  const requestNewTimetable = createTestApi({ trips: { second: TRIPS.second } });
  assert.equal(formatRefusal(requestNewTimetable(getFirstOptionPath())), '404 journey_not_found');
});
