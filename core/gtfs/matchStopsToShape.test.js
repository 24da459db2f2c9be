import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureLine } from '../geo/line.js';
import { getTestPoint } from '../testing/feedBuilder.js';
import { matchStopsToShape } from './matchStopsToShape.js';

/** Both arguments list points as "east,north" in metres. Returns offsets rounded to 10 m, or null. */
function matchOffsets(shapeText, stopsText) {
  const parsePoints = (text) => text.split(' ').map((pair) => getTestPoint(...pair.split(',').map(Number)));
  const offsetsMetres = matchStopsToShape(measureLine(parsePoints(shapeText)), parsePoints(stopsText));
  return offsetsMetres && Array.from(offsetsMetres, (metres) => Math.round(metres / 10) * 10);
}

test('projects stops between the points of a shape', () => {
  assert.deepEqual(matchOffsets('0,0 1000,0', '100,8 450,-8 900,8'), [100, 450, 900]);
});

test('matches the terminus of a loop to both ends of the shape', () => {
  assert.deepEqual(matchOffsets('0,0 500,0 500,500 0,500 0,0', '0,0 500,500 0,0'), [0, 1000, 2000]);
});

test('matches two visits on an out-and-back spur to the two passes', () => {
  assert.deepEqual(matchOffsets('0,0 1000,0 0,0', '0,0 400,5 1000,0 400,5 0,0'), [0, 400, 1000, 1600, 2000]);
});

test('keeps the stop order when the return carriageway is nearer to a stop', () => {
  assert.deepEqual(matchOffsets('0,0 1000,0 1000,20 0,20', '0,0 300,15 900,0 100,20'), [0, 300, 900, 1920]);
});

test('never decreases when two stops are slightly out of order', () => {
  assert.deepEqual(matchOffsets('0,0 1000,0', '0,0 510,0 500,0 1000,0'), [0, 500, 500, 1000]);
});

test('rejects a reversed shape', () => {
  assert.equal(matchOffsets('3000,0 0,0', '0,0 1000,0 2000,0 3000,0'), null);
});

test('rejects the shape of another route', () => {
  assert.equal(matchOffsets('0,900 2000,900', '0,0 1000,0 2000,0'), null);
});
