// Finds suitable stops through the public API, so that tests run on any region, and drives Stop Detail.
import { expect } from '@playwright/test';
import { getDeparturesPath, getNearbyStopsPath, getVehiclesPath, NETWORK_PATH } from '@waslet/core/api/paths.js';
import { getEpochMs, getWallClock } from '@waslet/core/time/zone.js';
import { TRANSIT_URL } from '../../dev/addresses.js';
import { fetchText } from '../../dev/stack/http.js';
import { operator as operatorConfig } from '../../src/config/operator.js';

export async function fetchAnswer(path) {
  return JSON.parse(await fetchText(TRANSIT_URL + path));
}

export async function fetchDepartures(stop) {
  return (await fetchAnswer(getDeparturesPath(stop.id))).departures;
}

/** The vehicles that have still to call at `stop`, soonest first. */
export async function fetchApproachingVehicles(stop) {
  const { vehicles } = await fetchAnswer(getVehiclesPath({ stopId: stop.id }));
  return vehicles
    .filter(({ approach }) => approach?.expectedAt)
    .sort((first, second) => first.approach.expectedAt.localeCompare(second.approach.expectedAt));
}

/** Of the stops near the capital, the first by route count whose departures answer satisfies `isSuitable`. */
export async function findStop(isSuitable) {
  const { stops } = await fetchAnswer(getNearbyStopsPath(operatorConfig.capital));
  for (const stop of stops.sort((first, second) => second.routeIds.length - first.routeIds.length)) {
    if (await isSuitable(await fetchAnswer(getDeparturesPath(stop.id)))) return stop;
  }
  throw new Error('No stop within 1 km of the capital satisfies isSuitable.');
}

/** A stop with several routes, live departures and buses on their way to it. */
export function findBusyStop() {
  return findStop(
    async ({ stop, departures }) =>
      departures.some(({ live }) => live) &&
      (await fetchApproachingVehicles(stop)).filter(({ approach }) => approach.stopsAway > 0).length >= 3,
  );
}

export async function findPremiumStop() {
  const { premiumStopIds } = await fetchAnswer(NETWORK_PATH);
  for (const id of premiumStopIds) {
    const { stop, departures } = await fetchAnswer(getDeparturesPath(id));
    if (departures.length > 0) return stop;
  }
  throw new Error('No premium stop has departures.');
}

/** Sets the dev clock to `wallClock` (`{ hour, minute }`) tomorrow in the network's zone. Resolves to that time. */
export async function setClockToTomorrow(operator, wallClock, { isHeld = false } = {}) {
  const { timeZone, now } = await fetchAnswer(NETWORK_PATH);
  const { year, month, day } = getWallClock(timeZone, Date.parse(now));
  const nowMs = getEpochMs(timeZone, { year, month, day: day + 1, ...wallClock });
  await operator.setClock({ nowMs, isHeld });
  return nowMs;
}

export function getStopUrl(stop) {
  return `/stops/${encodeURIComponent(stop.id)}`;
}

export function getDepartureRows(page) {
  return page.getByTestId('departure').filter({ visible: true });
}

/** Opens Stop Detail by its link, and waits for the server's answer. */
export async function openStop(page, stop) {
  const answered = page.waitForResponse((response) => response.url().includes('/departures') && response.ok());
  await page.goto(getStopUrl(stop));
  await answered;
  await expect(page.getByRole('heading', { name: stop.name })).toBeVisible();
}

/** Makes every bus tracked and punctual. Resolves to a busy stop. */
export async function startPunctualService(operator) {
  await operator.setDisruptions({ isEnabled: false });
  return findBusyStop();
}

/** Moves the server's clock and the page's installed clock forward together. */
export async function advanceTime({ page, operator }, durationMs) {
  const { now } = await fetchAnswer(NETWORK_PATH);
  await operator.setClock({ nowMs: Date.parse(now) + durationMs });
  await page.clock.fastForward(durationMs);
}

export function getLiveBadges(page) {
  return getDepartureRows(page).getByText('live', { exact: true });
}
