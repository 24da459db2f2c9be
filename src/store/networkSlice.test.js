import { networkSlice, synchroniseClock } from './networkSlice';

const HOUR_MS = 3_600_000;

const getOffsetAfter = (sample) => networkSlice.reducer(undefined, synchroniseClock(sample)).clockOffsetMs;

test('a phone clock that is an hour behind is corrected', () => {
  expect(getOffsetAfter({ serverTimeMs: HOUR_MS + 100, sentAtMs: 0, receivedAtMs: 100 })).toBe(HOUR_MS);
});

test('a slow response does not move a correct clock', () => {
  expect(getOffsetAfter({ serverTimeMs: 50, sentAtMs: 0, receivedAtMs: 7000 })).toBe(0);
});
