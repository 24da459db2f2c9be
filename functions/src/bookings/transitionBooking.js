import { attemptReversal, PENDING_REFUND, recordReversal } from '../payments/reversals.js';
import { releaseSeats } from './seats.js';

const SEATLESS_STATUSES = ['failed', 'cancelled'];

export const CANCELLATION = { status: 'cancelled', refund: PENDING_REFUND };
/** Ends a pending booking whose charge may or may not have been taken. */
export const ABANDONMENT = { status: 'failed', failureReason: 'payment_unavailable', refund: PENDING_REFUND };

/**
 * Every change of a booking's status goes through here. It applies `changes` only if the status is still `fromStatus`;
 * the same transaction releases the seats and records a reversal that is owed. Resolves to the booking as it then is.
 */
export async function transitionBooking(services, bookingId, fromStatus, changes) {
  const { database } = services;
  const reference = database.collection('bookings').doc(bookingId);

  const { booking, isReversalOwed } = await database.runTransaction(async (transaction) => {
    const currentBooking = (await transaction.get(reference)).data();
    if (currentBooking.status !== fromStatus) return { booking: currentBooking, isReversalOwed: false };

    transaction.update(reference, changes);
    if (currentBooking.service === 'on_demand' && SEATLESS_STATUSES.includes(changes.status)) {
      releaseSeats(transaction, database, currentBooking);
    }
    if (changes.refund) recordReversal(transaction, database, currentBooking);
    return { booking: { ...currentBooking, ...changes }, isReversalOwed: Boolean(changes.refund) };
  });

  return isReversalOwed ? { ...booking, refund: await attemptReversal(services, booking) } : booking;
}
