// `linkAttempts/{id}` holds `{ userId, last4, attemptedAtMs }` for each attempt that failed or is in progress.
import { RequestError } from '@waslet/core/api/RequestError.js';
import { requireActiveUser } from '../account/authenticate.js';
import { deleteQueryResults, updateQueryResults } from '../queryPages.js';

const WINDOW_MS = 24 * 60 * 60_000;
const MAX_ATTEMPTS_BY_FIELD = { userId: 5, last4: 10 };

const getAttemptCollection = (database) => database.collection('linkAttempts');

async function exceedsLimit(database, attempt, field) {
  const { docs } = await getAttemptCollection(database).where(field, '==', attempt[field]).get();
  const recentAttempts = docs.filter((other) => attempt.attemptedAtMs - other.get('attemptedAtMs') < WINDOW_MS);
  return recentAttempts.length > MAX_ATTEMPTS_BY_FIELD[field];
}

/**
 * Resolves to the result of `verifyCard()`, where null is a failed attempt. The attempt is stored before the attempts
 * are counted, so parallel requests see each other and cannot exceed a limit together.
 */
export async function limitLinkAttempts({ database, clock }, { userId, last4 }, verifyCard) {
  const attempt = { userId, last4, attemptedAtMs: clock.getTimeMs() };
  const reference = getAttemptCollection(database).doc();
  await database.runTransaction(async (transaction) => {
    await requireActiveUser(transaction, database, userId);
    transaction.set(reference, attempt);
  });

  let hasFailed = false;
  try {
    for (const field of Object.keys(MAX_ATTEMPTS_BY_FIELD)) {
      if (await exceedsLimit(database, attempt, field)) {
        throw new RequestError(429, 'too_many_attempts', 'Too many attempts to link a card failed in 24 hours.');
      }
    }
    const card = await verifyCard();
    hasFailed = card === null;
    return card;
  } finally {
    if (!hasFailed) await reference.delete();
  }
}

/** The attempts still count against their digits, so deleting an account does not grant more guesses. */
export function anonymiseLinkAttempts({ database }, userId) {
  return updateQueryResults(getAttemptCollection(database).where('userId', '==', userId), { userId: null });
}

export function deleteExpiredLinkAttempts({ database, clock }) {
  return deleteQueryResults(getAttemptCollection(database).where('attemptedAtMs', '<=', clock.getTimeMs() - WINDOW_MS));
}
