// At rest, net money is the price for a confirmed booking and zero otherwise, wherever a request crashed.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runWithCrash } from './testing/faults.js';
import { createMoneyFixture, PAYMENT_SOURCES, SEAT_PRICE_CENTS } from './testing/moneyFixture.js';

const PAID = { status: 'confirmed', refundStatus: undefined, netCents: SEAT_PRICE_CENTS, takenSeats: 1 };
const REFUNDED = { refundStatus: 'refunded', netCents: 0, takenSeats: 0 };

const CONFIRM_STEPS = [
  ['reserving', { ...REFUNDED, status: 'failed' }],
  ['charging', { ...REFUNDED, status: 'failed' }],
  ['settling', PAID],
];
const CANCEL_STEPS = [
  ['changing the status', { ...REFUNDED, status: 'cancelled' }],
  ['reversing', { ...REFUNDED, status: 'cancelled' }],
];

async function readStateAtRest(fixture, payer, booking) {
  fixture.clock.advanceSeconds(121);
  await fixture.runSweep();
  const { status, refund } = await payer.fetchBooking(booking);
  const [netCents, takenSeats] = await Promise.all([payer.readNetCents(), fixture.readTakenSeats()]);
  return { status, refundStatus: refund?.status, netCents, takenSeats };
}

for (const paymentSource of PAYMENT_SOURCES) {
  describe(`paying by ${paymentSource}`, { concurrency: 4 }, () => {
    for (const [index, [stepName, expectedState]] of CONFIRM_STEPS.entries()) {
      test(`a confirmation that crashes after ${stepName} ends ${expectedState.status}`, async (t) => {
        const fixture = await createMoneyFixture(t);
        const payer = await fixture.createPayer(paymentSource);
        const quote = await payer.fetchQuote();
        const crash = { database: fixture.database, payer, stepCount: index + 1 };
        assert.equal(await runWithCrash(t, crash, () => payer.requestBooking(quote)), crash.stepCount);
        assert.deepEqual(await readStateAtRest(fixture, payer, quote), expectedState);
      });
    }

    for (const [index, [stepName, expectedState]] of CANCEL_STEPS.entries()) {
      test(`a cancellation that crashes after ${stepName} is refunded once`, async (t) => {
        const fixture = await createMoneyFixture(t);
        const payer = await fixture.createPayer(paymentSource);
        const booking = await payer.createBooking();
        const crash = { database: fixture.database, payer, stepCount: index + 1 };
        assert.equal(await runWithCrash(t, crash, () => payer.requestCancel(booking)), crash.stepCount);
        assert.equal((await payer.fetchBooking(booking)).refund.status, 'pending');
        assert.deepEqual(await readStateAtRest(fixture, payer, booking), expectedState);
      });
    }
  });
}
