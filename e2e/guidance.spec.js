import { openTab } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { findEnds, findOption, getButton, listRides, moveRider, openItinerary } from './support/journeys.js';

/** Opens a punctual journey of walk, ride, walk, ride, walk, with the rider at its start. Resolves to its option. */
async function openJourneyWithChange({ page, context, operator }) {
  await operator.setDisruptions({ isEnabled: false });
  const ends = await findEnds('Mosta Rotunda', 'Marsaxlokk');
  const option = await findOption(ends, {
    isSuitable: ({ legs, changes }) =>
      changes === 1 && legs.length === 5 && legs[0].metres > 50 && legs[3].stops.length >= 2,
  });
  await operator.setClock({ nowMs: Date.parse(option.departAt) - 4 * 60_000 });
  await moveRider(context, option.legs[0], 0);
  await page.clock.install();
  await openItinerary(page, ends, option);
  return option;
}

/** Runs the browser's clock past the poll interval, and waits for the refreshed journey. */
async function triggerRefresh(page) {
  const refreshed = page.waitForResponse(/\/v1\/journeys\//);
  await page.clock.fastForward(30_000);
  await refreshed;
}

test('a delay that breaks a change is reported, and one tap switches to a new journey', async ({
  page,
  context,
  operator,
}) => {
  const [firstRide, secondRide] = listRides(await openJourneyWithChange({ page, context, operator }));
  await operator.delayTrip({ tripId: firstRide.tripId, delaySeconds: secondRide.change.spareSeconds + 120 });
  await triggerRefresh(page);
  await expect(page.getByRole('alert')).toContainText(`You would reach ${secondRide.from.name} too late`);

  const brokenUrl = page.url();
  await getButton(page, 'Switch to this journey').click();
  await expect(page).not.toHaveURL(brokenUrl);
  await expect(getButton(page, 'Go')).toBeVisible();
});

test('Go guides a whole journey, across a restart and a loss of position', async ({ page, context, operator }) => {
  const option = await openJourneyWithChange({ page, context, operator });
  const [firstRide, secondRide] = listRides(option);
  const expectStage = (stage, place) => expect(page.getByTestId(`stage-${stage}`)).toContainText(place);
  const expectText = (text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  async function advanceTo(time, offsetSeconds) {
    await operator.setClock({ nowMs: Date.parse(time) + offsetSeconds * 1000, isHeld: true });
    await triggerRefresh(page);
  }

  await test.step('walk to the stop', async () => {
    await getButton(page, 'Go').click();
    await expectStage('walk', firstRide.from.name);
    await expectText(/min in hand/);
    await expect(page.getByRole('tablist')).toBeHidden();
    await moveRider(context, firstRide, 0);
    await expectStage('wait', firstRide.from.name);
  });

  await test.step('board', async () => {
    await advanceTo(firstRide.departAt, 20);
    await moveRider(context, firstRide, 100);
    await expectText('Following your location');
    await expectText(`${firstRide.stops.length + 1} stops left`);
  });

  await test.step('restart and resume', async () => {
    await page.goto('/');
    await page.getByRole('button', { name: /^Resume/ }).click();
    await expectStage('ride', firstRide.to.name);
  });

  await test.step('alight and change', async () => {
    await moveRider(context, firstRide, -80);
    await expectText('Yours is next');
    await getButton(page, 'I got off').click();
    await moveRider(context, secondRide, 0);
    await expectStage('wait', secondRide.from.name);
  });

  await test.step('follow the vehicle once the position is stale', async () => {
    await advanceTo(secondRide.stops.at(-2).arriveAt, 20);
    await expectText('Following the vehicle’s position');
    await expectText('2 stops left');
  });

  await test.step('arrive', async () => {
    await advanceTo(secondRide.arriveAt, 0);
    await moveRider(context, option.legs.at(-1), -1);
    await expectStage('arrived', 'Marsaxlokk');
    await getButton(page, 'Done').click();
    await expect(page.getByRole('tablist')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Resume/ })).toBeHidden();
  });
});

test.describe('a reminder while another tab is open', () => {
  /** Sets a reminder for a direct, punctual journey and opens the Book tab. Resolves to the journey's option. */
  async function setReminder({ page, t, operator }) {
    await operator.setDisruptions({ isEnabled: false });
    const ends = await findEnds('Mosta Rotunda', 'Valletta');
    const option = await findOption(ends, { leadMinutes: 9, isSuitable: ({ changes }) => changes === 0 });
    await page.clock.install();
    await openItinerary(page, ends, option);
    await getButton(page, 'Remind me').click();
    await openTab({ page, t }, 'book');
    return option;
  }

  test('follows a delay', async ({ page, t, operator }) => {
    const option = await setReminder({ page, t, operator });
    const banner = page.getByRole('button', { name: /^Leave at/ });
    await operator.delayTrip({ tripId: listRides(option)[0].tripId, delaySeconds: 1200 });
    await triggerRefresh(page);

    await operator.setClock({ nowMs: Date.parse(option.departAt) - 60_000 });
    await triggerRefresh(page);
    await page.clock.runFor(2000);
    await expect(banner).toBeHidden();

    await operator.setClock({ nowMs: Date.parse(option.departAt) + 16 * 60_000 });
    await triggerRefresh(page);
    await expect(banner).toBeVisible();
  });

  test('reports a cancellation at once, and leads to the alternative', async ({ page, t, operator }) => {
    const option = await setReminder({ page, t, operator });
    await operator.cancelTrip({ tripId: listRides(option)[0].tripId });
    await triggerRefresh(page);
    await page.getByRole('button', { name: /^Your journey to Valletta no longer works/ }).click();
    await expect(getButton(page, 'Switch to this journey')).toBeVisible();
  });
});
