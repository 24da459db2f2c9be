import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClosure } from '../../testing/contextBuilder.js';
import { getTestPoint, getTestTimeMs, TEST_DATE } from '../../testing/feedBuilder.js';
import { createAlert, createCancellation } from '../../testing/realtimeBuilder.js';
import { getDeparturesPath, getNearbyBoardsPath, getStopBoardsPath, getStopTimetablePath } from '../paths.js';
import { createTestApi, listIds } from '../testing/apiFixture.js';

const SUNDAY = '2026-03-15';
const SPECIFICATION = {
  stops: { A: { name: 'Pjazza' }, opposite: { name: 'Pjazza', east: 0, north: 20 }, terminus: -300 },
  dates: { daily: [TEST_DATE], sunday: [SUNDAY] },
  trips: {
    first: { route: 'r10', calls: 'A 09:00 > B 09:10' },
    second: { route: 'r10', calls: 'A 09:10 > B 09:20' },
    third: { route: 'r10', calls: 'A 09:20 > B 09:30' },
    express: { route: 'r2', calls: 'A 09:30 > C 09:40' },
    inbound: { route: 'r2', calls: 'opposite 09:00 > terminus 09:05' },
    weekly: { route: 'r7', service: 'sunday', calls: 'D 10:00 > E 10:10' },
  },
  entities: [createCancellation('first'), createAlert('works', [{ routeId: 'r10' }])],
};
const requestPath = createTestApi(SPECIFICATION);

const requestBoard = (stopId, options) => requestPath(getDeparturesPath(stopId, options)).body;
const listTripIds = ({ departures }) => departures.map(({ tripId }) => tripId);

describe('departures', () => {
  test('hasMore is true only when the limit cuts the board', () => {
    assert.deepEqual([requestBoard('A', { limit: 3 }).hasMore, requestBoard('A', { limit: 4 }).hasMore], [true, false]);
  });

  test('the route filter applies before the limit', () => {
    assert.deepEqual(listTripIds(requestBoard('A', { routeId: 'r2', limit: 1 })), ['express']);
  });

  test('perRoute caps the rows of each route', () => {
    assert.deepEqual(listTripIds(requestBoard('A', { perRoute: 2 })), ['first', 'second', 'express']);
  });

  test('all routes of the stop are listed in natural order whatever the filter', () => {
    assert.deepEqual(listIds(requestBoard('A', { routeId: 'r2' }).routes), ['r2', 'r10']);
  });

  test('the alerts of the stop are included', () => {
    assert.deepEqual(listIds(requestBoard('A').alerts), ['works']);
  });

  test('the stop across the road is a sibling', () => {
    const [{ id, relation, distanceMetres }] = requestBoard('A').siblings;
    assert.deepEqual([id, relation, distanceMetres], ['opposite', 'opposite', 20]);
  });

  test('an empty board names the next departure beyond 24 hours', () => {
    const { departures, nextDeparture } = requestBoard('D');
    assert.deepEqual([departures, nextDeparture.serviceDate], [[], SUNDAY]);
  });

  test('the realtime state is none without a snapshot', () => {
    const requestOfflinePath = createTestApi({ ...SPECIFICATION, entities: undefined });
    assert.equal(requestOfflinePath(getDeparturesPath('A')).body.realtime, 'none');
  });
});

describe('stop timetable', () => {
  test('lists the requested date', () => {
    assert.deepEqual(listTripIds(requestPath(getStopTimetablePath('D', { date: SUNDAY })).body), ['weekly']);
  });

  test('lists only the requested route', () => {
    assert.deepEqual(listTripIds(requestPath(getStopTimetablePath('A', { routeId: 'r2' })).body), ['express']);
  });

  test("defaults to the date in the network's zone, not in UTC", () => {
    const requestAfterMidnight = createTestApi({ ...SPECIFICATION, nowMs: getTestTimeMs('00:30') });
    assert.equal(requestAfterMidnight(getStopTimetablePath('A')).body.date, TEST_DATE);
  });
});

