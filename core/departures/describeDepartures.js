import { getClosures, skipClosedCalls } from '../alerts/closures.js';
import { getRealtimeState } from '../realtime/freshness.js';
import { IS_LIVE } from '../timetable/callFlags.js';
import { createDatedRun, getRunHeadsign, identifyRun } from '../timetable/datedRun.js';
import { getServiceDay } from '../timetable/services.js';
import { findRunVehicle } from '../vehicles/vehicles.js';
import { describeCall } from './callTimes.js';
import { collectEvents } from './events.js';

// A route whose next service day begins within this time runs through the night, and has no last departure.
const MIN_NIGHT_BREAK_MS = 90 * 60_000;
// The time that a driver has to sign on after the timetabled start.
const TRACKING_GRACE_MS = 2 * 60_000;

/** Whether `other` is a later departure of the same line and day. An unknown direction (-1) equals any direction. */
function isSuccessor(event, other) {
  return (
    other.routeIndex === event.routeIndex &&
    other.isRunning &&
    other.timeMs > event.timeMs &&
    (other.directionIndex === event.directionIndex || other.directionIndex < 0 || event.directionIndex < 0) &&
    (other.day <= event.day || other.timeMs - event.timeMs < MIN_NIGHT_BREAK_MS)
  );
}

function containsSuccessor(sortedEvents, event, startIndex = 0) {
  for (let index = startIndex; index < sortedEvents.length; index++) {
    if (isSuccessor(event, sortedEvents[index])) return true;
  }
  return false;
}

/** A successor is usually among `windowEvents` or soon after the event, so the rest of the day is seldom collected. */
function isLastEventOfDay(source, windowEvents, eventIndex) {
  const event = windowEvents[eventIndex];
  if (!event.isRunning || containsSuccessor(windowEvents, event, eventIndex + 1)) return false;
  const dayEndMs = getServiceDay(source.timetable, event.day).startMs + source.timetable.maxTimeSeconds * 1000;
  const { routeIndex, timeMs: fromMs } = event;
  const hasSuccessorBy = (toMs) => containsSuccessor(collectEvents(source, { routeIndex, fromMs, toMs }), event);
  return (
    !hasSuccessorBy(fromMs + MIN_NIGHT_BREAK_MS) && !hasSuccessorBy(Math.max(dayEndMs, fromMs) + MIN_NIGHT_BREAK_MS)
  );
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

function getEventRun({ timetable, realtime }, { liveRun, runIndex, day, isRunning }) {
  if (liveRun) return liveRun;
  const run = createDatedRun(timetable, runIndex, day);
  return isRunning ? run : skipClosedCalls(timetable, getClosures(realtime), run);
}

// The record names each field, because spreading objects into it costs more than the rest of a board.
function describeDeparture(context, event, isLastOfDay) {
  const { timetable, language } = context;
  const { position } = event;
  const run = getEventRun(context, event);
  const stopIndex = run.stopIndexes[position];
  const runFields = identifyRun(timetable, run);
  const call = describeCall(run, position);
  const vehicle = findRunVehicle(context, run);
  return {
    stopId: timetable.stops.ids[stopIndex],
    platform: timetable.stops.platforms[stopIndex],
    tripId: runFields.tripId,
    routeId: runFields.routeId,
    serviceDate: runFields.serviceDate,
    startTime: runFields.startTime,
    directionId: runFields.directionId,
    directionIndex: runFields.directionIndex,
    stopSequence: call.stopSequence,
    scheduledAt: call.scheduledAt,
    expectedAt: call.expectedAt,
    live: call.live,
    status: call.status,
    position,
    headsign: getRunHeadsign(timetable, run, position, language),
    vehicleId: vehicle?.id ?? run.vehicleId,
    occupancy: run.occupancies?.[position] ?? vehicle?.occupancy ?? null,
    isLastOfDay,
    isUntracked: event.isRunning && isRunUntracked(context, run, vehicle),
  };
}

/** Turns `selectedEvents`, a subsequence of the `windowEvents` that were collected from `source`, into API records. */
export function describeDepartures(context, source, selectedEvents, windowEvents) {
  let eventIndex = 0;
  return selectedEvents.map((event) => {
    eventIndex = windowEvents.indexOf(event, eventIndex);
    return describeDeparture(context, event, isLastEventOfDay(source, windowEvents, eventIndex));
  });
}
