import * as z from 'zod/mini';
import { encodePolyline } from '../../geo/polyline.js';
import { findWalkToStop } from '../../planner/planner.js';
import { findNearbyStops, findStopsInBounds } from '../nearbyStops.js';
import { BOUNDS, createIdListSchema, POINT, requireExactlyOne, WALKING_PREFERENCES } from '../parameters.js';
import { buildStopRecord, buildWalkRecord, listStopRecords, requireStopIndex } from '../records.js';

const MAX_STOP_ID_COUNT = 200;
const MAX_STOPS_IN_BOUNDS = 400;

function listNearbyStops(context, point) {
  return findNearbyStops(context.network, point).map(({ stopIndex, distanceMetres }) => ({
    ...buildStopRecord(context, stopIndex),
    distanceMetres: Math.round(distanceMetres),
  }));
}

function listStopsInBounds(context, bounds) {
  const [west, south, east, north] = bounds;
  return findStopsInBounds(context.network, bounds, { lat: (south + north) / 2, lon: (west + east) / 2 })
    .slice(0, MAX_STOPS_IN_BOUNDS)
    .map(({ stopIndex }) => buildStopRecord(context, stopIndex));
}

export const stopsEndpoint = {
  pattern: '/v1/stops',
  querySchema: z
    .object({
      near: z.optional(POINT),
      bounds: z.optional(BOUNDS),
      id: z.optional(createIdListSchema(MAX_STOP_ID_COUNT)),
    })
    .check(requireExactlyOne('near', 'bounds', 'id')),
  answer(context, { near, bounds, id: stopIds }) {
    if (near) return { stops: listNearbyStops(context, near) };
    return { stops: bounds ? listStopsInBounds(context, bounds) : listStopRecords(context, stopIds) };
  },
};

export const stopWalkEndpoint = {
  pattern: '/v1/stops/:id/walk',
  querySchema: z.object({ from: POINT, ...WALKING_PREFERENCES }),
  answer(context, { from, pace, stepFree }, stopId) {
    const walk = findWalkToStop(context.network.planner, from, requireStopIndex(context, stopId), { stepFree });
    return { walk: walk && { ...buildWalkRecord(walk.metres, pace), polyline: encodePolyline(walk.points) } };
  },
};
