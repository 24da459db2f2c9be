// `cardCaches/{travelCardId}` holds what the card service last said of a card. It is for display only, and is in
// Firestore so that a payment on one instance clears it for all.
import { FieldValue } from 'firebase-admin/firestore';
import { updateIfPresent } from '../updateIfPresent.js';

const CACHE_LIFETIME_MS = 5 * 60_000;

export const EMPTY_CARD_CACHE = { details: null, clearCount: 0 };

export function getCardCacheReference(database, travelCardId) {
  return database.collection('cardCaches').doc(travelCardId);
}

/** `clearCount` changes the update time even of an empty cache, so a fetch that began earlier cannot refill it. */
export function clearCardCache({ database }, travelCardId) {
  const reference = getCardCacheReference(database, travelCardId);
  return updateIfPresent(reference, { details: null, clearCount: FieldValue.increment(1) });
}

/** Resolves to null when the card service cannot answer. */
async function fetchDetails({ cardService, clock, logger }, { externalCardId }) {
  if (!cardService) return null;
  const fetchedAtMs = clock.getTimeMs();
  try {
    const [{ balanceCents }, { offers }, history] = await Promise.all([
      cardService.fetchBalance(externalCardId),
      cardService.fetchOffers(externalCardId),
      cardService.fetchHistory(externalCardId),
    ]);
    return { fetchedAtMs, balanceCents, offers, history };
  } catch (error) {
    logger.warn('Reading a travel card failed.', { cause: error.message });
    return null;
  }
}

/**
 * Resolves to `{ fetchedAtMs, balanceCents, offers, history, isStale }`, where `history` is the first page. When the
 * card service fails, the result is the expired entry with `isStale` set, or null if there is none.
 */
export async function readCardDetails(services, travelCard) {
  const snapshot = await getCardCacheReference(services.database, travelCard.id).get();
  const cachedDetails = snapshot.get('details') ?? null;
  const isFresh =
    cachedDetails !== null && Math.abs(services.clock.getTimeMs() - cachedDetails.fetchedAtMs) <= CACHE_LIFETIME_MS;
  if (isFresh) return { ...cachedDetails, isStale: false };

  const details = await fetchDetails(services, travelCard);
  if (!details) return cachedDetails && { ...cachedDetails, isStale: true };
  if (snapshot.exists) await updateIfPresent(snapshot.ref, { details }, { lastUpdateTime: snapshot.updateTime });
  return { ...details, isStale: false };
}
