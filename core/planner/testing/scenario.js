// A small text timetable in (see testing/feedBuilder.js), and one line of text out for each option.
import { buildTimetable, getTestPoint, getTestTimeMs } from '../../testing/feedBuilder.js';
import { buildRealtime } from '../../testing/realtimeBuilder.js';
import { getStopPoint } from '../../timetable/stops.js';
import { planJourneys } from '../planJourneys.js';
import { createPlanner } from '../planner.js';
import { refreshJourney } from '../refreshJourney.js';

const DEFAULT_NOW = '08:50';
const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Malta', timeStyle: 'short' });

/** Parses `'09:00'` on the test date, or `'09:00 2026-03-11'`. */
function parseTimeMs(text) {
  return getTestTimeMs(...text.split(' '));
}

export function formatClock(instant) {
  return CLOCK_FORMAT.format(new Date(instant));
}

function formatLeg(leg) {
  if (leg.mode === 'walk') return `walk ${leg.metres} m`;
  const ride = `${leg.tripId} ${leg.fromStopId} ${formatClock(leg.departAt)} > ${leg.toStopId} ${formatClock(leg.arriveAt)}`;
  return leg.staysAboard ? `aboard ${ride}` : ride;
}

export function formatOption(option) {
  return option.legs.map(formatLeg).join(', ');
}

/** The trips of `option`, as `'t1+t2'`. */
export function formatTrips(option) {
  return option.legs.flatMap((leg) => leg.tripId ?? []).join('+') || 'walk';
}

/**
 * A request is `{ from, to, departAt, arriveBy, pace, stepFree, now, updates, ageSeconds }`. An end is a stop id, or
 * metres east of stop A. `updates` are realtime entities. With no time, the journey departs at `now`.
 */
export function createScenario(feed, streets = null) {
  const timetable = buildTimetable(feed);
  const planner = createPlanner({ timetable, streets });

  function createEnd(end) {
    if (typeof end === 'number') return getTestPoint(end);
    return { ...getStopPoint(timetable, timetable.stops.indexById.get(end)), stopId: end };
  }

  function createArguments({ from, to, departAt, arriveBy, now = DEFAULT_NOW, updates, ageSeconds, ...fields }) {
    const nowMs = parseTimeMs(now);
    const timeMs = parseTimeMs(departAt ?? arriveBy ?? now);
    const request = { from: createEnd(from), to: createEnd(to), timeMs, arriveBy: arriveBy !== undefined, ...fields };
    return [
      planner,
      request,
      { nowMs, realtime: updates ? buildRealtime(timetable, updates, { nowMs, ageSeconds }) : null },
    ];
  }

  return {
    planOptions: (request) => planJourneys(...createArguments(request)),
    refreshOption: ({ id }, request) => refreshJourney(...createArguments({ ...request, id })),
  };
}

export function planOptions(feed, request) {
  return createScenario(feed).planOptions(request);
}

export function planLines(feed, request) {
  return planOptions(feed, request).map(formatOption);
}

export function planTrips(feed, request) {
  return planOptions(feed, request).map(formatTrips);
}
