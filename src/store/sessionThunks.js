// Each thunk rejects with an error whose `code` is an app error code.
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { callFirebase } from '../services/callFirebase';
import { accountApi } from './accountApi';
import { changeUser, selectUser } from './sessionSlice';

/** Makes the store follow Firebase Auth's user, and discards the previous user's data. */
export const followAuthUser =
  () =>
  (dispatch, getState, { auth }) => {
    const user = auth.currentUser;
    if (user?.uid === selectUser(getState())?.uid) return;
    dispatch(changeUser(user && { uid: user.uid, email: user.email }));
    dispatch(accountApi.util.resetApiState());
  };

export const signIn =
  ({ email, password }) =>
  async (dispatch, _getState, { auth }) => {
    await callFirebase(signInWithEmailAndPassword(auth, email, password));
    dispatch(followAuthUser());
  };

export const signUp =
  ({ email, password }) =>
  async (dispatch, _getState, { auth }) => {
    await callFirebase(createUserWithEmailAndPassword(auth, email, password));
    dispatch(followAuthUser());
  };

/** Succeeds for an unknown address too, so that the form does not reveal who has an account. */
export const requestPasswordReset =
  ({ email, language }) =>
  async (_dispatch, _getState, { auth }) => {
    auth.languageCode = language;
    try {
      await callFirebase(sendPasswordResetEmail(auth, email));
    } catch (error) {
      if (error.code !== 'credentials_wrong') throw error;
    }
  };

const endSession =
  () =>
  async (dispatch, _getState, { auth }) => {
    await auth.signOut();
    dispatch(followAuthUser());
  };

/** Signs out even when the server is unreachable, so that a rider can always clear their data from the phone. */
export const signOut = () => async (dispatch, getState) => {
  const { pushToken } = getState().device;
  if (pushToken) await dispatch(accountApi.endpoints.removePushToken.initiate(pushToken));
  await dispatch(endSession());
};

export const deleteAccount =
  ({ password }) =>
  async (dispatch, getState, { auth }) => {
    const credential = EmailAuthProvider.credential(selectUser(getState()).email, password);
    await callFirebase(auth.authStateReady());
    await callFirebase(reauthenticateWithCredential(auth.currentUser, credential)).catch((error) => {
      // The rider typed no e-mail address, so only the password can be wrong.
      throw error.code === 'credentials_wrong' ? Object.assign(error, { code: 'password_wrong' }) : error;
    });
    await dispatch(accountApi.endpoints.deleteAccount.initiate()).unwrap();
    await dispatch(endSession());
  };
