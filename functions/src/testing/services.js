/** A clock that moves only on request. `setTime` leaves the uptime unchanged, as setting a system clock does. */
export function createManualClock(initialTimeMs) {
  let timeMs = initialTimeMs;
  let uptimeMs = 0;
  return {
    getTimeMs: () => timeMs,
    getUptimeMs: () => uptimeMs,
    setTime(nextTimeMs) {
      timeMs = nextTimeMs;
    },
    advanceSeconds(seconds) {
      timeMs += seconds * 1000;
      uptimeMs += seconds * 1000;
    },
  };
}

/** A logger that appends `{ severity, message, ...fields }` to its `entries`. */
export function createRecordingLogger() {
  const entries = [];
  const createWriter = (severity) => (message, fields) => entries.push({ severity, message, ...fields });
  return { entries, info: createWriter('info'), warn: createWriter('warn'), error: createWriter('error') };
}
