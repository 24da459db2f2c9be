import { CATALOGUE, createQuote, NOW_MS } from '../../testing/bookingFixtures';
import { getRepeatParams, getReturnParams, parseOnDemandParams, parseShuttleParams } from './bookingLinks';

const SHUTTLE_VALUES = {
  direction: 'from_terminal',
  terminal: 'airport',
  hotelId: 'hotel',
  travelAt: '2026-04-01T10:00:00.000Z',
  seats: 2,
  luggage: 0,
  reference: 'KM 101',
};

test('malformed on-demand params get the defaults', () => {
  const params = { pickupStopId: '__proto__', dropoffStopId: 'B', travelAt: 'soon', seats: '5' };
  expect(parseOnDemandParams(params, CATALOGUE.onDemand, NOW_MS)).toEqual({
    pickupStopId: '',
    dropoffStopId: 'B',
    travelAt: '2026-03-10T08:45:00.000Z',
    seats: 1,
  });
});

test('a linked time outside the booking window is replaced by a bookable one', () => {
  const { travelAt } = parseShuttleParams({ travelAt: '2026-03-10T09:00:00Z' }, CATALOGUE.shuttle, NOW_MS);
  expect(travelAt).toBe('2026-03-11T10:00:00.000Z');
});

test('repeat params restore every field of the shuttle form', () => {
  const params = getRepeatParams({ ...SHUTTLE_VALUES, service: 'shuttle' });
  expect(parseShuttleParams(params, CATALOGUE.shuttle, NOW_MS)).toEqual(SHUTTLE_VALUES);
});

test('a return shuttle reverses the direction, is later, and drops the flight', () => {
  const { reference, ...sharedValues } = SHUTTLE_VALUES;
  expect(getReturnParams({ ...SHUTTLE_VALUES, service: 'shuttle' })).toEqual({
    ...sharedValues,
    direction: 'to_terminal',
    travelAt: '2026-04-08T10:00:00.000Z',
  });
});

test('a return seat swaps the stops', () => {
  expect(getReturnParams(createQuote())).toMatchObject({ pickupStopId: 'B', dropoffStopId: 'A' });
});
