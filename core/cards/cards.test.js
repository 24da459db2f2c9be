import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINK_CARD_SCHEMA } from './schemas.js';
import { addPaymentMethod, choosePaymentSource, removeSource } from './wallet.js';

const NOW_MS = Date.UTC(2027, 0, 10);
const birthDate = '1990-01-15';

const createMethod = (id, expYear = 2030) => ({ id, expMonth: 12, expYear });

function createWallet(
  defaultId,
  paymentMethods = [createMethod('old'), createMethod('new'), createMethod('expired', 2026)],
) {
  return { defaultId, travelCards: [{ id: 'travel', cardNumberLast4: '0001' }], paymentMethods };
}

test('spaces and dashes in a card number are dropped', () => {
  assert.equal(LINK_CARD_SCHEMA.parse({ cardNumber: ' 012-345 67–89', birthDate }).cardNumber, '0123456789');
});

for (const cardNumber of ['12345', '12345678901', '123456789x']) {
  test(`card number ${cardNumber} is invalid`, () => {
    assert.equal(LINK_CARD_SCHEMA.safeParse({ cardNumber, birthDate }).error.issues[0].message, 'card_number_invalid');
  });
}

for (const [defaultId, expectedId] of [
  [null, 'added'],
  ['expired', 'added'],
  ['old', 'old'],
  ['travel', 'travel'],
]) {
  test(`adding a method when the default is ${defaultId} leaves ${expectedId} as the default`, () => {
    assert.equal(addPaymentMethod(createWallet(defaultId), createMethod('added'), NOW_MS).defaultId, expectedId);
  });
}

test('removing the default promotes the newest unexpired method', () => {
  assert.equal(removeSource(createWallet('travel'), 'travel', NOW_MS).defaultId, 'new');
});

test('removing the default never promotes a travel card', () => {
  assert.equal(removeSource(createWallet('only', [createMethod('only')]), 'only', NOW_MS).defaultId, null);
});

test('removing another source keeps the default', () => {
  assert.equal(removeSource(createWallet('old'), 'travel', NOW_MS).defaultId, 'old');
});

for (const [service, defaultId, expectedId] of [
  ['on_demand', 'travel', 'travel'],
  ['shuttle', 'travel', 'new'],
  ['shuttle', 'old', 'old'],
  ['on_demand', 'expired', 'new'],
]) {
  test(`${service} preselects ${expectedId} when the default is ${defaultId}`, () => {
    assert.equal(choosePaymentSource(createWallet(defaultId), service, NOW_MS).id, expectedId);
  });
}
