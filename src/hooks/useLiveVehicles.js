import { isVehicleExpired } from '@waslet/core/vehicles/rules.js';
import { useMemo } from 'react';
import { COUNTDOWN_TICK_MS, VEHICLE_POLL_INTERVAL_MS } from '../config/refreshIntervals';
import { findById } from '../utils/findById';
import { useLastServerAnswer } from './useLastServerAnswer';
import { useNowMs } from './useNowMs';
import { useTransit } from './useTransit';

function listVehiclesNewestFirst(answer) {
  if (!answer) return [];
  return answer.vehicles
    .map((vehicle) => ({ ...vehicle, route: findById(answer.routes, vehicle.routeId) }))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/**
 * Polls a `/v1/vehicles` path (null for none) while the screen is watched. Each vehicle gains its `route` summary,
 * which the map needs. The last known vehicles outlive failed fetches, and each is dropped when it expires.
 * `vehicles` keeps its identity until its content changes. `answeredAt` is the time of the answer that they came from.
 */
export function useLiveVehicles(path) {
  const result = useTransit(path, { pollIntervalMs: VEHICLE_POLL_INTERVAL_MS });
  const answer = useLastServerAnswer(result, path);
  const nowMs = useNowMs(COUNTDOWN_TICK_MS);

  const knownVehicles = useMemo(() => listVehiclesNewestFirst(answer), [answer]);
  const unexpiredCount = knownVehicles.filter((vehicle) => !isVehicleExpired(vehicle, nowMs)).length;
  const vehicles = useMemo(() => knownVehicles.slice(0, unexpiredCount), [knownVehicles, unexpiredCount]);

  const { isLoading, isOffline, refetch } = result;
  return { vehicles, answeredAt: answer?.now, realtime: answer?.realtime, isLoading, isOffline, refetch };
}
