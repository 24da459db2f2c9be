// `pushTokens/{hash of the token}` holds `{ userId, token, registeredAtMs }`, so a token has one owner.
import * as z from 'zod/mini';
import { requireActiveUser } from '../account/authenticate.js';
import { hashToDocumentId } from '../documentId.js';

const MAX_TOKENS_PER_USER = 10;
const TOKEN_BODY_SCHEMA = z.strictObject({ token: z.string().check(z.minLength(1), z.maxLength(4096)) });

export function getPushTokenReference(database, token) {
  return database.collection('pushTokens').doc(hashToDocumentId(token));
}

export function queryPushTokens(database, userId) {
  return database.collection('pushTokens').where('userId', '==', userId);
}

export function createPushTokenEndpoints({ database, clock }) {
  /** Takes the token from its previous owner, and drops the user's oldest tokens beyond the limit. */
  function registerToken({ userId, body: { token } }) {
    const reference = getPushTokenReference(database, token);
    return database.runTransaction(async (transaction) => {
      await requireActiveUser(transaction, database, userId);
      const { docs } = await transaction.get(queryPushTokens(database, userId));
      const otherTokens = docs
        .filter(({ id }) => id !== reference.id)
        .sort((first, second) => second.get('registeredAtMs') - first.get('registeredAtMs'));
      for (const { ref } of otherTokens.slice(MAX_TOKENS_PER_USER - 1)) transaction.delete(ref);
      transaction.set(reference, { userId, token, registeredAtMs: clock.getTimeMs() });
    });
  }

  function removeToken({ userId, body: { token } }) {
    return database.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getPushTokenReference(database, token));
      if (snapshot.get('userId') === userId) transaction.delete(snapshot.ref);
    });
  }

  return [
    { method: 'PUT', path: '/v1/push-token', bodySchema: TOKEN_BODY_SCHEMA, handle: registerToken },
    // A POST, because the token must stay out of URLs and Google's front end refuses a DELETE with a body.
    { method: 'POST', path: '/v1/push-token/removal', bodySchema: TOKEN_BODY_SCHEMA, handle: removeToken },
  ];
}
