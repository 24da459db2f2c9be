import { ALERT_SIGN_OFFSET } from '../../../config/mapStyle/markSizes';
import { projectPoint, unprojectPoint } from '../camera/mercator';
import { createObservable } from '../observable';
import { createCollection, createPointFeature } from './features';
import { findPressedMark } from './findPressedMark';

const PRESS = { lat: 35.9, lon: 14.5 };
const ALL_HANDLERS = { onPressStop() {}, onPressVehicle() {}, onPressAlert() {} };

/** `marks` maps a source id to `{ id: [x, y, kind] }`, in points from the press. Returns the id of the pressed mark. */
function findPressedId(marks, { zoom = 15, handlers = ALL_HANDLERS } = {}) {
  const { x, y } = projectPoint(PRESS, zoom);
  const sources = {};
  for (const sourceId of ['vehicle', 'alert', 'stop', 'networkStop']) {
    const features = Object.entries(marks[sourceId] ?? {}).map(([id, [offsetX, offsetY, kind]]) =>
      createPointFeature(unprojectPoint({ x: x + offsetX, y: y + offsetY }, zoom), { id, kind }),
    );
    sources[sourceId] = createObservable(createCollection(features));
  }
  return findPressedMark({ sources, handlers, point: PRESS, zoom })?.id;
}

test('a stop has a 44-point target', () => {
  expect(findPressedId({ stop: { inside: [21, 0] } })).toBe('inside');
  expect(findPressedId({ stop: { outside: [23, 0] } })).toBeUndefined();
});

test('the nearer of two overlapping targets wins', () => {
  expect(findPressedId({ stop: { far: [15, 0] }, networkStop: { near: [0, 6] } })).toBe('near');
});

test('a vehicle wins over a stop that its disc hides', () => {
  expect(findPressedId({ stop: { stop: [0, 0] }, vehicle: { bus: [10, 0] } })).toBe('bus');
});

test('a stop and the caution sign above it are separate targets', () => {
  const pressAt = (y) => findPressedId({ stop: { stop: [0, y] }, alert: { sign: [0, y] } });
  expect([pressAt(0), pressAt(ALERT_SIGN_OFFSET)]).toEqual(['stop', 'sign']);
});

test('network stops cannot be pressed at a zoom that hides them', () => {
  expect(findPressedId({ networkStop: { stop: [0, 0] } }, { zoom: 12 })).toBeUndefined();
});

test.each([
  [16, 'station'],
  [17, 'bay'],
])('at zoom %d, a press on a terminus finds its %s', (zoom, expectedId) => {
  const networkStop = { station: [0, 0, 'station'], bay: [0, 0, 'bay'] };
  expect(findPressedId({ networkStop }, { zoom })).toBe(expectedId);
});

test('a mark without a handler does not block the mark beneath it', () => {
  const marks = { stop: { stop: [5, 0] }, vehicle: { bus: [0, 0] } };
  expect(findPressedId(marks, { handlers: { onPressStop() {} } })).toBe('stop');
});
