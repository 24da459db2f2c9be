// `values` are the shuttle form's, and `shuttle` is that part of the catalogue.
import { calculateShuttleFare, findBaseCents } from '@waslet/core/bookings/fare.js';
import { findById } from '../../../utils/findById';

const FARE_FIELD_NAMES = ['terminal', 'hotelId', 'seats', 'luggage'];

export function getLowestBaseCents(fares) {
  return Math.min(...fares.map(({ baseCents }) => baseCents));
}

/** `{ pickup, dropoff, hotelEnd }`. `hotelEnd` names the end that is the hotel, which is undefined until chosen. */
export function findShuttleEnds(values, { terminals, hotels }) {
  const terminal = findById(terminals, values.terminal);
  const hotel = findById(hotels, values.hotelId);
  return values.direction === 'from_terminal'
    ? { pickup: terminal, dropoff: hotel, hotelEnd: 'dropoff' }
    : { pickup: hotel, dropoff: terminal, hotelEnd: 'pickup' };
}

/** The catalogue's fare. Until a hotel is chosen, it is the terminal's lowest. */
export function estimateShuttleFare({ terminal, hotelId, seats, luggage }, { hotels, fares }) {
  const baseCents =
    findBaseCents(fares, terminal, findById(hotels, hotelId)?.zone) ??
    getLowestBaseCents(fares.filter((fare) => fare.terminal === terminal));
  return calculateShuttleFare({ baseCents, seats, luggage });
}

/** True when `quote` was priced for the same terminal, hotel, passengers and bags as `values`. */
export function isPricedFor(quote, values) {
  return FARE_FIELD_NAMES.every((name) => quote[name] === values[name]);
}
