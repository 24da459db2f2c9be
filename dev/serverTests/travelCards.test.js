import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createGate } from './testing/faults.js';
import { createMoneyFixture, getResultCode, requireBody } from './testing/moneyFixture.js';

const WRONG_BIRTH_DATE = '1900-01-01';

const repeatInParallel = (count, operation) => Promise.all(Array.from({ length: count }, operation));
const fetchTravelCard = async (rider) => (await rider.fetchWallet()).travelCards[0];

async function createLinkFixture(t) {
  const fixture = await createMoneyFixture(t);
  const card = fixture.cardLedger.issueCard({});
  return { ...fixture, card, wrongGuess: { ...card, birthDate: WRONG_BIRTH_DATE }, rider: await fixture.createRider() };
}

describe('linking a travel card', { concurrency: 4 }, () => {
  test('of two accounts that link one card at once, one owns it', async (t) => {
    const { card, rider, createRider } = await createLinkFixture(t);
    const responses = await Promise.all([rider, await createRider()].map(({ requestLink }) => requestLink(card)));
    assert.deepEqual(responses.map(getResultCode).sort(), ['card_already_linked', 'ok']);
  });

  test('an unknown card and a linked card with a wrong date get the same response', async (t) => {
    const { card, wrongGuess, rider, createRider } = await createLinkFixture(t);
    await (await createRider()).linkCard(card);
    const unknownCardResponse = await rider.requestLink({ ...card, cardNumber: '0000000000' });
    assert.equal(getResultCode(unknownCardResponse), 'card_not_verified');
    assert.deepEqual(await rider.requestLink(wrongGuess), unknownCardResponse);
  });

  test('an unlinked card can be linked to another account', async (t) => {
    const { card, rider, createRider } = await createLinkFixture(t);
    await rider.sendRequest('DELETE', `/v1/wallet/sources/${await rider.linkCard(card)}`);
    assert.equal(getResultCode(await (await createRider()).requestLink(card)), 'ok');
  });

  test('an account gets five failed attempts, and a success is not one of them', async (t) => {
    const { card, wrongGuess, rider } = await createLinkFixture(t);
    await rider.linkCard(card);
    const responses = await repeatInParallel(5, () => rider.requestLink(wrongGuess));
    assert.deepEqual(responses.map(getResultCode), Array(5).fill('card_not_verified'));
    assert.equal(getResultCode(await rider.requestLink(card)), 'too_many_attempts');
  });

  test('the last four digits get ten failed attempts across accounts', async (t) => {
    const { card, wrongGuess, rider, createRider } = await createLinkFixture(t);
    const guessers = await repeatInParallel(2, createRider);
    const responses = await repeatInParallel(10, (_, index) => guessers[index % 2].requestLink(wrongGuess));
    assert.deepEqual(responses.map(getResultCode), Array(10).fill('card_not_verified'));
    assert.equal(getResultCode(await rider.requestLink(card)), 'too_many_attempts');
  });

  test('of twelve attempts at once, at most five reach the card service', async (t) => {
    const { wrongGuess, rider, cardLedger } = await createLinkFixture(t);
    const { mock } = t.mock.method(cardLedger, 'findCard');
    const responses = await repeatInParallel(12, () => rider.requestLink(wrongGuess));
    const refusedCount = responses.filter((response) => getResultCode(response) === 'too_many_attempts').length;
    assert.ok(mock.callCount() <= 5, `${mock.callCount()} attempts reached the card service`);
    assert.equal(refusedCount, 12 - mock.callCount());
  });

  test('an outage of the card service uses no attempts', async (t) => {
    const { card, rider, cardServer } = await createLinkFixture(t);
    cardServer.close();
    await repeatInParallel(5, () => rider.requestLink(card));
    assert.equal(getResultCode(await rider.requestLink(card)), 'card_service_unavailable');
  });
});

describe('a linked travel card', { concurrency: 4 }, () => {
  test('paying and refunding each clear the cached balance', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('travel_card', { balanceCents: 1000 });
    const booking = await payer.createBooking();
    assert.equal((await fetchTravelCard(payer)).balanceCents, 700);
    await payer.requestCancel(booking);
    assert.equal((await fetchTravelCard(payer)).balanceCents, 1000);
  });

  test('a balance that was read before a payment is not cached after it', async (t) => {
    const { createPayer, services } = await createMoneyFixture(t);
    const payer = await createPayer('travel_card', { balanceCents: 1000 });
    await payer.createBooking();
    const gate = createGate();
    const { fetchBalance } = services.cardService;
    t.mock.method(services.cardService, 'fetchBalance', (id) => fetchBalance(id).finally(gate.wait), { times: 1 });
    const delayedRead = fetchTravelCard(payer);
    await gate.arrival;
    await payer.createBooking();
    gate.open();
    await delayedRead;
    assert.equal((await fetchTravelCard(payer)).balanceCents, 400);
  });

  test('during an outage the expired balance is marked stale', async (t) => {
    const { createPayer, cardServer, clock } = await createMoneyFixture(t);
    const payer = await createPayer('travel_card', { balanceCents: 1000 });
    cardServer.close().closeAllConnections();
    clock.advanceSeconds(301);
    const { balanceCents, isStale } = await fetchTravelCard(payer);
    assert.deepEqual({ balanceCents, isStale }, { balanceCents: 1000, isStale: true });
  });

  test('the pages of the history list each transaction once, newest first', async (t) => {
    const { card, sourceId, sendRequest } = await (await createMoneyFixture(t)).createPayer('travel_card');
    const ids = [];
    let cursor = '';
    do {
      const page = await requireBody(sendRequest('GET', `/v1/travel-cards/${sourceId}/transactions?cursor=${cursor}`));
      ids.push(...page.transactions.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor !== null);
    assert.deepEqual(ids, card.transactions.map(({ id }) => id).reverse());
  });

  test('an offer is new until it is marked as seen', async (t) => {
    const { sourceId, sendRequest } = await (await createMoneyFixture(t)).createPayer('travel_card');
    const path = `/v1/travel-cards/${sourceId}`;
    const [firstOffer] = (await requireBody(sendRequest('GET', path))).offers;
    await sendRequest('PUT', `${path}/seen-offers`, { offerIds: [firstOffer.id] });
    const { travelCard, offers } = await requireBody(sendRequest('GET', path));
    assert.equal(firstOffer.isNew, true);
    assert.deepEqual(offers.at(-1), { ...firstOffer, isNew: false });
    assert.equal(travelCard.newOfferCount, offers.length - 1);
  });
});
