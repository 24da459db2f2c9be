// Routes in the sense of the RAPTOR paper: runs with the same calls, of which none overtakes another.
//
// Route: `{ stopIndexes, nodes, flags, minHopSeconds, runs }`, with arrays by position and runs in order of time.
// Run:   `{ key, runIndex, day, liveRun, startSeconds, times, timeOffset }`. `liveRun` is the dated run of a trip update,
//        or null. Times count from the origin of the schedule that holds the run.

export function getArrivalSeconds(run, position) {
  return run.startSeconds + run.times.arrivalSeconds[run.timeOffset + position];
}

export function getDepartureSeconds(run, position) {
  return run.startSeconds + run.times.departureSeconds[run.timeOffset + position];
}

function sharesTimeProfile(run, otherRun) {
  return run.times === otherRun.times && run.timeOffset === otherRun.timeOffset;
}

/** Whether `run`, which starts no earlier than `leadingRun`, is ahead of it at any call. */
function overtakesRun(run, leadingRun, callCount) {
  if (sharesTimeProfile(run, leadingRun)) return false;
  for (let position = 0; position < callCount; position++) {
    if (getArrivalSeconds(run, position) < getArrivalSeconds(leadingRun, position)) return true;
    if (getDepartureSeconds(run, position) < getDepartureSeconds(leadingRun, position)) return true;
  }
  return false;
}

/** Returns, by position, the least time of any run from its departure there to its next arrival. */
function getMinHopSeconds(runs, callCount) {
  const minHopSeconds = new Int32Array(callCount);
  runs.forEach((run, index) => {
    if (index > 0 && sharesTimeProfile(run, runs[index - 1])) return;
    for (let position = 0; position < callCount - 1; position++) {
      const hopSeconds = getArrivalSeconds(run, position + 1) - getDepartureSeconds(run, position);
      if (index === 0 || hopSeconds < minHopSeconds[position]) minHopSeconds[position] = hopSeconds;
    }
  });
  return minHopSeconds;
}

/** Partitions `runs`, which share `calls` (`{ stopIndexes, nodes, flags }`), into routes. */
export function buildRoutes({ calls, runs }) {
  const callCount = calls.nodes.length;
  const partitions = [];
  runs.sort((first, second) => getDepartureSeconds(first, 0) - getDepartureSeconds(second, 0));
  for (const run of runs) {
    const partition = partitions.find((members) => !overtakesRun(run, members[members.length - 1], callCount));
    if (partition) partition.push(run);
    else partitions.push([run]);
  }
  return partitions.map((members) => ({
    ...calls,
    minHopSeconds: getMinHopSeconds(members, callCount),
    runs: members,
  }));
}
