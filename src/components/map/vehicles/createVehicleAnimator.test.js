import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { createCollection, getFeaturePoint } from '../marks/features';
import { createObservable } from '../observable';
import { CORNER_LINE, createVehicle, ORIGIN, START_MS } from '../testing/vehicleFixtures';
import { createVehicleAnimator } from './createVehicleAnimator';

function setUpAnimator({ zoom = 16, isAnimated = true } = {}) {
  const source = createObservable(createCollection([]));
  const view = createObservable({ centre: ORIGIN, zoom });
  const animator = createVehicleAnimator({ source, view, clock: { getTimeMs: Date.now } });
  return {
    getFeatures: () => source.get().features,
    reportVehicles: (vehicles, selectedVehicleId) =>
      animator.setVehicles(vehicles, { getLine: () => CORNER_LINE, selectedVehicleId, isAnimated }),
    countFrames(durationMs) {
      const handleFrame = jest.fn();
      source.subscribe(handleFrame);
      jest.advanceTimersByTime(durationMs);
      return handleFrame.mock.calls.length;
    },
  };
}

function setUpMovingVehicle(options) {
  const harness = setUpAnimator(options);
  harness.reportVehicles([createVehicle(0, -10)]);
  harness.reportVehicles([createVehicle(80, 0)]);
  return harness;
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

test('draws a vehicle between its last two reports', () => {
  const { getFeatures } = setUpMovingVehicle();
  jest.advanceTimersByTime(5000);
  expect(getDistanceMetres(ORIGIN, getFeaturePoint(getFeatures()[0]))).toBeCloseTo(40, 0);
});

test('writes no frame once every glide has ended', () => {
  const { countFrames } = setUpMovingVehicle();
  jest.advanceTimersByTime(11_000);
  expect(countFrames(60_000)).toBe(0);
});

test('writes fewer frames when zoomed out', () => {
  expect(setUpMovingVehicle({ zoom: 16 }).countFrames(5000)).toBeGreaterThan(70);
  expect(setUpMovingVehicle({ zoom: 11 }).countFrames(5000)).toBe(5);
});

test('moves a vehicle at once when animation is off', () => {
  const { getFeatures, countFrames } = setUpMovingVehicle({ isAnimated: false });
  expect(getDistanceMetres(ORIGIN, getFeaturePoint(getFeatures()[0]))).toBeCloseTo(80, 0);
  expect(countFrames(10_000)).toBe(0);
});

test('removes a vehicle two minutes after its report, with no further update', () => {
  const { reportVehicles, getFeatures } = setUpAnimator();
  reportVehicles([createVehicle(0, 0)]);
  jest.advanceTimersByTime(120_000);
  expect(getFeatures()).toHaveLength(1);
  jest.advanceTimersByTime(1000);
  expect(getFeatures()).toHaveLength(0);
});

test('draws the selected vehicle on top and hides the number beneath it', () => {
  const { reportVehicles, getFeatures } = setUpAnimator();
  reportVehicles([createVehicle(0, 0, { id: 'selected' }), createVehicle(5, 0, { id: 'other' })], 'selected');
  expect(getFeatures().map(({ properties }) => properties)).toMatchObject([
    { id: 'other', isCovered: true },
    { id: 'selected', isCovered: false },
  ]);
});

test('abbreviates a route name that does not fit the disc', () => {
  const { reportVehicles, getFeatures } = setUpAnimator();
  reportVehicles([createVehicle(0, 0, { route: { shortName: 'Local Weekday', colour: '#DDDDDD' } })]);
  expect(getFeatures()[0].properties.number).toBe('LW');
});
