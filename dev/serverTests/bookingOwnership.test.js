// Nobody reads or changes another's quote, card or booking.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createBookingEndpoints } from '../../functions/src/bookings/bookingEndpoints.js';
import { createQuoteEndpoints } from '../../functions/src/bookings/quoteEndpoints.js';
import { createTravelCardEndpoints } from '../../functions/src/cards/travelCardEndpoints.js';
import { createWalletEndpoints } from '../../functions/src/cards/walletEndpoints.js';
import { dumpDatabase } from './testing/accountFixture.js';
import { createMoneyFixture, getResultCode } from './testing/moneyFixture.js';

const ENDPOINT_FACTORIES = [
  createWalletEndpoints,
  createTravelCardEndpoints,
  createQuoteEndpoints,
  createBookingEndpoints,
];

async function listAccessiblePaths({ services, sendRequest }, idToken) {
  const paths = [];
  for (const { method, path } of ENDPOINT_FACTORIES.flatMap((createEndpoints) => createEndpoints(services))) {
    if ((await sendRequest(idToken, method, path)).status !== 401) paths.push(path);
  }
  return paths;
}

describe('ownership', { concurrency: 4 }, () => {
  test('a guest reaches only the catalogue', async (t) => {
    assert.deepEqual(await listAccessiblePaths(await createMoneyFixture(t), null), ['/v1/catalogue']);
  });

  test('a deleted user reaches only the catalogue', async (t) => {
    const fixture = await createMoneyFixture(t);
    const { userId, idToken } = await fixture.createRider();
    await fixture.database.doc(`deletions/${userId}`).set({ completedAtMs: null });
    assert.deepEqual(await listAccessiblePaths(fixture, idToken), ['/v1/catalogue']);
  });

  test('a stranger', async (t) => {
    const { createPayer, database } = await createMoneyFixture(t);
    const [owner, stranger] = await Promise.all([createPayer('travel_card'), createPayer()]);
    const [booking, ownerQuote, strangerQuote] = await Promise.all([
      owner.createBooking(),
      owner.fetchQuote(),
      stranger.fetchQuote(),
    ]);
    const { sourceId } = owner;
    const cardPath = `/v1/travel-cards/${sourceId}`;
    const expectedDump = await dumpDatabase(database);

    for (const [action, expectedCode, method, path, body] of [
      [
        'confirm the quote',
        'quote_expired',
        'POST',
        '/v1/bookings',
        { quoteId: ownerQuote.id, sourceId: stranger.sourceId },
      ],
      [
        'replay the booking',
        'quote_expired',
        'POST',
        '/v1/bookings',
        { quoteId: booking.id, sourceId: stranger.sourceId },
      ],
      ['pay with the card', 'source_not_found', 'POST', '/v1/bookings', { quoteId: strangerQuote.id, sourceId }],
      ['read the booking', 'booking_not_found', 'GET', `/v1/bookings/${booking.id}`],
      ['cancel the booking', 'booking_not_found', 'POST', `/v1/bookings/${booking.id}/cancel`],
      ['read a path as a booking', 'booking_not_found', 'GET', `/v1/bookings/..%2Fwallets%2F${owner.userId}`],
      ['read the card', 'source_not_found', 'GET', cardPath],
      ['read the history', 'source_not_found', 'GET', `${cardPath}/transactions`],
      ['mark the offers', 'source_not_found', 'PUT', `${cardPath}/seen-offers`, { offerIds: [] }],
      ['make the card their default', 'source_not_found', 'PUT', '/v1/wallet/default', { sourceId }],
    ]) {
      await t.test(`cannot ${action}`, async () => {
        assert.equal(getResultCode(await stranger.sendRequest(method, path, body)), expectedCode);
      });
    }

    await t.test('does not list the booking', async () => {
      assert.deepEqual((await stranger.sendRequest('GET', '/v1/bookings?list=upcoming')).body.bookings, []);
    });

    await t.test('changes nothing by any of these, or by unlinking the card', async () => {
      await stranger.sendRequest('DELETE', `/v1/wallet/sources/${sourceId}`);
      assert.equal(await dumpDatabase(database), expectedDump);
    });
  });
});
