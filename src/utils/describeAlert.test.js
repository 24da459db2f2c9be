import { getAlertPeriod, hasAlertEnded } from './describeAlert';

const NOW_MS = Date.parse('2026-03-10T08:00:00Z');
const PERIOD = { startsAt: '2026-03-09T06:00:00.000Z', endsAt: '2026-06-01T18:00:00.000Z' };

test('an alert ends exactly at endsAt', () => {
  const endMs = Date.parse(PERIOD.endsAt);
  expect([endMs - 1, endMs].map((nowMs) => hasAlertEnded(PERIOD, nowMs))).toEqual([false, true]);
});

test('a stated period is shown as it is', () => {
  expect(getAlertPeriod(PERIOD, NOW_MS)).toEqual(PERIOD);
});

test('a start that the feed did not state is open', () => {
  expect(getAlertPeriod({ ...PERIOD, hasOpenStart: true }, NOW_MS).startsAt).toBeNull();
});

test('an end more than a year away is open', () => {
  expect(getAlertPeriod({ ...PERIOD, endsAt: '3000-01-01T00:00:00.000Z' }, NOW_MS).endsAt).toBeNull();
});
