import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listAlerts } from '../alerts/alerts.js';
import { describeRun } from '../departures/runDetail.js';
import { FeedError } from '../gtfs/feedError.js';
import { buildContext, createTimeEvent, formatBoard, listStopDepartures } from '../testing/contextBuilder.js';
import { generateDamagedBytes } from '../testing/damagedBytes.js';
import { getTestPoint } from '../testing/feedBuilder.js';
import {
  createAlert,
  createDelay,
  createTripUpdate,
  createVehicle,
  encodeRealtime,
} from '../testing/realtimeBuilder.js';
import { listVehicles } from '../vehicles/vehicles.js';
import { decodeRealtime } from './decodeRealtime.js';
import { getRealtimeState, REALTIME_KINDS } from './freshness.js';
import { mergeRealtime } from './mergeRealtime.js';

const { timetable, nowMs } = buildContext({ trips: { t1: 'A 09:00 > B 09:10 > C 09:20' } });

function createMessage(entities, ageSeconds, kind) {
  return decodeRealtime(encodeRealtime(entities, nowMs - ageSeconds * 1000), { receivedAtMs: nowMs, kind });
}

const createDelayMessage = (delaySeconds, ageSeconds) =>
  createMessage([createTripUpdate('t1', [createDelay(1, delaySeconds)])], ageSeconds);
const mergeMessages = (...messages) => ({ timetable, nowMs, realtime: mergeRealtime(timetable, messages, nowMs) });
const listStates = (context) => REALTIME_KINDS.map((kind) => getRealtimeState(context.realtime, kind, context.nowMs));

test('uses trip updates whose header is exactly two minutes old', () => {
  assert.deepEqual(formatBoard(mergeMessages(createDelayMessage(60, 120)), 'A'), ['t1 09:01 live']);
});

test('ignores trip updates whose header is over two minutes old', () => {
  assert.deepEqual(formatBoard(mergeMessages(createDelayMessage(60, 121)), 'A'), ['t1 09:00 scheduled']);
});

test('stops using a snapshot that goes stale after the merge', () => {
  const context = { ...mergeMessages(createDelayMessage(60, 100)), nowMs: nowMs + 21_000 };
  assert.deepEqual(formatBoard(context, 'A'), ['t1 09:00 scheduled']);
});

test('tracks the state of each kind of feed separately', () => {
  const vehicles = createMessage([createVehicle('v1', 't1', getTestPoint(0), nowMs)], 0);
  assert.deepEqual(listStates(mergeMessages(createDelayMessage(60, 600), vehicles)), ['stale', 'fresh', 'none']);
});

test('counts an empty message for the kind of its address only', () => {
  assert.deepEqual(listStates(mergeMessages(createMessage([], 0, 'alerts'))), ['none', 'none', 'fresh']);
});

test('prefers the newer of two messages about one run', () => {
  assert.deepEqual(formatBoard(mergeMessages(createDelayMessage(120, 5), createDelayMessage(60, 35)), 'A'), [
    't1 09:02 live',
  ]);
});

test('does not let a header time in the future extend freshness', () => {
  assert.equal(createMessage([], -3600).timeMs, nowMs);
});

test('ignores an entity that is marked as deleted', () => {
  assert.deepEqual(createMessage([{ ...createAlert('a1', []), isDeleted: true }], 0).alerts, []);
});

test('refuses bytes that are no GTFS-Realtime message', () => {
  for (const text of ['', '<html>Service unavailable</html>']) {
    assert.throws(() => decodeRealtime(Buffer.from(text), { receivedAtMs: nowMs }), /not a GTFS-Realtime message/);
  }
});

test('refuses a file past the size limit', () => {
  assert.throws(() => decodeRealtime(new Uint8Array(20_000_001), { receivedAtMs: nowMs }), /limit of 20 MB/);
});

test('refuses any damaged message, or merges it into answers with valid times', () => {
  const extraCalls = [
    { stopId: 'A', departure: createTimeEvent('09:05') },
    { stopId: 'D', arrival: createTimeEvent('09:25') },
  ];
  const entities = [
    createTripUpdate('t1', [createDelay(1, 60), { stopId: 'B', arrival: createTimeEvent('09:12') }], {
      startDate: '20260310',
    }),
    createTripUpdate('x1', extraCalls, { scheduleRelationship: 'NEW', routeId: 'r1' }),
    createVehicle('v1', 't1', getTestPoint(500), nowMs, { currentStopSequence: 2, position: { bearing: 90 } }),
    createAlert('a1', [{ routeId: 'r1' }], { activePeriod: [{ start: 1, end: 2 ** 50 }], effect: 'DETOUR' }),
  ];
  const property = fc.property(generateDamagedBytes(encodeRealtime(entities, nowMs)), (bytes) => {
    let message;
    try {
      message = decodeRealtime(bytes, { receivedAtMs: nowMs });
    } catch (error) {
      return error instanceof FeedError;
    }
    const context = mergeMessages(message);
    const times = [
      ...listStopDepartures(context, 'A').flatMap((row) =>
        describeRun(context, row).calls.map((call) => call.scheduledAt),
      ),
      ...listVehicles(context, { stopIndex: 0 }).map((vehicle) => vehicle.updatedAt),
      ...listAlerts(context, { stopIndex: 0 }).map((alert) => alert.startsAt),
    ];
    return times.every((time) => Number.isFinite(Date.parse(time)));
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});
