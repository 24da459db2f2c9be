import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimeZone, isKnownTimeZone } from './buildTimeZone.js';
import { formatGtfsTime, parseGtfsTime } from './gtfsTime.js';
import { formatIsoDate, getLocalDay, getServiceDayStartMs, parseIsoDate } from './serviceDay.js';
import { findRepeatedTimeOccurrence, getEpochMs, getOffsetSeconds, getWallClock } from './zone.js';

const buildZoneFor2026 = (name) => buildTimeZone(name, Date.UTC(2026, 0), Date.UTC(2027, 0));
const malta = buildZoneFor2026('Europe/Malta');

test('finds the offset transitions of a zone to the second', () => {
  assert.deepEqual(malta.transitionsMs, [Date.parse('2026-03-29T01:00Z'), Date.parse('2026-10-25T01:00Z')]);
  assert.deepEqual(malta.offsetsSeconds, [3600, 7200, 3600]);
});

test('reads negative, fractional and zero offsets', () => {
  const getJanuaryOffset = (name) => getOffsetSeconds(buildZoneFor2026(name), Date.UTC(2026, 0, 15));
  assert.deepEqual(['America/St_Johns', 'Asia/Kathmandu', 'UTC'].map(getJanuaryOffset), [-12_600, 20_700, 0]);
});

test('recognises IANA zone names only', () => {
  assert.deepEqual(['Europe/Malta', 'Europe/Gozo', ''].map(isKnownTimeZone), [true, false, false]);
});

test('converts an instant to the wall clock of the zone', () => {
  const expected = { year: 2026, month: 7, day: 1, hour: 1, minute: 30, second: 5 };
  assert.deepEqual(getWallClock(malta, Date.parse('2026-06-30T23:30:05Z')), expected);
});

test('moves a wall-clock time inside the spring gap forward', () => {
  assert.equal(
    getEpochMs(malta, { year: 2026, month: 3, day: 29, hour: 2, minute: 30 }),
    Date.parse('2026-03-29T01:30Z'),
  );
});

test('resolves a repeated wall-clock time to its first occurrence', () => {
  assert.equal(
    getEpochMs(malta, { year: 2026, month: 10, day: 25, hour: 2, minute: 30 }),
    Date.parse('2026-10-25T00:30Z'),
  );
});

test('starts a service day twelve hours before noon when the offset changes', () => {
  assert.equal(getServiceDayStartMs(malta, parseIsoDate('2026-03-29')), Date.parse('2026-03-28T22:00Z'));
  assert.equal(getServiceDayStartMs(malta, parseIsoDate('2026-10-25')), Date.parse('2026-10-24T23:00Z'));
});

test('takes the local date from the zone and not from UTC', () => {
  assert.equal(formatIsoDate(getLocalDay(malta, Date.parse('2026-01-01T23:30Z'))), '2026-01-02');
});

test('refuses a date that does not exist', () => {
  assert.deepEqual(['2026-02-30', '2026-13-01', 'today'].map(parseIsoDate), [null, null, null]);
});

test('parses GTFS times with one-digit hours, hours past 24 and no seconds', () => {
  assert.deepEqual(['5:07:09', '27:33:00', '08:15'].map(parseGtfsTime), [18_429, 99_180, 29_700]);
});

test('refuses malformed GTFS times', () => {
  for (const text of ['8h15', '08:60:00', '-1:00:00', '08:1', '08:15:', '08:15.30', '08:15:300', '1000:00', '', null]) {
    assert.equal(parseGtfsTime(text), null, `text: ${text}`);
  }
});

test('formats a GTFS time past midnight', () => {
  assert.equal(formatGtfsTime(90_061), '25:01:01');
});

test('tells the two occurrences of the repeated hour apart', () => {
  const times = ['2026-10-24T23:59Z', '2026-10-25T00:00Z', '2026-10-25T01:00Z', '2026-10-25T02:00Z'];
  const occurrences = times.map((time) => findRepeatedTimeOccurrence(malta, Date.parse(time)));
  assert.deepEqual(occurrences, [null, 'first', 'second', null]);
});

test('finds no repeated time when the clocks go forward', () => {
  assert.equal(findRepeatedTimeOccurrence(malta, Date.parse('2026-03-29T01:00Z')), null);
});
