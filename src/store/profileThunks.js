import { doc, getDoc, setDoc } from 'firebase/firestore/lite';
import { callFirebase } from '../services/callFirebase';
import { enqueueUserTask } from './enqueueUserTask';
import { mergeProfile, selectUser } from './sessionSlice';

const DEFAULT_PROFILE = { displayName: '', pushEnabled: true };

/** Writes any of `displayName`, `locale` and `pushEnabled`. */
export const updateProfile = (fields) => (dispatch, getState, services) => {
  const { uid } = selectUser(getState());
  return enqueueUserTask(services, async () => {
    await callFirebase(setDoc(doc(services.firestore, 'users', uid), fields, { merge: true }));
    dispatch(mergeProfile({ uid, fields }));
  });
};

/** Reads the profile, creates its missing fields, and records `locale` as the language of pushes. */
export const synchroniseProfile = (locale) => (dispatch, getState, services) => {
  const { uid } = selectUser(getState());
  return enqueueUserTask(services, async () => {
    const reference = doc(services.firestore, 'users', uid);
    const storedProfile = (await callFirebase(getDoc(reference))).data() ?? {};
    const profile = { ...DEFAULT_PROFILE, ...storedProfile, locale };
    const mergeFields = Object.keys(profile).filter((field) => profile[field] !== storedProfile[field]);
    if (mergeFields.length > 0) await callFirebase(setDoc(reference, profile, { mergeFields }));
    dispatch(mergeProfile({ uid, fields: profile }));
  });
};
