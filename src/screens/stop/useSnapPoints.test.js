import { getMiddleSnapHeight } from './useSnapPoints';

const HEIGHTS = { header: 68, facts: 0, notices: 0, controls: 88, timeRows: 240, routeRows: 336 };
const BOARD_HEIGHT = 18 + 68 + 88 + 240;
const TALL_MAP = { mapHeight: 1000, grouping: 'time', showsBuses: false };
const SHORT_MAP = { ...TALL_MAP, mapHeight: 600 };

test('the middle snap point is 55% where four departures fit', () => {
  expect(getMiddleSnapHeight(HEIGHTS, TALL_MAP)).toBe(550);
});

test('on a short map it rises until four departures fit', () => {
  expect(getMiddleSnapHeight(HEIGHTS, SHORT_MAP)).toBe(BOARD_HEIGHT);
});

test('by route, it fits the taller rows', () => {
  expect(getMiddleSnapHeight(HEIGHTS, { ...SHORT_MAP, grouping: 'route' })).toBe(BOARD_HEIGHT + 96);
});

test('a notice raises it by exactly its own height', () => {
  expect(getMiddleSnapHeight({ ...HEIGHTS, notices: 46 }, TALL_MAP)).toBe(550 + 46);
});

test('it stays beneath the highest snap point', () => {
  expect(getMiddleSnapHeight({ ...HEIGHTS, timeRows: 900 }, TALL_MAP)).toBe(850);
});

test('it leaves room for the map while buses are shown', () => {
  expect(getMiddleSnapHeight(HEIGHTS, { ...SHORT_MAP, showsBuses: true })).toBe(372);
});
