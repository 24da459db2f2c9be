import { getGroup, groupIndexesByKey } from './groups.js';
import { memoizePerIndex, memoizePerTimetable } from './memoize.js';
import { memoizePerLanguage, translateStopName, translateTripHeadsign } from './translations.js';

const IS_ACCESSIBLE_BY_WHEELCHAIR_VALUE = [null, true, false];

// The key is the parent index plus one, so that stops with no station form group 0.
const getStopsByStation = memoizePerTimetable(1, ({ stops }) => {
  const keys = stops.parentIndexes.map((parentIndex) => parentIndex + 1);
  return groupIndexesByKey(keys, stops.count + 1);
});

export function getStopPoint({ stops }, stopIndex) {
  return { lat: stops.lats[stopIndex], lon: stops.lons[stopIndex] };
}

/** Indexes into `timetable.calls` of the calls at exactly this stop. */
export function getStopCallIndexes({ stopCalls }, stopIndex) {
  return stopCalls.callIndexes.subarray(stopCalls.offsets[stopIndex], stopCalls.offsets[stopIndex + 1]);
}

/** The bays of a station, or else the stop itself. A station at which trips call directly counts as its own bay. */
export function getBayIndexes(timetable, stopIndex) {
  if (!timetable.stops.isStation[stopIndex]) return [stopIndex];
  const bayIndexes = Array.from(getGroup(getStopsByStation(timetable), stopIndex + 1));
  return getStopCallIndexes(timetable, stopIndex).length > 0 ? [stopIndex, ...bayIndexes] : bayIndexes;
}

/** `(timetable, stopIndex)` gives the patterns that call at a stop or at the bays of a station, once per call. */
export const getStopPatternIndexes = memoizePerIndex((timetable, stopIndex) => {
  const patternIndexes = [];
  for (const bayIndex of getBayIndexes(timetable, stopIndex)) {
    for (const callIndex of getStopCallIndexes(timetable, bayIndex)) {
      patternIndexes.push(timetable.calls.patternIndexes[callIndex]);
    }
  }
  return patternIndexes;
});

/** `(timetable, stopIndex)` gives the routes that serve a stop or a station, in natural order. */
export const getStopRouteIndexes = memoizePerIndex((timetable, stopIndex) => {
  const routeIndexes = getStopPatternIndexes(timetable, stopIndex).map(
    (index) => timetable.patterns.routeIndexes[index],
  );
  return [...new Set(routeIndexes)].sort((first, second) => first - second);
});

function getTowardsLabel(timetable, stopIndex, language) {
  const tripIndex = timetable.stops.towardsTripIndexes[stopIndex];
  if (tripIndex >= 0) return translateTripHeadsign(timetable, tripIndex, language);
  const towardsStopIndex = timetable.stops.towardsStopIndexes[stopIndex];
  return towardsStopIndex >= 0 ? translateStopName(timetable, towardsStopIndex, language) : null;
}

/** `(timetable, stopIndex, language)` gives a stop's own fields. `code` is '' when the feed gives none. */
export const describeStop = memoizePerLanguage((timetable, stopIndex, language) => {
  const { stops, routes } = timetable;
  const parentIndex = stops.parentIndexes[stopIndex];
  return {
    id: stops.ids[stopIndex],
    code: stops.codes[stopIndex] ?? '',
    name: translateStopName(timetable, stopIndex, language),
    lat: stops.lats[stopIndex],
    lon: stops.lons[stopIndex],
    routeIds: getStopRouteIndexes(timetable, stopIndex).map((routeIndex) => routes.ids[routeIndex]),
    towards: getTowardsLabel(timetable, stopIndex, language),
    platform: stops.platforms[stopIndex],
    wheelchair: IS_ACCESSIBLE_BY_WHEELCHAIR_VALUE[stops.wheelchair[stopIndex]],
    isStation: stops.isStation[stopIndex] === 1,
    stationId: parentIndex >= 0 ? stops.ids[parentIndex] : null,
  };
});
