import * as z from 'zod/mini';
import { getRealtimeState } from '../realtime/freshness.js';
import { alertEndpoint, alertsEndpoint } from './endpoints/alerts.js';
import { boardsEndpoint } from './endpoints/boards.js';
import { departuresEndpoint, stopTimetableEndpoint } from './endpoints/departures.js';
import { journeyEndpoint, journeysEndpoint } from './endpoints/journeys.js';
import { networkEndpoint } from './endpoints/network.js';
import { placeEndpoint } from './endpoints/place.js';
import { routeEndpoint, routesEndpoint, runEndpoint } from './endpoints/routes.js';
import { searchEndpoint } from './endpoints/search.js';
import { stopsEndpoint, stopWalkEndpoint } from './endpoints/stops.js';
import { vehiclesEndpoint } from './endpoints/vehicles.js';
import { LANGUAGE } from './parameters.js';
import { parseRequestPath } from './parseRequestPath.js';
import { buildErrorResponse, createInvalidRequestError, RequestError } from './RequestError.js';

const ID_PLACEHOLDER = ':id';
// In ['', 'v1', collection, id, ...], the only segment that varies.
const ID_SEGMENT_INDEX = 3;

/**
 * An endpoint has `pattern`, `querySchema` and `answer(context, query, id)`, which returns the body. One that uses live
 * data also has `realtimeKind`: the realtime feed whose state the body reports.
 */
const ENDPOINTS = new Map(
  [
    networkEndpoint,
    stopsEndpoint,
    stopWalkEndpoint,
    departuresEndpoint,
    stopTimetableEndpoint,
    boardsEndpoint,
    routesEndpoint,
    routeEndpoint,
    runEndpoint,
    vehiclesEndpoint,
    alertsEndpoint,
    alertEndpoint,
    placeEndpoint,
    journeysEndpoint,
    journeyEndpoint,
    searchEndpoint,
  ].map((endpoint) => [endpoint.pattern, endpoint]),
);

const COMMON_QUERY_SCHEMA = z.object({ lang: z.optional(LANGUAGE) });

function findEndpoint(path) {
  const segments = path.split('?', 1)[0].split('/');
  if (segments[ID_SEGMENT_INDEX]) segments[ID_SEGMENT_INDEX] = ID_PLACEHOLDER;
  return ENDPOINTS.get(segments.join('/'));
}

function validateQuery(schema, query) {
  const result = schema.safeParse(query);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw createInvalidRequestError(`${path.length > 0 ? `Parameter ${path[0]}` : 'The request'} ${message}.`);
}

function buildBody({ network, realtime, nowMs }, path) {
  const endpoint = findEndpoint(path);
  if (!endpoint) throw new RequestError(404, 'not_found', 'No endpoint has this path.');

  const { segments, query } = parseRequestPath(path);
  const { lang } = validateQuery(COMMON_QUERY_SCHEMA, query);
  const context = { network, timetable: network.timetable, realtime, nowMs, language: lang };
  const body = { now: new Date(nowMs).toISOString() };
  if (endpoint.realtimeKind) body.realtime = getRealtimeState(realtime, endpoint.realtimeKind, nowMs);
  const id = segments[ID_SEGMENT_INDEX];
  return Object.assign(body, endpoint.answer(context, validateQuery(endpoint.querySchema, query), id));
}

/** Whether the answer to `path` depends on the realtime snapshot. */
export function isRealtimePath(path) {
  return findEndpoint(path)?.realtimeKind !== undefined;
}

/**
 * Answers one request of the public API with `{ status, body }`. `state` is `{ network, realtime, nowMs }`, where
 * `realtime` is a snapshot merged against `network.timetable`, or null. `path` includes the query string.
 */
export function answerRequest(state, path) {
  try {
    return { status: 200, body: buildBody(state, path) };
  } catch (error) {
    if (error instanceof RequestError) return buildErrorResponse(error, state.nowMs);
    throw error;
  }
}
