import { expect } from '@playwright/test';
import { getAdminClients } from '../../dev/adminClients.js';
import { TEST_BANK_CARDS } from '../../dev/payments/testBankCards.js';
import { fetchCatalogue } from '../../dev/testWallet.js';
import { getButton, getField, openSignedIn } from './accounts.js';

export const CATALOGUE_URL = /\/account\/v1\/catalogue$/;
export const CONFIRM_URL = /\/account\/v1\/bookings$/;
const READ_BOOKINGS_URL = /\/account\/v1\/bookings[/?]/;
export const QUOTES_URL = /\/account\/v1\/quotes\//;

export const DECLINED_CARD_NUMBER = TEST_BANK_CARDS.find(({ outcome }) => outcome === 'declined').cardNumber;

/** The server's time `minuteCount` minutes from now, in epoch milliseconds. */
export async function getServerTimeMs(minuteCount) {
  return Date.parse((await fetchCatalogue()).now) + minuteCount * 60_000;
}

export async function readBookings({ userId }) {
  const { docs } = await getAdminClients().database.collection('bookings').where('userId', '==', userId).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Passes the server's response body for `url` through `editBody`. */
export function editResponses(page, url, editBody) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}

/** Lets the next confirm request reach the server, and drops its response. Reading a booking fails from then on. */
export async function dropConfirmResponse(page) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
  }
  await page.route(CONFIRM_URL, dropResponse, { times: 1 });
  await page.route(READ_BOOKINGS_URL, (route) => route.abort('connectionreset'));
}

/** The button whose spoken label is a list of parts that starts with `firstPart`. */
export function getRow(page, firstPart) {
  return page.getByRole('button').and(page.locator(`[aria-label^=${JSON.stringify(firstPart)}]`));
}

export function getPayButton({ page, t }) {
  return getButton(page, t('bookings.checkout.pay'));
}

export function expectTicketStatus({ page, t }, status) {
  return expect(page.getByTestId('ticket').getByText(t(`bookings.status.${status}`), { exact: true })).toBeVisible();
}

/** `end` is 'pickup' or 'dropoff'; `location` is a stop or a hotel of the catalogue. */
async function chooseLocation({ page, t }, end, location) {
  await getRow(page, `${t(`bookings.${end}`)},`).click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('textbox').fill(location.code ?? location.name);
  await picker.getByRole('button', { name: location.name }).first().click();
}

/** From the Book tab, opens the form of `service` and chooses its stops or its hotel. */
export async function fillBookingForm({ page, t }, service) {
  const { onDemand, shuttle } = await fetchCatalogue();
  await getRow(page, `${t(`bookings.${service}.title`)}, ${t(`bookings.${service}.description`)}`).click();
  if (service === 'on_demand') await chooseLocation({ page, t }, 'pickup', onDemand.stops[0]);
  await chooseLocation({ page, t }, 'dropoff', service === 'on_demand' ? onDemand.stops.at(-1) : shuttle.hotels[0]);
}

export async function openFilledForm(fixtures, login, service) {
  await openSignedIn(fixtures, login, 'book');
  await fillBookingForm(fixtures, service);
}

export async function increaseCount({ page, t }, labelKey, stepCount) {
  for (let step = 0; step < stepCount; step++) {
    await getButton(page, t('bookings.increase', { label: t(labelKey) })).click();
  }
}

/** Sets the visible form's date and time to `timeMs`, on Malta's wall clock. */
export async function setTravelTime(page, timeMs) {
  const [date, time] = new Date(timeMs).toLocaleString('sv-SE', { timeZone: 'Europe/Malta' }).split(' ');
  await page.locator('input[type=date]:visible').fill(date);
  await page.locator('input[type=time]:visible').fill(time.slice(0, 5));
  await page.locator('input[type=time]:visible').blur();
}

/** Types a bank card into the local payment sheet, and saves it. */
export async function submitPaymentSheet(page, cardNumber = TEST_BANK_CARDS[0].cardNumber) {
  const sheet = page.getByRole('dialog');
  for (const [index, text] of [cardNumber, '1249', '123'].entries()) {
    await sheet.getByRole('textbox').nth(index).fill(text);
  }
  await sheet.getByRole('button').last().click();
}

/** `birthDate` is 'YYYY-MM-DD'. It is typed without leaving the keyboard, as the focus advances by itself. */
export async function submitLinkForm({ page, t }, { cardNumber, birthDate }) {
  await getField(page, t('cards.link.cardNumber')).fill(cardNumber);
  if (birthDate) {
    await getField(page, t('cards.link.day')).focus();
    await page.keyboard.type(birthDate.split('-').reverse().join(''));
  }
  await getButton(page, t('cards.link.submit')).click();
}

export async function cancelOpenBooking({ page, t }) {
  await getButton(page, t('bookings.cancel.action')).click();
  await getButton(page.getByRole('dialog'), t('bookings.cancel.action')).click();
  await expectTicketStatus({ page, t }, 'cancelled');
}
