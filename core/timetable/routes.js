import { getGroup, groupIndexesByKey } from './groups.js';
import { memoizePerTimetable } from './memoize.js';
import { getPatternKey, getPatternPolyline, getPatternStopIndexes } from './patterns.js';
import { memoizePerLanguage, translateField, translateStopName, translateTripHeadsign } from './translations.js';

const CACHED_DIRECTION_COUNT = 1000;

const getPatternsByRoute = memoizePerTimetable(1, ({ patterns, routes }) =>
  groupIndexesByKey(patterns.routeIndexes, routes.count),
);

/** A trip of the pattern with its most frequent headsign. */
const findTypicalTripIndex = memoizePerTimetable(CACHED_DIRECTION_COUNT, ({ patterns, runs, trips }, patternIndex) => {
  const tripIndexes = runs.tripIndexes.subarray(
    patterns.runOffsets[patternIndex],
    patterns.runOffsets[patternIndex + 1],
  );
  const countByHeadsign = new Map();
  const getCount = (tripIndex) => countByHeadsign.get(trips.headsignIndexes[tripIndex]) ?? 0;
  tripIndexes.forEach((tripIndex) => countByHeadsign.set(trips.headsignIndexes[tripIndex], getCount(tripIndex) + 1));
  return tripIndexes.reduce((typical, tripIndex) => (getCount(tripIndex) > getCount(typical) ? tripIndex : typical));
});

export function getRoutePatternIndexes(timetable, routeIndex) {
  return Array.from(getGroup(getPatternsByRoute(timetable), routeIndex));
}

/** Every stop of a route, once: in the order of its directions, then those that only a variant serves. */
function getRouteStopIndexes(timetable, routeIndex) {
  const mainPatternIndexes = timetable.routes.mainPatternIndexes[routeIndex];
  const patternIndexes = [...mainPatternIndexes, ...getRoutePatternIndexes(timetable, routeIndex)];
  return [...new Set(patternIndexes.flatMap((patternIndex) => getPatternStopIndexes(timetable, patternIndex)))];
}

/** `(timetable, routeIndex, language)` gives what a route badge needs. One of `shortName` and `longName` may be ''. */
export const summariseRoute = memoizePerLanguage((timetable, routeIndex, language) => {
  const { routes } = timetable;
  const id = routes.ids[routeIndex];
  const translateName = (field, value) => translateField(timetable, language, { field, recordId: id, value });
  return {
    id,
    shortName: translateName('route_short_name', routes.shortNames[routeIndex]),
    longName: translateName('route_long_name', routes.longNames[routeIndex]),
    colour: routes.colours[routeIndex],
    textColour: routes.textColours[routeIndex],
    vehicleKind: routes.vehicleKinds[routeIndex],
  };
});

function describeDirection(timetable, patternIndex, language) {
  const stopIndexes = getPatternStopIndexes(timetable, patternIndex);
  const directionId = timetable.patterns.directionIds[patternIndex];
  return {
    directionId: directionId >= 0 ? directionId : null,
    headsign:
      translateTripHeadsign(timetable, findTypicalTripIndex(timetable, patternIndex), language) ??
      translateStopName(timetable, stopIndexes[stopIndexes.length - 1], language),
    stopIds: stopIndexes.map((stopIndex) => timetable.stops.ids[stopIndex]),
    polyline: getPatternPolyline(timetable, patternIndex),
    patternKey: getPatternKey(timetable, patternIndex),
  };
}

export function describeRoute(timetable, routeIndex, language) {
  const mainPatternIndexes = timetable.routes.mainPatternIndexes[routeIndex];
  return {
    ...summariseRoute(timetable, routeIndex, language),
    stopIds: getRouteStopIndexes(timetable, routeIndex).map((stopIndex) => timetable.stops.ids[stopIndex]),
    directions: mainPatternIndexes.map((patternIndex) => describeDirection(timetable, patternIndex, language)),
  };
}
