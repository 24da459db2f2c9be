import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createManualClock } from '../testing/services.js';
import { createRefresher } from './refresher.js';

/** A refresher with an interval of 5 s, whose refreshes stay in flight until `completeRefresh()`. */
function createFixture(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const clock = createManualClock(0);
  const resolvers = [];
  const refresh = () => new Promise((resolve) => resolvers.push(resolve));
  const { refreshIfDue } = createRefresher({ refresh, intervalMs: 5000, clock });
  return {
    clock,
    getRefreshCount: () => resolvers.length,
    /** Makes a request and resolves to whether it has to wait. */
    isRequestBlocked: () => Promise.race([Promise.resolve(refreshIfDue()).then(() => false), flushPromises(true)]),
    async completeRefresh({ durationMs = 0 } = {}) {
      refreshIfDue();
      t.mock.timers.tick(durationMs);
      await flushPromises();
      resolvers.at(-1)();
      await flushPromises();
    },
  };
}

test('requests within the interval cause one refresh', async (t) => {
  const { clock, completeRefresh, getRefreshCount, isRequestBlocked } = createFixture(t);
  await completeRefresh();
  clock.advanceSeconds(4.999);
  await isRequestBlocked();
  assert.equal(getRefreshCount(), 1);
});

test('a refresh in flight is shared beyond the interval', async (t) => {
  const { clock, getRefreshCount, isRequestBlocked } = createFixture(t);
  await isRequestBlocked();
  clock.advanceSeconds(10);
  await isRequestBlocked();
  assert.equal(getRefreshCount(), 1);
});

test('a refresh that stalled over an idle period is replaced', async (t) => {
  const { clock, getRefreshCount, isRequestBlocked } = createFixture(t);
  await isRequestBlocked();
  clock.advanceSeconds(16);
  await isRequestBlocked();
  assert.equal(getRefreshCount(), 2);
});

test('a busy instance refreshes in the background', async (t) => {
  const { clock, completeRefresh, getRefreshCount, isRequestBlocked } = createFixture(t);
  await completeRefresh();
  clock.advanceSeconds(5);
  assert.deepEqual([await isRequestBlocked(), getRefreshCount()], [false, 2]);
});

test('an idle instance waits for new data', async (t) => {
  const { clock, completeRefresh, isRequestBlocked } = createFixture(t);
  await completeRefresh();
  clock.advanceSeconds(30);
  assert.equal(await isRequestBlocked(), true);
});

test('the wait for a source that hangs ends after one second', async (t) => {
  const { isRequestBlocked } = createFixture(t);
  await isRequestBlocked();
  t.mock.timers.tick(1000);
  assert.equal(await isRequestBlocked(), false);
});

test('a source that hung is not waited for within a minute', async (t) => {
  const { clock, completeRefresh, isRequestBlocked } = createFixture(t);
  await completeRefresh({ durationMs: 5000 });
  clock.advanceSeconds(30);
  assert.equal(await isRequestBlocked(), false);
});

test('after a minute, only one request waits for a source that hung', async (t) => {
  const { clock, completeRefresh, isRequestBlocked } = createFixture(t);
  await completeRefresh({ durationMs: 5000 });
  clock.advanceSeconds(60);
  assert.deepEqual([await isRequestBlocked(), await isRequestBlocked()], [true, false]);
});

test('a source that has recovered is waited for again', async (t) => {
  const { clock, completeRefresh, isRequestBlocked } = createFixture(t);
  await completeRefresh({ durationMs: 5000 });
  clock.advanceSeconds(30);
  await completeRefresh();
  clock.advanceSeconds(30);
  assert.equal(await isRequestBlocked(), true);
});
