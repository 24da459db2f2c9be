import { createSlice } from '@reduxjs/toolkit';
import { getLegStart } from '@waslet/core/guidance/progress.js';
import { changeUser } from './sessionSlice';

// `link` holds the params of the Itinerary screen. `option` is the server's latest version of the journey, so that
// guidance restarts with no connection. `confirmed` is the progress that the rider's position or input established.
// `problemPosition` is the last position that showed a problem, so that the problem outlasts a loss of position.
const initialState = { link: null, option: null, confirmed: null, problemPosition: null, alertedLegIndex: null };

export const activeJourneySlice = createSlice({
  name: 'activeJourney',
  initialState,
  reducers: {
    startJourney(_state, { payload: { link, option } }) {
      return { ...initialState, link, option, confirmed: getLegStart(option.legs, 0) };
    },
    /** Replaces the journey with one that has the same legs up to the current ride, so the progress is kept. */
    rerouteJourney(state, { payload: { link, option } }) {
      return { ...state, link, option, problemPosition: null };
    },
    updateJourneyOption(state, { payload: option }) {
      if (state.option?.id === option.id) state.option = option;
    },
    confirmProgress(state, { payload: progress }) {
      state.confirmed = progress;
      state.problemPosition = null;
    },
    setProblemPosition(state, { payload: position }) {
      state.problemPosition = position;
    },
    markLegAlerted(state, { payload: legIndex }) {
      state.alertedLegIndex = legIndex;
    },
    endJourney: () => initialState,
  },
  extraReducers(builder) {
    // The journey can name one of the user's saved places.
    builder.addCase(changeUser, (state, { payload: user }) => (user ? state : initialState));
  },
});

export const {
  startJourney,
  rerouteJourney,
  updateJourneyOption,
  confirmProgress,
  setProblemPosition,
  markLegAlerted,
  endJourney,
} = activeJourneySlice.actions;
