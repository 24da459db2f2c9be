// An alert is `{ id, severity, title, description, routeIds, stopIds, cause, effect, startsAtMs, endsAtMs }`.
// `title` and `description` map language codes to text. `description` and the last four fields are optional.
// With the effect NO_SERVICE, its stops are closed from `startsAtMs`, which it must have, until `endsAtMs`.
import { AGENCY_ID } from '../gtfs/tables.js';
import { listStandingAlerts } from './standingAlerts.js';

export function listPublishedAlerts(network, scenario, nowSeconds) {
  const standingAlerts = scenario.hasDisruptions ? listStandingAlerts(network, nowSeconds) : [];
  const alertById = new Map([...standingAlerts.map((alert) => [alert.id, alert]), ...scenario.alertOverrides]);
  return [...alertById.values()].filter((alert) => alert !== null);
}

/** Whether one of `alerts` closes the stop `stopId` at `timeMs`. */
export function isStopClosed(alerts, stopId, timeMs) {
  return alerts.some(
    ({ effect, stopIds, startsAtMs, endsAtMs = Infinity }) =>
      effect === 'NO_SERVICE' && stopIds.includes(stopId) && startsAtMs <= timeMs && timeMs < endsAtMs,
  );
}

function createTranslatedString(textByLanguage) {
  return { translation: Object.entries(textByLanguage).map(([language, text]) => ({ language, text })) };
}

function createSelectors({ routeIds, stopIds }) {
  const selectors = [...routeIds.map((routeId) => ({ routeId })), ...stopIds.map((stopId) => ({ stopId }))];
  return selectors.length > 0 ? selectors : [{ agencyId: AGENCY_ID }];
}

function createPeriods({ startsAtMs, endsAtMs }) {
  if (startsAtMs === undefined && endsAtMs === undefined) return [];
  const convertToSeconds = (epochMs) => epochMs && Math.floor(epochMs / 1000);
  return [{ start: convertToSeconds(startsAtMs), end: convertToSeconds(endsAtMs) }];
}

export function listAlertEntities(network, scenario, nowSeconds) {
  return listPublishedAlerts(network, scenario, nowSeconds).map((alert) => ({
    id: alert.id,
    alert: {
      activePeriod: createPeriods(alert),
      impactPeriod: alert.effect === 'NO_SERVICE' ? createPeriods(alert) : [],
      informedEntity: createSelectors(alert),
      cause: alert.cause,
      effect: alert.effect,
      severityLevel: alert.severity.toUpperCase(),
      headerText: createTranslatedString(alert.title),
      descriptionText: alert.description && createTranslatedString(alert.description),
    },
  }));
}
