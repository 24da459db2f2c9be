const MAX_WAIT_MS = 1000;
// Data is refreshed in the background until it is this many intervals old. Older data is worth a short wait.
const BACKGROUND_INTERVAL_COUNT = 3;
const SLOW_SOURCE_MEMORY_MS = 10 * 60_000;

/** Resolves to whether `promise` fulfils within `timeoutMs`. */
export async function waitWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs, false);
  });
  try {
    return await Promise.race([promise.then(() => true), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Schedules `refresh`, an async function that never rejects, from incoming requests: at most once per `intervalMs` and
 * never concurrently. Every request awaits `refreshIfDue()`. `isRefreshImminent()` is true while a refresh is in
 * flight and has not yet exceeded MAX_WAIT_MS.
 *
 * A busy instance never waits. An idle one waits for new data for at most MAX_WAIT_MS, and not at all when the previous
 * refresh exceeded that, so a source that hangs delays requests only once.
 */
export function createRefresher({ refresh, intervalMs, clock }) {
  let startedAtMs = -Infinity;
  let isInFlight = false;
  let isSourceSlow = false;
  let pendingWait = null;

  async function runRefresh() {
    isInFlight = true;
    const completion = refresh().finally(() => {
      isInFlight = false;
    });
    isSourceSlow = !(await waitWithTimeout(completion, MAX_WAIT_MS));
  }

  function refreshIfDue() {
    const uptimeMs = clock.getUptimeMs();
    const ageMs = uptimeMs - startedAtMs;
    if (!isInFlight && ageMs >= intervalMs) {
      const waitThresholdMs = isSourceSlow ? SLOW_SOURCE_MEMORY_MS : intervalMs * BACKGROUND_INTERVAL_COUNT;
      startedAtMs = uptimeMs;
      const boundedCompletion = runRefresh();
      pendingWait = ageMs > waitThresholdMs ? boundedCompletion : null;
    }
    return pendingWait;
  }

  return { refreshIfDue, isRefreshImminent: () => isInFlight && clock.getUptimeMs() - startedAtMs < MAX_WAIT_MS };
}
