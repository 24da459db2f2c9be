// The params of the two booking forms are the fields of their requests, all optional. In a link each one is text.
import { formatPoint } from '@waslet/core/api/journeyEnd.js';
import { findTravelTimeError, MAX_LUGGAGE, QUOTE_LIFETIME_MS, SERVICE_RULES } from '@waslet/core/bookings/rules.js';
import { findById } from '../../utils/findById';

const HOUR_MS = 60 * 60_000;

// A form opens on the first multiple of `stepMs` after `leadMs`: a time that stays valid while the form is filled in,
// and for a shuttle one that can still be cancelled. A return trip opens `returnAfterMs` after the outward one.
const SUGGESTIONS = {
  on_demand: {
    leadMs: SERVICE_RULES.on_demand.minLeadMs + QUOTE_LIFETIME_MS,
    stepMs: HOUR_MS / 4,
    returnAfterMs: 3 * HOUR_MS,
  },
  shuttle: { leadMs: SERVICE_RULES.shuttle.cancelLeadMs + HOUR_MS, stepMs: HOUR_MS, returnAfterMs: 7 * 24 * HOUR_MS },
};
const OPPOSITE_DIRECTIONS = { from_terminal: 'to_terminal', to_terminal: 'from_terminal' };

export const FORM_ROUTE_NAMES = { on_demand: 'OnDemand', shuttle: 'Shuttle' };

export function suggestTravelTime(service, nowMs) {
  const { leadMs, stepMs } = SUGGESTIONS[service];
  return new Date(Math.ceil((nowMs + leadMs) / stepMs) * stepMs).toISOString();
}

function parseTravelTime(travelAt, service, nowMs) {
  const isBookable = Number.isFinite(Date.parse(travelAt)) && !findTravelTimeError({ service, travelAt }, nowMs);
  return isBookable ? new Date(travelAt).toISOString() : suggestTravelTime(service, nowMs);
}

function parseCount(param, minimum, maximum) {
  const count = Number(param);
  return Number.isInteger(count) && count >= minimum && count <= maximum ? count : 1;
}

/** The form's values for `params`. A malformed or unknown value gets the form's default. */
export function parseOnDemandParams(params, { stops }, nowMs) {
  return {
    pickupStopId: findById(stops, params.pickupStopId)?.id ?? '',
    dropoffStopId: findById(stops, params.dropoffStopId)?.id ?? '',
    travelAt: parseTravelTime(params.travelAt, 'on_demand', nowMs),
    seats: parseCount(params.seats, 1, SERVICE_RULES.on_demand.maxSeats),
  };
}

/** The form's values for `params`. A malformed or unknown value gets the form's default. */
export function parseShuttleParams(params, { terminals, hotels }, nowMs) {
  return {
    direction: params.direction === 'to_terminal' ? 'to_terminal' : 'from_terminal',
    terminal: (findById(terminals, params.terminal) ?? terminals[0]).id,
    hotelId: findById(hotels, params.hotelId)?.id ?? '',
    travelAt: parseTravelTime(params.travelAt, 'shuttle', nowMs),
    seats: parseCount(params.seats, 1, SERVICE_RULES.shuttle.maxSeats),
    luggage: parseCount(params.luggage, 0, MAX_LUGGAGE),
    reference: String(params.reference ?? ''),
  };
}

/** The params of a form that books the same trip as `booking`. */
export function getRepeatParams(booking) {
  const { service, travelAt, seats, pickupStopId, dropoffStopId, direction, terminal, hotelId, luggage, reference } =
    booking;
  if (service === 'on_demand') return { pickupStopId, dropoffStopId, travelAt, seats };
  return { direction, terminal, hotelId, travelAt, seats, luggage, ...(reference && { reference }) };
}

/** The params of a form that books the way back. The outward flight or ship does not apply to it. */
export function getReturnParams(booking) {
  return getRepeatParams({
    ...booking,
    pickupStopId: booking.dropoffStopId,
    dropoffStopId: booking.pickupStopId,
    direction: OPPOSITE_DIRECTIONS[booking.direction],
    travelAt: new Date(Date.parse(booking.travelAt) + SUGGESTIONS[booking.service].returnAfterMs).toISOString(),
    reference: null,
  });
}

/** The Planner's params for a journey between two `{ name, lat, lon }`. Either may be undefined. */
export function getPlannerEndParams(from, to) {
  return {
    ...(from && { from: formatPoint(from), fromName: from.name }),
    ...(to && { to: formatPoint(to), toName: to.name }),
  };
}
