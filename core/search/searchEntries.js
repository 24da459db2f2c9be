// What search covers. An entry is `{ kind, index, point, names }`, where `index` refers to the timetable's stops or
// routes or to the places list. A name is `{ text, weight, context }`: `weight` is added to its score, and `context`
// holds words that narrow a query without being part of the name, as in "hotel sliema" or "bus 13".
import { getPlacesOfKind } from '../places/loadPlaces.js';
import { getStopPoint, getStopRouteIndexes } from '../timetable/stops.js';
import { listRouteLongNames, listStopNames } from '../timetable/translations.js';
import { listPlaceNames } from './placeNames.js';

const ROUTE_NUMBER_WEIGHT = 30;
const ROUTE_NAME_WEIGHT = 2;
const STOP_CODE_WEIGHT = 22;
const STOP_WEIGHT = 14;
const UNSERVED_STOP_WEIGHT = -10;
// A stop gains one point for each doubling of the number of its routes.
const MAX_ROUTE_COUNT_WEIGHT = 5;

const STOP_KEYWORDS = 'bus stop';
const STATION_KEYWORDS = 'bus stop station terminus';
const CODE_KEYWORDS = 'stop';

const PLACE_PROFILES = {
  town: { weight: 32, keywords: '' },
  airport: { weight: 32, keywords: '', commonNames: ['Airport'] },
  cruise_terminal: { weight: 26, keywords: 'cruise liner port terminal' },
  ferry_terminal: { weight: 24, keywords: 'ferry terminal vapur lanċa' },
  neighbourhood: { weight: 22, keywords: '' },
  hospital: { weight: 20, keywords: 'hospital' },
  beach: { weight: 22, keywords: 'beach bay' },
  landmark: { weight: 16, keywords: '' },
  education: { weight: 14, keywords: 'school' },
  hotel: { weight: 14, keywords: 'hotel' },
  park: { weight: 12, keywords: 'park garden' },
  church: { weight: 8, keywords: 'church' },
  shop: { weight: 6, keywords: '' },
  street: { weight: 6, keywords: 'street road triq' },
};

function buildNames(texts, weight, context) {
  return texts.filter(Boolean).map((text) => ({ text, weight, context }));
}

function getStopWeight(timetable, stopIndex) {
  const routeCount = getStopRouteIndexes(timetable, stopIndex).length;
  if (routeCount === 0) return UNSERVED_STOP_WEIGHT;
  return STOP_WEIGHT + Math.min(MAX_ROUTE_COUNT_WEIGHT, Math.floor(Math.log2(routeCount)));
}

function getLocalityContext({ findLocalityTown }, locality, point) {
  const town = findLocalityTown(locality, point);
  return town ? listPlaceNames(town).join(' ') : (locality ?? '');
}

function listStopEntries(network) {
  const { timetable, getStopLocality } = network;
  const { codes, platforms, isStation } = timetable.stops;
  return codes.map((code, index) => {
    const point = getStopPoint(timetable, index);
    const keywords = isStation[index] || platforms[index] ? STATION_KEYWORDS : STOP_KEYWORDS;
    const context = [keywords, platforms[index], getLocalityContext(network, getStopLocality(index), point)].join(' ');
    const names = buildNames(listStopNames(timetable, index), getStopWeight(timetable, index), context);
    return { kind: 'stop', index, point, names: names.concat(buildNames([code], STOP_CODE_WEIGHT, CODE_KEYWORDS)) };
  });
}

function listRouteEntries(timetable) {
  const { shortNames, vehicleKinds } = timetable.routes;
  return shortNames.map((shortName, index) => {
    const context = `route ${vehicleKinds[index]} ${shortName}`;
    const names = [
      ...buildNames([shortName], ROUTE_NUMBER_WEIGHT, context),
      ...buildNames(listRouteLongNames(timetable, index), ROUTE_NAME_WEIGHT, context),
    ];
    return { kind: 'route', index, point: null, names };
  });
}

function listPlaceEntries(network) {
  return network.places.list.map((place, index) => {
    const { weight, keywords, commonNames } = PLACE_PROFILES[place.kind];
    const isMainOfKind = commonNames && place === getPlacesOfKind(network.places, place.kind)[0];
    const texts = isMainOfKind ? listPlaceNames(place).concat(commonNames) : listPlaceNames(place);
    const context = `${keywords} ${getLocalityContext(network, place.locality, place)}`;
    return {
      kind: 'place',
      index,
      point: { lat: place.lat, lon: place.lon },
      names: buildNames(texts, weight, context),
    };
  });
}

/** `network` is from createNetwork. */
export function listSearchEntries(network) {
  const placeEntries = network.places ? listPlaceEntries(network) : [];
  return listRouteEntries(network.timetable).concat(listStopEntries(network), placeEntries);
}
