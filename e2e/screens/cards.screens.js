import { addPaymentMethod, linkTravelCard } from '../../dev/testWallet.js';
import { createRider, getButton, openSignedIn } from '../support/accounts.js';
import { defineScreen } from '../support/screens.js';
import { CATALOGUE_URL, editResponses, getRow, submitLinkForm } from '../support/wallet.js';

const WALLET_URL = /\/account\/v1\/wallet$/;
const TRANSACTIONS_URL = /\/transactions\?/;

async function openFilledCards({ page, t }) {
  const login = await createRider();
  await linkTravelCard(login);
  await linkTravelCard(login, { type: 'flex', balanceCents: 100, hasOffers: false, transactionCount: 0 });
  await addPaymentMethod(login);
  await addPaymentMethod(login, { cardNumber: '5555555555554444', isExpired: true });
  await openSignedIn({ page, t }, login, 'cards');
  await getRow(page, t('cards.brands.visa')).waitFor();
}

async function openCard({ page, t }, brand) {
  await openFilledCards({ page, t });
  await getRow(page, t(`cards.brands.${brand}`)).click();
}

async function openCardsAction({ page, t }, labelKey) {
  await openSignedIn({ page, t }, await createRider(), 'cards');
  await getButton(page, t(labelKey)).click();
}

defineScreen('cards', openFilledCards);

defineScreen('cards-empty', async ({ page, t }) => {
  await page.goto('/cards');
  await page.getByText(t('cards.noTravelCards')).waitFor();
});

defineScreen('cards-loading', async ({ page, t }) => {
  await page.route(WALLET_URL, () => {});
  await openSignedIn({ page, t }, await createRider(), 'cards');
  await page.getByRole('progressbar').waitFor();
});

defineScreen('cards-error', async ({ page, t }) => {
  await page.route(WALLET_URL, (route) => route.fulfill({ status: 500 }));
  await openSignedIn({ page, t }, await createRider(), 'cards');
  await getButton(page, t('common.retry')).waitFor();
});

defineScreen('cards-offline', async ({ page, t, firebasePorts }) => {
  await openFilledCards({ page, t });
  await firebasePorts.block();
  await page.reload();
  await page.getByText(t('cards.offline')).waitFor();
});

defineScreen('cards-not-configured', async ({ page, t }) => {
  await editResponses(page, CATALOGUE_URL, (body) => ({
    ...body,
    isPaymentConfigured: false,
    isCardServiceConfigured: false,
  }));
  await page.goto('/cards');
  await page.getByText(t('errors.payment_not_configured')).waitFor();
});

defineScreen('cards-payment-sheet', (fixtures) => openCardsAction(fixtures, 'cards.addMethod'));

defineScreen('card-link', async ({ page, t }) => {
  await page.goto('/link-card');
  await getButton(page, t('cards.link.submit')).waitFor();
});

defineScreen('card-link-invalid', async (fixtures) => {
  await openCardsAction(fixtures, 'cards.link.title');
  await submitLinkForm(fixtures, { cardNumber: '12345', birthDate: '1990-02-30' });
});

defineScreen('card-detail', async ({ page, t }) => {
  await openCard({ page, t }, 'personalised');
  await page.getByTestId('transaction').first().waitFor();
});

defineScreen('card-detail-history', async ({ page, t }) => {
  await openCard({ page, t }, 'personalised');
  await getButton(page, t('cards.history.more')).scrollIntoViewIfNeeded();
});

defineScreen('card-detail-empty', async ({ page, t }) => {
  await openCard({ page, t }, 'flex');
  await page.getByText(t('cards.history.empty')).waitFor();
});

defineScreen('card-detail-error', async ({ page, t }) => {
  await page.route(TRANSACTIONS_URL, (route) => route.fulfill({ status: 503 }));
  await editResponses(page, WALLET_URL, ({ wallet }) => ({
    wallet: { ...wallet, travelCards: wallet.travelCards.map((card) => ({ ...card, balanceCents: null })) },
  }));
  await openCard({ page, t }, 'flex');
  await getButton(page, t('common.retry')).waitFor();
});

defineScreen('card-detail-unlink', async ({ page, t }) => {
  await openCard({ page, t }, 'flex');
  await getButton(page, t('cards.unlink.action')).click();
});

defineScreen('card-detail-expired', (fixtures) => openCard(fixtures, 'mastercard'));
