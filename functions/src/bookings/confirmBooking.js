// Confirming is a transaction that reserves, a charge outside any transaction, and a transaction that settles. Only the
// request that created the booking charges. If it crashes, the sweep fails the booking and reverses the charge.
import { RequestError } from '@waslet/core/api/RequestError.js';
import { isQuoteExpired } from '@waslet/core/bookings/rules.js';
import { isTravelCard, listUsableSources } from '@waslet/core/cards/wallet.js';
import { requireActiveUser } from '../account/authenticate.js';
import { getWalletReference, parseWallet, requireUsableSource } from '../cards/walletStore.js';
import { chargeBooking } from '../payments/chargeBooking.js';
import { GATEWAYS } from '../payments/gateways.js';
import { PENDING_REFUND } from '../payments/reversals.js';
import { takeSeats } from './seats.js';
import { transitionBooking } from './transitionBooking.js';

/** The sweep deletes expired quotes, so an unknown quote, and another user's, get the same refusal. */
function requireOpenQuote(quote, userId, nowMs) {
  if (quote?.userId !== userId || isQuoteExpired(quote, nowMs)) {
    throw new RequestError(410, 'quote_expired', 'The quote has expired or does not exist.');
  }
  return quote;
}

function requireAcceptedSource(wallet, sourceId, service, nowMs) {
  const source = requireUsableSource(wallet, sourceId, nowMs);
  if (!listUsableSources(wallet, service, nowMs).includes(source)) {
    throw new RequestError(409, 'source_not_accepted', `The source cannot pay for the ${service} service.`);
  }
  return source;
}

function describePayment(source) {
  const { id: paymentRef } = source;
  return isTravelCard(source)
    ? { paymentSource: 'travel_card', paymentRef, paymentLabel: { brand: source.type, last4: source.cardNumberLast4 } }
    : { paymentSource: 'card', paymentRef, paymentLabel: { brand: source.brand, last4: source.last4 } };
}

/** Resolves to `{ booking, source, isReplay }`. A replay finds the booking that an earlier request created. */
function reserveBooking(services, { userId, quoteId, sourceId }) {
  const { database, clock } = services;
  return database.runTransaction(async (transaction) => {
    await requireActiveUser(transaction, database, userId);
    const [bookingSnapshot, quoteSnapshot, walletSnapshot] = await transaction.getAll(
      database.collection('bookings').doc(quoteId),
      database.collection('quotes').doc(quoteId),
      getWalletReference(database, userId),
    );
    if (bookingSnapshot.get('userId') === userId) return { booking: bookingSnapshot.data(), isReplay: true };

    const nowMs = clock.getTimeMs();
    const { trip, seatCapacity } = requireOpenQuote(quoteSnapshot.data(), userId, nowMs);
    const source = requireAcceptedSource(parseWallet(walletSnapshot), sourceId, trip.service, nowMs);
    const booking = {
      ...trip,
      ...describePayment(source),
      id: quoteId,
      userId,
      status: 'pending_payment',
      failureReason: null,
      refund: null,
      createdAt: new Date(nowMs).toISOString(),
    };
    GATEWAYS[booking.paymentSource].requireService(services);

    if (trip.service === 'on_demand') await takeSeats(transaction, database, trip, seatCapacity);
    transaction.delete(quoteSnapshot.ref);
    transaction.create(bookingSnapshot.ref, booking);
    return { booking, source, isReplay: false };
  });
}

/** `request` is `{ userId, quoteId, sourceId }`. Resolves to the booking, whose id is `quoteId`. */
export async function confirmBooking(services, request) {
  const { booking, source, isReplay } = await reserveBooking(services, request);
  if (isReplay) return booking;

  const { failureReason, isReversalOwed } = await chargeBooking(services, booking, source);
  const changes =
    failureReason === null
      ? { status: 'confirmed' }
      : { status: 'failed', failureReason, refund: isReversalOwed ? PENDING_REFUND : null };
  return transitionBooking(services, booking.id, 'pending_payment', changes);
}
