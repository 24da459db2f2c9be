import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAccountFixture, dumpDatabase } from './testing/accountFixture.js';

const MARKER = 'personal-marker';

async function createRiderWithData({ database, createRider }, marker = MARKER) {
  const rider = await createRider();
  const { userId } = rider;
  await Promise.all([
    database.doc(`users/${userId}`).set({ displayName: marker }),
    database.doc(`favourites/${userId}`).set({ entries: { 'stop:A': { label: marker } } }),
    database.doc(`subscriptions/${userId}`).set({ targets: [marker] }),
    database.collection('deliveries').add({ userId, alertId: marker }),
    rider.sendRequest('PUT', '/v1/push-token', { token: marker }),
  ]);
  return rider;
}

test("a deletion leaves none of the user's data in Firestore or the logs", async (t) => {
  const fixture = await createAccountFixture(t);
  const rider = await createRiderWithData(fixture);
  assert.match(await dumpDatabase(fixture.database), new RegExp(MARKER));
  await rider.sendRequest('DELETE', '/v1/user');
  assert.doesNotMatch(
    (await dumpDatabase(fixture.database)) + JSON.stringify(fixture.logger.entries),
    new RegExp(MARKER),
  );
});

test('a deletion removes the Auth user', async (t) => {
  const { auth, createRider } = await createAccountFixture(t);
  const rider = await createRider();
  await rider.sendRequest('DELETE', '/v1/user');
  await assert.rejects(auth.getUser(rider.userId), { code: 'auth/user-not-found' });
});

test("a day after a deletion, Firestore holds exactly the other users' data", async (t) => {
  const fixture = await createAccountFixture(t);
  await createRiderWithData(fixture, 'other');
  const expectedDump = await dumpDatabase(fixture.database);
  await (await createRiderWithData(fixture)).sendRequest('DELETE', '/v1/user');
  fixture.clock.advanceSeconds(24 * 3600 + 1);
  await fixture.runSweep();
  assert.equal(await dumpDatabase(fixture.database), expectedDump);
});

test('the tombstone outlives the ID token', async (t) => {
  const { database, clock, createRider, runSweep } = await createAccountFixture(t);
  const rider = await createRider();
  await rider.sendRequest('DELETE', '/v1/user');
  clock.advanceSeconds(3601);
  await runSweep();
  assert.equal((await database.doc(`deletions/${rider.userId}`).get()).exists, true);
});

test('the sweep resumes a deletion that stopped after its tombstone', async (t) => {
  const fixture = await createAccountFixture(t);
  const rider = await createRiderWithData(fixture);
  await fixture.database.doc(`deletions/${rider.userId}`).set({ completedAtMs: null });
  await fixture.runSweep();
  assert.doesNotMatch(await dumpDatabase(fixture.database), new RegExp(MARKER));
});

test('the sweep completes a deletion whose Auth user is already gone', async (t) => {
  const { database, clock, runSweep } = await createAccountFixture(t);
  const tombstone = database.doc('deletions/absent-user');
  await tombstone.set({ completedAtMs: null });
  await runSweep();
  assert.equal((await tombstone.get()).get('completedAtMs'), clock.getTimeMs());
});

for (const [signInAgeSeconds, expectedStatus] of [
  [299, 200],
  [300, 200],
  [301, 403],
]) {
  test(`a deletion ${signInAgeSeconds} s after sign-in gets ${expectedStatus}`, async (t) => {
    const { clock, createRider } = await createAccountFixture(t);
    const rider = await createRider();
    clock.getAuthTimeMs = () => rider.signedInAtMs + signInAgeSeconds * 1000;
    assert.equal((await rider.sendRequest('DELETE', '/v1/user')).status, expectedStatus);
  });
}
