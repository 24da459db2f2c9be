import { buildErrorResponse, INTERNAL_ERROR } from '@waslet/core/api/RequestError.js';
import { sendJson, sendJsonText, sendPreflight, sendTimetable } from './responses.js';

const METHOD_NOT_ALLOWED = { status: 405, code: 'method_not_allowed', message: 'Only GET is allowed.' };

/**
 * Returns the HTTP handler of the public API. `requestReply({ url, path }, callback)` calls the service of
 * transitService.js, in this thread or in another.
 */
export function createTransitHandler({ clock, logger, requestReply }) {
  function sendError(request, response, error) {
    sendJson(request, response, buildErrorResponse(error, clock.getTimeMs()));
  }

  function sendFailure(request, response, error) {
    // The query is left out of the log because it may contain a rider's position.
    logger.error('A request failed.', { path: request.path, cause: error.stack });
    sendError(request, response, INTERNAL_ERROR);
  }

  return function handleRequest(request, response) {
    if (request.method === 'OPTIONS') return sendPreflight(response);
    if (request.method !== 'GET') return sendError(request, response.set('Allow', 'GET'), METHOD_NOT_ALLOWED);
    return requestReply({ url: request.url, path: request.path }, (error, reply) => {
      if (error) sendFailure(request, response, error);
      else if (reply.timetable) sendTimetable(request, response, reply.timetable);
      else sendJsonText(request, response, reply);
    });
  };
}
