import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNetwork } from '../api/network.js';
import { buildTimetable, getTestPoint } from '../testing/feedBuilder.js';
import { describeSubject, getFavouriteKey } from './favourite.js';
import { resolveRefId } from './resolveFavourite.js';

/** Resolves a favourite of stop "old" at the origin against a feed in which one trip serves each of `stops`. */
function resolveStop(code, stops) {
  const trips = Object.fromEntries(Object.keys(stops).map((id) => [`from-${id}`, `${id} 09:00 > H 09:30`]));
  const network = createNetwork({ timetable: buildTimetable({ stops, trips }) });
  return resolveRefId(network, describeSubject('stop', { id: 'old', code, name: 'Church', ...getTestPoint(0) }));
}

test('a renumbered stop is found by its code', () => {
  assert.equal(resolveStop('42', { moved: { east: 80, code: '42' }, nearer: { east: 12, code: '43' } }), 'moved');
});

test('a renumbered stop with no code is found by its position', () => {
  assert.equal(resolveStop(null, { renumbered: { east: 2 }, opposite: { east: 12 } }), 'renumbered');
});

test('an id that passed to the opposite stop is not followed', () => {
  assert.equal(resolveStop('42', { old: { east: 12, code: '43' }, renumbered: { east: 0, code: '42' } }), 'renumbered');
});

test('an id and a code that passed to a distant stop resolve to null', () => {
  assert.equal(resolveStop('42', { old: { east: 5000, code: '42' } }), null);
});

test('a removed stop does not resolve to the stop opposite', () => {
  assert.equal(resolveStop('42', { opposite: { east: 12, code: '43' } }), null);
});

test('a stop that moved a little keeps its id', () => {
  assert.equal(resolveStop(null, { old: { east: 60 } }), 'old');
});

test('a renumbered route is found by its short name', () => {
  const network = createNetwork({ timetable: buildTimetable({ trips: { t1: 'A 09:00 > B 09:10' } }) });
  const [shortName] = network.timetable.routes.shortNames;
  assert.equal(resolveRefId(network, describeSubject('route', { id: 'old', shortName, longName: 'Coast' })), 'r1');
});

test('places that round to the same four decimals have one key', () => {
  const getPlaceKey = (lat) => getFavouriteKey(describeSubject('place', { name: 'Pin', lat, lon: 14.5 }));
  assert.deepEqual([35.89996, 35.90004, 35.90006].map(getPlaceKey), [
    'place:359000,145000',
    'place:359000,145000',
    'place:359001,145000',
  ]);
});
