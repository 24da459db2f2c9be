import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { addRecentSearch, clearRecentSearches } from '../../store/mapSlice';
import { resolveRecentSearches } from './resolveRecentSearches';

/** The search results that the rider chose, newest first, kept across restarts. */
export function useRecentSearches() {
  const dispatch = useDispatch();
  const network = useSavedNetwork();
  const storedRecents = useSelector((state) => state.map.recentSearches);
  return {
    recents: useMemo(() => resolveRecentSearches(storedRecents, network), [storedRecents, network]),
    addRecent: (result) => dispatch(addRecentSearch(result)),
    clearRecents: () => dispatch(clearRecentSearches()),
  };
}
