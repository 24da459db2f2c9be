import { TRANSIT_URL } from '../addresses.js';
import { seedOperatorData, seedTestCards } from '../seeds/seedBookings.js';
import { seedTestLogin } from '../testLogin.js';
import { fetchText } from './http.js';
import { runScheduledFunction } from './scheduledFunctions.js';

async function seedTimetable() {
  await runScheduledFunction('importTimetable');
  const { agency } = JSON.parse(await fetchText(`${TRANSIT_URL}/v1/network`));
  return { Timetable: agency.name };
}

/** Records the alerts that are already active, so that a favourite made in the first minute does not receive them. */
async function seedAlertProgress() {
  await runScheduledFunction('fanOutAlerts');
  return {};
}

/**
 * The steps that fill the empty emulators, in order. Each takes `{ flags, regionDirectory, network }`, where `network`
 * is the local operator's, or null with --feed. Each returns the rows, `{ label: text }`, to print when all is ready.
 */
export const SEED_STEPS = [seedTimetable, seedOperatorData, seedTestLogin, seedTestCards, seedAlertProgress];
