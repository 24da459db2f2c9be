import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeZone } from '../time/buildTimeZone.js';
import { calculateShuttleFare } from './fare.js';
import { listPickupTimesMs } from './pickups.js';
import { ON_DEMAND_REQUEST_SCHEMA, SHUTTLE_REQUEST_SCHEMA } from './schemas.js';

const MALTA = buildTimeZone('Europe/Malta', Date.UTC(2027, 0, 1), Date.UTC(2028, 0, 1));
const travelAt = '2027-01-10T10:00:00Z';
const ON_DEMAND_REQUEST = { pickupStopId: 'A', dropoffStopId: 'B', travelAt, seats: 4 };
const SHUTTLE_REQUEST = { direction: 'to_terminal', terminal: 'cruise', hotelId: 'H', travelAt, seats: 8, luggage: 10 };

const listErrorCodes = (schema, value) => schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];

test('bags beyond one for each passenger are itemised at €2', () => {
  assert.deepEqual(calculateShuttleFare({ baseCents: 750, seats: 2, luggage: 4 }), {
    priceCents: 1900,
    fareItems: [
      { kind: 'passenger', quantity: 2, unitCents: 750, totalCents: 1500 },
      { kind: 'extra_bag', quantity: 2, unitCents: 200, totalCents: 400 },
    ],
  });
});

test('fewer bags than passengers give no discount', () => {
  assert.equal(calculateShuttleFare({ baseCents: 750, seats: 3, luggage: 0 }).priceCents, 2250);
});

for (const [description, hours, from, expectedUtcTimes] of [
  ['start at the requested time', '06:00-23:00', '2027-01-10T09:00:00Z', ['09:00', '09:30', '10:00']],
  ['never precede the requested time', '06:00-23:00', '2027-01-10T09:00:00.001Z', ['09:30', '10:00', '10:30']],
  [
    'include the closing time and resume at opening',
    '06:10-22:40',
    '2027-01-10T21:20:00Z',
    ['21:40', '05:10', '05:40'],
  ],
  ['follow summer time', '06:00-23:00', '2027-07-10T01:00:00Z', ['04:00', '04:30', '05:00']],
  ['continue past midnight', '22:00-00:30', '2027-01-10T22:45:00Z', ['23:00', '23:30', '21:00']],
  ['run in both occurrences of a repeated hour', '00:00-00:00', '2027-10-31T00:30:00Z', ['00:30', '01:00', '01:30']],
]) {
  test(`pickups ${description}`, () => {
    const [opensAt, closesAt] = hours.split('-');
    const timesMs = listPickupTimesMs({ opensAt, closesAt, slotMinutes: 30 }, MALTA, Date.parse(from));
    const utcTimes = timesMs.slice(0, 3).map((timeMs) => new Date(timeMs).toISOString().slice(11, 16));
    assert.deepEqual(utcTimes, expectedUtcTimes);
  });
}

for (const [overrides, expectedCodes] of [
  [{}, []],
  [{ seats: 0 }, ['seats_out_of_range']],
  [{ seats: 5 }, ['seats_out_of_range']],
  [{ seats: 1.5 }, ['seats_out_of_range']],
  [{ pickupStopId: null }, ['pickup_required']],
  [{ dropoffStopId: 'A' }, ['stops_same']],
  [{ travelAt: '2027-02-30T10:00:00Z' }, ['travel_time_required']],
]) {
  test(`an on-demand request with ${JSON.stringify(overrides)} has errors [${expectedCodes}]`, () => {
    assert.deepEqual(listErrorCodes(ON_DEMAND_REQUEST_SCHEMA, { ...ON_DEMAND_REQUEST, ...overrides }), expectedCodes);
  });
}

for (const [overrides, expectedCodes] of [
  [{}, []],
  [{ seats: 9 }, ['seats_out_of_range']],
  [{ luggage: 11 }, ['luggage_out_of_range']],
  [{ hotelId: '' }, ['hotel_required']],
  [{ reference: 'K'.repeat(41) }, ['reference_too_long']],
]) {
  test(`a shuttle request with ${JSON.stringify(overrides)} has errors [${expectedCodes}]`, () => {
    assert.deepEqual(listErrorCodes(SHUTTLE_REQUEST_SCHEMA, { ...SHUTTLE_REQUEST, ...overrides }), expectedCodes);
  });
}
