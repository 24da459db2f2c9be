import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAlert } from '@waslet/core/testing/realtimeBuilder.js';
import { respondWithError } from '../../functions/src/testing/feedServer.js';
import { buildRouteFavourite, buildStopFavourite, createPushFixture, ROUTE_IDS } from './testing/pushFixture.js';

const ROUTE_ALERT = createAlert('works', [{ routeId: 'r1' }]);
const AFTER_CLAIM_TIMEOUT_SECONDS = 121;

function throwCrash() {
  throw new Error('Simulated crash.');
}

async function createSubscribedFixture(t) {
  const fixture = await createPushFixture(t);
  await fixture.saveUser('rider', [buildRouteFavourite('r1'), buildRouteFavourite('r2'), buildStopFavourite()]);
  fixture.publishAlerts(ROUTE_ALERT);
  return fixture;
}

test('several matching favourites give one push', async (t) => {
  const fixture = await createSubscribedFixture(t);
  fixture.publishAlerts(createAlert('works', [{ routeId: 'r1' }, { routeId: 'r2' }, { stopId: 'A' }]));
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['rider']);
});

test('a second run sends nothing', async (t) => {
  const fixture = await createSubscribedFixture(t);
  await fixture.runFanOut();
  fixture.clock.advanceSeconds(AFTER_CLAIM_TIMEOUT_SECONDS);
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['rider']);
});

test('an edit that adds a route reaches only the users who have had no push', async (t) => {
  const fixture = await createSubscribedFixture(t);
  await fixture.saveUser('added', [buildRouteFavourite('r2')]);
  await fixture.runFanOut();
  fixture.publishAlerts(createAlert('works', [{ routeId: 'r1' }, { routeId: 'r2' }]));
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['added', 'rider']);
});

test('favouriting after the alert began sends nothing', async (t) => {
  const fixture = await createSubscribedFixture(t);
  await fixture.runFanOut();
  await fixture.saveUser('late', [buildRouteFavourite('r1')]);
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['rider']);
});

test('a run that lost its progress record sends no second push', async (t) => {
  const fixture = await createSubscribedFixture(t);
  await fixture.runFanOut();
  await fixture.database.recursiveDelete(fixture.database.collection('alertProgress'));
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['rider']);
});

test('an unrecorded push is retried under its id after an outage of the alert feed', async (t) => {
  const fixture = await createSubscribedFixture(t);
  await fixture.runFanOut({ afterSend: throwCrash });
  fixture.clock.advanceSeconds(AFTER_CLAIM_TIMEOUT_SECONDS);
  fixture.alertServer.setReply(respondWithError);
  await fixture.runFanOut();
  fixture.publishAlerts(ROUTE_ALERT);
  await fixture.runFanOut();
  const [{ id }] = fixture.sentPushes;
  assert.deepEqual(
    fixture.sentPushes.map((push) => push.id),
    [id, id],
  );
});

test('1,200 users over 40 targets get one push each from overlapping and crashed runs', async (t) => {
  const userCount = 1200;
  const crashedSendCount = 100;
  const fixture = await createPushFixture(t);
  await fixture.seedUsers(userCount, (index) => [
    buildRouteFavourite(ROUTE_IDS[index % 39]),
    buildRouteFavourite('r40'),
  ]);
  fixture.publishAlerts(
    createAlert(
      'storm',
      ROUTE_IDS.map((routeId) => ({ routeId })),
    ),
  );

  const afterSend = () => fixture.sentPushes.length <= crashedSendCount && throwCrash();
  await Promise.all([fixture.runFanOut({ afterSend }), fixture.runFanOut({ afterSend })]);
  fixture.clock.advanceSeconds(AFTER_CLAIM_TIMEOUT_SECONDS);
  await fixture.runFanOut();

  assert.equal(fixture.sentPushes.length, userCount + crashedSendCount);
  assert.equal(new Set(fixture.listRecipients()).size, userCount);
  assert.equal(await fixture.countQueuedMessages(), userCount);
});