describe("a stop timetable's overnight departures", () => {
  const NIGHT_SPECIFICATION = {
    dates: { daily: ['2026-03-09', TEST_DATE] },
    trips: {
      gone: { calls: 'A 24:10 > B 24:20' },
      coming: { calls: 'A 24:40 > B 24:50' },
      morning: { calls: 'A 06:00 > B 06:10' },
    },
  };

  function listOvernightTripIds(time, options) {
    const requestAtTime = createTestApi({ ...NIGHT_SPECIFICATION, nowMs: getTestTimeMs(time) });
    return requestAtTime(getStopTimetablePath('A', options)).body.overnightDepartures.map(({ tripId }) => tripId);
  }

  test("are yesterday's that are still to come", () => {
    assert.deepEqual(listOvernightTripIds('00:30'), ['coming']);
  });

  test("are empty once yesterday's service has ended", () => {
    assert.deepEqual(listOvernightTripIds('05:00'), []);
  });

  test('are empty for another date', () => {
    assert.deepEqual(listOvernightTripIds('00:30', { date: '2026-03-11' }), []);
  });
});

describe('boards', () => {
  const listStopIds = (path) => requestPath(path).body.boards.map(({ stop }) => stop.id);

  test('nearby boards are ordered by walk and omit a stop with no departures', () => {
    assert.deepEqual(listStopIds(getNearbyBoardsPath(getTestPoint(0, 100))), ['opposite', 'A']);
  });

  test('a closed stop stays among the nearby boards, marked as closed', () => {
    const requestWithClosure = createTestApi({ ...SPECIFICATION, entities: [createClosure({ stopId: 'A' }, '08:00')] });
    const { boards } = requestWithClosure(getNearbyBoardsPath(getTestPoint(0, 100))).body;
    assert.deepEqual(
      boards.map(({ stop, isClosed }) => `${stop.id} ${isClosed}`),
      ['opposite false', 'A true'],
    );
  });

  test('a stop with no departures does not count towards the limit', () => {
    assert.deepEqual(listStopIds(getNearbyBoardsPath(getTestPoint(-300), { limit: 1 })), ['A']);
  });

  function listNearbyIdsAtStation(bayCount) {
    const bayIds = Array.from({ length: bayCount }, (_, index) => `bay${index}`);
    const bays = bayIds.map((id, index) => [id, { east: index * 10, parent: 'station' }]);
    const requestStationPath = createTestApi({
      stops: { station: { east: 0, isStation: true }, ...Object.fromEntries(bays), roadside: 300, end: 5000 },
      trips: Object.fromEntries(bayIds.map((id) => [id, `${id} 09:00 > roadside 09:02 > end 09:20`])),
    });
    return requestStationPath(getNearbyBoardsPath(getTestPoint(0))).body.boards.map(({ stop }) => stop.id);
  }

  test('a large station has a board for its nearest bay and one for all bays', () => {
    assert.deepEqual(listNearbyIdsAtStation(7), ['bay0', 'station', 'roadside']);
  });

  test('a small station has a board for each bay', () => {
    assert.deepEqual(listNearbyIdsAtStation(3), ['bay0', 'bay1', 'bay2', 'roadside']);
  });

  test('a nearby board has the walk to its stop', () => {
    const [{ walk }] = requestPath(getNearbyBoardsPath(getTestPoint(99))).body.boards;
    assert.deepEqual(walk, { metres: 129, seconds: 103, minutes: 2 });
  });

  test('a stop within 1 km is listed when the walk to it is longer', () => {
    const [{ walk }] = requestPath(getNearbyBoardsPath(getTestPoint(6900))).body.boards;
    assert.equal(walk.metres, 1170);
  });

  test('a board omits cancelled departures', () => {
    assert.deepEqual(listTripIds(requestPath(getStopBoardsPath(['A'])).body.boards[0]), ['second', 'third', 'express']);
  });

  test('boards by id keep the requested order and omit unknown ids', () => {
    assert.deepEqual(listStopIds(getStopBoardsPath(['D', 'removed', 'A'])), ['D', 'A']);
  });

  test('the route of a next departure beyond 24 hours is summarised', () => {
    assert.deepEqual(listIds(requestPath(getStopBoardsPath(['D'])).body.routes), ['r7']);
  });
});
