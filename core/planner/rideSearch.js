// Translates between a rider's request and the search. The search always reads as arrive-by, so a depart-at request
// runs on the mirrored network, from the destination to the origin.
import { getClosures, skipClosedCalls } from '../alerts/closures.js';
import { getOrCreate } from '../gtfs/collections.js';
import { getDatedRun } from './network/runs.js';
import { getScheduleSlice } from './network/scheduleSlice.js';
import { listWalksToStops } from './network/stopWalks.js';
import { getTransfers } from './network/transfers.js';
import { computeLowerBounds } from './raptor/lowerBounds.js';
import { createRangeSearch, getNextDepartureTime, searchNextDeparture } from './raptor/rangeSearch.js';
import { replayPath } from './raptor/replayPath.js';
import { UNREACHED } from './raptor/runTimes.js';
import { getCallPosition, getSearchNetwork } from './raptor/searchNetwork.js';
import { getWalkSeconds, SEARCH_WINDOW_SECONDS } from './rules.js';
import { collectCandidates, isSelectionFinal } from './selection.js';

function listEndWalks({ planner, schedule, preferences: { pace, stepFree } }, { location }, maxMetres) {
  const { nodesByStop } = schedule.nodes;
  const walks = [];
  for (const { stopIndex, metres } of listWalksToStops(planner, location, { maxMetres, stepFree })) {
    for (const node of nodesByStop[stopIndex]) walks.push({ node, seconds: getWalkSeconds(metres, pace), metres });
  }
  return walks;
}

/** Returns the search time of `timeMs`, which has a fraction when `timeMs` is not a whole second. */
function convertToSearchTime({ schedule, isMirrored }, timeMs) {
  return (isMirrored ? schedule.originMs - timeMs : timeMs - schedule.originMs) / 1000;
}

/** Prepares the search of `plan` (see planContext.js), with a first and a last walk of up to `maxWalkMetres`. */
export function createRideQuery(plan, { arriveBy, maxWalkMetres }) {
  const { planner, schedule, from, to, preferences } = plan;
  const isMirrored = !arriveBy;
  const { outgoing, incoming } = getTransfers(planner, schedule, preferences.pace);
  return {
    schedule,
    isMirrored,
    transfers: isMirrored ? { outgoing: incoming, incoming: outgoing } : { outgoing, incoming },
    sources: listEndWalks(plan, isMirrored ? to : from, maxWalkMetres),
    targets: listEndWalks(plan, isMirrored ? from : to, maxWalkMetres),
    boundsByNetwork: new Map(),
  };
}

/** Starts a search of `schedule`, which is that of `query` or a slice of it. */
function startSearch(query, schedule, latestArrivalTime, progress) {
  const { transfers, sources, targets } = query;
  const network = getSearchNetwork(schedule, query.isMirrored);
  const bounds = getOrCreate(query.boundsByNetwork, network, () => computeLowerBounds({ network, transfers, targets }));
  return createRangeSearch({ network, transfers, sources, targets, bounds }, latestArrivalTime, progress);
}

function findShortestMetres(walks) {
  return walks.reduce((metres, walk) => Math.min(metres, walk.metres), Infinity);
}

/**
 * Searches the 24 hours from `timeMs`, or back to `earliestMs` for arrive-by. The nearest hours are searched first, and
 * usually settle the selection. Returns what collectCandidates does.
 */
export function findCandidates(query, { timeMs, earliestMs, savesWalking }) {
  const { schedule, isMirrored, sources, targets } = query;
  const minWalkMetres = findShortestMetres(sources) + findShortestMetres(targets);
  if (minWalkMetres === Infinity || !savesWalking(minWalkMetres)) return { candidates: [], hasRide: false };

  const latestArrivalTime = Math.floor(convertToSearchTime(query, timeMs));
  // The window limits when the rider sets out, which is the arrival of a mirrored journey.
  const criteria = {
    earliestDepartureTime: isMirrored ? -UNREACHED : convertToSearchTime(query, earliestMs),
    earliestArrivalTime: isMirrored ? latestArrivalTime - SEARCH_WINDOW_SECONDS : -UNREACHED,
    savesWalking,
  };

  const slice = getScheduleSlice(schedule, timeMs, !isMirrored);
  const sliceStartTime = convertToSearchTime(query, isMirrored ? slice.endMs : slice.startMs);
  const sliceSearch = startSearch(query, slice, latestArrivalTime);
  if (sliceStartTime <= criteria.earliestDepartureTime) return collectCandidates(sliceSearch, criteria);

  const result = collectCandidates(sliceSearch, { ...criteria, earliestDepartureTime: sliceStartTime });
  if (isSelectionFinal(result.candidates, sliceStartTime)) return result;
  return collectCandidates(startSearch(query, schedule, latestArrivalTime, sliceSearch.progress), criteria);
}

/**
 * Whether any journey sets out at `fromMs` or later and arrives by `toMs`. Both are whole seconds. The path of
 * `knownJourney`, a result of `query`, is tried first, which usually saves the search.
 */
export function hasJourneyBetween(query, fromMs, toMs, knownJourney) {
  const times = [convertToSearchTime(query, fromMs), convertToSearchTime(query, toMs)];
  const earliestDepartureTime = Math.min(...times);
  const latestArrivalTime = Math.max(...times);
  if (replayPath(knownJourney, earliestDepartureTime) <= latestArrivalTime) return true;

  const search = startSearch(query, query.schedule, latestArrivalTime);
  while (getNextDepartureTime(search) >= earliestDepartureTime) {
    if (searchNextDeparture(search).length > 0) return true;
  }
  return false;
}

/** Converts a journey of the search into an itinerary (see itinerary/option.js), in the rider's order. */
export function buildItinerary({ timetable, realtime }, { search: { network }, rides, lastWalkMetres }) {
  // Connection `i` precedes ride `i`, and the last one follows the last ride.
  const connections = [...rides, { walkMetres: lastWalkMetres, staysAboard: false }];
  const orderedRides = network.isMirrored ? rides.slice().reverse() : rides;
  if (network.isMirrored) connections.reverse();

  return {
    rides: orderedRides.map(({ run, fromCall, toCall }, index) => ({
      datedRun: skipClosedCalls(timetable, getClosures(realtime), getDatedRun(timetable, network.runs[run])),
      fromPosition: getCallPosition(network, network.isMirrored ? toCall : fromCall),
      toPosition: getCallPosition(network, network.isMirrored ? fromCall : toCall),
      walkMetres: connections[index].walkMetres,
      staysAboard: connections[index].staysAboard,
    })),
    lastWalkMetres: connections[rides.length].walkMetres,
  };
}
