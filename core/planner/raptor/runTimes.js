// The times of a search network's runs (see searchNetwork.js).

/** A time or duration that no journey reaches. Sums of two stay within 31 bits. */
export const UNREACHED = 1 << 28;

export function getArrivalTime(network, run, call) {
  return network.runStarts[run] + network.arrivals[network.runTimeOffsets[run] + call];
}

export function getDepartureTime(network, run, call) {
  return network.runStarts[run] + network.departures[network.runTimeOffsets[run] + call];
}

/**
 * Returns the last run of the route of `call` that is there before `time`, or -1 when there is none. `times` is the
 * network's `arrivals` or `departures`.
 */
export function findLastRunBefore({ callRoutes, routeRunOffsets, runStarts, runTimeOffsets }, times, call, time) {
  const firstRun = routeRunOffsets[callRoutes[call]];
  let low = firstRun;
  let high = routeRunOffsets[callRoutes[call] + 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (runStarts[middle] + times[runTimeOffsets[middle] + call] < time) low = middle + 1;
    else high = middle;
  }
  return low > firstRun ? low - 1 : -1;
}

/**
 * Lists the distinct time profiles of the runs of each route, as `{ run, firstCall, callCount, offset }`, where
 * `offset` is the profile's index in the network's time arrays. Also returns the offset of each run.
 */
function listProfiles({ runs, routeRunOffsets, routeCallOffsets }) {
  const profiles = [];
  const runTimeOffsets = new Int32Array(runs.length);
  let timeCount = 0;

  for (let route = 0; route + 1 < routeRunOffsets.length; route++) {
    const firstCall = routeCallOffsets[route];
    const callCount = routeCallOffsets[route + 1] - firstCall;
    const offsetByKey = new Map();
    for (let index = routeRunOffsets[route]; index < routeRunOffsets[route + 1]; index++) {
      const run = runs[index];
      const key = run.liveRun ?? run.timeOffset;
      if (!offsetByKey.has(key)) {
        offsetByKey.set(key, timeCount);
        profiles.push({ run, firstCall, callCount, offset: timeCount });
        timeCount += callCount;
      }
      runTimeOffsets[index] = offsetByKey.get(key) - firstCall;
    }
  }
  return { profiles, runTimeOffsets, timeCount };
}

function copyProfile({ arrivals, departures }, { run, callCount, offset }, isMirrored) {
  const { arrivalSeconds, departureSeconds } = run.times;
  for (let position = 0; position < callCount; position++) {
    const index = run.timeOffset + (isMirrored ? callCount - 1 - position : position);
    arrivals[offset + position] = isMirrored ? -departureSeconds[index] : arrivalSeconds[index];
    departures[offset + position] = isMirrored ? -arrivalSeconds[index] : departureSeconds[index];
  }
}

/** A hop belongs to the call that it leaves. */
function lowerHopSeconds({ arrivals, departures, callMinHopSeconds }, { firstCall, callCount, offset }) {
  for (let position = 0; position + 1 < callCount; position++) {
    const hopSeconds = arrivals[offset + position + 1] - departures[offset + position];
    if (hopSeconds < callMinHopSeconds[firstCall + position]) callMinHopSeconds[firstCall + position] = hopSeconds;
  }
}

/**
 * Returns `{ runStarts, runTimeOffsets, arrivals, departures, callMinHopSeconds }` for the runs of `network`. Runs of a
 * route that differ only in their start share their entries of `arrivals` and `departures`.
 */
export function buildRunTimes(network) {
  const { isMirrored, runs, callCount } = network;
  const { profiles, runTimeOffsets, timeCount } = listProfiles(network);
  const times = {
    runStarts: new Int32Array(runs.map((run) => (isMirrored ? -run.startSeconds : run.startSeconds))),
    runTimeOffsets,
    arrivals: new Int32Array(timeCount),
    departures: new Int32Array(timeCount),
    callMinHopSeconds: new Int32Array(callCount).fill(UNREACHED),
  };
  for (const profile of profiles) {
    copyProfile(times, profile, isMirrored);
    lowerHopSeconds(times, profile);
  }
  return times;
}
