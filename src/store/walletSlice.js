import { createSlice } from '@reduxjs/toolkit';
import { changeUser, selectUser } from './sessionSlice';

/** The last wallet that the server sent for user `uid`. Of a card's number it holds only the last four digits. */
export const walletSlice = createSlice({
  name: 'wallet',
  initialState: { uid: null, wallet: null },
  reducers: {
    saveWallet: (_state, { payload: { uid, wallet } }) => ({ uid, wallet }),
  },
  extraReducers(builder) {
    builder.addCase(changeUser, () => walletSlice.getInitialState());
  },
});

export const { saveWallet } = walletSlice.actions;

/** Null for a guest, and until the wallet has loaded once. */
export function selectWallet(state) {
  return state.wallet.uid === selectUser(state)?.uid ? state.wallet.wallet : null;
}
