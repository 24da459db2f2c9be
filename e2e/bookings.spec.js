import { findBaseCents } from '@waslet/core/bookings/fare.js';
import { addPaymentMethod, createBooking, fetchCatalogue, linkTravelCard } from '../dev/testWallet.js';
import {
  createRider,
  getButton,
  getField,
  openSignedIn,
  openTab,
  readDeviceStorage,
  submitSignUp,
} from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { advanceTime } from './support/stops.js';
import {
  cancelOpenBooking,
  CONFIRM_URL,
  expectTicketStatus,
  fillBookingForm,
  getPayButton,
  getRow,
  getServerTimeMs,
  increaseCount,
  openFilledForm,
  readBookings,
  setTravelTime,
  submitPaymentSheet,
} from './support/wallet.js';

const MINUTE_MS = 60_000;

const getConfirmedRows = (page) => page.getByRole('button', { name: ', Confirmed, ' });

test('acceptance 9: a €1.00 travel card is refused for a €3.00 seat, and the booking is failed', async ({
  page,
  t,
}) => {
  const login = await createRider();
  await linkTravelCard(login, { balanceCents: 100 });
  await openFilledForm({ page, t }, login, 'on_demand');
  await expect(page.getByRole('radio', { name: 'Balance €1.00' })).toBeChecked();
  await getPayButton({ page, t }).click();

  await expect(page.getByText('insufficient balance')).toBeVisible();
  await expectTicketStatus({ page, t }, 'failed');
  expect(await readBookings(login)).toMatchObject([{ status: 'failed', priceCents: 300 }]);
});

test('acceptance 10: a seat 2 hours ahead is cancelled, and at 45 minutes Cancel is disabled', async ({ page, t }) => {
  const login = await createRider();
  await createBooking(login, { travelAtMs: await getServerTimeMs(45) });
  await createBooking(login, { travelAtMs: await getServerTimeMs(120) });
  await openSignedIn({ page, t }, login, 'book');

  await getConfirmedRows(page).nth(1).click();
  await cancelOpenBooking({ page, t });
  await expect(page.getByText('€3.00 was refunded')).toBeVisible();

  await getButton(page, 'Back').click();
  await getConfirmedRows(page).click();
  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
});

test('acceptance 11: a shuttle for 2 passengers with 4 bags costs base × 2 + €4', async ({ page, t }) => {
  const { fares, hotels } = (await fetchCatalogue()).shuttle;
  const expectedCents = findBaseCents(fares, 'airport', hotels[0].zone) * 2 + 400;
  const login = await createRider();
  await addPaymentMethod(login);
  await openFilledForm({ page, t }, login, 'shuttle');
  await increaseCount({ page, t }, 'bookings.shuttle.seats', 1);
  await increaseCount({ page, t }, 'bookings.shuttle.luggage', 3);
  await expect(page.getByText('2 extra bags × €2.00')).toBeVisible();
  await expect(page.getByTestId('price')).toContainText(`€${(expectedCents / 100).toFixed(2)}`);

  await getPayButton({ page, t }).click();
  await expectTicketStatus({ page, t }, 'confirmed');
  expect(await readBookings(login)).toMatchObject([{ seats: 2, luggage: 4, priceCents: expectedCents }]);
});

test('acceptance 12: offline, booking and linking are disabled, and a saved ticket opens', async ({
  page,
  t,
  firebasePorts,
}) => {
  const login = await createRider();
  const booking = await createBooking(login);
  await openSignedIn({ page, t }, login, 'account');
  await expect.poll(() => readDeviceStorage(page)).toContain(booking.id);
  await expect.poll(() => readDeviceStorage(page)).toContain('paymentMethods');
  await firebasePorts.block();
  await page.goto('/cards');

  await expect(getButton(page, 'Link travel card')).toBeDisabled();
  await openTab({ page, t }, 'book');
  await expect(page.getByText('Offline – booking needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: t('bookings.on_demand.description') })).toBeDisabled();
  await expect(getRow(page, 'Shuttle')).toBeDisabled();
  await getConfirmedRows(page).click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toBeDisabled();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', permissions: [] });

  test('a guest books a shuttle in Malta time, signs up on the way, and starts the return', async ({ page, t }) => {
    const travelAtMs = Math.floor((await getServerTimeMs(10 * 24 * 60)) / MINUTE_MS) * MINUTE_MS;
    const maltaClock = new Date(travelAtMs).toLocaleTimeString('en-GB', {
      timeZone: 'Europe/Malta',
      timeStyle: 'short',
    });
    const [hotel] = (await fetchCatalogue()).shuttle.hotels;
    await page.goto('/book');
    await fillBookingForm({ page, t }, 'shuttle');
    await setTravelTime(page, travelAtMs);
    await increaseCount({ page, t }, 'bookings.shuttle.seats', 2);
    await getField(page, 'Flight number (optional)').fill('KM 101');

    await getButton(page, 'Sign in to book').click();
    await submitSignUp({ page, t });
    await getButton(page, 'Add a card to pay').click();
    await submitPaymentSheet(page);
    const confirmation = page.waitForResponse(CONFIRM_URL);
    await getPayButton({ page, t }).click();

    expect((await (await confirmation).json()).booking).toMatchObject({
      status: 'confirmed',
      hotelId: hotel.id,
      travelAt: new Date(travelAtMs).toISOString(),
      seats: 3,
      reference: 'KM 101',
    });
    await expect(page.getByTestId('ticket')).toContainText(`Malta time${maltaClock}`);

    await getButton(page, 'Book return').click();
    await expect(page.getByRole('radio', { name: 'To the airport' })).toBeChecked();
    await expect(getRow(page, `Pickup, ${hotel.name}`)).toBeVisible();
  });
});

test("an open list calls tomorrow's ride today's after midnight", async ({ page, t, operator }) => {
  const login = await createRider();
  await createBooking(login, { travelAtMs: Date.parse('2026-03-11T09:00Z') });
  await page.clock.install();
  await openSignedIn({ page, t }, login, 'book');
  await expect(getConfirmedRows(page)).toContainText('Tomorrow, 10:00');

  await advanceTime({ page, operator }, 15 * 60 * MINUTE_MS);
  await expect(getConfirmedRows(page)).toContainText('Today, 10:00');
});

test('a filled form asks before the planner closes it', async ({ page, t }) => {
  await openFilledForm({ page, t }, await createRider(), 'shuttle');
  await setTravelTime(page, await getServerTimeMs(60));
  await getButton(page, t('bookings.shuttle.publicBus')).click();

  await getButton(page.getByRole('dialog'), 'Leave').click();
  await expect(page).toHaveURL(/\/plan\?/);
});
