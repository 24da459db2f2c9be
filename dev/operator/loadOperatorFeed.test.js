import assert from 'node:assert/strict';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { operator } from '../../src/config/operator.js';
import { loadOperatorFeed } from './loadOperatorFeed.js';
import { createScenario } from './realtime/scenario.js';
import { listStandingAlerts } from './realtime/standingAlerts.js';
import { listVehicleEntities } from './realtime/vehicles.js';

const SAMPLE_INTERVAL_SECONDS = 20 * 60;
const PERIOD_STARTS = {
  'from Friday to Saturday': '2027-01-15T12:00:00Z',
  'when summer time starts': '2027-03-27T12:00:00Z',
  'when summer time ends': '2027-10-30T12:00:00Z',
};

function isWaitingInCapital({ vehicle: { position, currentStopSequence } }) {
  const point = { lat: position.latitude, lon: position.longitude };
  return currentStopSequence === 1 && getDistanceMetres(point, operator.capital) < 1000;
}

function defineRegionTests(getOsmPath) {
  let feed;
  before(async () => {
    feed = await loadOperatorFeed(getOsmPath());
  });

  test('the feed imports without an issue', () => {
    const { report } = importFeed(feed.zipBytes);
    assert.deepEqual(report.issues, []);
    assert.ok(report.stopCount >= 600 && report.routeCount >= 30);
  });

  test('the ferries are the Gozo ferry and the two harbour ferries', () => {
    assert.equal(feed.network.routes.filter(({ kind }) => kind === 'ferry').length, 3);
  });

  test('an alert concerns a stop within 1 km of the capital', () => {
    const stopIds = listStandingAlerts(feed.network, 0).flatMap((alert) => alert.stopIds);
    const stops = feed.network.stops.filter(({ id }) => stopIds.includes(id));
    assert.ok(stops.some((stop) => getDistanceMetres(stop, operator.capital) < 1000));
  });

  for (const [description, start] of Object.entries(PERIOD_STARTS)) {
    test(`the capital has a live departure for 24 hours ${description}`, () => {
      for (let seconds = 0; seconds < 24 * 3600; seconds += SAMPLE_INTERVAL_SECONDS) {
        const nowSeconds = Date.parse(start) / 1000 + seconds;
        const entities = listVehicleEntities(feed.network, createScenario(), nowSeconds);
        assert.ok(entities.some(isWaitingInCapital), new Date(nowSeconds * 1000).toISOString());
      }
    });
  }
}

describe('the sample region', () => defineRegionTests(() => null));

describe('real Malta', { skip: !process.env.REAL_DATA && 'REAL_DATA is not set' }, () =>
  defineRegionTests(() => path.resolve(process.env.REAL_DATA, 'malta/malta.osm.pbf')),
);
