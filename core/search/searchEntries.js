// What search covers. An entry is `{ kind, index, point, names, context }`: `index` refers to the timetable's stops or
// routes or to the places list, each name has a ranking `weight`, and `context` holds words that narrow a query without
// being part of a name, as in "hotel sliema" or "bus 13".
import { getPlacesOfKind } from '../places/loadPlaces.js';
import { getStopPoint, getStopRouteIndexes } from '../timetable/stops.js';
import { listStopNames } from '../timetable/translations.js';

const ROUTE_NUMBER_WEIGHT = 30;
const ROUTE_NAME_WEIGHT = 8;
const STOP_CODE_WEIGHT = 22;
const STOP_WEIGHT = 14;
const UNSERVED_STOP_WEIGHT = -10;
// A stop gains one point for each doubling of the number of its routes.
const MAX_ROUTE_COUNT_WEIGHT = 5;

const PLACE_PROFILES = {
  town: { weight: 32, keywords: '' },
  airport: { weight: 32, keywords: '', commonNames: ['Airport', 'Ajruport'] },
  cruise_terminal: { weight: 26, keywords: 'cruise liner port terminal' },
  ferry_terminal: { weight: 24, keywords: 'ferry terminal vapur lanċa' },
  neighbourhood: { weight: 22, keywords: '' },
  hospital: { weight: 22, keywords: 'hospital sptar' },
  beach: { weight: 22, keywords: 'beach bajja' },
  landmark: { weight: 18, keywords: '' },
  education: { weight: 14, keywords: 'school skola' },
  hotel: { weight: 14, keywords: 'hotel lukanda' },
  park: { weight: 12, keywords: 'park garden ġnien' },
  church: { weight: 8, keywords: 'church knisja' },
  shop: { weight: 6, keywords: '' },
  street: { weight: 4, keywords: 'street road' },
};

function weighNames(texts, weight) {
  return texts.filter(Boolean).map((text) => ({ text, weight }));
}

function getStopWeight(timetable, stopIndex) {
  const routeCount = getStopRouteIndexes(timetable, stopIndex).length;
  if (routeCount === 0) return UNSERVED_STOP_WEIGHT;
  return STOP_WEIGHT + Math.min(MAX_ROUTE_COUNT_WEIGHT, Math.log2(routeCount));
}

function listStopEntries(timetable, getStopLocality) {
  const { codes, platforms } = timetable.stops;
  return codes.map((code, index) => ({
    kind: 'stop',
    index,
    point: getStopPoint(timetable, index),
    names: [
      ...weighNames(listStopNames(timetable, index), getStopWeight(timetable, index)),
      ...weighNames([code], STOP_CODE_WEIGHT),
    ],
    context: ['bus stop', getStopLocality(index), platforms[index]].join(' '),
  }));
}

function listRouteEntries({ shortNames, longNames, vehicleKinds }) {
  return shortNames.map((shortName, index) => ({
    kind: 'route',
    index,
    point: null,
    names: [...weighNames([shortName], ROUTE_NUMBER_WEIGHT), ...weighNames([longNames[index]], ROUTE_NAME_WEIGHT)],
    context: ['route rotta', vehicleKinds[index], shortName].join(' '),
  }));
}

function listPlaceEntries(places) {
  return places.list.map((place, index) => {
    const { weight, keywords, commonNames } = PLACE_PROFILES[place.kind];
    const hasCommonNames = commonNames && place === getPlacesOfKind(places, place.kind)[0];
    return {
      kind: 'place',
      index,
      point: place,
      names: weighNames([place.name, ...place.otherNames, ...(hasCommonNames ? commonNames : [])], weight),
      context: [keywords, place.locality].join(' '),
    };
  });
}

export function listSearchEntries({ timetable, places, getStopLocality }) {
  return [
    ...listRouteEntries(timetable.routes),
    ...listStopEntries(timetable, getStopLocality),
    ...(places ? listPlaceEntries(places) : []),
  ].filter(({ names }) => names.length > 0);
}
