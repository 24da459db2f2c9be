import { isRide } from '@waslet/core/guidance/track.js';

import { describeService } from '../../../utils/describeDeparture';
import { describeProblem, MS_PER_MINUTE } from '../../../utils/journey/describeJourney';
import { getItineraryKey } from '../itineraryLink';

// A reminder takes the longest of these lead times that is still at least MIN_DELAY_MS away.
const LEAD_MINUTES = [5, 2, 1];
const MIN_DELAY_MS = 30_000;

/** The time of the reminder for leaving at `departAtMs`, or null when it is already time to leave. */
export function getReminderTimeMs(departAtMs, nowMs) {
  const candidatesMs = LEAD_MINUTES.map((minutes) => departAtMs - minutes * MS_PER_MINUTE);
  return candidatesMs.find((timeMs) => timeMs - nowMs >= MIN_DELAY_MS) ?? null;
}

/** The reminder of an itinerary. Its text has clock times, which stay true when the notification is read late. */
export function createReminder({ link, option, notifyAtMs }, { t, formatClock }) {
  const ride = option.legs.find(isRide);
  const body = ride
    ? t('planner.reminder.body', {
        service: describeService(ride.route, null, t),
        stop: ride.from.name,
        time: formatClock(ride.departAt),
      })
    : t('planner.option.walkOnly');
  return {
    id: getItineraryKey(link),
    link,
    title: t('planner.reminder.title', { time: formatClock(option.departAt), destination: link.toName }),
    body,
    notifyAtMs,
    departAtMs: Date.parse(option.departAt),
  };
}

/** `reminder` as a notice of the problem of `option`, due at `nowMs`. */
export function createBrokenReminder({ reminder, option, nowMs }, format) {
  return {
    ...reminder,
    title: format.t('planner.reminder.brokenTitle', { destination: reminder.link.toName }),
    body: describeProblem(option.problem, option.legs, format),
    notifyAtMs: nowMs,
    // A cancelled trip reverts to its timetabled departure, by which the notice could already have expired.
    departAtMs: Math.max(reminder.departAtMs, nowMs),
    isBroken: true,
  };
}
