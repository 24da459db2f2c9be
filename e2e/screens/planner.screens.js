import { expect } from '../support/fixtures.js';
import {
  chooseEnd,
  findEnds,
  findOption,
  getButton,
  getItineraryUrl,
  getPlannerUrl,
  listRides,
  moveRider,
  openItinerary,
  openResults,
} from '../support/journeys.js';
import { waitForMap } from '../support/map.js';
import { waitForSavedTimetable } from '../support/savedTimetable.js';
import { defineScreen } from '../support/screens.js';

const DIRECT = ['Mosta Rotunda', 'Valletta'];
const WITH_CHANGE = ['Sliema', 'Marsaxlokk'];
const WITH_FERRY = ['Valletta', 'Victoria'];
const OPEN_SEA = '35.6,14.1';

const waitForText = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

function definePlannerScreen(name, openState, options) {
  async function openStateOnMap(fixtures) {
    await openState(fixtures);
    await waitForMap(fixtures.page);
  }
  defineScreen(name, openStateOnMap, options);
}

/** The side panel of a wide layout has no handle. */
async function expandSheet({ page, t }) {
  await waitForMap(page);
  const handle = getButton(page, t('map.sheet.expand'));
  if (await handle.isVisible()) await handle.click();
}

async function openJourney({ page, context }, towns, criteria) {
  const ends = await findEnds(...towns);
  const option = await findOption(ends, criteria);
  await moveRider(context, option.legs[0], 0);
  await openItinerary(page, ends, option);
  return option;
}

/** Starts Go, then moves the rider to the `[leg, offsetMetres]` that `getPosition(option)` returns. */
async function openStage(fixtures, stage, towns, getPosition) {
  const { page, context, t } = fixtures;
  const isSuitable = ({ changes }) => towns !== DIRECT || changes === 0;
  const option = await openJourney(fixtures, towns, { leadMinutes: 3, isSuitable });
  await getButton(page, t('planner.itinerary.go')).click();
  await moveRider(context, ...getPosition(option));
  await expect(page.getByTestId(`stage-${stage}`)).toBeVisible();
  return option;
}

const openRideStage = (fixtures) => openStage(fixtures, 'ride', WITH_CHANGE, (option) => [listRides(option)[0], 1500]);

async function cancelRide({ page, t, operator }, ride) {
  await operator.cancelTrip({ tripId: ride.tripId });
  await page.reload();
  await waitForText(page, t('planner.problem.switch'));
}

definePlannerScreen('planner-form', async ({ page, t }) => {
  await page.goto('/plan');
  await chooseEnd(page, t('planner.ends.to'), 'Mosta');
  await chooseEnd(page, t('planner.ends.to'), 'Marsaxlokk');
  await page.reload();
  await waitForText(page, 'Mosta');
});

definePlannerScreen('planner-suggestions', async ({ page, t }) => {
  await page.goto('/plan');
  await chooseEnd(page, t('planner.ends.to'), 'Mosta');
  await page.getByRole('textbox', { name: t('planner.ends.from') }).click();
});

definePlannerScreen('planner-invalid', async ({ page, t }) => {
  await page.goto(getPlannerUrl({ ...(await findEnds('Mosta', 'Mosta')), arriveBy: '2026-01-05T08:00:00Z' }));
  await waitForText(page, t('errors.time_in_past'));
});

definePlannerScreen('planner-pin', async ({ page, t }) => {
  await page.goto('/plan');
  await page.getByRole('textbox', { name: t('planner.ends.to'), exact: true }).click();
  await getButton(page, t('planner.ends.chooseOnMap')).click();
});

definePlannerScreen('planner-preferences', async ({ page, t }) => {
  await page.goto('/plan');
  await page.getByRole('button', { name: t('planner.preferences.title') }).click();
});

definePlannerScreen('planner-results', async ({ page }) => openResults(page, await findEnds(...WITH_CHANGE)));

definePlannerScreen('planner-night', async (fixtures) => {
  const ends = await findEnds(...WITH_CHANGE);
  const { departAt } = await findOption(ends, { isSuitable: ({ lastOfNight }) => lastOfNight });
  await openResults(fixtures.page, { ...ends, departAt });
  await expandSheet(fixtures);
});

definePlannerScreen('planner-loading', async ({ page, t }) => {
  await page.route(/\/v1\/journeys/, () => {});
  await page.goto(getPlannerUrl(await findEnds(...DIRECT)));
  await waitForText(page, t('planner.results.searching'));
});

definePlannerScreen('planner-empty', async ({ page, t }) => {
  await page.goto(getPlannerUrl({ to: OPEN_SEA }));
  await waitForText(page, t('planner.results.empty'));
});

definePlannerScreen('planner-error', async ({ page, t }) => {
  await page.route(/\/v1\/(journeys|timetable)/, (route) => route.abort());
  await page.goto(getPlannerUrl(await findEnds(...DIRECT)));
  await waitForText(page, t('errors.offline'));
});

definePlannerScreen('planner-offline', async ({ page, firebasePorts }) => {
  await page.goto('/');
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await openResults(page, await findEnds(...WITH_FERRY));
});

definePlannerScreen('itinerary-direct', (fixtures) => openJourney(fixtures, DIRECT));

definePlannerScreen('itinerary-tight', async (fixtures) => {
  await openJourney(fixtures, WITH_CHANGE, { isSuitable: ({ tight }) => tight });
  await expandSheet(fixtures);
});

