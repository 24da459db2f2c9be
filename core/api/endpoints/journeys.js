import * as z from 'zod/mini';
import { listAlerts } from '../../alerts/alerts.js';
import { planJourneys } from '../../planner/planJourneys.js';
import { refreshJourney } from '../../planner/refreshJourney.js';
import { validateJourneyEnds, validateJourneyTime } from '../../planner/validation.js';
import { getStopPoint } from '../../timetable/stops.js';
import { allowAtMostOne, INSTANT_MS, JOURNEY_END, WALKING_PREFERENCES } from '../parameters.js';
import { findVehicleRecord, requireStopIndex } from '../records.js';
import { createNotFoundError, RequestError } from '../RequestError.js';

const JOURNEY_PARAMETERS = { from: JOURNEY_END, to: JOURNEY_END, ...WALKING_PREFERENCES };

const VALIDATION_MESSAGES = {
  ends_too_close: 'Parameters from and to must be at least 100 m apart.',
  time_in_past: 'Parameters departAt and arriveBy must be at most 1 minute in the past.',
};

function resolveEnd(context, end) {
  if (end.stopId === undefined) return end;
  return { ...getStopPoint(context.timetable, requireStopIndex(context, end.stopId)), stopId: end.stopId };
}

function buildRequest(context, { from, to, pace, stepFree }) {
  return { from: resolveEnd(context, from), to: resolveEnd(context, to), pace, stepFree };
}

function listOptionAlerts(context, options) {
  const alertIds = new Set(options.flatMap((option) => option.alertIds));
  return alertIds.size === 0 ? [] : listAlerts(context, {}).filter(({ id }) => alertIds.has(id));
}

export const journeysEndpoint = {
  pattern: '/v1/journeys',
  realtimeKind: 'tripUpdates',
  querySchema: z
    .object({ ...JOURNEY_PARAMETERS, departAt: z.optional(INSTANT_MS), arriveBy: z.optional(INSTANT_MS) })
    .check(allowAtMostOne('departAt', 'arriveBy')),
  answer(context, query) {
    const timeMs = query.departAt ?? query.arriveBy ?? context.nowMs;
    const request = { ...buildRequest(context, query), timeMs, arriveBy: query.arriveBy !== undefined };
    const errorCode = validateJourneyEnds(request.from, request.to) ?? validateJourneyTime(timeMs, context.nowMs);
    if (errorCode) throw new RequestError(400, errorCode, VALIDATION_MESSAGES[errorCode]);

    const options = planJourneys(context.network.planner, request, context);
    return { options, alerts: listOptionAlerts(context, options) };
  },
};

export const journeyEndpoint = {
  pattern: '/v1/journeys/:id',
  realtimeKind: 'tripUpdates',
  querySchema: z.object(JOURNEY_PARAMETERS),
  answer(context, query, id) {
    const option = refreshJourney(context.network.planner, { ...buildRequest(context, query), id }, context);
    if (!option) throw createNotFoundError('journey', id);
    const rides = option.legs.filter(({ mode }) => mode === 'bus');
    const vehicles = rides.flatMap((ride) => findVehicleRecord(context, ride) ?? []);
    return { option, vehicles, alerts: listOptionAlerts(context, [option]) };
  },
};
