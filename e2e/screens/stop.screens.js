import { getAlertPath } from '@waslet/core/api/paths.js';
import { expect } from '../support/fixtures.js';
import { waitForMap } from '../support/map.js';
import { waitForSavedTimetable } from '../support/savedTimetable.js';
import { defineScreen } from '../support/screens.js';
import {
  fetchAnswer,
  fetchApproachingVehicles,
  fetchDepartures,
  findBusyStop,
  findPremiumStop,
  findStop,
  getDepartureRows,
  getStopUrl,
  openStop,
  setClockToTomorrow,
} from '../support/stops.js';

const CHANGES_OPERATOR = { changesOperator: true };

async function openBusyStop(page) {
  const stop = await findBusyStop();
  await openStop(page, stop);
  await waitForMap(page);
  return stop;
}

async function openAndWaitForText(page, url, text) {
  await page.goto(url);
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Opens `url` with no saved timetable, and with no answer from the stop and route endpoints. */
async function openLoading(page, url) {
  await page.route(/\/v1\/(timetable|stops\/|routes\/)/, () => {});
  await page.goto(url);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
}

async function openOffline({ page, t, firebasePorts }, url) {
  await page.goto(url);
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await openAndWaitForText(page, url, t('stop.offline'));
}

async function getRouteUrl() {
  const [vehicle] = await fetchApproachingVehicles(await findBusyStop());
  return `/routes/${encodeURIComponent(vehicle.routeId)}`;
}

defineScreen('stop', ({ page }) => openBusyStop(page));

defineScreen('stop-by-route', async ({ page, t }) => {
  await openBusyStop(page);
  await page.getByRole('radio', { name: t('stop.board.byRoute') }).click();
});

defineScreen('stop-filtered', async ({ page }) => {
  await openBusyStop(page);
  await page.getByRole('checkbox').nth(2).click();
  await waitForMap(page);
});

defineScreen('stop-live-buses', async ({ page, t }) => {
  await openBusyStop(page);
  await page.getByRole('switch').click();
  await expect(page.getByRole('button', { name: t('stop.buses.next') })).toBeVisible();
  await waitForMap(page);
});

defineScreen('stop-bus-card', async ({ page, t }) => {
  await openBusyStop(page);
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('stop.buses.next') }).click();
  await page.getByRole('button', { name: t('stop.buses.follow') }).click();
});

defineScreen('stop-actions', async ({ page, t }) => {
  await openStop(page, await findPremiumStop());
  await waitForMap(page);
  await page.getByRole('button', { name: t('stop.actions.bookSeat') }).scrollIntoViewIfNeeded();
});

defineScreen('stop-bays', async ({ page, t }) => {
  await openStop(
    page,
    await findStop(({ siblings }) => siblings.length > 0 && siblings.every(({ relation }) => relation === 'bay')),
  );
  await waitForMap(page);
  await page.getByRole('button', { name: t('stop.siblings.allBays') }).scrollIntoViewIfNeeded();
});

defineScreen('stop-closed', async ({ page }) => {
  const { alert } = await fetchAnswer(getAlertPath('closed-stop'));
  await page.goto(getStopUrl({ id: alert.stopIds[0] }));
  await getDepartureRows(page).first().waitFor();
  await waitForMap(page);
});

defineScreen('home-closed-stop', async ({ page, context, t }) => {
  const { stops } = await fetchAnswer(getAlertPath('closed-stop'));
  await context.setGeolocation({ latitude: stops[0].lat, longitude: stops[0].lon });
  await openAndWaitForText(page, '/', t('stop.closed'));
  await waitForMap(page);
});

defineScreen('timetable-closed-stop', async ({ page }) => {
  const { alert } = await fetchAnswer(getAlertPath('closed-stop'));
  await page.goto(`${getStopUrl({ id: alert.stopIds[0] })}/timetable`);
  await page.getByTestId('timetable-time').first().waitFor();
});

defineScreen('stop-station', async ({ page, t }) => {
  const { stationId } = await findStop(({ stop }) => stop.stationId !== null);
  await openAndWaitForText(page, getStopUrl({ id: stationId }), t('stop.siblings.stationBays'));
  await waitForMap(page);
});

defineScreen('stop-loading', async ({ page }) => openLoading(page, getStopUrl(await findBusyStop())));

defineScreen('stop-not-found', ({ page, t }) => openAndWaitForText(page, '/stops/unknown', t('errors.stop_not_found')));

defineScreen('stop-offline', async (fixtures) => openOffline(fixtures, getStopUrl(await findBusyStop())));

