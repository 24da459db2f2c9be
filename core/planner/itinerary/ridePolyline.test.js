import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePolyline } from '../../geo/polyline.js';
import { buildShapeRows, buildTimetable, TEST_DATE } from '../../testing/feedBuilder.js';
import { parseIsoDate } from '../../time/serviceDay.js';
import { createDatedRun, getRunPoints } from '../../timetable/datedRun.js';
import { getPatternLine } from '../../timetable/patterns.js';
import { encodeRidePolyline } from './ridePolyline.js';

/** A timetable with `patternCount` patterns on one zigzag shape, which passes `offsetMetres` from their stops. */
function buildShapedTimetable({ offsetMetres = 0, patternCount = 1 }) {
  const zigzag = Array.from({ length: 42 }, (_, index) => [150 * index - 50, offsetMetres + 20 * (index % 2)]);
  const trips = Array.from({ length: patternCount }, (_, index) => [
    `t${index}`,
    { calls: 'A 09:00 > B 09:10 > C 09:20 > D 09:30', route: `r${index}`, shape: 's1' },
  ]);
  return buildTimetable({ trips: Object.fromEntries(trips), tables: { 'shapes.txt': buildShapeRows('s1', zigzag) } });
}

function assertRidePolyline(timetable) {
  const datedRun = createDatedRun(timetable, 0, parseIsoDate(TEST_DATE));
  assert.equal(
    encodeRidePolyline(timetable, { datedRun, fromPosition: 1, toPosition: 2 }),
    encodePolyline(getRunPoints(timetable, datedRun, 1, 2)),
  );
}

test('the polyline of a ride encodes its points', () => {
  assertRidePolyline(buildShapedTimetable({}));
});

test('the polyline of a ride includes stops that lie off the shape', () => {
  assertRidePolyline(buildShapedTimetable({ offsetMetres: 80 }));
});

test("the polyline of a ride is unchanged after its pattern's line is evicted from the cache", () => {
  const timetable = buildShapedTimetable({ patternCount: 1001 });
  assertRidePolyline(timetable);
  const firstLine = getPatternLine(timetable, 0);
  for (let index = 1; index < timetable.patterns.count; index++) getPatternLine(timetable, index);
  assert.notEqual(getPatternLine(timetable, 0), firstLine);
  assertRidePolyline(timetable);
});
