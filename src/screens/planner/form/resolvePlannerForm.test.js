import { createPoint } from '@waslet/core/guidance/testing/journeyFixture.js';

import { RIDER_LOCATION } from './plannerLink';
import { resolvePlannerForm } from './resolvePlannerForm';

const NOW_MS = Date.parse('2027-01-08T11:00:00Z');

function resolveValues(overrides, position = null) {
  const values = { from: createPoint(0), to: createPoint(5000), timeMode: 'now', timeMs: null, ...overrides };
  return resolvePlannerForm(values, { position, clock: { getTimeMs: () => NOW_MS } });
}

test('ends under 100 m apart are an error of the To field', () => {
  expect(resolveValues({ to: createPoint(99) }).errors.to.type).toBe('ends_too_close');
});

test('a time over a minute in the past is an error of the time field', () => {
  expect(resolveValues({ timeMode: 'departAt', timeMs: NOW_MS - 61_000 }).errors.timeMs.type).toBe('time_in_past');
});

test('a past time is ignored in the now mode', () => {
  expect(resolveValues({ timeMs: NOW_MS - 600_000 }).errors).toEqual({});
});

test('the location of the rider resolves to the position at submission', () => {
  const position = createPoint(200);
  expect(resolveValues({ from: RIDER_LOCATION }, position).values.from).toMatchObject(position);
});

test('the location of the rider with a pending position has its own message', () => {
  const values = { from: RIDER_LOCATION, to: createPoint(5000), timeMode: 'now' };
  const { errors } = resolvePlannerForm(values, { position: null, isPositionPending: true });
  expect(errors.from.message).toBe('planner.validation.position_unknown');
});

test('the location of the rider without a position is a missing end', () => {
  expect(resolveValues({ from: RIDER_LOCATION }).errors.from.type).toBe('required');
});
