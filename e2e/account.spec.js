import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../dev/addresses.js';
import { getAdminClients } from '../dev/adminClients.js';
import {
  countPushTokens,
  createRider,
  getButton,
  getField,
  openSignedIn,
  openTab,
  readDeviceStorage,
  signOut,
  submitSignIn,
  submitSignUp,
} from './support/accounts.js';
import { expect, test } from './support/fixtures.js';

const SENT_EMAILS_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
const PRIVATE_PLACE = { kind: 'place', subject: { name: 'Private Marker', lat: 35.9, lon: 14.5 } };

test('a wrong password is refused in plain words, and the form keeps its values', async ({ page, t }) => {
  const { email } = await createRider();
  await page.goto('/sign-in');
  await submitSignIn({ page, t }, { email, password: 'not-the-password' });
  await expect(page.getByText('That e-mail and password don’t match')).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('with Auth unreachable, sign-in is blocked with a message and the rider stays a guest', async ({
  page,
  t,
  firebasePorts,
}) => {
  const login = await createRider();
  await firebasePorts.block();
  await page.goto('/account');
  await getButton(page, 'Sign in').click();
  await submitSignIn({ page, t }, login);
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText(t('account.guestMessage'))).toBeVisible();
});

test('a new account and its name survive a restart', async ({ page, t }) => {
  await page.goto('/account');
  await getButton(page, 'Sign in').click();
  await submitSignUp({ page, t }, { displayName: 'Rider <b>Ġdid</b>' });
  await expect(page.getByText('Rider <b>Ġdid</b>')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Rider <b>Ġdid</b>')).toBeVisible();
});

test('the password reset form sends the reset e-mail', async ({ page }) => {
  const { email } = await createRider();
  await page.goto('/reset-password');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send reset link').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  const { oobCodes } = await (await fetch(SENT_EMAILS_URL)).json();
  expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
});

test('a second user on the same phone sees nothing of the first', async ({ page, context, t }) => {
  await context.grantPermissions(['notifications']);
  const firstLogin = await createRider([PRIVATE_PLACE]);
  await openSignedIn({ page, t }, firstLogin, 'favourites');
  await expect.poll(() => readDeviceStorage(page)).toContain('Private Marker');
  await expect.poll(() => countPushTokens(firstLogin)).toBe(1);

  await signOut({ page, t });
  expect(await countPushTokens(firstLogin)).toBe(0);
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`Private Marker|${firstLogin.userId}|${firstLogin.email}`));

  await getButton(page, 'Sign in').click();
  await submitSignIn({ page, t }, await createRider());
  await openTab({ page, t }, 'favourites');
  await expect(page.getByText(t('favourites.empty'))).toBeVisible();
});

test('choosing Maltese translates the app and becomes the language of pushes', async ({ page, t }) => {
  const login = await createRider();
  await openSignedIn({ page, t }, login, 'account');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Malti' }).click();
  await expect(page.getByRole('heading', { name: 'Lingwa' })).toBeVisible();
  const profile = getAdminClients().database.doc(`users/${login.userId}`);
  await expect.poll(async () => (await profile.get()).get('locale')).toBe('mt');
});

test('deleting the account removes it from the server and the phone', async ({ page, t }) => {
  const login = await createRider([PRIVATE_PLACE]);
  await openSignedIn({ page, t }, login, 'account');
  await expect.poll(() => readDeviceStorage(page)).toContain('Private Marker');
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(login.password);
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText(t('account.guestMessage'))).toBeVisible();
  await expect(getAdminClients().auth.getUser(login.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(new RegExp(`Private Marker|${login.userId}`));
});

test("signing out closes the user's saved place on the map", async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider([PRIVATE_PLACE]), 'favourites');
  await page.getByRole('button', { name: 'Private Marker' }).first().click();
  await expect(page.getByRole('heading', { name: 'Private Marker' })).toBeVisible();

  await signOut({ page, t });
  await openTab({ page, t }, 'map');
  await expect(page.getByRole('heading', { name: 'Nearby stops' })).toBeVisible();
});

test('a phone signs out when its account was deleted elsewhere', async ({ page, t }) => {
  const login = await createRider();
  await openSignedIn({ page, t }, login, 'favourites');
  await getAdminClients().auth.deleteUser(login.userId);

  await openTab({ page, t }, 'book');
  await expect(page.getByText(t('bookings.list.guest'))).toBeVisible();
});

test('a wrong password for deleting the account is named as such', async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider(), 'account');
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill('not-the-password');
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('That password isn’t right')).toBeVisible();
});
