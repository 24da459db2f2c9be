import { getNearbyStopsPath } from '@waslet/core/api/paths.js';
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { operator } from '../src/config/operator.js';
import { expect, test } from './support/fixtures.js';
import { dragMap, evaluateOnMap, getDrawnMarks, getMapView, longPressMap, tapMark, waitForMap } from './support/map.js';
import { waitForSavedTimetable } from './support/savedTimetable.js';
import { fetchAnswer, getStopUrl } from './support/stops.js';

const MOSTA = { lat: 35.9098, lon: 14.4256 };

async function openHome(page) {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Where to? Live' })).toBeVisible();
  await waitForMap(page);
}

async function listDrawnStopIds(page) {
  return (await getDrawnMarks(page, 'stop')).map(({ id }) => id).sort();
}

async function fetchNearbyStopIds(point) {
  return (await fetchAnswer(getNearbyStopsPath(point))).stops.map(({ id }) => id).sort();
}

async function getRiderX(page) {
  return Math.round((await getDrawnMarks(page, 'rider'))[0].x);
}

function countMapFrames(page, durationMs) {
  return evaluateOnMap(
    page,
    async (map, waitMs) => {
      let frameCount = 0;
      map.on('render', () => frameCount++);
      await new Promise((resolve) => setTimeout(resolve, waitMs));
      return frameCount;
    },
    durationMs,
  );
}

test('acceptance 1: with location granted, the stops within 1 km appear', async ({ page, context }) => {
  await context.setGeolocation({ latitude: MOSTA.lat, longitude: MOSTA.lon });
  await openHome(page);

  await expect.poll(() => listDrawnStopIds(page)).toEqual(await fetchNearbyStopIds(MOSTA));
  const stops = await getDrawnMarks(page, 'stop');
  expect(Math.max(...stops.map((stop) => getDistanceMetres(MOSTA, stop)))).toBeLessThanOrEqual(1000);
  expect(await getDrawnMarks(page, 'rider')).toMatchObject([{ ...MOSTA, isUncovered: true }]);

  const nearestStop = stops.find(({ kind }) => kind === 'labelled');
  expect(nearestStop.isUncovered).toBe(true);
  await expect(page.getByRole('button', { name: /minutes? on foot/ }).first()).toContainText(nearestStop.name);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('acceptance 2: the map centres on the capital under an enable-location banner', async ({ page, context }) => {
    await openHome(page);
    await expect(page.getByText('Location is off')).toBeVisible();
    expect(getDistanceMetres((await getMapView(page)).centre, operator.capital)).toBeLessThan(400);
    expect(await getDrawnMarks(page, 'rider')).toEqual([]);
    expect(await getDrawnMarks(page, 'waypoint')).toEqual([]);

    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: MOSTA.lat, longitude: MOSTA.lon });
    await page.getByRole('button', { name: 'Enable location' }).click();
    await expect.poll(async () => getDistanceMetres((await getMapView(page)).centre, MOSTA)).toBeLessThan(400);
    await expect(page.getByText('Location is off')).toBeHidden();
  });
});

test('a rider outside the network sees the capital under a note', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 51.5072, longitude: -0.1276 });
  await page.goto('/');
  await expect(page.getByText('You’re outside the bus network')).toBeVisible();
  await expect.poll(() => listDrawnStopIds(page)).toEqual(await fetchNearbyStopIds(operator.capital));
});

test('a tapped stop opens Stop Detail, and the Map tab returns to the home map', async ({ page }) => {
  await openHome(page);
  const stop = await tapMark(page, 'stop');
  await expect(page).toHaveURL(getStopUrl(stop));
  await expect(page.getByRole('heading', { name: 'Nearby stops' })).toBeHidden();

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('heading', { name: 'Nearby stops' })).toBeVisible();
});

test('the locate button brings a dragged map back to the rider, where it idles', async ({ page }) => {
  await openHome(page);
  const centredX = await getRiderX(page);
  await dragMap(page);
  await expect.poll(() => getRiderX(page)).toBeLessThan(centredX - 50);

  await page.getByRole('button', { name: 'Show my location' }).click();
  await expect.poll(() => getRiderX(page)).toBe(centredX);
  await expect.poll(() => countMapFrames(page, 500)).toBe(0);
});

test('a long press drops a pin with the routes that reach it and a way to plan there', async ({ page }) => {
  await openHome(page);
  await longPressMap(page, { x: 300, y: 220 });
  await expect(page.getByRole('button', { name: /^Route .*Get off at .*on foot$/ }).first()).toBeVisible();
  await expect.poll(() => getDrawnMarks(page, 'waypoint')).toMatchObject([{ kind: 'pin' }]);

  await page.getByRole('button', { name: 'To here' }).click();
  await expect(page).toHaveURL(/\/plan\?.*to=35\.\d+%2C14\.\d+/);
});

test('a route chosen on the search page is framed above its sheet', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openHome(page);
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByRole('searchbox').fill('13');
  await page.getByRole('button', { name: /Route 13$/ }).click();

  await expect.poll(() => getDrawnMarks(page, 'line')).not.toEqual([]);
  await expect
    .poll(async () => (await getDrawnMarks(page, 'stop')).filter(({ isUncovered }) => !isUncovered))
    .toEqual([]);
});

test('after one visit, the map and search work offline across a reload', async ({ page, firebasePorts }) => {
  await openHome(page);
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await page.reload();

  await expect(page.getByText('Offline – showing timetable')).toBeVisible();
  await expect.poll(() => listDrawnStopIds(page)).toEqual(await fetchNearbyStopIds(operator.capital));
  expect((await getDrawnMarks(page, 'networkStop')).length).toBeGreaterThan(600);
  await expect(page.getByRole('button', { name: /, scheduled/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /\blive\b/i })).toHaveCount(0);

  await page.getByRole('button', { name: 'Where to? Offline' }).click();
  await page.getByRole('searchbox').fill('mosta');
  await page.getByRole('button', { name: /Mosta, Town/ }).click();
  await expect(page.getByRole('button', { name: /Get off at/ }).first()).toBeVisible();
});
