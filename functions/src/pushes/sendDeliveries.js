/**
 * The server half of push notifications, handed to `createFunctions` by `createPushSender`.
 *
 * @typedef {object} PushSender
 * @property {(push: { id: string, tokens: string[], message: { alertId, title, body } }) => Promise<void>} send
 *   Sends `message` to each token, or rejects. A push is repeated under the same `id` when the function crashes before
 *   recording it, and a repeated `id` must not be shown again.
 */
import { readQueryPages } from '../queryPages.js';
import { updateIfPresent } from '../updateIfPresent.js';
import { queryPushTokens } from './pushTokens.js';

// A claim that is older belongs to a run that crashed or failed to send.
const CLAIM_TIMEOUT_MS = 2 * 60_000;
const MAX_TEXT_LENGTH = 240;

function truncateText(text) {
  const characters = [...(text ?? '')];
  return characters.length > MAX_TEXT_LENGTH
    ? `${characters.slice(0, MAX_TEXT_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Resolves to whether this run, and no overlapping one, may send `delivery`. */
async function claimDelivery(delivery, nowMs) {
  const claimedAtMs = delivery.get('claimedAtMs');
  if (claimedAtMs !== null && nowMs - claimedAtMs <= CLAIM_TIMEOUT_MS) return false;
  return updateIfPresent(delivery.ref, { claimedAtMs: nowMs }, { lastUpdateTime: delivery.updateTime });
}

async function sendDelivery({ database, clock, pushSender }, delivery, findActiveAlert) {
  if (!(await claimDelivery(delivery, clock.getTimeMs()))) return;

  const { alertId, userId } = delivery.data();
  const profile = await database.collection('users').doc(userId).get();
  if (!profile.exists) {
    // The account was deleted after the delivery was recorded.
    await delivery.ref.delete();
    return;
  }

  const alert = profile.get('pushEnabled') && findActiveAlert(alertId, profile.get('locale'));
  const tokens = alert ? (await queryPushTokens(database, userId).get()).docs.map((entry) => entry.get('token')) : [];
  if (tokens.length > 0) {
    const message = { alertId, title: truncateText(alert.title), body: truncateText(alert.description) };
    await pushSender.send({ id: delivery.id, tokens, message });
  }
  await delivery.ref.update({ status: tokens.length > 0 ? 'sent' : 'skipped' });
}

/** Sends every pending delivery. `findActiveAlert(alertId, language)` gives its text. A failed one stays pending. */
export async function sendPendingDeliveries(services, findActiveAlert) {
  const pendingDeliveries = services.database.collection('deliveries').where('status', '==', 'pending');
  for await (const deliveries of readQueryPages(pendingDeliveries)) {
    const results = await Promise.allSettled(
      deliveries.map((delivery) => sendDelivery(services, delivery, findActiveAlert)),
    );
    const failures = results.filter(({ status }) => status === 'rejected');
    if (failures.length > 0) {
      services.logger.error('Sending pushes failed.', {
        failureCount: failures.length,
        cause: failures[0].reason.message,
      });
    }
  }
}
