import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { getServedEntry, planPointerChange } from './pointer.js';

const NOW_MS = 100;
const EXPIRED = { version: 'expired', startsAtMs: 0, endsAtMs: 100, overnightMs: 0 };
const RUNNING = { version: 'running', startsAtMs: 100, endsAtMs: 200, overnightMs: 0 };
const FUTURE = { version: 'future', startsAtMs: 101, endsAtMs: 300, overnightMs: 0 };
const OVERNIGHT = { ...RUNNING, overnightMs: 3 };

const cases = [
  ['a running feed replaces a running one', RUNNING, { ...RUNNING, version: 'revised' }, 'activated'],
  ['the same version changes nothing', RUNNING, RUNNING, 'unchanged'],
  ['a future feed does not replace a running one', RUNNING, FUTURE, 'deferred'],
  [
    'a feed that has just begun does not replace overnight trips',
    OVERNIGHT,
    { ...RUNNING, version: 'revised' },
    'deferred',
  ],
  ['a future feed replaces an expired one', EXPIRED, FUTURE, 'activated'],
  ['a future feed replaces a future one', FUTURE, { ...FUTURE, version: 'revised' }, 'activated'],
  ['an expired feed does not replace a running one', RUNNING, EXPIRED, 'expired'],
  ['an expired feed does not replace an expired one', EXPIRED, { ...EXPIRED, version: 'revised' }, 'expired'],
  ['an expired feed is stored when there is no timetable', null, EXPIRED, 'activated'],
];
for (const [title, activeEntry, entry, expectedOutcome] of cases) {
  test(title, () => assert.equal(planPointerChange(activeEntry, entry, NOW_MS).outcome, expectedOutcome));
}

const CHANGEOVER_POINTER = { current: OVERNIGHT, upcoming: FUTURE, changeover: { version: 'joined' } };

const listServedVersions = (pointer, timesMs) => timesMs.map((timeMs) => getServedEntry(pointer, timeMs).version);

test('the joined timetable is served from a day before the upcoming feed begins', () => {
  const timesMs = [100 - MS_PER_DAY, 101 - MS_PER_DAY];
  assert.deepEqual(listServedVersions(CHANGEOVER_POINTER, timesMs), ['running', 'joined']);
});

test('an upcoming feed takes over when the overnight trips of the current one end', () => {
  assert.deepEqual(listServedVersions(CHANGEOVER_POINTER, [103, 104]), ['joined', 'future']);
});

test('a pointer without a joined timetable serves the current feed until then', () => {
  assert.deepEqual(listServedVersions({ current: OVERNIGHT, upcoming: FUTURE }, [103, 104]), ['running', 'future']);
});
