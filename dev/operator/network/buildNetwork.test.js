import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { measureLine } from '@waslet/core/geo/line.js';
import {
  addBusRoute,
  addFerry,
  addNode,
  addStop,
  BLOCK_METRES,
  createGrid,
  createGridTown,
  getGridPoint,
  listWayIds,
} from '../testing/gridTown.js';
import { buildNetwork } from './buildNetwork.js';

const ROUTE_TAGS = { ref: '1', from: 'West', to: 'East' };
const SOUTH_WEST = [0, 0];
const NORTH_WEST = [0, 2];
const NORTH_EAST = [4, 2];
const SOUTH_EAST = [4, 0];
const NORTHERN_DETOUR = [SOUTH_WEST, NORTH_WEST, NORTH_EAST, SOUTH_EAST];

const getLengthBlocks = ({ points }) => Math.round(measureLine(points).lengthMetres / BLOCK_METRES);

function isOnShape({ points }, position) {
  return points.some((point) => getDistanceMetres(point, getGridPoint(position)) < 1);
}

/** Builds the pattern of a two-stop route on NORTHERN_DETOUR, after `editWayIds` has changed its way members. */
function buildDetourPattern(editWayIds) {
  const osm = createGrid();
  const stopIds = [addStop(osm, SOUTH_WEST, 'West'), addStop(osm, SOUTH_EAST, 'East')];
  addBusRoute(osm, ROUTE_TAGS, stopIds, editWayIds(listWayIds(osm, NORTHERN_DETOUR)));
  return buildNetwork(osm).patterns[0];
}

/** Builds the network of one route along the southern street. `stops` lists `[position, name, tags]`. */
function buildStraightNetwork(stops) {
  const osm = createGrid();
  const stopIds = stops.map((stop) => addStop(osm, ...stop));
  addBusRoute(osm, ROUTE_TAGS, stopIds, listWayIds(osm, [SOUTH_WEST, SOUTH_EAST]));
  return buildNetwork(osm);
}

describe('shapes', () => {
  test('follow the ways of the relation instead of a shorter road', () => {
    const pattern = buildDetourPattern((wayIds) => wayIds);
    assert.equal(getLengthBlocks(pattern), 8);
    assert.ok(isOnShape(pattern, NORTH_WEST) && isOnShape(pattern, NORTH_EAST));
  });

  test('do not depend on the order of the way members', () => {
    const shuffled = buildDetourPattern((wayIds) => [5, 0, 7, 2, 4, 1, 6, 3].map((index) => wayIds[index]));
    assert.deepEqual(shuffled.points, buildDetourPattern((wayIds) => wayIds).points);
  });

  test('close a gap at a corner along roads instead of diagonally', () => {
    const pattern = buildDetourPattern((wayIds) => wayIds.toSpliced(1, 2));
    assert.equal(getLengthBlocks(pattern), 8);
  });

  test('keep the length that the stop offsets assume when the bus turns back between junctions', () => {
    const [pattern] = buildStraightNetwork([
      [SOUTH_WEST, 'West'],
      [[3.5, 0], 'Turn'],
      [[2, 0], 'Middle'],
    ]).patterns;
    assert.equal(getLengthBlocks(pattern), 5);
    assert.ok(Math.abs(measureLine(pattern.points).lengthMetres - pattern.stopOffsetsMetres.at(-1)) < 0.1);
  });

  test('ignore way members that are missing from the extract', () => {
    assert.equal(getLengthBlocks(buildDetourPattern((wayIds) => [...wayIds, 999_999])), 8);
  });
});

describe('stops', () => {
  test('are named without a town prefix', () => {
    const { stops } = buildStraightNetwork([
      [SOUTH_WEST, 'Il-Mosta - Rotunda'],
      [SOUTH_EAST, 'Il-Pjazza'],
    ]);
    assert.deepEqual(
      stops.map(({ name }) => name),
      ['Rotunda', 'Il-Pjazza'],
    );
  });

  test('are left out when no road reaches them', () => {
    const { stops } = buildStraightNetwork([
      [SOUTH_WEST, 'West'],
      [[2, -5], 'Offshore'],
      [SOUTH_EAST, 'East'],
    ]);
    assert.deepEqual(
      stops.map(({ name }) => name),
      ['West', 'East'],
    );
  });

  test('keep their mapped code, and get a new one when it is a duplicate', () => {
    const tags = { ref: '42' };
    const { stops } = buildStraightNetwork([
      [SOUTH_WEST, 'West', tags],
      [SOUTH_EAST, 'East', tags],
    ]);
    assert.equal(stops[0].code, '42');
    assert.match(stops[1].code, /^\d{4}$/);
  });

  test('with bay names are grouped into a station', () => {
    const network = buildStraightNetwork([
      [SOUTH_WEST, 'Centre A1'],
      [[0.5, 0], 'Bay B2'],
      [SOUTH_EAST, 'East'],
    ]);
    const [station] = network.stations;
    const bays = network.stops.filter(({ stationId }) => stationId === station.id);
    assert.equal(station.name, 'Centre');
    assert.deepEqual(
      bays.map(({ name, platformCode }) => `${name}: ${platformCode}`),
      ['Centre A1: A1', 'Centre B2: B2'],
    );
  });
});

describe('routes', () => {
  test('have an outbound and an inbound direction with their own headsigns', () => {
    const patterns = buildNetwork(createGridTown()).patterns.filter(({ routeId }) => routeId === '2');
    assert.deepEqual(
      patterns.map(({ directionId, headsign }) => `${directionId}: ${headsign}`),
      ['0: Village 2', '1: Centre'],
    );
  });

  test('that are circular change their headsign at the far end', () => {
    const osm = createGrid();
    addNode(osm, NORTH_EAST, { place: 'village', name: 'Hilltop' });
    const terminusId = addStop(osm, SOUTH_WEST, 'Terminus');
    const stopIds = [terminusId, addStop(osm, NORTH_WEST, 'School'), addStop(osm, NORTH_EAST, 'Square'), terminusId];
    addBusRoute(
      osm,
      { ref: '1', from: 'West', to: 'West' },
      stopIds,
      listWayIds(osm, [...NORTHERN_DETOUR, SOUTH_WEST]),
    );

    const [pattern] = buildNetwork(osm).patterns;

    assert.equal(pattern.headsign, 'Hilltop');
    assert.deepEqual(pattern.turnaround, { callIndex: 2, headsign: 'West' });
  });

  test('include a public ferry, but no pleasure boat and no ship that leaves the region', () => {
    const osm = createGridTown();
    const quay = [0, -1];
    addFerry(osm, [quay, [17, 4]], { name: 'Sightseeing', ferry: 'tourist' });
    addFerry(osm, [quay, [8, -4], quay], { name: 'Round trip' });
    addFerry(osm, [quay, [0, -400]], { name: 'Abroad' });

    const ferries = buildNetwork(osm).routes.filter(({ kind }) => kind === 'ferry');

    assert.deepEqual(
      ferries.map(({ longName }) => longName),
      ['Centre – Village 1'],
    );
  });
});

test('an extract without bus routes is refused', () => {
  assert.throws(() => buildNetwork(createGrid()), /no usable bus route relations/);
});
