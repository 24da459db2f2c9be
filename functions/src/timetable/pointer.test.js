import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planPointerChange } from './pointer.js';

const NOW_MS = 100;
const EXPIRED = { version: 'expired', startsAtMs: 0, endsAtMs: 100 };
const RUNNING = { version: 'running', startsAtMs: 100, endsAtMs: 200 };
const FUTURE = { version: 'future', startsAtMs: 101, endsAtMs: 300 };

const cases = [
  ['a running feed replaces a running one', RUNNING, { ...RUNNING, version: 'revised' }, 'activated'],
  ['the same version changes nothing', RUNNING, RUNNING, 'unchanged'],
  ['a future feed does not replace a running one', RUNNING, FUTURE, 'deferred'],
  ['a future feed replaces an expired one', EXPIRED, FUTURE, 'activated'],
  ['a future feed replaces a future one', FUTURE, { ...FUTURE, version: 'revised' }, 'activated'],
  ['an expired feed does not replace a running one', RUNNING, EXPIRED, 'expired'],
  ['an expired feed does not replace an expired one', EXPIRED, { ...EXPIRED, version: 'revised' }, 'expired'],
  ['an expired feed is stored when there is no timetable', null, EXPIRED, 'activated'],
];
for (const [title, activeEntry, entry, expectedOutcome] of cases) {
  test(title, () => assert.equal(planPointerChange(activeEntry, entry, NOW_MS).outcome, expectedOutcome));
}
