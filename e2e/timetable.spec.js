import { getAlertPath } from '@waslet/core/api/paths.js';
import { expect, test } from './support/fixtures.js';
import { advanceTime, fetchAnswer, fetchDepartures, findBusyStop, getStopUrl, openStop } from './support/stops.js';

const BEFORE_MIDNIGHT_MS = Date.parse('2026-03-10T22:55Z');
const AFTER_MIDNIGHT_MS = Date.parse('2026-03-10T23:05Z');

const getTimes = (page) => page.getByTestId('timetable-time');
const getSelectedDay = (page) => page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio', { checked: true });

test("after midnight, the timetable starts with the rest of the night's buses", async ({ page, operator }) => {
  const stop = await findBusyStop();
  await operator.setClock({ nowMs: AFTER_MIDNIGHT_MS });
  const { routeId } = (await fetchDepartures(stop)).find(({ serviceDate }) => serviceDate === '2026-03-10');
  await page.goto(`${getStopUrl(stop)}/timetable?routeId=${routeId}`);

  await expect(getTimes(page).first()).toHaveText(/^00:/);
});

test('a timetable that stays open over midnight moves to the new day', async ({ page, operator }) => {
  const stop = await findBusyStop();
  await operator.setClock({ nowMs: BEFORE_MIDNIGHT_MS });
  await page.clock.install();
  await page.goto(`${getStopUrl(stop)}/timetable`);
  await expect(getSelectedDay(page)).toContainText(/10\sMar/);

  await advanceTime({ page, operator }, AFTER_MIDNIGHT_MS - BEFORE_MIDNIGHT_MS);
  await expect(getSelectedDay(page)).toContainText(/11\sMar/);
  await expect(getTimes(page).first()).not.toHaveAccessibleName(/next day/);
});

for (const [control, goBack] of [
  ['Close', (page) => page.getByRole('button', { name: 'Close' }).click()],
  ["the browser's Back", (page) => page.goBack()],
]) {
  test(`${control} on a run returns to the timetable's chosen day`, async ({ page }) => {
    await openStop(page, await findBusyStop());
    await page.getByRole('button', { name: 'Full timetable' }).click();
    await page.getByRole('radio', { name: /12\sMar/ }).click();
    await getTimes(page).first().click();
    await expect(page).toHaveURL(/\/routes\//);

    await goBack(page);
    await expect(getSelectedDay(page)).toContainText(/12\sMar/);
  });
}

test("a closed stop's timetable shows the closure", async ({ page }) => {
  const { alert } = await fetchAnswer(getAlertPath('closed-stop'));
  await page.goto(`${getStopUrl({ id: alert.stopIds[0] })}/timetable`);

  await expect(page.getByRole('button', { name: alert.title })).toBeVisible();
});

test('the map beneath the timetable cannot take the focus', async ({ page }) => {
  await openStop(page, await findBusyStop());
  await expect(page.locator('canvas')).toBeVisible();
  await page.getByRole('button', { name: 'Full timetable' }).click();

  await expect(page.locator('canvas')).toBeHidden();
});
