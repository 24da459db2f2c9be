// No balance goes below zero, and no bus is overbooked.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createGate } from './testing/faults.js';
import { createMoneyFixture, getResultCode, MINUTE_MS, TRAVEL_MS } from './testing/moneyFixture.js';

const getOutcome = ({ body }) => body.error?.code ?? body.booking.failureReason ?? body.booking.status;

/** Books four of the five seats, and resolves to five payers who each hold a quote for the last. */
async function createRivals(fixture) {
  await (await fixture.createPayer()).createBooking({ seats: 4 });
  const payers = await Promise.all(Array.from({ length: 5 }, () => fixture.createPayer('travel_card')));
  return Promise.all(payers.map(async (payer) => ({ ...payer, quote: await payer.fetchQuote() })));
}

describe('balances and seats', { concurrency: 4 }, () => {
  test('of two €3 bookings at once on a €5 card, one is paid', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('travel_card', { balanceCents: 500 });
    const { quotes } = (await payer.requestQuotes()).body;
    const responses = await Promise.all([payer.requestBooking(quotes[0]), payer.requestBooking(quotes[1])]);
    assert.deepEqual(responses.map(getOutcome).sort(), ['confirmed', 'insufficient_balance']);
    assert.equal(payer.card.balanceCents, 200);
  });

  for (const [cachedCents, balanceCents, expectedOutcome] of [
    [2500, 299, 'insufficient_balance'],
    [100, 300, 'confirmed'],
  ]) {
    test(`a balance of ${balanceCents} cents, cached as ${cachedCents}, gives ${expectedOutcome}`, async (t) => {
      const payer = await (await createMoneyFixture(t)).createPayer('travel_card', { balanceCents: cachedCents });
      payer.card.balanceCents = balanceCents;
      assert.equal((await payer.fetchWallet()).travelCards[0].balanceCents, cachedCents);
      assert.equal(getOutcome(await payer.requestBooking(await payer.fetchQuote())), expectedOutcome);
    });
  }

  test('of five riders who confirm the last seat at once, one pays', async (t) => {
    const fixture = await createMoneyFixture(t);
    const rivals = await createRivals(fixture);
    const responses = await Promise.all(rivals.map((rival) => rival.requestBooking(rival.quote)));
    assert.deepEqual(responses.map(getOutcome).sort(), ['confirmed', ...Array(4).fill('sold_out')]);
    assert.deepEqual((await Promise.all(rivals.map((rival) => rival.readNetCents()))).sort(), [0, 0, 0, 0, 300]);
    assert.equal(await fixture.readTakenSeats(), 5);
  });

  test('the last seat returns when its winner among five riders is declined', async (t) => {
    const fixture = await createMoneyFixture(t);
    const rivals = await createRivals(fixture);
    const gate = createGate();
    rivals[0].interceptCharge((proceed, callIndex) =>
      callIndex === 0 ? gate.wait().then(() => ({ outcome: 'declined' })) : proceed(),
    );
    const losers = [];
    async function confirmQuote(rival) {
      const response = await rival.requestBooking(rival.quote);
      if (losers.push(rival) === rivals.length - 1) gate.open();
      return getOutcome(response);
    }
    assert.deepEqual((await Promise.all(rivals.map(confirmQuote))).sort(), ['declined', ...Array(4).fill('sold_out')]);
    assert.equal(await fixture.readTakenSeats(), 4);
    assert.equal(getOutcome(await losers[0].requestBooking(losers[0].quote)), 'confirmed');
  });

  test('a quote does not hold its seats', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer();
    const quote = await payer.fetchQuote({ seats: 2 });
    await payer.createBooking({ seats: 4 });
    assert.equal(getResultCode(await payer.requestBooking(quote)), 'sold_out');
  });

  test('quotes skip a pickup with too few seats', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer();
    await payer.createBooking({ seats: 4 });
    const { quotes } = (await payer.requestQuotes({ seats: 2 })).body;
    assert.deepEqual(
      quotes.map(({ travelAt }) => (Date.parse(travelAt) - TRAVEL_MS) / MINUTE_MS),
      [15, 30, 45],
    );
  });
});
