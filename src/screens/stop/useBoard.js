import { getDeparturesPath } from '@waslet/core/api/paths.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useTransit } from '../../hooks/useTransit';
import { selectGrouping, setGrouping } from '../../store/boardSlice';
import { buildInterimAnswer } from './boardRows';

export const DEPARTURES_PER_ROUTE = 3;
export const DEPARTURE_POLL_INTERVAL_MS = 30_000;
export const COUNTDOWN_TICK_MS = 5000;

const FIRST_PAGE_SIZE = 10;
const LATER_PAGE_SIZE = 15;
const MAX_DEPARTURE_COUNT = 100;

/**
 * The departures answer of a stop, with the route filter, grouping and length that the rider chose.
 * `isPending` is true while `answer` only stands in for the server's.
 */
export function useBoard(stopId) {
  const { i18n } = useTranslation();
  const dispatch = useDispatch();
  const grouping = useSelector(selectGrouping);
  const [routeId, setRouteId] = useState(null);
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_SIZE);

  const isByRoute = grouping === 'route';
  const query = isByRoute
    ? { routeId, limit: MAX_DEPARTURE_COUNT, perRoute: DEPARTURES_PER_ROUTE }
    : { routeId, limit: rowLimit };
  const result = useTransit(getDeparturesPath(stopId, { ...query, lang: i18n.language }), {
    pollIntervalMs: DEPARTURE_POLL_INTERVAL_MS,
    showSavedFirst: true,
  });
  const previousAnswer = useLastServerAnswer(result, stopId);

  const isPending = (result.isLoading || result.isFromTimetable) && !result.isOffline;
  const isInterim = isPending && previousAnswer !== null;
  const answer = isInterim ? buildInterimAnswer(previousAnswer, result.data?.departures ?? [], query) : result.data;

  const selectRoute = useCallback((selectedRouteId) => {
    setRouteId(selectedRouteId);
    setRowLimit(FIRST_PAGE_SIZE);
  }, []);

  return {
    answer,
    error: result.error,
    isPending,
    isOffline: result.isOffline,
    isFetching: result.isFetching,
    isFromTimetable: result.isFromTimetable && !isInterim,
    refetch: result.refetch,
    routeId,
    selectRoute,
    grouping,
    selectGrouping: (selectedGrouping) => dispatch(setGrouping(selectedGrouping)),
    hasLater: !isByRoute && Boolean(answer?.hasMore) && rowLimit < MAX_DEPARTURE_COUNT,
    showLater: () => setRowLimit(Math.min(MAX_DEPARTURE_COUNT, rowLimit + LATER_PAGE_SIZE)),
  };
}
