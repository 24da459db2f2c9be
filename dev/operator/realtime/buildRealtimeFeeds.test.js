import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBearingDegrees, getDistanceMetres } from '@waslet/core/geo/distance.js';
import { measureLine, projectOntoLine } from '@waslet/core/geo/line.js';
import { buildNetwork } from '../network/buildNetwork.js';
import { decodeFeed } from '../testing/decodeFeed.js';
import { createGridTown } from '../testing/gridTown.js';
import { buildRealtimeFeeds } from './buildRealtimeFeeds.js';

const network = buildNetwork(createGridTown());
const NOON_SECONDS = Date.parse('2027-01-13T12:00:00+01:00') / 1000;
const DAYTIME_SAMPLE_SECONDS = Array.from({ length: 48 }, (value, index) => NOON_SECONDS + (index - 20) * 900);

const readEntities = (kind, nowSeconds) => decodeFeed(buildRealtimeFeeds(network, nowSeconds * 1000)[kind]).entity;
const readTripUpdates = (nowSeconds) => readEntities('tripUpdates', nowSeconds).map(({ tripUpdate }) => tripUpdate);
const readVehicles = (nowSeconds) => readEntities('vehicles', nowSeconds).map(({ vehicle }) => vehicle);
const readAlerts = (nowSeconds) => readEntities('alerts', nowSeconds).map(({ alert }) => alert);
const findVehicle = (tripId, nowSeconds) => readVehicles(nowSeconds).find(({ trip }) => trip.tripId === tripId);
const findPattern = (tripId) => network.patterns.find(({ trips }) => trips.some(({ id }) => id === tripId));
const getPoint = ({ position }) => ({ lat: position.latitude, lon: position.longitude });

test('the same instant gives the same bytes', () => {
  assert.deepEqual(buildRealtimeFeeds(network, NOON_SECONDS * 1000), buildRealtimeFeeds(network, NOON_SECONDS * 1000));
});

test('a vehicle is at each stop at the time predicted for it', () => {
  const predictions = readTripUpdates(NOON_SECONDS).flatMap(({ trip, stopTimeUpdate }) =>
    stopTimeUpdate.filter(({ departure }) => departure).map((update) => ({ ...update, tripId: trip.tripId })),
  );
  assert.ok(predictions.length > 50);
  for (const { tripId, stopId, departure } of predictions) {
    const stop = network.stops.find(({ id }) => id === stopId);
    assert.ok(getDistanceMetres(getPoint(findVehicle(tripId, departure.time)), stop) < 25, `${tripId} at ${stopId}`);
  }
});

test('every vehicle is on the shape of its trip', () => {
  const vehicles = DAYTIME_SAMPLE_SECONDS.flatMap(readVehicles);
  assert.ok(vehicles.length > 100);
  for (const vehicle of vehicles) {
    const line = measureLine(findPattern(vehicle.trip.tripId).points);
    assert.ok(projectOntoLine(line, getPoint(vehicle)).distanceMetres < 1, vehicle.trip.tripId);
  }
});

test('the bearing of a vehicle is its direction of travel', () => {
  const isOnStraightStreet = ({ currentStopSequence }) => currentStopSequence >= 3 && currentStopSequence <= 6;
  const vehicles = readVehicles(NOON_SECONDS).filter(
    (vehicle) => vehicle.currentStatus === 'IN_TRANSIT_TO' && isOnStraightStreet(vehicle),
  );
  assert.ok(vehicles.length > 0);
  for (const vehicle of vehicles) {
    const nextPoint = getPoint(findVehicle(vehicle.trip.tripId, NOON_SECONDS + 2));
    assert.ok(Math.abs(getBearingDegrees(getPoint(vehicle), nextPoint) - vehicle.position.bearing) < 5);
  }
});

test('a vehicle waits at its first stop before its trip starts', () => {
  const { trip } = readTripUpdates(NOON_SECONDS).find(
    ({ stopTimeUpdate: [first] }) => first?.stopSequence === 1 && first.departure.time > NOON_SECONDS + 120,
  );
  const { currentStatus, currentStopSequence } = findVehicle(trip.tripId, NOON_SECONDS);
  assert.deepEqual([currentStatus, currentStopSequence], ['STOPPED_AT', 1]);
});

