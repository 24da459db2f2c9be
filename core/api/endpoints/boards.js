import * as z from 'zod/mini';
import { isCallClosedNow } from '../../alerts/closures.js';
import { findNextDeparture, listDepartures } from '../../departures/board.js';
import { listBoardingCalls } from '../../departures/events.js';
import { getWalkMetresToStops } from '../../planner/planner.js';
import { getBayIndexes } from '../../timetable/stops.js';
import { findNearbyStops } from '../nearbyStops.js';
import { createIdListSchema, createLimitSchema, POINT, requireExactlyOne, WALKING_PREFERENCES } from '../parameters.js';
import { buildStopRecord, buildWalkRecord, findIndexes, listRouteSummaries } from '../records.js';

const DEFAULT_BOARD_COUNT = 12;
const MAX_BOARD_COUNT = 50;
const DEPARTURES_PER_BOARD = 3;
// The cost of a street search grows with the square of its radius, so shorter ones are tried first.
const WALK_RADII_METRES = [900, 1500, 2500];
// The bays of a larger station would fill the nearby list, and still leave most of its routes out.
const MAX_LISTED_BAY_COUNT = 6;

function isStopClosed(context, stopIndex) {
  const callIndexes = listBoardingCalls(context.timetable, stopIndex);
  return callIndexes.length > 0 && callIndexes.every((callIndex) => isCallClosedNow(context, callIndex));
}

function buildBoard(context, stopIndex, walk) {
  const departures = listDepartures(context, stopIndex, { limit: DEPARTURES_PER_BOARD, runningOnly: true });
  const nextDeparture = departures.length === 0 ? findNextDeparture(context, stopIndex, {}) : null;
  const isClosed = departures.length === 0 && isStopClosed(context, stopIndex);
  return { stop: buildStopRecord(context, stopIndex), walk, departures, nextDeparture, isClosed };
}

/** Yields `{ stopIndex, metres }` for the nearby stops, shortest walk first; then, with null metres, those with no walk. */
function* generateStopWalks({ network }, point, stepFree) {
  let remainingIndexes = findNearbyStops(network, point).map(({ stopIndex }) => stopIndex);
  for (const maxMetres of WALK_RADII_METRES) {
    if (remainingIndexes.length === 0) return;
    const metresByStopIndex = getWalkMetresToStops(network.planner, point, maxMetres, { stepFree });
    yield* remainingIndexes
      .filter((stopIndex) => metresByStopIndex.has(stopIndex))
      .map((stopIndex) => ({ stopIndex, metres: metresByStopIndex.get(stopIndex) }))
      .sort((first, second) => first.metres - second.metres);
    remainingIndexes = remainingIndexes.filter((stopIndex) => !metresByStopIndex.has(stopIndex));
  }
  yield* remainingIndexes.map((stopIndex) => ({ stopIndex, metres: null }));
}

/** Passes `walks` on. After the nearest bay of a large station, its other bays become one walk to the station. */
function* mergeBayWalks({ timetable }, walks) {
  const bayCountByStationIndex = new Map();
  for (const walk of walks) {
    const stationIndex = timetable.stops.parentIndexes[walk.stopIndex];
    const isLargeStation = stationIndex >= 0 && getBayIndexes(timetable, stationIndex).length > MAX_LISTED_BAY_COUNT;
    const nearerBayCount = bayCountByStationIndex.get(stationIndex) ?? 0;
    bayCountByStationIndex.set(stationIndex, nearerBayCount + 1);
    if (!isLargeStation || nearerBayCount === 0) yield walk;
    else if (nearerBayCount === 1) yield { ...walk, stopIndex: stationIndex };
  }
}

function listNearbyBoards(context, { near, limit, pace, stepFree }) {
  const boards = [];
  for (const { stopIndex, metres } of mergeBayWalks(context, generateStopWalks(context, near, stepFree))) {
    const board = buildBoard(context, stopIndex, metres === null ? null : buildWalkRecord(metres, pace));
    if (board.departures.length > 0 || board.nextDeparture || board.isClosed) boards.push(board);
    if (boards.length === limit) break;
  }
  return boards;
}

export const boardsEndpoint = {
  pattern: '/v1/boards',
  realtimeKind: 'tripUpdates',
  querySchema: z
    .object({
      near: z.optional(POINT),
      stopId: z.optional(createIdListSchema(MAX_BOARD_COUNT)),
      limit: createLimitSchema({ defaultCount: DEFAULT_BOARD_COUNT, maxCount: MAX_BOARD_COUNT }),
      ...WALKING_PREFERENCES,
    })
    .check(requireExactlyOne('near', 'stopId')),
  answer(context, query) {
    const boards = query.near
      ? listNearbyBoards(context, query)
      : findIndexes(context.timetable.stops, query.stopId).map((stopIndex) => buildBoard(context, stopIndex, null));
    const departures = boards.flatMap((board) => board.nextDeparture ?? board.departures);
    const routeIds = departures.map(({ routeId }) => routeId);
    return { boards, routes: listRouteSummaries(context, routeIds) };
  },
};
