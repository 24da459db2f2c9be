import * as z from 'zod/mini';
import { listAlerts } from '../../alerts/alerts.js';
import { findNextDeparture, listDayDepartures, listDepartures } from '../../departures/board.js';
import { formatIsoDate, getLocalDay, getServiceDayStartMs } from '../../time/serviceDay.js';
import { listSiblingStops } from '../../timetable/siblings.js';
import { createCountSchema, createLimitSchema, DAY, ID } from '../parameters.js';
import { buildStopRecord, getValidDates, listStopRouteBadges, resolveFilter } from '../records.js';

const DEFAULT_DEPARTURE_COUNT = 20;
const MAX_DEPARTURE_COUNT = 100;
const SIBLING_DISTANCE_STEP_METRES = 10;

/** A terminus has dozens of bays, so a sibling has `name` only when it has no `towards` for its title. */
function listSiblings(context, stopIndex) {
  return listSiblingStops(context.timetable, stopIndex).map(({ stopIndex: siblingIndex, relation, distanceMetres }) => {
    const { id, code, name, towards, platform, routeIds } = buildStopRecord(context, siblingIndex);
    return {
      id,
      code,
      ...(towards === null && { name }),
      towards,
      platform,
      routeIds,
      relation,
      distanceMetres:
        Math.ceil(Math.round(distanceMetres) / SIBLING_DISTANCE_STEP_METRES) * SIBLING_DISTANCE_STEP_METRES,
    };
  });
}

export const departuresEndpoint = {
  pattern: '/v1/stops/:id/departures',
  realtimeKind: 'tripUpdates',
  querySchema: z.object({
    limit: createLimitSchema({ defaultCount: DEFAULT_DEPARTURE_COUNT, maxCount: MAX_DEPARTURE_COUNT }),
    routeId: z.optional(ID),
    perRoute: z.optional(createCountSchema(MAX_DEPARTURE_COUNT)),
  }),
  answer(context, { limit, routeId, perRoute }, stopId) {
    const { stopIndex, routeIndex } = resolveFilter(context, { stopId, routeId });
    const stop = buildStopRecord(context, stopIndex);
    // The row beyond `limit` only determines hasMore.
    const departures = listDepartures(context, stopIndex, { limit: limit + 1, routeIndex, perRoute });
    return {
      stop,
      departures: departures.slice(0, limit),
      hasMore: departures.length > limit,
      nextDeparture: departures.length === 0 ? findNextDeparture(context, stopIndex, { routeIndex }) : null,
      routes: listStopRouteBadges(context, stopIndex),
      alerts: listAlerts(context, { stopIndex }),
      siblings: listSiblings(context, stopIndex),
    };
  },
};

/** For today, the departures of yesterday's service day that are still to come. Any other day has none. */
function listOvernightDepartures(context, stopIndex, { day, routeIndex }) {
  const { timetable, nowMs } = context;
  const previousDayEndMs = getServiceDayStartMs(timetable.timeZone, day - 1) + timetable.maxTimeSeconds * 1000;
  if (day !== getLocalDay(timetable.timeZone, nowMs) || nowMs > previousDayEndMs) return [];
  const departures = listDayDepartures(context, stopIndex, { day: day - 1, routeIndex });
  return departures.filter(({ scheduledAt }) => Date.parse(scheduledAt) >= nowMs);
}

export const stopTimetableEndpoint = {
  pattern: '/v1/stops/:id/timetable',
  querySchema: z.object({ date: z.optional(DAY), routeId: z.optional(ID) }),
  answer(context, { date, routeId }, stopId) {
    const { timetable, nowMs } = context;
    const { stopIndex, routeIndex } = resolveFilter(context, { stopId, routeId });
    const day = date ?? getLocalDay(timetable.timeZone, nowMs);
    return {
      stop: buildStopRecord(context, stopIndex),
      date: formatIsoDate(day),
      departures: listDayDepartures(context, stopIndex, { day, routeIndex }),
      overnightDepartures: listOvernightDepartures(context, stopIndex, { day, routeIndex }),
      routes: listStopRouteBadges(context, stopIndex),
      ...getValidDates(timetable),
    };
  },
};
