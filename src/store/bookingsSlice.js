import { createSelector, createSlice } from '@reduxjs/toolkit';
import { STATUSES_BY_LIST } from '@waslet/core/bookings/rules.js';
import { findById } from '../utils/findById';
import { changeUser, selectUser } from './sessionSlice';

// 'unknown' exists only on the phone: the confirm request was sent, and no response has arrived.
const RANKS_BY_STATUS = { unknown: 0, pending_payment: 1, confirmed: 2, cancelled: 3, completed: 3, failed: 3 };
const NO_BOOKINGS = [];

/** True until the server has said whether the payment succeeded. */
export function isUnsettled({ status }) {
  return RANKS_BY_STATUS[status] < RANKS_BY_STATUS.confirmed;
}

/** The session and the bookings are stored separately, so an interrupted write can leave their uids apart. */
function resetForUser(state, uid) {
  if (state.uid !== uid) Object.assign(state, { uid, bookings: [] });
}

/** A status never moves backwards, so a slow response cannot undo a newer one. */
function upsertBooking({ bookings }, booking) {
  const index = bookings.findIndex(({ id }) => id === booking.id);
  if (index === -1) bookings.push(booking);
  else if (RANKS_BY_STATUS[booking.status] >= RANKS_BY_STATUS[bookings[index].status]) bookings[index] = booking;
}

/** The bookings of user `uid` that the phone has seen. They are persisted, so tickets open offline. */
export const bookingsSlice = createSlice({
  name: 'bookings',
  initialState: { uid: null, bookings: [] },
  reducers: {
    saveBooking(state, { payload: { uid, booking } }) {
      resetForUser(state, uid);
      upsertBooking(state, booking);
    },

    /** Replaces `list`. Only `idsAtRequest` can be removed: a booking saved since then is newer than the response. */
    saveBookingList(state, { payload: { uid, list, bookings, idsAtRequest } }) {
      resetForUser(state, uid);
      const hasLeftList = ({ id, status }) =>
        STATUSES_BY_LIST[list].includes(status) && idsAtRequest.includes(id) && !findById(bookings, id);
      state.bookings = state.bookings.filter((booking) => !hasLeftList(booking));
      for (const booking of bookings) upsertBooking(state, booking);
    },

    discardUnknownBooking(state, { payload: bookingId }) {
      state.bookings = state.bookings.filter(({ id, status }) => id !== bookingId || status !== 'unknown');
    },
  },
  extraReducers(builder) {
    builder.addCase(changeUser, () => bookingsSlice.getInitialState());
  },
});

export const { saveBooking, saveBookingList, discardUnknownBooking } = bookingsSlice.actions;

export function selectBookings(state) {
  return state.bookings.uid === selectUser(state)?.uid ? state.bookings.bookings : NO_BOOKINGS;
}

/** `{ upcoming, past }`: the soonest first, and the latest first. */
export const selectBookingLists = createSelector([selectBookings], (bookings) => {
  const sorted = [...bookings].sort((first, second) => Date.parse(first.travelAt) - Date.parse(second.travelAt));
  const isPast = ({ status }) => STATUSES_BY_LIST.past.includes(status);
  return { upcoming: sorted.filter((booking) => !isPast(booking)), past: sorted.filter(isPast).reverse() };
});
