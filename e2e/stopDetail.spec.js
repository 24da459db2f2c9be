import { getRoutePath } from '@waslet/core/api/paths.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { expect, test } from './support/fixtures.js';
import { dragMap, getDrawnMarks, getMapView, tapMark, waitForMap } from './support/map.js';
import {
  advanceTime,
  fetchAnswer,
  fetchApproachingVehicles,
  fetchDepartures,
  findStop,
  getDepartureRows,
  getLiveBadges,
  openStop,
  startPunctualService,
} from './support/stops.js';

let stop;

test.beforeEach(async ({ operator }) => {
  stop = await startPunctualService(operator);
});

async function listDrawnVehicleIds(page) {
  return (await getDrawnMarks(page, 'vehicle')).map(({ id }) => id);
}

test('acceptance 3: departures show minutes and a live badge, and update within 30 s', async ({ page, operator }) => {
  await page.clock.install();
  await openStop(page, stop);
  const fourthRow = getDepartureRows(page).nth(3);
  await expect(fourthRow).toContainText(/\d+ min\s*live/);
  await expect(fourthRow).toHaveAccessibleName(/^Route \w+ to .+, \d+ minutes?, live/);
  await expect(fourthRow).toBeInViewport({ ratio: 1 });

  const { tripId } = (await fetchDepartures(stop))[3];
  await operator.delayTrip({ tripId, delaySeconds: 120 });
  await advanceTime({ page, operator }, 30_000);
  await expect(getDepartureRows(page).getByText('2 min late')).toBeVisible();
});

test('acceptance 4: "Show buses live" draws the buses, but not one with data 3 minutes old', async ({
  page,
  operator,
}) => {
  const [agedVehicle, freshVehicle] = await fetchApproachingVehicles(stop);
  await operator.ageVehicle({ tripId: agedVehicle.tripId, ageSeconds: 180 });
  await openStop(page, stop);
  expect(await listDrawnVehicleIds(page)).toEqual([]);

  await page.getByRole('switch', { name: 'Show buses live' }).click();
  await expect.poll(() => listDrawnVehicleIds(page)).toContain(freshVehicle.id);
  expect(await listDrawnVehicleIds(page)).not.toContain(agedVehicle.id);
});

test('Follow keeps the camera on a tapped bus until the rider moves the map', async ({ page }) => {
  await openStop(page, stop);
  await page.getByRole('switch', { name: 'Show buses live' }).click();
  await tapMark(page, 'vehicle');
  const card = page.getByRole('region', { name: 'Bus details' });
  await expect(card).toContainText(/To .+Next stop: .+Seen/);

  await card.getByRole('button', { name: 'Follow' }).click();
  await expect(async () => {
    const bus = (await getDrawnMarks(page, 'vehicle')).find(({ isSelected }) => isSelected);
    const { centre } = await getMapView(page);
    expect(getDistanceMetres(bus, { lat: bus.lat, lon: centre.lon })).toBeLessThan(15);
    expect(bus.isUncovered).toBe(true);
  }).toPass({ timeout: 20_000 });

  await dragMap(page);
  await expect(card.getByRole('button', { name: 'Follow', exact: true })).toBeVisible();
});

test("a departure opens its run, scrolled to the rider's stop", async ({ page }) => {
  await openStop(page, stop);
  await getLiveBadges(page).nth(3).click();
  const riderRow = page.getByTestId('rail-stop').filter({ hasText: 'Your stop' });
  await expect(riderRow).toBeInViewport({ ratio: 0.9 });
  await expect(riderRow).toContainText(stop.name);
});

test.describe('on a phone in another time zone with a wrong clock', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("the board shows the network's times and counts from the server's clock", async ({ page }) => {
    await page.clock.install({ time: Date.now() - 7 * 3_600_000 });
    await openStop(page, stop);
    await expect(getDepartureRows(page).nth(3)).toContainText(/10:[0-2]\d.*\D[12]?\d min\s*live/);
    await expect(page.getByText(/Updated .+ · Malta time/)).toBeAttached();
  });
});

test("Other bays scrolls to the station's bays", async ({ page }) => {
  const isBay = ({ siblings }) => siblings.length > 0 && siblings.every(({ relation }) => relation === 'bay');
  await openStop(page, await findStop(isBay));
  await waitForMap(page);
  await page.getByRole('button', { name: 'Other bays' }).click();

  await expect(page.getByRole('heading', { name: 'Other bays' })).toBeInViewport();
});

test('when positions stop during Follow, the board returns and says why', async ({ page, operator }) => {
  await page.clock.install();
  await openStop(page, stop);
  await waitForMap(page);
  await page.getByRole('switch', { name: 'Show buses live' }).click();
  await page.getByRole('button', { name: 'Next bus' }).click();
  await page.getByRole('button', { name: 'Follow' }).click();

  await operator.freezeFeeds();
  await advanceTime({ page, operator }, 180_000);
  await expect(page.getByText('Bus positions are unavailable')).toBeVisible();
  await expect(getDepartureRows(page).first()).toBeInViewport({ ratio: 1 });
});

test("a route link with a stop opens in that stop's direction and marks it", async ({ page }) => {
  const { route } = await fetchAnswer(getRoutePath(stop.routeIds[0]));
  const [outbound, inbound] = route.directions;
  const stopId = inbound.stopIds.findLast((id) => !outbound.stopIds.includes(id));
  await page.goto(`/routes/${route.id}?stopId=${stopId}`);

  await expect(page.getByText('Your stop')).toBeInViewport();
});
