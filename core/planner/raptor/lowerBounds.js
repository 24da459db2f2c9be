// Lower bounds on what remains of a journey: RAPTOR's rounds, run backwards from the targets on a network where nobody
// waits and every hop takes its least time.
import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/callFlags.js';
import { MAX_BOARDINGS } from '../rules.js';
import { NodeSet } from './NodeSet.js';
import { HAS_PREVIOUS_RUN, UNREACHED } from './searchNetwork.js';

/** Scans a route backwards from an arrival at `lastCall` that has `lastSeconds` to go. */
function scanRouteBackwards(state, round, lastCall, lastSeconds) {
  const { callRoutes, routeCallOffsets, callNodes, callFlags, callMinHopSeconds } = state.network;
  const { callSeconds, callBoardings, nodeSeconds, nodeBoardings } = state.bounds;
  const { alightingSeconds, markedNodes } = state;
  const firstCall = routeCallOffsets[callRoutes[lastCall]];
  let seconds = lastSeconds;

  for (let call = lastCall; call > firstCall; call--) {
    if (callFlags[call] & CAN_ALIGHT && alightingSeconds[callNodes[call]] < seconds) {
      seconds = alightingSeconds[callNodes[call]];
    }
    if (seconds >= callSeconds[call]) {
      seconds = UNREACHED;
      continue;
    }
    if (callSeconds[call] === UNREACHED) callBoardings[call] = round - 1;
    callSeconds[call] = seconds;

    const previousCall = call - 1;
    const node = callNodes[previousCall];
    seconds += callMinHopSeconds[previousCall];
    if (callFlags[previousCall] & CAN_BOARD && seconds < nodeSeconds[node]) {
      if (nodeSeconds[node] === UNREACHED) nodeBoardings[node] = round;
      nodeSeconds[node] = seconds;
      markedNodes.add(node);
    }
    if (callFlags[previousCall] & HAS_PREVIOUS_RUN) scanPreviousRuns(state, round, previousCall, seconds);
  }
}

function scanPreviousRuns(state, round, call, seconds) {
  for (const linkedCall of state.network.previousCallsByCall.get(call))
    scanRouteBackwards(state, round, linkedCall, seconds);
}

function relaxTransfersBackwards({ bounds, alightingSeconds, markedNodes }, { offsets, neighbours, seconds }) {
  for (let index = 0; index < markedNodes.size; index++) {
    const node = markedNodes.nodes[index];
    const remainingSeconds = bounds.nodeSeconds[node];
    const endOffset = offsets[node + 1];
    for (let offset = offsets[node]; offset < endOffset; offset++) {
      const totalSeconds = remainingSeconds + seconds[offset];
      if (totalSeconds < alightingSeconds[neighbours[offset]]) alightingSeconds[neighbours[offset]] = totalSeconds;
    }
  }
  markedNodes.clear();
}

/**
 * Returns the least time and the least number of further boardings to the end of the journey: `nodeSeconds` and
 * `nodeBoardings` for a rider about to board at a node, `callSeconds` and `callBoardings` for one who arrives at a call
 * aboard. The seconds are UNREACHED where the targets cannot be reached.
 */
export function computeLowerBounds({ network, transfers, targets }) {
  const { nodeCount, callCount, routeCount, routeCallOffsets } = network;
  const bounds = {
    nodeSeconds: new Int32Array(nodeCount).fill(UNREACHED),
    nodeBoardings: new Uint8Array(nodeCount),
    callSeconds: new Int32Array(callCount).fill(UNREACHED),
    callBoardings: new Uint8Array(callCount),
  };
  const alightingSeconds = new Int32Array(nodeCount).fill(UNREACHED);
  for (const target of targets) alightingSeconds[target.node] = target.seconds;

  const state = { network, bounds, alightingSeconds, markedNodes: new NodeSet(nodeCount) };
  for (let round = 1; round <= MAX_BOARDINGS; round++) {
    for (let route = 0; route < routeCount; route++) {
      scanRouteBackwards(state, round, routeCallOffsets[route + 1] - 1, UNREACHED);
    }
    if (round < MAX_BOARDINGS) relaxTransfersBackwards(state, transfers.incoming);
  }
  return bounds;
}
