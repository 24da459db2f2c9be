import { describeCall } from '../departures/callTimes.js';
import { getRealtimeState } from '../realtime/freshness.js';
import { CAN_ALIGHT, CAN_BOARD, IS_SKIPPED } from '../timetable/callFlags.js';
import { getRunHeadsign, getRunIdentity, identifyRun } from '../timetable/datedRun.js';
import { getBayIndexes } from '../timetable/stops.js';
import { translateStopName } from '../timetable/translations.js';
import { isVehicleExpired } from './rules.js';

const UNKNOWN_RUN_FIELDS = {
  serviceDate: null,
  startTime: null,
  directionId: null,
  directionIndex: null,
  patternKey: null,
  headsign: null,
  nextStopId: null,
  nextStopName: null,
  nextStopSequence: null,
  nextStopPosition: null,
  offsetMetres: null,
};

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

/** The snapshot's vehicle on `run`, or null when there is none or its position has expired. */
export function findRunVehicle(context, run) {
  const vehicle = context.realtime?.vehicleByRunIdentity.get(getRunIdentity(run));
  return vehicle && !isVehicleExpired(vehicle, context.nowMs) ? dropStalePredictions(context, vehicle) : null;
}

function findNextServedPosition({ flags }, fromPosition) {
  let position = fromPosition;
  while (position < flags.length - 1 && flags[position] & IS_SKIPPED) position++;
  return position;
}

function describeProgress({ timetable, language }, { run, location }) {
  const position = findNextServedPosition(run, location.nextPosition);
  const stopIndex = run.stopIndexes[position];
  return {
    ...identifyRun(timetable, run),
    headsign: getRunHeadsign(timetable, run, position, language),
    nextStopId: timetable.stops.ids[stopIndex],
    nextStopName: translateStopName(timetable, stopIndex, language),
    nextStopSequence: run.sequences[position],
    nextStopPosition: position,
    offsetMetres: run.patternIndex >= 0 ? Math.round(location.offsetMetres) : null,
  };
}

/** The vehicle's next call at one of `bayIndexes`, or null once it has passed. `stopsAway` is 0 when it is next. */
function describeApproach({ run, location }, bayIndexes) {
  let stopsAway = 0;
  for (let position = location.nextPosition; position < run.stopIndexes.length; position++) {
    if (bayIndexes.includes(run.stopIndexes[position])) return { stopsAway, ...describeCall(run, position) };
    if (!(run.flags[position] & IS_SKIPPED)) stopsAway++;
  }
  return null;
}

function describeVehicle(context, vehicle, bayIndexes) {
  const { id, label, tripId, lat, lon, bearing, updatedAt, occupancy } = vehicle;
  return {
    id,
    label,
    routeId: context.timetable.routes.ids[vehicle.routeIndex],
    tripId,
    lat,
    lon,
    bearing,
    updatedAt,
    occupancy,
    ...(vehicle.run ? describeProgress(context, vehicle) : UNKNOWN_RUN_FIELDS),
    approach: bayIndexes && describeApproach(vehicle, bayIndexes),
  };
}

/** The vehicles with a recent position, on the runs that call at `stopIndex` or else on `routeIndex`. */
export function listVehicles(context, { stopIndex, routeIndex }) {
  const { timetable, realtime, nowMs } = context;
  const bayIndexes = stopIndex === undefined ? null : getBayIndexes(timetable, stopIndex);
  const isSelected = (vehicle) =>
    bayIndexes
      ? bayIndexes.some((bayIndex) => vehicle.run?.stopIndexes.includes(bayIndex))
      : vehicle.routeIndex === routeIndex;
  return (realtime?.vehicles ?? [])
    .filter((vehicle) => isSelected(vehicle) && !isVehicleExpired(vehicle, nowMs))
    .map((vehicle) => describeVehicle(context, dropStalePredictions(context, vehicle), bayIndexes));
}
