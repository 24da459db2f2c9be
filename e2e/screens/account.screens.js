import { getNearbyBoardsPath } from '@waslet/core/api/paths.js';
import { PORTS } from '../../dev/addresses.js';
import { operator as operatorConfig } from '../../src/config/operator.js';
import { createRider, getButton, getField, openSignedIn, pushAlert, submitSignIn } from '../support/accounts.js';
import { waitForSavedTimetable } from '../support/savedTimetable.js';
import { defineScreen } from '../support/screens.js';
import { fetchAnswer } from '../support/stops.js';

const FIRESTORE_URL = new RegExp(`:${PORTS.firestore}/`);

async function openFilledFavourites({ page, t }) {
  const { boards, routes } = await fetchAnswer(getNearbyBoardsPath(operatorConfig.capital));
  const login = await createRider([
    { kind: 'stop', subject: boards[0].stop, notify: true },
    { kind: 'stop', subject: boards.at(-1).stop },
    { kind: 'stop', subject: { id: 'removed', code: '0', name: 'Il-Barriera', lat: 35.7, lon: 14.3 } },
    { kind: 'route', subject: routes[0], notify: true },
    { kind: 'place', subject: { name: 'Upper Barrakka Gardens', lat: 35.8949, lon: 14.5121 } },
  ]);
  await openSignedIn({ page, t }, login, 'favourites');
  await page.getByText(t('favourites.unserved')).waitFor();
  return { login, route: routes[0] };
}

async function openAccountRow({ page, t }, labelKey) {
  await openSignedIn({ page, t }, await createRider(), 'account');
  await getButton(page, t(labelKey)).click();
}

const GUEST_PATHS = {
  'favourites-empty': '/favourites',
  'account-guest': '/account',
  'account-language': '/account/language',
  'account-about': '/about',
  'sign-in': '/sign-in',
  'reset-password': '/reset-password',
};
for (const [name, path] of Object.entries(GUEST_PATHS)) {
  defineScreen(name, async ({ page }) => {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
  });
}

const ACCOUNT_ROW_KEYS = {
  'account-name': 'account.editName',
  'account-sign-out': 'account.signOut',
  'account-delete': 'account.deletion.title',
  'account-notifications-denied': 'account.notifications.title',
};
for (const [name, labelKey] of Object.entries(ACCOUNT_ROW_KEYS)) {
  defineScreen(name, (fixtures) => openAccountRow(fixtures, labelKey));
}

defineScreen('account', async (fixtures) => openSignedIn(fixtures, await createRider(), 'account'));

defineScreen('account-notifications', async ({ page, context, t }) => {
  await context.grantPermissions(['notifications']);
  await openAccountRow({ page, t }, 'account.notifications.title');
});

defineScreen('sign-in-refused', async ({ page, t }) => {
  await page.goto('/sign-in');
  await submitSignIn({ page, t }, { email: 'unknown@waslet.test', password: 'not-the-password' });
  await page.getByText(t('errors.credentials_wrong')).waitFor();
});

defineScreen('sign-up-invalid', async ({ page, t }) => {
  await page.goto('/sign-up');
  await getField(page, t('account.email')).fill('rider@');
  await getButton(page, t('account.signUp')).click();
});

defineScreen('reset-password-sent', async ({ page, t }) => {
  await page.goto('/reset-password');
  await getField(page, t('account.email')).fill('unknown@waslet.test');
  await getButton(page, t('account.reset.send')).click();
  await page.getByText(t('account.reset.sentHeading')).waitFor();
});

defineScreen('favourites', async ({ page, context, t }) => {
  await context.grantPermissions(['notifications']);
  await openFilledFavourites({ page, t });
});

defineScreen('favourites-notifications-denied', openFilledFavourites);

defineScreen('favourites-editing', async ({ page, context, t }) => {
  await context.grantPermissions(['notifications']);
  await openFilledFavourites({ page, t });
  await getButton(page, t('favourites.edit')).click();
});

defineScreen('favourites-offline', async ({ page, context, t, firebasePorts }) => {
  await context.grantPermissions(['notifications']);
  await openFilledFavourites({ page, t });
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await page.reload();
  await page.getByText(t('stop.offline')).waitFor();
});

defineScreen('favourites-loading', async ({ page, t }) => {
  await page.route(FIRESTORE_URL, () => {});
  await openSignedIn({ page, t }, await createRider(), 'favourites');
  await page.getByRole('progressbar').waitFor();
});

defineScreen('favourites-error', async ({ page, t }) => {
  await page.route(FIRESTORE_URL, (route) => route.abort());
  await openSignedIn({ page, t }, await createRider(), 'favourites');
  await getButton(page, t('common.retry')).waitFor();
});

defineScreen(
  'favourites-push',
  async ({ page, context, t, operator }) => {
    await context.grantPermissions(['notifications']);
    const { login, route } = await openFilledFavourites({ page, t });
    await pushAlert(operator, login, {
      title: { en: 'Feast diversion', mt: 'Devjazzjoni minħabba l-festa' },
      description: { en: 'Buses avoid the square until 23:00.', mt: 'Il-karozzi ma jgħaddux mill-pjazza sal-23:00.' },
      routeIds: [route.id],
    });
    await page.getByRole('alert').first().waitFor();
  },
  { changesOperator: true },
);
