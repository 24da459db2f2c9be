// An alert is `{ id, severity, title, description, routeIds, stopIds, cause, effect, startsAtMs, endsAtMs }`.
// `title` and `description` map language codes to text. `description` and the last four fields are optional.
import { AGENCY_ID } from '../gtfs/tables.js';
import { listStandingAlerts } from './standingAlerts.js';

export function listPublishedAlerts(network, scenario, nowSeconds) {
  const standingAlerts = scenario.hasDisruptions ? listStandingAlerts(network, nowSeconds) : [];
  const alertById = new Map([...standingAlerts.map((alert) => [alert.id, alert]), ...scenario.alertOverrides]);
  return [...alertById.values()].filter((alert) => alert !== null);
}

export function listClosedStopIds(alerts) {
  return alerts.filter(({ effect }) => effect === 'NO_SERVICE').flatMap(({ stopIds }) => stopIds);
}

function createTranslatedString(textByLanguage) {
  return { translation: Object.entries(textByLanguage).map(([language, text]) => ({ language, text })) };
}

function createSelectors({ routeIds, stopIds }) {
  const selectors = [...routeIds.map((routeId) => ({ routeId })), ...stopIds.map((stopId) => ({ stopId }))];
  return selectors.length > 0 ? selectors : [{ agencyId: AGENCY_ID }];
}

function createActivePeriods({ startsAtMs, endsAtMs }) {
  if (startsAtMs === undefined && endsAtMs === undefined) return [];
  const convertToSeconds = (epochMs) => epochMs && Math.floor(epochMs / 1000);
  return [{ start: convertToSeconds(startsAtMs), end: convertToSeconds(endsAtMs) }];
}

export function listAlertEntities(network, scenario, nowSeconds) {
  return listPublishedAlerts(network, scenario, nowSeconds).map((alert) => ({
    id: alert.id,
    alert: {
      activePeriod: createActivePeriods(alert),
      informedEntity: createSelectors(alert),
      cause: alert.cause,
      effect: alert.effect,
      severityLevel: alert.severity.toUpperCase(),
      headerText: createTranslatedString(alert.title),
      descriptionText: alert.description && createTranslatedString(alert.description),
    },
  }));
}
