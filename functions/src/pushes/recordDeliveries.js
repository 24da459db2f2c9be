// `deliveries/{hash of alert id and uid}` holds `{ alertId, userId, status, claimedAtMs }`. It is created once.
// `alertProgress/{hash of alert id}` holds the `doneTargets` whose subscribers all have their delivery.
import { FieldValue } from 'firebase-admin/firestore';
import { hashToDocumentId } from '../documentId.js';
import { readSubscriberIdPages } from './subscriptions.js';
import { listAlertTargets } from './targets.js';

const GRPC_ALREADY_EXISTS = 6;

async function createDeliveries(database, alertId, userIds) {
  const references = userIds.map((userId) => database.collection('deliveries').doc(hashToDocumentId(alertId, userId)));
  const batch = database.batch();
  for (const [index, { exists, ref }] of (await database.getAll(...references)).entries()) {
    if (!exists) batch.create(ref, { alertId, userId: userIds[index], status: 'pending', claimedAtMs: null });
  }
  try {
    await batch.commit();
  } catch (error) {
    if (error.code !== GRPC_ALREADY_EXISTS) throw error;
    // An overlapping run created some of them after the read.
    await createDeliveries(database, alertId, userIds);
  }
}

/**
 * Creates a pending delivery for each subscriber of `alert`. Each target is looked up once, so a user who favourites it
 * later gets nothing, and an edit reaches only the subscribers of the targets that it adds.
 */
export async function recordDeliveries(database, alert) {
  const progressReference = database.collection('alertProgress').doc(hashToDocumentId(alert.id));
  const doneTargets = new Set((await progressReference.get()).get('doneTargets'));
  const newTargets = listAlertTargets(alert).filter((target) => !doneTargets.has(target));
  if (newTargets.length === 0) return;

  for await (const userIds of readSubscriberIdPages(database, newTargets)) {
    await createDeliveries(database, alert.id, userIds);
  }
  await progressReference.set(
    { alertId: alert.id, doneTargets: FieldValue.arrayUnion(...newTargets) },
    { merge: true },
  );
}
