import * as z from 'zod/mini';
import { listAlerts } from '../../alerts/alerts.js';
import { getRealtimeState } from '../../realtime/freshness.js';
import { allowAtMostOne, ID } from '../parameters.js';
import { listRouteSummaries, listStopRecords, resolveFilter } from '../records.js';
import { createNotFoundError, RequestError } from '../RequestError.js';

export const alertsEndpoint = {
  pattern: '/v1/alerts',
  realtimeKind: 'alerts',
  querySchema: z.object({ stopId: z.optional(ID), routeId: z.optional(ID) }).check(allowAtMostOne('stopId', 'routeId')),
  answer(context, query) {
    const alerts = listAlerts(context, resolveFilter(context, query));
    const routeIds = alerts.flatMap((alert) => alert.routeIds);
    return { alerts, routes: listRouteSummaries(context, routeIds) };
  },
};

export const alertEndpoint = {
  pattern: '/v1/alerts/:id',
  realtimeKind: 'alerts',
  querySchema: z.object({}),
  answer(context, _query, alertId) {
    // Without the feed, an active alert would look as if it had ended.
    if (getRealtimeState(context.realtime, 'alerts', context.nowMs) === 'none') {
      throw new RequestError(503, 'alerts_unavailable', "The operator's alert feed is unavailable.");
    }
    const alert = listAlerts(context, {}).find(({ id }) => id === alertId);
    if (!alert) throw createNotFoundError('alert', alertId);
    return {
      alert,
      routes: listRouteSummaries(context, alert.routeIds),
      stops: listStopRecords(context, alert.stopIds),
    };
  },
};
