import { createSlice } from '@reduxjs/toolkit';

/** Settings of this installation. A null `language` follows the phone. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { language: null, notificationPermission: 'undetermined', pushToken: null },
  reducers: {
    setLanguage(state, { payload: language }) {
      state.language = language;
    },

    /** After a first refusal Android still reports 'undetermined', so that value never replaces 'denied'. */
    setNotificationPermission(state, { payload: permission }) {
      const isRefusalKept = permission === 'undetermined' && state.notificationPermission === 'denied';
      if (!isRefusalKept) state.notificationPermission = permission;
    },

    setPushToken(state, { payload: pushToken }) {
      state.pushToken = pushToken;
    },
  },
});

export const { setLanguage, setNotificationPermission, setPushToken } = deviceSlice.actions;
