// `quotes/{id}` holds `{ userId, expiresAt, trip, seatCapacity }`. A quote holds the price, not the seats.
import { randomUUID } from 'node:crypto';
import { RequestError } from '@waslet/core/api/RequestError.js';
import { listPickupTimesMs } from '@waslet/core/bookings/pickups.js';
import { findTravelTimeError, QUOTE_LIFETIME_MS } from '@waslet/core/bookings/rules.js';
import { ON_DEMAND_REQUEST_SCHEMA, SHUTTLE_REQUEST_SCHEMA } from '@waslet/core/bookings/schemas.js';
import { requireActiveUser } from '../account/authenticate.js';
import { requirePaymentService } from '../payments/paymentService.js';
import { createCatalogue } from './catalogue.js';
import { countTakenSeats } from './seats.js';
import { addCancelDeadline, buildOnDemandTrip, buildShuttleTrip } from './trips.js';

const MAX_QUOTE_COUNT = 3;
// How many pickup times are searched for free seats.
const MAX_CANDIDATE_COUNT = 12;

function requireOperatorData(data) {
  if (!data) throw new RequestError(503, 'service_not_configured', 'The operator has loaded no data for the service.');
  return data;
}

function requireBookableTime(service, travelAt, nowMs) {
  const code = findTravelTimeError({ service, travelAt }, nowMs);
  if (code) throw new RequestError(400, code, `travelAt is outside the booking window of the ${service} service.`);
}

/** Resolves to the first pickups, each `{ travelAt, seatsLeft }`, that have the seats that `request` asks for. */
async function findPickups(database, onDemand, request, nowMs) {
  const travelTimes = listPickupTimesMs(onDemand, onDemand.timeZone, Date.parse(request.travelAt))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((timeMs) => new Date(timeMs).toISOString())
    .filter((travelAt) => findTravelTimeError({ service: 'on_demand', travelAt }, nowMs) === null);
  const takenCounts = await countTakenSeats(database, travelTimes);
  return travelTimes
    .map((travelAt, index) => ({ travelAt, seatsLeft: onDemand.seatsPerBus - takenCounts[index] }))
    .filter(({ seatsLeft }) => seatsLeft >= request.seats)
    .slice(0, MAX_QUOTE_COUNT);
}

/** Stores `drafts`, each `{ trip, seatCapacity, seatsLeft }`, and resolves to their quote records. */
async function storeQuotes({ database, clock }, userId, drafts) {
  const expiresAt = new Date(clock.getTimeMs() + QUOTE_LIFETIME_MS).toISOString();
  const quotes = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
  await database.runTransaction(async (transaction) => {
    await requireActiveUser(transaction, database, userId);
    for (const { id, trip, seatCapacity } of quotes) {
      transaction.set(database.collection('quotes').doc(id), { userId, expiresAt, trip, seatCapacity });
    }
  });
  return quotes.map(({ id, trip, seatsLeft }) => ({ ...addCancelDeadline(trip), id, expiresAt, seatsLeft }));
}

export function createQuoteEndpoints(services) {
  const { database, clock } = services;
  const catalogue = createCatalogue(services);

  async function getCatalogue() {
    return {
      isPaymentConfigured: Boolean(services.paymentService),
      isCardServiceConfigured: Boolean(services.cardService),
      onDemand: await catalogue.getOnDemand(),
      shuttle: await catalogue.getShuttle(),
    };
  }

  async function quoteOnDemand({ userId, body }) {
    if (!services.cardService) requirePaymentService(services);
    const nowMs = clock.getTimeMs();
    requireBookableTime('on_demand', body.travelAt, nowMs);
    const onDemand = requireOperatorData(await catalogue.getOnDemand());
    const trip = buildOnDemandTrip(onDemand, body);
    const pickups = await findPickups(database, onDemand, body, nowMs);
    const drafts = pickups.map(({ travelAt, seatsLeft }) => ({
      trip: { ...trip, travelAt },
      seatCapacity: onDemand.seatsPerBus,
      seatsLeft,
    }));
    return { quotes: await storeQuotes(services, userId, drafts) };
  }

  async function quoteShuttle({ userId, body }) {
    requirePaymentService(services);
    requireBookableTime('shuttle', body.travelAt, clock.getTimeMs());
    const trip = buildShuttleTrip(requireOperatorData(await catalogue.getShuttle()), body);
    return { quotes: await storeQuotes(services, userId, [{ trip, seatCapacity: null, seatsLeft: null }]) };
  }

  return [
    { method: 'GET', path: '/v1/catalogue', isPublic: true, handle: getCatalogue },
    { method: 'POST', path: '/v1/quotes/on-demand', bodySchema: ON_DEMAND_REQUEST_SCHEMA, handle: quoteOnDemand },
    { method: 'POST', path: '/v1/quotes/shuttle', bodySchema: SHUTTLE_REQUEST_SCHEMA, handle: quoteShuttle },
  ];
}
