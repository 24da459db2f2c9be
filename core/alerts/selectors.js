// A selector is `{ agencyId, routeId, routeType, directionId, stopId, tripId, day, startSeconds }`. A null field is
// absent, and all fields that are present must match.
import { getPatternStopIndexes } from '../timetable/patterns.js';
import { getRoutePatternIndexes } from '../timetable/routes.js';
import { getBayIndexes, getStopPatternIndexes } from '../timetable/stops.js';
import { findTripIndex } from '../timetable/trips.js';

const matchesField = (selectedValue, value) => selectedValue === null || selectedValue === value;

/** A feed with one agency need not give it an id, and then no id can contradict it. */
function matchesAgency(selector, agencyId) {
  return agencyId === null || matchesField(selector.agencyId, agencyId);
}

function selectsAllRoutes({ agencies }, selector) {
  const { routeId, routeType, directionId, tripId } = selector;
  const hasRouteField = [routeId, routeType, directionId, tripId].some((value) => value !== null);
  return !hasRouteField && agencies.every(({ id }) => matchesAgency(selector, id));
}

function matchesRouteFields({ routes }, selector, routeIndex) {
  return (
    matchesField(selector.routeId, routes.ids[routeIndex]) &&
    matchesField(selector.routeType, routes.routeTypes[routeIndex]) &&
    matchesAgency(selector, routes.agencyIds[routeIndex])
  );
}

/** A timetable with no direction ids cannot contradict a selected direction. */
function matchesDirection(selector, directionId) {
  return directionId < 0 || matchesField(selector.directionId, directionId);
}

export function matchesRouteAndDirection(timetable, selector, routeIndex, directionId) {
  return matchesRouteFields(timetable, selector, routeIndex) && matchesDirection(selector, directionId);
}

function matchesPattern(timetable, selector, patternIndex) {
  const { patterns, trips } = timetable;
  return (
    matchesRouteFields(timetable, selector, patterns.routeIndexes[patternIndex]) &&
    matchesDirection(selector, patterns.directionIds[patternIndex]) &&
    (selector.tripId === null ||
      trips.patternIndexes[findTripIndex(timetable, selector.tripId, selector.day)] === patternIndex)
  );
}

/** A selected station stands for its bays. */
function matchesStopField({ stops }, selector, stopIndex) {
  return (
    matchesField(selector.stopId, stops.ids[stopIndex]) || selector.stopId === stops.ids[stops.parentIndexes[stopIndex]]
  );
}

export function selectsNetwork(timetable, selector) {
  return selector.agencyId !== null && selector.stopId === null && selectsAllRoutes(timetable, selector);
}

/** The route that `selector` names, or the routes of its agency or route type. The whole network lists none. */
export function listSelectedRouteIds(timetable, selector) {
  if (selector.routeId !== null) return [selector.routeId];
  if (selector.stopId !== null || selector.tripId !== null || selectsNetwork(timetable, selector)) return [];
  return timetable.routes.ids.filter((_, routeIndex) => matchesRouteFields(timetable, selector, routeIndex));
}

/** Returns a predicate on selectors for a stop. A station also shows the alerts of its bays. */
export function createStopMatcher(timetable, stopIndex) {
  const stopIndexes = [...new Set([stopIndex, ...getBayIndexes(timetable, stopIndex)])];
  const targets = stopIndexes.map((index) => ({ index, patternIndexes: getStopPatternIndexes(timetable, index) }));
  return (selector) =>
    targets.some(
      ({ index, patternIndexes }) =>
        matchesStopField(timetable, selector, index) &&
        (selectsAllRoutes(timetable, selector) ||
          patternIndexes.some((patternIndex) => matchesPattern(timetable, selector, patternIndex))),
    );
}

/** Returns a predicate on selectors for a route. One that names only a stop of it matches if `includeStopAlerts`. */
export function createRouteMatcher(timetable, routeIndex, { includeStopAlerts }) {
  const targets = getRoutePatternIndexes(timetable, routeIndex).map((index) => ({
    index,
    stopIndexes: getPatternStopIndexes(timetable, index),
  }));
  return (selector) => {
    const isStopAlert = selector.stopId !== null && selectsAllRoutes(timetable, selector);
    if (isStopAlert && !includeStopAlerts) return false;
    if (!matchesRouteFields(timetable, selector, routeIndex)) return false;
    if (selector.stopId === null && selector.tripId === null && selector.directionId === null) return true;
    return targets.some(
      ({ index, stopIndexes }) =>
        matchesPattern(timetable, selector, index) &&
        stopIndexes.some((stopIndex) => matchesStopField(timetable, selector, stopIndex)),
    );
  };
}

/** Returns a predicate on selectors for a ride on a dated run. Only its two end stops concern the rider. */
export function createRideMatcher(timetable, run, fromPosition, toPosition) {
  return (selector) => {
    const isNamedByStart = run.startTime !== null || selector.tripId === null;
    return (
      matchesRouteAndDirection(timetable, selector, run.routeIndex, run.directionId) &&
      matchesField(selector.tripId, run.tripId) &&
      matchesField(selector.day, run.day) &&
      (!isNamedByStart || matchesField(selector.startSeconds, run.scheduledDepartureSeconds[0])) &&
      [fromPosition, toPosition].some((position) => matchesStopField(timetable, selector, run.stopIndexes[position]))
    );
  };
}
