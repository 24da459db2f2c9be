import { expect, test } from './support/fixtures.js';

test('a chosen result opens, and stays a recent search across a reload until cleared', async ({ page }) => {
  const stopResult = page.getByRole('button', { name: /^Ċirkewwa, bus stop/ }).first();
  await page.goto('/search');
  await page.getByRole('searchbox').fill('cirkewwa');
  await stopResult.click();
  await expect(page.getByRole('heading', { name: 'Ċirkewwa' })).toBeVisible();

  await page.goto('/search');
  await expect(stopResult).toBeVisible();
  await page.getByRole('button', { name: 'Clear recent searches' }).click();
  await expect(stopResult).toBeHidden();
});

test('a late reply to an earlier text does not replace the current results', async ({ page }) => {
  const earlierUrl = /\/v1\/search\?q=mosta/;
  const currentResult = page.getByRole('button', { name: /Sliema, Town/ });
  const heldRoute = new Promise((resolve) => page.route(earlierUrl, resolve));
  await page.goto('/search');
  await page.getByRole('searchbox').fill('mosta');
  const earlierRoute = await heldRoute;
  await page.getByRole('searchbox').fill('sliema');
  await expect(currentResult).toBeVisible();

  await earlierRoute.continue();
  await (await earlierRoute.request().response()).finished();
  await expect(currentResult).toBeVisible();
  await expect(page.getByRole('button', { name: /Mosta, Town/ })).toBeHidden();
});
