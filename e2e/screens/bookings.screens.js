import { addPaymentMethod, createBooking, expireQuotes, linkTravelCard } from '../../dev/testWallet.js';
import { createRider, getButton, openSignedIn, openTab } from '../support/accounts.js';
import { tapMark } from '../support/map.js';
import { defineScreen } from '../support/screens.js';
import {
  cancelOpenBooking,
  CATALOGUE_URL,
  DECLINED_CARD_NUMBER,
  dropConfirmResponse,
  editResponses,
  expectTicketStatus,
  getPayButton,
  getRow,
  getServerTimeMs,
  increaseCount,
  openFilledForm,
  QUOTES_URL,
  setTravelTime,
} from '../support/wallet.js';

const LIST_URL = /\/account\/v1\/bookings\?/;
const TICKET_URL = /\/account\/v1\/bookings\/[^/]+$/;

async function openBookings({ page, t }) {
  const login = await createRider();
  await createBooking(login, { travelAtMs: await getServerTimeMs(45), seats: 2 });
  await createBooking(login, { service: 'shuttle', seats: 2, luggage: 4, reference: 'KM 101' });
  await createBooking(login, { sourceId: await addPaymentMethod(login, { cardNumber: DECLINED_CARD_NUMBER }) });
  await openSignedIn({ page, t }, login, 'book');
  await getRow(page, t('bookings.kinds.airport')).waitFor();
}

async function openPastBookings({ page, t }) {
  await openBookings({ page, t });
  await page.getByRole('radio', { name: t('bookings.list.past') }).click();
  await page.getByText(t('bookings.status.failed')).waitFor();
}

async function openShuttleTicket({ page, t }) {
  await openBookings({ page, t });
  await getRow(page, t('bookings.kinds.airport')).click();
}

/** The ticket's answer is edited to have `status`, which would otherwise need the shared clock or a stalled charge. */
async function openTicketWithStatus({ page, t }, status) {
  await editResponses(page, LIST_URL, (body) => ({ ...body, bookings: [] }));
  await editResponses(page, TICKET_URL, (body) => ({ ...body, booking: { ...body.booking, status } }));
  const login = await createRider();
  const { id } = await createBooking(login);
  await openSignedIn({ page, t }, login, 'book');
  await page.goto(`/bookings/${id}`);
  await expectTicketStatus({ page, t }, status);
}

/** Opens `path` with no answer to the requests that match `pendingUrl`. */
async function openLoading(page, path, pendingUrl) {
  await page.route(pendingUrl, () => {});
  await page.goto(path);
  await page.getByRole('progressbar').first().waitFor();
}

async function openPayableForm({ page, t }, service) {
  const login = await createRider();
  await addPaymentMethod(login);
  await linkTravelCard(login, { type: 'flex', balanceCents: 100 });
  await openFilledForm({ page, t }, login, service);
  await page.getByRole('radio', { name: '4242' }).waitFor();
  return login;
}

async function openExpiredQuotes({ page, t }) {
  const login = await openPayableForm({ page, t }, 'on_demand');
  await page.getByRole('timer').waitFor();
  await expireQuotes(login);
  await getPayButton({ page, t }).click();
  await getButton(page, t('bookings.quotes.renew')).waitFor();
}

async function openPicker({ page, t }, path, end) {
  await page.goto(path);
  await getRow(page, `${t(`bookings.${end}`)},`).click();
}

defineScreen('book', openBookings);
defineScreen('book-past', openPastBookings);

defineScreen('book-guest', async ({ page, t }) => {
  await page.goto('/book');
  await page.getByText(t('bookings.list.guest')).waitFor();
});

defineScreen('book-empty', async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider(), 'book');
  await page.getByText(t('bookings.list.upcomingEmpty')).waitFor();
});

defineScreen('book-loading', async ({ page, t }) => {
  await page.route(LIST_URL, () => {});
  await openSignedIn({ page, t }, await createRider(), 'book');
  await page.getByRole('progressbar').waitFor();
});

defineScreen('book-error', async ({ page, t }) => {
  await page.route(LIST_URL, (route) => route.fulfill({ status: 500 }));
  await openSignedIn({ page, t }, await createRider(), 'book');
  await getButton(page, t('common.retry')).waitFor();
});

defineScreen('book-offline', async ({ page, t, firebasePorts }) => {
  await openBookings({ page, t });
  await firebasePorts.block();
  await page.reload();
  await page.getByText(t('bookings.offline')).waitFor();
});

defineScreen('on-demand-loading', ({ page }) => openLoading(page, '/book/on-demand', CATALOGUE_URL));

defineScreen('on-demand-invalid', async ({ page, t }) => {
  await page.goto('/book/on-demand');
  await getButton(page, t('bookings.checkout.continue')).click();
});

