import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findNextDeparture, listDayDepartures } from '../departures/board.js';
import { describeRun } from '../departures/runDetail.js';
import { decodeRealtime } from '../realtime/decodeRealtime.js';
import { mergeRealtime } from '../realtime/mergeRealtime.js';
import { buildContext, createClosure, createTimeEvent, formatBoard } from '../testing/contextBuilder.js';
import { getTestPoint, getTestTimeMs, TEST_DATE } from '../testing/feedBuilder.js';
import {
  createAlert,
  createDelay,
  createTripUpdate,
  createVehicle,
  encodeRealtime,
} from '../testing/realtimeBuilder.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { listVehicles } from '../vehicles/vehicles.js';

const FEED = {
  stops: { hub: { east: 2000, isStation: true }, B: { parent: 'hub' } },
  trips: {
    t1: { calls: 'A 09:00 > B 09:10 > C 09:20-09:25', direction: 0 },
    t2: { calls: 'C 09:10 > B 09:20 > A 09:30', direction: 1 },
    t3: { calls: 'B 09:30 > D 09:40', route: 'r2', direction: 0 },
  },
};
const AT_B = { stopId: 'B' };
const CLOSURE_OF_B = createClosure(AT_B, '08:00');

const buildLiveContext = (entities, fields) => buildContext({ ...FEED, entities, ...fields });
const getStopIndex = ({ timetable }, stopId) => timetable.stops.indexById.get(stopId);

function listSkippedTripIds(...entities) {
  const rows = formatBoard(buildLiveContext(entities), 'B');
  return rows.filter((row) => row.endsWith('skipped')).map((row) => row.split(' ')[0]);
}

describe('the rule', () => {
  test('an impact period includes its start and excludes its end', () => {
    assert.deepEqual(listSkippedTripIds(createClosure(AT_B, '09:20', '09:30')), ['t2']);
  });

  test('each impact period closes the stop', () => {
    const impactPeriod = [{ end: createTimeEvent('09:15').time }, { start: createTimeEvent('09:25').time }];
    const alert = createAlert('closed', [AT_B], { effect: 'NO_SERVICE', impactPeriod });
    assert.deepEqual(listSkippedTripIds(alert), ['t1', 't3']);
  });

  test('an alert without an impact period closes nothing', () => {
    const activePeriod = [{ start: createTimeEvent('08:00').time }];
    assert.deepEqual(listSkippedTripIds(createAlert('closed', [AT_B], { effect: 'NO_SERVICE', activePeriod })), []);
  });

  test('an alert with another effect closes nothing', () => {
    assert.deepEqual(listSkippedTripIds({ alert: { ...CLOSURE_OF_B.alert, effect: 'DETOUR' } }), []);
  });

  test('an alert that is not shown yet closes its stop', () => {
    const communicationPeriod = [{ start: createTimeEvent('09:25').time }];
    const { alert } = createClosure(AT_B, '09:25');
    assert.deepEqual(listSkippedTripIds({ alert: { ...alert, communicationPeriod } }), ['t3']);
  });

  for (const [name, selector, expectedTripIds] of [
    ['a station closes its bays', { stopId: 'hub' }, ['t1', 't2', 't3']],
    ['a route narrows a closure', { ...AT_B, routeId: 'r2' }, ['t3']],
    ['a direction narrows a closure', { ...AT_B, routeId: 'r1', directionId: 1 }, ['t2']],
    ['a selector without a stop closes nothing', { routeId: 'r1' }, []],
    ['a selector with an unknown stop closes nothing', { stopId: 'unknown' }, []],
    ['a selector with a trip id closes nothing', { ...AT_B, trip: { tripId: 't1' } }, []],
    ['a selector with a trip start closes nothing', { ...AT_B, trip: { routeId: 'r1', startTime: '09:00:00' } }, []],
  ]) {
    test(name, () => assert.deepEqual(listSkippedTripIds(createClosure(selector, '08:00')), expectedTripIds));
  }
});

describe('a board', () => {
  const delay = createTripUpdate('t1', [createDelay(1, 300)]);

  test('shows a run that is delayed into a closure as skipped, at its timetabled time', () => {
    const context = buildLiveContext([delay, createClosure(AT_B, '09:12')]);
    assert.equal(formatBoard(context, 'B')[0], 't1 09:10 skipped');
  });

  test('shows a run that is delayed beyond a closure as live', () => {
    const context = buildLiveContext([delay, createClosure(AT_B, '09:00', '09:12')]);
    assert.equal(formatBoard(context, 'B')[0], 't1 09:15 live');
  });

  test('applies a closure to timetabled times while the trip updates are stale', () => {
    const { timetable, nowMs } = buildContext(FEED);
    const messages = [
      encodeRealtime([delay], nowMs - 600_000),
      encodeRealtime([createClosure(AT_B, '09:00', '09:12')], nowMs),
    ].map((bytes) => decodeRealtime(bytes, { receivedAtMs: nowMs }));
    const realtime = mergeRealtime(timetable, messages, nowMs);
    assert.equal(formatBoard({ timetable, nowMs, realtime }, 'B')[0], 't1 09:10 skipped');
  });

  test('omits closed calls with runningOnly', () => {
    const context = buildLiveContext([createClosure(AT_B, '09:00', '09:25')]);
    assert.deepEqual(formatBoard(context, 'B', { runningOnly: true }), ['t3 09:30 scheduled']);
  });
});

describe('the next departure', () => {
  function findNextDepartureAtB(closure) {
    const context = buildLiveContext([closure], { dates: { daily: [TEST_DATE, '2026-03-12', '2026-03-20'] } });
    return findNextDeparture(context, getStopIndex(context, 'B'));
  }

  test('is the first after a closure of several days', () => {
    const { tripId, serviceDate } = findNextDepartureAtB(createClosure(AT_B, '08:00', '09:15 2026-03-20'));
    assert.deepEqual([tripId, serviceDate], ['t2', '2026-03-20']);
  });

  test('is null when the closure has no end', () => {
    assert.equal(findNextDepartureAtB(CLOSURE_OF_B), null);
  });
});

test("a day's timetable ignores closures", () => {
  const context = buildLiveContext([CLOSURE_OF_B]);
  const departures = listDayDepartures(context, getStopIndex(context, 'B'), { day: parseIsoDate(TEST_DATE) });
  assert.deepEqual(
    departures.map(({ status }) => status),
    ['running', 'running', 'running'],
  );
});

describe('run detail', () => {
  function listCallStatuses(closure) {
    const { calls } = describeRun(buildLiveContext([closure]), { tripId: 't1', serviceDate: TEST_DATE });
    return calls.map(({ status }) => status);
  }

  test('marks only the closed call as skipped', () => {
    assert.deepEqual(listCallStatuses(CLOSURE_OF_B), ['running', 'skipped', 'running']);
  });

  test('judges the last call by its arrival', () => {
    assert.equal(listCallStatuses(createClosure({ stopId: 'C' }, '09:00', '09:22')).at(-1), 'skipped');
  });
});

describe('a vehicle', () => {
  function findVehicle(stopId) {
    const vehicle = createVehicle('bus', 't1', getTestPoint(1000), getTestTimeMs('09:05'));
    const context = buildLiveContext([vehicle, CLOSURE_OF_B], { now: '09:05' });
    return listVehicles(context, { stopIndex: getStopIndex(context, stopId) })[0];
  }

  test('has a skipped approach to a closed stop', () => {
    assert.equal(findVehicle('B').approach.status, 'skipped');
  });

  test('does not have a closed stop as its next stop', () => {
    assert.equal(findVehicle('C').nextStopId, 'C');
  });
});
