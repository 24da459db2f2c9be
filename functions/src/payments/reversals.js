// `reversals/{bookingId}` exists while money may be owed to a rider. It repeats the booking's payment fields, so the
// debt outlives the anonymisation of the booking.
import { processQueryResults } from '../queryPages.js';
import { GATEWAYS } from './gateways.js';

export const PENDING_REFUND = { status: 'pending', amountCents: null };

/** Call it in the transaction that ends the booking, so that no crash can lose the debt. */
export function recordReversal(transaction, database, { id, paymentSource, paymentRef }) {
  transaction.set(database.collection('reversals').doc(id), { id, paymentSource, paymentRef });
}

/** Resolves to the booking's `refund`. Never rejects: after a failure the refund stays pending for the sweep. */
export async function attemptReversal(services, reversal) {
  const { database, logger } = services;
  try {
    const { amountCents } = await GATEWAYS[reversal.paymentSource].sendReversal(services, reversal);
    const refund = { status: 'refunded', amountCents };
    const batch = database.batch();
    batch.update(database.collection('bookings').doc(reversal.id), { refund });
    batch.delete(database.collection('reversals').doc(reversal.id));
    await batch.commit();
    return refund;
  } catch (error) {
    logger.error('A reversal failed and will be retried.', { bookingId: reversal.id, cause: error.message });
    return PENDING_REFUND;
  }
}

/** A sweep task. */
export function retryReversals(services) {
  const reversals = services.database.collection('reversals');
  return processQueryResults(reversals, (snapshot) => attemptReversal(services, snapshot.data()));
}
