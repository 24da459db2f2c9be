import * as z from 'zod/mini';
import { listAlerts } from '../../alerts/alerts.js';
import { describeRun } from '../../departures/runDetail.js';
import { formatIsoDate } from '../../time/serviceDay.js';
import { describeRoute } from '../../timetable/routes.js';
import { DAY } from '../parameters.js';
import { findVehicleRecord, listRouteSummaries, listStopRecords, requireRouteIndex } from '../records.js';
import { createNotFoundError } from '../RequestError.js';

const START_TIME = z.stringFormat('gtfsTime', /^\d{1,3}:[0-5]\d:[0-5]\d$/, 'must be a time as HH:MM:SS');

export const routesEndpoint = {
  pattern: '/v1/routes',
  querySchema: z.object({}),
  answer: (context) => ({ routes: listRouteSummaries(context, context.timetable.routes.ids) }),
};

export const routeEndpoint = {
  pattern: '/v1/routes/:id',
  realtimeKind: 'alerts',
  querySchema: z.object({}),
  answer(context, _query, routeId) {
    const routeIndex = requireRouteIndex(context, routeId);
    const route = describeRoute(context.timetable, routeIndex, context.language);
    const stopIds = [route, ...route.directions].flatMap((listing) => listing.stopIds);
    const alerts = listAlerts(context, { routeIndex, includeStopAlerts: true });
    return { route, stops: listStopRecords(context, stopIds), alerts };
  },
};

export const runEndpoint = {
  pattern: '/v1/runs/:id',
  realtimeKind: 'tripUpdates',
  querySchema: z.object({ serviceDate: DAY, startTime: z.optional(START_TIME) }),
  answer(context, { serviceDate, startTime = null }, tripId) {
    const run = describeRun(context, { tripId, serviceDate: formatIsoDate(serviceDate), startTime });
    if (!run) throw createNotFoundError('run', tripId);
    const [route] = listRouteSummaries(context, [run.routeId]);
    const stopIds = run.calls.map(({ stopId }) => stopId);
    return { run, route, stops: listStopRecords(context, stopIds), vehicle: findVehicleRecord(context, run) };
  },
};
