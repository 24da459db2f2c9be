import { createI18n } from '../locales/i18n';
import { MALTA_TIME_ZONE } from '../testing/renderWithProviders';
import { createTimeFormat } from './timeFormat';

function createFormatAt(nowIso, language = 'en') {
  const clock = { getTimeMs: () => Date.parse(nowIso) };
  return createTimeFormat({ timeZone: MALTA_TIME_ZONE, language, clock, t: createI18n(language).t });
}

test('formatClock applies the offset in force at the formatted time', () => {
  const { formatClock } = createFormatAt('2026-03-28T12:00Z');
  expect([formatClock('2026-03-29T00:59Z'), formatClock('2026-03-29T01:00Z')]).toEqual(['01:59', '03:00']);
});

test("formatDay changes day at the network's midnight", () => {
  const { formatDay } = createFormatAt('2026-03-10T22:30Z');
  expect([formatDay('2026-03-10T22:59Z'), formatDay('2026-03-10T23:00Z')]).toEqual(['Today', 'Tomorrow']);
});

test('formatDay includes the year of a date in another year', () => {
  expect(createFormatAt('2026-03-10T12:00Z').formatDay('2025-12-24T12:00Z')).toBe('24 Dec 2025');
});

test('formatDay uses Maltese day and month names', () => {
  expect(createFormatAt('2026-03-10T12:00Z', 'mt').formatDay('2026-06-14T12:00Z')).toBe('Ħad 14 Ġun');
});
