import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { buildFeedZip } from '@waslet/core/testing/feedBuilder.js';
import express from 'express';
import { writeOperatorData } from '../../../functions/src/bookings/operatorData.js';
import { createCardServiceClient } from '../../../functions/src/cards/cardServiceClient.js';
import { listenDuringTest } from '../../../functions/src/testing/feedServer.js';
import { CARD_SERVICE_KEY, CARD_SERVICE_PATH } from '../../addresses.js';
import { createCardLedger } from '../../operator/cards/cardLedger.js';
import { createCardRouter } from '../../operator/cards/cardRouter.js';
import { createLocalPaymentService } from '../../payments/localPaymentServer.js';
import { createLocalToken } from '../../payments/localToken.js';
import { createAccountFixture } from './accountFixture.js';
import { connectToFirestore, START_MS } from './transitFixture.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const TRAVEL_MS = START_MS + 2 * DAY_MS;
export const SEAT_PRICE_CENTS = 300;
export const DECLINED_CARD_NUMBER = '4000000000000002';
export const PAYMENT_SOURCES = ['card', 'travel_card'];

export const OPERATOR_DATA = {
  onDemand: {
    stopIds: ['A', 'B'],
    seatPriceCents: SEAT_PRICE_CENTS,
    seatsPerBus: 5,
    slotMinutes: 15,
    opensAt: '00:00',
    closesAt: '00:00',
  },
  shuttle: {
    terminals: [{ id: 'airport', name: 'Airport', lat: 35.85, lon: 14.49 }],
    hotels: [{ id: 'hotel/1', name: 'Hotel Marker', locality: 'Sliema', lat: 35.91, lon: 14.5, zone: 'A' }],
    fares: [{ terminal: 'airport', zone: 'A', baseCents: 750 }],
  },
};

const travelAt = new Date(TRAVEL_MS).toISOString();
const QUOTE_REQUESTS = {
  on_demand: { path: '/v1/quotes/on-demand', body: { pickupStopId: 'A', dropoffStopId: 'B', travelAt, seats: 1 } },
  shuttle: {
    path: '/v1/quotes/shuttle',
    body: { direction: 'to_terminal', terminal: 'airport', hotelId: 'hotel/1', travelAt, seats: 1, luggage: 0 },
  },
};

export function createToken(card) {
  return createLocalToken({
    cardNumber: '4242424242424242',
    expMonth: 12,
    expYear: 2099,
    nonce: randomUUID(),
    ...card,
  });
}

/** The error code of a refusal, or 'ok'. */
export function getResultCode({ body }) {
  return body.error?.code ?? 'ok';
}

export async function requireBody(responsePromise) {
  const response = await responsePromise;
  assert.equal(getResultCode(response), 'ok');
  return response.body;
}

/** The `request…` methods resolve to responses. The others require success and resolve to the record or its id. */
function addBookingMethods(rider) {
  const { sendRequest } = rider;
  const requestLink = ({ cardNumber, birthDate }) => sendRequest('POST', '/v1/travel-cards', { cardNumber, birthDate });
  const requestMethod = (token) => sendRequest('POST', '/v1/payment-methods', { token });
  const requestQuotes = ({ service = 'on_demand', ...overrides } = {}) =>
    sendRequest('POST', QUOTE_REQUESTS[service].path, { ...QUOTE_REQUESTS[service].body, ...overrides });
  return {
    ...rider,
    requestLink,
    requestMethod,
    requestQuotes,
    requestCancel: ({ id }) => sendRequest('POST', `/v1/bookings/${id}/cancel`),
    linkCard: async (card) => (await requireBody(requestLink(card))).travelCardId,
    addMethod: async (card) => (await requireBody(requestMethod(createToken(card)))).paymentMethodId,
    fetchQuote: async (request) => (await requireBody(requestQuotes(request))).quotes[0],
    fetchBooking: async ({ id }) => (await requireBody(sendRequest('GET', `/v1/bookings/${id}`))).booking,
    fetchWallet: async () => (await requireBody(sendRequest('GET', '/v1/wallet'))).wallet,
  };
}

/** The account fixture with the operator's data, the local payment service, and a card service behind the real client. */
export async function createMoneyFixture(t) {
  const account = await createAccountFixture(t);
  const { database, clock, services } = account;
  const cardLedger = createCardLedger(clock);
  const cardServer = createServer(express().use(createCardRouter({ clock, cardLedger })));
  const url = (await listenDuringTest(t, cardServer)) + CARD_SERVICE_PATH;
  services.cardService = createCardServiceClient({ url, apiKey: CARD_SERVICE_KEY, timeoutMs: MINUTE_MS });
  // The ledger has its own project, so a fault injected into `database` does not reach it.
  const ledgerDatabase = connectToFirestore(`${account.projectId}-ledger`);
  services.paymentService = createLocalPaymentService({ database: ledgerDatabase });
  await Promise.all([
    account.importFeed(buildFeedZip({ trips: { trip: 'A 23:00 > B 23:10 > C 23:20' } })),
    writeOperatorData(database, OPERATOR_DATA),
  ]);

  const createRider = async () => addBookingMethods(await account.createRider());

  async function addTravelCardSource(rider, { balanceCents = 2500 }) {
    const card = cardLedger.issueCard({ balanceCents });
    return {
      card,
      sourceId: await rider.linkCard(card),
      readNetCents: async () => balanceCents - card.balanceCents,
      service: { object: services.cardService, chargeMethod: 'debitCard', reverseMethod: 'reverseDebit' },
    };
  }

  async function addBankCardSource(rider, card) {
    async function readNetCents() {
      const { docs } = await ledgerDatabase.collection('devPaymentLedger').get();
      return docs.reduce((sum, entry) => sum + entry.get('chargedCents') - entry.get('returnedCents'), 0);
    }
    const service = { object: services.paymentService, chargeMethod: 'charge', reverseMethod: 'reverse' };
    return { sourceId: await rider.addMethod(card), readNetCents, service };
  }

  /**
   * A rider with one source. `readNetCents()` reads the ledger of that source's service. `interceptCharge(handler)` and
   * `interceptReversal(handler)` route each call through `handler(proceed, callIndex)`, and return the mock context.
   */
  async function createPayer(paymentSource = 'card', options = {}) {
    const rider = await createRider();
    const addSource = paymentSource === 'card' ? addBankCardSource : addTravelCardSource;
    const { service, ...source } = await addSource(rider, options);

    function interceptCalls(methodName, handler = (proceed) => proceed()) {
      const original = service.object[methodName];
      let callCount = 0;
      return t.mock.method(service.object, methodName, async (...args) => handler(() => original(...args), callCount++))
        .mock;
    }
    const requestBooking = (quote, sourceId = source.sourceId) =>
      rider.sendRequest('POST', '/v1/bookings', { quoteId: quote.id, sourceId });
    return {
      ...rider,
      ...source,
      requestBooking,
      createBooking: async (request) => (await requireBody(requestBooking(await rider.fetchQuote(request)))).booking,
      interceptCharge: (handler) => interceptCalls(service.chargeMethod, handler),
      interceptReversal: (handler) => interceptCalls(service.reverseMethod, handler),
    };
  }

  const readTakenSeats = async () => (await database.doc(`seats/${travelAt}`).get()).get('takenCount') ?? 0;
  return { ...account, cardLedger, cardServer, createRider, createPayer, readTakenSeats };
}
