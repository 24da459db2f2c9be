export const DEPARTURE_POLL_INTERVAL_MS = 30_000;
export const VEHICLE_POLL_INTERVAL_MS = 15_000;
/** How often countdowns and expiries are evaluated between polls. */
export const COUNTDOWN_TICK_MS = 5000;
