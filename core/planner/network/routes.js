// Routes in the sense of the RAPTOR paper: runs with the same calls, of which none overtakes another.
// A route is `{ stopIndexes, nodes, flags, runs }`, with arrays by position and runs in order of time.
import { getDepartureSeconds } from './runs.js';

function sharesTimeProfile(run, otherRun) {
  return run.times === otherRun.times && run.timeOffset === otherRun.timeOffset;
}

/** Whether `run` is ahead of `leadingRun` at any call. */
function overtakesRun(run, leadingRun, callCount) {
  if (sharesTimeProfile(run, leadingRun)) return run.startSeconds < leadingRun.startSeconds;
  const { arrivalSeconds, departureSeconds } = run.times;
  const leadingArrivalSeconds = leadingRun.times.arrivalSeconds;
  const leadingDepartureSeconds = leadingRun.times.departureSeconds;
  const gapSeconds = run.startSeconds - leadingRun.startSeconds;
  for (let position = 0; position < callCount; position++) {
    const index = run.timeOffset + position;
    const leadingIndex = leadingRun.timeOffset + position;
    if (gapSeconds + arrivalSeconds[index] < leadingArrivalSeconds[leadingIndex]) return true;
    if (gapSeconds + departureSeconds[index] < leadingDepartureSeconds[leadingIndex]) return true;
  }
  return false;
}

/** Partitions `runs`, which share `calls` (`{ stopIndexes, nodes, flags }`), into routes. */
export function buildRoutes(calls, runs) {
  const callCount = calls.nodes.length;
  const partitions = [];
  runs.sort((first, second) => getDepartureSeconds(first, 0) - getDepartureSeconds(second, 0));
  for (const run of runs) {
    const partition = partitions.find((members) => !overtakesRun(run, members[members.length - 1], callCount));
    if (partition) partition.push(run);
    else partitions.push([run]);
  }
  return partitions.map((members) => ({ ...calls, runs: members }));
}

/** Inserts `run` into `route`, whose calls it shares, unless it overtakes or is overtaken. Returns whether it did. */
export function insertRun({ runs, nodes }, run) {
  const departureSeconds = getDepartureSeconds(run, 0);
  let index = 0;
  while (index < runs.length && getDepartureSeconds(runs[index], 0) <= departureSeconds) index++;

  if (index > 0 && overtakesRun(run, runs[index - 1], nodes.length)) return false;
  if (index < runs.length && overtakesRun(runs[index], run, nodes.length)) return false;
  runs.splice(index, 0, run);
  return true;
}
