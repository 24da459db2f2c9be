import * as z from 'zod/mini';
import { findNextDeparture, listDepartures } from '../../departures/board.js';
import { getWalkMetresToStops } from '../../planner/planner.js';
import { findNearbyStops } from '../nearbyStops.js';
import { createIdListSchema, createLimitSchema, POINT, requireExactlyOne, WALKING_PREFERENCES } from '../parameters.js';
import { buildStopRecord, buildWalkRecord, findIndexes, listRouteSummaries } from '../records.js';

const DEFAULT_BOARD_COUNT = 12;
const MAX_BOARD_COUNT = 50;
const DEPARTURES_PER_BOARD = 3;
const MAX_WALK_METRES = 2500;

function buildBoard(context, stopIndex, walk) {
  const departures = listDepartures(context, stopIndex, { limit: DEPARTURES_PER_BOARD, runningOnly: true });
  const nextDeparture = departures.length === 0 ? findNextDeparture(context, stopIndex, {}) : null;
  return { stop: buildStopRecord(context, stopIndex), walk, departures, nextDeparture };
}

function listNearbyBoards(context, { near, limit, pace, stepFree }) {
  const metresByStopIndex = getWalkMetresToStops(context.network.planner, near, MAX_WALK_METRES, { stepFree });
  const getSortMetres = ({ stopIndex, distanceMetres }) =>
    metresByStopIndex.get(stopIndex) ?? MAX_WALK_METRES + distanceMetres;
  const stops = findNearbyStops(context.network, near).sort(
    (first, second) => getSortMetres(first) - getSortMetres(second),
  );

  const boards = [];
  for (const { stopIndex } of stops) {
    const metres = metresByStopIndex.get(stopIndex);
    const board = buildBoard(context, stopIndex, metres === undefined ? null : buildWalkRecord(metres, pace));
    if (board.departures.length > 0 || board.nextDeparture) boards.push(board);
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
