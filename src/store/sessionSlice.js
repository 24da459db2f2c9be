import { createSlice } from '@reduxjs/toolkit';

/**
 * `user` is `{ uid, email }` or null for a guest; `profile` is the user's Firestore document. Both are persisted, so a
 * restored session shows its cached data before Firebase Auth responds.
 */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, profile: null },
  reducers: {
    /** Dispatched whenever the uid changes. Every slice that holds a user's data resets on it. */
    changeUser: (_state, { payload: user }) => ({ user, profile: null }),

    mergeProfile(state, { payload: { uid, fields } }) {
      if (uid === state.user?.uid) state.profile = { ...state.profile, ...fields };
    },
  },
  selectors: {
    selectUser: (session) => session.user,
    selectProfile: (session) => session.profile,
  },
});

export const { changeUser, mergeProfile } = sessionSlice.actions;
export const { selectUser, selectProfile } = sessionSlice.selectors;
