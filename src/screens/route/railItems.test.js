import { listDirectionItems, listRunItems } from './railItems';

const LOOP_STOP_IDS = ['A', 'B', 'C', 'B', 'D'];
const stops = LOOP_STOP_IDS.map((id) => ({ id }));
const direction = { patternKey: 'main', stopIds: LOOP_STOP_IDS };
const calls = LOOP_STOP_IDS.map((stopId, index) => ({ stopId, stopSequence: (index + 1) * 10, isPassed: index === 0 }));

const findVehicleIndex = (items) => items.findIndex(({ vehicles }) => vehicles.length > 0);

test('a vehicle on a loop is placed by its position', () => {
  const vehicles = [{ patternKey: 'main', nextStopId: 'B', nextStopPosition: 3 }];
  expect(findVehicleIndex(listDirectionItems({ direction, stops, vehicles }))).toBe(3);
});

test('a vehicle on another pattern is placed by its next stop', () => {
  const vehicles = [{ patternKey: 'short', nextStopId: 'C', nextStopPosition: 0 }];
  expect(findVehicleIndex(listDirectionItems({ direction, stops, vehicles }))).toBe(2);
});

test('the calls behind the vehicle are passed', () => {
  const items = listRunItems({ calls, stops, vehicle: { nextStopSequence: 30 }, riderCall: {} });
  expect(items.map(({ isPassed }) => isPassed)).toEqual([true, true, false, false, false]);
});

test('without a vehicle, the calls say what is passed', () => {
  const items = listRunItems({ calls, stops, riderCall: {} });
  expect(items.map(({ isPassed }) => isPassed)).toEqual([true, false, false, false, false]);
});

test("the rider's call on a loop is found by its sequence", () => {
  const items = listRunItems({ calls, stops, riderCall: { stopId: 'B', stopSequence: 40 } });
  expect(items.findIndex(({ isRiderStop }) => isRiderStop)).toBe(3);
});

test('stops away count from the next stop of the vehicle', () => {
  const items = listRunItems({ calls, stops, vehicle: { nextStopSequence: 30 }, riderCall: {} });
  expect(items.map(({ stopsAway }) => stopsAway)).toEqual([null, null, 0, 1, 2]);
});
