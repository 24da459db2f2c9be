import { expect } from '../support/fixtures.js';
import { longPressMap, waitForMap } from '../support/map.js';
import { waitForSavedTimetable } from '../support/savedTimetable.js';
import { defineScreen } from '../support/screens.js';

const LONDON = { latitude: 51.5072, longitude: -0.1276 };
const OPEN_SEA = { latitude: 35.99, longitude: 14.52 };
const PLACE_URL = '/place?lat=35.9101&lon=14.4259&name=Mosta%20Rotunda';

/** Leaves requests to the API path `pathPrefix` unanswered, and the app with no saved timetable to answer from. */
async function holdRequests(page, pathPrefix) {
  await page.route(new RegExp(`/v1/(${pathPrefix}|timetable)`), () => {});
  // Long timers never fire, or the request would time out before the picture is taken on a slow machine.
  await page.addInitScript(() => {
    const startTimer = globalThis.setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...rest) =>
      delayMs >= 5000 ? 0 : startTimer(callback, delayMs, ...rest);
  });
}

async function openHome(page, t) {
  await page.goto('/');
  await expect(page.getByText(t('map.status.live'), { exact: true })).toBeVisible();
  await waitForMap(page);
}

async function goOffline({ page, t, firebasePorts }, url) {
  await openHome(page, t);
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await page.goto(url);
}

async function waitForText(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function waitForMapWithText(page, text) {
  await waitForText(page, text);
  await waitForMap(page);
}

defineScreen('home', ({ page, t }) => openHome(page, t));

defineScreen('home-expanded', async ({ page, t }) => {
  await openHome(page, t);
  const handle = page.getByRole('button', { name: t('map.sheet.expand') });
  // A wide layout has a side panel, which has no handle.
  if (await handle.isVisible()) await handle.click();
});

defineScreen('home-loading', async ({ page, t }) => {
  await holdRequests(page, 'boards');
  await page.goto('/');
  await waitForMapWithText(page, t('map.status.updating'));
});

defineScreen('home-location-denied', async ({ page, context, t }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openHome(page, t);
  await waitForText(page, t('map.location.denied'));
});

defineScreen('home-outside-network', async ({ page, context, t }) => {
  await context.setGeolocation(LONDON);
  await openHome(page, t);
  await waitForText(page, t('map.location.outside'));
});

defineScreen('home-empty', async ({ page, context, t }) => {
  await context.setGeolocation(OPEN_SEA);
  await page.goto('/');
  await waitForMapWithText(page, t('map.nearby.empty'));
});

defineScreen('home-offline', async (fixtures) => {
  await goOffline(fixtures, '/');
  await waitForMapWithText(fixtures.page, fixtures.t('stop.offline'));
});

defineScreen('home-error', async ({ page, t, firebasePorts }) => {
  await firebasePorts.block();
  await page.goto('/');
  await waitForMapWithText(page, t('errors.offline'));
});

defineScreen('search-intro', async ({ page, t }) => {
  await page.goto('/search');
  await waitForText(page, t('map.search.introTitle'));
});

defineScreen('search-results', async ({ page, t }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('sliema');
  await waitForText(page, t('map.categories.town'));
});

defineScreen('search-recents', async ({ page, t }) => {
  await page.goto('/search');
  for (const text of ['airport', '13', 'mosta']) {
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('button', { name: text }).first().click();
    await page.getByRole('button', { name: t('common.close'), exact: true }).click();
    await page.getByRole('button', { name: t('map.whereTo') }).click();
  }
  await waitForText(page, t('map.search.recent'));
});

defineScreen('search-loading', async ({ page }) => {
  await holdRequests(page, 'search');
  await page.goto('/search');
  await page.getByRole('searchbox').fill('sliema');
});

defineScreen('search-empty', async ({ page, t }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('Atlantis Quay');
  await waitForText(page, t('map.search.noMatchHint'));
});

defineScreen('search-offline', async (fixtures) => {
  await goOffline(fixtures, '/search');
  await fixtures.page.getByRole('searchbox').fill('hotel');
  await waitForText(fixtures.page, fixtures.t('map.categories.hotel'));
});

defineScreen('place', async ({ page, t }) => {
  await page.goto(PLACE_URL);
  await waitForMapWithText(page, t('map.place.getOffAt', { stopName: '' }));
});

defineScreen('place-dropped-pin', async ({ page, t }) => {
  await openHome(page, t);
  const { width, height } = page.viewportSize();
  await longPressMap(page, { x: width * 0.7, y: height * 0.33 });
  await waitForMapWithText(page, t('map.place.getOffAt', { stopName: '' }));
});

defineScreen('place-loading', async ({ page, t }) => {
  await holdRequests(page, 'place');
  await page.goto(PLACE_URL);
  await waitForMapWithText(page, t('map.place.toHere'));
});

defineScreen('place-empty', async ({ page, t }) => {
  await page.goto(`/place?lat=${OPEN_SEA.latitude}&lon=${OPEN_SEA.longitude}`);
  await waitForMapWithText(page, t('map.place.noRoutes'));
});

defineScreen('alerts', async ({ page, t }) => {
  await page.goto('/alerts');
  await expect(page.getByRole('button', { name: t('alerts.severities.severe') }).first()).toBeVisible();
});

defineScreen(
  'alerts-empty',
  async ({ page, t, operator }) => {
    await operator.setDisruptions({ isEnabled: false });
    await page.goto('/alerts');
    await waitForText(page, t('alerts.emptyTitle'));
  },
  { changesOperator: true },
);

defineScreen('alerts-offline', async ({ page, t, firebasePorts }) => {
  await firebasePorts.block();
  await page.goto('/alerts');
  await waitForText(page, t('errors.offline'));
});

defineScreen('alert-detail-offline', async ({ page, t, firebasePorts }) => {
  await page.goto('/alerts');
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await page.goto('/alerts/roadworks');
  await waitForMapWithText(page, t('alerts.offline'));
});

defineScreen('alert-detail', async ({ page, t }) => {
  await page.goto('/alerts');
  await page
    .getByRole('button', { name: t('alerts.severities.severe') })
    .first()
    .click();
  await waitForMapWithText(page, t('alerts.when'));
});

defineScreen('alert-detail-loading', async ({ page }) => {
  await holdRequests(page, 'alerts');
  await page.goto('/alerts/roadworks');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScreen('alert-detail-ended', async ({ page, t }) => {
  await page.goto('/alerts/last-winter');
  await waitForText(page, t('errors.alert_not_found'));
});
