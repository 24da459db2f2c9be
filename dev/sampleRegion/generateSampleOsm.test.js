import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBearingDegrees, getDistanceMetres } from '@waslet/core/geo/distance.js';
import { getPointAlongLine, measureLine, projectOntoLine } from '@waslet/core/geo/line.js';
import { getPlacesOfKind } from '@waslet/core/places/loadPlaces.js';
import { createLocalityIndex, findLocality } from '@waslet/core/places/locality.js';
import { isInsideRings } from '@waslet/core/places/rings.js';
import { getNodes } from '../../scripts/region/osm/geometry.js';
import { extractPlaces } from '../../scripts/region/places/extractPlaces.js';
import { generateSampleOsm } from './generateSampleOsm.js';

const VALLETTA = { lat: 35.8989, lon: 14.5146 };
const GOZO_MIN_LAT = 36.01;

const osm = generateSampleOsm();
const places = extractPlaces(osm);
const ways = [...osm.ways.values()];
const stops = [...osm.nodes.values()].filter(({ tags }) => tags.highway === 'bus_stop');
const routes = [...osm.relations.values()].filter(({ tags }) => tags.route === 'bus');
const ferries = ways.filter(({ tags }) => tags.route === 'ferry');
const streets = ways.filter(({ tags }) => tags.highway);
const coastRings = ways.filter(({ tags }) => tags.natural === 'coastline').map(({ refs }) => getNodes(osm, refs));

const isOnLand = (point) => isInsideRings(coastRings, point);
const listNames = (elements) => elements.map(({ tags }) => tags.name);
const listMemberIds = (route, memberType) =>
  route.members.filter(({ type }) => type === memberType).map(({ ref }) => ref);

/** The node ids along a route in its direction of travel, or null when two consecutive ways do not meet. */
function traceRoute(route) {
  const [firstRefs, ...laterRefLists] = listMemberIds(route, 'way').map((id) => osm.ways.get(id).refs);
  const nodeIds = laterRefLists[0].includes(firstRefs[0]) ? firstRefs.toReversed() : [...firstRefs];
  for (const refs of laterRefLists) {
    const orientedRefs = refs[0] === nodeIds.at(-1) ? refs : refs.toReversed();
    if (orientedRefs[0] !== nodeIds.at(-1)) return null;
    nodeIds.push(...orientedRefs.slice(1));
  }
  return nodeIds;
}

/** For each stop of a route: its offset along the route, and whether it stands on the left kerb. */
function locateStops(route) {
  const line = measureLine(getNodes(osm, traceRoute(route)));
  return getNodes(osm, listMemberIds(route, 'node')).map((stop) => {
    const { offsetMetres, distanceMetres } = projectOntoLine(line, stop);
    const roadPoint = getPointAlongLine(line, offsetMetres);
    const relativeBearing = (getBearingDegrees(roadPoint, stop) - roadPoint.bearing + 360) % 360;
    return { stop, offsetMetres, isOnLeftKerb: distanceMetres < 15 && relativeBearing > 180 };
  });
}

function countStreetComponents() {
  const parents = new Map();
  function findRoot(nodeId) {
    let root = nodeId;
    while (parents.has(root)) root = parents.get(root);
    if (root !== nodeId) parents.set(nodeId, root);
    return root;
  }
  for (const { refs } of streets) {
    const [startRoot, endRoot] = [findRoot(refs[0]), findRoot(refs.at(-1))];
    if (startRoot !== endRoot) parents.set(endRoot, startRoot);
  }
  return new Set(streets.map(({ refs }) => findRoot(refs[0]))).size;
}

test('a second call generates the same nodes', () => {
  const isUnchanged = ({ id, lat, lon, tags }) => {
    const original = osm.nodes.get(id);
    return original.lat === lat && original.lon === lon && original.tags.name === tags.name;
  };
  assert.equal([...generateSampleOsm().nodes.values()].filter(isUnchanged).length, osm.nodes.size);
});

