// The rules of the booking forms and of their requests. Each message is an error code that the app translates.
import * as z from 'zod/mini';
import { MAX_LUGGAGE, MAX_REFERENCE_LENGTH, SERVICE_RULES, TERMINAL_IDS } from './rules.js';

const MAX_ID_LENGTH = 200;

const defineId = (code) => z.string(code).check(z.minLength(1, code), z.maxLength(MAX_ID_LENGTH, code));
const defineCount = (min, max, code) => z.int(code).check(z.minimum(min, code), z.maximum(max, code));

const travelAt = z.iso.datetime({ offset: true, error: 'travel_time_required' });

export const ON_DEMAND_REQUEST_SCHEMA = z
  .object({
    pickupStopId: defineId('pickup_required'),
    dropoffStopId: defineId('dropoff_required'),
    travelAt,
    seats: defineCount(1, SERVICE_RULES.on_demand.maxSeats, 'seats_out_of_range'),
  })
  .check(
    z.refine(({ pickupStopId, dropoffStopId }) => pickupStopId !== dropoffStopId, {
      error: 'stops_same',
      path: ['dropoffStopId'],
    }),
  );

export const SHUTTLE_REQUEST_SCHEMA = z.object({
  direction: z.enum(['to_terminal', 'from_terminal']),
  terminal: z.enum(TERMINAL_IDS),
  hotelId: defineId('hotel_required'),
  travelAt,
  seats: defineCount(1, SERVICE_RULES.shuttle.maxSeats, 'seats_out_of_range'),
  luggage: defineCount(0, MAX_LUGGAGE, 'luggage_out_of_range'),
  reference: z.nullish(z.string().check(z.trim(), z.maxLength(MAX_REFERENCE_LENGTH, 'reference_too_long'))),
});
