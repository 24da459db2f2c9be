import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBounds } from '@waslet/core/geo/bounds.js';
import { polygonContains } from 'd3-polygon';
import { convertToPosition } from '../osm/geometry.js';
import { createOsmFixture, createSquare, getFixturePoint, parseLine } from '../testing/osmFixture.js';
import { assembleCoast } from './coast.js';

const BOUNDS = getBounds(createSquare([0, 0], 100).map(getFixturePoint));

/** The ground that the map draws at each of the `probes`, given coastline ways with the land on their left. */
function probeGround(coastlines, probes) {
  const { osm, addWay } = createOsmFixture();
  for (const line of coastlines) addWay(parseLine(line), { natural: 'coastline' });
  const { seaRings, islandRings, isSurroundedBySea } = assembleCoast(osm, BOUNDS);
  return parseLine(probes).map((coordinates) => {
    const containsProbe = (ring) => polygonContains(ring, convertToPosition(getFixturePoint(coordinates)));
    if (islandRings.some(containsProbe)) return 'land';
    return isSurroundedBySea || seaRings.some(containsProbe) ? 'sea' : 'land';
  });
}

test('an extract with no coastline is all land', () => {
  assert.deepEqual(probeGround([], '0,0'), ['land']);
});

test('an island is assembled from ways in any order', () => {
  const coastlines = ['50,50 -50,50', '-50,-50 50,-50 50,50', '-50,50 -50,-50'];
  assert.deepEqual(probeGround(coastlines, '0,0 80,80'), ['land', 'sea']);
});

const CUT_COASTS = {
  north: { coastline: '150,0 -150,0', expected: ['land', 'land', 'sea', 'sea'] },
  south: { coastline: '-150,0 150,0', expected: ['sea', 'sea', 'land', 'land'] },
  east: { coastline: '0,-150 0,150', expected: ['land', 'sea', 'sea', 'land'] },
  west: { coastline: '0,150 0,-150', expected: ['sea', 'land', 'land', 'sea'] },
};

for (const [side, { coastline, expected }] of Object.entries(CUT_COASTS)) {
  test(`a coast cut by the bounds closes around a sea to the ${side}`, () => {
    assert.deepEqual(probeGround([coastline], '-90,-90 90,-90 90,90 -90,90'), expected);
  });
}

test('a coast that ends inside the bounds is extended to them', () => {
  assert.deepEqual(probeGround(['-80,0 80,0'], '95,-10 95,10'), ['sea', 'land']);
});

test('a strait lies between two cut coasts', () => {
  assert.deepEqual(probeGround(['-150,20 150,20', '150,-20 -150,-20'], '0,60 0,0 0,-60'), ['land', 'sea', 'land']);
});

test('a peninsula that enters and leaves by one edge has sea around it', () => {
  assert.deepEqual(probeGround(['20,-150 20,0 -20,0 -20,-150'], '0,-50 -90,-90 90,90'), ['land', 'sea', 'sea']);
});

test('an island off a cut coast is land', () => {
  assert.deepEqual(probeGround(['-150,50 150,50', '-9,-9 9,-9 9,9 -9,9 -9,-9'], '0,0 0,30 0,70'), [
    'land',
    'sea',
    'land',
  ]);
});
