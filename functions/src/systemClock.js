export const SYSTEM_CLOCK = {
  getTimeMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  getAuthTimeMs: () => Date.now(),
};
