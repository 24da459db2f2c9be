import { compareText } from '../gtfs/collections.js';
import { createDirectWalk } from './directWalk.js';
import { describeItinerary, describeWalkOnly } from './itinerary/option.js';
import { isLastOfNight } from './lastOfNight.js';
import { createPlanContext } from './planContext.js';
import { buildItinerary, createRideQuery, findCandidates } from './rideSearch.js';
import {
  getWalkSeconds,
  MAX_END_WALK_METRES,
  MAX_OPTIONS,
  MAX_WALK_ONLY_METRES,
  MAX_WIDENED_END_WALK_METRES,
  SEARCH_WINDOW_SECONDS,
} from './rules.js';
import { rankJourneys } from './selection.js';

function searchRides(plan, criteria, maxWalkMetres) {
  const query = createRideQuery(plan, { arriveBy: criteria.arriveBy, maxWalkMetres });
  return { query, ...findCandidates(query, criteria) };
}

/** Returns the options with a ride, in the order of rankJourneys: the best first. */
function listRideOptions(plan, criteria) {
  const nearResult = searchRides(plan, criteria, MAX_END_WALK_METRES);
  const { query, candidates } = nearResult.hasRide
    ? nearResult
    : searchRides(plan, criteria, MAX_WIDENED_END_WALK_METRES);

  const journeys = rankJourneys(candidates).slice(0, MAX_OPTIONS);
  const options = journeys.map((journey) => describeItinerary(plan, buildItinerary(plan, journey)));
  options.forEach((option, index) => {
    option.lastOfNight = isLastOfNight(plan.timetable.timeZone, query, { option, journey: journeys[index] }, options);
  });
  return options;
}

/**
 * Returns the walk-only option, or null when it is too long, would have to start in the past, or loses to the best
 * ride.
 */
function findWalkOption(plan, { timeMs, earliestMs, arriveBy }, metres, bestRideOption) {
  if (metres === Infinity) return null;
  const durationMs = getWalkSeconds(metres, plan.preferences.pace) * 1000;
  const departMs = arriveBy ? timeMs - durationMs : timeMs;
  if (departMs < earliestMs) return null;

  if (bestRideOption) {
    const isSlower = arriveBy
      ? departMs < Date.parse(bestRideOption.departAt)
      : departMs + durationMs > Date.parse(bestRideOption.arriveAt);
    if (isSlower) return null;
  }
  return describeWalkOnly(plan, { metres, departMs });
}

function compareByArrival(first, second) {
  return compareText(first.arriveAt, second.arriveAt) || first.changes - second.changes;
}

/**
 * Returns up to five journey options, sorted by arrival. The request is not validated (see validation.js).
 *
 * `request` is `{ from, to, timeMs, arriveBy, pace, stepFree }`. An end is `{ lat, lon }`, plus `stopId` for a stop.
 * `context` is `{ realtime, nowMs, language }`.
 */
export function planJourneys(planner, request, context) {
  const { timeMs, arriveBy = false } = request;
  const earliestMs = arriveBy ? Math.max(context.nowMs, timeMs - SEARCH_WINDOW_SECONDS * 1000) : timeMs;
  const plan = createPlanContext(planner, request, context, { earliestMs, timeMs });
  const directWalk = createDirectWalk(plan);
  const criteria = { timeMs, earliestMs, arriveBy, savesWalking: directWalk.isLongerThan };

  const rideOptions = listRideOptions(plan, criteria);
  const walkOption = findWalkOption(plan, criteria, directWalk.getMetresWithin(MAX_WALK_ONLY_METRES), rideOptions[0]);
  const options = walkOption ? [walkOption, ...rideOptions.slice(0, MAX_OPTIONS - 1)] : rideOptions;
  return options.sort(compareByArrival);
}
