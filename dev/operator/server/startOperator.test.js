import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach, describe, mock, test } from 'node:test';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { createDevClock } from '../../clock.js';
import { createOperatorClient } from '../client.js';
import { buildGtfsZip } from '../gtfs/buildGtfsZip.js';
import { buildNetwork } from '../network/buildNetwork.js';
import { decodeFeed } from '../testing/decodeFeed.js';
import { createGridTown } from '../testing/gridTown.js';
import { SIMULATED_FEEDS } from './feeds.js';
import { startOperator } from './startOperator.js';

const NOON_MS = Date.parse('2027-01-13T12:00:00+01:00');
const NOON_SECONDS = NOON_MS / 1000;

const network = buildNetwork(createGridTown());
const zipBytes = buildGtfsZip(network);
const [pattern] = network.patterns;
const findTripAfter = (hour) => pattern.trips.find(({ startSeconds }) => startSeconds > hour * 3600);
const tripId = findTripAfter(12).id;
const stopId = pattern.stopIds[2];

const stateDirectory = mkdtempSync(path.join(tmpdir(), 'waslet-operator-'));
const clock = createDevClock(path.join(stateDirectory, 'clock.json'));
const isStackReady = mock.fn(() => false);
const onStateChange = mock.fn();
const server = await startOperator({
  port: 0,
  operatorFeed: { network, zipBytes },
  feeds: SIMULATED_FEEDS,
  clock,
  heldAtMs: NOON_MS,
  isStackReady,
  onStateChange,
});
const client = createOperatorClient(server.url);

const fetchPath = (urlPath, options) => fetch(`${server.url}${urlPath}`, options);
const fetchBytes = async (urlPath) => new Uint8Array(await (await fetchPath(urlPath)).arrayBuffer());
const fetchFeed = async (name) => decodeFeed(await fetchBytes(`/realtime/${name}.pb`));
const fetchAlerts = async () => (await fetchFeed('alerts')).entity;

async function fetchTripUpdate(id = tripId) {
  return (await fetchFeed('trip-updates')).entity.find(({ tripUpdate }) => tripUpdate.trip.tripId === id)?.tripUpdate;
}

async function fetchVehicle() {
  return (await fetchFeed('vehicles')).entity.find(({ vehicle }) => vehicle.trip.tripId === tripId)?.vehicle;
}

beforeEach(async () => {
  await client.reset();
  await client.setDisruptions({ isEnabled: false });
});

after(() => {
  server.stop();
  rmSync(stateDirectory, { recursive: true });
});

describe('trip commands', () => {
  test('setDisruptions(false) makes every call punctual', async () => {
    const updates = (await fetchFeed('trip-updates')).entity.flatMap(({ tripUpdate }) => tripUpdate.stopTimeUpdate);
    assert.deepEqual(new Set(updates.map(({ departure }) => departure.delay)), new Set([0]));
  });

  test('delayTrip delays every call', async () => {
    const listTimes = ({ stopTimeUpdate }) => stopTimeUpdate.map(({ departure }) => departure.time);
    const expectedTimes = listTimes(await fetchTripUpdate()).map((time) => time + 420);
    await client.delayTrip({ tripId, delaySeconds: 420 });
    assert.deepEqual(listTimes(await fetchTripUpdate()), expectedTimes);
  });

  test('delayTrip reports a trip that starts hours later', async () => {
    const laterTripId = findTripAfter(15).id;
    assert.equal(await fetchTripUpdate(laterTripId), undefined);
    await client.delayTrip({ tripId: laterTripId, delaySeconds: 60 });
    assert.equal((await fetchTripUpdate(laterTripId)).stopTimeUpdate[0].departure.delay, 60);
  });

  test('cancelTrip cancels the trip and removes its vehicle', async () => {
    await client.cancelTrip({ tripId });
    assert.equal((await fetchTripUpdate()).trip.scheduleRelationship, 'CANCELED');
    assert.equal(await fetchVehicle(), undefined);
  });

  test('silenceTrip removes the trip from both feeds', async () => {
    await client.silenceTrip({ tripId });
    assert.deepEqual([await fetchTripUpdate(), await fetchVehicle()], [undefined, undefined]);
  });

  test('skipStop skips only that stop', async () => {
    await client.skipStop({ tripId, stopId });
    const { stopTimeUpdate } = await fetchTripUpdate();
    const skippedUpdates = stopTimeUpdate.filter(({ scheduleRelationship }) => scheduleRelationship === 'SKIPPED');
    assert.deepEqual(
      skippedUpdates.map((update) => update.stopId),
      [stopId],
    );
  });

  test('setOccupancy sets the occupancy status', async () => {
    await client.setOccupancy({ tripId, occupancy: 'FULL' });
    assert.equal((await fetchVehicle()).occupancyStatus, 'FULL');
  });

  test('ageVehicle backdates the vehicle timestamp', async () => {
    await client.ageVehicle({ tripId, ageSeconds: 180 });
    assert.equal((await fetchVehicle()).timestamp, NOON_SECONDS - 180);
  });

  test('an unknown trip id is refused by name', async () => {
    await assert.rejects(client.cancelTrip({ tripId: '__proto__' }), /status 400.*no id "__proto__"/);
  });
});

