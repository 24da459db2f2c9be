import { getRoutePath } from '@waslet/core/api/paths.js';
import { getAdminClients } from '../dev/adminClients.js';
import { runScheduledFunction } from '../dev/stack/scheduledFunctions.js';
import {
  createRider,
  getButton,
  openSignedIn,
  openTab,
  pushAlert,
  submitSignIn,
  submitSignUp,
} from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getDrawnMarks, tapMark, waitForMap } from './support/map.js';
import { waitForSavedTimetable } from './support/savedTimetable.js';
import { fetchAnswer, findStop, openStop } from './support/stops.js';

const EMPTY_TEXT = 'Tap the heart on the map to save a stop, route or place';

const findServedStop = () => findStop(({ departures }) => departures.length > 0);
const getRow = (page, name) => page.getByRole('button', { name }).first();

async function findRoute() {
  return (await fetchAnswer(getRoutePath((await findServedStop()).routeIds[0]))).route;
}

test('acceptance 1: a fresh install shows nearby stops and an empty Favourites list', async ({ page, t }) => {
  await page.goto('/');
  await waitForMap(page);
  await expect.poll(() => getDrawnMarks(page, 'stop')).not.toEqual([]);
  await openTab({ page, t }, 'favourites');
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('acceptance 6: the heart adds a stop to Favourites, and removes it again', async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider(), 'map');
  await waitForMap(page);
  await tapMark(page, 'stop');
  await getButton(page, 'Save to favourites').click();
  const stopName = await page.getByRole('heading').first().innerText();
  await expect(page.getByText('Saved to Favourites')).toBeVisible();
  await openTab({ page, t }, 'favourites');
  await expect(getRow(page, stopName)).toBeVisible();

  await openTab({ page, t }, 'map');
  await getButton(page, 'Remove from favourites').click();
  await expect(page.getByText('Removed from Favourites')).toBeVisible();
  await openTab({ page, t }, 'favourites');
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
});

test('acceptance 7: an alert for a favourite route gives one push that opens Alert Detail', async ({
  page,
  context,
  t,
  operator,
}) => {
  await context.grantPermissions(['notifications']);
  const route = await findRoute();
  const login = await createRider([{ kind: 'route', subject: route }]);
  await openSignedIn({ page, t }, login, 'favourites');
  await page.getByRole('switch').click();

  await pushAlert(operator, login, {
    title: 'Feast diversion',
    description: 'Buses avoid the square.',
    routeIds: [route.id],
  });
  const banner = page.getByRole('alert').getByRole('button', { name: 'Feast diversion' });
  await expect(banner).toBeVisible();
  await runScheduledFunction('fanOutAlerts');
  await (await page.waitForRequest(/devPushQueue/)).response();
  await expect(banner).toHaveCount(1);

  await banner.click();
  await expect(page.getByRole('heading', { name: 'Feast diversion' })).toBeVisible();
  await expect(page).toHaveURL(/\/alerts\//);
});

test('a guest who taps the heart signs up and returns with the stop saved', async ({ page, t }) => {
  await openStop(page, await findServedStop());
  await getButton(page, 'Save to favourites').click();
  await submitSignUp({ page, t });
  await expect(page.getByText('Saved to Favourites')).toBeVisible();
  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
});

test('a swipe removes a favourite, and Undo restores it', async ({ page, t }) => {
  const stop = await findServedStop();
  await openSignedIn({ page, t }, await createRider([{ kind: 'stop', subject: stop }]), 'favourites');
  const { y } = await getRow(page, stop.name).boundingBox();
  await page.mouse.move(260, y + 20);
  await page.mouse.down();
  await page.mouse.move(40, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText(EMPTY_TEXT)).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getRow(page, stop.name)).toBeVisible();
});

test('favourites and their next buses are read from the phone after an offline restart', async ({
  page,
  t,
  firebasePorts,
}) => {
  const stop = await findServedStop();
  await openSignedIn({ page, t }, await createRider([{ kind: 'stop', subject: stop }]), 'favourites');
  await expect(getRow(page, stop.name)).toBeVisible();
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await page.reload();
  await expect(page.getByText('Offline – showing timetable')).toBeVisible();
  await expect(getRow(page, stop.name)).toHaveAccessibleName(/scheduled/);
});

test('a renumbered stop keeps its buses, and a removed one says so', async ({ page, t }) => {
  const stop = await findServedStop();
  const renumberedStop = { ...stop, id: 'id-in-an-older-feed' };
  const removedStop = { id: 'removed', code: '0', name: 'Old Quarry', lat: 35.7, lon: 14.3 };
  const login = await createRider([renumberedStop, removedStop].map((subject) => ({ kind: 'stop', subject })));
  await openSignedIn({ page, t }, login, 'favourites');
  await expect(getRow(page, stop.name)).toHaveAccessibleName(/Route/);
  await expect(getRow(page, 'Old Quarry')).toContainText('No longer served');
});

test('denied notifications grey the notify switch and link to settings', async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider([{ kind: 'route', subject: await findRoute() }]), 'favourites');
  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('a 51st favourite is refused with a message', async ({ page, t }) => {
  const places = Array.from({ length: 50 }, (_, index) => ({
    name: `Pin ${index}`,
    lat: 35.9,
    lon: 14.4 + index / 1000,
  }));
  await openSignedIn({ page, t }, await createRider(places.map((subject) => ({ kind: 'place', subject }))), 'map');
  await waitForMap(page);
  await tapMark(page, 'stop');
  await getButton(page, 'Save to favourites').click();
  await expect(page.getByText(t('errors.too_many_favourites'))).toBeVisible();
  await expect(getButton(page, 'Save to favourites')).toBeVisible();
});

test("a guest's heart leaves the account's existing favourite as it is", async ({ page, t }) => {
  const stop = await findServedStop();
  const login = await createRider([{ kind: 'stop', subject: stop, notify: true }]);
  await openStop(page, stop);
  await getButton(page, 'Save to favourites').click();
  await submitSignIn({ page, t }, login);
  await expect(page.getByText('Saved to Favourites')).toBeVisible();

  const { entries } = (await getAdminClients().database.doc(`favourites/${login.userId}`).get()).data();
  expect(Object.values(entries)).toMatchObject([{ notify: true }]);
});

test("a double tap on a favourite's bin removes only that favourite", async ({ page, t }) => {
  const createPlace = (name, lat) => ({ kind: 'place', subject: { name, lat, lon: 14.5 } });
  await openSignedIn(
    { page, t },
    await createRider([createPlace('Home', 35.9), createPlace('Work', 35.91)]),
    'favourites',
  );
  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove Home').last().dblclick({ delay: 50 });

  await expect(page.getByText('Removed from Favourites')).toBeVisible();
  await expect(getRow(page, 'Work')).toBeVisible();
});
