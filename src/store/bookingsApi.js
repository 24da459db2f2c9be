import { STATUSES_BY_LIST } from '@waslet/core/bookings/rules.js';
import { accountApi } from './accountApi';
import { discardUnknownBooking, saveBooking, saveBookingList, selectBookings } from './bookingsSlice';
import { selectUser } from './sessionSlice';
import { waitForUserAnswer } from './waitForUserAnswer';

// The server gives these only after it has found no booking for the quote.
const QUOTE_REFUSAL_CODES = [
  'quote_expired',
  'sold_out',
  'source_not_found',
  'source_not_accepted',
  'card_expired',
  'payment_not_configured',
  'card_service_not_configured',
];

const getBookingPath = (bookingId) => `/v1/bookings/${encodeURIComponent(bookingId)}`;

async function saveAnsweredBooking(_argument, lifecycle) {
  const answer = await waitForUserAnswer(lifecycle);
  if (answer) lifecycle.dispatch(saveBooking(answer));
}

async function saveAnsweredList(list, lifecycle) {
  const idsAtRequest = selectBookings(lifecycle.getState())
    .filter(({ status }) => STATUSES_BY_LIST[list].includes(status))
    .map(({ id }) => id);
  const answer = await waitForUserAnswer(lifecycle);
  if (!answer) return;
  const bookings = answer.pages.flatMap((page) => page.bookings);
  // A saved ticket may be on a page that has not arrived, so none is removed before the last page.
  const isPartial = list === 'upcoming' && answer.pages.every((page) => page.nextCursor);
  lifecycle.dispatch(saveBookingList({ uid: answer.uid, list, bookings, idsAtRequest: isPartial ? [] : idsAtRequest }));
}

export const bookingsApi = accountApi.injectEndpoints({
  endpoints: (build) => ({
    getOnDemandQuotes: build.query({
      query: (body) => ({ path: '/v1/quotes/on-demand', method: 'POST', body }),
      transformResponse: ({ quotes }) => quotes,
      // A quote can be used once, so it must not outlive its form.
      keepUnusedDataFor: 0,
    }),
    createShuttleQuote: build.mutation({
      query: (body) => ({ path: '/v1/quotes/shuttle', method: 'POST', body }),
      transformResponse: ({ quotes }) => quotes[0],
    }),
    confirmBooking: build.mutation({
      query: (body) => ({ path: '/v1/bookings', method: 'POST', body }),
      onQueryStarted: saveAnsweredBooking,
    }),
    cancelBooking: build.mutation({
      query: (bookingId) => ({ path: `${getBookingPath(bookingId)}/cancel`, method: 'POST' }),
      onQueryStarted: saveAnsweredBooking,
    }),
    getBooking: build.query({
      query: (bookingId) => ({ path: getBookingPath(bookingId) }),
      onQueryStarted: saveAnsweredBooking,
    }),
    getBookingList: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg: list, pageParam: cursor }) => ({ path: '/v1/bookings', params: { list, cursor } }),
      onQueryStarted: saveAnsweredList,
    }),
    getDeletionSummary: build.query({
      query: () => ({ path: '/v1/user/deletion-summary' }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCancelBookingMutation,
  useCreateShuttleQuoteMutation,
  useGetBookingListInfiniteQuery,
  useGetBookingQuery,
  useGetDeletionSummaryQuery,
  useGetOnDemandQuotesQuery,
} = bookingsApi;

/** True when `error` of `payForQuote` proves that nothing was booked or charged. */
export function isQuoteRefusal(error) {
  return QUOTE_REFUSAL_CODES.includes(error?.code);
}

/**
 * Confirms `quote`, and resolves to `{ error }`. The booking is saved with status 'unknown' first and keeps it after
 * any error but a refusal, so that a retry, even after a restart, sends the same quote id, which is the idempotency key.
 */
export const payForQuote = (quote, sourceId) => async (dispatch, getState) => {
  const { uid } = selectUser(getState());
  dispatch(saveBooking({ uid, booking: { ...quote, status: 'unknown', paymentRef: sourceId } }));
  const request = { quoteId: quote.id, sourceId };
  const { error } = await dispatch(bookingsApi.endpoints.confirmBooking.initiate(request, { track: false }));
  if (isQuoteRefusal(error)) dispatch(discardUnknownBooking(quote.id));
  return { error };
};