test('the routes serve at least 600 stops', () => {
  assert.ok(new Set(routes.flatMap((route) => listMemberIds(route, 'node'))).size >= 600);
});

test('stop codes are unique', () => {
  assert.equal(new Set(stops.map(({ tags }) => tags.ref)).size, stops.length);
});

test('every stop is on land', () => {
  assert.deepEqual(listNames(stops.filter((stop) => !isOnLand(stop))), []);
});

test('Gozo has at least 50 stops', () => {
  assert.ok(stops.filter(({ lat }) => lat > GOZO_MIN_LAT).length >= 50);
});

test('a stop is within 200 m of the point where the app opens', () => {
  assert.ok(stops.some((stop) => getDistanceMetres(stop, VALLETTA) < 200));
});

test('every roadside stop faces a stop with the same name', () => {
  const hasOpposite = (stop) =>
    stops.some((other) => other !== stop && other.tags.name === stop.tags.name && getDistanceMetres(stop, other) < 40);
  assert.deepEqual(listNames(stops.filter((stop) => !stop.tags.local_ref && !hasOpposite(stop))), []);
});

test('the twelve bays of the terminus are in Valletta', () => {
  const localityIndex = createLocalityIndex(places.boundaries, places.list);
  const localities = stops.filter(({ tags }) => tags.local_ref).map((bay) => findLocality(localityIndex, bay));
  assert.deepEqual(localities, Array(12).fill('Valletta'));
});

test('at least 30 route numbers run in both directions', () => {
  const hasReverse = ({ tags }) => routes.some((other) => other.tags.ref === tags.ref && other.tags.from === tags.to);
  assert.ok(new Set(routes.filter(hasReverse).map(({ tags }) => tags.ref)).size >= 30);
});

test('the ways of every route are contiguous', () => {
  assert.deepEqual(listNames(routes.filter((route) => !traceRoute(route))), []);
});

test('every route lists its stops in the order that it passes them', () => {
  const isOutOfOrder = ({ offsetMetres }, index, calls) => offsetMetres <= calls[index - 1]?.offsetMetres;
  assert.deepEqual(listNames(routes.filter((route) => locateStops(route).some(isOutOfOrder))), []);
});

test('every route calls at the roadside stops on its left', () => {
  const isOnWrongSide = ({ stop, isOnLeftKerb }) => !isOnLeftKerb && !stop.tags.local_ref;
  assert.deepEqual(listNames(routes.filter((route) => locateStops(route).some(isOnWrongSide))), []);
});

test('the streets form one connected network on each of the two islands', () => {
  assert.equal(countStreetComponents(), 2);
});

test('the three ferries end at named terminals on the street network', () => {
  const isConnectedTerminal = (id) => osm.nodes.get(id).tags.name && streets.some(({ refs }) => refs.includes(id));
  assert.equal(ferries.filter(({ refs }) => [refs[0], refs.at(-1)].every(isConnectedTerminal)).length, 3);
});

test('no ferry crosses land', () => {
  assert.deepEqual(listNames(ferries.filter(({ refs }) => getNodes(osm, refs).some(isOnLand))), []);
});

test('the airport, the cruise terminal and the six ferry terminals each have a stop within 300 m', () => {
  const terminals = ['airport', 'cruise_terminal', 'ferry_terminal'].flatMap((kind) => getPlacesOfKind(places, kind));
  const hasStop = (terminal) => stops.some((stop) => getDistanceMetres(stop, terminal) < 300);
  assert.equal(terminals.filter(hasStop).length, 8);
});

test('there are at least 40 hotels', () => {
  assert.ok(getPlacesOfKind(places, 'hotel').length >= 40);
});

test('a town has its Maltese and its English name', () => {
  const town = getPlacesOfKind(places, 'town').find(({ name }) => name === 'San Ġiljan');
  assert.deepEqual(town.names, { mt: 'San Ġiljan', en: "St Julian's" });
});
