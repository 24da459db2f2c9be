import { QUOTE_LIFETIME_MS } from '@waslet/core/bookings/rules.js';
import { addPaymentMethod } from '../dev/testWallet.js';
import { createRider, getButton, readDeviceStorage } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { advanceTime } from './support/stops.js';
import {
  CONFIRM_URL,
  DECLINED_CARD_NUMBER,
  dropConfirmResponse,
  expectTicketStatus,
  fillBookingForm,
  getPayButton,
  openFilledForm,
  readBookings,
} from './support/wallet.js';

test('a declined card fails the booking, and another card books the same trip', async ({ page, t }) => {
  const login = await createRider();
  await addPaymentMethod(login, { cardNumber: DECLINED_CARD_NUMBER });
  await addPaymentMethod(login);
  await openFilledForm({ page, t }, login, 'on_demand');
  await getPayButton({ page, t }).click();
  await expect(page.getByText('your card was declined')).toBeVisible();
  await expect(page.getByText('Nothing was charged.')).toBeVisible();

  await getButton(page, 'Choose how to pay').click();
  await page.getByRole('radio', { name: 'ending 4242' }).click();
  await getPayButton({ page, t }).click();
  await expectTicketStatus({ page, t }, 'confirmed');
  const [first, second] = await readBookings(login);
  expect([first.status, second.status].sort()).toEqual(['confirmed', 'failed']);
  expect(second).toMatchObject({ travelAt: first.travelAt, pickup: first.pickup, dropoff: first.dropoff });
});

test('an expired quote cannot be paid until one tap renews it', async ({ page, t, operator }) => {
  const login = await createRider();
  await addPaymentMethod(login);
  await page.clock.install();
  await openFilledForm({ page, t }, login, 'on_demand');
  await expect(page.getByRole('timer')).toHaveText(/^Price held for 4:\d\d$/);

  await advanceTime({ page, operator }, QUOTE_LIFETIME_MS);
  await expect(page.getByText('This price has expired')).toBeVisible();
  await expect(getPayButton({ page, t })).toBeDisabled();
  await getButton(page, 'Renew price').click();
  await getPayButton({ page, t }).click();
  await expectTicketStatus({ page, t }, 'confirmed');
});

test('after a lost reply and a restart, the form is blocked and the retry books once', async ({ page, t }) => {
  const login = await createRider();
  await addPaymentMethod(login);
  await openFilledForm({ page, t }, login, 'shuttle');
  await dropConfirmResponse(page);
  await getPayButton({ page, t }).dblclick();
  await expectTicketStatus({ page, t }, 'unknown');
  const [booking] = await readBookings(login);
  await expect.poll(() => readDeviceStorage(page)).toContain(booking.id);

  await page.goto('/book');
  await fillBookingForm({ page, t }, 'shuttle');
  await expect(getPayButton({ page, t })).toBeDisabled();
  await getButton(page, t('bookings.checkout.openUnsettled')).click();
  await getButton(page, 'Finish this payment').click();
  await expectTicketStatus({ page, t }, 'confirmed');
  expect(await readBookings(login)).toMatchObject([{ id: booking.id, status: 'confirmed' }]);
});

test('a payment that is declined after the rider has left the form is reported', async ({ page, t }) => {
  const login = await createRider();
  await addPaymentMethod(login, { cardNumber: DECLINED_CARD_NUMBER });
  await openFilledForm({ page, t }, login, 'shuttle');
  const heldRoute = new Promise((resolve) => page.route(CONFIRM_URL, resolve, { times: 1 }));
  await getPayButton({ page, t }).click();
  const confirmRoute = await heldRoute;
  await getButton(page, 'Back').click();
  await confirmRoute.continue();

  await expect(page.getByRole('alert')).toContainText('your card was declined');
  await getButton(page, 'Open it').click();
  await expectTicketStatus({ page, t }, 'failed');
});
