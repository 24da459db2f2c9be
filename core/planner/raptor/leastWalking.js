// The rounds keep only times. Many paths can share a journey's times, so this module recovers the one that walks least:
// a multi-criteria search backwards from the targets, confined to the states that the rounds' labels reached.
//
// A label is the rest of a journey from a node: `{ node, latestTime, cost, walkMetres, next }`. `next` is the first
// remaining ride (null at a target) and `walkMetres` the walk to it. A bag is a node's Pareto set in time and cost.
// A ride is `{ run, fromCall, toCall, nextRide, nextLabel }`, with `nextRide` when the rider stays aboard.
import { CAN_BOARD } from '../../timetable/callFlags.js';
import { getArrivalTime, getDepartureTime, UNREACHED } from './runTimes.js';
import { HAS_PREVIOUS_RUN } from './searchNetwork.js';

// Cost is walked metres. To break ties, each second that a change's wait is short of comfortable adds a micrometre.
const COMFORTABLE_WAIT_SECONDS = 300;
const COST_PER_SHORT_SECOND = 1e-6;

function addToBag(bags, label) {
  const bag = bags.get(label.node);
  if (bag === undefined) {
    bags.set(label.node, [label]);
  } else if (!bag.some((other) => other.latestTime >= label.latestTime && other.cost <= label.cost)) {
    const survivors = bag.filter((other) => other.latestTime > label.latestTime || other.cost < label.cost);
    survivors.push(label);
    bags.set(label.node, survivors);
  }
}

function listLabels(bags) {
  const labels = [];
  bags.forEach((bag) => labels.push(...bag));
  return labels;
}

/** Adds a label for each call before `ride.toCall` at which the rider can have boarded the vehicle in `round`. */
function addBoardingLabels(state, round, ride, cost) {
  const { search, bags } = state;
  const { network } = search;
  const { callNodes, callFlags, callRoutes } = network;
  const { run, toCall, nextRide, nextLabel } = ride;
  if (state.excludedRuns.includes(run)) return;

  // No run arrives at a route's first call, so the loop ends there at the latest.
  for (let call = toCall - 1; search.earliestRuns[round][call + 1] <= run; call--) {
    const node = callNodes[call];
    const latestTime = getDepartureTime(network, run, call);
    if (callFlags[call] & CAN_BOARD && state.getReadyTime(round, node) <= latestTime) {
      const next = { run, fromCall: call, toCall, nextRide, nextLabel };
      addToBag(bags, { node, latestTime, cost, walkMetres: 0, next });
    }
    if (callFlags[call] & HAS_PREVIOUS_RUN && cost < (state.linkCosts.get(call) ?? Infinity)) {
      state.linkCosts.set(call, cost);
      const continuation = { run, fromCall: call, toCall, nextRide, nextLabel };
      for (const linkedCall of network.previousCallsByCall.get(call)) {
        const linkedRun = network.routeRunOffsets[callRoutes[linkedCall]];
        addBoardingLabels(
          state,
          round,
          { run: linkedRun, toCall: linkedCall, nextRide: continuation, nextLabel: null },
          cost,
        );
      }
    }
  }
}

/** Extends `alightingLabels` backwards by the ride of `round`. Returns the labels at its boarding nodes. */
function prependRides({ search, getReadyTime, excludedRuns }, round, alightingLabels) {
  const { network } = search;
  const { offsets, indexes: calls } = network.alightings;
  const state = { search, getReadyTime, excludedRuns, bags: new Map(), linkCosts: new Map() };

  for (const label of alightingLabels) {
    for (let offset = offsets[label.node]; offset < offsets[label.node + 1]; offset++) {
      const call = calls[offset];
      const endRun = network.routeRunOffsets[network.callRoutes[call] + 1];
      for (let run = search.earliestRuns[round][call]; run < endRun; run++) {
        const waitSeconds = label.latestTime - getArrivalTime(network, run, call);
        if (waitSeconds < 0) break;
        const cost = label.cost + COST_PER_SHORT_SECOND * Math.max(0, COMFORTABLE_WAIT_SECONDS - waitSeconds);
        addBoardingLabels(state, round, { run, toCall: call, nextRide: null, nextLabel: label }, cost);
      }
    }
  }
  return listLabels(state.bags);
}

/** Extends `boardingLabels` backwards by a transfer. Returns the labels at the nodes where `round` alights. */
function prependTransfers(search, round, boardingLabels) {
  const { offsets, neighbours, seconds, metres } = search.transfers.incoming;
  const bags = new Map();
  for (const label of boardingLabels) {
    for (let offset = offsets[label.node]; offset < offsets[label.node + 1]; offset++) {
      const node = neighbours[offset];
      const latestTime = label.latestTime - seconds[offset];
      if (search.arrivalTimes[round][node] > latestTime) continue;
      addToBag(bags, {
        node,
        latestTime,
        cost: label.cost + metres[offset],
        walkMetres: metres[offset],
        next: label.next,
      });
    }
  }
  return listLabels(bags);
}

function unrollPath(firstRide, firstWalkMetres) {
  const rides = [];
  let walkMetres = firstWalkMetres;
  let staysAboard = false;
  for (let ride = firstRide; ride !== null; ride = ride.nextRide ?? ride.nextLabel.next) {
    rides.push({ run: ride.run, fromCall: ride.fromCall, toCall: ride.toCall, walkMetres, staysAboard });
    staysAboard = ride.nextRide !== null;
    walkMetres = staysAboard ? 0 : ride.nextLabel.walkMetres;
  }
  const totalWalkMetres = rides.reduce((metres, ride) => metres + ride.walkMetres, walkMetres);
  return { rides, lastWalkMetres: walkMetres, totalWalkMetres };
}

/** Lists the labels of the targets from which a rider with `boardingCount` boardings arrives by `arrivalTime`. */
function listTargetLabels({ targets, arrivalTimes }, arrivalTime, boardingCount) {
  return targets
    .filter(({ node, seconds }) => arrivalTimes[boardingCount][node] + seconds <= arrivalTime)
    .map(({ node, seconds, metres }) => ({
      node,
      latestTime: arrivalTime - seconds,
      cost: metres,
      walkMetres: metres,
      next: null,
    }));
}

/**
 * Recovers the path of a journey that `search` has found, on runs other than `excludedRuns`. Returns its times with
 * `{ search, rides, lastWalkMetres, totalWalkMetres }`, or null when it needs an excluded run. A ride is `{ run,
 * fromCall, toCall, staysAboard, walkMetres }`, where `walkMetres` is the walk before it.
 */
export function findLeastWalkingJourney(search, { departureTime, arrivalTime, boardingCount }, excludedRuns = []) {
  const { sourceByNode } = search;
  const getReadyTime = (round, node) =>
    round === 1 ? departureTime + (sourceByNode.get(node)?.seconds ?? UNREACHED) : search.readyTimes[round][node];

  let labels = listTargetLabels(search, arrivalTime, boardingCount);
  for (let round = boardingCount; round >= 1; round--) {
    labels = prependRides({ search, getReadyTime, excludedRuns }, round, labels);
    if (round > 1) labels = prependTransfers(search, round - 1, labels);
  }
  if (labels.length === 0) return null;

  const getTotalCost = (label) => label.cost + sourceByNode.get(label.node).metres;
  const best = labels.reduce((first, second) => (getTotalCost(second) < getTotalCost(first) ? second : first));
  const { rides, lastWalkMetres, totalWalkMetres } = unrollPath(best.next, sourceByNode.get(best.node).metres);
  return { search, departureTime, arrivalTime, boardingCount, rides, lastWalkMetres, totalWalkMetres };
}
