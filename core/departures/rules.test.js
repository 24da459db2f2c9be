import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMinutesUntil, getPunctuality, isDepartureExpired } from './rules.js';

const SCHEDULED_MS = Date.parse('2026-03-10T09:00Z');

function createDeparture(delaySeconds) {
  const expectedAt = delaySeconds === null ? null : new Date(SCHEDULED_MS + delaySeconds * 1000).toISOString();
  return { scheduledAt: new Date(SCHEDULED_MS).toISOString(), expectedAt };
}

test('rounds the minutes to a scheduled departure up', () => {
  const minutes = [61, 60, 1, 0].map((seconds) =>
    getMinutesUntil(createDeparture(null), SCHEDULED_MS - seconds * 1000),
  );
  assert.deepEqual(minutes, [2, 1, 1, 0]);
});

test('counts the minutes to the live time when there is one', () => {
  assert.equal(getMinutesUntil(createDeparture(300), SCHEDULED_MS - 60_000), 6);
});

test('expires a row one minute after its live time', () => {
  const isExpiredAfter = (ms) => isDepartureExpired(createDeparture(120), SCHEDULED_MS + ms);
  assert.deepEqual([180_000, 180_001].map(isExpiredAfter), [false, true]);
});

test('treats a deviation of up to one minute as on time', () => {
  const kinds = [-61, -60, 0, 60, 61].map((delay) => getPunctuality(createDeparture(delay)).kind);
  assert.deepEqual(kinds, ['early', 'onTime', 'onTime', 'onTime', 'late']);
});

test('gives the size of a deviation in positive minutes', () => {
  assert.deepEqual(getPunctuality(createDeparture(-170)), { kind: 'early', minutes: 3 });
});

test('never calls a scheduled departure on time', () => {
  assert.equal(getPunctuality(createDeparture(null)).kind, 'scheduled');
});
