// A deletion starts with the tombstone `deletions/{uid}`, which the rules and the functions honour at once.
import { RequestError } from '@waslet/core/api/RequestError.js';
import { anonymiseBookings, refundOpenBookings } from '../bookings/deleteBookings.js';
import { anonymiseLinkAttempts } from '../cards/linkAttempts.js';
import { deleteWallet } from '../cards/walletStore.js';
import { deleteQueryResults } from '../queryPages.js';
import { getTombstoneReference } from './authenticate.js';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;
// The rules cannot see that an Auth user is gone, so the tombstone outlives every ID token, which lasts one hour.
const TOMBSTONE_RETENTION_MS = 24 * 60 * 60_000;

async function deleteProfileAndFavourites({ database }, userId) {
  const batch = database.batch();
  for (const name of ['users', 'favourites', 'subscriptions']) batch.delete(database.collection(name).doc(userId));
  await batch.commit();
}

async function deletePushRecords({ database }, userId) {
  for (const name of ['pushTokens', 'deliveries']) {
    await deleteQueryResults(database.collection(name).where('userId', '==', userId));
  }
}

async function deleteAuthUser({ auth }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** In order. Each takes `(services, userId)` and is idempotent, because a broken run starts again from the first. */
const DELETION_STEPS = [
  refundOpenBookings,
  anonymiseBookings,
  deleteWallet,
  anonymiseLinkAttempts,
  deleteProfileAndFavourites,
  deletePushRecords,
  deleteAuthUser,
];

/** Never rejects: the tombstone stays incomplete after a failure, and the sweep resumes it. */
async function runDeletion(services, userId) {
  const { database, clock, logger } = services;
  try {
    for (const runStep of DELETION_STEPS) await runStep(services, userId);
    await getTombstoneReference(database, userId).set({ completedAtMs: clock.getTimeMs() });
  } catch (error) {
    logger.error('An account deletion failed and will be resumed.', { cause: error.code ?? error.name });
  }
}

/** A sweep task: resumes broken deletions and removes expired tombstones. */
export async function resumeDeletions(services) {
  const tombstones = services.database.collection('deletions');
  const { docs } = await tombstones.where('completedAtMs', '==', null).get();
  for (const { id: userId } of docs) await runDeletion(services, userId);
  await deleteQueryResults(tombstones.where('completedAtMs', '<', services.clock.getTimeMs() - TOMBSTONE_RETENTION_MS));
}

export function createDeletionEndpoints(services) {
  async function deleteUser({ userId, signedInAtMs }) {
    if (services.clock.getAuthTimeMs() - signedInAtMs > MAX_SIGN_IN_AGE_MS) {
      throw new RequestError(403, 'sign_in_too_old', 'Deleting an account needs a sign-in within the last 5 minutes.');
    }
    const tombstone = { requestedAtMs: services.clock.getTimeMs(), completedAtMs: null };
    await getTombstoneReference(services.database, userId).set(tombstone);
    await runDeletion(services, userId);
    return {};
  }
  return [{ method: 'DELETE', path: '/v1/user', handle: deleteUser }];
}
