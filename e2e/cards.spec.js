import { issueTravelCard } from '../dev/testWallet.js';
import { createRider, getButton, openSignedIn, readDeviceStorage } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getRow, submitLinkForm } from './support/wallet.js';

test('acceptance 8: linking card "12345" shows "Card number must be 10 digits"', async ({ page, t }) => {
  await openSignedIn({ page, t }, await createRider(), 'cards');
  await getButton(page, 'Link travel card').click();
  await submitLinkForm({ page, t }, { cardNumber: '12345' });
  await expect(page.getByText('Card number must be 10 digits')).toBeVisible();
});

test.describe('14 hours ahead of UTC', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test('a linked card shows its details, and its number and birth date are in no storage or URL', async ({
    page,
    t,
  }) => {
    const card = await issueTravelCard({ balanceCents: 1250, transactionCount: 25 });
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    page.on('framenavigated', (frame) => urls.push(frame.url()));
    await openSignedIn({ page, t }, await createRider(), 'cards');
    await getButton(page, 'Link travel card').click();
    await submitLinkForm({ page, t }, card);

    const cardLabel = `Personalised card ending ${card.cardNumber.slice(-4)}, Balance €12.50`;
    await expect(page.getByRole('img', { name: cardLabel })).toBeVisible();
    await expect(page.getByText('New', { exact: true })).toHaveCount(3);
    await expect(page.getByTestId('transaction')).toHaveCount(20);
    await getButton(page, 'Show earlier').click();
    await expect(page.getByTestId('transaction')).toHaveCount(25);
    await getButton(page, 'Set as default').click();
    await getButton(page, 'Back').click();
    await expect(getRow(page, cardLabel)).toHaveAccessibleName(`${cardLabel}, Default`);

    const secrets = new RegExp(`${card.cardNumber}|${card.birthDate}`);
    await expect.poll(() => readDeviceStorage(page)).toContain('cardNumberLast4');
    expect(await readDeviceStorage(page)).not.toMatch(secrets);
    expect(urls.join(' ')).not.toMatch(secrets);
  });
});
