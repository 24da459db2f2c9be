import { createNetwork } from '@waslet/core/api/network.js';
import { buildTimetable, getTestPoint } from '@waslet/core/testing/feedBuilder.js';
import { resolveRecentSearches } from './resolveRecentSearches';

const network = createNetwork({ timetable: buildTimetable({ trips: { t1: 'A 09:00 > B 09:10' } }) });

const createRecentStop = (id, eastMetres) => ({ kind: 'stop', id, name: id, code: null, ...getTestPoint(eastMetres) });
const listResolvedIds = (recents) => resolveRecentSearches(recents, network).map(({ id }) => id);

test('a renumbered stop takes its new id', () => {
  expect(listResolvedIds([createRecentStop('old', 0)])).toEqual(['A']);
});

test('a stop that was chosen under both of its ids is listed once', () => {
  expect(listResolvedIds([createRecentStop('A', 0), createRecentStop('old', 0)])).toEqual(['A']);
});

test('a removed stop is dropped', () => {
  expect(listResolvedIds([createRecentStop('removed', 900)])).toEqual([]);
});

test('a place is kept', () => {
  expect(listResolvedIds([{ kind: 'place', id: 'n1' }])).toEqual(['n1']);
});
