import { getPrimaryLanguage } from '../timetable/translations.js';
import { createRideMatcher, createRouteMatcher, createStopMatcher, selectsNetwork } from './selectors.js';

const SEVERITY_ORDER = ['severe', 'warning', 'info'];
const DEFAULT_LANGUAGE = 'en';
const UNSPECIFIED_LANGUAGE = '';

/** The text in `language`, else in English, else with no language, else the first; null when there is none. */
function selectText(translations, language) {
  const usableTranslations = translations.filter(({ text }) => text.trim() !== '');
  for (const preferred of [getPrimaryLanguage(language ?? DEFAULT_LANGUAGE), DEFAULT_LANGUAGE, UNSPECIFIED_LANGUAGE]) {
    const match = usableTranslations.find((entry) => getPrimaryLanguage(entry.language ?? '') === preferred);
    if (match) return match.text.trim();
  }
  return usableTranslations[0]?.text.trim() ?? null;
}

/** The first period of `alert` that overlaps the time from `fromMs` to `toMs`. A period excludes its end. */
function findPeriod(alert, fromMs, toMs) {
  return alert.periods.find(({ startMs, endMs }) => startMs <= toMs && fromMs < endMs);
}

/** `startsAt` is never null: with an open start it is the time of the message that reported the alert. */
function describeActivePeriod(alert, nowMs) {
  const { startMs, endMs } = findPeriod(alert, nowMs, nowMs);
  const hasOpenStart = startMs === -Infinity;
  return {
    startsAt: new Date(hasOpenStart ? Math.min(alert.reportedAtMs, nowMs) : startMs).toISOString(),
    hasOpenStart,
    endsAt: endMs === Infinity ? null : new Date(endMs).toISOString(),
  };
}

function describeAlert({ timetable, nowMs, language }, alert) {
  const { id, severity, effect, cause, routeIds, stopIds, positions } = alert;
  const description = selectText(alert.descriptions, language) ?? '';
  const url = selectText(alert.urls, language);
  return {
    id,
    title: selectText(alert.titles, language) ?? description,
    description,
    url: /^https?:\/\//i.test(url) ? url : null,
    severity,
    effect,
    cause,
    routeIds,
    stopIds,
    isNetworkWide: alert.selectors.some((selector) => selectsNetwork(timetable, selector)),
    selectors: alert.selectors.map(({ day, startSeconds, ...publicFields }) => publicFields),
    ...describeActivePeriod(alert, nowMs),
    positions,
  };
}

function createMatcher(timetable, { stopIndex, routeIndex, includeStopAlerts = false }) {
  if (stopIndex !== undefined) return createStopMatcher(timetable, stopIndex);
  return routeIndex === undefined ? null : createRouteMatcher(timetable, routeIndex, { includeStopAlerts });
}

/**
 * The alerts that are active now, most severe first: all of them, or those of a `stopIndex` or a `routeIndex`.
 * `includeStopAlerts` adds the alerts of a route's stops to its own.
 */
export function listAlerts(context, filter = {}) {
  const { timetable, realtime, nowMs } = context;
  const matchesSelector = createMatcher(timetable, filter);
  const alerts = (realtime?.alerts ?? []).filter(
    (alert) => findPeriod(alert, nowMs, nowMs) && (!matchesSelector || alert.selectors.some(matchesSelector)),
  );
  return SEVERITY_ORDER.flatMap((severity) => alerts.filter((alert) => alert.severity === severity)).map((alert) =>
    describeAlert(context, alert),
  );
}

/** The alerts that concern a ride on `run`: active now, and also at some time during the ride. */
export function listRideAlertIds({ timetable, realtime, nowMs }, run, fromPosition, toPosition) {
  const matchesSelector = createRideMatcher(timetable, run, fromPosition, toPosition);
  const departureMs = run.dayStartMs + run.departureSeconds[fromPosition] * 1000;
  const arrivalMs = run.dayStartMs + run.arrivalSeconds[toPosition] * 1000;
  return (realtime?.alerts ?? [])
    .filter((alert) => findPeriod(alert, nowMs, nowMs) && findPeriod(alert, departureMs, arrivalMs))
    .filter((alert) => alert.selectors.some(matchesSelector))
    .map((alert) => alert.id);
}
