export const REALTIME_KINDS = ['tripUpdates', 'vehicles', 'alerts'];

const MAX_MESSAGE_AGE_MS = 120_000;
const NO_LIVE_RUNS = { byKey: new Map(), byPattern: new Map(), byTripId: new Map(), extras: [] };

export function isMessageFresh(messageTimeMs, nowMs) {
  return nowMs - messageTimeMs <= MAX_MESSAGE_AGE_MS;
}

/** Returns `fresh`, `stale` or `none` for one of REALTIME_KINDS. `realtime` is a snapshot or null. */
export function getRealtimeState(realtime, kind, nowMs) {
  const timeMs = realtime?.timesMs[kind] ?? null;
  if (timeMs === null) return 'none';
  return isMessageFresh(timeMs, nowMs) ? 'fresh' : 'stale';
}

/**
 * The dated runs that trip updates change: the updated timetabled runs `byKey` (run key) and `byPattern` (lists), the
 * `extras` that the timetable lacks, and both kinds `byTripId` (lists). All are empty unless the trip updates are fresh.
 */
export function getLiveRuns(realtime, nowMs) {
  return getRealtimeState(realtime, 'tripUpdates', nowMs) === 'fresh' ? realtime.liveRuns : NO_LIVE_RUNS;
}
