import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  createMoneyFixture,
  DECLINED_CARD_NUMBER,
  getResultCode,
  HOUR_MS,
  OPERATOR_DATA,
  requireBody,
  TRAVEL_MS,
} from './testing/moneyFixture.js';

async function fetchAllPages(rider, list) {
  const pages = [];
  let cursor = '';
  do {
    const page = await requireBody(rider.sendRequest('GET', `/v1/bookings?${new URLSearchParams({ list, cursor })}`));
    pages.push(page.bookings);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

describe('quotes and bookings', { concurrency: 4 }, () => {
  test('the catalogue gives a guest the premium stops, hotels and fares', async (t) => {
    const { sendRequest } = await createMoneyFixture(t);
    const { onDemand, shuttle } = await requireBody(sendRequest(null, 'GET', '/v1/catalogue'));
    assert.deepEqual(
      onDemand.stops.map(({ id }) => id),
      OPERATOR_DATA.onDemand.stopIds,
    );
    assert.deepEqual(shuttle, OPERATOR_DATA.shuttle);
  });

  test('a shuttle for 2 passengers with 4 bags costs twice the base fare and €4', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer();
    await payer.createBooking({ service: 'shuttle', seats: 2, luggage: 4 });
    assert.equal(await payer.readNetCents(), 750 * 2 + 400);
  });

  test('a shuttle from a terminal picks up at the terminal', async (t) => {
    const rider = await (await createMoneyFixture(t)).createRider();
    const { pickup, dropoff } = await rider.fetchQuote({ service: 'shuttle', direction: 'from_terminal' });
    assert.deepEqual([pickup.name, dropoff.name], ['Airport', 'Hotel Marker']);
  });

  test('a travel card cannot pay for a shuttle', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('travel_card');
    const response = await payer.requestBooking(await payer.fetchQuote({ service: 'shuttle' }));
    assert.equal(getResultCode(response), 'source_not_accepted');
  });

  test('a failed booking cannot be cancelled', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('card', { cardNumber: DECLINED_CARD_NUMBER });
    assert.equal(getResultCode(await payer.requestCancel(await payer.createBooking())), 'not_cancellable');
  });

  test('a quote request', async (t) => {
    const rider = await (await createMoneyFixture(t)).createRider();
    for (const [request, expectedCode] of [
      [{ pickupStopId: 'C' }, 'stop_not_premium'],
      [{ dropoffStopId: '__proto__' }, 'stop_not_premium'],
      [{ dropoffStopId: 'A' }, 'invalid_request'],
      [{ seats: 5 }, 'invalid_request'],
      [{ service: 'shuttle', luggage: -1 }, 'invalid_request'],
      [{ service: 'shuttle', hotelId: 'hotel/2' }, 'hotel_not_found'],
      [{ service: 'shuttle', terminal: 'cruise' }, 'service_not_configured'],
    ]) {
      await t.test(`with ${JSON.stringify(request)} gets ${expectedCode}`, async () => {
        assert.equal(getResultCode(await rider.requestQuotes(request)), expectedCode);
      });
    }
  });

  test('the lists page through bookings that share a travel time, each in its order', async (t) => {
    const { createRider, database } = await createMoneyFixture(t);
    const rider = await createRider();
    const statuses = ['pending_payment', 'confirmed', 'cancelled', 'completed', 'failed'];
    const bookings = Array.from({ length: 50 }, () => randomUUID())
      .sort()
      .map((id, index) => {
        const travelAt = new Date(TRAVEL_MS + Math.floor(index / 10) * HOUR_MS).toISOString();
        return { id, userId: rider.userId, service: 'shuttle', status: statuses[index % 5], travelAt };
      });
    const batch = database.batch();
    for (const booking of bookings) batch.set(database.doc(`bookings/${booking.id}`), booking);
    await batch.commit();

    const listIds = (records) => records.map(({ id }) => id);
    const upcomingIds = listIds(bookings.filter((_, index) => index % 5 < 2));
    const pastIds = listIds(bookings.filter((_, index) => index % 5 >= 2)).reverse();
    assert.deepEqual((await fetchAllPages(rider, 'upcoming')).map(listIds), [upcomingIds]);
    assert.deepEqual((await fetchAllPages(rider, 'past')).map(listIds), [pastIds.slice(0, 20), pastIds.slice(20)]);
  });
});