test('a day has early, punctual and late calls', () => {
  const updates = DAYTIME_SAMPLE_SECONDS.flatMap(readTripUpdates).flatMap(({ stopTimeUpdate }) => stopTimeUpdate);
  const delaysSeconds = updates.filter(({ departure }) => departure).map(({ departure }) => departure.delay);
  assert.ok(delaysSeconds.some((seconds) => seconds < -60));
  assert.ok(delaysSeconds.some((seconds) => seconds > 180));
  assert.ok(delaysSeconds.filter((seconds) => Math.abs(seconds) <= 60).length > delaysSeconds.length / 2);
});

test('a few trips a day are cancelled, and those have no vehicle', () => {
  const trips = DAYTIME_SAMPLE_SECONDS.flatMap(readTripUpdates).map(({ trip }) => trip);
  const cancelledTrips = trips.filter(({ scheduleRelationship }) => scheduleRelationship === 'CANCELED');
  const trackedTripIds = new Set(DAYTIME_SAMPLE_SECONDS.flatMap(readVehicles).map(({ trip }) => trip.tripId));
  assert.ok(cancelledTrips.length > 0 && cancelledTrips.length < trips.length / 10);
  assert.ok(cancelledTrips.every(({ tripId }) => !trackedTripIds.has(tripId)));
});

test('most but not all trips are tracked', () => {
  const isMidday = ({ serviceId, startSeconds }) => serviceId === 'weekday' && Math.abs(startSeconds / 3600 - 13) < 4;
  const trips = network.patterns.flatMap((pattern) => pattern.trips).filter(isMidday);
  const reportedTripIds = new Set(DAYTIME_SAMPLE_SECONDS.flatMap(readTripUpdates).map(({ trip }) => trip.tripId));
  const reportedFraction = trips.filter(({ id }) => reportedTripIds.has(id)).length / trips.length;
  assert.ok(reportedFraction > 0.85 && reportedFraction < 1, `reportedFraction is ${reportedFraction}`);
});

test('some vehicles are crowded and some are full', () => {
  const statuses = new Set(DAYTIME_SAMPLE_SECONDS.flatMap(readVehicles).map(({ occupancyStatus }) => occupancyStatus));
  assert.ok(statuses.has('STANDING_ROOM_ONLY') && statuses.has('FULL'));
});

test('alerts of each severity are active at any date and hour', () => {
  for (const instant of ['2019-06-01T00:00:00+02:00', '2027-03-28T03:00:00+02:00', '2041-12-31T23:59:59+01:00']) {
    const nowSeconds = Date.parse(instant) / 1000;
    const isActive = ({ activePeriod: [{ start, end = Infinity }] }) => start <= nowSeconds && nowSeconds < end;
    const severities = readAlerts(nowSeconds)
      .filter(isActive)
      .map(({ severityLevel }) => severityLevel);
    assert.deepEqual(new Set(severities), new Set(['INFO', 'WARNING', 'SEVERE']), instant);
  }
});

test('standing alerts are in English and Maltese', () => {
  const texts = readAlerts(NOON_SECONDS).flatMap(({ headerText, descriptionText }) => [headerText, descriptionText]);
  const languageLists = texts.map(({ translation }) => translation.map(({ language }) => language).join());
  assert.deepEqual(new Set(languageLists), new Set(['en,mt']));
});

test('every trip skips the stop that an alert closes', () => {
  const [{ stopId }] = readAlerts(NOON_SECONDS).find(({ effect }) => effect === 'NO_SERVICE').informedEntity;
  const updates = readTripUpdates(NOON_SECONDS).flatMap(({ stopTimeUpdate }) => stopTimeUpdate);
  const relationships = updates
    .filter((update) => update.stopId === stopId)
    .map((update) => update.scheduleRelationship);
  assert.deepEqual(new Set(relationships), new Set(['SKIPPED']));
});

test('the alert of the closed stop has an impact period that has begun and has no end', () => {
  const [{ start, end }] = readAlerts(NOON_SECONDS).find(({ effect }) => effect === 'NO_SERVICE').impactPeriod;
  assert.deepEqual([start < NOON_SECONDS, end], [true, undefined]);
});
