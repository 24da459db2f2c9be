// Lower bounds on what remains of a journey: RAPTOR's rounds, run backwards from the targets on a network where nobody
// waits and every hop takes its least time.
import { MAX_BOARDINGS } from '../rules.js';
import { UNREACHED } from './runTimes.js';
import { HAS_PREVIOUS_RUN } from './searchNetwork.js';

/** Math.min for integers that differ by less than 2^31. It has no branch, which the CPU would mispredict here. */
function getMinInteger(first, second) {
  const difference = (first - second) | 0;
  return (second + (difference & (difference >> 31))) | 0;
}

/**
 * Scans from an arrival at `lastCall` with `lastSeconds` to go, back to `firstCall`. The range may span routes, because
 * the hop from a route's last call takes UNREACHED seconds.
 */
function scanCallsBackwards(state, round, firstCall, lastCall, lastSeconds) {
  const { callAlightingNodes, callBoardingNodes, callFlags, callMinHopSeconds } = state.network;
  const { callSeconds, callBoardings, nodeSeconds, nodeBoardings, alightingSeconds } = state.bounds;
  const { isNodeMarked } = state;
  let seconds = lastSeconds;

  for (let call = lastCall; call > firstCall; call--) {
    seconds = getMinInteger(seconds, alightingSeconds[callAlightingNodes[call]]);
    if (seconds >= callSeconds[call]) {
      seconds = UNREACHED;
      continue;
    }
    if (callSeconds[call] === UNREACHED) callBoardings[call] = round - 1;
    callSeconds[call] = seconds;

    seconds += callMinHopSeconds[call - 1];
    const node = callBoardingNodes[call - 1];
    if (seconds < nodeSeconds[node]) {
      if (nodeSeconds[node] === UNREACHED) nodeBoardings[node] = round;
      nodeSeconds[node] = seconds;
      isNodeMarked[node] = 1;
    }
    if (callFlags[call - 1] & HAS_PREVIOUS_RUN) scanPreviousRuns(state, round, call - 1, seconds);
  }
}

function scanPreviousRuns(state, round, call, seconds) {
  const { previousCallsByCall, routeCallOffsets, callRoutes } = state.network;
  for (const linkedCall of previousCallsByCall.get(call)) {
    scanCallsBackwards(state, round, routeCallOffsets[callRoutes[linkedCall]], linkedCall, seconds);
  }
}

function relaxTransfersBackwards(state, { offsets, neighbours, seconds }) {
  const { isNodeMarked } = state;
  const { nodeCount } = state.network;
  const { nodeSeconds, alightingSeconds } = state.bounds;
  for (let node = 0; node < nodeCount; node++) {
    if (!isNodeMarked[node]) continue;
    const remainingSeconds = nodeSeconds[node];
    const endOffset = offsets[node + 1];
    for (let offset = offsets[node]; offset < endOffset; offset++) {
      const neighbour = neighbours[offset];
      alightingSeconds[neighbour] = getMinInteger(remainingSeconds + seconds[offset], alightingSeconds[neighbour]);
    }
  }
  isNodeMarked.fill(0);
}

/**
 * Returns the least time and the least number of further boardings to the end of the journey: `nodeSeconds` and
 * `nodeBoardings` for a rider about to board at a node, `callSeconds` and `callBoardings` for one who arrives at a call
 * aboard, and `alightingSeconds` for one who alights at a node. The seconds are UNREACHED where the targets cannot be
 * reached.
 */
export function computeLowerBounds({ network, transfers, targets }) {
  const { callCount } = network;
  // One more entry is for the sentinel node (see searchNetwork.js).
  const nodeEntryCount = network.nodeCount + 1;
  const bounds = {
    nodeSeconds: new Int32Array(nodeEntryCount).fill(UNREACHED),
    nodeBoardings: new Uint8Array(nodeEntryCount),
    callSeconds: new Int32Array(callCount).fill(UNREACHED),
    callBoardings: new Uint8Array(callCount),
    alightingSeconds: new Int32Array(nodeEntryCount).fill(UNREACHED),
  };
  for (const target of targets) bounds.alightingSeconds[target.node] = target.seconds;

  const state = { network, bounds, isNodeMarked: new Uint8Array(nodeEntryCount) };
  for (let round = 1; round <= MAX_BOARDINGS; round++) {
    scanCallsBackwards(state, round, 0, callCount - 1, UNREACHED);
    if (round < MAX_BOARDINGS) relaxTransfersBackwards(state, transfers.incoming);
  }
  return bounds;
}

/** Returns the least number of boardings of a journey from `sources`: Infinity when none reaches the targets. */
export function findMinBoardings({ nodeSeconds, nodeBoardings }, sources) {
  const connectedSources = sources.filter(({ node }) => nodeSeconds[node] !== UNREACHED);
  return Math.min(...connectedSources.map(({ node }) => nodeBoardings[node]));
}
