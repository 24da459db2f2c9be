// Invents the booking data of the local operator from its network and the region's places.
import { TERMINAL_IDS } from '@waslet/core/bookings/rules.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { getPlacesOfKind } from '@waslet/core/places/loadPlaces.js';
import { groupItems } from '../operator/collections.js';

// Equal opening and closing times mean all day, so a seat can be booked at any hour.
const ON_DEMAND_TERMS = { seatPriceCents: 300, seatsPerBus: 16, slotMinutes: 15, opensAt: '00:00', closesAt: '00:00' };
const CENTRE_RADIUS_METRES = 400;
const PREMIUM_RADIUS_METRES = 4500;
const PREMIUM_STOP_SPACING_METRES = 600;

const PLACE_KIND_BY_TERMINAL = { airport: 'airport', cruise: 'cruise_terminal' };
/** Matches a mapped lodging that has no name of its own: a door number, or the site that lets it. */
const UNNAMED_LODGING = /^(\d+|airbnb)$/i;
const MIN_FARE_CENTS = 500;
const FARE_STEP_CENTS = 100;
const FARE_STEP_METRES = 3000;

/** Every stop at the hub, and evenly spaced stops around it. */
export function listPremiumStopIds({ hub, stops }) {
  const listStopsWithin = (radiusMetres) => stops.filter((stop) => getDistanceMetres(stop, hub) <= radiusMetres);
  const premiumStops = listStopsWithin(CENTRE_RADIUS_METRES);
  for (const stop of listStopsWithin(PREMIUM_RADIUS_METRES)) {
    const isSpaced = premiumStops.every((other) => getDistanceMetres(stop, other) >= PREMIUM_STOP_SPACING_METRES);
    if (isSpaced) premiumStops.push(stop);
  }
  return premiumStops.map(({ id }) => id);
}

function listTerminals(places) {
  return TERMINAL_IDS.flatMap((id) => {
    const [place] = getPlacesOfKind(places, PLACE_KIND_BY_TERMINAL[id]);
    return place ? [{ id, name: place.names.en ?? place.name, lat: place.lat, lon: place.lon }] : [];
  });
}

function estimateBaseCents(terminal, hotel) {
  return MIN_FARE_CENTS + FARE_STEP_CENTS * Math.round(getDistanceMetres(terminal, hotel) / FARE_STEP_METRES);
}

/** Each locality is one fare zone. Returns null for a region without hotels or terminals. */
function generateShuttle(places) {
  const terminals = listTerminals(places);
  const namedPlaces = getPlacesOfKind(places, 'hotel').filter(({ name }) => !UNNAMED_LODGING.test(name));
  const hotels = namedPlaces.map(({ id, name, locality, lat, lon }) => {
    return { id, name, locality, lat, lon, zone: locality ?? name };
  });
  if (terminals.length === 0 || hotels.length === 0) return null;

  const fares = [...groupItems(hotels, ({ zone }) => zone)].flatMap(([zone, [hotel]]) =>
    terminals.map((terminal) => ({ terminal: terminal.id, zone, baseCents: estimateBaseCents(terminal, hotel) })),
  );
  return { terminals, hotels, fares };
}

export function generateOperatorData(network, places) {
  const stopIds = listPremiumStopIds(network);
  return { onDemand: { ...ON_DEMAND_TERMS, stopIds }, shuttle: generateShuttle(places) };
}
