import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { describeSubject, getFavouriteKey } from '@waslet/core/favourites/favourite.js';
import { getAdminClients } from '../../dev/adminClients.js';
import { runScheduledFunction } from '../../dev/stack/scheduledFunctions.js';
import { createTestLogin } from '../../dev/testLogin.js';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** `tab` is 'map', 'favourites', 'book', 'cards' or 'account'. */
export function openTab({ page, t }, tab) {
  return page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
}

/** Creates a login with `favourites`, each `{ kind, subject, notify }`. */
export async function createRider(favourites = []) {
  const login = await createTestLogin();
  const entries = favourites.map(({ kind, subject, notify = false }, index) => {
    const createdAt = new Date(index).toISOString();
    const favourite = { ...describeSubject(kind, subject), id: randomUUID(), notify, createdAt };
    return [getFavouriteKey(favourite), favourite];
  });
  await getAdminClients()
    .database.doc(`favourites/${login.userId}`)
    .set({ entries: Object.fromEntries(entries) });
  return login;
}

export async function submitSignIn({ page, t }, { email, password }) {
  await getField(page, t('account.email')).fill(email);
  await getField(page, t('account.password')).fill(password);
  await getButton(page, t('account.signIn')).click();
}

/** From the Sign-in page, creates a new account through the form. */
export async function submitSignUp(
  { page, t },
  { displayName = 'New Rider', email = `${randomUUID()}@waslet.test` } = {},
) {
  await getButton(page, t('account.signUpLink')).click();
  await getField(page, t('account.name')).fill(displayName);
  await getField(page, t('account.email')).fill(email);
  await getField(page, t('account.password')).fill(randomUUID());
  await getButton(page, t('account.signUp')).click();
}

/** Loads the app, signs `login` in, and opens `tab`. */
export async function openSignedIn({ page, t }, login, tab) {
  await page.goto('/account');
  await getButton(page, t('account.signIn')).click();
  await submitSignIn({ page, t }, login);
  await expect(getButton(page, t('account.editName'))).toBeVisible();
  await openTab({ page, t }, tab);
}

export async function signOut({ page, t }) {
  await openTab({ page, t }, 'account');
  await getButton(page, t('account.signOut')).click();
  await getButton(page.getByRole('dialog'), t('account.signOut')).click();
  await expect(page.getByText(t('account.guestMessage'))).toBeVisible();
}

export function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify(globalThis.localStorage));
}

export async function countPushTokens({ userId }) {
  return (await getAdminClients().database.collection('pushTokens').where('userId', '==', userId).get()).size;
}

/** Waits until the server can notify `login`, publishes `alert` under a new id, and runs the fan-out. */
export async function pushAlert(operator, login, alert) {
  const subscription = getAdminClients().database.doc(`subscriptions/${login.userId}`);
  await expect.poll(async () => (await subscription.get()).exists && (await countPushTokens(login)) > 0).toBe(true);
  const id = randomUUID();
  await operator.publishAlert({ id, ...alert });
  await runScheduledFunction('fanOutAlerts');
  return id;
}
