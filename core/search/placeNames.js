import { getDistanceMetres } from '../geo/distance.js';
import { getPlacesOfKind } from '../places/loadPlaces.js';
import { getPrimaryLanguage } from '../timetable/translations.js';
import { listSignificantWords } from './words.js';

/** The name of `place` in `language` (a language tag, or undefined), or null when it has none. */
export function findPlaceTranslation(place, language) {
  return (language && place.names[getPrimaryLanguage(language)]) ?? null;
}

export function listPlaceNames({ name, otherNames }) {
  return [name, ...otherNames];
}

/**
 * Returns `findLocalityTown(locality, point)`: the town that gives a locality its names in other languages, or null.
 * `point` decides between towns of one name, such as Ir-Rabat in Malta and in Gozo.
 */
export function createLocalityTownFinder(places) {
  const getNameKey = (name) => listSignificantWords(name).join(' ');
  const townsByLocality = new Map([[null, []]]);
  let keyedTowns;

  function listTowns(locality) {
    keyedTowns ??= getPlacesOfKind(places, 'town').map((town) => ({
      town,
      keys: listPlaceNames(town).map(getNameKey),
    }));
    const key = getNameKey(locality);
    return keyedTowns.filter(({ keys }) => keys.includes(key)).map(({ town }) => town);
  }

  return function findLocalityTown(locality, point) {
    if (!townsByLocality.has(locality)) townsByLocality.set(locality, listTowns(locality));
    const selectNearer = (nearest, town) =>
      nearest && getDistanceMetres(point, nearest) <= getDistanceMetres(point, town) ? nearest : town;
    return townsByLocality.get(locality).reduce(selectNearer, null);
  };
}
