import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodePolyline } from '../../geo/polyline.js';
import { buildShapeRows, buildTimetable, TEST_DATE } from '../../testing/feedBuilder.js';
import { parseIsoDate } from '../../time/serviceDay.js';
import { createDatedRun, getRunPoints } from '../../timetable/datedRun.js';
import { encodeRidePolyline } from './ridePolyline.js';

for (const stopOffsetMetres of [0, 80]) {
  test(`the polyline of a ride encodes its points, with stops ${stopOffsetMetres} m from the shape`, () => {
    const zigzag = Array.from({ length: 42 }, (_, index) => [150 * index - 50, stopOffsetMetres + 20 * (index % 2)]);
    const timetable = buildTimetable({
      trips: { t1: { calls: 'A 09:00 > B 09:10 > C 09:20 > D 09:30', shape: 's1' } },
      tables: { 'shapes.txt': buildShapeRows('s1', zigzag) },
    });
    const datedRun = createDatedRun(timetable, 0, parseIsoDate(TEST_DATE));

    assert.equal(
      encodeRidePolyline(timetable, { datedRun, fromPosition: 1, toPosition: 2 }),
      encodePolyline(getRunPoints(timetable, datedRun, 1, 2)),
    );
  });
}
