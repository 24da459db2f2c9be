// A trip is the part of a quote that its booking copies: what is booked, and its price.
import { createNotFoundError, RequestError } from '@waslet/core/api/RequestError.js';
import { calculateOnDemandFare, calculateShuttleFare, findBaseCents } from '@waslet/core/bookings/fare.js';
import { getCancelDeadlineMs } from '@waslet/core/bookings/rules.js';

const TRIP_DEFAULTS = {
  pickupStopId: null,
  dropoffStopId: null,
  terminal: null,
  direction: null,
  hotelId: null,
  luggage: 0,
  reference: null,
  currency: 'EUR',
};

/** A copy, so that a ticket outlives a change of the timetable or of the hotel list. */
function copyLocation({ name, code = null, locality = null, lat, lon }) {
  return { name, code, locality, lat, lon };
}

function requirePremiumStop(stops, stopId) {
  const stop = stops.find(({ id }) => id === stopId);
  if (!stop) throw new RequestError(400, 'stop_not_premium', `Stop ${JSON.stringify(stopId)} is not a premium stop.`);
  return stop;
}

/** The result has no `travelAt`, which differs for each pickup that is quoted. */
export function buildOnDemandTrip({ stops, seatPriceCents }, { pickupStopId, dropoffStopId, seats }) {
  return {
    ...TRIP_DEFAULTS,
    ...calculateOnDemandFare({ seatPriceCents, seats }),
    service: 'on_demand',
    seats,
    pickupStopId,
    dropoffStopId,
    pickup: copyLocation(requirePremiumStop(stops, pickupStopId)),
    dropoff: copyLocation(requirePremiumStop(stops, dropoffStopId)),
  };
}

export function buildShuttleTrip({ terminals, hotels, fares }, request) {
  const { direction, terminal, hotelId, seats, luggage } = request;
  const hotel = hotels.find(({ id }) => id === hotelId);
  if (!hotel) throw createNotFoundError('hotel', hotelId);
  const baseCents = findBaseCents(fares, terminal, hotel.zone);
  if (baseCents === null) throw new RequestError(503, 'service_not_configured', `No shuttle serves the ${terminal}.`);

  const terminalLocation = terminals.find(({ id }) => id === terminal);
  const [pickup, dropoff] = direction === 'to_terminal' ? [hotel, terminalLocation] : [terminalLocation, hotel];
  return {
    ...TRIP_DEFAULTS,
    ...calculateShuttleFare({ baseCents, seats, luggage }),
    service: 'shuttle',
    travelAt: new Date(request.travelAt).toISOString(),
    seats,
    luggage,
    reference: request.reference || null,
    direction,
    terminal,
    hotelId,
    pickup: copyLocation(pickup),
    dropoff: copyLocation(dropoff),
  };
}

export function addCancelDeadline(trip) {
  return { ...trip, cancelUntil: new Date(getCancelDeadlineMs(trip)).toISOString() };
}
