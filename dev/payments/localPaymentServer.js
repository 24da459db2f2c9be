// The server half of the local PaymentService. Its ledger, `devPaymentLedger/{bookingId}`, is in Firestore, so all
// workers share it and it outlives a crash of a function, as a processor's would.
import { parseLocalToken } from './localToken.js';

const DECLINED_LAST4 = '0002';
const EMPTY_ENTRY = { chargedCents: 0, returnedCents: 0, isReversed: false };

/** @returns {import('../../functions/src/payments/paymentService.js').PaymentService} */
export function createLocalPaymentService({ database }) {
  /** Stores, and resolves to, the result of `changeEntry(entry)`. */
  function updateLedger(bookingId, changeEntry) {
    const reference = database.collection('devPaymentLedger').doc(bookingId);
    return database.runTransaction(async (transaction) => {
      const entry = changeEntry((await transaction.get(reference)).data() ?? EMPTY_ENTRY);
      transaction.set(reference, entry);
      return entry;
    });
  }

  return {
    async resolveMethod(token) {
      const card = parseLocalToken(token);
      return card && { ...card, processorMethodId: token };
    },

    async charge(bookingId, { processorMethodId, amountCents }) {
      if (parseLocalToken(processorMethodId).last4 === DECLINED_LAST4) return 'declined';
      const { isReversed } = await updateLedger(bookingId, (entry) =>
        entry.isReversed || entry.chargedCents > 0 ? entry : { ...entry, chargedCents: amountCents },
      );
      return isReversed ? 'declined' : 'ok';
    },

    async reverse(bookingId) {
      const reverseEntry = ({ chargedCents }) => ({ chargedCents, returnedCents: chargedCents, isReversed: true });
      return { amountCents: (await updateLedger(bookingId, reverseEntry)).returnedCents };
    },
  };
}
