import { createApi } from '@reduxjs/toolkit/query/react';
import { callFirebase } from '../services/callFirebase';
import { requestFunction } from './requestFunction';

const REQUEST_TIMEOUT_MS = 30_000;

async function readAuthorizationHeaders(auth) {
  await callFirebase(auth.authStateReady());
  if (!auth.currentUser) return {};
  return { Authorization: `Bearer ${await callFirebase(auth.currentUser.getIdToken())}` };
}

/** A reload makes Firebase Auth sign out a user who was deleted, disabled or revoked on another phone. It then rejects. */
function recheckSession(auth) {
  auth.currentUser?.reload().catch((error) => console.info(`The session was not confirmed: ${error.code}`));
}

/** `request` is `{ path, method, body, timeout }`. A guest's request carries no token. */
async function requestAccount({ path, ...request }, api) {
  try {
    const headers = await readAuthorizationHeaders(api.extra.auth);
    const result = await requestFunction(
      { path: `/account${path}`, headers, timeout: REQUEST_TIMEOUT_MS, ...request },
      api,
    );
    if (result.error?.code === 'unauthenticated') recheckSession(api.extra.auth);
    return result;
  } catch ({ code }) {
    return { error: { code } };
  }
}

/** The `account` function. Its cache is reset whenever the user changes. */
export const accountApi = createApi({
  reducerPath: 'accountApi',
  baseQuery: requestAccount,
  endpoints: (build) => ({
    registerPushToken: build.mutation({
      query: (token) => ({ path: '/v1/push-token', method: 'PUT', body: { token } }),
    }),
    removePushToken: build.mutation({
      query: (token) => ({ path: '/v1/push-token/removal', method: 'POST', body: { token }, timeout: 5000 }),
    }),
    deleteAccount: build.mutation({
      query: () => ({ path: '/v1/user', method: 'DELETE' }),
    }),
  }),
});
