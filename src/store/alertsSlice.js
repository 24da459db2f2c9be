import { createSlice } from '@reduxjs/toolkit';
import { getAlertsPath } from '@waslet/core/api/paths.js';
import { transitApi } from './transitApi';

/** The server's last list of all alerts, for offline use. */
export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { answer: null },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(transitApi.endpoints.getAnswer.matchFulfilled, (state, { payload: answer, meta }) => {
      const isFullList = meta.arg.originalArgs.startsWith(`${getAlertsPath()}?lang=`);
      if (isFullList && answer.realtime !== 'none') state.answer = answer;
    });
  },
  selectors: {
    selectSavedAlerts: (alerts) => alerts.answer,
  },
});

export const { selectSavedAlerts } = alertsSlice.selectors;
