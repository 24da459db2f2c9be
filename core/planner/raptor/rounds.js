// RAPTOR's rounds (Delling, Pajor, Werneck 2012). Round `k` finds what `k` boardings reach. The labels of a round hold
// the best value with at most that many boardings, and are kept from one departure to the next:
//
//   readyTimes[k][node]    the earliest time at which the rider can make boarding `k` at the node
//   earliestRuns[k][call]  the earliest run on which the rider can arrive at the call
//   arrivalTimes[k][node]  the earliest time at which the rider can alight at the node
//   targetTimes[k]         the earliest end of the journey
//
// A label is pruned when its lower bound (see lowerBounds.js) cannot improve `targetTimes`.
import { CAN_ALIGHT } from '../../timetable/callFlags.js';
import { MAX_BOARDINGS } from '../rules.js';
import { getDepartureTime, HAS_NEXT_RUN } from './searchNetwork.js';

/** Lowers `labels[k][index]` to `value` for `round` and every later round. */
function lowerLabel(labels, round, index, value) {
  for (let laterRound = round; laterRound <= MAX_BOARDINGS && value < labels[laterRound][index]; laterRound++) {
    labels[laterRound][index] = value;
  }
}

/**
 * Returns the first run of its route that leaves `call` at `time` or later, or one past the route's last run. Successive
 * look-ups on a route are close in time, so stepping from the previous result is faster than a binary search.
 */
export function findEarliestRun({ network, runCursors }, call, time) {
  const route = network.callRoutes[call];
  const firstRun = network.routeRunOffsets[route];
  const endRun = network.routeRunOffsets[route + 1];
  let run = runCursors[route];
  while (run > firstRun && getDepartureTime(network, run - 1, call) >= time) run--;
  while (run < endRun && getDepartureTime(network, run, call) < time) run++;
  runCursors[route] = run;
  return run;
}

/** Rides `run` onwards from `boardingCall`, until a run that is no later has been there before. */
export function scanRun(search, round, run, boardingCall) {
  const { network, bounds, targetTimes, alightedNodes } = search;
  const { callNodes, callFlags, arrivals } = network;
  const { callSeconds, callBoardings } = bounds;
  const earliestRuns = search.earliestRuns[round];
  const arrivalTimes = search.arrivalTimes[round];
  const endCall = network.routeCallOffsets[network.callRoutes[boardingCall] + 1];
  const runStart = network.runStarts[run];
  const timeOffset = network.runTimeOffsets[run];

  for (let call = boardingCall + 1; call < endCall && run < earliestRuns[call]; call++) {
    const time = runStart + arrivals[timeOffset + call];
    if (time + callSeconds[call] >= targetTimes[round + callBoardings[call]]) return;
    lowerLabel(search.earliestRuns, round, call, run);

    const node = callNodes[call];
    if (callFlags[call] & CAN_ALIGHT && time < arrivalTimes[node]) {
      lowerLabel(search.arrivalTimes, round, node, time);
      alightedNodes.add(node);
    }
    if (callFlags[call] & HAS_NEXT_RUN) scanNextRuns(search, round, call);
  }
}

/** Staying aboard is no boarding, so the next run is scanned in the same round. */
function scanNextRuns(search, round, call) {
  const { nextCallsByCall, routeRunOffsets, callRoutes } = search.network;
  for (const nextCall of nextCallsByCall.get(call))
    scanRun(search, round, routeRunOffsets[callRoutes[nextCall]], nextCall);
}

/** Takes the transfers from the nodes at which `round` improved the arrival, and marks those where it helps. */
export function relaxTransfers(search, round) {
  const { alightedNodes, readyNodes, targetTimes } = search;
  const { offsets, neighbours, seconds } = search.transfers.outgoing;
  const { nodeSeconds, nodeBoardings } = search.bounds;
  const arrivalTimes = search.arrivalTimes[round];
  const readyTimes = search.readyTimes[round + 1];

  for (let index = 0; index < alightedNodes.size; index++) {
    const fromNode = alightedNodes.nodes[index];
    const arrivalTime = arrivalTimes[fromNode];
    const endOffset = offsets[fromNode + 1];
    for (let offset = offsets[fromNode]; offset < endOffset; offset++) {
      const node = neighbours[offset];
      const time = arrivalTime + seconds[offset];
      if (time >= readyTimes[node] || time + nodeSeconds[node] >= targetTimes[round + nodeBoardings[node]]) continue;
      lowerLabel(search.readyTimes, round + 1, node, time);
      readyNodes.add(node);
    }
  }
}

/** Boards the earliest run of each route at the marked nodes, where it is earlier than the run already known. */
export function scanRoutes(search, round) {
  const { network, readyNodes, targetTimes } = search;
  const { callRoutes, routeRunOffsets } = network;
  const { offsets, indexes: calls } = network.boardings;
  const { callSeconds, callBoardings } = search.bounds;
  const readyTimes = search.readyTimes[round];
  const earliestRuns = search.earliestRuns[round];

  for (let index = 0; index < readyNodes.size; index++) {
    const node = readyNodes.nodes[index];
    const time = readyTimes[node];
    const endOffset = offsets[node + 1];
    for (let offset = offsets[node]; offset < endOffset; offset++) {
      const call = calls[offset];
      if (time + callSeconds[call + 1] >= targetTimes[round + callBoardings[call + 1]]) continue;
      const run = findEarliestRun(search, call, time);
      if (run < earliestRuns[call + 1] && run < routeRunOffsets[callRoutes[call] + 1])
        scanRun(search, round, run, call);
    }
  }
  readyNodes.clear();
}
