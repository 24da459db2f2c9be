import { resolveSnapHeights } from './useSnapHeights';

const LAYOUT = { mapHeight: 800, safeTop: 50, topBarBottom: 0 };

test('reads values up to 1 as fractions, and stops under the status bar', () => {
  expect(resolveSnapHeights([66, 0.5, 1], LAYOUT)).toEqual([66, 400, 750]);
});

test('stops beneath a short top bar', () => {
  expect(resolveSnapHeights([0.9], { ...LAYOUT, topBarBottom: 120 })).toEqual([672]);
});

test('covers a tall top bar whole', () => {
  expect(resolveSnapHeights([0.9], { ...LAYOUT, topBarBottom: 300 })).toEqual([750]);
});
