import { FEED_LIMITS } from '@waslet/core/gtfs/limits.js';
import { decodeRealtime } from '@waslet/core/realtime/decodeRealtime.js';
import { mergeRealtime } from '@waslet/core/realtime/mergeRealtime.js';
import { downloadFile } from '../operator/downloadFile.js';
import { createRefresher } from './refresher.js';

const FETCH_INTERVAL_MS = 5000;
const FETCH_TIMEOUT_MS = 5000;
// How long a message outranks replies with an earlier header time. The limit lets a feed recover from a wrong timestamp.
const REORDER_WINDOW_MS = 2 * 60_000;
// How long the last message of a failing feed is kept. It matters for alerts, which have no maximum age of their own.
const RETENTION_MS = 60 * 60_000;
// The merge assigns undated updates to the run nearest its time, so it is repeated when the clock moves this far.
const MAX_MERGE_DRIFT_MS = 60_000;

function createFeedCache({ url, kind }, { clock, logger, maxWaitMs }) {
  let message = null;
  let acceptedAtMs = -Infinity;
  let lastErrorMessage = null;
  const getMessageAgeMs = () => clock.getUptimeMs() - acceptedAtMs;

  /** A held message from the future, as after the clock was set back, outranks nothing. */
  function isOutOfOrder(reply, nowMs) {
    if (getMessageAgeMs() > REORDER_WINDOW_MS) return false;
    return reply.timeMs < message.timeMs && message.timeMs <= nowMs;
  }

  async function fetchMessage() {
    try {
      const bytes = await downloadFile(url, { sizeLimit: FEED_LIMITS.realtimeBytes, timeoutMs: FETCH_TIMEOUT_MS });
      const receivedAtMs = clock.getTimeMs();
      const reply = decodeRealtime(bytes, { receivedAtMs, kind });
      lastErrorMessage = null;
      if (isOutOfOrder(reply, receivedAtMs)) return;
      message = reply;
      acceptedAtMs = clock.getUptimeMs();
    } catch (error) {
      // An outage is logged when it begins, not on every attempt.
      if (error.message !== lastErrorMessage) logger.warn('A realtime feed failed.', { kind, cause: error.message });
      lastErrorMessage = error.message;
    }
  }

  return {
    fetchMessage,
    ...createRefresher({ refresh: fetchMessage, intervalMs: FETCH_INTERVAL_MS, clock, maxWaitMs }),
    getMessage: () => (getMessageAgeMs() <= RETENTION_MS ? message : null),
  };
}

/** Keeps the last good message of each of `feeds` (`[{ url, kind }]`) in memory, and the snapshot merged from them. */
export function createRealtimeCache({ feeds, clock, logger, waitLimits = {} }) {
  const feedCaches = feeds.map((feed) => createFeedCache(feed, { clock, logger, maxWaitMs: waitLimits.refreshMs }));
  let merge = null;

  function isMergeCurrent(timetable, messages, nowMs) {
    return (
      merge?.timetable === timetable &&
      Math.abs(nowMs - merge.nowMs) <= MAX_MERGE_DRIFT_MS &&
      messages.every((message, index) => message === merge.messages[index])
    );
  }

  /** The feeds' replies arrive one by one. A recent snapshot serves until the last has, so that they cost one merge. */
  function canDeferMerge(timetable) {
    return (
      merge?.timetable === timetable &&
      clock.getUptimeMs() - merge.uptimeMs < 2 * FETCH_INTERVAL_MS &&
      feedCaches.some((feedCache) => feedCache.isRefreshImminent())
    );
  }

  function mergeMessages(timetable, messages, nowMs) {
    const snapshot = mergeRealtime(timetable, messages.filter(Boolean), nowMs);
    const { unknownTripCount } = snapshot.report;
    if (unknownTripCount > 0 && unknownTripCount !== merge?.snapshot.report.unknownTripCount) {
      logger.warn('Realtime updates refer to trips that are not in the timetable.', snapshot.report);
    }
    return { timetable, messages, nowMs, uptimeMs: clock.getUptimeMs(), snapshot };
  }

  function getMergedSnapshot(timetable) {
    const messages = feedCaches.map((feedCache) => feedCache.getMessage());
    const nowMs = clock.getTimeMs();
    if (!isMergeCurrent(timetable, messages, nowMs)) merge = mergeMessages(timetable, messages, nowMs);
    return merge.snapshot;
  }

  return {
    /** Returns a promise when the caller should wait for newer data, and else null. */
    refreshIfDue() {
      const refreshes = feedCaches.map((feedCache) => feedCache.refreshIfDue());
      return refreshes.some(Boolean) ? Promise.all(refreshes) : null;
    },

    getSnapshot: (timetable) => (canDeferMerge(timetable) ? merge.snapshot : getMergedSnapshot(timetable)),

    /** As getSnapshot, but it first fetches every feed and waits for the operator. For scheduled functions. */
    async fetchSnapshot(timetable) {
      await Promise.all(feedCaches.map((feedCache) => feedCache.fetchMessage()));
      return getMergedSnapshot(timetable);
    },
  };
}
