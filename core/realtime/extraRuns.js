// Builds the schedule of a run that the timetable lacks. Its predictions are applied afterwards, as to any run.
import { formatGtfsTime } from '../time/gtfsTime.js';
import { getLocalDay, getServiceDayStartMs, MS_PER_DAY } from '../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/callFlags.js';
import { createDatedRun, getTripRunIndexes } from '../timetable/datedRun.js';
import { getPatternStopIndexes } from '../timetable/patterns.js';
import { getRoutePatternIndexes } from '../timetable/routes.js';
import { findTripIndex, findTripRouteIndex } from '../timetable/trips.js';
import { parseRunStart } from './matchRun.js';

const MAX_TIME_FROM_NOW_MS = 31 * MS_PER_DAY;

/** A DUPLICATED trip: the timetabled trip under the id, date and start time of `tripProperties`. Null if unknown. */
export function createDuplicatedRun(timetable, { trip, tripProperties = {} }, nowMs) {
  const { day: statedDay, startSeconds } = parseRunStart(tripProperties);
  const day = statedDay ?? getLocalDay(timetable.timeZone, nowMs);
  const tripIndex = findTripIndex(timetable, trip.tripId, day);
  if (tripIndex === undefined || startSeconds === null || !tripProperties.tripId) return null;
  const [runIndex] = getTripRunIndexes(timetable, tripIndex);
  const run = createDatedRun(timetable, runIndex, day, startSeconds);
  return { ...run, runIndex: -1, tripId: tripProperties.tripId, startTime: null };
}

function getScheduledEpochSeconds(event, nowMs) {
  const epochSeconds = event?.scheduledTime || event?.time - (event?.delay ?? 0);
  return Math.abs(epochSeconds * 1000 - nowMs) <= MAX_TIME_FROM_NOW_MS ? epochSeconds : null;
}

/** The updates that have a known stop and a time, as calls in the order of their sequences. */
function listCalls(timetable, updates, nowMs) {
  const calls = updates.map((update, index) => {
    const arrival = getScheduledEpochSeconds(update.arrival, nowMs);
    const departure = getScheduledEpochSeconds(update.departure, nowMs);
    return {
      stopIndex: timetable.stops.indexById.get(update.stopId),
      sequence: update.stopSequence ?? index + 1,
      arrivalEpochSeconds: arrival ?? departure,
      departureEpochSeconds: departure ?? arrival,
    };
  });
  return calls
    .filter((call) => call.stopIndex !== undefined && call.arrivalEpochSeconds !== null)
    .sort((first, second) => first.sequence - second.sequence);
}

/** A pattern of the route with exactly these stops, which lends the run its shape and direction; or -1. */
function findEqualPattern(timetable, routeIndex, stopIndexes) {
  const hasEqualStops = (patternIndex) => getPatternStopIndexes(timetable, patternIndex).join() === stopIndexes.join();
  return getRoutePatternIndexes(timetable, routeIndex).find(hasEqualStops) ?? -1;
}

/** A NEW, ADDED or REPLACEMENT trip, whose updates list its calls. Null without a known route and two calls. */
export function createListedRun(timetable, { trip, stopTimeUpdate }, nowMs) {
  const start = parseRunStart(trip);
  const routeIndex =
    timetable.routes.indexById.get(trip.routeId) ?? findTripRouteIndex(timetable, trip.tripId, start.day);
  const calls = listCalls(timetable, stopTimeUpdate, nowMs);
  if (!trip.tripId || routeIndex === undefined || calls.length < 2) return null;

  const calendarDay = getLocalDay(timetable.timeZone, calls[0].departureEpochSeconds * 1000);
  const day = start.day !== null && Math.abs(start.day - calendarDay) <= 1 ? start.day : calendarDay;
  const dayStartMs = getServiceDayStartMs(timetable.timeZone, day);
  const stopIndexes = calls.map((call) => call.stopIndex);
  const arrivalSeconds = calls.map((call) => call.arrivalEpochSeconds - dayStartMs / 1000);
  const departureSeconds = calls.map((call) => call.departureEpochSeconds - dayStartMs / 1000);
  const patternIndex = findEqualPattern(timetable, routeIndex, stopIndexes);
  // Where the id is that of a timetabled trip, only the start time tells the two runs apart.
  const isIdReused = timetable.trips.indexById.has(trip.tripId);
  return {
    runIndex: -1,
    tripIndex: -1,
    patternIndex,
    routeIndex,
    directionId: trip.directionId ?? timetable.patterns.directionIds[patternIndex] ?? -1,
    tripId: trip.tripId,
    startTime: isIdReused ? formatGtfsTime(start.startSeconds ?? Math.max(0, departureSeconds[0])) : null,
    day,
    dayStartMs,
    wheelchair: 0,
    status: 'running',
    vehicleId: null,
    stopIndexes,
    sequences: calls.map((call) => call.sequence),
    flags: calls.map((_, position) => (position > 0 ? CAN_ALIGHT : 0) | (position < calls.length - 1 ? CAN_BOARD : 0)),
    scheduledArrivalSeconds: arrivalSeconds,
    scheduledDepartureSeconds: departureSeconds,
    arrivalSeconds,
    departureSeconds,
    liveHeadsigns: null,
    occupancies: null,
  };
}
