import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createDevClock } from './clock.js';

const SYSTEM_TIME_MS = Date.parse('2027-01-13T12:00:00Z');
const CAPTURE_TIME_MS = Date.parse('2023-11-08T01:06:00Z');

let statePath;
let clock;
let systemTimeMs;

beforeEach(() => {
  statePath = path.join(mkdtempSync(path.join(tmpdir(), 'waslet-clock-')), 'clock.json');
  clock = createDevClock(statePath);
  systemTimeMs = SYSTEM_TIME_MS;
  mock.method(Date, 'now', () => systemTimeMs);
});

afterEach(() => {
  mock.restoreAll();
  rmSync(path.dirname(statePath), { recursive: true });
});

test('a clock with no state file reads the system time', () => {
  assert.equal(clock.getTimeMs(), SYSTEM_TIME_MS);
});

test('a held clock does not advance', () => {
  clock.holdAt(CAPTURE_TIME_MS);
  systemTimeMs += 5000;
  assert.equal(clock.getTimeMs(), CAPTURE_TIME_MS);
});

test('a clock that runs from an instant advances with the system time', () => {
  clock.runFrom(CAPTURE_TIME_MS);
  systemTimeMs += 5000;
  assert.equal(clock.getTimeMs(), CAPTURE_TIME_MS + 5000);
});

test('reset returns to the system time', () => {
  clock.holdAt(CAPTURE_TIME_MS);
  clock.reset();
  assert.equal(clock.getTimeMs(), SYSTEM_TIME_MS);
});

test('clocks with the same state path share their time', () => {
  const otherClock = createDevClock(statePath);
  clock.holdAt(CAPTURE_TIME_MS);
  assert.equal(otherClock.getTimeMs(), CAPTURE_TIME_MS);
});
