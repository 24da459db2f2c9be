import * as z from 'zod/mini';
import { listVehicles } from '../../vehicles/vehicles.js';
import { ID, requireExactlyOne } from '../parameters.js';
import { listRouteSummaries, resolveFilter } from '../records.js';

export const vehiclesEndpoint = {
  pattern: '/v1/vehicles',
  realtimeKind: 'vehicles',
  querySchema: z
    .object({ stopId: z.optional(ID), routeId: z.optional(ID) })
    .check(requireExactlyOne('stopId', 'routeId')),
  answer(context, query) {
    const vehicles = listVehicles(context, resolveFilter(context, query));
    const routeIds = vehicles.map(({ routeId }) => routeId);
    return { vehicles, routes: listRouteSummaries(context, routeIds) };
  },
};
