// Finds journeys between Maltese towns through the public API, and drives the planner's screens.
import { expect } from '@playwright/test';
import { formatJourneyEnd } from '@waslet/core/api/journeyEnd.js';
import { getJourneysPath, getSearchPath } from '@waslet/core/api/paths.js';
import { getPointAlongLine, measureLine } from '@waslet/core/geo/line.js';
import { decodePolyline } from '@waslet/core/geo/polyline.js';

import { fetchAnswer } from './stops.js';

const MAX_PAGE_COUNT = 20;

async function findPlace(name) {
  const { results } = await fetchAnswer(getSearchPath(name));
  return formatJourneyEnd(results.find(({ kind }) => kind === 'place'));
}

/** The link params `{ from, fromName, to, toName }` for two place names. */
export async function findEnds(fromName, toName) {
  return { from: await findPlace(fromName), fromName, to: await findPlace(toName), toName };
}

/** The first option between `ends` that leaves in at least `leadMinutes` and satisfies `isSuitable`. */
export async function findOption(ends, { leadMinutes = 8, isSuitable = () => true } = {}) {
  const { now } = await fetchAnswer(getSearchPath(''));
  let departAt = Date.parse(now) + leadMinutes * 60_000;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const { options } = await fetchAnswer(getJourneysPath({ ...ends, departAt }));
    const option = options.find(isSuitable);
    if (option) return option;
    departAt = Date.parse(options.at(-1).departAt) + 1000;
  }
  throw new Error(`No option from ${ends.fromName} to ${ends.toName} satisfies isSuitable.`);
}

export const getPlannerUrl = (params) => `/plan?${new URLSearchParams(params)}`;
export const getItineraryUrl = (ends, option) => `/itinerary?${new URLSearchParams({ id: option.id, ...ends })}`;
export const listRides = (option) => option.legs.filter(({ mode }) => mode === 'bus');
export const getOptionCards = (page) => page.getByTestId('journey-option').filter({ visible: true });
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export async function openResults(page, params) {
  await page.goto(getPlannerUrl(params));
  await expect(getOptionCards(page).first()).toBeVisible();
}

export async function openItinerary(page, ends, option) {
  await page.goto(getItineraryUrl(ends, option));
  await expect(page.getByTestId('timeline-arrival')).toBeAttached();
}

/** Types `name` into the field labelled `label`, and picks the first match. */
export async function chooseEnd(page, label, name) {
  const field = page.getByRole('textbox', { name: label, exact: true });
  await field.click();
  await field.fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .first()
    .click();
}

/** Moves the rider to `offsetMetres` along `leg`. A negative offset counts from its end. */
export function moveRider(context, leg, offsetMetres) {
  const line = measureLine(decodePolyline(leg.polyline));
  const { lat, lon } = getPointAlongLine(line, offsetMetres < 0 ? line.lengthMetres + offsetMetres : offsetMetres);
  return context.setGeolocation({ latitude: lat, longitude: lon });
}
