import { createSlice } from '@reduxjs/toolkit';
import { changeUser } from './sessionSlice';

const MAX_RECENT_SEARCHES = 10;
const MAX_DISMISSED_ALERTS = 50;

export const mapSlice = createSlice({
  name: 'map',
  initialState: { recentSearches: [], dismissedAlertIds: [] },
  reducers: {
    /** The payload is a search result. Its distance and matched name apply to one search only, and are dropped. */
    addRecentSearch(state, { payload: result }) {
      const others = state.recentSearches.filter(({ kind, id }) => kind !== result.kind || id !== result.id);
      const recent = { ...result, distanceMetres: null, otherName: null };
      state.recentSearches = [recent, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    clearRecentSearches(state) {
      state.recentSearches = [];
    },
    dismissAlerts(state, { payload: alertIds }) {
      const earlierIds = state.dismissedAlertIds.slice(0, MAX_DISMISSED_ALERTS);
      state.dismissedAlertIds = [...new Set([...alertIds, ...earlierIds])];
    },
  },
  extraReducers(builder) {
    // A guest keeps their searches on signing in. A user's leave the phone with them.
    builder.addCase(changeUser, (state, { payload: user }) => {
      if (!user) state.recentSearches = [];
    });
  },
});

export const { addRecentSearch, clearRecentSearches, dismissAlerts } = mapSlice.actions;
