// The pointer is `{ current, upcoming }`, where `upcoming` is a feed whose dates had not begun when it was imported.
// Each is null or an entry `{ version, chunkCount, startsAtMs, endsAtMs, firstDepartureAtMs, overnightMs }`, where
// `overnightMs` is how long the feed's trips run past 24:00.
export const EMPTY_POINTER = { current: null, upcoming: null };

/** `current` keeps serving its overnight trips into the first day of `next`, until the first departure of `next`. */
function getSwitchTimeMs(current, next) {
  return Math.min(next.startsAtMs + current.overnightMs, next.firstDepartureAtMs);
}

/** The entry to serve at `nowMs`, or null. */
export function getActiveEntry({ current, upcoming }, nowMs) {
  return upcoming && nowMs >= getSwitchTimeMs(current, upcoming) ? upcoming : current;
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
