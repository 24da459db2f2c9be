// A schedule as flat typed arrays. In a mirrored network time is negated and every route runs backwards, so boarding
// and alighting, and arrival and departure, trade places. One search then answers both directions of a request.
//
// A call is one position of one route. Route `r` owns the calls from `routeCallOffsets[r]` and the runs from
// `routeRunOffsets[r]`. A run arrives at a call at `runStarts[run] + arrivals[runTimeOffsets[run] + call]`.
import { getOrCreate } from '../../gtfs/collections.js';
import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/callFlags.js';
import { groupIndexesByKey } from '../../timetable/groups.js';
import { getArrivalSeconds, getDepartureSeconds } from '../network/runs.js';
import { buildRunTimes } from './runTimes.js';

/** Call flag: the vehicle continues as another run, at the calls in `nextCallsByCall`. */
export const HAS_NEXT_RUN = 4;
/** Call flag: the vehicle comes from another run, at the calls in `previousCallsByCall`. */
export const HAS_PREVIOUS_RUN = 8;

/** Returns the position of `call` in the timetable's order. */
export function getCallPosition({ isMirrored, callRoutes, routeCallOffsets }, call) {
  const route = callRoutes[call];
  return isMirrored ? routeCallOffsets[route + 1] - 1 - call : call - routeCallOffsets[route];
}

function getCall({ isMirrored, routeCallOffsets }, route, position) {
  return isMirrored ? routeCallOffsets[route + 1] - 1 - position : routeCallOffsets[route] + position;
}

function buildOffsets(counts) {
  const offsets = new Int32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) offsets[index + 1] = offsets[index] + counts[index];
  return offsets;
}

function mirrorFlags(flags) {
  return (flags & CAN_BOARD ? CAN_ALIGHT : 0) | (flags & CAN_ALIGHT ? CAN_BOARD : 0);
}

function flattenCalls(routes, isMirrored) {
  const routeCallOffsets = buildOffsets(routes.map((route) => route.nodes.length));
  const callCount = routeCallOffsets[routes.length];
  const callRoutes = new Int32Array(callCount);
  const callNodes = new Int32Array(callCount);
  const callFlags = new Uint8Array(callCount);

  routes.forEach(({ nodes, flags }, route) => {
    const lastPosition = nodes.length - 1;
    for (let position = 0; position <= lastPosition; position++) {
      const call = routeCallOffsets[route] + (isMirrored ? lastPosition - position : position);
      callRoutes[call] = route;
      callNodes[call] = nodes[position];
      callFlags[call] = isMirrored ? mirrorFlags(flags[position]) : flags[position];
    }
  });
  return { routeCallOffsets, callCount, callRoutes, callNodes, callFlags };
}

function flattenRuns(routes, isMirrored) {
  const runs = [];
  for (const route of routes) {
    for (const run of isMirrored ? route.runs.slice().reverse() : route.runs) runs.push(run);
  }
  return { routeRunOffsets: buildOffsets(routes.map((route) => route.runs.length)), runs };
}

/** Returns the node of each call with `flag`. Other calls get the sentinel node `nodeCount`, which leads nowhere. */
function maskCallNodes({ callNodes, callFlags }, nodeCount, flag) {
  return callNodes.map((node, call) => (callFlags[call] & flag ? node : nodeCount));
}

/**
 * A linked run has a route to itself, so a link joins two calls. A cancellation or a delay past the departure breaks
 * it.
 */
function addInSeatLinks(network, { routes, inSeatLinks }) {
  const routeByRunKey = new Map(routes.map(({ runs }, route) => [runs[0].key, route]));
  for (const { fromKey, fromPosition, toKey, toPosition } of inSeatLinks) {
    const fromRoute = routeByRunKey.get(fromKey);
    const toRoute = routeByRunKey.get(toKey);
    if (fromRoute === undefined || toRoute === undefined) continue;
    const arrivalSeconds = getArrivalSeconds(routes[fromRoute].runs[0], fromPosition);
    if (getDepartureSeconds(routes[toRoute].runs[0], toPosition) < arrivalSeconds) continue;

    const linkedCalls = [getCall(network, fromRoute, fromPosition), getCall(network, toRoute, toPosition)];
    const [fromCall, toCall] = network.isMirrored ? linkedCalls.reverse() : linkedCalls;
    network.callFlags[fromCall] |= HAS_NEXT_RUN;
    network.callFlags[toCall] |= HAS_PREVIOUS_RUN;
    getOrCreate(network.nextCallsByCall, fromCall, () => []).push(toCall);
    getOrCreate(network.previousCallsByCall, toCall, () => []).push(fromCall);
  }
}

function buildSearchNetwork(schedule, isMirrored) {
  const nodeCount = schedule.nodes.count;
  const calls = flattenCalls(schedule.routes, isMirrored);
  const runs = flattenRuns(schedule.routes, isMirrored);
  const callBoardingNodes = maskCallNodes(calls, nodeCount, CAN_BOARD);
  const callAlightingNodes = maskCallNodes(calls, nodeCount, CAN_ALIGHT);
  const network = {
    isMirrored,
    nodeCount,
    ...calls,
    ...runs,
    ...buildRunTimes({ isMirrored, ...calls, ...runs }),
    callBoardingNodes,
    callAlightingNodes,
    boardings: groupIndexesByKey(callBoardingNodes, nodeCount + 1),
    alightings: groupIndexesByKey(callAlightingNodes, nodeCount + 1),
    nextCallsByCall: new Map(),
    previousCallsByCall: new Map(),
  };
  addInSeatLinks(network, schedule);
  return network;
}

/** `schedule` is a whole schedule or a slice of one. */
export function getSearchNetwork(schedule, isMirrored) {
  return getOrCreate(schedule.searchNetworks, isMirrored, () => buildSearchNetwork(schedule, isMirrored));
}
