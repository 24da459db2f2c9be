import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { getTestPoint, TEST_DATE } from '../testing/feedBuilder.js';
import { createAlert, createDelay, createTripUpdate, createVehicle } from '../testing/realtimeBuilder.js';
import { isRealtimePath } from './answerRequest.js';
import * as paths from './paths.js';
import { createTestApi, formatRefusal, NOW_MS } from './testing/apiFixture.js';

const requestPath = createTestApi({
  trips: { t1: 'A 09:00 > B 09:10 > C 09:20', t2: { route: 'r2', calls: 'C 09:30 > D 09:40' } },
  places: [{ kind: 'town', name: 'Mosta' }],
  entities: [
    createTripUpdate('t1', [createDelay(1, 60)]),
    createVehicle('bus1', 't1', getTestPoint(0), NOW_MS),
    createAlert('works', [{ routeId: 'r1' }]),
  ],
});

const POINT = getTestPoint(200);
const JOURNEY = { from: POINT, to: { stopId: 'D' }, pace: 'slow', stepFree: true };
const VALID_PATHS = [
  paths.NETWORK_PATH,
  paths.getNearbyStopsPath(POINT),
  paths.getStopsPath(['A', 'B']),
  paths.getNearbyBoardsPath(POINT, { limit: 5 }),
  paths.getStopBoardsPath(['A', 'B']),
  paths.getDeparturesPath('A', { limit: 5, routeId: 'r1', perRoute: 2, lang: 'mt' }),
  paths.getStopTimetablePath('A', { date: TEST_DATE, routeId: 'r1' }),
  paths.getStopWalkPath('A', POINT),
  paths.getRoutesPath(),
  paths.getRoutePath('r1'),
  paths.getRunPath({ tripId: 't1', serviceDate: TEST_DATE, startTime: null }),
  paths.getVehiclesPath({ stopId: 'B' }),
  paths.getAlertsPath({ routeId: 'r1' }),
  paths.getAlertPath('works'),
  paths.getPlacePath(POINT),
  paths.getJourneysPath({ ...JOURNEY, departAt: NOW_MS }),
  paths.getJourneysPath({ ...JOURNEY, arriveBy: NOW_MS + 3_600_000 }),
  paths.getJourneyPath(requestPath(paths.getJourneysPath(JOURNEY)).body.options[0].id, JOURNEY),
  paths.getSearchPath('stop a', { near: POINT }),
];

describe('every endpoint', () => {
  test('answers the path of its builder with the server time', () => {
    for (const path of VALID_PATHS) {
      const { status, body } = requestPath(path);
      assert.deepEqual([status, body.now], [200, new Date(NOW_MS).toISOString()], path);
    }
  });

  test('gives a body that JSON preserves, so that offline answers equal online ones', () => {
    for (const path of VALID_PATHS) {
      const { body } = requestPath(path);
      assert.deepEqual(JSON.parse(JSON.stringify(body)), body);
    }
  });

  test('reports the realtime state exactly when it uses live data', () => {
    for (const path of VALID_PATHS) {
      assert.equal(requestPath(path).body.realtime, isRealtimePath(path) ? 'fresh' : undefined, path);
    }
  });
});

describe('refusals', () => {
  const journeysPath = '/v1/journeys?from=stop:A&to=stop:B';
  const cases = [
    ['an unknown path', '/v1/buses', '404 not_found'],
    ['another API version', '/v2/routes/r1', '404 not_found'],
    ['an empty id', '/v1/stops//departures', '404 not_found'],
    ['an unknown stop', '/v1/stops/constructor/departures', '404 stop_not_found'],
    ['an unknown route filter', '/v1/vehicles?routeId=r9', '404 route_not_found'],
    ['an unknown stop as a journey end', '/v1/journeys?from=stop:A&to=stop:Z', '404 stop_not_found'],
    ['malformed percent-encoding', '/v1/stops/%E0%A4/departures', '400 invalid_request'],
    ['a path over the length limit', `/v1/routes/${'r'.repeat(9000)}`, '400 invalid_request'],
    ['a missing parameter', '/v1/vehicles', '400 invalid_request'],
    ['a repeated parameter', '/v1/search?q=a&q=b', '400 invalid_request'],
    ['exclusive parameters together', '/v1/vehicles?stopId=A&routeId=r1', '400 invalid_request'],
    ['an empty coordinate', '/v1/stops?near=35.9,', '400 invalid_request'],
    ['a hexadecimal coordinate', '/v1/stops?near=0x10,14', '400 invalid_request'],
    ['a longitude out of range', '/v1/stops?near=35.9,181', '400 invalid_request'],
    ['too many stop ids', paths.getStopBoardsPath([...Array(51).keys()]), '400 invalid_request'],
    ['a limit of 0', '/v1/stops/A/departures?limit=0', '400 invalid_request'],
    ['a limit over 100', '/v1/stops/A/departures?limit=101', '400 invalid_request'],
    ['a fractional limit', '/v1/stops/A/departures?limit=2.5', '400 invalid_request'],
    ['a date that does not exist', '/v1/stops/A/timetable?date=2026-02-30', '400 invalid_request'],
    ['a malformed language', '/v1/alerts?lang=__proto__', '400 invalid_request'],
    ['an unknown pace', `${journeysPath}&pace=run`, '400 invalid_request'],
    ['a time with no offset', `${journeysPath}&departAt=2026-03-10T09:00:00`, '400 invalid_request'],
    ['a time on a date that does not exist', `${journeysPath}&departAt=2026-04-31T09:00Z`, '400 invalid_request'],
    [
      'both journey times',
      `${journeysPath}&departAt=2026-03-10T09:00Z&arriveBy=2026-03-10T10:00Z`,
      '400 invalid_request',
    ],
  ];
  for (const [title, path, expected] of cases) {
    test(`refuses ${title}`, () => assert.equal(formatRefusal(requestPath(path)), expected));
  }

  test('names the invalid parameter', () => {
    assert.equal(requestPath('/v1/stops?near=north').body.error.message, 'Parameter near must be LAT,LON in degrees.');
  });

  test('answers or refuses every damaged path without throwing', () => {
    const fragments = fc.oneof(
      fc.constantFrom(...'/?&=%,:.-+~_0123456789', '', '%00', '%2F', '__proto__', '1e999', '99999999999', 'NaN'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fragments), { minLength: 1, maxLength: 3 });
    const applyEdit = (path, [offset, deleteCount, fragment]) =>
      path.slice(0, offset % path.length) + fragment + path.slice((offset % path.length) + deleteCount);

    const property = fc.property(fc.constantFrom(...VALID_PATHS), edits, (path, pathEdits) => {
      const { status, body } = requestPath(pathEdits.reduce(applyEdit, path));
      if (status === 200) return;
      assert.match(`${formatRefusal({ status, body })} ${body.error.message}`, /^40[04] [a-z_]+ \S/);
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

describe('ids', () => {
  for (const stopId of ['a/b', '__proto__', '50% & more?', 'Ħ 1+2', '..', ':id']) {
    test(`addresses a stop whose id is ${stopId}`, () => {
      const requestOddPath = createTestApi({ stops: { [stopId]: 500 }, trips: { t1: 'A 09:00 > B 09:10' } });
      assert.equal(requestOddPath(paths.getDeparturesPath(stopId)).body.stop.id, stopId);
      assert.equal(requestOddPath(paths.getStopsPath([stopId])).body.stops[0].id, stopId);
    });
  }
});
