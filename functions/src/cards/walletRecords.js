// The records that the app receives. Each lists its fields, so the ids of the outside services never leave the server.
import { isMethodExpired } from '@waslet/core/cards/wallet.js';
import { readCardDetails } from './cardCache.js';

const translateText = (translations, language) => (language === 'mt' && translations.mt) || translations.en;
const formatInstant = (instant) => new Date(instant).toISOString();

/** The offers that are still valid, new ones first. `details` may be null. */
export function listOfferRecords({ seenOfferIds }, details, { nowMs, language }) {
  return (details?.offers ?? [])
    .filter(({ validUntil }) => Date.parse(validUntil) >= nowMs)
    .map(({ id, title, validUntil }) => ({
      id,
      title: translateText(title, language),
      validUntil: formatInstant(validUntil),
      isNew: !seenOfferIds.includes(id),
    }))
    .sort((first, second) => second.isNew - first.isNew);
}

export function buildTransactionRecord({ id, occurredAt, amountCents, description }, language) {
  return { id, occurredAt: formatInstant(occurredAt), amountCents, description: translateText(description, language) };
}

export function buildTravelCardRecord(travelCard, details, { defaultId, nowMs }) {
  const { id, type, cardNumberLast4, linkedAt } = travelCard;
  return {
    id,
    type,
    cardNumberLast4,
    linkedAt,
    isDefault: id === defaultId,
    balanceCents: details?.balanceCents ?? null,
    balanceAt: details && formatInstant(details.fetchedAtMs),
    isStale: details?.isStale ?? false,
    newOfferCount: listOfferRecords(travelCard, details, { nowMs }).filter(({ isNew }) => isNew).length,
  };
}

function buildMethodRecord(method, { defaultId, nowMs }) {
  const { id, brand, last4, expMonth, expYear, addedAt } = method;
  const isExpired = isMethodExpired(method, nowMs);
  return { id, brand, last4, expMonth, expYear, addedAt, isDefault: id === defaultId, isExpired };
}

export async function buildWalletRecord(services, { defaultId, travelCards, paymentMethods }) {
  const context = { defaultId, nowMs: services.clock.getTimeMs() };
  const loadCardRecord = async (card) => buildTravelCardRecord(card, await readCardDetails(services, card), context);
  return {
    defaultId,
    travelCards: await Promise.all(travelCards.map(loadCardRecord)),
    paymentMethods: paymentMethods.map((method) => buildMethodRecord(method, context)),
  };
}
