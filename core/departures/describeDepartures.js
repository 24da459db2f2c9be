import { getRealtimeState } from '../realtime/freshness.js';
import { IS_LIVE } from '../timetable/callFlags.js';
import { createDatedRun, getRunHeadsign, identifyRun } from '../timetable/datedRun.js';
import { findRunVehicle } from '../vehicles/vehicles.js';
import { describeCall } from './callTimes.js';

// A route whose next service day begins within this time runs through the night, and has no last departure.
const MIN_NIGHT_BREAK_MS = 90 * 60_000;
// The time that a driver has to sign on after the timetabled start.
const TRACKING_GRACE_MS = 2 * 60_000;

function groupRunningEventsByRoute(events) {
  const eventsByRoute = new Map();
  for (const event of events) {
    if (!eventsByRoute.has(event.routeIndex)) eventsByRoute.set(event.routeIndex, []);
    if (event.isRunning) eventsByRoute.get(event.routeIndex).push(event);
  }
  return eventsByRoute;
}

/** An extra trip whose direction is unknown (-1) counts for every direction. */
function isLastOfDay(event, routeEvents) {
  const isSuccessor = (other) =>
    other.timeMs > event.timeMs &&
    (other.directionIndex === event.directionIndex || other.directionIndex < 0 || event.directionIndex < 0) &&
    (other.day <= event.day || other.timeMs - event.timeMs < MIN_NIGHT_BREAK_MS);
  return event.isRunning && !routeEvents.some(isSuccessor);
}

/** Whether a run should have started, and fresh realtime data has neither a prediction nor a position for it. */
function isRunUntracked({ timetable, realtime, nowMs }, run, vehicle) {
  const startMs = run.dayStartMs + run.scheduledDepartureSeconds[0] * 1000;
  return (
    nowMs - startMs > TRACKING_GRACE_MS &&
    timetable.trips.hasExactTimes[run.tripIndex] !== 0 &&
    getRealtimeState(realtime, 'tripUpdates', nowMs) === 'fresh' &&
    vehicle === null &&
    !run.flags.some((flags) => flags & IS_LIVE)
  );
}

function describeDeparture(context, event, routeEvents) {
  const { timetable, language } = context;
  const { position } = event;
  const run = event.liveRun ?? createDatedRun(timetable, event.runIndex, event.day);
  const stopIndex = run.stopIndexes[position];
  const vehicle = findRunVehicle(context, run);
  return {
    stopId: timetable.stops.ids[stopIndex],
    platform: timetable.stops.platforms[stopIndex],
    ...identifyRun(timetable, run),
    ...describeCall(run, position),
    position,
    headsign: getRunHeadsign(timetable, run, position, language),
    vehicleId: vehicle?.id ?? run.vehicleId,
    occupancy: run.occupancies?.[position] ?? vehicle?.occupancy ?? null,
    isLastOfDay: isLastOfDay(event, routeEvents),
    isUntracked: event.isRunning && isRunUntracked(context, run, vehicle),
  };
}

/** Turns `selectedEvents` into API records. `allEvents` must reach to the end of the following service day. */
export function describeDepartures(context, selectedEvents, allEvents) {
  const eventsByRoute = groupRunningEventsByRoute(allEvents);
  return selectedEvents.map((event) => describeDeparture(context, event, eventsByRoute.get(event.routeIndex)));
}
