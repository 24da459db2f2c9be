import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importFeed } from '@waslet/core/gtfs/importFeed.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';
import { buildNetwork } from '../network/buildNetwork.js';
import { scaleNetwork } from '../network/scaleNetwork.js';
import { createGridTown } from '../testing/gridTown.js';
import { buildGtfsZip } from './buildGtfsZip.js';

const network = buildNetwork(createGridTown());

test('every trip imports without an issue', () => {
  const { report } = importFeed(buildGtfsZip(network));
  assert.deepEqual(report.issues, []);
  assert.equal(report.tripCount, network.patterns.flatMap(({ trips }) => trips).length);
});

test('a stop name with a comma and quotes survives the round trip', () => {
  const name = 'Ta’ "Ġorġ", Upper';
  const [firstStop, ...otherStops] = network.stops;
  const zipBytes = buildGtfsZip({ ...network, stops: [{ ...firstStop, name }, ...otherStops] });
  const { stops } = loadTimetable(importFeed(zipBytes).bytes);
  assert.equal(stops.names[stops.indexById.get(firstStop.id)], name);
});

test('a network scaled by three imports with three times the stop times', () => {
  const original = importFeed(buildGtfsZip(network)).report;
  const scaled = importFeed(buildGtfsZip(scaleNetwork(network, 3))).report;
  assert.deepEqual(scaled.issues, []);
  assert.equal(scaled.stopTimeCount, 3 * original.stopTimeCount);
});
