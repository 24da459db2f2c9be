import { COMPLETION_DELAY_MS, MAX_PENDING_MS } from '@waslet/core/bookings/rules.js';
import { deleteQueryResults, processQueryResults } from '../queryPages.js';
import { ABANDONMENT, transitionBooking } from './transitionBooking.js';

/** Applies `changes` to the bookings with `status` whose `timeField` is more than `maxAgeMs` in the past. */
function transitionOverdueBookings(services, { status, timeField, maxAgeMs }, changes) {
  const cutoff = new Date(services.clock.getTimeMs() - maxAgeMs).toISOString();
  const query = services.database.collection('bookings').where('status', '==', status).where(timeField, '<', cutoff);
  return processQueryResults(query, ({ id }) => transitionBooking(services, id, status, changes));
}

export function failStalledBookings(services) {
  const condition = { status: 'pending_payment', timeField: 'createdAt', maxAgeMs: MAX_PENDING_MS };
  return transitionOverdueBookings(services, condition, ABANDONMENT);
}

export function completeBookings(services) {
  const condition = { status: 'confirmed', timeField: 'travelAt', maxAgeMs: COMPLETION_DELAY_MS };
  return transitionOverdueBookings(services, condition, { status: 'completed' });
}

export function deleteExpiredQuotes({ database, clock }) {
  const now = new Date(clock.getTimeMs()).toISOString();
  return deleteQueryResults(database.collection('quotes').where('expiresAt', '<', now));
}
