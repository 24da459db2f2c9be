import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAccountFixture } from './testing/accountFixture.js';

const REGISTRATION = ['PUT', '/v1/push-token', { token: 'phone' }];
const REMOVAL = ['POST', '/v1/push-token/removal', { token: 'phone' }];

async function listTokenFields(database, fieldName) {
  return (await database.collection('pushTokens').get()).docs.map((entry) => entry.get(fieldName));
}

test('a request with no token gets 401', async (t) => {
  const { sendRequest } = await createAccountFixture(t);
  assert.equal((await sendRequest(null, ...REGISTRATION)).status, 401);
});

test('a request with a malformed token gets 401', async (t) => {
  const { sendRequest } = await createAccountFixture(t);
  assert.equal((await sendRequest('not.a.token', ...REGISTRATION)).status, 401);
});

test('a request with a revoked token gets 401', async (t) => {
  const { auth, createRider } = await createAccountFixture(t);
  const rider = await createRider();
  // Revocation has a resolution of one second.
  await sleep(1100);
  await auth.revokeRefreshTokens(rider.userId);
  assert.equal((await rider.sendRequest(...REGISTRATION)).status, 401);
});

test('a request of a disabled user gets 401', async (t) => {
  const { auth, createRider } = await createAccountFixture(t);
  const rider = await createRider();
  await auth.updateUser(rider.userId, { disabled: true });
  assert.equal((await rider.sendRequest(...REGISTRATION)).status, 401);
});

test('a request of a user with a tombstone gets 401', async (t) => {
  const { database, createRider } = await createAccountFixture(t);
  const rider = await createRider();
  await database.doc(`deletions/${rider.userId}`).set({ completedAtMs: null });
  assert.equal((await rider.sendRequest(...REMOVAL)).status, 401);
});

test('a body that names a userId gets 400', async (t) => {
  const rider = await (await createAccountFixture(t)).createRider();
  assert.equal((await rider.sendRequest('PUT', '/v1/push-token', { token: 'phone', userId: 'other' })).status, 400);
});

test('an unknown path gets 404', async (t) => {
  const rider = await (await createAccountFixture(t)).createRider();
  assert.equal((await rider.sendRequest('GET', '/v1/unknown')).body.error.code, 'not_found');
});

test('a push token moves to the last user who registers it', async (t) => {
  const { database, createRider } = await createAccountFixture(t);
  const [firstRider, secondRider] = await Promise.all([createRider(), createRider()]);
  await firstRider.sendRequest(...REGISTRATION);
  await secondRider.sendRequest(...REGISTRATION);
  assert.deepEqual(await listTokenFields(database, 'userId'), [secondRider.userId]);
});

test('the owner can remove a push token', async (t) => {
  const { database, createRider } = await createAccountFixture(t);
  const rider = await createRider();
  assert.equal((await rider.sendRequest(...REGISTRATION)).status, 200);
  await rider.sendRequest(...REMOVAL);
  assert.deepEqual(await listTokenFields(database, 'userId'), []);
});

test("a stranger cannot remove another user's push token", async (t) => {
  const { database, createRider } = await createAccountFixture(t);
  const [owner, stranger] = await Promise.all([createRider(), createRider()]);
  await owner.sendRequest(...REGISTRATION);
  await stranger.sendRequest(...REMOVAL);
  assert.deepEqual(await listTokenFields(database, 'userId'), [owner.userId]);
});

test('an eleventh push token replaces the oldest', async (t) => {
  const { database, clock, createRider } = await createAccountFixture(t);
  const rider = await createRider();
  const tokens = [...'abcdefghijk'];
  for (const token of tokens) {
    clock.advanceSeconds(1);
    await rider.sendRequest('PUT', '/v1/push-token', { token });
  }
  assert.deepEqual((await listTokenFields(database, 'token')).sort(), tokens.slice(1));
});
