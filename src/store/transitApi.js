import { createApi } from '@reduxjs/toolkit/query/react';
import { getAlertsPath, NETWORK_PATH } from '@waslet/core/api/paths.js';
import { setIsOffline, setNetworkInfo, synchroniseClock } from './networkSlice';
import { requestFunction } from './requestFunction';

const REQUEST_TIMEOUT_MS = 8000;

async function requestTransit(path, api) {
  const sentAtMs = Date.now();
  const result = await requestFunction({ path: `/transit${path}`, timeout: REQUEST_TIMEOUT_MS }, api);
  if (result.data) {
    api.dispatch(synchroniseClock({ serverTimeMs: Date.parse(result.data.now), sentAtMs, receivedAtMs: Date.now() }));
  }
  return result;
}

export const transitApi = createApi({
  reducerPath: 'transitApi',
  baseQuery: requestTransit,
  tagTypes: ['alerts'],
  endpoints: (build) => ({
    // Only this request sets `isOffline`. If any request could, one failing path would toggle it in a loop.
    getNetworkInfo: build.query({
      async queryFn(_argument, api) {
        const { data, error } = await requestTransit(NETWORK_PATH, api);
        if (error) {
          api.dispatch(setIsOffline(error.code === 'offline'));
          return { error };
        }
        const { now, ...info } = data;
        api.dispatch(setNetworkInfo(info));
        return { data: info };
      },
    }),

    getAnswer: build.query({
      providesTags: (_answer, _error, path) => (path.startsWith(getAlertsPath()) ? ['alerts'] : []),
      async queryFn(path, api) {
        const result = await requestTransit(path, api);
        const { isOffline, info } = api.getState().network;
        const contradictsOfflineState = (result.error?.code === 'offline') !== isOffline;
        if (contradictsOfflineState || (result.data && !info)) api.dispatch(probeServer());
        return result;
      },
    }),
  }),
});

/** An action that checks at once whether the server is reachable. */
export function probeServer() {
  return transitApi.util.prefetch('getNetworkInfo', undefined, { force: true });
}

/** An action that fetches `path` at once, and then every `pollIntervalMs` (0 for never) until it is unsubscribed. */
export function refreshAnswer(path, pollIntervalMs) {
  const subscriptionOptions = { pollingInterval: pollIntervalMs };
  return transitApi.endpoints.getAnswer.initiate(path, { forceRefetch: true, subscriptionOptions });
}

export const { useGetAnswerQuery, useGetNetworkInfoQuery, usePrefetch } = transitApi;
