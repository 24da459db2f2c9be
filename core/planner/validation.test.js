import assert from 'node:assert/strict';
import { test } from 'node:test';
import { METRES_PER_DEGREE } from '../geo/distance.js';
import { validateJourneyEnds, validateJourneyTime } from './validation.js';

const createPoint = (northMetres) => ({ lat: 35.9 + northMetres / METRES_PER_DEGREE, lon: 14.5 });

test('ends under 100 m apart are rejected', () => {
  assert.equal(validateJourneyEnds(createPoint(0), createPoint(99.9)), 'ends_too_close');
  assert.equal(validateJourneyEnds(createPoint(0), createPoint(100.1)), null);
});

test('a time more than 60 s in the past is rejected', () => {
  assert.equal(validateJourneyTime(0, 60_001), 'time_in_past');
  assert.equal(validateJourneyTime(0, 60_000), null);
});
