import { TIMETABLE_PATH } from '@waslet/core/api/paths.js';
import { TRANSIT_URL } from '../dev/addresses.js';
import { expect, test } from './support/fixtures.js';
import { readSavedTimetable, waitForSavedTimetable, writeSavedTimetable } from './support/savedTimetable.js';
import {
  advanceTime,
  findPremiumStop,
  getDepartureRows,
  getLiveBadges,
  getStopUrl,
  openStop,
  startPunctualService,
} from './support/stops.js';

const OFFLINE_NOTICE = 'Offline – showing timetable';
const UNAVAILABLE_NOTICE = 'Live times unavailable – showing timetable';
const FORMAT_VERSION_OFFSET = 4;

let stop;

test.beforeEach(async ({ page, operator }) => {
  stop = await startPunctualService(operator);
  await page.clock.install();
});

async function openLiveBoard(page) {
  await openStop(page, stop);
  await expect(getLiveBadges(page).first()).toBeVisible();
  await waitForSavedTimetable(page);
}

async function expectScheduledBoard(page, notice) {
  await expect(page.getByRole('region', { name: 'Stop details' }).getByText(notice)).toBeVisible();
  await expect(getDepartureRows(page).first()).toContainText('scheduled');
  await expect(getLiveBadges(page)).toHaveCount(0);
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(globalThis.document, 'visibilityState', { value, configurable: true });
    globalThis.document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 12: offline, Stop Detail shows the timetable and disables booking', async ({ page, context }) => {
  await openStop(page, await findPremiumStop());
  await waitForSavedTimetable(page);
  await expect(page.getByRole('button', { name: 'Book a seat' })).toBeEnabled();

  await context.setOffline(true);
  await expectScheduledBoard(page, OFFLINE_NOTICE);
  await expect(page.getByRole('button', { name: 'Book a seat' })).toBeDisabled();
});

test('after an offline reload, a stop that was never opened shows its timetable', async ({ page, firebasePorts }) => {
  await page.goto('/');
  await waitForSavedTimetable(page);
  await firebasePorts.block();
  await page.goto(getStopUrl(stop));
  await expectScheduledBoard(page, OFFLINE_NOTICE);
});

test('a frozen feed turns the board to scheduled after 2 minutes', async ({ page, operator }) => {
  await openLiveBoard(page);
  await operator.freezeFeeds();
  await advanceTime({ page, operator }, 125_000);
  await expectScheduledBoard(page, UNAVAILABLE_NOTICE);
});

test('the board survives an operator outage, and is live again after it', async ({ page, operator }) => {
  await openLiveBoard(page);
  await operator.setOutage({ mode: 'error' });
  await advanceTime({ page, operator }, 125_000);
  await expectScheduledBoard(page, UNAVAILABLE_NOTICE);

  await operator.setOutage({ mode: null });
  await advanceTime({ page, operator }, 30_000);
  await expect(getLiveBadges(page).first()).toBeVisible();
});

test('a slow call falls back to the timetable, and Retry restores live times', async ({ page }) => {
  await openLiveBoard(page);
  await page.route(/\/departures/, () => {});
  await Promise.all([page.waitForRequest(/\/departures/), page.clock.fastForward(30_000)]);
  await expect(getLiveBadges(page).first()).toBeVisible();

  await page.clock.fastForward(10_000);
  await expectScheduledBoard(page, OFFLINE_NOTICE);

  await page.unroute(/\/departures/);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getLiveBadges(page).first()).toBeVisible();
});

test('nothing is polled while the app is hidden', async ({ page }) => {
  await openLiveBoard(page);
  await page.getByRole('switch', { name: 'Show buses live' }).click();
  await expect(page.getByRole('button', { name: 'Next bus' })).toBeVisible();
  await setVisibility(page, 'hidden');

  const polledUrls = [];
  page.on('request', (request) => /\/(departures|vehicles)/.test(request.url()) && polledUrls.push(request.url()));
  await page.clock.fastForward(90_000);
  await page.clock.runFor(200);
  expect(polledUrls).toEqual([]);

  await setVisibility(page, 'visible');
  await expect.poll(() => polledUrls.length, { timeout: 10_000 }).toBe(2);
});

test('on return from the background, old times are not badged live', async ({ page, operator }) => {
  await openLiveBoard(page);
  await setVisibility(page, 'hidden');
  await advanceTime({ page, operator }, 90_000);
  await page.route(/\/departures/, () => {});
  await Promise.all([page.waitForRequest(/\/departures/), setVisibility(page, 'visible')]);

  expect(await getLiveBadges(page).count()).toBe(0);
  await expect(getDepartureRows(page).first()).toContainText('scheduled');
});

const UNUSABLE_TIMETABLES = {
  damaged: (bytes) => bytes.subarray(0, bytes.length >> 1),
  outdated: (bytes) => Buffer.from(bytes).fill(0, FORMAT_VERSION_OFFSET, FORMAT_VERSION_OFFSET + 4),
};

for (const [fault, corruptBytes] of Object.entries(UNUSABLE_TIMETABLES)) {
  test(`a saved timetable that is ${fault} is replaced`, async ({ page }) => {
    const intactBytes = await (await page.request.get(TRANSIT_URL + TIMETABLE_PATH)).body();
    await writeSavedTimetable(page, corruptBytes(intactBytes));

    await openLiveBoard(page);
    await expect.poll(async () => intactBytes.equals(await readSavedTimetable(page))).toBe(true);
  });
}
