import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimetable, getTestPoint } from '../testing/feedBuilder.js';
import { listSiblingStops } from './siblings.js';
import { describeStop } from './stops.js';

const STATION_STOPS = {
  hub: { east: 0, name: 'Valletta', isStation: true, wheelchair: 1 },
  bay1: { east: 10, name: 'Valletta', parent: 'hub', platform: 'A1', code: '0042' },
  bay2: { east: 400, name: 'Valletta', parent: 'hub', platform: 'A2', wheelchair: 2 },
};
const STATION_TRIPS = { t1: 'bay1 09:00 > B 09:10', t2: { calls: 'bay2 09:00 > C 09:20', route: 'r2' } };

const getStop = (timetable, stopId) => describeStop(timetable, timetable.stops.indexById.get(stopId));

function formatSiblings(specification, stopId) {
  const timetable = buildTimetable(specification);
  const siblings = listSiblingStops(timetable, timetable.stops.indexById.get(stopId));
  return siblings.map(({ stopIndex, relation }) => `${timetable.stops.ids[stopIndex]} ${relation}`);
}

test('describes a bay, which inherits the wheelchair access of its station', () => {
  assert.deepEqual(getStop(buildTimetable({ stops: STATION_STOPS, trips: STATION_TRIPS }), 'bay1'), {
    id: 'bay1',
    code: '0042',
    name: 'Valletta',
    ...getTestPoint(10),
    routeIds: ['r1'],
    towards: 'Stop B',
    platform: 'A1',
    wheelchair: true,
    isStation: false,
    stationId: 'hub',
  });
});

test('gives a stop with no stop_code an empty code', () => {
  assert.equal(getStop(buildTimetable({ stops: STATION_STOPS, trips: STATION_TRIPS }), 'bay2').code, '');
});

test('distinguishes no wheelchair access from unknown access', () => {
  const timetable = buildTimetable({ stops: STATION_STOPS, trips: STATION_TRIPS });
  assert.deepEqual([getStop(timetable, 'bay2').wheelchair, getStop(timetable, 'B').wheelchair], [false, null]);
});

test('gives a station the routes of its bays', () => {
  assert.deepEqual(getStop(buildTimetable({ stops: STATION_STOPS, trips: STATION_TRIPS }), 'hub').routeIds, [
    'r1',
    'r2',
  ]);
});

test('lists the routes of a stop in natural order', () => {
  const trips = Object.fromEntries(
    ['X1', 'r13', 'r2', 'r13A'].map((route) => [route, { route, calls: 'A 09:00 > B 09:10' }]),
  );
  assert.deepEqual(getStop(buildTimetable({ trips }), 'A').routeIds, ['r2', 'r13', 'r13A', 'X1']);
});

test('labels a stop with its most frequent destination', () => {
  const createTrip = (headsign) => ({ calls: 'A 09:00 > B 09:10', headsign });
  const timetable = buildTimetable({
    trips: { t1: createTrip('Mosta'), t2: createTrip('Sliema'), t3: createTrip('Sliema') },
  });
  assert.equal(getStop(timetable, 'A').towards, 'Sliema');
});

test('labels two stops with one name and one destination with their next stops', () => {
  const stops = { out: { east: 1000, name: 'Knisja' }, back: { east: 1000, north: 20, name: 'Knisja' } };
  const timetable = buildTimetable({ stops, trips: { t1: 'A 09:00 > out 09:05 > B 09:10 > back 09:15 > A 09:20' } });
  assert.deepEqual([getStop(timetable, 'out').towards, getStop(timetable, 'back').towards], ['Stop B', 'Stop A']);
});

test('gives no label to a stop without departures', () => {
  assert.equal(getStop(buildTimetable({ trips: { t1: 'A 09:00 > B 09:10' } }), 'B').towards, null);
});

test('lists the other bays of a station as siblings', () => {
  assert.deepEqual(formatSiblings({ stops: STATION_STOPS, trips: STATION_TRIPS }, 'bay1'), ['bay2 bay']);
});

test('lists lettered bays with no station as siblings, nearest first', () => {
  const stops = {
    a1: { east: 500, name: 'Buġibba A1' },
    a2: { east: 560, name: 'Buġibba A2' },
    a3: { east: 520, name: 'Buġibba Bay 3' },
  };
  const trips = { t1: 'a1 09:00 > B 09:10', t2: 'a2 09:00 > B 09:10', t3: 'a3 09:00 > B 09:10' };
  assert.deepEqual(formatSiblings({ stops, trips }, 'a1'), ['a3 bay', 'a2 bay']);
});

test('finds the stop across the road by its name', () => {
  const stops = { north: { east: 1000, name: 'Skola' }, south: { east: 1200, north: -15, name: 'Skola' } };
  const trips = { t1: 'north 09:00 > B 09:10', t2: { calls: 'south 09:00 > A 09:10', route: 'r2' } };
  assert.deepEqual(formatSiblings({ stops, trips }, 'north'), ['south opposite']);
});

test('finds a stop across the road with another name by its direction', () => {
  const stops = { north: 1000, sameSide: 1020, south: { east: 1060, north: -15 } };
  const trips = { t1: 'north 09:00 > sameSide 09:01 > B 09:10', t2: 'south 09:00 > A 09:10' };
  assert.deepEqual(formatSiblings({ stops, trips }, 'north'), ['south opposite']);
});

test('does not take the next stop along the road for a sibling', () => {
  const stops = { first: { east: 1000, name: 'Wied 1' }, second: { east: 1200, name: 'Wied 2' } };
  assert.deepEqual(formatSiblings({ stops, trips: { t1: 'first 09:00 > second 09:01 > B 09:10' } }, 'first'), []);
});
