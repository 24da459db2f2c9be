// The pointer is `{ current, upcoming }`, where `upcoming` is a feed whose dates had not begun when it was imported.
// Each is null or an entry `{ version, chunkCount, startsAtMs, endsAtMs, overnightMs }`, where `overnightMs` is how long
// the feed's trips run past 24:00. A pointer with both may have `changeover`, the entry of their joined timetable.
import { MS_PER_DAY } from '@waslet/core/time/serviceDay.js';

export const EMPTY_POINTER = { current: null, upcoming: null };

// Boards and the planner look this far ahead.
const CHANGEOVER_LEAD_MS = MS_PER_DAY;

/** `current` is needed into the first day of `next`, until its overnight trips have ended. */
function getSwitchTimeMs(current, next) {
  return next.startsAtMs + current.overnightMs;
}

/** The entry of the feed that is in force at `nowMs`, or null. */
export function getActiveEntry({ current, upcoming }, nowMs) {
  return upcoming && nowMs >= getSwitchTimeMs(current, upcoming) ? upcoming : current;
}

/** The entry to serve at `nowMs`, or null: the joined timetable around a changeover, and else the active feed. */
export function getServedEntry(pointer, nowMs) {
  const { upcoming, changeover } = pointer;
  const activeEntry = getActiveEntry(pointer, nowMs);
  const isChangeover = changeover && activeEntry !== upcoming && nowMs >= upcoming.startsAtMs - CHANGEOVER_LEAD_MS;
  return isChangeover ? changeover : activeEntry;
}

/** Whether the upcoming feed has begun while trips of the current one are still running. */
export function areBothFeedsRunning({ current, upcoming }, nowMs) {
  return upcoming !== null && nowMs >= upcoming.startsAtMs && nowMs < getSwitchTimeMs(current, upcoming);
}

/**
 * Decides what a newly imported feed, `entry`, does to `activeEntry`. Returns `{ outcome, pointer }`, where `pointer`
 * is null when the stored pointer must stay as it is.
 */
export function planPointerChange(activeEntry, entry, nowMs) {
  if (activeEntry && nowMs >= entry.endsAtMs) return { outcome: 'expired', pointer: null };

  const isActiveRunning = activeEntry && nowMs >= activeEntry.startsAtMs && nowMs < activeEntry.endsAtMs;
  const isUnchanged = entry.version === activeEntry?.version;
  if (isActiveRunning && !isUnchanged && nowMs < getSwitchTimeMs(activeEntry, entry)) {
    return { outcome: 'deferred', pointer: { current: activeEntry, upcoming: entry } };
  }
  return { outcome: isUnchanged ? 'unchanged' : 'activated', pointer: { current: entry, upcoming: null } };
}
