import { calculateOnDemandFare } from '@waslet/core/bookings/fare.js';
import { QUOTE_LIFETIME_MS } from '@waslet/core/bookings/rules.js';

export const NOW_MS = Date.parse('2026-03-10T08:05:00Z');
export const USER = { uid: 'rider', email: 'rider@waslet.test' };
export const AUTH = { authStateReady: async () => {}, currentUser: null };

const createLocation = (id, fields) => ({ id, name: `Name ${id}`, lat: 35.9, lon: 14.5, ...fields });

export const CATALOGUE = {
  isPaymentConfigured: true,
  isCardServiceConfigured: true,
  onDemand: {
    seatPriceCents: 300,
    slotMinutes: 15,
    opensAt: '00:00',
    closesAt: '00:00',
    stops: [createLocation('A'), createLocation('B')],
  },
  shuttle: {
    terminals: [createLocation('airport')],
    hotels: [createLocation('hotel', { zone: 'north' })],
    fares: [{ terminal: 'airport', zone: 'north', baseCents: 700 }],
  },
};

export const WALLET = {
  defaultId: 'visa',
  travelCards: [],
  paymentMethods: [{ id: 'visa', brand: 'visa', last4: '4242', expMonth: 12, expYear: 2030, isDefault: true }],
};

export function createQuote({ id = 'quote', priceCents = 300, ...fields } = {}) {
  return {
    ...calculateOnDemandFare({ seatPriceCents: priceCents, seats: 1 }),
    id,
    service: 'on_demand',
    terminal: null,
    travelAt: '2026-03-10T12:00:00.000Z',
    seats: 1,
    seatsLeft: 16,
    pickupStopId: 'A',
    dropoffStopId: 'B',
    pickup: createLocation('A'),
    dropoff: createLocation('B'),
    expiresAt: new Date(Date.now() + QUOTE_LIFETIME_MS).toISOString(),
    ...fields,
  };
}

export function createRefusal(status, code) {
  return new Response(JSON.stringify({ error: { code } }), { status });
}

/**
 * Replaces `fetch`. `handlers` are keyed by 'METHOD /path' and read on each request. One receives the request's body,
 * and returns a response body or a Response. A request without a handler fails as it would offline.
 */
export function mockAccountServer(handlers) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    const [path] = request.url.slice(request.url.indexOf('/v1/')).split('?');
    const handleRequest = handlers[`${request.method} ${path}`];
    if (!handleRequest) throw new TypeError('Network request failed');
    const result = await handleRequest(JSON.parse((await request.text()) || 'null'));
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  });
}
