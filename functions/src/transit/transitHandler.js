import { answerRequest, buildErrorResponse, isRealtimePath } from '@waslet/core/api/answerRequest.js';
import { TIMETABLE_PATH } from '@waslet/core/api/paths.js';
import { createNetworkCache } from './networkCache.js';
import { createRealtimeCache } from './realtimeCache.js';
import { sendJson, sendTimetable } from './responses.js';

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

  async function routeRequest(request, response) {
    if (request.method !== 'GET') return sendError(request, response.set('Allow', 'GET'), METHOD_NOT_ALLOWED);

    const latest = await networkCache.getLatest();
    if (!latest) return sendError(request, response, TIMETABLE_UNAVAILABLE);

    const { network, gzippedBytes } = latest;
    if (request.path === TIMETABLE_PATH) {
      return sendTimetable(request, response, { version: network.timetable.version, gzippedBytes });
    }
    const realtime = isRealtimePath(request.url) ? await realtimeCache.getSnapshot(network.timetable) : null;
    return sendJson(request, response, answerRequest({ network, realtime, nowMs: clock.getTimeMs() }, request.url));
  }

  return async function handleRequest(request, response) {
    try {
      await routeRequest(request, response);
    } catch (error) {
      // The query is left out of the log because it may contain a rider's position.
      logger.error('A request failed.', { path: request.path, cause: error.stack });
      sendError(request, response, INTERNAL_ERROR);
    }
  };
}
