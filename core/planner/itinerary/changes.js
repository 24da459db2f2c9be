// The change between two consecutive rides (see legs.js).
import { formatInstant } from '../../time/formatInstant.js';
import { CAN_ALIGHT, CAN_BOARD, IS_LIVE, IS_PASSED } from '../../timetable/callFlags.js';
import { summariseRoute } from '../../timetable/routes.js';
import { getArrivalSeconds, getDatedRun, getDepartureSeconds } from '../network/runs.js';
import { listStopRoutes } from '../network/schedule.js';
import { findDepartureRule, getTransferSeconds, listArrivalRules } from '../network/transferRules.js';
import { getWalkSeconds, TIGHT_CHANGE_SECONDS } from '../rules.js';
import { getRideArrivalMs, getRideDepartureMs, isRideLive } from './legs.js';

function getChangeSide({ stopIndexes, routeIndex, tripIndex }, position) {
  return { stopIndex: stopIndexes[position], routeIndex, tripIndex };
}

/** Returns when the rider reaches the boarding stop of `ride`. The operator's own change time caps the walk. */
export function getChangeReadyMs({ planner, preferences }, previousRide, ride) {
  const from = getChangeSide(previousRide.datedRun, previousRide.toPosition);
  const to = getChangeSide(ride.datedRun, ride.fromPosition);
  const rule = findDepartureRule(listArrivalRules(planner, from, to.stopIndex), to);
  const walkSeconds = getWalkSeconds(ride.walkMetres, preferences.pace);
  return getRideArrivalMs(previousRide) + Math.min(walkSeconds, getTransferSeconds(rule, walkSeconds)) * 1000;
}

/** Lists the `{ fromPosition, toPosition }` pairs by which `route` carries a rider between two stops. */
function listSections({ stopIndexes, flags }, fromStopIndex, toStopIndex) {
  const sections = [];
  let fromPosition = -1;
  stopIndexes.forEach((stopIndex, position) => {
    if (stopIndex === toStopIndex && fromPosition !== -1 && flags[position] & CAN_ALIGHT) {
      sections.push({ fromPosition, toPosition: position });
    }
    if (stopIndex === fromStopIndex && flags[position] & CAN_BOARD) fromPosition = position;
  });
  return sections;
}

/** Finds the ride between the stops of `ride` that arrives first, among those that leave at `earliestMs` or later. */
function findLaterRide({ timetable, schedule }, { datedRun, fromPosition, toPosition }, earliestMs) {
  const earliestSeconds = (earliestMs - schedule.originMs) / 1000;
  const fromStopIndex = datedRun.stopIndexes[fromPosition];
  const toStopIndex = datedRun.stopIndexes[toPosition];
  let best = null;
  for (const route of listStopRoutes(schedule, fromStopIndex)) {
    if (!route.stopIndexes.includes(toStopIndex)) continue;
    for (const section of listSections(route, fromStopIndex, toStopIndex)) {
      const run = route.runs.find(
        (candidate) => getDepartureSeconds(candidate, section.fromPosition) >= earliestSeconds,
      );
      const arrivalSeconds = run ? getArrivalSeconds(run, section.toPosition) : Infinity;
      if (arrivalSeconds < (best?.arrivalSeconds ?? Infinity)) best = { run, section, arrivalSeconds };
    }
  }
  return best && { datedRun: getDatedRun(timetable, best.run), ...best.section };
}

function describeNextDeparture(plan, ride, readyMs) {
  const laterRide = findLaterRide(plan, ride, Math.max(readyMs, getRideDepartureMs(ride) + 1000));
  if (!laterRide) return null;
  const route = summariseRoute(plan.timetable, laterRide.datedRun.routeIndex, plan.language);
  return {
    tripId: laterRide.datedRun.tripId,
    routeId: route.id,
    route,
    departAt: formatInstant(getRideDepartureMs(laterRide)),
    arriveAt: formatInstant(getRideArrivalMs(laterRide)),
    live: isRideLive(laterRide),
  };
}

/**
 * Returns `{ spareSeconds, tight, nextDeparture }`. `nextDeparture` is the bus after, given for a tight change only.
 */
export function describeChange(plan, previousRide, ride) {
  const readyMs = getChangeReadyMs(plan, previousRide, ride);
  const spareSeconds = (getRideDepartureMs(ride) - readyMs) / 1000;
  const tight = spareSeconds < TIGHT_CHANGE_SECONDS;
  return { spareSeconds, tight, nextDeparture: tight ? describeNextDeparture(plan, ride, readyMs) : null };
}

/**
 * Whether `ride` leaves before the rider gets there. A feed stops predicting a call once the bus has made it, and the
 * call reverts to its timetabled time. A change in the past is therefore judged only while both of its calls are live.
 */
export function isChangeMissed(plan, previousRide, ride) {
  const arrivalFlags = previousRide.datedRun.flags[previousRide.toPosition];
  const departureFlags = ride.datedRun.flags[ride.fromPosition];
  const isPast = getRideArrivalMs(previousRide) < plan.nowMs || arrivalFlags & IS_PASSED;
  if (isPast && !(arrivalFlags & departureFlags & IS_LIVE)) return false;
  return Boolean(departureFlags & IS_PASSED) || getRideDepartureMs(ride) < getChangeReadyMs(plan, previousRide, ride);
}
