import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { useGetOnDemandQuotesQuery } from '../../../store/bookingsApi';
import { probeServer } from '../../../store/transitApi';

const DEBOUNCE_MS = 300;

/**
 * The `quotes` for `request` (null for none), and the selected `quote`. Both are undefined while they load, so a quote
 * for earlier values can never be paid. The selected pickup time survives `renew()`.
 */
export function useOnDemandQuotes(request) {
  const dispatch = useDispatch();
  const [debouncedRequest] = useDebounce(request, DEBOUNCE_MS, { equalityFn: shallowEqual });
  const { currentData, error, isFetching, refetch } = useGetOnDemandQuotesQuery(debouncedRequest, {
    skip: debouncedRequest === null,
  });
  const [selectedTravelAt, setSelectedTravelAt] = useState(null);
  const [expiredQuotes, setExpiredQuotes] = useState(null);
  const [renewal, setRenewal] = useState(null);

  // The probe updates the offline state and the clock offset, either of which can be the cause of an error.
  useEffect(() => {
    if (error) dispatch(probeServer());
  }, [dispatch, error]);

  const isSettled = request !== null && shallowEqual(request, debouncedRequest) && !isFetching;
  const quotes = isSettled && !error ? currentData : undefined;
  const quote = quotes?.find(({ travelAt }) => travelAt === selectedTravelAt) ?? quotes?.[0];

  return {
    quotes,
    quote,
    error: isSettled ? error : undefined,
    isExpired: quotes === expiredQuotes,
    previousPriceCents: quote && renewal?.seats === quote.seats ? renewal.priceCents : undefined,
    renew: refetch,
    selectQuote: ({ travelAt }) => setSelectedTravelAt(travelAt),
    markExpired() {
      setExpiredQuotes(quotes);
      setRenewal({ seats: quote.seats, priceCents: quote.priceCents });
    },
  };
}
