import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useGetBookingListInfiniteQuery } from '../../store/bookingsApi';
import { selectBookingLists } from '../../store/bookingsSlice';
import { selectUser } from '../../store/sessionSlice';

/** The saved `bookings` of `list` ('upcoming' or 'past'), and the `query` that keeps them current. */
export function useBookingList(list) {
  const isGuest = useSelector(selectUser) === null;
  const query = useFreshQuery(useGetBookingListInfiniteQuery(list, { skip: isGuest, refetchOnMountOrArgChange: true }));
  return { bookings: useSelector(selectBookingLists)[list], isGuest, query };
}

/** Saves all upcoming tickets for offline use, even if the rider never opens the Book tab. Mounted once, at the root. */
export function useTicketSync() {
  const { isGuest, query } = useBookingList('upcoming');
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const canFetchNextPage = !isGuest && hasNextPage && !isFetching && !isError;
  const pageCount = data?.pages.length;
  useEffect(() => {
    if (canFetchNextPage) fetchNextPage();
  }, [canFetchNextPage, fetchNextPage, pageCount]);
}