defineScreen('on-demand-stops', (fixtures) => openPicker(fixtures, '/book/on-demand', 'pickup'));

defineScreen('on-demand-map', async ({ page, t }) => {
  await openPicker({ page, t }, '/book/on-demand', 'pickup');
  await page.getByRole('radio', { name: t('bookings.stops.map') }).click();
  await tapMark(page, 'stop');
});

defineScreen('on-demand-quotes', async ({ page, t }) => {
  await openPayableForm({ page, t }, 'on_demand');
  await page.getByRole('timer').scrollIntoViewIfNeeded();
});

defineScreen('on-demand-sold-out', async ({ page, t }) => {
  await editResponses(page, QUOTES_URL, () => ({ quotes: [] }));
  await openPayableForm({ page, t }, 'on_demand');
  await page.getByText(t('bookings.quotes.none')).scrollIntoViewIfNeeded();
});

defineScreen('on-demand-expired', openExpiredQuotes);

defineScreen('on-demand-new-price', async ({ page, t }) => {
  await openExpiredQuotes({ page, t });
  const fare = { priceCents: 350, fareItems: [{ kind: 'seat', quantity: 1, unitCents: 350, totalCents: 350 }] };
  await editResponses(page, QUOTES_URL, ({ quotes }) => ({ quotes: quotes.map((quote) => ({ ...quote, ...fare })) }));
  await getButton(page, t('bookings.quotes.renew')).click();
  await page.getByRole('timer').waitFor();
});

defineScreen('shuttle', (fixtures) => openPayableForm(fixtures, 'shuttle'));
defineScreen('shuttle-loading', ({ page }) => openLoading(page, '/book/shuttle', CATALOGUE_URL));
defineScreen('shuttle-hotels', (fixtures) => openPicker(fixtures, '/book/shuttle', 'dropoff'));

defineScreen('shuttle-fare', async ({ page, t }) => {
  await openPayableForm({ page, t }, 'shuttle');
  await increaseCount({ page, t }, 'bookings.shuttle.luggage', 2);
  await page.getByText(t('bookings.fare.total')).scrollIntoViewIfNeeded();
});

defineScreen('shuttle-too-soon', async ({ page }) => {
  await page.goto('/book/shuttle');
  await setTravelTime(page, await getServerTimeMs(180));
});

defineScreen('shuttle-not-configured', async ({ page, t }) => {
  await editResponses(page, CATALOGUE_URL, (body) => ({ ...body, isPaymentConfigured: false }));
  await page.goto('/book/shuttle');
  await page.getByText(t('errors.payment_not_configured')).waitFor();
});

defineScreen('ticket', openShuttleTicket);
defineScreen('ticket-pending', (fixtures) => openTicketWithStatus(fixtures, 'pending_payment'));
defineScreen('ticket-completed', (fixtures) => openTicketWithStatus(fixtures, 'completed'));

defineScreen('ticket-loading', async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider(), 'book');
  await openLoading(page, '/bookings/unanswered', TICKET_URL);
});

defineScreen('ticket-cancel-closed', async ({ page, t }) => {
  await openBookings({ page, t });
  await page.getByText(t('bookings.status.confirmed')).first().click();
});

defineScreen(
  'ticket-clock-change',
  async ({ page, t, operator }) => {
    await operator.setClock({ nowMs: Date.parse('2026-10-24T18:00Z') });
    const login = await createRider();
    const { id } = await createBooking(login, { travelAtMs: Date.parse('2026-10-25T01:15Z') });
    await openSignedIn({ page, t }, login, 'book');
    await page.goto(`/bookings/${id}`);
    await page.getByText(t('bookings.clockChange.second', { time: '02:15' })).waitFor();
  },
  { changesOperator: true },
);

defineScreen('ticket-cancelled', async (fixtures) => {
  await openShuttleTicket(fixtures);
  await cancelOpenBooking(fixtures);
});

defineScreen('ticket-failed', async ({ page, t }) => {
  await openPastBookings({ page, t });
  await page.getByText(t('bookings.status.failed')).click();
});

defineScreen('ticket-unknown', async ({ page, t }) => {
  await openPayableForm({ page, t }, 'shuttle');
  await dropConfirmResponse(page);
  await getPayButton({ page, t }).click();
  await expectTicketStatus({ page, t }, 'unknown');
});

defineScreen('ticket-offline', async ({ page, t, firebasePorts }) => {
  await openShuttleTicket({ page, t });
  await firebasePorts.block();
  await page.reload();
  await page.getByText(t('bookings.ticket.offline')).waitFor();
});

defineScreen('account-delete-bookings', async ({ page, t }) => {
  await openBookings({ page, t });
  await openTab({ page, t }, 'account');
  await getButton(page, t('account.deletion.title')).click();
  await page.getByText(t('bookings.deletion.forfeited', { count: 1 })).waitFor();
});
