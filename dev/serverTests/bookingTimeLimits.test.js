// Each test tries a limit 1 ms before its edge, on it, and 1 ms after it.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMoneyFixture, DAY_MS, getResultCode, HOUR_MS, MINUTE_MS, TRAVEL_MS } from './testing/moneyFixture.js';
import { runWithCrash } from './testing/faults.js';
import { START_MS } from './testing/transitFixture.js';

const OFFSETS_MS = [-1, 0, 1];

/** Resolves to the results of `probe(index)` with the clock at each offset from `edgeMs`. */
async function probeEdge({ clock }, edgeMs, probe) {
  const results = [];
  for (const [index, offsetMs] of OFFSETS_MS.entries()) {
    clock.setTime(edgeMs + offsetMs);
    results.push(await probe(index));
  }
  return results;
}

describe('time limits', { concurrency: 4 }, () => {
  for (const [service, limitName, leadMs, expectedCodes] of [
    ['on_demand', 'at least 30 minutes', 30 * MINUTE_MS, ['ok', 'ok', 'travel_too_soon']],
    ['on_demand', 'at most 7 days', 7 * DAY_MS, ['travel_too_far', 'ok', 'ok']],
    ['shuttle', 'at least 12 hours', 12 * HOUR_MS, ['ok', 'ok', 'travel_too_soon']],
    ['shuttle', 'at most 365 days', 365 * DAY_MS, ['travel_too_far', 'ok', 'ok']],
  ]) {
    test(`${service} is quoted ${limitName} ahead`, async (t) => {
      const fixture = await createMoneyFixture(t);
      const rider = await fixture.createRider();
      const responses = await probeEdge(fixture, TRAVEL_MS - leadMs, () => rider.requestQuotes({ service }));
      assert.deepEqual(responses.map(getResultCode), expectedCodes);
    });
  }

  test('no pickup is quoted beyond 7 days', async (t) => {
    const fixture = await createMoneyFixture(t);
    const rider = await fixture.createRider();
    const secondPickupMs = TRAVEL_MS + 15 * MINUTE_MS;
    const countQuotes = async () => (await rider.requestQuotes()).body.quotes.length;
    assert.deepEqual(await probeEdge(fixture, secondPickupMs - 7 * DAY_MS, countQuotes), [1, 2, 2]);
  });

  test('a quote is held for 5 minutes', async (t) => {
    const fixture = await createMoneyFixture(t);
    const payer = await fixture.createPayer();
    const { quotes } = (await payer.requestQuotes()).body;
    const responses = await probeEdge(fixture, START_MS + 5 * MINUTE_MS, (index) =>
      payer.requestBooking(quotes[index]),
    );
    assert.deepEqual(responses.map(getResultCode), ['ok', 'ok', 'quote_expired']);
  });

  test('the sweep deletes a quote only after it expires', async (t) => {
    const fixture = await createMoneyFixture(t);
    await (await fixture.createRider()).fetchQuote({ service: 'shuttle' });
    const quoteCounts = await probeEdge(fixture, START_MS + 5 * MINUTE_MS, async () => {
      await fixture.runSweep();
      return (await fixture.database.collection('quotes').get()).size;
    });
    assert.deepEqual(quoteCounts, [1, 1, 0]);
  });

  for (const [service, leadHours] of [
    ['on_demand', 1],
    ['shuttle', 24],
  ]) {
    test(`${service} is cancellable until ${leadHours} h before travel`, async (t) => {
      const fixture = await createMoneyFixture(t);
      const payer = await fixture.createPayer();
      const responses = await probeEdge(fixture, TRAVEL_MS - leadHours * HOUR_MS, async () =>
        payer.requestCancel(await payer.createBooking({ service })),
      );
      assert.deepEqual(responses.map(getResultCode), ['ok', 'ok', 'cancel_deadline_passed']);
    });
  }

  test('the sweep fails a booking that is pending for over 2 minutes', async (t) => {
    const fixture = await createMoneyFixture(t);
    const payer = await fixture.createPayer();
    const quote = await payer.fetchQuote();
    await runWithCrash(t, { database: fixture.database, payer, stepCount: 1 }, () => payer.requestBooking(quote));
    const statuses = await probeEdge(fixture, START_MS + 2 * MINUTE_MS, async () => {
      await fixture.runSweep();
      return (await payer.fetchBooking(quote)).status;
    });
    assert.deepEqual(statuses, ['pending_payment', 'pending_payment', 'failed']);
  });

  test('the sweep completes a booking over 3 hours after travel, and it stays paid', async (t) => {
    const fixture = await createMoneyFixture(t);
    const payer = await fixture.createPayer();
    const booking = await payer.createBooking();
    const statuses = await probeEdge(fixture, TRAVEL_MS + 3 * HOUR_MS, async () => {
      await fixture.runSweep();
      return (await payer.fetchBooking(booking)).status;
    });
    assert.deepEqual(statuses, ['confirmed', 'confirmed', 'completed']);
    assert.equal(await payer.readNetCents(), booking.priceCents);
  });

  test('a bank card pays through its expiry month', async (t) => {
    const fixture = await createMoneyFixture(t);
    const payer = await fixture.createPayer('card', { expMonth: 12, expYear: 2040 });
    const lastValidMs = Date.parse('2040-12-31T23:59:59.999Z');
    const responses = await probeEdge(fixture, lastValidMs, async () =>
      payer.requestBooking(await payer.fetchQuote({ service: 'shuttle', travelAt: '2041-01-05T10:00:00Z' })),
    );
    assert.deepEqual(responses.map(getResultCode), ['ok', 'ok', 'card_expired']);
  });

  test('a balance is cached for 5 minutes', async (t) => {
    const fixture = await createMoneyFixture(t);
    const payer = await fixture.createPayer('travel_card', { balanceCents: 100 });
    payer.card.balanceCents = 900;
    const fetchBalance = async () => (await payer.fetchWallet()).travelCards[0].balanceCents;
    assert.deepEqual(await probeEdge(fixture, START_MS + 5 * MINUTE_MS, fetchBalance), [100, 100, 900]);
  });

  test('failed link attempts count for 24 hours', async (t) => {
    const fixture = await createMoneyFixture(t);
    const rider = await fixture.createRider();
    const linkUnknownCard = () => rider.requestLink({ cardNumber: '1234567890', birthDate: '1990-01-01' });
    for (let index = 0; index < 5; index++) await linkUnknownCard();
    const responses = await probeEdge(fixture, START_MS + DAY_MS, linkUnknownCard);
    assert.deepEqual(responses.map(getResultCode), ['too_many_attempts', 'card_not_verified', 'card_not_verified']);
  });
});
