import * as z from 'zod/mini';
import { getDistanceMetres } from '../../geo/distance.js';
import { encodePolyline } from '../../geo/polyline.js';
import { findWalkToStop } from '../../planner/planner.js';
import { getBayIndexes, getStopPoint } from '../../timetable/stops.js';
import { findNearbyStops } from '../nearbyStops.js';
import { createIdListSchema, POINT, requireExactlyOne, WALKING_PREFERENCES } from '../parameters.js';
import { buildStopRecord, buildWalkRecord, listStopRecords, requireStopIndex } from '../records.js';

const MAX_STOP_ID_COUNT = 200;

function listNearbyStops(context, point) {
  return findNearbyStops(context.network, point).map(({ stopIndex, distanceMetres }) =>
    Object.assign(buildStopRecord(context, stopIndex), { distanceMetres: Math.round(distanceMetres) }),
  );
}

export const stopsEndpoint = {
  pattern: '/v1/stops',
  querySchema: z
    .object({ near: z.optional(POINT), id: z.optional(createIdListSchema(MAX_STOP_ID_COUNT)) })
    .check(requireExactlyOne('near', 'id')),
  answer: (context, { near, id: stopIds }) => ({
    stops: near ? listNearbyStops(context, near) : listStopRecords(context, stopIds),
  }),
};

/** The index of the bay of a station that is nearest to `point`. Any other stop is its own bay. */
function findNearestBayIndex(timetable, stopIndex, point) {
  const measureMetres = (bayIndex) => getDistanceMetres(point, getStopPoint(timetable, bayIndex));
  const bayIndexes = getBayIndexes(timetable, stopIndex);
  return bayIndexes.sort((first, second) => measureMetres(first) - measureMetres(second))[0] ?? stopIndex;
}

export const stopWalkEndpoint = {
  pattern: '/v1/stops/:id/walk',
  querySchema: z.object({ from: POINT, ...WALKING_PREFERENCES }),
  answer(context, { from, pace, stepFree }, stopId) {
    const bayIndex = findNearestBayIndex(context.timetable, requireStopIndex(context, stopId), from);
    const walk = findWalkToStop(context.network.planner, from, bayIndex, { stepFree });
    return { walk: walk && { ...buildWalkRecord(walk.metres, pace), polyline: encodePolyline(walk.points) } };
  },
};
