import { answerRequest, buildErrorResponse, isRealtimePath } from '@waslet/core/api/answerRequest.js';
import { TIMETABLE_PATH } from '@waslet/core/api/paths.js';
import { createNetworkCache } from './networkCache.js';
import { createRealtimeCache } from './realtimeCache.js';
import { sendJson, sendPreflight, sendTimetable } from './responses.js';

const METHOD_NOT_ALLOWED = { status: 405, code: 'method_not_allowed', message: 'Only GET is allowed.' };
const TIMETABLE_UNAVAILABLE = { status: 503, code: 'timetable_unavailable', message: 'No timetable is loaded.' };
const INTERNAL_ERROR = { status: 500, code: 'internal', message: 'The request failed on the server.' };

/**
 * Returns the HTTP handler of the public API. Its caches live as long as the instance. The optional
 * `settings.waitLimits` overrides how long a request waits for data: `{ refreshMs, firstLoadMs }`.
 */
export function createTransitHandler({ clock, database, logger, settings }) {
  const { regionDirectory, realtimeFeeds, waitLimits } = settings;
  const networkCache = createNetworkCache({ database, regionDirectory, clock, logger, waitLimits });
  const realtimeCache = createRealtimeCache({ feeds: realtimeFeeds, clock, logger, waitLimits });

  function sendError(request, response, error) {
    sendJson(request, response, buildErrorResponse(error, clock.getTimeMs()));
  }

  function sendAnswer(request, response, usesRealtime) {
    const loaded = networkCache.getLoaded();
    if (!loaded) return sendError(request, response, TIMETABLE_UNAVAILABLE);

    const { network, gzippedBytes } = loaded;
    if (request.path === TIMETABLE_PATH) {
      return sendTimetable(request, response, { version: network.timetable.version, gzippedBytes });
    }
    const realtime = usesRealtime ? realtimeCache.getSnapshot(network.timetable) : null;
    return sendJson(request, response, answerRequest({ network, realtime, nowMs: clock.getTimeMs() }, request.url));
  }

  return async function handleRequest(request, response) {
    if (request.method === 'OPTIONS') return sendPreflight(response);
    if (request.method !== 'GET') return sendError(request, response.set('Allow', 'GET'), METHOD_NOT_ALLOWED);
    try {
      const usesRealtime = isRealtimePath(request.url);
      const refreshes = [networkCache.refreshIfDue(), usesRealtime && realtimeCache.refreshIfDue()];
      // The Functions Framework tracks every promise with async hooks, so a request with fresh data awaits none.
      if (refreshes.some(Boolean)) await Promise.all(refreshes);
      return sendAnswer(request, response, usesRealtime);
    } catch (error) {
      // The query is left out of the log because it may contain a rider's position.
      logger.error('A request failed.', { path: request.path, cause: error.stack });
      return sendError(request, response, INTERNAL_ERROR);
    }
  };
}
