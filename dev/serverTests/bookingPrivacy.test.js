// No card number, birth date or deleted user's data remains.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { dumpDatabase } from './testing/accountFixture.js';
import { createGate, dropRequest } from './testing/faults.js';
import { createMoneyFixture, getResultCode, HOUR_MS, SEAT_PRICE_CENTS, TRAVEL_MS } from './testing/moneyFixture.js';

const MARKER_CARD = { cardNumber: '7391582640', birthDate: '1953-08-17' };

const deleteAccount = (rider) => rider.sendRequest('DELETE', '/v1/user');
const readBooking = async (database, { id }) => (await database.doc(`bookings/${id}`).get()).data();

async function listStoredMarkers({ database, logger }, markers) {
  const text = (await dumpDatabase(database)) + JSON.stringify(logger.entries);
  return markers.filter((marker) => text.includes(marker));
}

describe('card details', { concurrency: 4 }, () => {
  test('of a card number and birth date, only the last four digits reach Firestore or the logs', async (t) => {
    const fixture = await createMoneyFixture(t);
    const rider = await fixture.createRider();
    await rider.requestLink(MARKER_CARD);
    await rider.linkCard(fixture.cardLedger.issueCard(MARKER_CARD));
    await rider.requestLink(MARKER_CARD);
    fixture.cardServer.close().closeAllConnections();
    await rider.requestLink(MARKER_CARD);
    assert.deepEqual(await listStoredMarkers(fixture, [...Object.values(MARKER_CARD), '"2640"']), ['"2640"']);
  });

  test('no wallet or booking shows an id of the outside services', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('travel_card');
    const methodId = await payer.addMethod({ nonce: 'processor-marker' });
    const bankCardResponse = await payer.requestBooking(await payer.fetchQuote(), methodId);
    const text = JSON.stringify([bankCardResponse, await payer.createBooking(), await payer.fetchWallet()]);
    assert.doesNotMatch(text, new RegExp(`processor-marker|${payer.card.id}`));
  });
});

describe('deleting an account', { concurrency: 4 }, () => {
  test('leaves no trace of the user but the tombstone', async (t) => {
    const fixture = await createMoneyFixture(t);
    const payer = await fixture.createPayer('card', { nonce: 'processor-marker' });
    const card = fixture.cardLedger.issueCard({});
    const travelCardId = await payer.linkCard(card);
    await payer.requestLink(MARKER_CARD);
    await payer.fetchQuote({ service: 'shuttle', reference: 'quote-marker' });
    await payer.createBooking({ service: 'shuttle', reference: 'flight-marker' });
    const { userId, sourceId } = payer;
    const markers = [userId, sourceId, travelCardId, card.id, 'processor-marker', 'quote-marker', 'flight-marker'];
    assert.deepEqual(await listStoredMarkers(fixture, markers), markers);

    await deleteAccount(payer);
    await fixture.database.doc(`deletions/${userId}`).delete();
    assert.deepEqual(await listStoredMarkers(fixture, markers), []);
  });

  test('keeps bookings without their hotel, stops and payment source', async (t) => {
    const { createPayer, database } = await createMoneyFixture(t);
    const payer = await createPayer();
    const bookings = await Promise.all([payer.createBooking(), payer.createBooking({ service: 'shuttle' })]);
    await deleteAccount(payer);
    for (const booking of bookings) {
      const stored = await readBooking(database, booking);
      const fields = ['hotelId', 'pickupStopId', 'dropoffStopId', 'pickup', 'dropoff', 'paymentSource', 'paymentLabel'];
      assert.deepEqual(
        fields.filter((field) => stored[field] !== null),
        [],
      );
      assert.equal(stored.priceCents, booking.priceCents);
    }
  });

  test('refunds exactly the bookings that its summary promises', async (t) => {
    const { createPayer, clock } = await createMoneyFixture(t);
    const payer = await createPayer();
    const [, shuttleBooking] = await Promise.all([payer.createBooking(), payer.createBooking({ service: 'shuttle' })]);
    clock.setTime(TRAVEL_MS - 2 * HOUR_MS);
    const { now, ...summary } = (await payer.sendRequest('GET', '/v1/user/deletion-summary')).body;
    assert.deepEqual(summary, { refundedCount: 1, refundCents: SEAT_PRICE_CENTS, forfeitedCount: 1 });
    await deleteAccount(payer);
    assert.equal(await payer.readNetCents(), shuttleBooking.priceCents);
  });

  test('still owes a refund that fails, after the booking is anonymised', async (t) => {
    const { createPayer, database, runSweep } = await createMoneyFixture(t);
    const payer = await createPayer('travel_card');
    const booking = await payer.createBooking();
    const reversal = payer.interceptReversal(dropRequest);
    await deleteAccount(payer);
    assert.equal((await readBooking(database, booking)).userId, null);
    reversal.restore();
    await runSweep();
    assert.equal(await payer.readNetCents(), 0);
  });

  test('refunds a booking whose deadline passes before the sweep resumes it', async (t) => {
    const { createPayer, database, clock, runSweep } = await createMoneyFixture(t);
    const payer = await createPayer();
    await payer.createBooking();
    t.mock.method(database, 'runTransaction', async () => dropRequest(), { times: 1 });
    await deleteAccount(payer);
    assert.equal(await payer.readNetCents(), SEAT_PRICE_CENTS);
    clock.setTime(TRAVEL_MS);
    await runSweep();
    assert.equal(await payer.readNetCents(), 0);
  });

  test('reverses a charge that is in flight', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('travel_card');
    const gate = createGate();
    payer.interceptCharge((proceed) => proceed().finally(gate.wait));
    const bookingPromise = payer.createBooking();
    await gate.arrival;
    await deleteAccount(payer);
    gate.open();
    assert.equal((await bookingPromise).status, 'failed');
    assert.equal(await payer.readNetCents(), 0);
  });

  test('refuses the writes of requests that were already authenticated', async (t) => {
    const { createPayer, database, cardLedger } = await createMoneyFixture(t);
    const payer = await createPayer();
    const quote = await payer.fetchQuote();
    const tombstone = database.doc(`deletions/${payer.userId}`);
    const runTransaction = database.runTransaction.bind(database);
    t.mock.method(database, 'runTransaction', async (...args) => {
      await tombstone.set({ completedAtMs: null });
      return runTransaction(...args).finally(() => tombstone.delete());
    });
    const responses = [
      await payer.requestQuotes(),
      await payer.requestBooking(quote),
      await payer.requestLink(cardLedger.issueCard({})),
      await payer.requestLink(MARKER_CARD),
      await payer.sendRequest('PUT', '/v1/wallet/default', { sourceId: payer.sourceId }),
    ];
    assert.deepEqual(responses.map(getResultCode), Array(5).fill('unauthenticated'));
  });
});
