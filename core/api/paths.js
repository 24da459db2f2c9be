// Builders of the public API's paths. A time is an ISO string or epoch milliseconds.
import { formatJourneyEnd, formatPoint } from './journeyEnd.js';

export const NETWORK_PATH = '/v1/network';
export const TIMETABLE_PATH = '/v1/timetable';

/** An array in `query` repeats its parameter. Null, undefined and false omit it. */
function buildPath(segments, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter((value) => value != null && value !== false)
      .map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  const path = `/v1/${segments.map(encodeURIComponent).join('/')}`;
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

function formatTime(time) {
  return time == null ? null : new Date(time).toISOString();
}

export function getNearbyStopsPath(point, { lang } = {}) {
  return buildPath(['stops'], { near: formatPoint(point), lang });
}

export function getStopsPath(stopIds, { lang } = {}) {
  return buildPath(['stops'], { id: stopIds, lang });
}

export function getNearbyBoardsPath(point, { limit, pace, stepFree, lang } = {}) {
  return buildPath(['boards'], { near: formatPoint(point), limit, pace, stepFree, lang });
}

export function getStopBoardsPath(stopIds, { lang } = {}) {
  return buildPath(['boards'], { stopId: stopIds, lang });
}

export function getDeparturesPath(stopId, { limit, routeId, perRoute, lang } = {}) {
  return buildPath(['stops', stopId, 'departures'], { limit, routeId, perRoute, lang });
}

export function getStopTimetablePath(stopId, { date, routeId, lang } = {}) {
  return buildPath(['stops', stopId, 'timetable'], { date, routeId, lang });
}

export function getStopWalkPath(stopId, point, { pace, stepFree } = {}) {
  return buildPath(['stops', stopId, 'walk'], { from: formatPoint(point), pace, stepFree });
}

export function getRoutePath(routeId, { lang } = {}) {
  return buildPath(['routes', routeId], { lang });
}

export function getRoutesPath() {
  return buildPath(['routes']);
}

export function getRunPath({ tripId, serviceDate, startTime }, { lang } = {}) {
  return buildPath(['runs', tripId], { serviceDate, startTime, lang });
}

export function getVehiclesPath({ stopId, routeId, lang }) {
  return buildPath(['vehicles'], { stopId, routeId, lang });
}

export function getAlertsPath({ stopId, routeId, lang } = {}) {
  return buildPath(['alerts'], { stopId, routeId, lang });
}

export function getAlertPath(alertId, { lang } = {}) {
  return buildPath(['alerts', alertId], { lang });
}

export function getPlacePath(point, { pace, stepFree, lang } = {}) {
  return buildPath(['place'], { at: formatPoint(point), pace, stepFree, lang });
}

function buildJourneyQuery({ from, to, pace, stepFree, lang }) {
  return { from: formatJourneyEnd(from), to: formatJourneyEnd(to), pace, stepFree, lang };
}

export function getJourneysPath({ departAt, arriveBy, ...request }) {
  const times = { departAt: formatTime(departAt), arriveBy: formatTime(arriveBy) };
  return buildPath(['journeys'], { ...buildJourneyQuery(request), ...times });
}

export function getJourneyPath(optionId, request) {
  return buildPath(['journeys', optionId], buildJourneyQuery(request));
}

export function getSearchPath(text, { near, limit, lang } = {}) {
  return buildPath(['search'], { q: text, near: near && formatPoint(near), limit, lang });
}
