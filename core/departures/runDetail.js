import { getClosures, skipClosedCalls } from '../alerts/closures.js';
import { encodePolyline } from '../geo/polyline.js';
import { getLiveRuns } from '../realtime/freshness.js';
import { parseGtfsTime } from '../time/gtfsTime.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { IS_PASSED } from '../timetable/callFlags.js';
import {
  createDatedRun,
  getRunHeadsign,
  getRunPoints,
  getTripRunIndexes,
  identifyRun,
  isSameRun,
} from '../timetable/datedRun.js';
import { getPatternPolyline } from '../timetable/patterns.js';
import { findTripIndex, isTripActive } from '../timetable/trips.js';
import { findRunVehicle } from '../vehicles/vehicles.js';
import { describeCall } from './callTimes.js';
import { DEPARTURE_EXPIRY_MS } from './rules.js';

function findTimetabledRun(timetable, { tripId, day, startTime }) {
  const { trips, runs } = timetable;
  const tripIndex = findTripIndex(timetable, tripId, day);
  if (tripIndex === undefined || !isTripActive(timetable, tripIndex, day)) return null;
  const startSeconds = parseGtfsTime(startTime);
  const runIndex = getTripRunIndexes(timetable, tripIndex).find(
    (index) => !trips.isHeadway[tripIndex] || runs.startSeconds[index] === startSeconds,
  );
  return runIndex === undefined ? null : createDatedRun(timetable, runIndex, day);
}

/** The dated run with `{ tripId, day, startTime }`, with its updates and closures, deleted ones included; or null. */
export function findRun(context, requestedName) {
  const { timetable, realtime, nowMs } = context;
  const timetabledRun = findTimetabledRun(timetable, requestedName);
  const tripRuns = getLiveRuns(realtime, nowMs).byTripId.get(requestedName.tripId) ?? [];
  const findLiveRun = (name) => name && tripRuns.find((run) => isSameRun(run, name));
  const run =
    findLiveRun(requestedName) ??
    findLiveRun(timetabledRun) ??
    timetabledRun ??
    findRunVehicle(context, requestedName)?.run;
  return run ? skipClosedCalls(timetable, getClosures(realtime), run) : null;
}

/** The number of calls behind the vehicle: by its position when it is tracked, and else by the clock. */
function countPassedCalls(run, vehicle, nowMs) {
  if (vehicle) return vehicle.getLocation().nextPosition;
  const expiredSeconds = (nowMs - DEPARTURE_EXPIRY_MS - run.dayStartMs) / 1000;
  let count = run.stopIndexes.length;
  while (count > 0 && run.departureSeconds[count - 1] >= expiredSeconds && !(run.flags[count - 1] & IS_PASSED)) count--;
  return count;
}

function getRunPolyline(timetable, run) {
  if (run.patternIndex >= 0) return getPatternPolyline(timetable, run.patternIndex);
  return encodePolyline(getRunPoints(timetable, run, 0, run.stopIndexes.length - 1));
}

/** One run with all its calls and their live times. Returns null for a run that is unknown or deleted. */
export function describeRun(context, { tripId, serviceDate, startTime = null }) {
  const { timetable, nowMs, language } = context;
  const day = parseIsoDate(serviceDate);
  const run = day === null ? null : findRun(context, { tripId, day, startTime });
  if (!run || run.status === 'deleted') return null;

  const lastPosition = run.stopIndexes.length - 1;
  const vehicle = findRunVehicle(context, run);
  const passedCount = countPassedCalls(run, vehicle, nowMs);
  return {
    ...identifyRun(timetable, run),
    headsign: getRunHeadsign(timetable, run, Math.min(passedCount, lastPosition - 1), language),
    status: run.status,
    vehicleId: vehicle?.id ?? run.vehicleId,
    polyline: getRunPolyline(timetable, run),
    calls: Array.from(run.stopIndexes, (stopIndex, position) => ({
      stopId: timetable.stops.ids[stopIndex],
      position,
      ...describeCall(run, position),
      isPassed: position < passedCount,
    })),
  };
}
