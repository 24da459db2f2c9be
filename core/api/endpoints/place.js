import * as z from 'zod/mini';
import { isCallClosedNow } from '../../alerts/closures.js';
import { getBoundsAround } from '../../geo/bounds.js';
import { getDistanceMetres } from '../../geo/distance.js';
import { findLocality } from '../../places/locality.js';
import { getWalkMetresToStops } from '../../planner/planner.js';
import { findPlaceTranslation } from '../../search/placeNames.js';
import { CAN_ALIGHT } from '../../timetable/callFlags.js';
import { summariseRoute } from '../../timetable/routes.js';
import { getStopCallIndexes } from '../../timetable/stops.js';
import { POINT, WALKING_PREFERENCES } from '../parameters.js';
import { buildStopRecord, buildWalkRecord, translateLocality } from '../records.js';

// Each limit applies only when the one before it finds no route.
const WALK_LIMITS_METRES = [600, 1000, 2500];
const NAMING_RADIUS_METRES = 80;
const AREA_KINDS = ['town', 'neighbourhood'];

function findNearestPlace({ places, getPlaceTree }, point) {
  return getPlaceTree()
    .range(...getBoundsAround(point, NAMING_RADIUS_METRES))
    .map((placeIndex) => places.list[placeIndex])
    .filter(({ kind }) => !AREA_KINDS.includes(kind))
    .sort((first, second) => getDistanceMetres(point, first) - getDistanceMetres(point, second))[0];
}

function describePoint(context, point) {
  const { places } = context.network;
  if (!places) return { name: null, locality: null, ...point };
  const place = findNearestPlace(context.network, point);
  const name = place ? (findPlaceTranslation(place, context.language) ?? place.name) : null;
  return { name, locality: translateLocality(context, findLocality(places, point), point), ...point };
}

function listAlightingRouteIndexes(context, stopIndex) {
  const { timetable } = context;
  const { calls, patterns } = timetable;
  return Array.from(getStopCallIndexes(timetable, stopIndex))
    .filter((callIndex) => calls.flags[callIndex] & CAN_ALIGHT && !isCallClosedNow(context, callIndex))
    .map((callIndex) => patterns.routeIndexes[calls.patternIndexes[callIndex]]);
}

/** Returns `[{ routeIndex, stopIndex, metres }]`: each route with its nearest drop-off stop, shortest walk first. */
function findNearestDropOffs(context, metresByStopIndex) {
  const dropOffByRouteIndex = new Map();
  for (const [stopIndex, metres] of metresByStopIndex) {
    for (const routeIndex of listAlightingRouteIndexes(context, stopIndex)) {
      const nearestMetres = dropOffByRouteIndex.get(routeIndex)?.metres ?? Infinity;
      if (metres < nearestMetres) dropOffByRouteIndex.set(routeIndex, { routeIndex, stopIndex, metres });
    }
  }
  return [...dropOffByRouteIndex.values()].sort(
    (first, second) => first.metres - second.metres || first.routeIndex - second.routeIndex,
  );
}

function findReachingDropOffs(context, point, stepFree) {
  const { planner } = context.network;
  for (const maxMetres of WALK_LIMITS_METRES) {
    const dropOffs = findNearestDropOffs(context, getWalkMetresToStops(planner, point, maxMetres, { stepFree }));
    if (dropOffs.length > 0) return dropOffs;
  }
  return [];
}

export const placeEndpoint = {
  pattern: '/v1/place',
  realtimeKind: 'alerts',
  querySchema: z.object({ at: POINT, ...WALKING_PREFERENCES }),
  answer: (context, { at: point, pace, stepFree }) => ({
    place: describePoint(context, point),
    reachingRoutes: findReachingDropOffs(context, point, stepFree).map(({ routeIndex, stopIndex, metres }) => ({
      route: summariseRoute(context.timetable, routeIndex, context.language),
      stop: buildStopRecord(context, stopIndex),
      walk: buildWalkRecord(metres, pace),
    })),
  }),
};
