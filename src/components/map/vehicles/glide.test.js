import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { CORNER_LINE, createVehicle, getOffsetPoint } from '../testing/vehicleFixtures';
import { continueGlide, createFinishedGlide, getGlidePose } from './glide';

function startGlide(firstReport, secondReport, line = CORNER_LINE) {
  return continueGlide(createFinishedGlide(firstReport, line), secondReport, line, 0);
}

test('follows the line around a corner instead of cutting it', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(200, 10));
  expect(getDistanceMetres(getGlidePose(glide, 5000), getOffsetPoint(100, 0))).toBeLessThan(0.5);
});

test('takes its bearing from the line, not from the report', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(200, 10, { bearing: 222 }));
  expect([2500, 7500].map((timeMs) => Math.round(getGlidePose(glide, timeMs).bearing))).toEqual([90, 0]);
});

test('never passes the reported position', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(200, 10));
  expect(getGlidePose(glide, 60_000).offsetMetres).toBe(200);
});

test('continues from the drawn position when a report arrives mid-glide', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(200, 10));
  const nextGlide = continueGlide(glide, createVehicle(300, 20), CORNER_LINE, 5000);
  expect(getGlidePose(nextGlide, 5000).offsetMetres).toBe(100);
});

test('is not restarted by a repeated report', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(200, 10));
  const nextGlide = continueGlide(glide, createVehicle(200, 10), CORNER_LINE, 5000);
  expect(getGlidePose(nextGlide, 7500).offsetMetres).toBe(150);
});

test('does not reverse on GPS noise', () => {
  const glide = startGlide(createVehicle(200, 0), createVehicle(190, 10));
  expect(getGlidePose(glide, 10_000).offsetMetres).toBe(200);
});

test('jumps to a report that is too far away to glide to', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(2500, 10));
  expect(getGlidePose(glide, 0).offsetMetres).toBe(2500);
});

test('draws a vehicle on a detour at its reported position', () => {
  const detourPoint = getOffsetPoint(400, 100);
  const glide = createFinishedGlide(createVehicle(200, 0, detourPoint), CORNER_LINE);
  expect(getGlidePose(glide, 0)).toMatchObject(detourPoint);
});

test('without a line or a reported bearing, points in the direction of travel', () => {
  const glide = startGlide(createVehicle(0, 0), createVehicle(80, 10), null);
  expect(getGlidePose(glide, 5000).bearing).toBeCloseTo(90);
});
