// RAPTOR's rounds (Delling, Pajor, Werneck 2012). Round `k` finds what `k` boardings reach, as the labels of labels.js.
// `targetTimes[k]` is the earliest end of the journey with at most `k` boardings. A label is pruned when, with its
// lower bounds (see lowerBounds.js), it cannot improve a target time.
import { CAN_ALIGHT } from '../../timetable/callFlags.js';
import { addRound, lowerLabel } from './labels.js';
import { getDepartureTime, UNREACHED } from './runTimes.js';
import { HAS_NEXT_RUN } from './searchNetwork.js';

/** Rides `run` onwards from `boardingCall`, until a run that is no later has been there before. */
export function scanRun(search, round, run, boardingCall) {
  const { network, bounds, earliestRuns, targetTimes, alightedNodes } = search;
  const { callNodes, callFlags, arrivals } = network;
  const { callSeconds, callBoardings } = bounds;
  const endCall = network.routeCallOffsets[network.callRoutes[boardingCall] + 1];
  const runStart = network.runStarts[run];
  const timeOffset = network.runTimeOffsets[run];
  const roundRuns = earliestRuns[round];
  const arrivalTimes = search.arrivalTimes[round];

  for (let call = boardingCall + 1; call < endCall && run < roundRuns[call]; call++) {
    const time = runStart + arrivals[timeOffset + call];
    if (time + callSeconds[call] >= targetTimes[round + callBoardings[call]]) return;
    roundRuns[call] = run;
    lowerLabel(earliestRuns, call, round + 1, run);

    const node = callNodes[call];
    const flags = callFlags[call];
    if (flags & CAN_ALIGHT && time < arrivalTimes[node]) {
      arrivalTimes[node] = time;
      alightedNodes.add(node);
    }
    if (flags & HAS_NEXT_RUN) scanNextRuns(search, round, call);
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
  if (round + 1 === search.readyTimes.length) addRound(search);
  const { alightedNodes, readyNodes } = search;
  const { offsets, neighbours, seconds } = search.transfers.outgoing;
  const { alightingSeconds } = search.bounds;
  const arrivalTimes = search.arrivalTimes[round];
  const readyTimes = search.readyTimes[round + 1];
  const targetTime = search.targetTimes[round + 1];

  for (let index = 0; index < alightedNodes.size; index++) {
    const fromNode = alightedNodes.nodes[index];
    const arrivalTime = arrivalTimes[fromNode];
    if (arrivalTime + alightingSeconds[fromNode] >= targetTime) continue;
    const endOffset = offsets[fromNode + 1];
    for (let offset = offsets[fromNode]; offset < endOffset; offset++) {
      const node = neighbours[offset];
      const time = arrivalTime + seconds[offset];
      if (time >= readyTimes[node]) continue;
      readyTimes[node] = time;
      readyNodes.add(node);
    }
  }
}

/**
 * Boards the first run that leaves `call` at `time` or later, if it is earlier than the run already known. Returns the
 * call's boarding deadline (see labels.js).
 */
function boardEarliestRun(search, round, call, time) {
  const { network, bounds, runCursors } = search;
  const { runStarts, runTimeOffsets, departures, routeRunOffsets } = network;
  const prunedTime = search.targetTimes[round + bounds.callBoardings[call + 1]] - bounds.callSeconds[call + 1];
  if (time >= prunedTime) return prunedTime;

  const route = network.callRoutes[call];
  const firstRun = routeRunOffsets[route];
  const endRun = Math.min(search.earliestRuns[round][call + 1], routeRunOffsets[route + 1]);

  // Successive look-ups on a route are close in time, so stepping from the previous result beats a binary search.
  let run = Math.min(runCursors[route], endRun);
  while (run < endRun && runStarts[run] + departures[runTimeOffsets[run] + call] < time) run++;
  let deadline = -UNREACHED;
  for (; run > firstRun; run--) {
    const previousTime = runStarts[run - 1] + departures[runTimeOffsets[run - 1] + call];
    if (previousTime < time) {
      deadline = previousTime + 1;
      break;
    }
  }
  runCursors[route] = run;
  if (run < endRun && getDepartureTime(network, run, call) < prunedTime) scanRun(search, round, run, call);
  return deadline;
}

/** Boards the routes at the marked nodes. */
export function scanRoutes(search, round) {
  const { readyTimes, targetTimes, readyNodes } = search;
  const { offsets, indexes: calls } = search.network.boardings;
  const { nodeSeconds, nodeBoardings } = search.bounds;
  const roundReadyTimes = readyTimes[round];
  const deadlines = search.boardingDeadlines[round];

  for (let index = 0; index < readyNodes.size; index++) {
    const node = readyNodes.nodes[index];
    const time = roundReadyTimes[node];
    if (time + nodeSeconds[node] >= targetTimes[round - 1 + nodeBoardings[node]]) continue;
    lowerLabel(readyTimes, node, round + 1, time);

    const endOffset = offsets[node + 1];
    for (let offset = offsets[node]; offset < endOffset; offset++) {
      if (time < deadlines[offset]) deadlines[offset] = boardEarliestRun(search, round, calls[offset], time);
    }
  }
  readyNodes.clear();
}
