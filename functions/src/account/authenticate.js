import { RequestError } from '@waslet/core/api/RequestError.js';

// Any other error means that Auth could not be asked, which must not look like a bad session to the app.
const TOKEN_REFUSAL_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

const createUnauthenticatedError = (message) => new RequestError(401, 'unauthenticated', message);

export function getTombstoneReference(database, userId) {
  return database.collection('deletions').doc(userId);
}

/** Call it in every transaction that stores a user's data, so that nothing is stored after their deletion began. */
export async function requireActiveUser(transaction, database, userId) {
  rejectTombstone(await transaction.get(getTombstoneReference(database, userId)));
}

function rejectTombstone(tombstone) {
  if (tombstone.exists) throw createUnauthenticatedError('The account is deleted.');
}

async function verifyToken({ auth, logger }, idToken) {
  try {
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (TOKEN_REFUSAL_CODES.includes(error.code)) throw createUnauthenticatedError('The ID token is not valid.');
    logger.error('Verifying an ID token failed.', { cause: error.code });
    throw new RequestError(503, 'auth_unavailable', 'Firebase Auth is unreachable.');
  }
}

/** Resolves to `{ userId, signedInAtMs }`, taken from the request's Bearer token alone. */
export async function authenticateRequest(services, request) {
  const [, idToken] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  if (!idToken) throw createUnauthenticatedError('The Authorization header needs a Bearer token.');

  const { uid, auth_time: signedInAtSeconds } = await verifyToken(services, idToken);
  rejectTombstone(await getTombstoneReference(services.database, uid).get());
  return { userId: uid, signedInAtMs: signedInAtSeconds * 1000 };
}
