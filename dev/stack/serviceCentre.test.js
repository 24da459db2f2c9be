import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimetable } from '@waslet/core/testing/feedBuilder.js';
import { findServiceCentre } from './serviceCentre.js';

test('the centre is in the neighbourhood with most departures, even when a single stop elsewhere has more', () => {
  const timetable = buildTimetable({
    stops: { Bay1: { east: 5000, name: 'Downtown' }, Bay2: 5050, Bay3: 5100 },
    trips: {
      t1: 'A 09:00 > H 09:10',
      t2: 'A 10:00 > H 10:10',
      t3: 'A 11:00 > H 11:10',
      t4: 'Bay1 12:00 > H 12:30',
      t5: 'Bay1 13:00 > H 13:30',
      t6: 'Bay2 14:00 > H 14:30',
      t7: 'Bay3 15:00 > H 15:30',
    },
  });
  assert.equal(findServiceCentre(timetable).name, 'Downtown');
});
