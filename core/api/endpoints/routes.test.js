import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClosure } from '../../testing/contextBuilder.js';
import { getTestPoint, TEST_DATE } from '../../testing/feedBuilder.js';
import { createAlert, createVehicle } from '../../testing/realtimeBuilder.js';
import { getAlertPath, getPlacePath, getRoutePath, getRoutesPath, getRunPath, getVehiclesPath } from '../paths.js';
import { createTestApi, formatRefusal, listIds, NOW_MS } from '../testing/apiFixture.js';

const requestPath = createTestApi({
  stops: { nearB: 2200 },
  trips: {
    loop: 'A 08:50 > B 09:00 > nearB 09:02 > A 09:10',
    later: 'A 09:00 > B 09:10 > nearB 09:12 > A 09:20',
    inbound: { route: 'r10', calls: 'C 09:00 > nearB 09:10' },
    outbound: { route: 'r2', calls: 'B 09:00 > D 09:10' },
  },
  places: [
    { kind: 'town', name: 'Rabat', east: 2010 },
    { kind: 'landmark', name: 'Domus Romana', east: 2050 },
  ],
  entities: [
    createVehicle('bus1', 'loop', getTestPoint(1000), NOW_MS),
    createVehicle('bus2', 'later', getTestPoint(0), NOW_MS),
    createAlert('works', [{ routeId: 'r1', stopId: 'B' }]),
    createAlert('ended', [{ routeId: 'r1' }], { activePeriod: [{ end: NOW_MS / 1000 - 1 }] }),
  ],
});

describe('routes', () => {
  test('all routes are listed in natural order', () => {
    assert.deepEqual(listIds(requestPath(getRoutesPath()).body.routes), ['r1', 'r2', 'r10']);
  });

  test('a route has one record for each of its stops', () => {
    assert.deepEqual(listIds(requestPath(getRoutePath('r1')).body.stops), ['A', 'B', 'nearB']);
  });

  test('a route has its active alerts', () => {
    assert.deepEqual(listIds(requestPath(getRoutePath('r1')).body.alerts), ['works']);
  });

  test('vehicles come with one summary of each of their routes', () => {
    assert.deepEqual(listIds(requestPath(getVehiclesPath({ stopId: 'B' })).body.routes), ['r1']);
  });
});

describe('runs', () => {
  test('a run has its own vehicle, not another of its route', () => {
    assert.equal(requestPath(getRunPath({ tripId: 'later', serviceDate: TEST_DATE })).body.vehicle.id, 'bus2');
  });

  test('a trip is not found on a date on which it does not run', () => {
    const response = requestPath(getRunPath({ tripId: 'loop', serviceDate: '2026-03-11' }));
    assert.equal(formatRefusal(response), '404 run_not_found');
  });
});

describe('alerts by id', () => {
  test('an alert comes with its routes and stops', () => {
    const { routes, stops } = requestPath(getAlertPath('works')).body;
    assert.deepEqual([listIds(routes), listIds(stops)], [['r1'], ['B']]);
  });

  test('an alert that has ended is not found', () => {
    assert.equal(formatRefusal(requestPath(getAlertPath('ended'))), '404 alert_not_found');
  });
});

describe('place', () => {
  const requestPlace = (eastMetres) => requestPath(getPlacePath(getTestPoint(eastMetres))).body;
  const listDropOffs = ({ reachingRoutes }) => reachingRoutes.map(({ route, stop }) => `${route.id} ${stop.id}`);

  test('lists each route at its nearest drop-off stop, and no route that only starts there', () => {
    assert.deepEqual(listDropOffs(requestPlace(2010)), ['r1 B', 'r10 nearB']);
  });

  test('passes over a closed stop', () => {
    const requestWithClosure = createTestApi({
      stops: { nearB: 2200 },
      trips: { t1: 'A 09:00 > B 09:10 > nearB 09:12' },
      entities: [createClosure({ stopId: 'B' }, '08:00')],
    });
    assert.deepEqual(listDropOffs(requestWithClosure(getPlacePath(getTestPoint(2010))).body), ['r1 nearB']);
  });

  test('widens the walk when no route is near', () => {
    assert.deepEqual(listDropOffs(requestPlace(7200)), ['r2 D']);
  });

  test('names a pin after the nearest place other than its town', () => {
    const { name, locality } = requestPlace(2010).place;
    assert.deepEqual([name, locality], ['Domus Romana', 'Rabat']);
  });

  test('leaves a pin far from every place unnamed', () => {
    assert.equal(requestPlace(7200).place.name, null);
  });
});
