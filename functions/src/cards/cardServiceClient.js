// The HTTP client of the operator's card service. docs/operator.md has the contract.
import { TRAVEL_CARD_TYPES } from '@waslet/core/cards/schemas.js';
import * as z from 'zod/mini';

const DEFAULT_TIMEOUT_MS = 5000;
const HISTORY_PAGE_SIZE = 20;

const id = z.string().check(z.minLength(1));
const instant = z.iso.datetime({ offset: true });
const translations = z.object({ en: z.string(), mt: z.nullish(z.string()) });

const RESPONSE_SCHEMAS = {
  verify: z.object({ card: z.nullable(z.object({ id, type: z.enum(TRAVEL_CARD_TYPES) })) }),
  balance: z.object({ balanceCents: z.int() }),
  history: z.object({
    transactions: z.array(z.object({ id, occurredAt: instant, amountCents: z.int(), description: translations })),
    nextCursor: z.nullable(z.string()),
  }),
  offers: z.object({ offers: z.array(z.object({ id, title: translations, validUntil: instant })) }),
  debit: z.object({ outcome: z.enum(['ok', 'insufficient_balance', 'declined']) }),
  reverse: z.object({ amountCents: z.int().check(z.nonnegative()) }),
};

/** Every method rejects on a timeout, a status other than 2xx, or a body that breaks the contract. */
export function createCardServiceClient({ url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const baseUrl = url.replace(/\/$/, '');
  const headers = { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
  const getCardPath = (cardId) => `/cards/${encodeURIComponent(cardId)}`;

  async function sendRequest(operation, method, path, body) {
    let response;
    try {
      const signal = AbortSignal.timeout(timeoutMs);
      response = await fetch(baseUrl + path, {
        method,
        headers,
        body: JSON.stringify(body),
        // Not 'error': with it, Node 20's fetch loses `signal` in a garbage collection, and a stalled body is never aborted.
        redirect: 'manual',
        signal,
      });
      const text = await response.text();
      if (response.ok) return RESPONSE_SCHEMAS[operation].parse(JSON.parse(text));
    } catch (error) {
      // Only the name is kept, because a parser's message can quote the body, which may echo card details.
      throw new Error(`The card service's ${operation} operation failed with ${error.cause?.code ?? error.name}.`);
    }
    throw new Error(`The card service's ${operation} operation failed with status ${response.status}.`);
  }

  return {
    verifyCard: ({ cardNumber, birthDate }) =>
      sendRequest('verify', 'POST', '/verifications', { cardNumber, birthDate }),
    fetchBalance: (cardId) => sendRequest('balance', 'GET', `${getCardPath(cardId)}/balance`),
    fetchOffers: (cardId) => sendRequest('offers', 'GET', `${getCardPath(cardId)}/offers`),
    fetchHistory(cardId, cursor) {
      const query = new URLSearchParams({ limit: HISTORY_PAGE_SIZE, ...(cursor && { cursor }) });
      return sendRequest('history', 'GET', `${getCardPath(cardId)}/transactions?${query}`);
    },
    debitCard: (bookingId, { cardId, amountCents }) =>
      sendRequest('debit', 'PUT', `/debits/${bookingId}`, { cardId, amountCents }),
    reverseDebit: (bookingId) => sendRequest('reverse', 'PUT', `/reversals/${bookingId}`, {}),
  };
}
