import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePlaces } from './encodePlaces.js';
import { getPlacesOfKind, loadPlaces } from './loadPlaces.js';
import { findLocality } from './locality.js';

function createPlace(kind, name, lat, lon) {
  return { id: `n-${name}`, kind, name, names: { mt: null, en: null }, otherNames: [], lat, lon, locality: null };
}

function createSquareRing(halfSideDegrees) {
  const signs = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return signs.map(([latSign, lonSign]) => ({ lat: latSign * halfSideDegrees, lon: lonSign * halfSideDegrees }));
}

const bytes = encodePlaces({
  list: [
    createPlace('town', 'Near', 0, 0.03),
    createPlace('town', 'Far', 0, 0.09),
    createPlace('hotel', 'Grand', 0, 0.04),
  ],
  boundaries: [{ name: 'Council', rings: [createSquareRing(0.02), createSquareRing(0.005)] }],
});
const places = loadPlaces(bytes);

test('loadPlaces returns every field that encodePlaces wrote', () => {
  const place = {
    ...createPlace('town', 'San Ġiljan', -35.918391, -14.489772),
    names: { mt: 'San Ġiljan', en: "St Julian's" },
    otherNames: ["St Julian's", 'Saint Julians'],
    locality: 'Ħal Għargħur',
  };
  assert.deepEqual(loadPlaces(encodePlaces({ list: [place], boundaries: [] })).list, [place]);
});

test('loadPlaces throws for a file truncated at any length', () => {
  for (let length = 0; length < bytes.length; length++) assert.throws(() => loadPlaces(bytes.slice(0, length)));
});

test('loadPlaces throws for another format version', () => {
  assert.throws(() => loadPlaces(bytes.with(-1, 99)), /format version/);
});

test('getPlacesOfKind returns only that kind', () => {
  assert.deepEqual(getPlacesOfKind(places, 'hotel'), [createPlace('hotel', 'Grand', 0, 0.04)]);
});

test('findLocality prefers the containing council to a nearer town', () => {
  assert.equal(findLocality(places, { lat: 0, lon: 0.019 }), 'Council');
});

test('findLocality returns the nearest town outside every council', () => {
  assert.equal(findLocality(places, { lat: 0, lon: 0.04 }), 'Near');
});

test('findLocality excludes a hole in a council', () => {
  assert.equal(findLocality(places, { lat: 0, lon: 0 }), 'Near');
});

test('findLocality returns null more than 15 km from every town', () => {
  assert.equal(findLocality(places, { lat: 1, lon: 0 }), null);
});
