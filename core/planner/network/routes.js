// Routes in the sense of the RAPTOR paper: runs with the same calls, of which none overtakes another.
// A route is `{ stopIndexes, nodes, flags, minHopSeconds, runs }`, with arrays by position and runs in order of time.
import { getArrivalSeconds, getDepartureSeconds } from './runs.js';

function sharesTimeProfile(run, otherRun) {
  return run.times === otherRun.times && run.timeOffset === otherRun.timeOffset;
}

/** Whether `run` is ahead of `leadingRun` at any call. */
function overtakesRun(run, leadingRun, callCount) {
  if (sharesTimeProfile(run, leadingRun)) return run.startSeconds < leadingRun.startSeconds;
  for (let position = 0; position < callCount; position++) {
    if (getArrivalSeconds(run, position) < getArrivalSeconds(leadingRun, position)) return true;
    if (getDepartureSeconds(run, position) < getDepartureSeconds(leadingRun, position)) return true;
  }
  return false;
}

/** Lowers each entry of `minHopSeconds` to the time that `run` takes from that position to the next. */
function lowerHopSeconds(minHopSeconds, run) {
  for (let position = 0; position < minHopSeconds.length; position++) {
    const hopSeconds = getArrivalSeconds(run, position + 1) - getDepartureSeconds(run, position);
    if (hopSeconds < minHopSeconds[position]) minHopSeconds[position] = hopSeconds;
  }
}

function createRoute(calls, runs) {
  const minHopSeconds = new Array(calls.nodes.length - 1).fill(Infinity);
  runs.forEach((run, index) => {
    if (index === 0 || !sharesTimeProfile(run, runs[index - 1])) lowerHopSeconds(minHopSeconds, run);
  });
  return { ...calls, minHopSeconds, runs };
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
  return partitions.map((members) => createRoute(calls, members));
}

/** Inserts `run` into `route`, whose calls it shares, unless it overtakes or is overtaken. Returns whether it did. */
export function insertRun({ runs, nodes, minHopSeconds }, run) {
  const departureSeconds = getDepartureSeconds(run, 0);
  let index = 0;
  while (index < runs.length && getDepartureSeconds(runs[index], 0) <= departureSeconds) index++;

  if (index > 0 && overtakesRun(run, runs[index - 1], nodes.length)) return false;
  if (index < runs.length && overtakesRun(runs[index], run, nodes.length)) return false;
  runs.splice(index, 0, run);
  lowerHopSeconds(minHopSeconds, run);
  return true;
}
