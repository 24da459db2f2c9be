// The travel cards of the local operator. Every operation is synchronous, which makes a debit atomic.
import { randomInt, randomUUID } from 'node:crypto';
import { generateHistory } from './generateHistory.js';

const DEBIT_DESCRIPTION = { en: 'On-demand booking', mt: 'Prenotazzjoni fuq talba' };
const REVERSAL_DESCRIPTION = { en: 'Booking refund', mt: 'Rifużjoni ta’ prenotazzjoni' };

export function createCardLedger(clock) {
  const cardById = new Map();
  const debitByBookingId = new Map();
  const reversedBookingIds = new Set();

  function postTransaction(card, amountCents, description) {
    const occurredAt = new Date(clock.getTimeMs()).toISOString();
    card.balanceCents += amountCents;
    card.transactions.push({ id: randomUUID(), occurredAt, amountCents, description });
  }

  return {
    /** Returns the card. Its `transactions` are oldest first. */
    issueCard({
      cardNumber = String(randomInt(2e9, 1e10)),
      birthDate = '1992-04-23',
      type = 'personalised',
      balanceCents = 2500,
      transactionCount = 45,
      hasOffers = true,
    }) {
      const transactions = generateHistory({ balanceCents, transactionCount, nowMs: clock.getTimeMs() });
      const card = { id: randomUUID(), cardNumber, birthDate, type, balanceCents, transactions, hasOffers };
      cardById.set(card.id, card);
      return card;
    },

    getCard: (cardId) => cardById.get(cardId),

    findCard({ cardNumber, birthDate }) {
      return [...cardById.values()].find((card) => card.cardNumber === cardNumber && card.birthDate === birthDate);
    },

    /** Returns 'ok', 'insufficient_balance' or 'declined'. */
    debitCard(bookingId, { cardId, amountCents }) {
      const card = cardById.get(cardId);
      if (!card || reversedBookingIds.has(bookingId)) return 'declined';
      if (debitByBookingId.has(bookingId)) return 'ok';
      if (card.balanceCents < amountCents) return 'insufficient_balance';
      debitByBookingId.set(bookingId, { card, amountCents });
      postTransaction(card, -amountCents, DEBIT_DESCRIPTION);
      return 'ok';
    },

    /** Returns the amount that had been debited, in cents. */
    reverseDebit(bookingId) {
      const debit = debitByBookingId.get(bookingId);
      if (debit && !reversedBookingIds.has(bookingId)) {
        postTransaction(debit.card, debit.amountCents, REVERSAL_DESCRIPTION);
      }
      reversedBookingIds.add(bookingId);
      return debit?.amountCents ?? 0;
    },
  };
}
