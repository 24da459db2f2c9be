import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { probeServer } from '../store/transitApi';
import { useIsOffline } from './useIsOffline';
import { useIsWatched } from './useIsWatched';

/** Returns `query`, the result of an RTK Query hook, and refetches it on focus, in the foreground and on reconnection. */
export function useFreshQuery(query) {
  const dispatch = useDispatch();
  const isWatched = useIsWatched();
  const isOffline = useIsOffline();
  const { error, isUninitialized, refetch } = query;
  const canRefetch = isWatched && !isOffline && !isUninitialized;

  useEffect(() => {
    if (canRefetch) refetch();
  }, [canRefetch, refetch]);

  useEffect(() => {
    if (error?.code === 'offline') dispatch(probeServer());
  }, [dispatch, error]);

  return query;
}
