import { expect, test } from './support/fixtures.js';
import { chooseEnd, findEnds, getButton, getOptionCards, openResults } from './support/journeys.js';
import { getDrawnMarks } from './support/map.js';
import { waitForSavedTimetable } from './support/savedTimetable.js';

/** The query of each journey search that `page` sends from now on. */
function recordSearches(page) {
  const queries = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname.endsWith('/v1/journeys')) queries.push(Object.fromEntries(searchParams));
  });
  return queries;
}

const readTimeRange = async (card) => (await card.textContent()).match(/\d\d:\d\d – \d\d:\d\d/)[0];

test('acceptance 5: equal From and To show a validation error and send no request', async ({ page }) => {
  const searches = recordSearches(page);
  await page.goto('/plan');
  await chooseEnd(page, 'From', 'Mosta');
  await chooseEnd(page, 'To', 'Mosta');
  await getButton(page, 'Search').click();

  await expect(page.getByRole('alert')).toHaveText('From and To must be at least 100 m apart');
  expect(searches).toEqual([]);
});

test('a search leads to an itinerary whose link survives a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Plan' }).click();
  await chooseEnd(page, 'To', 'Mosta');
  await getButton(page, 'Search').click();
  await expect(getOptionCards(page)).toHaveCount(5);
  await expect.poll(async () => (await getDrawnMarks(page, 'line')).length).toBeGreaterThan(1);

  const firstTimeRange = await readTimeRange(getOptionCards(page).first());
  await getButton(page, 'Later').click();
  await expect(page.getByRole('heading', { name: 'Later journeys' })).toBeVisible();
  const laterTimeRange = await readTimeRange(getOptionCards(page).first());
  expect(laterTimeRange.localeCompare(firstTimeRange)).toBe(1);

  await getOptionCards(page).first().click();
  await expect(page).toHaveURL(/\/itinerary\?/);
  await page.reload();
  await expect(page.getByRole('heading', { name: laterTimeRange })).toBeVisible();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an arrive-by time is validated and sent in the time zone of the network', async ({ page, startTimeMs }) => {
    const searches = recordSearches(page);
    await page.goto('/plan');
    await chooseEnd(page, 'To', 'Mosta');
    await page.getByRole('radio', { name: 'Arrive by' }).click();

    await page.getByLabel('Arrive by, time').fill('09:00');
    await getButton(page, 'Search').click();
    await expect(page.getByRole('alert')).toHaveText('That time has already passed');
    expect(searches).toEqual([]);

    await page.getByLabel('Arrive by, time').fill('18:00');
    await getButton(page, 'Search').click();
    await expect(getOptionCards(page).last()).toContainText(/– (17:\d\d|18:00)/);
    await expect(page.getByText('Arrive by 18:00 · Today · Malta time')).toBeVisible();
    expect(searches[0].arriveBy).toBe(new Date(startTimeMs + 8 * 3_600_000).toISOString());
  });
});

test('preferences apply to a search after a restart', async ({ page }) => {
  const searches = recordSearches(page);
  await page.goto('/plan');
  await page.getByRole('button', { name: 'Journey preferences' }).click();
  await page.getByRole('radio', { name: 'Slow' }).click();
  await page.getByRole('switch', { name: 'Step-free' }).click();
  await getButton(page, 'Done').click();

  await openResults(page, await findEnds('Mosta', 'Valletta'));
  expect(searches[0]).toMatchObject({ pace: 'slow', stepFree: 'true' });
});

test('offline, the phone plans the journey and says so', async ({ page, firebasePorts }) => {
  await page.goto('/plan');
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await chooseEnd(page, 'To', 'Victoria');
  await getButton(page, 'Search').click();
  await expect(page.getByText('Planned on this phone')).toBeVisible();

  await getOptionCards(page).first().click();
  await expect(page.getByText(/^Ferry to /).last()).toBeAttached();
});

test('the map credit is absent while the suggestions cover the map', async ({ page }) => {
  const credit = page.getByText('Sample map');
  await page.goto('/plan');
  await expect(credit).toBeVisible();

  await page.getByRole('textbox', { name: 'To', exact: true }).click();
  await expect(credit).toHaveCount(0);

  await getButton(page, 'Cancel').click();
  await expect(credit).toBeVisible();
});

test('results from My location follow a rider who moves on', async ({ page, context }) => {
  const searches = recordSearches(page);
  const { from: sliema, to, toName } = await findEnds('Sliema', 'Mosta');
  await openResults(page, { to, toName });

  const [latitude, longitude] = sliema.split(',').map(Number);
  await context.setGeolocation({ latitude, longitude });
  await expect.poll(() => searches.at(-1).from).toBe(sliema);
});

test('a search from My location gives up when no position arrives', async ({ page, context }) => {
  await context.setGeolocation(null);
  await page.clock.install();
  await page.goto('/plan');
  await chooseEnd(page, 'To', 'Mosta');
  await getButton(page, 'Search').click();

  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('We can’t find your location');
});
