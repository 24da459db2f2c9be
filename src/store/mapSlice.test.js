import { addRecentSearch, mapSlice } from './mapSlice';
import { changeUser } from './sessionSlice';

function listRecentKeys(results) {
  const state = results.map(addRecentSearch).reduce(mapSlice.reducer, undefined);
  return state.recentSearches.map(({ kind, id }) => `${kind}:${id}`);
}

const createStopResult = (id) => ({ kind: 'stop', id });

test('a repeated search moves to the front without a duplicate', () => {
  expect(listRecentKeys(['a', 'b', 'a'].map(createStopResult))).toEqual(['stop:a', 'stop:b']);
});

test('a stop and a route with the same id are separate searches', () => {
  expect(listRecentKeys([createStopResult('13'), { kind: 'route', id: '13' }])).toEqual(['route:13', 'stop:13']);
});

test('the eleventh search evicts the oldest', () => {
  const keys = listRecentKeys([...'abcdefghijk'].map(createStopResult));
  expect(keys).toHaveLength(10);
  expect(keys).not.toContain('stop:a');
});

test.each([
  ['signing in keeps', { uid: 'rider' }, 1],
  ['signing out clears', null, 0],
])('%s the recent searches', (_name, user, expectedCount) => {
  const state = [addRecentSearch(createStopResult('a')), changeUser(user)].reduce(mapSlice.reducer, undefined);
  expect(state.recentSearches).toHaveLength(expectedCount);
});
