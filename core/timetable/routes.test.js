import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureLine } from '../geo/line.js';
import { decodePolyline } from '../geo/polyline.js';
import { buildShapeRows, buildTimetable } from '../testing/feedBuilder.js';
import { findPatternIndex, getPatternKey } from './patterns.js';
import { describeRoute } from './routes.js';

const getFirstRoute = (specification) => describeRoute(buildTimetable(specification), 0);
const formatDirections = (trips) =>
  getFirstRoute({ trips }).directions.map(({ headsign, stopIds }) => `${stopIds.join('')} ${headsign}`);

function getRouteWithFields(fields) {
  const route = { route_id: 'r1', route_short_name: '13', route_type: 3, ...fields };
  return getFirstRoute({
    trips: { t1: { calls: 'A 09:00 > B 09:10', route: route.route_id } },
    tables: { 'routes.txt': [route] },
  });
}

test('orders directions by direction_id', () => {
  const trips = {
    t1: { calls: 'C 09:00 > B 09:10 > A 09:20', direction: 1, headsign: 'Valletta' },
    t2: { calls: 'A 09:00 > C 09:20', direction: 0 },
  };
  assert.deepEqual(formatDirections(trips), ['AC Stop C', 'CBA Valletta']);
});

test('derives directions from the stop order when direction_id is absent', () => {
  const trips = { t1: 'A 09:00 > B 09:10 > C 09:20', t2: 'C 10:00 > B 10:10 > A 10:20', t3: 'B 11:00 > C 11:10' };
  assert.deepEqual(formatDirections(trips), ['ABC Stop C', 'CBA Stop A']);
});

test('represents a direction by the full line and not by a frequent short working', () => {
  const trips = { t1: 'A 09:00 > B 09:10', t2: 'A 10:00 > B 10:10', t3: 'A 11:00 > B 11:10 > C 11:20' };
  assert.deepEqual(formatDirections(trips), ['ABC Stop C']);
});

test('lists each stop of a route once, in order', () => {
  const trips = { t1: 'A 09:00 > B 09:10 > C 09:20', t2: 'C 10:00 > D 10:10 > A 10:20' };
  assert.deepEqual(getFirstRoute({ trips }).stopIds, ['A', 'B', 'C', 'D']);
});

test('cuts the polyline of a direction from its shape', () => {
  const shape = buildShapeRows('s1', [
    [-900, 0],
    [0, 0],
    [0, 500],
    [2000, 500],
    [2000, 0],
    [3000, 0],
  ]);
  const route = getFirstRoute({
    trips: { t1: { calls: 'A 09:00 > B 09:10', shape: 's1' } },
    tables: { 'shapes.txt': shape },
  });
  const { lengthMetres } = measureLine(decodePolyline(route.directions[0].polyline));
  assert.ok(Math.abs(lengthMetres - 3000) < 5, `${lengthMetres} m`);
});

test('maps basic and extended route types to vehicle kinds', () => {
  const kinds = [3, 4, 704, 1200, 109, 1100].map(
    (routeType) => getRouteWithFields({ route_type: routeType }).vehicleKind,
  );
  assert.deepEqual(kinds, ['bus', 'ferry', 'bus', 'ferry', 'rail', 'other']);
});

test('normalises the colours of the feed', () => {
  const { colour, textColour } = getRouteWithFields({ route_color: 'fcedc7', route_text_color: '#000000' });
  assert.deepEqual([colour, textColour], ['#FCEDC7', '#000000']);
});

test('keeps the fallback colour of a route when its id changes', () => {
  const { colour } = getRouteWithFields({ route_color: 'red' });
  assert.match(colour, /^#[0-9A-F]{6}$/);
  assert.equal(getRouteWithFields({ route_id: 'renumbered' }).colour, colour);
});

test('resolves a pattern key in its own timetable only', () => {
  const timetable = buildTimetable({ trips: { t1: 'A 09:00 > B 09:10' } });
  const otherTimetable = buildTimetable({ trips: { t1: 'A 09:00 > C 09:10' } });
  const keys = [getPatternKey(timetable, 0), getPatternKey(otherTimetable, 0), null];
  assert.deepEqual(
    keys.map((key) => findPatternIndex(timetable, key)),
    [0, -1, -1],
  );
});
