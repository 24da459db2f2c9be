import { createSlice } from '@reduxjs/toolkit';

import { findById } from '../utils/findById';

// A reminder is `{ id, link, title, body, notifyAtMs, departAtMs, hasNotification }`. `link` holds the params of the
// Itinerary screen. Without a system notification, the reminder appears as a banner in the app. `isBroken` is present
// only while the text reports a problem of the journey instead of the time to leave.
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { items: [] },
  reducers: {
    saveReminder(state, { payload: reminder }) {
      state.items = [...state.items.filter(({ id }) => id !== reminder.id), reminder];
    },
    removeReminder(state, { payload: reminderId }) {
      state.items = state.items.filter(({ id }) => id !== reminderId);
    },
  },
});

export const { saveReminder, removeReminder } = remindersSlice.actions;

export const selectReminder = (state, reminderId) => findById(state.reminders.items, reminderId);
