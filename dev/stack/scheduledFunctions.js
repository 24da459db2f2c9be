// The emulator does not fire `onSchedule` functions, so the dev stack calls them.
import { FUNCTIONS_URL } from '../addresses.js';
import { expireFunctionCaches } from '../functions/cacheExpiry.js';
import { fetchText } from './http.js';

const SCHEDULED_FUNCTIONS = [
  { name: 'importTimetable', intervalSeconds: 600 },
  { name: 'fanOutAlerts', intervalSeconds: 60 },
  { name: 'runSweep', intervalSeconds: 60 },
];

/** Runs the scheduled function `name`, and resolves when it has finished. */
export async function runScheduledFunction(name) {
  await fetchText(`${FUNCTIONS_URL}/${name}-0`, { method: 'POST' });
  expireFunctionCaches();
}

function scheduleNextRun(scheduledFunction, onError) {
  setTimeout(async () => {
    await runScheduledFunction(scheduledFunction.name).catch(onError);
    scheduleNextRun(scheduledFunction, onError);
  }, scheduledFunction.intervalSeconds * 1000);
}

export function startScheduler(onError) {
  for (const scheduledFunction of SCHEDULED_FUNCTIONS) scheduleNextRun(scheduledFunction, onError);
}
