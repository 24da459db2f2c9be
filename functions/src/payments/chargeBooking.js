import { GATEWAYS } from './gateways.js';

const DEFINITE_OUTCOMES = ['ok', 'declined', 'insufficient_balance'];

/** Resolves to one of DEFINITE_OUTCOMES, or to null when it is unknown whether money was taken. */
async function attemptCharge(services, booking, source) {
  try {
    const outcome = await GATEWAYS[booking.paymentSource].sendCharge(services, booking, source);
    return DEFINITE_OUTCOMES.includes(outcome) ? outcome : null;
  } catch (error) {
    services.logger.warn('A charge failed.', { bookingId: booking.id, cause: error.message });
    return null;
  }
}

/**
 * Charges `source` with the booking's id as the idempotency key, and retries once if the outcome is unknown.
 * Resolves to `{ failureReason, isReversalOwed }`, where `failureReason` is null when the booking is paid.
 */
export async function chargeBooking(services, booking, source) {
  const firstOutcome = await attemptCharge(services, booking, source);
  const outcome = firstOutcome ?? (await attemptCharge(services, booking, source));
  if (outcome === 'ok') return { failureReason: null, isReversalOwed: false };
  // An unanswered first attempt can still arrive after a refused retry, so it is reversed in either case.
  return { failureReason: outcome ?? 'payment_unavailable', isReversalOwed: firstOutcome === null };
}
