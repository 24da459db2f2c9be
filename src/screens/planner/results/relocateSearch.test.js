import { createPoint } from '@waslet/core/guidance/testing/journeyFixture.js';

import { RIDER_LOCATION } from '../form/plannerLink';
import { relocateSearch } from './relocateSearch';

const RIDER_END = { ...RIDER_LOCATION, ...createPoint(0) };
const FIXED_END = createPoint(5000);

test.each([
  ['from', { from: RIDER_END, to: FIXED_END }],
  ['to', { from: FIXED_END, to: RIDER_END }],
])("the rider's %s end follows a long move", (endName, search) => {
  const position = createPoint(300);
  expect(relocateSearch(search, position)).toEqual({ ...search, [endName]: { ...RIDER_LOCATION, ...position } });
});

test.each([
  ['after a short move', RIDER_END, createPoint(150)],
  ['when the rider reaches the other end', RIDER_END, createPoint(4950)],
  ['without a position', RIDER_END, null],
  ['between two fixed ends', createPoint(0), createPoint(300)],
])('the search stays %s', (_name, from, position) => {
  expect(relocateSearch({ from, to: FIXED_END }, position)).toBeNull();
});
