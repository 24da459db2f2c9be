import { createSlice } from '@reduxjs/toolkit';

// A reminder is `{ id, link, title, body, notifyAtMs, departAtMs, hasNotification }`. `link` holds the params of the
// Itinerary screen. Without a system notification, the reminder appears as a banner in the app.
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
