import { createAsyncThunk, createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { MAX_FAVOURITE_COUNT } from '@waslet/core/favourites/favourite.js';
import { deleteField, doc, FieldPath, getDoc, setDoc } from 'firebase/firestore/lite';
import { callFirebase } from '../services/callFirebase';
import { enqueueUserTask } from './enqueueUserTask';
import { changeUser, selectUser } from './sessionSlice';

async function readEntries({ firestore }, uid) {
  const snapshot = await callFirebase(getDoc(doc(firestore, 'favourites', uid)));
  return snapshot.data()?.entries ?? {};
}

/** The rules check one entry a write, and `changedKey` tells them which. */
function writeEntry({ firestore }, { uid, key, favourite }) {
  const change = { changedKey: key, entries: { [key]: favourite ?? deleteField() } };
  const mergeFields = ['changedKey', new FieldPath('entries', key)];
  return callFirebase(setDoc(doc(firestore, 'favourites', uid), change, { mergeFields }));
}

export const refreshFavourites = createAsyncThunk('favourites/refresh', ({ uid }, { extra: services }) =>
  enqueueUserTask(services, () => readEntries(services, uid)),
);

/** Takes `{ uid, key, favourite }`. A null `favourite` removes the entry. */
export const writeFavourite = createAsyncThunk('favourites/write', async (change, { dispatch, extra: services }) => {
  try {
    await enqueueUserTask(services, () => writeEntry(services, change));
  } catch (error) {
    if (error.code !== 'permission_denied') throw error;
    // The rules give no reason. Another phone may have filled the list.
    const entries = await dispatch(refreshFavourites({ uid: change.uid })).unwrap();
    const isFull = Object.keys(entries).length >= MAX_FAVOURITE_COUNT;
    throw isFull ? Object.assign(error, { code: 'too_many_favourites' }) : error;
  }
});

/**
 * `entries` is the last confirmed state of the document of user `uid`, by key. `pendingChanges` are the writes in
 * flight; they show at once, and a failed one simply disappears.
 */
export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: { uid: null, entries: null, pendingChanges: [], loadError: null },
  extraReducers(builder) {
    builder
      .addCase(changeUser, (_state, { payload: user }) => ({
        ...favouritesSlice.getInitialState(),
        uid: user?.uid ?? null,
      }))
      .addCase(refreshFavourites.fulfilled, (state, { payload: entries, meta }) => {
        if (meta.arg.uid === state.uid) Object.assign(state, { entries, loadError: null });
      })
      .addCase(refreshFavourites.pending, (state, { meta }) => {
        // The session and the favourites are stored separately, so an interrupted write can leave their uids apart.
        if (meta.arg.uid !== state.uid) Object.assign(state, { uid: meta.arg.uid, entries: null });
      })
      .addCase(refreshFavourites.rejected, (state, { error, meta }) => {
        if (meta.arg.uid === state.uid) state.loadError = { code: error.code };
      })
      .addCase(writeFavourite.pending, (state, { meta }) => {
        state.pendingChanges.push({ requestId: meta.requestId, ...meta.arg });
      })
      .addCase(writeFavourite.fulfilled, (state, { meta }) => {
        if (meta.arg.uid === state.uid) state.entries = applyChange(state.entries, meta.arg);
      })
      .addMatcher(isAnyOf(writeFavourite.fulfilled, writeFavourite.rejected), (state, { meta }) => {
        state.pendingChanges = state.pendingChanges.filter(({ requestId }) => requestId !== meta.requestId);
      });
  },
});

function applyChange(entries, { key, favourite }) {
  const { [key]: _previous, ...otherEntries } = entries ?? {};
  return favourite ? { ...otherEntries, [key]: favourite } : otherEntries;
}

/** The signed-in user's favourites, oldest first. */
export const selectFavourites = createSelector(
  [(state) => state.favourites, selectUser],
  ({ uid, entries, pendingChanges }, user) => {
    if (uid !== user?.uid) return [];
    const favourites = Object.values(pendingChanges.reduce(applyChange, entries ?? {}));
    return favourites.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  },
);
