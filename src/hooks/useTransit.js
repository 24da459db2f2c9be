import { skipToken } from '@reduxjs/toolkit/query/react';
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshAnswer, useGetAnswerQuery } from '../store/transitApi';
import { isRetryableError } from '../utils/errors';
import { useIsOffline } from './useIsOffline';
import { useNetworkInfo } from './useNetworkInfo';
import { useClock } from './useNowMs';
import { useSavedNetwork } from './useSavedNetwork';
import { useWatchedEffect } from './useWatchedEffect';

// The cached answer of a polled path is not shown when its refresh starts later than this.
const MAX_POLLED_ANSWER_AGE_MS = 120_000;

/** Omits the request's id and timestamps, so that the start of a request does not render the caller again. */
function selectQueryState(query) {
  const hasFailed = Boolean(query.error) && isRetryableError(query.error);
  const isStale = query.startedTimeStamp - query.fulfilledTimeStamp > MAX_POLLED_ANSWER_AGE_MS;
  const hasRecentAnswer = Boolean(query.currentData) && !query.error && !isStale;
  return {
    currentData: query.currentData,
    error: query.error,
    isPending: query.isUninitialized || (query.isFetching && !hasRecentAnswer),
    isStale,
    hasFailed,
    requestIdSinceFailure: hasFailed ? query.requestId : null,
  };
}

/** Answers `path` on the phone. It is computed again when `requestId` changes or the clock is corrected. */
function useSavedAnswer(path, requestId) {
  const network = useSavedNetwork();
  const clock = useClock();
  const clockOffsetMs = useSelector((state) => state.network.clockOffsetMs);

  return useMemo(() => {
    if (!path || !network) return null;
    const { status, body } = answerRequest({ network, realtime: null, nowMs: clock.getTimeMs() }, path);
    return status === 200 ? { data: body } : { error: { code: body.error.code } };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- requestId and clockOffsetMs stand for the time.
  }, [path, network, clock, requestId, clockOffsetMs]);
}

/**
 * The public API's answer to `path`; null skips the request.
 *
 * - `pollIntervalMs` polls only while the screen is watched, and refetches at once when it is watched again.
 * - When the request fails, times out or gets a 5xx, `isOffline` is true and `data` is computed from the saved
 *   timetable, with nothing live in it. `isFromTimetable` marks such data.
 * - `showSavedFirst` also gives the saved answer while the first request is in flight.
 * - `isFetching` stays false while a recent answer is being refreshed.
 * - `error` is `{ code }`, and is set only when there is no data.
 */
export function useTransit(path, { pollIntervalMs = 0, showSavedFirst = false } = {}) {
  const dispatch = useDispatch();
  const isServerOffline = useIsOffline();
  const hasTimeZone = useNetworkInfo() !== null;
  const query = useGetAnswerQuery(path ?? skipToken, {
    refetchOnMountOrArgChange: true,
    selectFromResult: selectQueryState,
  });

  const hasPath = Boolean(path);
  const { hasFailed, refetch: refetchQuery } = query;
  const refetch = useCallback(() => {
    if (hasPath) refetchQuery();
  }, [hasPath, refetchQuery]);

  useWatchedEffect(() => {
    const needsRefresh = hasPath && (pollIntervalMs > 0 || hasFailed);
    return needsRefresh ? dispatch(refreshAnswer(path, pollIntervalMs)).unsubscribe : undefined;
  }, `${path} ${pollIntervalMs} ${isServerOffline}`);

  const isExpired = pollIntervalMs > 0 && query.isStale;
  const serverData = hasTimeZone && !query.error && !isExpired ? query.currentData : undefined;
  const isAwaitingServer = hasPath && !serverData && !query.error;
  const isOffline = hasFailed || (isAwaitingServer && isServerOffline);

  const needsSavedAnswer = isOffline || (isAwaitingServer && showSavedFirst);
  const savedAnswer = useSavedAnswer(needsSavedAnswer ? path : null, query.requestIdSinceFailure);

  const data = serverData ?? savedAnswer?.data;
  const error = data ? undefined : (isOffline && savedAnswer?.error) || query.error;
  return {
    data,
    error,
    isLoading: hasPath && !data && !error,
    isFetching: hasPath && query.isPending,
    isOffline,
    isFromTimetable: Boolean(savedAnswer?.data),
    refetch,
  };
}
