import { indexClosures } from '../alerts/closures.js';
import { isMessageFresh, REALTIME_KINDS } from './freshness.js';
import { mergeAlerts } from './mergeAlerts.js';
import { mergeTripUpdates } from './mergeTripUpdates.js';
import { mergeVehicles } from './mergeVehicles.js';

/** The time of the oldest fresh message of `kind`, so that no part of a snapshot outlives its two minutes. */
function getKindTimeMs(sortedMessages, kind, nowMs) {
  const timesMs = sortedMessages.filter(({ kinds }) => kinds.includes(kind)).map(({ timeMs }) => timeMs);
  return timesMs.find((timeMs) => isMessageFresh(timeMs, nowMs)) ?? timesMs.at(-1) ?? null;
}

/**
 * Merges decoded messages into one snapshot that boards, vehicles, alerts and the planner read and never change.
 * The snapshot holds indexes into `timetable`, so it is valid with that timetable only.
 */
export function mergeRealtime(timetable, messages, nowMs) {
  const sortedMessages = [...messages].sort((first, second) => first.timeMs - second.timeMs);
  const freshMessages = sortedMessages.filter(({ timeMs }) => isMessageFresh(timeMs, nowMs));
  const tripUpdates = freshMessages.flatMap((message) => message.tripUpdates);
  const { liveRuns, report } = mergeTripUpdates(timetable, tripUpdates, nowMs);
  const alerts = mergeAlerts(timetable, sortedMessages);
  return {
    timesMs: Object.fromEntries(REALTIME_KINDS.map((kind) => [kind, getKindTimeMs(sortedMessages, kind, nowMs)])),
    liveRuns,
    ...mergeVehicles(timetable, liveRuns, sortedMessages),
    alerts,
    closures: indexClosures(timetable, alerts),
    report,
  };
}
