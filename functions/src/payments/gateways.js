// One interface over the two services that move money, keyed by a booking's `paymentSource`.
import { requireCardService } from '../cards/callCardService.js';
import { clearCardCache } from '../cards/cardCache.js';
import { callPaymentService, requirePaymentService } from './paymentService.js';

const BANK_CARD_GATEWAY = {
  requireService: requirePaymentService,
  sendCharge(services, { id, priceCents, currency }, { processorMethodId }) {
    const source = { processorMethodId, amountCents: priceCents, currency };
    return callPaymentService(services, (paymentService) => paymentService.charge(id, source));
  },
  sendReversal(services, { id }) {
    return callPaymentService(services, (paymentService) => paymentService.reverse(id));
  },
};

/** The cache is cleared after a failure too, because a request that timed out may have changed the balance. */
async function changeBalance(services, travelCardId, sendRequest) {
  try {
    return await sendRequest(requireCardService(services));
  } finally {
    await clearCardCache(services, travelCardId);
  }
}

const TRAVEL_CARD_GATEWAY = {
  requireService: requireCardService,
  async sendCharge(services, { id, priceCents, paymentRef }, { externalCardId }) {
    const debit = { cardId: externalCardId, amountCents: priceCents };
    const { outcome } = await changeBalance(services, paymentRef, (cardService) => cardService.debitCard(id, debit));
    return outcome;
  },
  sendReversal(services, { id, paymentRef }) {
    return changeBalance(services, paymentRef, (cardService) => cardService.reverseDebit(id));
  },
};

export const GATEWAYS = { card: BANK_CARD_GATEWAY, travel_card: TRAVEL_CARD_GATEWAY };
