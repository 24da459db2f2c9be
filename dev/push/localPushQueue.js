// The server side of the local PushService: a queue in Firestore, and the dev-only function that phones poll.
// A queue entry holds neither a token nor a uid, so it leaves nothing of a deleted user behind.
import { hashToDocumentId } from '../../functions/src/documentId.js';
import { getPushTokenReference } from '../../functions/src/pushes/pushTokens.js';

const GRPC_ALREADY_EXISTS = 6;

/** @returns {import('../../functions/src/pushes/sendDeliveries.js').PushSender} */
export function createLocalPushSender({ database }) {
  async function enqueueMessage(deliveryId, token, message) {
    const tokenId = getPushTokenReference(database, token).id;
    const reference = database.collection('devPushQueue').doc(hashToDocumentId(deliveryId, tokenId));
    try {
      await reference.create({ deliveryId, tokenId, message, isDelivered: false });
    } catch (error) {
      if (error.code !== GRPC_ALREADY_EXISTS) throw error;
    }
  }

  return {
    async send({ id, tokens, message }) {
      await Promise.all(tokens.map((token) => enqueueMessage(id, token, message)));
    },
  };
}

/** Returns the HTTP handler that takes a token as its body and responds with that token's new messages. */
export function createPushQueueHandler({ database }) {
  function takeEntries(tokenId) {
    const query = database.collection('devPushQueue').where('tokenId', '==', tokenId).where('isDelivered', '==', false);
    return database.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query);
      for (const { ref } of docs) transaction.update(ref, { isDelivered: true });
      return docs.map((entry) => entry.data());
    });
  }

  return async function handlePoll(request, response) {
    const token = await getPushTokenReference(database, request.body).get();
    const messages = [];
    for (const { deliveryId, message } of await takeEntries(token.id)) {
      // The token may have changed owner since the message was queued.
      const delivery = await database.collection('deliveries').doc(deliveryId).get();
      if (token.exists && delivery.get('userId') === token.get('userId')) messages.push(message);
    }
    response.json(messages);
  };
}
