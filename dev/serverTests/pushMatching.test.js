import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAlert } from '@waslet/core/testing/realtimeBuilder.js';
import {
  buildPlaceFavourite,
  buildPushFeed,
  buildRouteFavourite,
  buildStopFavourite,
  createPushFixture,
} from './testing/pushFixture.js';

const ROUTE_ALERT = createAlert('works', [{ routeId: 'r1' }]);

/** Stores each user's favourites, publishes `alert`, and resolves to the users who get a push. */
async function listRecipientsOf(t, alert, favouritesByUserId) {
  const fixture = await createPushFixture(t);
  await Promise.all(
    Object.entries(favouritesByUserId).map(([userId, favourites]) => fixture.saveUser(userId, favourites)),
  );
  fixture.publishAlerts(alert);
  await fixture.runFanOut();
  return fixture.listRecipients();
}

test("a route alert reaches that route's favourites only", async (t) => {
  const users = {
    match: [buildRouteFavourite('r1')],
    route: [buildRouteFavourite('r2')],
    stop: [buildStopFavourite()],
  };
  assert.deepEqual(await listRecipientsOf(t, ROUTE_ALERT, users), ['match']);
});

test('a favourite without notify gets no push', async (t) => {
  const users = { on: [buildRouteFavourite('r1')], off: [buildRouteFavourite('r1', false), buildRouteFavourite('r2')] };
  assert.deepEqual(await listRecipientsOf(t, ROUTE_ALERT, users), ['on']);
});

test('a stop alert reaches places within 300 m', async (t) => {
  const users = { near: [buildPlaceFavourite(290)], far: [buildPlaceFavourite(310)] };
  assert.deepEqual(await listRecipientsOf(t, createAlert('closed', [{ stopId: 'A' }]), users), ['near']);
});

test('a network-wide alert reaches every kind of favourite', async (t) => {
  const users = {
    place: [buildPlaceFavourite(900)],
    route: [buildRouteFavourite('r2')],
    stop: [buildStopFavourite()],
    none: [],
  };
  assert.deepEqual(await listRecipientsOf(t, createAlert('strike', [{ agencyId: 'bus' }]), users), [
    'place',
    'route',
    'stop',
  ]);
});

test('a user with pushEnabled false gets no push', async (t) => {
  const fixture = await createPushFixture(t);
  await fixture.saveUser('enabled', [buildRouteFavourite('r1')]);
  await fixture.saveUser('disabled', [buildRouteFavourite('r1')], { pushEnabled: false });
  fixture.publishAlerts(ROUTE_ALERT);
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['enabled']);
});

test('a removed favourite gets no push', async (t) => {
  const fixture = await createPushFixture(t);
  await fixture.saveUser('rider', [buildRouteFavourite('r1')]);
  await fixture.saveUser('rider', []);
  fixture.publishAlerts(ROUTE_ALERT);
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), []);
});

test("a push is in the user's language", async (t) => {
  const fixture = await createPushFixture(t);
  await fixture.saveUser('rider', [buildRouteFavourite('r1')], { locale: 'mt' });
  const translation = [
    { language: 'en', text: 'Road works' },
    { language: 'mt', text: 'Xogħlijiet fit-triq' },
  ];
  fixture.publishAlerts(createAlert('works', [{ routeId: 'r1' }], { headerText: { translation } }));
  await fixture.runFanOut();
  assert.equal(fixture.sentPushes[0].message.title, 'Xogħlijiet fit-triq');
});

test('a future alert is pushed when it becomes active', async (t) => {
  const fixture = await createPushFixture(t);
  await fixture.saveUser('rider', [buildRouteFavourite('r1')]);
  const activePeriod = [{ start: fixture.clock.getTimeMs() / 1000 + 60 }];
  fixture.publishAlerts(createAlert('works', [{ routeId: 'r1' }], { activePeriod }));
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), []);
  fixture.clock.advanceSeconds(60);
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['rider']);
});

test('pushes follow a favourite stop that a new feed renumbers', async (t) => {
  const fixture = await createPushFixture(t);
  await fixture.saveUser('rider', [buildStopFavourite()]);
  await fixture.importFeed(buildPushFeed('renumbered'));
  fixture.publishAlerts(createAlert('closed', [{ stopId: 'renumbered' }]));
  await fixture.runFanOut();
  assert.deepEqual(fixture.listRecipients(), ['rider']);
});
