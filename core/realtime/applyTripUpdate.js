import { SECONDS_PER_DAY } from '../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD, IS_LIVE, IS_PASSED, IS_SKIPPED } from '../timetable/callFlags.js';
import { matchUpdatesToCalls } from './matchCalls.js';
import { convertOccupancy } from './occupancy.js';

const WHEELCHAIR_BY_VEHICLE_VALUE = new Map([
  ['UNKNOWN', 0],
  ['WHEELCHAIR_ACCESSIBLE', 1],
  ['WHEELCHAIR_INACCESSIBLE', 2],
]);

/** A deviation of a day or more is a producer's fault, such as a time in milliseconds. */
function validateDelay(delaySeconds) {
  return Math.abs(delaySeconds) < SECONDS_PER_DAY ? delaySeconds : null;
}

/** The delay that a StopTimeEvent gives, or null. A clock time outranks a delay. */
function getEventDelay(event, scheduledEpochSeconds) {
  return validateDelay(event?.time - scheduledEpochSeconds) ?? validateDelay(event?.delay);
}

/** Returns `{ arrivalDelay, departureDelay }` of the update of one call; each is null when it is not given. */
function getCallDelays(run, position, update) {
  if (!update || update.scheduleRelationship === 'SKIPPED' || update.scheduleRelationship === 'NO_DATA') {
    return { arrivalDelay: null, departureDelay: null };
  }
  const dayStartSeconds = run.dayStartMs / 1000;
  return {
    arrivalDelay: getEventDelay(update.arrival, dayStartSeconds + run.scheduledArrivalSeconds[position]),
    departureDelay: getEventDelay(update.departure, dayStartSeconds + run.scheduledDepartureSeconds[position]),
  };
}

/** Each delay runs forward until the next update or NO_DATA, and past a skipped stop. */
function propagateDelays(run, updateByPosition, delaysByPosition, tripDelay) {
  let delay = tripDelay;
  for (const [position, { arrivalDelay, departureDelay }] of delaysByPosition.entries()) {
    const relationship = updateByPosition[position]?.scheduleRelationship;
    delay = relationship === 'NO_DATA' ? null : (departureDelay ?? arrivalDelay ?? delay);
    if (relationship === 'SKIPPED') run.flags[position] |= IS_SKIPPED;
    else if (delay !== null) run.flags[position] |= IS_LIVE;
    if (delay === null) continue;
    run.arrivalSeconds[position] += arrivalDelay ?? delay;
    run.departureSeconds[position] += delay;
  }
}

/** A call before the first prediction is passed when it would take place later than that prediction. */
function markPassedCalls(run, delaysByPosition) {
  const first = delaysByPosition.findIndex((delays) => (delays.arrivalDelay ?? delays.departureDelay) !== null);
  if (first < 0) return;
  const liveSeconds = (delaysByPosition[first].arrivalDelay === null ? run.departureSeconds : run.arrivalSeconds)[
    first
  ];
  for (let position = 0; position < first; position++) {
    if (run.departureSeconds[position] <= liveSeconds || run.flags[position] & IS_SKIPPED) continue;
    run.flags[position] = (run.flags[position] | IS_PASSED) & ~IS_LIVE;
  }
}

/** Raises the times at `positions` so that none is earlier than the one before it. */
function raiseBackwardTimes({ arrivalSeconds, departureSeconds }, positions) {
  let previousSeconds = -Infinity;
  for (const position of positions) {
    arrivalSeconds[position] = Math.max(arrivalSeconds[position], previousSeconds);
    departureSeconds[position] = Math.max(departureSeconds[position], arrivalSeconds[position]);
    previousSeconds = departureSeconds[position];
  }
}

/** Makes all times non-decreasing. Only a live time can move a live time; the others are fitted between them. */
function repairTimes(run) {
  const { arrivalSeconds, departureSeconds, flags } = run;
  const positions = [...flags.keys()];
  const livePositions = positions.filter((position) => flags[position] & IS_LIVE);
  raiseBackwardTimes(run, livePositions);
  let nextLiveSeconds = Infinity;
  for (let position = flags.length - 1; position >= 0; position--) {
    departureSeconds[position] = Math.min(departureSeconds[position], nextLiveSeconds);
    arrivalSeconds[position] = Math.min(arrivalSeconds[position], nextLiveSeconds);
    if (flags[position] & IS_LIVE) nextLiveSeconds = arrivalSeconds[position];
  }
  raiseBackwardTimes(run, positions);
}

function restrictCallFlags(flags, { pickupType, dropOffType } = {}) {
  return flags & ~(pickupType === 'NONE' ? CAN_BOARD : 0) & ~(dropOffType === 'NONE' ? CAN_ALIGHT : 0);
}

function listAssignedStops({ stops }, { stopIndexes }, updates) {
  const findAssignedStop = (update) => stops.indexById.get(update?.stopTimeProperties?.assignedStopId);
  return updates.map((update, position) => findAssignedStop(update) ?? stopIndexes[position]);
}

/** Returns a copy of `scheduledRun` with the predictions and properties of `tripUpdate`. */
export function applyTripUpdate(timetable, scheduledRun, tripUpdate) {
  const { stopTimeUpdate, vehicle, tripProperties } = tripUpdate;
  const updates = matchUpdatesToCalls(timetable, scheduledRun, stopTimeUpdate);
  const run = {
    ...scheduledRun,
    vehicleId: vehicle?.id || null,
    wheelchair: WHEELCHAIR_BY_VEHICLE_VALUE.get(vehicle?.wheelchairAccessible) ?? scheduledRun.wheelchair,
    stopIndexes: listAssignedStops(timetable, scheduledRun, updates),
    flags: updates.map((update, position) =>
      restrictCallFlags(scheduledRun.flags[position], update?.stopTimeProperties),
    ),
    arrivalSeconds: [...scheduledRun.scheduledArrivalSeconds],
    departureSeconds: [...scheduledRun.scheduledDepartureSeconds],
    liveHeadsigns: updates.map((update) => update?.stopTimeProperties?.stopHeadsign || tripProperties?.tripHeadsign),
    occupancies: updates.map((update) => convertOccupancy(update?.departureOccupancyStatus)),
  };
  const delaysByPosition = updates.map((update, position) => getCallDelays(run, position, update));
  propagateDelays(run, updates, delaysByPosition, validateDelay(tripUpdate.delay));
  markPassedCalls(run, delaysByPosition);
  repairTimes(run);
  return run;
}