// The local operator serves every stop daily, so this answer is edited to have its first bus in three days.
defineScreen('stop-empty', async ({ page, t }) => {
  await page.route(/\/departures/, async (route) => {
    const response = await route.fetch();
    const answer = await response.json();
    const scheduledAt = new Date(Date.parse(answer.now) + 3 * 86_400_000).toISOString();
    const nextDeparture = { ...answer.departures[0], scheduledAt, serviceDate: scheduledAt.slice(0, 10) };
    await route.fulfill({ response, json: { ...answer, departures: [], hasMore: false, nextDeparture } });
  });
  await openAndWaitForText(page, getStopUrl(await findBusyStop()), t('stop.board.emptyTitle'));
});

defineScreen(
  'stop-disrupted',
  async ({ page, operator }) => {
    await setClockToTomorrow(operator, { hour: 10 });
    const stop = await findBusyStop();
    const [, late, cancelled, skipped, silent] = (await fetchDepartures(stop)).map(({ tripId }) => ({ tripId }));
    await operator.delayTrip({ ...late, delaySeconds: 120 });
    await operator.setOccupancy({ ...late, occupancy: 'FULL' });
    await operator.cancelTrip(cancelled);
    await operator.skipStop({ ...skipped, stopId: stop.id });
    await operator.silenceTrip(silent);
    const title = { en: 'Roadworks: expect delays', mt: 'Xogħlijiet fit-triq: mistenni dewmien' };
    await operator.publishAlert({ id: 'roadworks', title, severity: 'warning', stopIds: [stop.id] });
    await openStop(page, stop);
    await waitForMap(page);
  },
  CHANGES_OPERATOR,
);

defineScreen(
  'stop-late-night',
  async ({ page, operator }) => {
    await setClockToTomorrow(operator, { hour: 22, minute: 40 });
    await openStop(
      page,
      await findStop(({ departures }) => departures.slice(0, 3).some(({ isLastOfDay }) => isLastOfDay)),
    );
    await waitForMap(page);
  },
  CHANGES_OPERATOR,
);

defineScreen(
  'stop-frozen-feed',
  async ({ page, t, operator }) => {
    const stop = await findBusyStop();
    await operator.freezeFeeds({ ageSeconds: 180 });
    await openAndWaitForText(page, getStopUrl(stop), t('stop.liveUnavailable'));
  },
  CHANGES_OPERATOR,
);

defineScreen('timetable', async ({ page }) => {
  await page.goto(`${getStopUrl(await findBusyStop())}/timetable`);
  await expect(page.getByTestId('timetable-time').first()).toBeVisible();
});

defineScreen(
  'timetable-whole-day',
  async ({ page, t, operator }) => {
    await setClockToTomorrow(operator, { hour: 10 });
    await page.goto(`${getStopUrl(await findBusyStop())}/timetable`);
    await expect(page.getByTestId('timetable-time').first()).toHaveText(/^10:/);
    await page.getByRole('button', { name: t('stop.timetable.earlier') }).click();
    await expect(page.getByText(/^06:\d\d$/).first()).toBeVisible();
  },
  { changesOperator: true },
);

defineScreen(
  'timetable-overnight',
  async ({ page, operator }) => {
    const stop = await findBusyStop();
    await setClockToTomorrow(operator, { hour: 1 });
    await page.goto(`${getStopUrl(stop)}/timetable`);
    await expect(page.getByTestId('timetable-time').first()).toHaveText(/^01:/);
  },
  CHANGES_OPERATOR,
);

defineScreen('timetable-empty', async ({ page, t }) => {
  const url = `${getStopUrl(await findBusyStop())}/timetable?date=1990-01-01`;
  await openAndWaitForText(page, url, t('stop.timetable.emptyTitle'));
});

defineScreen('timetable-loading', async ({ page }) =>
  openLoading(page, `${getStopUrl(await findBusyStop())}/timetable`),
);

defineScreen('timetable-offline', async (fixtures) =>
  openOffline(fixtures, `${getStopUrl(await findBusyStop())}/timetable`),
);

defineScreen('route', async ({ page }) => {
  await page.goto(await getRouteUrl());
  await expect(page.getByTestId('rail-stop').first()).toBeVisible();
  await waitForMap(page);
});

defineScreen('route-run', async ({ page, t }) => {
  await openBusyStop(page);
  await getDepartureRows(page)
    .filter({ hasText: t('stop.live') })
    .nth(2)
    .click();
  await expect(page.getByText(t('route.yourStop'))).toBeInViewport();
  await waitForMap(page);
});

defineScreen('route-loading', async ({ page }) => openLoading(page, await getRouteUrl()));

defineScreen('route-not-found', ({ page, t }) =>
  openAndWaitForText(page, '/routes/unknown', t('errors.route_not_found')),
);

defineScreen('route-offline', async (fixtures) => openOffline(fixtures, await getRouteUrl()));
