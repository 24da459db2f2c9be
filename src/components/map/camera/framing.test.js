import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { getUncoveredCentre, resolveCameraRequest } from './framing';
import { projectPoint } from './mercator';

const SIZE = { width: 400, height: 800 };
const SHEET_INSETS = { statusBar: 50, top: 100, bottom: 350, controls: 50, left: 0, right: 0 };
const VALLETTA = { lat: 35.8969, lon: 14.5106 };

function getScreenPosition(point, { centre, zoom }, size = SIZE) {
  const { x, y } = projectPoint(point, zoom);
  const middle = projectPoint(centre, zoom);
  return { x: Math.round(x - middle.x + size.width / 2), y: Math.round(y - middle.y + size.height / 2) };
}

test('centres a point between the top bar and the sheet', () => {
  const view = resolveCameraRequest({ point: VALLETTA, zoom: 15 }, SIZE, SHEET_INSETS);
  expect(getScreenPosition(VALLETTA, view)).toEqual({ x: 200, y: 250 });
});

test('without a top bar, centres a point beneath the status bar', () => {
  const view = resolveCameraRequest({ point: VALLETTA, zoom: 15 }, SIZE, { ...SHEET_INSETS, top: 0 });
  expect(getScreenPosition(VALLETTA, view).y).toBe(225);
});

test('centres a point between the side panel and a notch', () => {
  const size = { width: 1200, height: 800 };
  const view = resolveCameraRequest({ point: VALLETTA, zoom: 15 }, size, {
    statusBar: 0,
    top: 0,
    bottom: 0,
    controls: 0,
    left: 400,
    right: 40,
  });
  expect(getScreenPosition(VALLETTA, view, size)).toEqual({ x: 780, y: 400 });
});

test('fits tall bounds to the uncovered height, less a margin', () => {
  const view = resolveCameraRequest({ bounds: [14.5, 35.8, 14.51, 36] }, SIZE, SHEET_INSETS);
  const edges = [36, 35.8].map((lat) => getScreenPosition({ lat, lon: 14.5 }, view).y);
  expect(edges).toEqual([140, 360]);
});

test('limits the zoom for the bounds of a single point', () => {
  expect(resolveCameraRequest({ bounds: [14.5, 35.9, 14.5, 35.9] }, SIZE, SHEET_INSETS).zoom).toBe(16.5);
});

test('gives a finite view when the insets cover the whole map', () => {
  const insets = { ...SHEET_INSETS, top: 700 };
  const { centre, zoom } = resolveCameraRequest({ bounds: [14.2, 35.8, 14.6, 36.1] }, SIZE, insets);
  expect([centre.lat, centre.lon, zoom].every(Number.isFinite)).toBe(true);
});

test('getUncoveredCentre returns the point that was centred', () => {
  const view = resolveCameraRequest({ point: VALLETTA, zoom: 12 }, SIZE, SHEET_INSETS);
  expect(getDistanceMetres(getUncoveredCentre(view, SIZE, SHEET_INSETS), VALLETTA)).toBeLessThan(0.01);
});
