// Labels of a journey option and its legs. `format` is the result of `useTextFormat`.
import { DEPARTURE_EXPIRY_MS } from '@waslet/core/departures/rules.js';
import { isRide } from '@waslet/core/guidance/track.js';

import { describeDeparture, describeService } from '../describeDeparture';

export const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "37 min", "1 h" or "1 h 12 min" */
export function formatDuration(totalMinutes, t) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const minutesText = t('stop.minutes', { minutes });
  if (hours === 0) return minutesText;
  const hoursText = t('planner.units.hours', { hours });
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** The minutes between two times as a rider would subtract them from their clock times, which omit the seconds. */
export function subtractClockTimes(laterTime, earlierTime) {
  const getEpochMinute = (time) => Math.floor(Date.parse(time) / MS_PER_MINUTE);
  return getEpochMinute(laterTime) - getEpochMinute(earlierTime);
}

/** The difference of the clock times shown for an option or a leg, at least 1. An option's `totalMin` can be 1 more. */
export function getClockMinutes({ departAt, arriveAt }) {
  return Math.max(1, subtractClockTimes(arriveAt, departAt));
}

/**
 * The minutes shown for `leg`: at least 1, and never more than its clock times allow. A walk to or from a ride is
 * rounded instead of read off the clock, where the same walk would often differ from one option to the next.
 */
export function getLegMinutes(leg, legs) {
  if (isRide(leg) || legs.length === 1) return getClockMinutes(leg);
  const roundedMinutes = Math.round((Date.parse(leg.arriveAt) - Date.parse(leg.departAt)) / MS_PER_MINUTE);
  return Math.min(getClockMinutes(leg), Math.max(1, roundedMinutes));
}

/** The sum of the minutes shown for the walks of an option. Its `walkMin` is rounded once, and so can differ. */
export function getWalkMinutes({ legs }) {
  return legs.filter((leg) => !isRide(leg)).reduce((sum, leg) => sum + getLegMinutes(leg, legs), 0);
}

export function formatTimeRange({ departAt, arriveAt }, { formatClock }) {
  return `${formatClock(departAt)} – ${formatClock(arriveAt)}`;
}

/** "Bus to Mosta" or "Ferry to Mġarr"; "To Mosta" for any other kind of vehicle. */
export function describeRideDirection({ route, headsign }, t) {
  return t([`planner.itinerary.rideTo.${route.vehicleKind}`, 'stop.to'], { headsign });
}

/** The `describeDeparture` result for the boarding of `ride`. */
export function describeBoarding(ride, nowMs, format) {
  const departure = {
    scheduledAt: ride.scheduledDepartAt,
    expectedAt: ride.live ? ride.departAt : null,
    headsign: ride.headsign,
    occupancy: ride.occupancy,
    status: ride.status,
  };
  return describeDeparture({ departure, route: ride.route, nowMs }, format);
}

/** "6 min walk · 1 change" */
export function describeEffort(option, t) {
  if (!option.legs.some(isRide)) return t('planner.option.walkOnly');
  const minutes = getWalkMinutes(option);
  return joinDetails([
    minutes > 0 ? t('stop.walkTime', { minutes }) : t('planner.option.noWalking'),
    describeChanges(option, t),
  ]);
}

function describeChanges({ changes }, t) {
  return changes === 0 ? t('planner.option.noChanges') : t('planner.option.changes', { count: changes });
}

/** "Leave in 6 min", or a day. The minutes round down, because the first walk ends exactly when the bus leaves. */
export function describeLeaveTime(option, nowMs, { t, formatDay }) {
  const waitMs = Date.parse(option.departAt) - nowMs;
  const minutes = Math.floor(waitMs / MS_PER_MINUTE);
  if (minutes >= MINUTES_PER_DAY) return formatDay(option.departAt);
  if (minutes >= 1) return t('planner.option.leaveIn', { duration: formatDuration(minutes, t) });
  if (waitMs >= -DEPARTURE_EXPIRY_MS) return t('planner.option.leaveNow');
  return t(nowMs < Date.parse(option.arriveAt) ? 'planner.option.underWay' : 'planner.option.ended');
}

/** The times, duration, rides, walking and changes of `option`, for a screen reader. */
export function describeOptionAloud(option, nowMs, format) {
  const { t, formatClock } = format;
  const [firstRide, ...laterRides] = option.legs.filter(isRide);
  const formatMinutes = (count) => t('stop.spokenMinutes', { count });
  return [
    t('planner.option.spokenTimes', { depart: formatClock(option.departAt), arrive: formatClock(option.arriveAt) }),
    formatMinutes(getClockMinutes(option)),
    firstRide ? describeBoarding(firstRide, nowMs, format).spoken : t('planner.option.walkOnly'),
    ...laterRides.map((ride) => describeService(ride.route, ride.headsign, t)),
    firstRide && t('planner.option.spokenWalk', { duration: formatMinutes(getWalkMinutes(option)) }),
    firstRide && describeChanges(option, t),
  ]
    .filter(Boolean)
    .join('. ');
}

/** The sentence that explains `problem` (`{ kind, legIndex }`). */
export function describeProblem(problem, legs, { t, formatClock }) {
  const ride = legs[problem.legIndex];
  return t(`planner.problem.${problem.kind}`, {
    service: describeService(ride.route, null, t),
    time: formatClock(ride.scheduledDepartAt),
    stop: ride.from.name,
  });
}
