import { createSlice } from '@reduxjs/toolkit';

/** The rider's choice of board layout, shared by all stops. `grouping` is 'time' or 'route'. */
export const boardSlice = createSlice({
  name: 'board',
  initialState: { grouping: 'time' },
  reducers: {
    setGrouping(state, { payload: grouping }) {
      state.grouping = grouping;
    },
  },
  selectors: { selectGrouping: (state) => state.grouping },
});

export const { setGrouping } = boardSlice.actions;
export const { selectGrouping } = boardSlice.selectors;