definePlannerScreen('itinerary-stops', async (fixtures) => {
  const { page, t } = fixtures;
  const [ride] = listRides(await openJourney(fixtures, DIRECT));
  await expandSheet(fixtures);
  const count = ride.stops.filter(({ skipped }) => !skipped).length + 1;
  await page.getByRole('button', { name: t('planner.itinerary.stops', { count }) }).click();
});

definePlannerScreen('itinerary-ferry', async (fixtures) => {
  const rides = listRides(await openJourney(fixtures, WITH_FERRY));
  const ferryIndex = rides.findLastIndex(({ route }) => route.vehicleKind === 'ferry');
  await fixtures.page.getByTestId('timeline-ride').nth(ferryIndex).click();
});

definePlannerScreen(
  'itinerary-reminder',
  async (fixtures) => {
    const { page, t, operator } = fixtures;
    const { departAt } = await openJourney(fixtures, DIRECT);
    await getButton(page, t('planner.reminder.set')).click();
    await expect(getButton(page, t('planner.reminder.set'))).toBeHidden();
    await operator.setClock({ nowMs: Date.parse(departAt) - 60_000 });
    await page.reload();
    await expect(page.getByRole('alert').getByRole('button').first()).toBeVisible();
  },
  { changesOperator: true },
);

definePlannerScreen(
  'itinerary-broken',
  async (fixtures) => cancelRide(fixtures, listRides(await openJourney(fixtures, WITH_CHANGE))[0]),
  { changesOperator: true },
);

definePlannerScreen(
  'itinerary-reminder-broken',
  async (fixtures) => {
    const { page, t } = fixtures;
    const [ride] = listRides(await openJourney(fixtures, DIRECT));
    await getButton(page, t('planner.reminder.set')).click();
    await expect(getButton(page, t('planner.reminder.set'))).toBeHidden();
    await cancelRide(fixtures, ride);
  },
  { changesOperator: true },
);

definePlannerScreen('itinerary-loading', async ({ page }) => {
  await page.route(/\/v1\/journeys/, () => {});
  await page.goto(getItineraryUrl(await findEnds(...DIRECT), { id: 'pending' }));
  await expect(page.getByRole('progressbar')).toBeVisible();
});

definePlannerScreen('itinerary-not-found', async ({ page, t }) => {
  await page.goto(getItineraryUrl(await findEnds(...DIRECT), { id: 'removed' }));
  await waitForText(page, t('errors.journey_not_found'));
});

definePlannerScreen('go-walk', (fixtures) => openStage(fixtures, 'walk', DIRECT, ({ legs }) => [legs[0], 40]));
definePlannerScreen('go-wait', (fixtures) => openStage(fixtures, 'wait', DIRECT, ({ legs }) => [legs[0], -1]));
definePlannerScreen('go-ride', openRideStage);
definePlannerScreen('go-alight', (fixtures) => openStage(fixtures, 'alight', DIRECT, ({ legs }) => [legs[1], -100]));

definePlannerScreen('go-arrived', async (fixtures) => {
  const { page, t } = fixtures;
  await openStage(fixtures, 'alight', DIRECT, ({ legs }) => [legs[1], -100]);
  await getButton(page, t('planner.go.confirm.alight')).click();
  await getButton(page, t('planner.go.confirm.walk')).click();
});

definePlannerScreen('go-offline', async (fixtures) => {
  const { page, t, firebasePorts } = fixtures;
  await openRideStage(fixtures);
  await firebasePorts.block();
  await page.reload();
  await waitForText(page, t('planner.go.offline'));
});

definePlannerScreen(
  'go-broken',
  async (fixtures) => cancelRide(fixtures, listRides(await openRideStage(fixtures))[1]),
  {
    changesOperator: true,
  },
);

definePlannerScreen(
  'go-skipped',
  async (fixtures) => {
    const { page, t, operator } = fixtures;
    const [ride] = listRides(await openRideStage(fixtures));
    await operator.skipStop({ tripId: ride.tripId, stopId: ride.toStopId });
    await page.reload();
    await waitForText(page, t('planner.problem.switch'));
  },
  { changesOperator: true },
);

definePlannerScreen(
  'go-missed',
  async (fixtures) => {
    const { page, context, t, operator } = fixtures;
    const [ride] = listRides(await openStage(fixtures, 'wait', DIRECT, ({ legs }) => [legs[0], -1]));
    await operator.setClock({ nowMs: Date.parse(ride.departAt) + 12 * 60_000 });
    await page.reload();
    // A position that arrives before the app has the server's new time is stale, so it is sent again.
    await expect(async () => {
      await moveRider(context, ride, 5);
      await expect(getButton(page, t('planner.problem.switch'))).toBeVisible({ timeout: 2000 });
    }).toPass();
    await context.setGeolocation({ latitude: ride.from.lat, longitude: ride.from.lon, accuracy: 120 });
    await waitForText(page, t('planner.go.source.lastKnown'));
  },
  { changesOperator: true },
);

definePlannerScreen('go-off-route', async (fixtures) => {
  const { page, context, t } = fixtures;
  const { legs } = await openStage(fixtures, 'alight', DIRECT, ({ legs }) => [legs[1], -100]);
  await context.setGeolocation({ latitude: legs[1].to.lat - 0.02, longitude: legs[1].to.lon });
  await waitForText(page, t('planner.problem.off_route'));
  await waitForText(page, t('planner.problem.switch'));
});

definePlannerScreen('go-minimised', async (fixtures) => {
  await openRideStage(fixtures);
  await getButton(fixtures.page, fixtures.t('planner.go.minimise')).click();
});

definePlannerScreen('go-none', async ({ page, t }) => {
  await page.goto('/go');
  await waitForText(page, t('planner.go.none'));
});
