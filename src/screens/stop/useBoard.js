import { getDeparturesPath } from '@waslet/core/api/paths.js';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../config/refreshIntervals';
import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { selectGrouping, setGrouping } from '../../store/boardSlice';
import { removeLiveData } from '../../utils/departureFreshness';
import { buildInterimAnswer } from './boardRows';
import { useAnswerWithSavedAlerts } from './useAnswerWithSavedAlerts';

const FIRST_PAGE_SIZE = 10;
const LATER_PAGE_SIZE = 15;
const MAX_DEPARTURE_COUNT = 100;
const MAX_PER_ROUTE = 3;

/** Falls back on `previousAnswer` while a new path loads, and when a request fails with no saved timetable. */
function resolveAnswer(result, previousAnswer, query) {
  const { data, error, isOffline, isFromTimetable } = result;
  const isPending = (result.isLoading || isFromTimetable) && !isOffline;
  if (previousAnswer && isPending) {
    return { answer: buildInterimAnswer(previousAnswer, data?.departures ?? [], query), isPending };
  }
  if (previousAnswer && isOffline && !data) {
    return { answer: { ...previousAnswer, departures: previousAnswer.departures.map(removeLiveData) } };
  }
  return { answer: data, error, isPending, isFromTimetable };
}

/**
 * The departures answer of a stop, with the route filter, grouping and length that the rider chose.
 * `isPending` is true while `answer` only stands in for the server's.
 */
export function useBoard(stopId) {
  const { language } = useTextFormat();
  const dispatch = useDispatch();
  const grouping = useSelector(selectGrouping);
  const [routeId, setRouteId] = useState(null);
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_SIZE);
  const [perRoute, setPerRoute] = useState(MAX_PER_ROUTE);

  const isByRoute = grouping === 'route';
  const query = isByRoute ? { routeId, limit: MAX_DEPARTURE_COUNT, perRoute } : { routeId, limit: rowLimit };
  const result = useTransit(getDeparturesPath(stopId, { ...query, lang: language }), {
    pollIntervalMs: DEPARTURE_POLL_INTERVAL_MS,
    showSavedFirst: true,
  });
  const resolved = resolveAnswer(result, useLastServerAnswer(result, stopId), query);
  const savedAnswer = useAnswerWithSavedAlerts(resolved.isFromTimetable ? resolved.answer : null);

  // At a large terminus the limit would cut off infrequent routes, so each route gets fewer times instead.
  if (isByRoute && result.data?.hasMore && perRoute > 1) setPerRoute(perRoute - 1);

  const selectRoute = useCallback((selectedRouteId) => {
    setRouteId(selectedRouteId);
    setRowLimit(FIRST_PAGE_SIZE);
    setPerRoute(MAX_PER_ROUTE);
  }, []);

  return {
    ...resolved,
    answer: savedAnswer ?? resolved.answer,
    isOffline: result.isOffline,
    isFetching: result.isFetching,
    refetch: result.refetch,
    routeId,
    selectRoute,
    grouping,
    selectGrouping: (selectedGrouping) => dispatch(setGrouping(selectedGrouping)),
    perRoute,
    hasLater: !isByRoute && Boolean(resolved.answer?.hasMore) && rowLimit < MAX_DEPARTURE_COUNT,
    showLater: () => setRowLimit(Math.min(MAX_DEPARTURE_COUNT, rowLimit + LATER_PAGE_SIZE)),
  };
}
