const DEFAULT_MAX_WAIT_MS = 1000;
// Data is refreshed in the background until it is this many intervals old. Older data is worth a short wait.
const BACKGROUND_INTERVAL_COUNT = 3;
const SLOW_SOURCE_PROBE_INTERVAL_MS = 60_000;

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
 * Schedules `refresh`, an async function that never rejects, from incoming requests, at most once per `intervalMs`.
 * Every request calls `refreshIfDue()`, which returns a promise to wait for, or null.
 *
 * On a busy instance no request waits. On an idle one, requests wait for new data for at most `maxWaitMs`. Once a refresh
 * has exceeded that, the source is slow and only one request a minute waits for it. That probe is needed because Cloud
 * Run throttles the CPU between requests, which makes a background refresh slow even when the source is not.
 */
export function createRefresher({ refresh, intervalMs, clock, maxWaitMs = DEFAULT_MAX_WAIT_MS }) {
  let latestAttempt = { startedAtMs: -Infinity, isInFlight: false, sharedWait: null };
  let waitedAtMs = -Infinity;
  let isSourceSlow = false;

  async function runAttempt(attempt) {
    const completion = refresh().finally(() => {
      attempt.isInFlight = false;
    });
    isSourceSlow = !(await waitWithTimeout(completion, maxWaitMs));
    attempt.sharedWait = null;
  }

  function refreshIfDue() {
    const uptimeMs = clock.getUptimeMs();
    const ageMs = uptimeMs - latestAttempt.startedAtMs;
    const isIdle = ageMs > intervalMs * BACKGROUND_INTERVAL_COUNT;
    // An attempt that is still in flight after an idle period has stalled, and is not shared.
    const isDue = latestAttempt.isInFlight ? isIdle : ageMs >= intervalMs;
    if (!isDue) return latestAttempt.sharedWait;

    const shouldWait = isSourceSlow ? uptimeMs - waitedAtMs >= SLOW_SOURCE_PROBE_INTERVAL_MS : isIdle;
    latestAttempt = { startedAtMs: uptimeMs, isInFlight: true, sharedWait: null };
    const boundedCompletion = runAttempt(latestAttempt);
    if (!shouldWait) return null;

    waitedAtMs = uptimeMs;
    if (!isSourceSlow) latestAttempt.sharedWait = boundedCompletion;
    return boundedCompletion;
  }

  /** Whether a refresh is in flight and has not yet exceeded `maxWaitMs`. */
  function isRefreshImminent() {
    return latestAttempt.isInFlight && clock.getUptimeMs() - latestAttempt.startedAtMs < maxWaitMs;
  }

  return { refreshIfDue, isRefreshImminent };
}
