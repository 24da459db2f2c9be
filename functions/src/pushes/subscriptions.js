// The index of users by stop and route: `subscriptions/{uid}` holds `{ targets, timetableVersion }`.
import { getTombstoneReference } from '../account/authenticate.js';
import { readQueryPages } from '../queryPages.js';
import { createServedTimetableReader } from '../timetable/servedTimetable.js';
import { createNetworkCache } from '../transit/networkCache.js';
import { listFavouriteTargets } from './targets.js';

// Firestore's limit for `array-contains-any`.
const MAX_TARGETS_PER_QUERY = 30;

/**
 * Rebuilds a user's entry from their current favourites, so the order of trigger events does not matter.
 * Without a `network`, it writes an entry that the next fan-out finds outdated and rebuilds.
 */
function indexUser(database, network, userId) {
  const reference = database.collection('subscriptions').doc(userId);
  return database.runTransaction(async (transaction) => {
    const [tombstone, snapshot] = await transaction.getAll(
      getTombstoneReference(database, userId),
      database.collection('favourites').doc(userId),
    );
    const favourites = Object.values(snapshot.get('entries') ?? {});
    if (tombstone.exists || !favourites.some(({ notify }) => notify)) return transaction.delete(reference);
    if (!network) return transaction.set(reference, { targets: [], timetableVersion: 'none' });
    const targets = listFavouriteTargets(network, favourites);
    return transaction.set(reference, { targets, timetableVersion: network.timetable.version });
  });
}

/** Rebuilds the entries that were resolved against another timetable. */
export async function reindexOutdatedUsers(database, network) {
  const outdatedEntries = database
    .collection('subscriptions')
    .where('timetableVersion', '!=', network.timetable.version);
  for await (const entries of readQueryPages(outdatedEntries)) {
    await Promise.all(entries.map(({ id: userId }) => indexUser(database, network, userId)));
  }
}

/** Yields pages of the ids of users subscribed to any of `targets`, each id once. */
export async function* readSubscriberIdPages(database, targets) {
  const seenUserIds = new Set();
  for (let startIndex = 0; startIndex < targets.length; startIndex += MAX_TARGETS_PER_QUERY) {
    const queryTargets = targets.slice(startIndex, startIndex + MAX_TARGETS_PER_QUERY);
    const query = database.collection('subscriptions').where('targets', 'array-contains-any', queryTargets).select();
    for await (const entries of readQueryPages(query)) {
      const userIds = entries.map(({ id }) => id).filter((userId) => !seenUserIds.has(userId));
      for (const userId of userIds) seenUserIds.add(userId);
      if (userIds.length > 0) yield userIds;
    }
  }
}

/** Returns the handler of writes to `favourites/{userId}`. */
export function createFavouritesWriteHandler({ database, settings, clock, logger }) {
  const networkCache = createNetworkCache({
    readServedTimetable: createServedTimetableReader(database),
    regionDirectory: settings.regionDirectory,
    clock,
    logger,
  });
  return async function handleFavouritesWrite({ params: { userId } }) {
    const latest = await networkCache.getLatest();
    await indexUser(database, latest?.network, userId);
  };
}
