import { getClosures, skipClosedCalls } from '../alerts/closures.js';
import { describeCall } from '../departures/callTimes.js';
import { getRealtimeState } from '../realtime/freshness.js';
import { CAN_ALIGHT, CAN_BOARD, IS_SKIPPED } from '../timetable/callFlags.js';
import { getRunHeadsign, identifyRun, isSameRun } from '../timetable/datedRun.js';
import { getBayIndexes } from '../timetable/stops.js';
import { translateStopName } from '../timetable/translations.js';
import { isPositionExpired } from './rules.js';

/** Trip updates can go stale while positions are still fresh. The vehicle's run then reverts to its timetable. */
function dropStalePredictions({ realtime, nowMs }, vehicle) {
  const { run } = vehicle;
  if (!run || getRealtimeState(realtime, 'tripUpdates', nowMs) === 'fresh') return vehicle;
  const scheduledRun = {
    ...run,
    flags: run.flags.map((flags) => flags & (CAN_BOARD | CAN_ALIGHT)),
    arrivalSeconds: run.scheduledArrivalSeconds,
    departureSeconds: run.scheduledDepartureSeconds,
  };
  return { ...vehicle, run: scheduledRun };
}

/** The snapshot's vehicle with the newest position on `run`, or null when there is none or that position has expired. */
export function findRunVehicle(context, run) {
  let newest = null;
  for (const vehicle of context.realtime?.vehiclesByTripId.get(run.tripId) ?? []) {
    if (isSameRun(vehicle.run, run) && (!newest || vehicle.timeMs >= newest.timeMs)) newest = vehicle;
  }
  return newest && !isPositionExpired(newest.timeMs, context.nowMs) ? dropStalePredictions(context, newest) : null;
}

function applyClosures({ timetable, realtime }, vehicle) {
  const run = vehicle.run && skipClosedCalls(timetable, getClosures(realtime), vehicle.run);
  return run === vehicle.run ? vehicle : { ...vehicle, run };
}

function findNextServedPosition({ flags }, fromPosition) {
  let position = fromPosition;
  while (position < flags.length - 1 && flags[position] & IS_SKIPPED) position++;
  return position;
}

function describeProgress({ timetable, language }, { run, getLocation }) {
  const location = getLocation();
  const position = findNextServedPosition(run, location.nextPosition);
  const stopIndex = run.stopIndexes[position];
  return {
    headsign: getRunHeadsign(timetable, run, position, language),
    nextStopId: timetable.stops.ids[stopIndex],
    nextStopName: translateStopName(timetable, stopIndex, language),
    nextStopSequence: run.sequences[position],
    nextStopPosition: position,
    offsetMetres: run.patternIndex >= 0 ? Math.round(location.offsetMetres) : null,
  };
}

/** The vehicle's next call at one of `bayIndexes`, or null once it has passed. `stopsAway` is 0 when it is next. */
function describeApproach({ run, getLocation }, bayIndexes) {
  let stopsAway = 0;
  for (let position = getLocation().nextPosition; position < run.stopIndexes.length; position++) {
    if (bayIndexes.includes(run.stopIndexes[position]))
      return Object.assign(describeCall(run, position), { stopsAway });
    if (!(run.flags[position] & IS_SKIPPED)) stopsAway++;
  }
  return null;
}

// The record names each field, because spreading objects into it costs more than the rest of the answer.
function describeVehicle(context, vehicle, bayIndexes) {
  const runFields = vehicle.run ? identifyRun(context.timetable, vehicle.run) : {};
  const progress = vehicle.run ? describeProgress(context, vehicle) : {};
  return {
    id: vehicle.id,
    label: vehicle.label,
    routeId: context.timetable.routes.ids[vehicle.routeIndex],
    tripId: vehicle.tripId,
    lat: vehicle.lat,
    lon: vehicle.lon,
    bearing: vehicle.bearing,
    updatedAt: vehicle.updatedAt,
    occupancy: vehicle.occupancy,
    serviceDate: runFields.serviceDate ?? null,
    startTime: runFields.startTime ?? null,
    directionId: runFields.directionId ?? null,
    directionIndex: runFields.directionIndex ?? null,
    patternKey: runFields.patternKey ?? null,
    headsign: progress.headsign ?? null,
    nextStopId: progress.nextStopId ?? null,
    nextStopName: progress.nextStopName ?? null,
    nextStopSequence: progress.nextStopSequence ?? null,
    nextStopPosition: progress.nextStopPosition ?? null,
    offsetMetres: progress.offsetMetres ?? null,
    approach: bayIndexes && describeApproach(vehicle, bayIndexes),
  };
}

/** The vehicles with a recent position, on the runs that call at `stopIndex` or else on `routeIndex`. */
export function listVehicles(context, { stopIndex, routeIndex }) {
  const { timetable, realtime, nowMs } = context;
  if (!realtime) return [];
  const bayIndexes = stopIndex === undefined ? null : getBayIndexes(timetable, stopIndex);
  const vehicles = bayIndexes
    ? [...new Set(bayIndexes.flatMap((bayIndex) => realtime.vehiclesByStopIndex.get(bayIndex) ?? []))]
    : realtime.vehicles.filter((vehicle) => vehicle.routeIndex === routeIndex);
  return vehicles
    .filter((vehicle) => !isPositionExpired(vehicle.timeMs, nowMs))
    .map((vehicle) => applyClosures(context, dropStalePredictions(context, vehicle)))
    .map((vehicle) => describeVehicle(context, vehicle, bayIndexes));
}
