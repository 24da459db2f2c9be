import { getSearchPath } from '@waslet/core/api/paths.js';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { useNearbyOrigin } from './useNearbyOrigin';

const DEBOUNCE_MS = 120;
const MAX_QUERY_LENGTH = 100;
/** The build blocks the JavaScript thread, so the search field is drawn and focused first. */
const INDEX_BUILD_DELAY_MS = 50;

/** Builds the saved network's search index while the keyboard opens, so that the first query does not wait for it. */
function usePrebuiltSearchIndex() {
  const network = useSavedNetwork();
  useEffect(() => {
    const timerId = setTimeout(() => network?.getSearchIndex(), INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [network]);
}

/**
 * Searches for `query` once typing pauses. `results` belong to `searchedText`: each text has its own cache entry, so a
 * late reply to an earlier text is never shown. The saved timetable answers at once, until the server does.
 */
export function useSearchResults(query) {
  const { language } = useTextFormat();
  const origin = useNearbyOrigin();
  usePrebuiltSearchIndex();
  // Slicing code points never splits a surrogate pair, which could not be URL-encoded.
  const text = [...query.trim()].slice(0, MAX_QUERY_LENGTH).join('');
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const searchedText = text && debouncedText;

  const near = origin.isRider ? origin.point : undefined;
  const path = searchedText ? getSearchPath(searchedText, { near, lang: language }) : null;
  const { data, error, isOffline, refetch } = useTransit(path, { showSavedFirst: true });
  return {
    results: data?.results ?? [],
    searchedText,
    isLoading: text !== '' && !data && !error,
    error,
    isOffline,
    refetch,
  };
}
