import { formatInstant } from '../time/formatInstant.js';
import { IS_LIVE, IS_SKIPPED } from '../timetable/callFlags.js';

/** Returns `running`, `cancelled` or `skipped`. */
export function getCallStatus(run, position) {
  if (run.status !== 'running') return 'cancelled';
  return run.flags[position] & IS_SKIPPED ? 'skipped' : 'running';
}

/** Returns `{ scheduledMs, expectedMs }` of a call: its departure, or its arrival at the end of the run. */
export function getCallTimes(run, position) {
  const isLast = position === run.stopIndexes.length - 1;
  const scheduledSeconds = (isLast ? run.scheduledArrivalSeconds : run.scheduledDepartureSeconds)[position];
  const liveSeconds = (isLast ? run.arrivalSeconds : run.departureSeconds)[position];
  return {
    scheduledMs: run.dayStartMs + scheduledSeconds * 1000,
    expectedMs: run.flags[position] & IS_LIVE ? run.dayStartMs + liveSeconds * 1000 : null,
  };
}

/** The fields that every API record of a call has. */
export function describeCall(run, position) {
  const { scheduledMs, expectedMs } = getCallTimes(run, position);
  return {
    stopSequence: run.sequences[position],
    scheduledAt: formatInstant(scheduledMs),
    expectedAt: expectedMs === null ? null : formatInstant(expectedMs),
    live: expectedMs !== null,
    status: getCallStatus(run, position),
  };
}
