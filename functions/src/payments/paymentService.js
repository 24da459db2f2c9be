/**
 * The server half of PaymentService, handed to `createFunctions` by `createPaymentService`.
 *
 * @typedef {object} PaymentService
 * @property {(token: string) => Promise<?{ processorMethodId, brand, last4, expMonth, expYear }>} resolveMethod
 *   Resolves the token that `addMethod()` gave on the device, or resolves to null for an invalid one.
 * @property {(bookingId: string, source: { processorMethodId, amountCents, currency }) => Promise<string>} charge
 *   Resolves to 'ok', 'declined' or 'unavailable'. `bookingId` is the idempotency key: a repeat takes nothing more.
 * @property {(bookingId: string) => Promise<{ amountCents: number }>} reverse
 *   Returns whatever was taken under `bookingId`, which may be nothing, and makes any later charge under it decline.
 *   A repeat returns nothing more and resolves to the same amount.
 */
import { RequestError } from '@waslet/core/api/RequestError.js';
import pTimeout from 'p-timeout';

const TIMEOUT_MS = 8000;

export function requirePaymentService({ paymentService }) {
  if (!paymentService) throw new RequestError(503, 'payment_not_configured', 'No payment service is configured.');
  return paymentService;
}

/** Resolves to the result of `sendRequest(paymentService)`, or rejects after TIMEOUT_MS. */
export async function callPaymentService(services, sendRequest) {
  return pTimeout(sendRequest(requirePaymentService(services)), { milliseconds: TIMEOUT_MS });
}

export async function resolveToken(services, token) {
  requirePaymentService(services);
  const method = await callPaymentService(services, (service) => service.resolveMethod(token)).catch((error) => {
    services.logger.warn('Resolving a payment method failed.', { cause: error.code ?? error.name });
    throw new RequestError(503, 'payment_unavailable', 'The payment service is unreachable.');
  });
  if (!method) throw new RequestError(400, 'token_invalid', 'The payment service does not know the token.');
  const { processorMethodId, brand, last4, expMonth, expYear } = method;
  return { processorMethodId, brand, last4, expMonth, expYear };
}
