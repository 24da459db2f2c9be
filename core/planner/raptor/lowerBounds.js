// Lower bounds on what remains of a journey: RAPTOR's rounds, run backwards from the targets on a network where nobody
// waits and every hop takes its least time.
import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/callFlags.js';
import { MAX_BOARDINGS } from '../rules.js';
import { NodeSet } from './NodeSet.js';
import { HAS_PREVIOUS_RUN, UNREACHED } from './searchNetwork.js';

/**
 * Scans a route backwards from an arrival at `lastCall` with `lastSeconds` to go, for as long as the bounds improve.
 */
function scanRouteBackwards(state, round, lastCall, lastSeconds) {
  const { callRoutes, routeCallOffsets, callNodes, callFlags, callMinHopSeconds } = state.network;
  const { callSeconds, callBoardings, nodeSeconds, nodeBoardings } = state.bounds;
  const { alightingSeconds, markedNodes } = state;
  const firstCall = routeCallOffsets[callRoutes[lastCall]];
  let seconds = lastSeconds;
  let call = lastCall;

  while (call > firstCall && seconds < callSeconds[call]) {
    if (callSeconds[call] === UNREACHED) callBoardings[call] = round - 1;
    callSeconds[call] = seconds;

    call--;
    seconds += callMinHopSeconds[call];
    const node = callNodes[call];
    const flags = callFlags[call];
    if (flags & CAN_BOARD && seconds < nodeSeconds[node]) {
      if (nodeSeconds[node] === UNREACHED) nodeBoardings[node] = round;
      nodeSeconds[node] = seconds;
      markedNodes.add(node);
    }
    if (flags & HAS_PREVIOUS_RUN) scanPreviousRuns(state, round, call, seconds);
    if (flags & CAN_ALIGHT && alightingSeconds[node] < seconds) seconds = alightingSeconds[node];
  }
}

function scanRoutesBackwards(state, round) {
  const { callCount, callNodes, callFlags } = state.network;
  const { callSeconds } = state.bounds;
  const { alightingSeconds } = state;
  for (let call = callCount - 1; call >= 0; call--) {
    const seconds = alightingSeconds[callNodes[call]];
    if (seconds < callSeconds[call] && callFlags[call] & CAN_ALIGHT) scanRouteBackwards(state, round, call, seconds);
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
  const { nodeCount, callCount } = network;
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
    scanRoutesBackwards(state, round);
    if (round < MAX_BOARDINGS) relaxTransfersBackwards(state, transfers.incoming);
  }
  return bounds;
}
