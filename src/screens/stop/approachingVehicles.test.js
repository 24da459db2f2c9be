import { createDeparture } from '../../testing/departureFixtures';
import { listApproachingVehicles, listFramedVehicles } from './approachingVehicles';

const STOP = { lat: 35.9, lon: 14.5 };

const createVehicle = (id, approach, lon = 14.4) => ({
  id,
  lat: 35.9,
  lon,
  approach: approach && createDeparture(approach),
});
const listIds = (vehicles) => vehicles.map(({ id }) => id);

test('a vehicle that has passed the stop or skips it is not approaching', () => {
  const vehicles = [
    createVehicle('passed', null),
    createVehicle('skips', { status: 'skipped' }),
    createVehicle('calls', {}),
  ];
  expect(listIds(listApproachingVehicles(vehicles))).toEqual(['calls']);
});

test('the camera frames the next three vehicles to arrive', () => {
  const vehicles = [400, 100, 300, 200].map((inSeconds) => createVehicle(inSeconds, { inSeconds }));
  expect(listIds(listFramedVehicles(vehicles, STOP))).toEqual([100, 200, 300]);
});

test('with none approaching, the camera frames the nearest vehicles', () => {
  const vehicles = [14.1, 14.4, 14.2, 14.3].map((lon) => createVehicle(lon, null, lon));
  expect(listIds(listFramedVehicles(vehicles, STOP))).toEqual([14.4, 14.3, 14.2]);
});
