import { filterLocations } from './filterLocations';

const LOCATIONS = [
  { name: 'Hotel Melħ', locality: 'San Ġiljan' },
  { name: 'The Nymph’s Rest', locality: null },
  { name: 'Istazzjon', locality: 'Ħamrun', code: '1204' },
];

test.each([
  ['ignores case and diacritics', 'MELH', ['Hotel Melħ']],
  ['matches prefixes across the name and the locality', 'gil hot', ['Hotel Melħ']],
  ['ignores an apostrophe', 'nymphs', ['The Nymph’s Rest']],
  ['ignores an article that the name lacks', 'il-Ħamrun', ['Istazzjon']],
  ['treats a lone article as a prefix', 'is', ['Istazzjon']],
  ['matches a stop code', '120', ['Istazzjon']],
  ['does not match an absent locality', 'null', []],
  ['keeps every location for a blank query', ' ', LOCATIONS.map(({ name }) => name)],
])('%s', (_name, query, expectedNames) => {
  expect(filterLocations(LOCATIONS, query).map(({ name }) => name)).toEqual(expectedNames);
});
