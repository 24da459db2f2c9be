// What deleting an account does to its quotes and bookings.
import { isCancellable, STATUSES_BY_LIST } from '@waslet/core/bookings/rules.js';
import { getTombstoneReference } from '../account/authenticate.js';
import { deleteQueryResults, processQueryResults, updateQueryResults } from '../queryPages.js';
import { ABANDONMENT, CANCELLATION, transitionBooking } from './transitionBooking.js';

const ANONYMISED_FIELDS = {
  userId: null,
  reference: null,
  hotelId: null,
  pickupStopId: null,
  dropoffStopId: null,
  pickup: null,
  dropoff: null,
  paymentSource: null,
  paymentRef: null,
  paymentLabel: null,
};

const queryBookings = (database, userId) => database.collection('bookings').where('userId', '==', userId);

/** Counts the future bookings that a deletion now would refund, and those that it would not. */
export async function summariseDeletion({ database, clock }, userId) {
  const nowMs = clock.getTimeMs();
  const { docs } = await queryBookings(database, userId).where('status', '==', 'confirmed').get();
  const bookings = docs.map((snapshot) => snapshot.data()).filter(({ travelAt }) => Date.parse(travelAt) >= nowMs);
  const cancellableBookings = bookings.filter((booking) => isCancellable(booking, nowMs));
  return {
    refundedCount: cancellableBookings.length,
    refundCents: cancellableBookings.reduce((sum, { priceCents }) => sum + priceCents, 0),
    forfeitedCount: bookings.length - cancellableBookings.length,
  };
}

/** Deadlines are compared with the time of the request, so a deletion that the sweep resumes refunds no less. */
export async function refundOpenBookings(services, userId) {
  const { database } = services;
  const requestedAtMs = (await getTombstoneReference(database, userId).get()).get('requestedAtMs');
  const openBookings = queryBookings(database, userId).where('status', 'in', STATUSES_BY_LIST.upcoming);
  await processQueryResults(openBookings, async ({ id }) => {
    // A pending booking may be confirmed at any moment, so both transitions are tried in this order.
    const booking = await transitionBooking(services, id, 'pending_payment', ABANDONMENT);
    if (isCancellable(booking, requestedAtMs)) await transitionBooking(services, id, 'confirmed', CANCELLATION);
  });
}

export async function anonymiseBookings({ database }, userId) {
  await deleteQueryResults(database.collection('quotes').where('userId', '==', userId));
  await updateQueryResults(queryBookings(database, userId), ANONYMISED_FIELDS);
}
