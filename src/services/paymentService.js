/**
 * The device half of payments. An entry hands an implementation to `createApp` as `paymentService`; without one, the
 * app says that bank cards are unavailable. The server half, which charges, is in functions/src/payments.
 *
 * @typedef {object} PaymentService
 * @property {() => Promise<string | null>} addMethod Presents the service's own payment sheet. Resolves to an opaque
 *   token that the server half can resolve, or to null when the rider dismisses the sheet. The card's number never
 *   reaches the app.
 */

/** Bank cards need both halves: `paymentService` on the device, and the server's, which `catalogue` reports. */
export function canUseBankCards(paymentService, catalogue) {
  return Boolean(paymentService) && catalogue.isPaymentConfigured;
}
