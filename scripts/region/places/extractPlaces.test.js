import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { getBounds } from '@waslet/core/geo/bounds.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { getPlacesOfKind } from '@waslet/core/places/loadPlaces.js';
import { readOsmExtract } from '../readOsmExtract.js';
import { createOsmFixture, createSquare, getFixturePoint, parseLine } from '../testing/osmFixture.js';
import { getPlaceKind } from './classifyPlace.js';
import { extractPlaces } from './extractPlaces.js';

const COUNCIL_TAGS = { type: 'boundary', boundary: 'administrative', admin_level: '8' };
const REAL_DATA_OPTIONS = { skip: !process.env.REAL_DATA && 'REAL_DATA is not set' };

const listProperty = (osm, property) => extractPlaces(osm).list.map((place) => place[property]);

const KIND_CASES = [
  [{ name: 'Luqa', aeroway: 'aerodrome', iata: 'MLA' }, 'airport'],
  [{ name: 'Heliport', aeroway: 'aerodrome' }, 'landmark'],
  [{ name: 'Harbour Cruise Port', building: 'yes' }, 'cruise_terminal'],
  [{ name: 'Cruise Terminal', highway: 'bus_stop' }, null],
  [{ name: 'Sunset Cruises', amenity: 'ferry_terminal' }, null],
  [{ 'name:en': 'Sandy Beach', natural: 'beach' }, 'beach'],
  [{ tourism: 'hotel' }, null],
];

for (const [tags, expectedKind] of KIND_CASES) {
  test(`getPlaceKind returns ${expectedKind} for ${JSON.stringify(tags)}`, () => {
    assert.equal(getPlaceKind(tags), expectedKind);
  });
}

test('otherNames holds each alternative name once, without the name itself', () => {
  const { osm, addNode } = createOsmFixture();
  addNode([0, 0], {
    place: 'town',
    name: 'Birgu',
    'name:mt': 'Birgu',
    'name:en': 'Vittoriosa',
    alt_name: 'Vittoriosa; Il-Birgu',
  });
  assert.deepEqual(listProperty(osm, 'otherNames'), [['Vittoriosa', 'Il-Birgu']]);
});

test('a literal translation of a town name is searchable but is not its English name', () => {
  const { osm, addNode } = createOsmFixture();
  addNode([0, 0], { place: 'town', name: 'San Ġwann', 'name:en': 'Saint John' });
  const [{ names, otherNames }] = extractPlaces(osm).list;
  assert.deepEqual([names.en, otherNames], ['San Ġwann', ['Saint John']]);
});

test('a street is one place in each council that it passes through', () => {
  const { osm, addWay, addRelation } = createOsmFixture();
  addRelation({ outer: [createSquare([0, 0], 100)] }, { ...COUNCIL_TAGS, name: 'West' });
  addRelation({ outer: [createSquare([200, 0], 100)] }, { ...COUNCIL_TAGS, name: 'East' });
  for (const line of ['0,0 40,0', '40,0 90,0', '90,0 250,0'])
    addWay(parseLine(line), { highway: 'residential', name: 'Triq Twila' });
  assert.deepEqual(listProperty(osm, 'locality'), ['West', 'East']);
});

test('a hotel mapped as a node and as a building is one place', () => {
  const { osm, addNode, addWay } = createOsmFixture();
  addNode([0, 0], { tourism: 'hotel', name: 'Grand' });
  addWay(createSquare([0, 0], 30), { tourism: 'hotel', name: 'Grand' });
  assert.deepEqual(listProperty(osm, 'name'), ['Grand']);
});

test('distant hotels with one name are separate places', () => {
  const { osm, addNode } = createOsmFixture();
  addNode([0, 0], { tourism: 'hotel', name: 'Grand' });
  addNode([5000, 0], { tourism: 'hotel', name: 'Grand' });
  assert.deepEqual(listProperty(osm, 'id'), ['n1', 'n2']);
});

test('towns are ordered capital first, then by population', () => {
  const { osm, addNode } = createOsmFixture();
  addNode([0, 0], { place: 'town', name: 'Small', population: '900' });
  addNode([1, 0], { place: 'town', name: 'Large', population: '20000' });
  addNode([2, 0], { place: 'city', name: 'Capital', population: '6000', capital: 'yes' });
  assert.deepEqual(listProperty(osm, 'name'), ['Capital', 'Large', 'Small']);
});

test('a place outside the bounds of the extract is omitted', () => {
  const { osm, addNode } = createOsmFixture();
  addNode([0, 0], { amenity: 'ferry_terminal', name: 'Home Port' });
  addNode([0, 90_000], { amenity: 'ferry_terminal', name: 'Foreign Port' });
  const bounds = getBounds(createSquare([0, 0], 1000).map(getFixturePoint));
  assert.deepEqual(listProperty({ ...osm, bounds }, 'name'), ['Home Port']);
});

test('an airport is positioned at its terminal, even outside its fence', () => {
  const { osm, addWay } = createOsmFixture();
  addWay(parseLine('0,0 2000,0 0,2000 0,0'), { aeroway: 'aerodrome', iata: 'MLA', name: 'Airport' });
  addWay(createSquare([1100, 1100], 40), { aeroway: 'terminal' });
  const [airport] = extractPlaces(osm).list;
  assert.ok(getDistanceMetres(airport, getFixturePoint([1100, 1100])) < 40);
});

test("real Malta's airport and cruise terminal are at their passenger buildings", REAL_DATA_OPTIONS, async () => {
  const places = extractPlaces(await readOsmExtract(path.join(process.env.REAL_DATA, 'malta/malta.osm.pbf')));
  assert.ok(getDistanceMetres(getPlacesOfKind(places, 'airport')[0], { lat: 35.849, lon: 14.495 }) < 250);
  assert.ok(getDistanceMetres(getPlacesOfKind(places, 'cruise_terminal')[0], { lat: 35.89, lon: 14.508 }) < 250);
});
