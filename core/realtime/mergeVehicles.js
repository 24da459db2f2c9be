import { roundCoordinate } from '../geo/roundCoordinate.js';
import { getOrCreate } from '../gtfs/collections.js';
import { getRunKey, isSameRun } from '../timetable/datedRun.js';
import { memoizeResult } from '../timetable/memoize.js';
import { locateVehicle } from './locateVehicle.js';
import { matchRun, parseRunStart } from './matchRun.js';
import { convertOccupancy } from './occupancy.js';

const REMOVED_TRIP_RELATIONSHIPS = ['CANCELED', 'DELETED'];
const EXTRA_TRIP_RELATIONSHIPS = ['NEW', 'ADDED', 'DUPLICATED'];

/** A receiver with no fix reports 0, 0. */
function isValidPosition(position) {
  if (!position) return false;
  const { latitude, longitude } = position;
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);
}

function normaliseBearing(bearing) {
  return Number.isFinite(bearing) ? ((Math.round(bearing) % 360) + 360) % 360 : null;
}

function findExtraRun(liveRuns, descriptor) {
  const { day } = parseRunStart(descriptor);
  const runs = liveRuns.extras.filter((run) => run.tripId === descriptor.tripId && (day === null || run.day === day));
  return runs.find((run) => run.startTime === descriptor.startTime) ?? runs[0] ?? null;
}

/** The dated run of a vehicle's trip descriptor, with its live times where there are any; or null. */
function findVehicleRun(timetable, liveRuns, descriptor, timeMs) {
  const isExtra = EXTRA_TRIP_RELATIONSHIPS.includes(descriptor.scheduleRelationship);
  const run = isExtra ? null : matchRun(timetable, descriptor, [], timeMs);
  if (!run) return findExtraRun(liveRuns, descriptor);
  const replacement = liveRuns.extras.find((extra) => isSameRun(extra, run));
  return replacement ?? liveRuns.byKey.get(getRunKey(timetable, run.runIndex, run.day)) ?? run;
}

/** Returns null for a vehicle that gets no marker. */
function resolveVehicle(timetable, liveRuns, { id, timeMs, report }) {
  const { trip = {}, position, currentStopSequence, stopId } = report;
  if (REMOVED_TRIP_RELATIONSHIPS.includes(trip.scheduleRelationship)) return null;
  const run = findVehicleRun(timetable, liveRuns, trip, timeMs);
  const routeIndex = run?.routeIndex ?? timetable.routes.indexById.get(trip.routeId);
  if (routeIndex === undefined || (run && run.status !== 'running')) return null;

  // The wire format is a 32-bit float, whose further digits are noise.
  const lat = roundCoordinate(position.latitude);
  const lon = roundCoordinate(position.longitude);
  const observation = { lat, lon, timeMs, stopSequence: currentStopSequence, stopId };
  return {
    id,
    label: report.vehicle?.label || null,
    tripId: run?.tripId ?? (trip.tripId || null),
    routeIndex,
    run,
    lat,
    lon,
    bearing: normaliseBearing(position.bearing),
    timeMs,
    updatedAt: new Date(timeMs).toISOString(),
    occupancy: convertOccupancy(report.occupancyStatus),
    // A board needs no location, so a new instance answers one without decoding the shape of every route.
    getLocation: run && memoizeResult(() => locateVehicle(timetable, run, observation)),
  };
}

/** The newest valid position of each vehicle in `messages`, as `{ id, timeMs, report }`. */
function listNewestReports(messages) {
  const newestById = new Map();
  for (const message of messages) {
    for (const { id: entityId, vehicle: report } of message.vehicles) {
      const id = report.vehicle?.id || report.vehicle?.label || entityId;
      const timeMs = report.timestamp ? Math.min(report.timestamp * 1000, message.receivedAtMs) : message.timeMs;
      const isSuperseded = newestById.get(id)?.timeMs > timeMs;
      if (isValidPosition(report.position) && !isSuperseded) newestById.set(id, { id, timeMs, report });
    }
  }
  return [...newestById.values()];
}

/** A Map from each key that `listKeys(run)` gives to the vehicles on those runs, in the order of `vehicles`. */
function groupByRunKeys(vehicles, listKeys) {
  const groups = new Map();
  for (const vehicle of vehicles.filter(({ run }) => run)) {
    for (const key of listKeys(vehicle.run)) {
      const group = getOrCreate(groups, key, () => []);
      if (group.at(-1) !== vehicle) group.push(vehicle);
    }
  }
  return groups;
}

/**
 * Returns `{ vehicles, vehiclesByTripId, vehiclesByStopIndex }`. A vehicle on a known route whose trip is unknown is
 * kept in `vehicles`, with a null `run` and `getLocation`.
 */
export function mergeVehicles(timetable, liveRuns, messages) {
  const vehicles = listNewestReports(messages)
    .map((report) => resolveVehicle(timetable, liveRuns, report))
    .filter((vehicle) => vehicle !== null);
  return {
    vehicles,
    vehiclesByTripId: groupByRunKeys(vehicles, (run) => [run.tripId]),
    vehiclesByStopIndex: groupByRunKeys(vehicles, (run) => run.stopIndexes),
  };
}
