// The pointer is `{ current, upcoming }`, each null or an entry `{ version, chunkCount, startsAtMs, endsAtMs }`.
// `upcoming` is a feed whose dates had not begun when it was imported.
export const EMPTY_POINTER = { current: null, upcoming: null };

/** The entry to serve at `nowMs`, or null. */
export function getActiveEntry({ current, upcoming }, nowMs) {
  return upcoming && nowMs >= upcoming.startsAtMs ? upcoming : current;
}

/**
 * Decides what a newly imported feed, `entry`, does to `activeEntry`. Returns `{ outcome, pointer }`, where `pointer`
 * is null when the stored pointer must stay as it is.
 */
export function planPointerChange(activeEntry, entry, nowMs) {
  if (activeEntry && nowMs >= entry.endsAtMs) return { outcome: 'expired', pointer: null };

  const isActiveRunning = activeEntry && nowMs >= activeEntry.startsAtMs && nowMs < activeEntry.endsAtMs;
  if (isActiveRunning && nowMs < entry.startsAtMs) {
    return { outcome: 'deferred', pointer: { current: activeEntry, upcoming: entry } };
  }
  const outcome = entry.version === activeEntry?.version ? 'unchanged' : 'activated';
  return { outcome, pointer: { current: entry, upcoming: null } };
}
