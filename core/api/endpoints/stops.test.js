import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTestPoint, TEST_DATE } from '../../testing/feedBuilder.js';
import { getNearbyStopsPath, getStopsPath, getStopWalkPath, NETWORK_PATH } from '../paths.js';
import { createTestApi, listIds } from '../testing/apiFixture.js';

const requestPath = createTestApi({
  stops: {
    inside: 995,
    outside: 1005,
    corner: { east: 800, north: 800 },
    station: { east: 400, isStation: true },
    bay: { east: 410, parent: 'station' },
  },
  trips: { t1: 'A 09:00 > bay 09:01 > inside 09:02 > outside 09:03 > B 09:10' },
  places: [{ kind: 'town', name: 'Rabat' }],
  premiumStopIds: ['B'],
});

const requestStops = (path) => requestPath(path).body.stops;

test('nearby stops are those within 1 km, nearest first, without stations', () => {
  assert.deepEqual(listIds(requestStops(getNearbyStopsPath(getTestPoint(0)))), ['A', 'bay', 'inside']);
});

test('stops by id keep the requested order and omit unknown ids', () => {
  assert.deepEqual(listIds(requestStops(getStopsPath(['B', 'removed', 'A']))), ['B', 'A']);
});

test('only the configured stops are in the premium zone', () => {
  const [first, second] = requestStops(getStopsPath(['A', 'B']));
  assert.deepEqual([first.premiumZone, second.premiumZone], [false, true]);
});

test('a stop takes its locality from the places', () => {
  assert.equal(requestStops(getStopsPath(['A']))[0].locality, 'Rabat');
});

test('the walk to a stop is timed at the requested pace', () => {
  const { walk } = requestPath(getStopWalkPath('A', getTestPoint(-99), { pace: 'slow' })).body;
  assert.deepEqual([walk.metres, walk.seconds, walk.minutes], [129, 129, 3]);
});

test('the walk to a station ends at its nearest bay', () => {
  const requestStationPath = createTestApi({
    stops: {
      station: { east: 300, isStation: true },
      far: { east: 400, parent: 'station' },
      near: { east: 200, parent: 'station' },
    },
    trips: { t1: 'far 09:00 > near 09:01' },
  });
  const requestWalk = (stopId) => requestStationPath(getStopWalkPath(stopId, getTestPoint(0))).body.walk;
  assert.equal(requestWalk('station').metres, requestWalk('near').metres);
});

test('there is no walk to a stop beyond the walking limit', () => {
  assert.equal(requestPath(getStopWalkPath('A', getTestPoint(-3000))).body.walk, null);
});

test('the network reports its premium stops and valid dates', () => {
  const { premiumStopIds, validFrom, validUntil } = requestPath(NETWORK_PATH).body;
  assert.deepEqual([premiumStopIds, validFrom, validUntil], [['B'], TEST_DATE, TEST_DATE]);
});
