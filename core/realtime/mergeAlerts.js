import { listSelectedRouteIds } from '../alerts/selectors.js';
import { getPointAlongLine } from '../geo/line.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { getPatternLine, slicePatternColumn } from '../timetable/patterns.js';
import { getStopPoint } from '../timetable/stops.js';
import { findTripRouteIndex } from '../timetable/trips.js';
import { parseRunStart } from './matchRun.js';

const MAX_EPOCH_SECONDS = Date.UTC(9999, 0) / 1000;
const SEVERITIES = ['INFO', 'WARNING', 'SEVERE'];
const WARNING_EFFECTS = ['REDUCED_SERVICE', 'SIGNIFICANT_DELAYS', 'DETOUR', 'MODIFIED_SERVICE', 'STOP_MOVED'];

/** Most feeds give no severity, so the effect then decides it. */
function getSeverity({ severityLevel, effect }) {
  if (SEVERITIES.includes(severityLevel)) return severityLevel.toLowerCase();
  if (effect === 'NO_SERVICE') return 'severe';
  return WARNING_EFFECTS.includes(effect) ? 'warning' : 'info';
}

/** `STOP_MOVED` gives `stopMoved`. An absent value, or a number that the bindings do not know, gives null. */
function convertEnumName(name) {
  if (typeof name !== 'string' || name.startsWith('UNKNOWN_')) return null;
  return name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

/** Returns `{ startMs, endMs }`, with an infinite bound where it is open. */
function convertTimeRange({ start, end }) {
  return {
    startMs: start ? start * 1000 : -Infinity,
    endMs: end && end < MAX_EPOCH_SECONDS ? end * 1000 : Infinity,
  };
}

/** The periods in which the alert is shown. `communication_period` supersedes `active_period`. */
function listPeriods({ activePeriod, communicationPeriod }) {
  const ranges = [communicationPeriod, activePeriod].find((periods) => periods.length > 0) ?? [{}];
  return ranges.map(convertTimeRange);
}

/** Flattens an EntitySelector, with null for each absent field. A trip implies its route. */
function normaliseSelector(timetable, { agencyId, routeId, routeType, directionId, stopId, trip = {} }) {
  const runStart = parseRunStart(trip);
  const tripRouteIndex = findTripRouteIndex(timetable, trip.tripId, runStart.day);
  return {
    agencyId: agencyId || null,
    routeId: routeId || trip.routeId || timetable.routes.ids[tripRouteIndex] || null,
    routeType: routeType ?? null,
    directionId: directionId ?? trip.directionId ?? null,
    stopId: stopId || null,
    tripId: trip.tripId || null,
    ...runStart,
  };
}

/** A selector that names nothing would match everything, so it is discarded. */
function hasTarget({ agencyId, routeId, routeType, stopId, tripId }) {
  return [agencyId, routeId, routeType, stopId, tripId].some((value) => value !== null);
}

function getRouteMidpoint(timetable, routeIndex, directionId) {
  const mainPatternIndexes = timetable.routes.mainPatternIndexes[routeIndex];
  const patternIndex =
    mainPatternIndexes.find((index) => timetable.patterns.directionIds[index] === directionId) ?? mainPatternIndexes[0];
  if (patternIndex === undefined) return null;
  const offsetsMetres = slicePatternColumn(timetable, timetable.calls.shapeOffsetsMetres, patternIndex);
  return getPointAlongLine(getPatternLine(timetable, patternIndex), (offsetsMetres[0] + offsetsMetres.at(-1)) / 2);
}

/** A caution sign stands at each selected stop. An alert that selects no stop has one halfway along each route. */
function listSignPositions(timetable, selectors, stopIds) {
  const { stops, routes } = timetable;
  const stopSigns = stopIds
    .filter((stopId) => stops.indexById.has(stopId))
    .map((stopId) => ({ ...getStopPoint(timetable, stops.indexById.get(stopId)), stopId }));
  if (stopSigns.length > 0) return stopSigns;

  const directionIdByRouteId = new Map(selectors.map(({ routeId, directionId }) => [routeId, directionId]));
  return [...directionIdByRouteId]
    .filter(([routeId]) => routes.indexById.has(routeId))
    .map(([routeId, directionId]) => getRouteMidpoint(timetable, routes.indexById.get(routeId), directionId))
    .filter((point) => point !== null)
    .map(({ lat, lon }) => ({ lat: roundCoordinate(lat), lon: roundCoordinate(lon), stopId: null }));
}

function resolveAlert(timetable, { id, alert, reportedAtMs }) {
  const selectors = alert.informedEntity.map((selector) => normaliseSelector(timetable, selector)).filter(hasTarget);
  const stopIds = [...new Set(selectors.flatMap(({ stopId }) => stopId ?? []))];
  return {
    id,
    titles: alert.headerText?.translation ?? [],
    descriptions: alert.descriptionText?.translation ?? [],
    urls: alert.url?.translation ?? [],
    severity: getSeverity(alert),
    effect: convertEnumName(alert.effect),
    cause: convertEnumName(alert.cause),
    periods: listPeriods(alert),
    impactPeriods: alert.impactPeriod.map(convertTimeRange),
    reportedAtMs,
    selectors,
    routeIds: [...new Set(selectors.flatMap((selector) => listSelectedRouteIds(timetable, selector)))],
    stopIds,
    positions: listSignPositions(timetable, selectors, stopIds),
  };
}

/** Resolves the alerts of `messages` against the timetable. Of two with one id, the later one wins. */
export function mergeAlerts(timetable, messages) {
  const entities = messages.flatMap(({ alerts, timeMs }) =>
    alerts.map((entity) => ({ ...entity, reportedAtMs: timeMs })),
  );
  const entityById = new Map(entities.map((entity) => [entity.id, entity]));
  return [...entityById.values()].map((entity) => resolveAlert(timetable, entity));
}
