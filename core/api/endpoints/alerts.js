import * as z from 'zod/mini';
import { listAlerts } from '../../alerts/alerts.js';
import { allowAtMostOne, ID } from '../parameters.js';
import { listRouteSummaries, listStopRecords, resolveFilter } from '../records.js';
import { createNotFoundError } from '../RequestError.js';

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
    const alert = listAlerts(context, {}).find(({ id }) => id === alertId);
    if (!alert) throw createNotFoundError('alert', alertId);
    return {
      alert,
      routes: listRouteSummaries(context, alert.routeIds),
      stops: listStopRecords(context, alert.stopIds),
    };
  },
};
