import { translateLocality } from '@waslet/core/api/records.js';
import { encodePlaces } from '@waslet/core/places/encodePlaces.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { createLocalityTownFinder } from '@waslet/core/search/placeNames.js';
import { filterLocations } from './filterLocations';
import { translateCatalogue } from './translateCatalogue';

const POINT = { lat: 35.92, lon: 14.49 };
const TOWN = {
  id: 'n1',
  kind: 'town',
  name: 'San Ġiljan',
  names: { en: "St Julian's" },
  otherNames: ["St Julian's"],
  locality: null,
  ...POINT,
};
const places = loadPlaces(encodePlaces({ list: [TOWN], boundaries: [] }));
const network = { places, findLocalityTown: createLocalityTownFinder(places) };

const translateToEnglish = (locality, point) => translateLocality({ network, language: 'en' }, locality, point);

function translateHotel(locality) {
  const catalogue = { onDemand: null, shuttle: { hotels: [{ name: 'Portside', locality, ...POINT }] } };
  return translateCatalogue(catalogue, translateToEnglish).shuttle.hotels[0];
}

test.each([
  ['San Ġiljan', "St Julian's"],
  ['Portomaso', 'Portomaso'],
  [null, null],
])('the locality %s is shown in English as %s', (locality, expected) => {
  expect(translateHotel(locality).locality).toBe(expected);
});

test.each(['st julians', 'san giljan'])('a translated hotel matches the query "%s"', (query) => {
  expect(filterLocations([translateHotel('San Ġiljan')], query)).toHaveLength(1);
});
