import { getArrivalTime, getDepartureTime } from './runTimes.js';

function findTransferSeconds({ offsets, neighbours, seconds }, fromNode, toNode) {
  return seconds[neighbours.indexOf(toNode, offsets[fromNode])];
}

function findWalkSeconds(walks, node) {
  return walks.find((walk) => walk.node === node).seconds;
}

/** Returns the arrival at `toCall` of the first run that leaves `fromCall` at `time` or later, or Infinity. */
function findRideArrivalTime(network, { fromCall, toCall }, time) {
  const route = network.callRoutes[fromCall];
  for (let run = network.routeRunOffsets[route]; run < network.routeRunOffsets[route + 1]; run++) {
    if (getDepartureTime(network, run, fromCall) >= time) return getArrivalTime(network, run, toCall);
  }
  return Infinity;
}

/**
 * Returns when a rider who sets out at `departureTime` arrives by the calls of a journey (see leastWalking.js), on
 * the first runs available. It is Infinity when a route has no run left, and for a path that stays aboard.
 */
export function replayPath({ search, rides }, departureTime) {
  const { network, transfers, sources, targets } = search;
  if (rides.some((ride) => ride.staysAboard)) return Infinity;
  const { callNodes } = network;
  let time = departureTime + findWalkSeconds(sources, callNodes[rides[0].fromCall]);
  rides.forEach((ride, index) => {
    const node = callNodes[ride.toCall];
    const onwardSeconds =
      index + 1 < rides.length
        ? findTransferSeconds(transfers.outgoing, node, callNodes[rides[index + 1].fromCall])
        : findWalkSeconds(targets, node);
    time = findRideArrivalTime(network, ride, time) + onwardSeconds;
  });
  return time;
}
