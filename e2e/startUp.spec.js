import { expect, test } from './support/fixtures.js';

test("a failed download of the app's bundle shows a message, and Retry opens the app", async ({ page }) => {
  const isAppBundle = (request) => request.resourceType() === 'script' && request.url().includes('/index');
  let bundleCount = 0;
  // The first bundle starts the map, and the second is the app.
  await page.route('**/*', (route) =>
    isAppBundle(route.request()) && ++bundleCount === 2 ? route.abort() : route.fallback(),
  );
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.getByRole('link', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Nearby stops' })).toBeVisible();
});

test.describe('on a phone set to Maltese', () => {
  test.use({ locale: 'mt-MT' });

  test("the document's language is Maltese", async ({ page }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'mt');
  });
});
