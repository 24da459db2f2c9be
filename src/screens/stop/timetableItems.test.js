import { formatIsoDate, parseIsoDate } from '@waslet/core/time/serviceDay.js';
import { createDeparture, createRoute, NOW_MS } from '../../testing/departureFixtures';
import { listSelectableDays, listTimetableItems, omitPastHours } from './timetableItems';

const TIME_ZONE = {
  transitionsMs: [Date.parse('2026-03-29T01:00Z'), Date.parse('2026-10-25T01:00Z')],
  offsetsSeconds: [3600, 7200, 3600],
};

function listItems(date, times) {
  const departures = times.map((scheduledAt) => createDeparture({ scheduledAt }));
  return listTimetableItems({ date, departures, routes: [createRoute('13')] }, { timeZone: TIME_ZONE, nowMs: NOW_MS });
}

function listHourItems(date, times) {
  return listItems(date, times).filter(({ kind }) => kind === 'hour');
}

test('departures are grouped by the hour in the network time zone', () => {
  const items = listHourItems('2026-03-10', ['2026-03-10T05:00Z', '2026-03-10T05:59:30Z', '2026-03-10T07:10Z']);
  expect(items.map(({ hour, departures }) => [hour, departures.length])).toEqual([
    [6, 2],
    [8, 1],
  ]);
});

test('an hour after midnight is marked as the next day', () => {
  const items = listHourItems('2026-03-10', ['2026-03-10T22:30Z', '2026-03-10T23:30Z']);
  expect(items.map(({ isNextDay }) => isNextDay)).toEqual([false, true]);
});

test.each([
  ['2026-03-10T22:30Z', false],
  ['2026-03-11T04:00Z', true],
])('a service whose last departure is at %s has endsNextDay %s', (lastScheduledAt, expected) => {
  const [serviceItem] = listItems('2026-03-10', ['2026-03-10T04:30Z', lastScheduledAt]);
  expect(serviceItem.endsNextDay).toBe(expected);
});

test('the hour that repeats when the clocks go back has two rows', () => {
  const items = listHourItems('2026-10-24', ['2026-10-25T00:30Z', '2026-10-25T01:10Z']);
  expect(items.map(({ hour }) => hour)).toEqual([2, 2]);
});

test('the next departure is the first one after now', () => {
  const [item] = listHourItems('2026-03-10', ['2026-03-10T08:50Z', '2026-03-10T09:10Z', '2026-03-10T09:30Z']);
  expect(item.nextDeparture.scheduledAt).toBe('2026-03-10T09:10Z');
});

test.each([
  ['the current hour and later ones', ['2026-03-10T08:50Z', '2026-03-10T09:00Z', '2026-03-10T10:30Z'], [10, 11]],
  ['the last hour of a service that has finished', ['2026-03-10T06:00Z', '2026-03-10T07:00Z'], [8]],
])('omitPastHours keeps %s', (_name, times, expectedHours) => {
  expect(omitPastHours(listHourItems('2026-03-10', times), NOW_MS).map(({ hour }) => hour)).toEqual(expectedHours);
});

test("last night's remaining departures precede today's", () => {
  const answer = {
    date: '2026-03-10',
    departures: [createDeparture({ scheduledAt: '2026-03-10T04:30Z' })],
    overnightDepartures: [createDeparture({ scheduledAt: '2026-03-09T23:11Z' })],
    routes: [createRoute('13')],
  };
  const [, firstHour] = listTimetableItems(answer, { timeZone: TIME_ZONE, nowMs: Date.parse('2026-03-09T23:05Z') });
  expect(firstHour).toMatchObject({ hour: 0, isNextDay: false, nextDeparture: answer.overnightDepartures[0] });
});

test('a future day has no next departure', () => {
  expect(listHourItems('2026-03-11', ['2026-03-11T09:10Z'])[0].nextDeparture).toBeNull();
});

test.each([
  ['2026-03-12', 3],
  ['2026-01-01', 1],
  ['2099-12-31', 366],
])('a timetable valid until %s offers %i days', (validUntil, expectedCount) => {
  const today = parseIsoDate('2026-03-10');
  expect(listSelectableDays(today, validUntil, today)).toHaveLength(expectedCount);
});

test.each([
  ['2026-03-08', ['2026-03-08', '2026-03-10', '2026-03-11']],
  ['2026-04-01', ['2026-03-10', '2026-03-11', '2026-04-01']],
])('a selected date of %s, outside the usual days, is listed in order', (selectedDate, expectedDates) => {
  const days = listSelectableDays(parseIsoDate('2026-03-10'), '2026-03-11', parseIsoDate(selectedDate));
  expect(days.map(formatIsoDate)).toEqual(expectedDates);
});
