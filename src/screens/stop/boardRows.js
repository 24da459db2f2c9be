import { getDepartureTimeMs } from '@waslet/core/departures/rules.js';
import { getOrCreate } from '@waslet/core/gtfs/collections.js';
import { compareDepartureTimes } from '../../utils/departureFreshness';
import { getDepartureKey } from '../../utils/runKeys';

/**
 * Stands in for an answer that is in flight after a change of filter or length. It keeps the rows of `previousAnswer`,
 * so that live times do not flicker to scheduled, and adds the `savedDepartures` that it lacks.
 */
export function buildInterimAnswer(previousAnswer, savedDepartures, { routeId, limit }) {
  const knownDepartures = previousAnswer.departures.filter((departure) => !routeId || departure.routeId === routeId);
  const knownKeys = new Set(knownDepartures.map(getDepartureKey));
  const otherDepartures = savedDepartures.filter((departure) => !knownKeys.has(getDepartureKey(departure)));
  const departures = [...knownDepartures, ...otherDepartures].sort(compareDepartureTimes).slice(0, limit);
  return { ...previousAnswer, departures };
}

/** One row per departure. `reachableFromMs` is when the rider can be at the stop, or null when that is unknown. */
export function listRowsByTime(departures, reachableFromMs) {
  return departures.map((departure) => ({
    key: getDepartureKey(departure),
    departure,
    isUnreachable: reachableFromMs !== null && getDepartureTimeMs(departure) < reachableFromMs,
  }));
}

/** Groups `departures` by route and destination, in the order of `routes`. Each group is `{ key, route, departures }`. */
export function groupByService(departures, routes) {
  const departuresByRouteId = new Map();
  departures.forEach((departure) => getOrCreate(departuresByRouteId, departure.routeId, () => []).push(departure));
  return routes.flatMap((route) => {
    const routeDepartures = departuresByRouteId.get(route.id) ?? [];
    const headsigns = [...new Set(routeDepartures.map(({ headsign }) => headsign))].sort();
    return headsigns.map((headsign) => ({
      key: JSON.stringify([route.id, headsign]),
      route,
      departures: routeDepartures.filter((departure) => departure.headsign === headsign),
    }));
  });
}

/** One row per route and destination, with at most `perRoute` departures. The order does not depend on the times. */
export function listRowsByRoute(departures, routes, perRoute) {
  return groupByService(departures, routes).map((group) => ({
    key: group.key,
    departure: group.departures[0],
    following: group.departures.slice(1, perRoute),
  }));
}
