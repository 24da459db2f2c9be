import { useDispatch, useSelector } from 'react-redux';
import { addRecentSearch, clearRecentSearches } from '../../store/mapSlice';

/** The search results that the rider chose, newest first, kept across restarts. */
export function useRecentSearches() {
  const dispatch = useDispatch();
  return {
    recents: useSelector((state) => state.map.recentSearches),
    addRecent: (result) => dispatch(addRecentSearch(result)),
    clearRecents: () => dispatch(clearRecentSearches()),
  };
}
