import { fetchBaseQuery } from '@reduxjs/toolkit/query/react';

const sendRequest = fetchBaseQuery();

function getErrorCode({ status, data }) {
  if (status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR') return 'offline';
  const code = data?.error?.code;
  // A 503 for a service that the deployment lacks is as final as a 4xx.
  const isRefusal = status < 500 || code?.endsWith('_not_configured');
  return (isRefusal && code) || 'unavailable';
}

/**
 * An RTK Query base query for the Cloud Functions. `path` starts with the function's name.
 * Resolves to `{ data }` or `{ error: { code } }`, where `code` is the server's refusal, 'offline' or 'unavailable'.
 */
export async function requestFunction({ path, ...fetchOptions }, api) {
  const { data, error } = await sendRequest({ url: api.extra.functionsUrl + path, ...fetchOptions }, api, {});
  if (error) return { error: { code: getErrorCode(error) } };
  return data ? { data } : { error: { code: 'unavailable' } };
}
