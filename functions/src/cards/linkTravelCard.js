import { randomUUID } from 'node:crypto';
import { RequestError } from '@waslet/core/api/RequestError.js';
import { callCardService, requireCardService } from './callCardService.js';
import { EMPTY_CARD_CACHE, getCardCacheReference } from './cardCache.js';
import { limitLinkAttempts } from './linkAttempts.js';
import { getClaimReference, requireCapacity, updateWallet } from './walletStore.js';

function claimTravelCard(services, userId, travelCard) {
  const { database } = services;
  return updateWallet(services, userId, async (wallet, transaction) => {
    const claim = await transaction.get(getClaimReference(database, travelCard.externalCardId));
    if (claim.exists) throw new RequestError(409, 'card_already_linked', 'The card is linked to an account.');
    requireCapacity(wallet.travelCards);
    transaction.set(claim.ref, { userId });
    transaction.set(getCardCacheReference(database, travelCard.id), EMPTY_CARD_CACHE);
    return { ...wallet, travelCards: [...wallet.travelCards, travelCard] };
  });
}

/**
 * Resolves to `{ wallet, travelCardId }`. `credentials` is `{ cardNumber, birthDate }`; it goes to the card service and
 * nowhere else.
 */
export async function linkTravelCard(services, userId, credentials) {
  requireCardService(services);
  const last4 = credentials.cardNumber.slice(-4);
  const verifiedCard = await limitLinkAttempts(services, { userId, last4 }, async () => {
    const { card } = await callCardService(services, (cardService) => cardService.verifyCard(credentials));
    return card;
  });
  if (!verifiedCard) throw new RequestError(422, 'card_not_verified', 'No card has that number and date of birth.');

  const travelCard = {
    id: randomUUID(),
    externalCardId: verifiedCard.id,
    type: verifiedCard.type,
    cardNumberLast4: last4,
    linkedAt: new Date(services.clock.getTimeMs()).toISOString(),
    seenOfferIds: [],
  };
  return { wallet: await claimTravelCard(services, userId, travelCard), travelCardId: travelCard.id };
}
