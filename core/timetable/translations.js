// `timetable.translations` maps a primary language to a dictionary. As in translations.txt, an entry applies to one
// record or to every record with one value, and the entry of the record takes precedence.
import { getOrCreate } from '../gtfs/collections.js';

/** Reduces a BCP 47 tag such as `mt-MT` to `mt`. */
export function getPrimaryLanguage(tag) {
  return (tag.length <= 2 ? tag : tag.split(/[-_]/)[0]).toLowerCase();
}

export function getRecordKey(field, recordId, stopSequence) {
  return JSON.stringify([field, recordId, stopSequence]);
}

export function getValueKey(field, value) {
  return JSON.stringify([field, value]);
}

function findDictionary(timetable, language) {
  return language ? timetable.translations.get(getPrimaryLanguage(language)) : undefined;
}

/**
 * Caches `computeValue(timetable, index, language)` for as long as the timetable lives. The languages that the feed lacks
 * share one cache, so requests cannot exhaust memory. Callers must not change a cached value.
 */
export function memoizePerLanguage(computeValue) {
  const cacheByOwner = new WeakMap();
  return function getValue(timetable, index, language) {
    const cache = getOrCreate(cacheByOwner, findDictionary(timetable, language) ?? timetable, () => new Map());
    return getOrCreate(cache, index, () => computeValue(timetable, index, language));
  };
}

/** The translation of `value`, or `value` itself when there is none or `language` is absent. */
export function translateField(timetable, language, { field, recordId, stopSequence = null, value }) {
  const dictionary = findDictionary(timetable, language);
  if (!dictionary) return value;
  return (
    dictionary.get(getRecordKey(field, recordId, stopSequence)) ?? dictionary.get(getValueKey(field, value)) ?? value
  );
}

export function translateStopName(timetable, stopIndex, language) {
  const { ids, names } = timetable.stops;
  return translateField(timetable, language, { field: 'stop_name', recordId: ids[stopIndex], value: names[stopIndex] });
}

/** Returns null for a trip with no headsign. */
export function translateTripHeadsign(timetable, tripIndex, language) {
  const { ids, headsignIndexes } = timetable.trips;
  if (headsignIndexes[tripIndex] < 0) return null;
  const value = timetable.headsigns.texts[headsignIndexes[tripIndex]];
  return translateField(timetable, language, { field: 'trip_headsign', recordId: ids[tripIndex], value });
}

/** The distinct values of a field in all languages, the feed's own first. */
function listTranslations(timetable, fieldReference) {
  const languages = [null, ...timetable.translations.keys()];
  return [...new Set(languages.map((language) => translateField(timetable, language, fieldReference)))];
}

export function listStopNames(timetable, stopIndex) {
  const { ids, names } = timetable.stops;
  return listTranslations(timetable, { field: 'stop_name', recordId: ids[stopIndex], value: names[stopIndex] });
}

export function listRouteLongNames(timetable, routeIndex) {
  const { ids, longNames } = timetable.routes;
  return listTranslations(timetable, {
    field: 'route_long_name',
    recordId: ids[routeIndex],
    value: longNames[routeIndex],
  });
}
