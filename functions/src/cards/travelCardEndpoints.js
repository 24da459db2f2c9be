import { createNotFoundError } from '@waslet/core/api/RequestError.js';
import { LINK_CARD_SCHEMA } from '@waslet/core/cards/schemas.js';
import * as z from 'zod/mini';
import { callCardService, createCardServiceUnavailableError, requireCardService } from './callCardService.js';
import { readCardDetails } from './cardCache.js';
import { linkTravelCard } from './linkTravelCard.js';
import { buildTransactionRecord, buildTravelCardRecord, buildWalletRecord, listOfferRecords } from './walletRecords.js';
import { readWallet, updateWallet } from './walletStore.js';

const SEEN_OFFERS_BODY_SCHEMA = z.strictObject({
  offerIds: z.array(z.string().check(z.maxLength(200))).check(z.maxLength(100)),
});

function requireTravelCard({ travelCards }, travelCardId) {
  const travelCard = travelCards.find(({ id }) => id === travelCardId);
  if (!travelCard) throw createNotFoundError('source', travelCardId);
  return travelCard;
}

async function readHistoryPage(services, travelCard, cursor) {
  if (cursor) return callCardService(services, (client) => client.fetchHistory(travelCard.externalCardId, cursor));
  requireCardService(services);
  const details = await readCardDetails(services, travelCard);
  if (!details) throw createCardServiceUnavailableError();
  return details.history;
}

export function createTravelCardEndpoints(services) {
  async function linkCard({ userId, body }) {
    const { wallet, travelCardId } = await linkTravelCard(services, userId, body);
    return { wallet: await buildWalletRecord(services, wallet), travelCardId };
  }

  async function getCard({ userId, params, query }) {
    const wallet = await readWallet(services, userId);
    const travelCard = requireTravelCard(wallet, params.id);
    const details = await readCardDetails(services, travelCard);
    const context = { defaultId: wallet.defaultId, nowMs: services.clock.getTimeMs(), language: query.lang };
    return {
      travelCard: buildTravelCardRecord(travelCard, details, context),
      offers: listOfferRecords(travelCard, details, context),
    };
  }

  async function listTransactions({ userId, params, query }) {
    const travelCard = requireTravelCard(await readWallet(services, userId), params.id);
    const { transactions, nextCursor } = await readHistoryPage(services, travelCard, query.cursor);
    return { transactions: transactions.map((entry) => buildTransactionRecord(entry, query.lang)), nextCursor };
  }

  async function markOffersSeen({ userId, params, body: { offerIds } }) {
    const wallet = await updateWallet(services, userId, (currentWallet) => {
      const travelCard = requireTravelCard(currentWallet, params.id);
      const markCard = (card) => (card === travelCard ? { ...card, seenOfferIds: offerIds } : card);
      return { ...currentWallet, travelCards: currentWallet.travelCards.map(markCard) };
    });
    return { wallet: await buildWalletRecord(services, wallet) };
  }

  return [
    { method: 'POST', path: '/v1/travel-cards', bodySchema: LINK_CARD_SCHEMA, handle: linkCard },
    { method: 'GET', path: '/v1/travel-cards/:id', handle: getCard },
    { method: 'GET', path: '/v1/travel-cards/:id/transactions', handle: listTransactions },
    {
      method: 'PUT',
      path: '/v1/travel-cards/:id/seen-offers',
      bodySchema: SEEN_OFFERS_BODY_SCHEMA,
      handle: markOffersSeen,
    },
  ];
}
