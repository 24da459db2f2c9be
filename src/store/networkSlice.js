import { createSlice } from '@reduxjs/toolkit';

const CLOCK_TOLERANCE_MS = 1000;

/** What the app knows about the server: its clock, whether it is reachable, and the body of `/v1/network`. */
export const networkSlice = createSlice({
  name: 'network',
  initialState: { info: null, clockOffsetMs: 0, isOffline: false },
  reducers: {
    setNetworkInfo(state, { payload: info }) {
      state.isOffline = false;
      if (JSON.stringify(info) !== JSON.stringify(state.info)) state.info = info;
    },

    setIsOffline(state, { payload: isOffline }) {
      state.isOffline = isOffline;
    },

    /**
     * The server read `serverTimeMs` between `sentAtMs` and `receivedAtMs` on the phone's clock, which bounds the
     * offset. An offset inside those bounds is kept, so a slow response never moves the clock.
     */
    synchroniseClock(state, { payload: { serverTimeMs, sentAtMs, receivedAtMs } }) {
      const minOffsetMs = serverTimeMs - receivedAtMs;
      const maxOffsetMs = serverTimeMs - sentAtMs;
      const offsetMs = Math.min(maxOffsetMs, Math.max(minOffsetMs, state.clockOffsetMs));
      if (Math.abs(offsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) state.clockOffsetMs = offsetMs;
    },
  },
});

export const { setNetworkInfo, setIsOffline, synchroniseClock } = networkSlice.actions;
