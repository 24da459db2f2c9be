// Lookups and records shared by the endpoints. `context` is `{ network, timetable, realtime, nowMs, language }`.
import { getWalkSeconds } from '../planner/rules.js';
import { findPlaceTranslation } from '../search/placeNames.js';
import { formatIsoDate } from '../time/serviceDay.js';
import { summariseRoute } from '../timetable/routes.js';
import { describeStop, getStopRouteIndexes } from '../timetable/stops.js';
import { memoizePerLanguage } from '../timetable/translations.js';
import { listVehicles } from '../vehicles/vehicles.js';
import { createNotFoundError } from './RequestError.js';

export function requireStopIndex({ timetable }, stopId) {
  const stopIndex = timetable.stops.indexById.get(stopId);
  if (stopIndex === undefined) throw createNotFoundError('stop', stopId);
  return stopIndex;
}

export function requireRouteIndex({ timetable }, routeId) {
  const routeIndex = timetable.routes.indexById.get(routeId);
  if (routeIndex === undefined) throw createNotFoundError('route', routeId);
  return routeIndex;
}

/** Resolves optional ids to `{ stopIndex, routeIndex }`. An id that is absent leaves its index undefined. */
export function resolveFilter(context, { stopId, routeId }) {
  return {
    stopIndex: stopId === undefined ? undefined : requireStopIndex(context, stopId),
    routeIndex: routeId === undefined ? undefined : requireRouteIndex(context, routeId),
  };
}

/** The indexes of the distinct `ids` that `table` (stops or routes) contains, in the order given. */
export function findIndexes(table, ids) {
  return [...new Set(ids)].map((id) => table.indexById.get(id)).filter((index) => index !== undefined);
}

/** `locality` (a name, or null) of the stop or place at `point`, in the language of the request. */
export function translateLocality({ network, language }, locality, point) {
  const town = language && network.findLocalityTown(locality, point);
  return (town && findPlaceTranslation(town, language)) ?? locality;
}

export function buildStopRecord(context, stopIndex) {
  const { network, timetable, language } = context;
  const stop = describeStop(timetable, stopIndex, language);
  const locality = translateLocality(context, network.getStopLocality(stopIndex), stop);
  // The record names each field, which is several times quicker than spreading `stop` into it.
  return {
    id: stop.id,
    code: stop.code,
    name: stop.name,
    lat: stop.lat,
    lon: stop.lon,
    routeIds: stop.routeIds,
    towards: stop.towards,
    platform: stop.platform,
    wheelchair: stop.wheelchair,
    isStation: stop.isStation,
    stationId: stop.stationId,
    locality,
    premiumZone: network.premiumStopIds.has(stop.id),
  };
}

export function listStopRecords(context, stopIds) {
  return findIndexes(context.timetable.stops, stopIds).map((stopIndex) => buildStopRecord(context, stopIndex));
}

/** Summaries of the distinct `routeIds`, in display order. */
export function listRouteSummaries({ timetable, language }, routeIds) {
  return findIndexes(timetable.routes, routeIds)
    .sort((first, second) => first - second)
    .map((routeIndex) => summariseRoute(timetable, routeIndex, language));
}

/** A terminus has dozens of routes, so a summary here has `longName` only when it has no `shortName` for its badge. */
const getStopRouteBadges = memoizePerLanguage((timetable, stopIndex, language) =>
  getStopRouteIndexes(timetable, stopIndex).map((routeIndex) => {
    const route = summariseRoute(timetable, routeIndex, language);
    const { id, shortName, colour, textColour, vehicleKind } = route;
    return shortName ? { id, shortName, colour, textColour, vehicleKind } : route;
  }),
);

export function listStopRouteBadges({ timetable, language }, stopIndex) {
  return getStopRouteBadges(timetable, stopIndex, language);
}

export function buildWalkRecord(metres, pace) {
  const seconds = getWalkSeconds(metres, pace);
  return { metres: Math.round(metres), seconds, minutes: Math.ceil(seconds / 60) };
}

export function getValidDates({ firstDay, lastDay }) {
  return { validFrom: formatIsoDate(firstDay), validUntil: formatIsoDate(lastDay) };
}

export function findVehicleRecord(context, { routeId, tripId, serviceDate, startTime }) {
  const vehicles = listVehicles(context, resolveFilter(context, { routeId }));
  const isOnRun = (vehicle) =>
    vehicle.tripId === tripId && vehicle.serviceDate === serviceDate && vehicle.startTime === startTime;
  return vehicles.find(isOnRun) ?? null;
}
