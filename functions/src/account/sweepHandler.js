import { completeBookings, deleteExpiredQuotes, failStalledBookings } from '../bookings/sweepTasks.js';
import { deleteExpiredLinkAttempts } from '../cards/linkAttempts.js';
import { retryReversals } from '../payments/reversals.js';
import { resumeDeletions } from './deletion.js';

/** Each task takes the services, and finishes work that a crash or an outage left behind. */
const SWEEP_TASKS = [
  resumeDeletions,
  failStalledBookings,
  completeBookings,
  deleteExpiredQuotes,
  deleteExpiredLinkAttempts,
  retryReversals,
];

export function createSweepHandler(services) {
  return async function runSweep() {
    const errors = [];
    for (const runTask of SWEEP_TASKS) await runTask(services).catch((error) => errors.push(error));
    if (errors.length > 0)
      throw new AggregateError(errors, `${errors.length} of ${SWEEP_TASKS.length} sweep tasks failed.`);
  };
}
