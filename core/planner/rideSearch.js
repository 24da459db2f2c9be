// Translates between a rider's request and the search. The search always reads as arrive-by, so a depart-at request
// runs on the mirrored network, from the destination to the origin.
import { getDatedRun } from './network/runs.js';
import { listWalksToStops } from './network/stopWalks.js';
import { getTransfers } from './network/transfers.js';
import { computeLowerBounds } from './raptor/lowerBounds.js';
import { createRangeSearch, getNextDepartureTime, searchNextDeparture } from './raptor/rangeSearch.js';
import { replayPath } from './raptor/replayPath.js';
import { getCallPosition, getSearchNetwork, UNREACHED } from './raptor/searchNetwork.js';
import { getWalkSeconds, SEARCH_WINDOW_SECONDS } from './rules.js';
import { collectCandidates } from './selection.js';

function listEndWalks({ planner, schedule, preferences: { pace, stepFree } }, { location }, maxMetres) {
  const { nodesByStop } = schedule.nodes;
  const walks = [];
  for (const { stopIndex, metres } of listWalksToStops(planner, location, { maxMetres, stepFree })) {
    for (const node of nodesByStop[stopIndex]) walks.push({ node, seconds: getWalkSeconds(metres, pace), metres });
  }
  return walks;
}

/** Returns the search time of `timeMs`, which has a fraction when `timeMs` is not a whole second. */
function convertToSearchTime({ schedule, network }, timeMs) {
  return (network.isMirrored ? schedule.originMs - timeMs : timeMs - schedule.originMs) / 1000;
}

/** Prepares the search of `plan` (see planContext.js), with a first and a last walk of up to `maxWalkMetres`. */
export function createRideQuery(plan, { arriveBy, maxWalkMetres }) {
  const { planner, timetable, schedule, from, to, preferences } = plan;
  const isMirrored = !arriveBy;
  const network = getSearchNetwork(timetable, schedule, isMirrored);
  const { outgoing, incoming } = getTransfers(planner, schedule, preferences.pace);
  const transfers = isMirrored ? { outgoing: incoming, incoming: outgoing } : { outgoing, incoming };
  const sources = listEndWalks(plan, isMirrored ? to : from, maxWalkMetres);
  const targets = listEndWalks(plan, isMirrored ? from : to, maxWalkMetres);
  return {
    schedule,
    network,
    transfers,
    sources,
    targets,
    bounds: computeLowerBounds({ network, transfers, targets }),
  };
}

/** Searches the 24 hours from `timeMs`, or back to `earliestMs` for arrive-by. Returns what collectCandidates does. */
export function findCandidates(query, { timeMs, earliestMs, savesWalking }) {
  const { bounds, network, sources } = query;
  const latestArrivalTime = Math.floor(convertToSearchTime(query, timeMs));
  const connectedSources = sources.filter(({ node }) => bounds.nodeSeconds[node] !== UNREACHED);

  // The window limits when the rider sets out, which is the arrival of a mirrored journey.
  return collectCandidates(createRangeSearch(query, latestArrivalTime), {
    earliestDepartureTime: network.isMirrored ? -UNREACHED : convertToSearchTime(query, earliestMs),
    earliestArrivalTime: network.isMirrored ? latestArrivalTime - SEARCH_WINDOW_SECONDS : -UNREACHED,
    minBoardings: Math.min(...connectedSources.map(({ node }) => bounds.nodeBoardings[node])),
    savesWalking,
  });
}

/**
 * Whether any journey sets out at `fromMs` or later and arrives by `toMs`. Both are whole seconds. The path of
 * `knownJourney`, a result of `query`, is tried first, which usually saves the search.
 */
export function hasJourneyBetween(query, fromMs, toMs, knownJourney) {
  const times = [convertToSearchTime(query, fromMs), convertToSearchTime(query, toMs)];
  const earliestDepartureTime = Math.min(...times);
  const latestArrivalTime = Math.max(...times);
  if (replayPath(query, knownJourney.rides, earliestDepartureTime) <= latestArrivalTime) return true;

  const search = createRangeSearch(query, latestArrivalTime);
  while (getNextDepartureTime(search) >= earliestDepartureTime) {
    if (searchNextDeparture(search).length > 0) return true;
  }
  return false;
}

/** Converts a journey of the search into an itinerary (see itinerary/option.js), in the rider's order. */
export function buildItinerary(timetable, { network }, { rides, lastWalkMetres }) {
  // Connection `i` precedes ride `i`, and the last one follows the last ride.
  const connections = [...rides, { walkMetres: lastWalkMetres, staysAboard: false }];
  const orderedRides = network.isMirrored ? rides.slice().reverse() : rides;
  if (network.isMirrored) connections.reverse();

  return {
    rides: orderedRides.map(({ run, fromCall, toCall }, index) => ({
      datedRun: getDatedRun(timetable, network.runs[run]),
      fromPosition: getCallPosition(network, network.isMirrored ? toCall : fromCall),
      toPosition: getCallPosition(network, network.isMirrored ? fromCall : toCall),
      walkMetres: connections[index].walkMetres,
      staysAboard: connections[index].staysAboard,
    })),
    lastWalkMetres: connections[rides.length].walkMetres,
  };
}
