import { selectUser } from './sessionSlice';

/**
 * For an endpoint's `onQueryStarted`. Resolves to the response body with the `uid` that sent the request, or to null
 * when the request failed or the user has changed since.
 */
export async function waitForUserAnswer({ getState, queryFulfilled }) {
  const uid = selectUser(getState())?.uid;
  const result = await queryFulfilled.catch(() => null);
  return result && uid === selectUser(getState())?.uid ? { ...result.data, uid } : null;
}
