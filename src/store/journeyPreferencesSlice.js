import { createSlice } from '@reduxjs/toolkit';

export const journeyPreferencesSlice = createSlice({
  name: 'journeyPreferences',
  initialState: { pace: 'normal', stepFree: false },
  reducers: {
    setJourneyPreferences: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { setJourneyPreferences } = journeyPreferencesSlice.actions;
