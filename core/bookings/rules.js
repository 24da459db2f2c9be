// The time limits of bookings. A time exactly on a limit passes. `travelAt` and `expiresAt` are ISO strings.
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const SERVICE_RULES = {
  on_demand: { minLeadMs: 30 * MINUTE_MS, maxLeadMs: 7 * DAY_MS, cancelLeadMs: HOUR_MS, maxSeats: 4 },
  shuttle: { minLeadMs: 12 * HOUR_MS, maxLeadMs: 365 * DAY_MS, cancelLeadMs: DAY_MS, maxSeats: 8 },
};

export const TERMINAL_IDS = ['airport', 'cruise'];
export const MAX_LUGGAGE = 10;
export const MAX_REFERENCE_LENGTH = 40;
export const QUOTE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_PENDING_MS = 2 * MINUTE_MS;
export const COMPLETION_DELAY_MS = 3 * HOUR_MS;

export const STATUSES_BY_LIST = {
  upcoming: ['pending_payment', 'confirmed'],
  past: ['cancelled', 'completed', 'failed'],
};

/** Returns an error code, or null when `service` can be booked for `travelAt`. */
export function findTravelTimeError({ service, travelAt }, nowMs) {
  const { minLeadMs, maxLeadMs } = SERVICE_RULES[service];
  const leadMs = Date.parse(travelAt) - nowMs;
  if (leadMs < minLeadMs) return 'travel_too_soon';
  if (leadMs > maxLeadMs) return 'travel_too_far';
  return null;
}

export function getCancelDeadlineMs({ service, travelAt }) {
  return Date.parse(travelAt) - SERVICE_RULES[service].cancelLeadMs;
}

export function isCancellable(booking, nowMs) {
  return booking.status === 'confirmed' && nowMs <= getCancelDeadlineMs(booking);
}

export function isQuoteExpired({ expiresAt }, nowMs) {
  return nowMs > Date.parse(expiresAt);
}
