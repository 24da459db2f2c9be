// `wallets/{uid}` holds a wallet (core/cards/wallet.js). Each travel card in it also has a claim and a cache document.
import { createNotFoundError, RequestError } from '@waslet/core/api/RequestError.js';
import { EMPTY_WALLET, findSource, isSourceExpired } from '@waslet/core/cards/wallet.js';
import { requireActiveUser } from '../account/authenticate.js';
import { hashToDocumentId } from '../documentId.js';
import { getCardCacheReference } from './cardCache.js';

const MAX_SOURCES_PER_KIND = 10;

export function getWalletReference(database, userId) {
  return database.collection('wallets').doc(userId);
}

export function getClaimReference(database, externalCardId) {
  return database.collection('cardClaims').doc(hashToDocumentId(externalCardId));
}

export function parseWallet(snapshot) {
  return snapshot.data() ?? EMPTY_WALLET;
}

export async function readWallet({ database }, userId) {
  return parseWallet(await getWalletReference(database, userId).get());
}

/** Stores, and resolves to, the result of `changeWallet(wallet, transaction)`. */
export function updateWallet({ database }, userId, changeWallet) {
  const reference = getWalletReference(database, userId);
  return database.runTransaction(async (transaction) => {
    await requireActiveUser(transaction, database, userId);
    const wallet = await changeWallet(parseWallet(await transaction.get(reference)), transaction);
    transaction.set(reference, wallet);
    return wallet;
  });
}

export function releaseTravelCard(transaction, database, { id, externalCardId }) {
  transaction.delete(getClaimReference(database, externalCardId));
  transaction.delete(getCardCacheReference(database, id));
}

export function deleteWallet({ database }, userId) {
  const reference = getWalletReference(database, userId);
  return database.runTransaction(async (transaction) => {
    const { travelCards } = parseWallet(await transaction.get(reference));
    for (const travelCard of travelCards) releaseTravelCard(transaction, database, travelCard);
    transaction.delete(reference);
  });
}

export function requireCapacity(sources) {
  if (sources.length >= MAX_SOURCES_PER_KIND) {
    throw new RequestError(409, 'wallet_full', `A wallet holds at most ${MAX_SOURCES_PER_KIND} sources of each kind.`);
  }
}

export function requireUnexpired(source, nowMs) {
  if (isSourceExpired(source, nowMs)) throw new RequestError(409, 'card_expired', 'The payment method has expired.');
}

export function requireUsableSource(wallet, sourceId, nowMs) {
  const source = findSource(wallet, sourceId);
  if (!source) throw createNotFoundError('source', sourceId);
  requireUnexpired(source, nowMs);
  return source;
}
