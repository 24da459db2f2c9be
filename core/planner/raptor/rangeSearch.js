// Range RAPTOR: the rounds are run for each departure from the sources, latest first, on the same labels. Whatever
// improves a target time is a Pareto-optimal journey in departure, arrival and boardings.
import FlatQueue from 'flatqueue';
import { MAX_BOARDINGS } from '../rules.js';
import { createLabels } from './labels.js';
import { findLeastWalkingJourney } from './leastWalking.js';
import { NodeSet } from './NodeSet.js';
import { relaxTransfers, scanRoutes, scanRun } from './rounds.js';
import { findLastRunBefore, getDepartureTime, UNREACHED } from './runTimes.js';
import { findEarliestEndTime, lowerTargetTimes } from './targetTimes.js';

/** Queues `departure` at the time when the rider must set out, unless its route has no such run. */
function queueDeparture({ network, departureQueue }, departure) {
  const { call, run, walkSeconds } = departure;
  if (run < network.routeRunOffsets[network.callRoutes[call]]) return;
  // FlatQueue pops the least value first.
  departureQueue.push(departure, walkSeconds - getDepartureTime(network, run, call));
}

/** Queues, for each call at a source, the last run before `endTime` that could end the journey by the target time. */
function queueLastDepartures(search, endTime) {
  const { network } = search;
  const { boardings } = network;
  for (const { node, seconds } of search.sources) {
    for (let offset = boardings.offsets[node]; offset < boardings.offsets[node + 1]; offset++) {
      const call = boardings.indexes[offset];
      const tooLateTime = Math.min(endTime + seconds, search.targetTimes[1] - search.bounds.callSeconds[call + 1]);
      const run = findLastRunBefore(network, network.departures, call, tooLateTime);
      queueDeparture(search, { call, run, walkSeconds: seconds });
    }
  }
}

/**
 * Starts a search for journeys that end by `latestArrivalTime`. `sources` and `targets` are the first and last walks as
 * `{ node, seconds, metres }`, and `bounds` are the lower bounds towards `targets`.
 *
 * A search's `progress` is `{ departureTime, journeys }`: all the Pareto-optimal journeys that set out then or later.
 * Given the progress of a search on part of the same schedule, this one continues from there.
 */
export function createRangeSearch(query, latestArrivalTime, progress = { departureTime: UNREACHED, journeys: [] }) {
  const { network, transfers, sources, targets, bounds } = query;
  const search = {
    network,
    transfers,
    sources,
    sourceByNode: new Map(sources.map((source) => [source.node, source])),
    targets,
    bounds,
    progress: { ...progress, journeys: progress.journeys.slice() },
    readyTimes: createLabels(network.nodeCount),
    boardingDeadlines: createLabels(network.callCount),
    earliestRuns: createLabels(network.callCount),
    arrivalTimes: createLabels(network.nodeCount),
    // A label's round plus its lower bound on boardings can exceed the limit. Those entries prune every label.
    targetTimes: new Int32Array(2 * MAX_BOARDINGS + 1).fill(latestArrivalTime + 1).fill(-UNREACHED, MAX_BOARDINGS + 1),
    maxBoardings: MAX_BOARDINGS,
    runCursors: network.routeRunOffsets.slice(1),
    alightedNodes: new NodeSet(network.nodeCount),
    readyNodes: new NodeSet(network.nodeCount),
    departureQueue: new FlatQueue(),
  };
  lowerTargetTimes(search, 1, latestArrivalTime + 1);
  for (const { boardingCount, arrivalTime } of progress.journeys) lowerTargetTimes(search, boardingCount, arrivalTime);
  queueLastDepartures(search, progress.departureTime);
  return search;
}

/** Restricts the rest of the search to journeys of at most `maxBoardings`. */
export function limitBoardings(search, maxBoardings) {
  if (maxBoardings >= search.maxBoardings) return;
  search.maxBoardings = maxBoardings;
  search.targetTimes.fill(-UNREACHED, maxBoardings + 1);
}

/** Returns the time that searchNextDeparture will search, or -Infinity when no departure remains. */
export function getNextDepartureTime({ departureQueue }) {
  return departureQueue.length > 0 ? -departureQueue.peekValue() : -Infinity;
}

function boardFirstRuns(search, departureTime) {
  while (getNextDepartureTime(search) === departureTime) {
    const departure = search.departureQueue.pop();
    if (1 + search.bounds.callBoardings[departure.call + 1] > search.maxBoardings) continue;
    scanRun(search, 1, departure.run, departure.call);
    departure.run--;
    queueDeparture(search, departure);
  }
}

/**
 * Searches the next departure time. Returns the Pareto-optimal journeys (see findLeastWalkingJourney) that set out
 * then, fewest boardings first.
 */
export function searchNextDeparture(search) {
  const departureTime = getNextDepartureTime(search);
  const journeys = [];
  boardFirstRuns(search, departureTime);

  for (let round = 1; search.alightedNodes.size > 0; round++) {
    const arrivalTime = findEarliestEndTime(search, round);
    if (arrivalTime < search.targetTimes[round]) {
      lowerTargetTimes(search, round, arrivalTime);
      journeys.push(findLeastWalkingJourney(search, { departureTime, arrivalTime, boardingCount: round }));
    }
    const hasNextRound = round < search.maxBoardings;
    if (hasNextRound) relaxTransfers(search, round);
    search.alightedNodes.clear();
    if (hasNextRound) scanRoutes(search, round + 1);
  }
  if (search.maxBoardings === MAX_BOARDINGS) {
    search.progress.departureTime = departureTime;
    search.progress.journeys.push(...journeys);
  }
  return journeys;
}
