// A run is a trip on one service date: `{ key, pattern, trip, day, scheduledSeconds, actualSeconds }` plus its
// conditions (see conditions.js). The two arrays hold the epoch seconds of each call.
import { formatIsoDate } from '@waslet/core/time/serviceDay.js';
import { listNearbyServiceDays } from '../network/calendar.js';
import { getRandomInteger } from '../random.js';
import { getConditions } from './conditions.js';

/** How long before its timetabled start a run enters the feeds, by status. */
const LEAD_SECONDS = { tracked: 15 * 60, cancelled: 60 * 60, silent: -Infinity };
const MAX_RANDOM_DELAY_SECONDS = 20 * 60;

/** An override applies to the run of its trip that starts within this time of now. */
const OVERRIDE_WINDOW_SECONDS = 12 * 3600;

/** A call stays in the feed for this long after both its timetabled and its actual time. */
const PASSED_CALL_RETENTION_SECONDS = 120;

function createRun(scenario, pattern, trip, serviceDay) {
  const key = `${trip.id}@${formatIsoDate(serviceDay.day)}`;
  const profile = pattern.profiles[trip.period];
  const durationSeconds = profile.at(-1);
  const conditions = getConditions(scenario, { key, tripId: trip.id, period: trip.period, durationSeconds });
  const startSeconds = serviceDay.startMs / 1000 + trip.startSeconds;
  const getDelaySeconds = (seconds) => Math.round(conditions.startDelaySeconds + seconds * conditions.delayGrowth);
  return {
    ...conditions,
    key,
    pattern,
    trip,
    day: serviceDay.day,
    scheduledSeconds: profile.map((seconds) => startSeconds + seconds),
    actualSeconds: profile.map((seconds) => startSeconds + seconds + getDelaySeconds(seconds)),
  };
}

/** Index of the first call that the feed still reports at `nowSeconds`, or -1 when the run is over. */
export function findFirstReportedCallIndex({ scheduledSeconds, actualSeconds }, nowSeconds) {
  return actualSeconds.findIndex(
    (seconds, index) => Math.max(seconds, scheduledSeconds[index]) + PASSED_CALL_RETENTION_SECONDS > nowSeconds,
  );
}

function findReportedRun(scenario, pattern, trip, serviceDay, nowSeconds) {
  const secondsToStart = serviceDay.startMs / 1000 + trip.startSeconds - nowSeconds;
  const isOverridden = scenario.tripOverrides.has(trip.id);
  const maxLeadSeconds = isOverridden ? OVERRIDE_WINDOW_SECONDS : LEAD_SECONDS.cancelled;
  const maxRunningSeconds = isOverridden
    ? OVERRIDE_WINDOW_SECONDS
    : pattern.profiles[trip.period].at(-1) + MAX_RANDOM_DELAY_SECONDS;
  if (secondsToStart > maxLeadSeconds || -secondsToStart > maxRunningSeconds) return null;

  const run = createRun(scenario, pattern, trip, serviceDay);
  const isAnnounced = isOverridden ? run.status !== 'silent' : secondsToStart <= LEAD_SECONDS[run.status];
  return isAnnounced && findFirstReportedCallIndex(run, nowSeconds) !== -1 ? run : null;
}

/** The tracked and cancelled runs that the feeds report at `nowSeconds`. */
export function listReportedRuns(network, scenario, nowSeconds) {
  const runs = [];
  for (const serviceDay of listNearbyServiceDays(nowSeconds * 1000)) {
    for (const pattern of network.patterns) {
      for (const trip of pattern.trips) {
        if (trip.serviceId !== serviceDay.serviceId) continue;
        const run = findReportedRun(scenario, pattern, trip, serviceDay, nowSeconds);
        if (run) runs.push(run);
      }
    }
  }
  return runs;
}

export function getTripDescriptor({ trip, pattern, day, status }) {
  return {
    tripId: trip.id,
    routeId: pattern.routeId,
    directionId: pattern.directionId,
    startDate: formatIsoDate(day).replaceAll('-', ''),
    scheduleRelationship: status === 'cancelled' ? 'CANCELED' : 'SCHEDULED',
  };
}

export function getVehicleDescriptor({ trip, key }) {
  return { id: `vehicle-${trip.id}`, label: String(getRandomInteger(`fleetNumber/${key}`, 100, 899)) };
}