describe('alert commands', () => {
  test('publishAlert adds an alert with its selectors', async () => {
    await client.publishAlert({ id: 'storm', title: 'Storm', severity: 'severe', routeIds: ['1'], stopIds: [stopId] });
    const [{ id, alert }] = await fetchAlerts();
    assert.deepEqual([id, alert.severityLevel, alert.headerText.translation[0].text], ['storm', 'SEVERE', 'Storm']);
    assert.deepEqual(alert.informedEntity, [{ routeId: '1' }, { stopId }]);
  });

  test('publishAlert with closesStops has an impact period from now', async () => {
    await client.publishAlert({ id: 'closed', title: 'Closed', stopIds: [stopId], closesStops: true });
    const [{ alert }] = await fetchAlerts();
    assert.deepEqual([alert.effect, alert.impactPeriod], ['NO_SERVICE', [{ start: NOON_SECONDS }]]);
  });

  test('a trip does not skip a stop before its closure starts', async () => {
    const startsAtMs = NOON_MS + 6 * 3_600_000;
    await client.publishAlert({ id: 'closed', title: 'Closed', stopIds: [stopId], closesStops: true, startsAtMs });
    const { stopTimeUpdate } = await fetchTripUpdate();
    assert.notEqual(stopTimeUpdate.find((update) => update.stopId === stopId).scheduleRelationship, 'SKIPPED');
  });

  test('endAlert removes a standing alert', async () => {
    await client.setDisruptions({ isEnabled: true });
    const [firstAlert, ...otherAlerts] = await fetchAlerts();
    await client.endAlert({ id: firstAlert.id });
    assert.deepEqual(await fetchAlerts(), otherAlerts);
  });
});

describe('setOutage', () => {
  test('error fails only the named feeds', async () => {
    await client.setOutage({ mode: 'error', feeds: ['vehicles'] });
    assert.equal((await fetchPath('/realtime/vehicles.pb')).status, 500);
    assert.equal((await fetchPath('/realtime/alerts.pb')).status, 200);
  });

  test('hang never responds', async () => {
    await client.setOutage({ mode: 'hang' });
    await assert.rejects(fetchPath('/gtfs.zip', { signal: AbortSignal.timeout(200) }), { name: 'TimeoutError' });
  });

  test('garbage responds with a body that does not decode', async () => {
    await client.setOutage({ mode: 'garbage' });
    const bytes = await fetchBytes('/realtime/alerts.pb');
    assert.throws(() => decodeFeed(bytes));
  });

  test('truncated responds with half of the file', async () => {
    await client.setOutage({ mode: 'truncated' });
    assert.equal((await fetchBytes('/gtfs.zip')).length, Math.floor(zipBytes.length / 2));
  });

  test('null ends the outage', async () => {
    await client.setOutage({ mode: 'error' });
    await client.setOutage({ mode: null });
    assert.equal((await fetchPath('/gtfs.zip')).status, 200);
  });
});

describe('timetable commands', () => {
  test('renumberStop changes the id and keeps the code', async () => {
    await client.renumberStop({ stopId, newStopId: 'renumbered' });
    const { bytes, report } = importFeed(await fetchBytes('/gtfs.zip'));
    const { indexById, codes } = loadTimetable(bytes).stops;
    assert.deepEqual([indexById.has(stopId), codes[indexById.get('renumbered')], report.issues], [false, stopId, []]);
  });

  test('removeStop removes the stop and drops no trip', async () => {
    await client.removeStop({ stopId });
    const { bytes, report } = importFeed(await fetchBytes('/gtfs.zip'));
    assert.equal(loadTimetable(bytes).stops.indexById.has(stopId), false);
    assert.equal(report.tripCount, importFeed(zipBytes).report.tripCount);
  });
});

describe('time commands', () => {
  test('setClock sets the time of the feeds', async () => {
    await client.setClock({ nowMs: NOON_MS + 60_000, isHeld: true });
    assert.equal((await fetchFeed('vehicles')).header.timestamp, NOON_SECONDS + 60);
  });

  test('freezeFeeds keeps the feeds at a past instant while the clock advances', async () => {
    await client.freezeFeeds({ ageSeconds: 30 });
    await client.setClock({ nowMs: NOON_MS + 600_000 });
    assert.equal((await fetchFeed('trip-updates')).header.timestamp, NOON_SECONDS - 30);
  });
});

test('reset restores the initial clock and state', async () => {
  await client.setClock({ nowMs: 0 });
  await client.setOutage({ mode: 'error' });
  await client.reset();
  assert.equal(clock.getTimeMs(), NOON_MS);
  assert.equal((await fetchAlerts()).length, 4);
});

test('a command calls onStateChange', async () => {
  onStateChange.mock.resetCalls();
  await client.cancelTrip({ tripId });
  assert.equal(onStateChange.mock.callCount(), 1);
});

test('/control/ready responds with 503 until the stack is ready', async () => {
  assert.equal((await fetchPath('/control/ready')).status, 503);
  isStackReady.mock.mockImplementation(() => true);
  assert.equal((await fetchPath('/control/ready')).status, 200);
});
