import assert from 'node:assert/strict';
import { test } from 'node:test';
import { METRES_PER_DEGREE } from './distance.js';
import { getPointAlongLine, measureLine, projectOntoLine, sliceLine } from './line.js';

const createPoint = (eastMetres, northMetres) => ({
  lat: northMetres / METRES_PER_DEGREE,
  lon: eastMetres / METRES_PER_DEGREE,
});

// 1,000 m north, 20 m east, then 1,000 m back south.
const loop = measureLine([createPoint(0, 0), createPoint(0, 1000), createPoint(20, 1000), createPoint(20, 0)]);

test('measureLine sums the segment lengths', () => {
  assert.equal(Math.round(loop.lengthMetres), 2020);
});

test('getPointAlongLine returns the bearing of the segment at the offset', () => {
  const bearings = [500, 1010, 1500].map((offsetMetres) => Math.round(getPointAlongLine(loop, offsetMetres).bearing));
  assert.deepEqual(bearings, [0, 90, 180]);
});

test('getPointAlongLine clamps an offset past the end', () => {
  const { lat, lon } = getPointAlongLine(loop, 9999);
  assert.deepEqual({ lat, lon }, createPoint(20, 0));
});

test('projectOntoLine finds the nearest position', () => {
  const { offsetMetres, distanceMetres } = projectOntoLine(loop, createPoint(5, 300));
  assert.deepEqual([Math.round(offsetMetres), Math.round(distanceMetres)], [300, 5]);
});

test('projectOntoLine with minOffsetMetres finds the second pass of a loop', () => {
  assert.equal(Math.round(projectOntoLine(loop, createPoint(5, 300), 600).offsetMetres), 1720);
});

test('sliceLine keeps the vertices between its offsets', () => {
  assert.equal(Math.round(measureLine(sliceLine(loop, 900, 1120)).lengthMetres), 220);
});
