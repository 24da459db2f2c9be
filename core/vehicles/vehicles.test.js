import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildContext, createTimeEvent, listStopDepartures } from '../testing/contextBuilder.js';
import { formatTestTime, getTestPoint, getTestTimeMs } from '../testing/feedBuilder.js';
import {
  buildRealtime,
  createCancellation,
  createDelay,
  createTripUpdate,
  createVehicle,
} from '../testing/realtimeBuilder.js';
import { listVehicles } from './vehicles.js';

const { timetable, nowMs } = buildContext({
  now: '09:05',
  trips: {
    t1: 'A 09:00 > B 09:10 > C 09:20 > D 09:30',
    t2: 'A 09:02 > B 09:12',
    loop: { calls: 'E 08:30 > F 08:40 > G 08:50 > F 09:00 > E 09:10', route: 'r2' },
  },
});

const buildLiveContext = (entities) => ({ timetable, nowMs, realtime: buildRealtime(timetable, entities, { nowMs }) });
const createBus = (tripId, eastMetres, fields) =>
  createVehicle(`bus-${tripId}`, tripId, getTestPoint(eastMetres), nowMs, fields);
const listOnRoute = (entities, routeId = 'r1') =>
  listVehicles(buildLiveContext(entities), { routeIndex: timetable.routes.indexById.get(routeId) });
const listAtStop = (entities, stopId) =>
  listVehicles(buildLiveContext(entities), { stopIndex: timetable.stops.indexById.get(stopId) });
const listIds = (vehicles) => vehicles.map(({ id }) => id);

test('hides a position once it is more than two minutes old', () => {
  const createSeenAt = (time) => createVehicle(time, 't1', getTestPoint(500), getTestTimeMs(time));
  assert.deepEqual(listIds(listOnRoute(['09:02:59', '09:03:00'].map(createSeenAt))), ['09:03:00']);
});

test('dates a position with no timestamp by the header', () => {
  const realtime = buildRealtime(timetable, [createBus('t1', 500, { timestamp: undefined })], {
    nowMs,
    ageSeconds: 30,
  });
  assert.equal(
    formatTestTime(listVehicles({ timetable, realtime, nowMs }, { routeIndex: 0 })[0].updatedAt),
    '09:04:30',
  );
});

test('lists at a stop only the vehicles whose trip calls there', () => {
  assert.deepEqual(listIds(listAtStop([createBus('t1', 500), createBus('t2', 300)], 'C')), ['bus-t1']);
});

test('gives the vehicle of a cancelled trip no marker', () => {
  assert.deepEqual(listOnRoute([createCancellation('t1'), createBus('t1', 500)]), []);
});

test('ignores a position at 0, 0', () => {
  assert.deepEqual(listOnRoute([createVehicle('v1', 't1', { lat: 0, lon: 0 }, nowMs)]), []);
});

test('keeps only the newest position of a vehicle', () => {
  const entities = [
    createVehicle('v1', 't1', getTestPoint(500), nowMs),
    createVehicle('v1', 't2', getTestPoint(0), nowMs - 30_000),
  ];
  assert.deepEqual(
    listOnRoute(entities).map(({ tripId }) => tripId),
    ['t1'],
  );
});

test('distinguishes an absent bearing from north, and normalises the others', () => {
  const getBearing = (bearing) => listOnRoute([createBus('t1', 500, { position: { bearing } })])[0].bearing;
  assert.deepEqual([undefined, 0, 359.7, -90].map(getBearing), [null, 0, 0, 270]);
});

test('lists a vehicle with an unknown trip on its route', () => {
  const [{ tripId, routeId, nextStopId }] = listOnRoute([createBus('absent', 500, { trip: { routeId: 'r1' } })]);
  assert.deepEqual({ tripId, routeId, nextStopId }, { tripId: 'absent', routeId: 'r1', nextStopId: null });
});

test('lists the vehicle of an extra trip at its stops', () => {
  const calls = [
    { stopId: 'G', departure: createTimeEvent('09:04') },
    { stopId: 'H', arrival: createTimeEvent('09:14') },
  ];
  const entities = [
    createTripUpdate('x1', calls, { scheduleRelationship: 'NEW', routeId: 'r1' }),
    createBus('x1', 12_500),
  ];
  assert.equal(listAtStop(entities, 'H')[0].nextStopId, 'H');
});

test('takes the next stop from the reported sequence', () => {
  assert.equal(listOnRoute([createBus('t1', 1990, { currentStopSequence: 3 })])[0].nextStopId, 'C');
});

test('derives the next stop and the offset from the position', () => {
  const [{ nextStopId, nextStopPosition, offsetMetres }] = listOnRoute([createBus('t1', 2500)]);
  assert.deepEqual(
    { nextStopId, nextStopPosition, offsetMetres },
    { nextStopId: 'C', nextStopPosition: 2, offsetMetres: 2500 },
  );
});

test('selects the pass of an out-and-back run by time', () => {
  assert.equal(listOnRoute([createBus('loop', 9000)], 'r2')[0].nextStopSequence, 5);
});

test('counts the stops to the requested stop and gives its live time', () => {
  const [{ approach }] = listAtStop([createBus('t1', 500), createTripUpdate('t1', [createDelay(2, 120)])], 'D');
  assert.deepEqual([approach.stopsAway, formatTestTime(approach.expectedAt)], [2, '09:32']);
});

test('leaves a skipped stop out of the next stop and the count', () => {
  const skip = createTripUpdate('t1', [{ stopSequence: 2, scheduleRelationship: 'SKIPPED' }]);
  const [{ nextStopId, approach }] = listAtStop([createBus('t1', 500), skip], 'D');
  assert.deepEqual([nextStopId, approach.stopsAway], ['C', 1]);
});

test('gives no approach once the vehicle has passed the stop', () => {
  assert.equal(listAtStop([createBus('t1', 2500)], 'B')[0].approach, null);
});

test('gives a scheduled approach when trip updates go stale before the position', () => {
  const entities = [createBus('t1', 500), createTripUpdate('t1', [createDelay(2, 120)])];
  const realtime = buildRealtime(timetable, entities, { nowMs, ageSeconds: 110 });
  assert.equal(listVehicles({ timetable, realtime, nowMs: nowMs + 20_000 }, { stopIndex: 1 })[0].approach.live, false);
});

test("puts a vehicle's id and occupancy on the departures of its run", () => {
  const context = buildLiveContext([createBus('t1', 500, { occupancyStatus: 'STANDING_ROOM_ONLY' })]);
  const [{ vehicleId, occupancy, live }] = listStopDepartures(context, 'B');
  assert.deepEqual({ vehicleId, occupancy, live }, { vehicleId: 'bus-t1', occupancy: 'standing', live: false });
});

test('does not read an absent occupancy as empty', () => {
  assert.equal(listOnRoute([createBus('t1', 500)])[0].occupancy, null);
});
