import { describeSubject, getFavouriteKey } from '@waslet/core/favourites/favourite.js';
import { buildFeedZip, getTestPoint } from '@waslet/core/testing/feedBuilder.js';
import { encodeRealtime } from '@waslet/core/testing/realtimeBuilder.js';
import { createFanOutHandler } from '../../../functions/src/pushes/fanOutHandler.js';
import { getPushTokenReference } from '../../../functions/src/pushes/pushTokens.js';
import { createFavouritesWriteHandler } from '../../../functions/src/pushes/subscriptions.js';
import { listFavouriteTargets } from '../../../functions/src/pushes/targets.js';
import { startFeedServer } from '../../../functions/src/testing/feedServer.js';
import { createServedTimetableReader } from '../../../functions/src/timetable/servedTimetable.js';
import { createNetworkCache } from '../../../functions/src/transit/networkCache.js';
import { createLocalPushSender } from '../../push/localPushQueue.js';
import { createTransitFixture } from './transitFixture.js';

export const ROUTE_IDS = Array.from({ length: 40 }, (_, index) => `r${index + 1}`);

const USERS_PER_BATCH = 125;

/** Every route runs from `firstStopId`, which has code 1001 and stands at the origin, to stop B. */
export function buildPushFeed(firstStopId = 'A') {
  const trips = ROUTE_IDS.map((route) => [`trip-${route}`, { route, calls: `${firstStopId} 23:00 > B 23:10` }]);
  return buildFeedZip({ trips: Object.fromEntries(trips), stops: { [firstStopId]: { east: 0, code: '1001' } } });
}

function buildFavourite(kind, subject, notify = true) {
  return { ...describeSubject(kind, subject), id: 'id', notify, createdAt: '2026-03-01T00:00:00.000Z' };
}

export const buildStopFavourite = () =>
  buildFavourite('stop', { id: 'A', code: '1001', name: 'A', ...getTestPoint(0) });
export const buildRouteFavourite = (id, notify) => buildFavourite('route', { id, shortName: id, longName: id }, notify);
export const buildPlaceFavourite = (eastMetres) =>
  buildFavourite('place', { name: 'Home', ...getTestPoint(eastMetres) });

export function toFavouriteEntries(favourites) {
  return Object.fromEntries(favourites.map((favourite) => [getFavouriteKey(favourite), favourite]));
}

/** The fan-out and the favourites trigger on an empty Firestore project, with the local push sender. */
export async function createPushFixture(t) {
  const { database, clock, logger, importFeed } = await createTransitFixture(t);
  await importFeed(buildPushFeed());
  const alertServer = await startFeedServer(t, encodeRealtime([], clock.getTimeMs()));
  const settings = { realtimeFeeds: [{ url: alertServer.url, kind: 'alerts' }], regionDirectory: import.meta.dirname };
  const services = { database, clock, logger, settings, pushSender: createLocalPushSender({ database }) };
  const handleFavouritesWrite = createFavouritesWriteHandler(services);

  function writeUser(batch, userId, favourites, profile) {
    const token = `token-${userId}`;
    batch.set(database.doc(`users/${userId}`), { displayName: '', locale: 'en', pushEnabled: true, ...profile });
    batch.set(database.doc(`favourites/${userId}`), { entries: toFavouriteEntries(favourites) });
    batch.set(getPushTokenReference(database, token), { userId, token, registeredAtMs: 0 });
    return batch;
  }

  /** Stores a user with one phone, and runs the trigger. */
  async function saveUser(userId, favourites, profile) {
    await writeUser(database.batch(), userId, favourites, profile).commit();
    await handleFavouritesWrite({ params: { userId } });
  }

  /** Stores many users with their index entries in batches. `getFavourites` takes the user's index. */
  async function seedUsers(userCount, getFavourites) {
    const readServedTimetable = createServedTimetableReader(services.database);
    const { network } = await createNetworkCache({ ...services, ...settings, readServedTimetable }).reloadLatest();
    const timetableVersion = network.timetable.version;
    for (let startIndex = 0; startIndex < userCount; startIndex += USERS_PER_BATCH) {
      const batch = database.batch();
      for (let index = startIndex; index < Math.min(userCount, startIndex + USERS_PER_BATCH); index++) {
        const targets = listFavouriteTargets(network, getFavourites(index));
        writeUser(batch, `user-${index}`, getFavourites(index));
        batch.set(database.doc(`subscriptions/user-${index}`), { targets, timetableVersion });
      }
      await batch.commit();
    }
  }

  /** Every call of `send`, as `{ id, tokens, message }`. */
  const sentPushes = [];

  /** Runs a new instance of the fan-out. `afterSend` may throw, which stands for a crash before the push is recorded. */
  function runFanOut({ afterSend } = {}) {
    async function send(push) {
      await services.pushSender.send(push);
      sentPushes.push(push);
      afterSend?.(push);
    }
    return createFanOutHandler({ ...services, pushSender: { send } })();
  }

  return {
    ...services,
    alertServer,
    importFeed,
    saveUser,
    seedUsers,
    runFanOut,
    sentPushes,
    publishAlerts: (...alerts) => alertServer.setReply(encodeRealtime(alerts, clock.getTimeMs())),
    listRecipients: () => sentPushes.map(({ tokens }) => tokens[0].replace('token-', '')).sort(),
    countQueuedMessages: async () => (await database.collection('devPushQueue').count().get()).data().count,
  };
}
