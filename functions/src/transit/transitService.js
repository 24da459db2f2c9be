import { answerRequest, isRealtimePath } from '@waslet/core/api/answerRequest.js';
import { TIMETABLE_PATH } from '@waslet/core/api/paths.js';
import { buildErrorResponse } from '@waslet/core/api/RequestError.js';
import { createNetworkCache } from './networkCache.js';
import { createRealtimeCache } from './realtimeCache.js';

const TIMETABLE_UNAVAILABLE = { status: 503, code: 'timetable_unavailable', message: 'No timetable is loaded.' };

const buildJsonReply = ({ status, body }) => ({ status, json: JSON.stringify(body) });

/**
 * Returns `getReply({ url, path })` of the public API. It resolves to `{ status, json }` or to
 * `{ timetable: { version, gzippedBytes } }`, which are cheap to copy between threads. Its caches live as long as the
 * instance. The optional `settings.waitLimits` overrides how long a request waits for data: `{ refreshMs, firstLoadMs }`.
 */
export function createTransitService({ clock, logger, settings, readServedTimetable }) {
  const { regionDirectory, realtimeFeeds, waitLimits } = settings;
  const networkCache = createNetworkCache({ readServedTimetable, regionDirectory, clock, logger, waitLimits });
  const realtimeCache = createRealtimeCache({ feeds: realtimeFeeds, clock, logger, waitLimits });

  return async function getReply({ url, path }) {
    const usesRealtime = isRealtimePath(url);
    await Promise.all([networkCache.refreshIfDue(), usesRealtime && realtimeCache.refreshIfDue()]);

    const loaded = networkCache.getLoaded();
    if (!loaded) return buildJsonReply(buildErrorResponse(TIMETABLE_UNAVAILABLE, clock.getTimeMs()));

    const { network, gzippedBytes } = loaded;
    if (path === TIMETABLE_PATH) return { timetable: { version: network.timetable.version, gzippedBytes } };
    const realtime = usesRealtime ? realtimeCache.getSnapshot(network.timetable) : null;
    return buildJsonReply(answerRequest({ network, realtime, nowMs: clock.getTimeMs() }, url));
  };
}
