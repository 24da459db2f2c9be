import { getRoutePath, getRunPath, getVehiclesPath } from '@waslet/core/api/paths.js';
import { useMemo, useState } from 'react';
import { COUNTDOWN_TICK_MS, DEPARTURE_POLL_INTERVAL_MS } from '../../config/refreshIntervals';
import { useLiveVehicles } from '../../hooks/useLiveVehicles';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { isAnswerStale, removeLiveData } from '../../utils/departureFreshness';
import { findById } from '../../utils/findById';
import { getRunKey } from '../../utils/runKeys';
import { listDirectionItems, listRunItems } from './railItems';

const QUERY_OPTIONS = { pollIntervalMs: DEPARTURE_POLL_INTERVAL_MS, showSavedFirst: true };

/** The first direction of `route` that calls at `stopId`, or else its first direction. */
function findStopDirectionIndex(route, stopId) {
  const index = route?.directions.findIndex(({ stopIds }) => stopIds.includes(stopId)) ?? -1;
  return Math.max(0, index);
}

/**
 * What Route Detail shows for its link parameters: the run that they name, until the rider picks a direction, and
 * otherwise one direction of the route with all its buses.
 */
export function useRouteView({ routeId, tripId, serviceDate, startTime, stopId, stopSequence }) {
  const lang = useTextFormat().language;
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);
  const [selectedDirectionIndex, selectDirection] = useState(null);

  const isRunRequested = Boolean(tripId) && selectedDirectionIndex === null;
  const runPath = isRunRequested ? getRunPath({ tripId, serviceDate, startTime }, { lang }) : null;
  const routeResult = useTransit(getRoutePath(routeId, { lang }), QUERY_OPTIONS);
  const runResult = useTransit(runPath, QUERY_OPTIONS);
  const live = useLiveVehicles(getVehiclesPath({ routeId, lang }));

  const route = routeResult.data?.route;
  const run = runResult.data?.run;
  const directionIndex = selectedDirectionIndex ?? run?.directionIndex ?? findStopDirectionIndex(route, stopId);
  const direction = route?.directions[directionIndex];
  const runVehicle = run && live.vehicles.find((vehicle) => getRunKey(vehicle) === getRunKey(run));

  const isLoading = routeResult.isLoading || runResult.isLoading;
  const isReady = Boolean(route) && !isLoading;
  const stopRecords = (runResult.data ?? routeResult.data)?.stops;
  const stops = useMemo(() => {
    const stopIds = run ? run.calls.map((call) => call.stopId) : direction?.stopIds;
    return isReady && stopIds ? stopIds.map((id) => findById(stopRecords, id)) : [];
  }, [isReady, run, direction, stopRecords]);

  function listItems() {
    if (stops.length === 0) return [];
    if (!run) {
      const vehicles = live.vehicles.filter((vehicle) => vehicle.directionIndex === directionIndex);
      return listDirectionItems({ direction, stops, vehicles, riderStopId: stopId });
    }
    const calls = isAnswerStale(runResult.data.now, nowMs) ? run.calls.map(removeLiveData) : run.calls;
    return listRunItems({ calls, stops, vehicle: runVehicle, riderCall: { stopId, stopSequence } });
  }

  const items = listItems();
  return {
    route,
    run,
    alerts: routeResult.data?.alerts,
    error: routeResult.error,
    isLoading,
    isRunMissing: Boolean(runResult.error) && !runResult.isOffline,
    isOffline: routeResult.isOffline || runResult.isOffline || live.isOffline,
    isFetching: routeResult.isFetching,
    realtime: runResult.isFromTimetable ? null : (runResult.data ?? live).realtime,
    directionIndex,
    selectDirection,
    polyline: isReady ? (run ?? direction)?.polyline : undefined,
    stops,
    vehicles: live.vehicles,
    runVehicle,
    items,
    riderStop: items.find(({ isRiderStop }) => isRiderStop)?.stop,
    nowMs,
    refetch() {
      [routeResult, runResult, live].forEach((result) => result.refetch());
    },
  };
}
