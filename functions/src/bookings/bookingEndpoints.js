import { createInvalidRequestError, createNotFoundError, RequestError } from '@waslet/core/api/RequestError.js';
import { isCancellable, STATUSES_BY_LIST } from '@waslet/core/bookings/rules.js';
import { FieldPath } from 'firebase-admin/firestore';
import * as z from 'zod/mini';
import { confirmBooking } from './confirmBooking.js';
import { summariseDeletion } from './deleteBookings.js';
import { CANCELLATION, transitionBooking } from './transitionBooking.js';
import { addCancelDeadline } from './trips.js';

const PAGE_SIZE = 20;
const ID_SCHEMA = z.uuid();
const CONFIRM_BODY_SCHEMA = z.strictObject({ quoteId: ID_SCHEMA, sourceId: ID_SCHEMA });

// A cursor is the `travelAt` and the `id` of the last booking of the previous page.
const CURSOR_SEPARATOR = '_';
const CURSOR_SCHEMA = z.templateLiteral([z.iso.datetime(), CURSOR_SEPARATOR, ID_SCHEMA]);
const LIST_QUERY_SCHEMA = z.object({
  list: z.enum(Object.keys(STATUSES_BY_LIST)),
  cursor: z.optional(z.union([z.literal(''), CURSOR_SCHEMA])),
});

function buildBookingRecord({ userId, ...booking }) {
  return addCancelDeadline(booking);
}

export function createBookingEndpoints(services) {
  const collection = services.database.collection('bookings');

  async function requireOwnBooking(userId, bookingId) {
    const isValidId = ID_SCHEMA.safeParse(bookingId).success;
    const booking = isValidId ? (await collection.doc(bookingId).get()).data() : null;
    if (booking?.userId !== userId) throw createNotFoundError('booking', bookingId);
    return booking;
  }

  async function createBooking({ userId, body }) {
    return { booking: buildBookingRecord(await confirmBooking(services, { ...body, userId })) };
  }

  async function getBooking({ userId, params }) {
    return { booking: buildBookingRecord(await requireOwnBooking(userId, params.id)) };
  }

  async function listBookings({ userId, query }) {
    if (!LIST_QUERY_SCHEMA.safeParse(query).success)
      throw createInvalidRequestError('Invalid value of list or cursor.');
    const direction = query.list === 'upcoming' ? 'asc' : 'desc';
    const listQuery = collection
      .where('userId', '==', userId)
      .where('status', 'in', STATUSES_BY_LIST[query.list])
      .orderBy('travelAt', direction)
      .orderBy(FieldPath.documentId(), direction);
    const pageQuery = query.cursor ? listQuery.startAfter(...query.cursor.split(CURSOR_SEPARATOR)) : listQuery;
    const { docs } = await pageQuery.limit(PAGE_SIZE + 1).get();

    const bookings = docs.slice(0, PAGE_SIZE).map((snapshot) => buildBookingRecord(snapshot.data()));
    if (docs.length <= PAGE_SIZE) return { bookings, nextCursor: null };
    const { travelAt, id } = bookings.at(-1);
    return { bookings, nextCursor: [travelAt, id].join(CURSOR_SEPARATOR) };
  }

  async function cancelBooking({ userId, params }) {
    const nowMs = services.clock.getTimeMs();
    const booking = await requireOwnBooking(userId, params.id);
    if (booking.status === 'cancelled') return { booking: buildBookingRecord(booking) };
    if (booking.status !== 'confirmed') {
      throw new RequestError(409, 'not_cancellable', `A booking with status ${booking.status} cannot be cancelled.`);
    }
    if (!isCancellable(booking, nowMs)) {
      throw new RequestError(409, 'cancel_deadline_passed', 'The deadline for cancelling has passed.');
    }
    return { booking: buildBookingRecord(await transitionBooking(services, booking.id, 'confirmed', CANCELLATION)) };
  }

  return [
    { method: 'POST', path: '/v1/bookings', bodySchema: CONFIRM_BODY_SCHEMA, handle: createBooking },
    { method: 'GET', path: '/v1/bookings', handle: listBookings },
    { method: 'GET', path: '/v1/bookings/:id', handle: getBooking },
    { method: 'POST', path: '/v1/bookings/:id/cancel', handle: cancelBooking },
    { method: 'GET', path: '/v1/user/deletion-summary', handle: ({ userId }) => summariseDeletion(services, userId) },
  ];
}
