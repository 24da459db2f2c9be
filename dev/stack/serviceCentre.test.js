import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimetable } from '@waslet/core/testing/feedBuilder.js';
import { findServiceCentre } from './serviceCentre.js';

test('the centre is in the neighbourhood with most calls, even when a single stop elsewhere has more', () => {
  const timetable = buildTimetable({
    stops: { Bay1: { east: 5000, name: 'Downtown' }, Bay2: 5050, Bay3: 5100 },
    trips: {
      t1: 'A 09:00 > Bay1 09:10',
      t2: 'A 10:00 > Bay2 10:10',
      t3: 'A 11:00 > Bay3 11:10',
      t4: 'Bay1 12:00 > H 12:30',
    },
  });
  assert.equal(findServiceCentre(timetable).name, 'Downtown');
});
