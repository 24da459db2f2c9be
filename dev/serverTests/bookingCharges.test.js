// A booking is charged at most once, at its quoted price, and never for nothing.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { writeOperatorData } from '../../functions/src/bookings/operatorData.js';
import { createGate, dropRequest, dropResponse } from './testing/faults.js';
import {
  createMoneyFixture,
  DECLINED_CARD_NUMBER,
  getResultCode,
  OPERATOR_DATA,
  PAYMENT_SOURCES,
  SEAT_PRICE_CENTS,
} from './testing/moneyFixture.js';

for (const paymentSource of PAYMENT_SOURCES) {
  describe(`paying by ${paymentSource}`, { concurrency: 4 }, () => {
    test('one quote confirmed five times at once is charged once', async (t) => {
      const fixture = await createMoneyFixture(t);
      const payer = await fixture.createPayer(paymentSource);
      const charge = payer.interceptCharge();
      const quote = await payer.fetchQuote();
      const responses = await Promise.all(Array.from({ length: 5 }, () => payer.requestBooking(quote)));
      assert.deepEqual(responses.map(getResultCode), Array(5).fill('ok'));
      assert.equal(charge.callCount(), 1);
      assert.equal(await payer.readNetCents(), SEAT_PRICE_CENTS);
      assert.equal(await fixture.readTakenSeats(), 1);
    });

    test('a charge whose response is lost is retried and taken once', async (t) => {
      const payer = await (await createMoneyFixture(t)).createPayer(paymentSource);
      payer.interceptCharge((proceed, callIndex) => (callIndex === 0 ? dropResponse(proceed) : proceed()));
      assert.equal((await payer.createBooking()).status, 'confirmed');
      assert.equal(await payer.readNetCents(), SEAT_PRICE_CENTS);
    });

    test('a charge whose response is lost twice fails the booking and is reversed', async (t) => {
      const payer = await (await createMoneyFixture(t)).createPayer(paymentSource);
      const charge = payer.interceptCharge(dropResponse);
      const { status, failureReason, refund } = await payer.createBooking();
      assert.deepEqual([status, failureReason], ['failed', 'payment_unavailable']);
      assert.deepEqual(refund, { status: 'refunded', amountCents: SEAT_PRICE_CENTS });
      assert.equal(charge.callCount(), 2);
      assert.equal(await payer.readNetCents(), 0);
    });

    test('a charge that arrives after the sweep takes nothing', async (t) => {
      const { createPayer, clock, runSweep } = await createMoneyFixture(t);
      const payer = await createPayer(paymentSource);
      const gate = createGate();
      payer.interceptCharge((proceed) => gate.wait().then(proceed));
      const bookingPromise = payer.createBooking();
      await gate.arrival;
      clock.advanceSeconds(121);
      await runSweep();
      gate.open();
      assert.equal((await bookingPromise).status, 'failed');
      assert.equal(await payer.readNetCents(), 0);
    });

    test('a charge that answers after the sweep reversed it does not confirm the booking', async (t) => {
      const { createPayer, clock, runSweep } = await createMoneyFixture(t);
      const payer = await createPayer(paymentSource);
      const gate = createGate();
      payer.interceptCharge((proceed) => proceed().finally(gate.wait));
      const bookingPromise = payer.createBooking();
      await gate.arrival;
      clock.advanceSeconds(121);
      await runSweep();
      gate.open();
      assert.equal((await bookingPromise).status, 'failed');
      assert.equal(await payer.readNetCents(), 0);
    });

    test('two cancellations at once refund and release the seat once', async (t) => {
      const fixture = await createMoneyFixture(t);
      const payer = await fixture.createPayer(paymentSource);
      const booking = await payer.createBooking();
      const responses = await Promise.all([payer.requestCancel(booking), payer.requestCancel(booking)]);
      assert.deepEqual(responses.map(getResultCode), ['ok', 'ok']);
      assert.equal(await payer.readNetCents(), 0);
      assert.equal(await fixture.readTakenSeats(), 0);
    });

    test('a refund that fails stays pending until the sweep makes it', async (t) => {
      const { createPayer, runSweep } = await createMoneyFixture(t);
      const payer = await createPayer(paymentSource);
      const booking = await payer.createBooking();
      const reversal = payer.interceptReversal(dropRequest);
      assert.equal((await payer.requestCancel(booking)).body.booking.refund.status, 'pending');
      reversal.restore();
      await runSweep();
      assert.equal((await payer.fetchBooking(booking)).refund.status, 'refunded');
      assert.equal(await payer.readNetCents(), 0);
    });
  });
}

test('a replay after the quote expired, with another source, returns the booking without a charge', async (t) => {
  const { createPayer, clock } = await createMoneyFixture(t);
  const payer = await createPayer('travel_card');
  const booking = await payer.createBooking();
  clock.advanceSeconds(600);
  const { body } = await payer.requestBooking(booking, await payer.addMethod());
  assert.deepEqual(body.booking, booking);
  assert.equal(await payer.readNetCents(), SEAT_PRICE_CENTS);
});

test('a replay after a cancellation does not book again', async (t) => {
  const payer = await (await createMoneyFixture(t)).createPayer();
  const booking = await payer.createBooking();
  await payer.requestCancel(booking);
  assert.equal((await payer.requestBooking(booking)).body.booking.status, 'cancelled');
  assert.equal(await payer.readNetCents(), 0);
});

test('the quoted price is charged after the operator raises the price', async (t) => {
  const { createPayer, database, clock } = await createMoneyFixture(t);
  const payer = await createPayer();
  const quote = await payer.fetchQuote();
  await writeOperatorData(database, { onDemand: { ...OPERATOR_DATA.onDemand, seatPriceCents: 900 } });
  clock.advanceSeconds(60);
  assert.equal((await payer.fetchQuote()).priceCents, 900);
  await payer.requestBooking(quote);
  assert.equal(await payer.readNetCents(), SEAT_PRICE_CENTS);
});

test('a price in a request is never used', async (t) => {
  const payer = await (await createMoneyFixture(t)).createPayer();
  const quote = await payer.fetchQuote({ priceCents: 1 });
  assert.equal(quote.priceCents, SEAT_PRICE_CENTS);
  const body = { quoteId: quote.id, sourceId: payer.sourceId, priceCents: 1 };
  assert.equal(getResultCode(await payer.sendRequest('POST', '/v1/bookings', body)), 'invalid_request');
});

test('a declined card leaves a failed booking with its reason and no refund', async (t) => {
  const payer = await (await createMoneyFixture(t)).createPayer('card', { cardNumber: DECLINED_CARD_NUMBER });
  const { status, failureReason, refund } = await payer.fetchBooking(await payer.createBooking());
  assert.deepEqual([status, failureReason, refund], ['failed', 'declined', null]);
});

test('an unavailable outcome is retried once', async (t) => {
  const payer = await (await createMoneyFixture(t)).createPayer();
  payer.interceptCharge((proceed, callIndex) => (callIndex === 0 ? 'unavailable' : proceed()));
  assert.equal((await payer.createBooking()).status, 'confirmed');
});

test('an unanswered charge that arrives after its retry was declined takes nothing', async (t) => {
  const payer = await (await createMoneyFixture(t)).createPayer();
  let deliverFirstCharge;
  payer.interceptCharge((proceed, callIndex) => {
    deliverFirstCharge ??= proceed;
    return callIndex === 0 ? dropRequest() : 'declined';
  });
  assert.equal((await payer.createBooking()).failureReason, 'declined');
  await deliverFirstCharge();
  assert.equal(await payer.readNetCents(), 0);
});
