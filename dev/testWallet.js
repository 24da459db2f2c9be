// Gives a test login cards and bookings through the `account` function of the running dev stack, without the UI.
import { randomUUID } from 'node:crypto';
import { FUNCTIONS_URL, LOOPBACK_HOST, OPERATOR_URL, PORTS } from './addresses.js';
import { getAdminClients } from './adminClients.js';
import { createLocalToken } from './payments/localToken.js';
import { TEST_BANK_CARDS } from './payments/testBankCards.js';

const ACCOUNT_URL = `${FUNCTIONS_URL}/account`;
const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const TWO_DAYS_MS = 48 * 60 * 60_000;

async function fetchJson(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${url} failed with status ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Signs `login` in, and resolves to `sendRequest(method, path, body)`, which rejects on a refusal. */
export async function createAccountClient({ email, password }) {
  const credentials = { email, password, returnSecureToken: true };
  const { idToken } = await fetchJson('POST', `${AUTH_URL}/accounts:signInWithPassword?key=emulator`, credentials);
  return (method, path, body) => fetchJson(method, ACCOUNT_URL + path, body, { Authorization: `Bearer ${idToken}` });
}

export function fetchCatalogue() {
  return fetchJson('GET', `${ACCOUNT_URL}/v1/catalogue`);
}

/** `options` are those of `issueCard` in operator/cards/cardLedger.js. Resolves to `{ cardNumber, birthDate }`. */
export function issueTravelCard(options = {}) {
  return fetchJson('POST', `${OPERATOR_URL}/control/issueCard`, options);
}

export async function linkTravelCard(login, options) {
  const sendRequest = await createAccountClient(login);
  const { wallet, travelCardId } = await sendRequest('POST', '/v1/travel-cards', await issueTravelCard(options));
  return wallet.travelCards.find(({ id }) => id === travelCardId);
}

async function expirePaymentMethod({ userId }, methodId) {
  const reference = getAdminClients().database.doc(`wallets/${userId}`);
  const paymentMethods = (await reference.get()).get('paymentMethods');
  paymentMethods.find(({ id }) => id === methodId).expYear = 2024;
  await reference.update({ paymentMethods });
}

/** Resolves to the id of the new payment method. */
export async function addPaymentMethod(login, { cardNumber = TEST_BANK_CARDS[0].cardNumber, isExpired = false } = {}) {
  const sendRequest = await createAccountClient(login);
  const expYear = new Date().getFullYear() + 3;
  const token = createLocalToken({ cardNumber, expMonth: 12, expYear, nonce: randomUUID() });
  const { paymentMethodId } = await sendRequest('POST', '/v1/payment-methods', { token });
  if (isExpired) await expirePaymentMethod(login, paymentMethodId);
  return paymentMethodId;
}

async function requestQuote(sendRequest, { service = 'on_demand', seats = 1, luggage = 0, reference }) {
  const { now, onDemand, shuttle } = await fetchCatalogue();
  const travelAt = new Date(Date.parse(now) + TWO_DAYS_MS).toISOString();
  if (service === 'on_demand') {
    const ends = { pickupStopId: onDemand.stops[0].id, dropoffStopId: onDemand.stops.at(-1).id };
    return sendRequest('POST', '/v1/quotes/on-demand', { ...ends, travelAt, seats });
  }
  const ends = { direction: 'from_terminal', terminal: 'airport', hotelId: shuttle.hotels[0].id };
  return sendRequest('POST', '/v1/quotes/shuttle', { ...ends, travelAt, seats, luggage, reference });
}

/** Resolves to a booking that was really charged. `travelAtMs` may be outside the booking window. */
export async function createBooking(login, { travelAtMs, sourceId, ...request } = {}) {
  const sendRequest = await createAccountClient(login);
  const { wallet } = await sendRequest('GET', '/v1/wallet');
  const chosenSourceId = sourceId ?? wallet.paymentMethods[0]?.id ?? (await addPaymentMethod(login));
  const quoteId = (await requestQuote(sendRequest, request)).quotes[0].id;
  if (travelAtMs !== undefined) {
    const quote = getAdminClients().database.doc(`quotes/${quoteId}`);
    await quote.update({ 'trip.travelAt': new Date(travelAtMs).toISOString() });
  }
  return (await sendRequest('POST', '/v1/bookings', { quoteId, sourceId: chosenSourceId })).booking;
}

export async function expireQuotes({ userId }) {
  const { docs } = await getAdminClients().database.collection('quotes').where('userId', '==', userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ expiresAt: new Date(0).toISOString() })));
}
