import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { dumpDatabase } from './testing/accountFixture.js';
import { createMoneyFixture, createToken, getResultCode } from './testing/moneyFixture.js';

describe('the wallet', { concurrency: 4 }, () => {
  test('the first payment method becomes the default, and a travel card only on request', async (t) => {
    const payer = await (await createMoneyFixture(t)).createPayer('travel_card');
    assert.equal((await payer.fetchWallet()).defaultId, null);
    const methodId = await payer.addMethod();
    assert.equal((await payer.fetchWallet()).defaultId, methodId);
    await payer.sendRequest('PUT', '/v1/wallet/default', { sourceId: payer.sourceId });
    assert.equal((await payer.fetchWallet()).defaultId, payer.sourceId);
  });

  test('a repeated token adds one payment method', async (t) => {
    const rider = await (await createMoneyFixture(t)).createRider();
    const token = createToken();
    const firstResponse = await rider.requestMethod(token);
    assert.equal(firstResponse.body.wallet.paymentMethods.length, 1);
    assert.deepEqual(await rider.requestMethod(token), firstResponse);
  });

  test('an invalid token and an expired card are not added', async (t) => {
    const rider = await (await createMoneyFixture(t)).createRider();
    assert.equal(getResultCode(await rider.requestMethod('forged')), 'token_invalid');
    assert.equal(getResultCode(await rider.requestMethod(createToken({ expYear: 2001 }))), 'card_expired');
  });

  test('an expired card cannot become the default', async (t) => {
    const { createPayer, clock } = await createMoneyFixture(t);
    const { sourceId, sendRequest } = await createPayer('card', { expYear: 2040 });
    clock.setTime(Date.UTC(2041, 0, 1));
    assert.equal(getResultCode(await sendRequest('PUT', '/v1/wallet/default', { sourceId })), 'card_expired');
  });

  test('without the payment and card services, every endpoint says so and writes nothing', async (t) => {
    const { createPayer, services, database, sendRequest } = await createMoneyFixture(t);
    const payer = await createPayer('travel_card');
    const [methodId, quote] = await Promise.all([payer.addMethod(), payer.fetchQuote()]);
    Object.assign(services, { cardService: null, paymentService: undefined });
    const expectedDump = await dumpDatabase(database);

    const paymentResponses = await Promise.all([
      payer.requestMethod(createToken()),
      payer.requestQuotes(),
      payer.requestQuotes({ service: 'shuttle' }),
      payer.requestBooking(quote, methodId),
    ]);
    const cardResponses = await Promise.all([payer.requestLink(payer.card), payer.requestBooking(quote)]);
    const { isPaymentConfigured, isCardServiceConfigured } = (await sendRequest(null, 'GET', '/v1/catalogue')).body;
    assert.deepEqual(paymentResponses.map(getResultCode), Array(4).fill('payment_not_configured'));
    assert.deepEqual(cardResponses.map(getResultCode), Array(2).fill('card_service_not_configured'));
    assert.deepEqual([isPaymentConfigured, isCardServiceConfigured], [false, false]);
    assert.equal(await dumpDatabase(database), expectedDump);
  });
});
