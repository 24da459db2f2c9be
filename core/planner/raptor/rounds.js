// RAPTOR's rounds (Delling, Pajor, Werneck 2012). Round `k` finds what `k` boardings reach, as the labels of labels.js.
// `targetTimes[k]` is the earliest end of the journey with at most `k` boardings. A label is pruned when, with its
// lower bounds (see lowerBounds.js), it cannot improve a target time.
import { CAN_ALIGHT } from '../../timetable/callFlags.js';
import { lowerLabel } from './labels.js';
import { getDepartureTime, HAS_NEXT_RUN } from './searchNetwork.js';

/**
 * Returns the first run before `endRun` that leaves `call` at `time` or later, or `endRun` when there is none.
 * Successive look-ups on a route are close in time, so stepping from the previous result beats a binary search.
 */
export function findEarliestRun({ network, runCursors }, call, time, endRun) {
  const { runStarts, runTimeOffsets, departures } = network;
  const route = network.callRoutes[call];
  const firstRun = network.routeRunOffsets[route];
  const lastRun = endRun - 1;
  if (lastRun < firstRun || runStarts[lastRun] + departures[runTimeOffsets[lastRun] + call] < time) return endRun;

  let run = Math.min(runCursors[route], lastRun);
  while (runStarts[run] + departures[runTimeOffsets[run] + call] < time) run++;
  while (run > firstRun && runStarts[run - 1] + departures[runTimeOffsets[run - 1] + call] >= time) run--;
  runCursors[route] = run;
  return run;
}

/** Rides `run` onwards from `boardingCall`, until a run that is no later has been there before. */
export function scanRun(search, round, run, boardingCall) {
  const { network, bounds, earliestRuns, arrivalTimes, targetTimes, alightedNodes } = search;
  const { callNodes, callFlags, arrivals } = network;
  const { callSeconds, callBoardings } = bounds;
  const endCall = network.routeCallOffsets[network.callRoutes[boardingCall] + 1];
  const runStart = network.runStarts[run];
  const timeOffset = network.runTimeOffsets[run];
  const roundRuns = earliestRuns[round];
  const roundArrivalTimes = arrivalTimes[round];

  for (let call = boardingCall + 1; call < endCall && run < roundRuns[call]; call++) {
    const time = runStart + arrivals[timeOffset + call];
    if (time + callSeconds[call] >= targetTimes[round + callBoardings[call]]) return;
    lowerLabel(earliestRuns, call, round, run);

    const node = callNodes[call];
    if (callFlags[call] & CAN_ALIGHT && time < roundArrivalTimes[node]) {
      lowerLabel(arrivalTimes, node, round, time);
      alightedNodes.add(node);
    }
    if (callFlags[call] & HAS_NEXT_RUN) scanNextRuns(search, round, call);
  }
}

/** Staying aboard is no boarding, so the next run is scanned in the same round. */
function scanNextRuns(search, round, call) {
  const { nextCallsByCall, routeRunOffsets, callRoutes } = search.network;
  for (const nextCall of nextCallsByCall.get(call)) {
    scanRun(search, round, routeRunOffsets[callRoutes[nextCall]], nextCall);
  }
}

/** Takes the transfers from the nodes at which `round` improved the arrival, and marks those where it helps. */
export function relaxTransfers(search, round) {
  const { arrivalTimes, readyTimes, targetTimes, alightedNodes, readyNodes } = search;
  const { offsets, neighbours, seconds } = search.transfers.outgoing;
  const { nodeSeconds, nodeBoardings } = search.bounds;
  const nextReadyTimes = readyTimes[round + 1];

  for (let index = 0; index < alightedNodes.size; index++) {
    const fromNode = alightedNodes.nodes[index];
    const arrivalTime = arrivalTimes[round][fromNode];
    const endOffset = offsets[fromNode + 1];
    for (let offset = offsets[fromNode]; offset < endOffset; offset++) {
      const node = neighbours[offset];
      const time = arrivalTime + seconds[offset];
      if (time >= nextReadyTimes[node]) continue;
      if (time + nodeSeconds[node] >= targetTimes[round + nodeBoardings[node]]) continue;
      lowerLabel(readyTimes, node, round + 1, time);
      readyNodes.add(node);
    }
  }
}

/** Boards the earliest run of each route at the marked nodes, where it is earlier than the run already known. */
export function scanRoutes(search, round) {
  const { network, readyTimes, earliestRuns, targetTimes, readyNodes } = search;
  const { callRoutes, routeRunOffsets } = network;
  const { offsets, indexes: calls } = network.boardings;
  const { callSeconds, callBoardings } = search.bounds;
  const roundRuns = earliestRuns[round];

  for (let index = 0; index < readyNodes.size; index++) {
    const node = readyNodes.nodes[index];
    const time = readyTimes[round][node];
    const endOffset = offsets[node + 1];
    for (let offset = offsets[node]; offset < endOffset; offset++) {
      const call = calls[offset];
      const prunedTime = targetTimes[round + callBoardings[call + 1]] - callSeconds[call + 1];
      if (time >= prunedTime) continue;
      const endRun = Math.min(roundRuns[call + 1], routeRunOffsets[callRoutes[call] + 1]);
      const run = findEarliestRun(search, call, time, endRun);
      if (run < endRun && getDepartureTime(network, run, call) < prunedTime) scanRun(search, round, run, call);
    }
  }
  readyNodes.clear();
}
