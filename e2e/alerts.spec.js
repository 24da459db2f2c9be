import { getAlertsPath } from '@waslet/core/api/paths.js';
import { expect, test } from './support/fixtures.js';
import { tapMark } from './support/map.js';
import { waitForSavedTimetable } from './support/savedTimetable.js';
import { fetchAnswer, findStop } from './support/stops.js';

const ALERT = {
  id: 'festa/2027 #1',
  title: 'Festa closes <b>Republic Street</b>',
  description: 'Buses are diverted until the procession ends.',
  severity: 'severe',
};

test('a caution sign opens its alert, with text, routes, stops and period', async ({ page, operator, startTimeMs }) => {
  const stop = await findStop(({ departures }) => departures.length > 0);
  await operator.setDisruptions({ isEnabled: false });
  await operator.publishAlert({
    ...ALERT,
    routeIds: stop.routeIds.slice(0, 1),
    stopIds: [stop.id],
    startsAtMs: Date.parse('2020-01-15T07:30:00Z'),
    endsAtMs: startTimeMs + 3_600_000,
  });
  await page.context().setGeolocation({ latitude: stop.lat, longitude: stop.lon });
  await page.goto('/');
  await expect(page.getByRole('button', { name: `Severe disruption: ${ALERT.title}` })).toBeVisible();
  await tapMark(page, 'alert', ALERT.id);

  await expect(page.getByRole('heading', { name: ALERT.title })).toBeVisible();
  await expect(page.getByText(ALERT.description)).toBeVisible();
  await expect(page.getByText(/^15 Jan 2020, \d\d:30$/)).toBeVisible();
  await expect(page.getByText('Today, 11:00')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Route / })).toHaveCount(1);
  await page.getByRole('button', { name: stop.code }).click();
  await expect(page.getByRole('heading', { name: stop.name })).toBeVisible();
});

test('an alert that has ended says so, and leaves the list', async ({ page, operator }) => {
  await operator.setDisruptions({ isEnabled: false });
  await operator.publishAlert(ALERT);
  await page.goto('/alerts');
  const alertCard = page.getByRole('button', { name: ALERT.title });
  await expect(alertCard).toContainText('Whole network');

  await operator.endAlert({ id: ALERT.id });
  await expect.poll(async () => (await fetchAnswer(getAlertsPath())).alerts).toEqual([]);
  await alertCard.click();
  await expect(page.getByText('This alert has ended')).toBeVisible();
  await page.getByRole('button', { name: 'See current alerts' }).click();
  await expect(page.getByText('No service alerts')).toBeVisible();
});

test('offline, an alert opens from the saved list', async ({ page, firebasePorts }) => {
  await page.goto('/alerts');
  await waitForSavedTimetable(page);
  const alertCard = page.getByRole('button', { name: /^Severe disruption/ }).first();
  await expect(alertCard).toBeVisible();

  await firebasePorts.block();
  await alertCard.click();
  await expect(page.getByText('Offline – alerts may be out of date').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Stops affected' })).toBeVisible();
});

test("without the operator's alert feed, the list does not claim that all is well", async ({ page }) => {
  await page.route('**/v1/alerts?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), realtime: 'none', alerts: [], routes: [] } });
  });
  await page.goto('/alerts');

  await expect(page.getByText('The operator’s service alerts aren’t available')).toBeVisible();
});
