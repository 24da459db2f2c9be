import { findRun } from '../departures/runDetail.js';
import { measureWalk } from '../streets/walks.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { createDirectWalk } from './directWalk.js';
import { parseJourneyId } from './itinerary/journeyId.js';
import { getRideDepartureMs } from './itinerary/legs.js';
import { describeItinerary, describeWalkOnly } from './itinerary/option.js';
import { locateStop } from './network/stopWalks.js';
import { createPlanContext } from './planContext.js';
import { MAX_WALK_ONLY_METRES, MAX_WIDENED_END_WALK_METRES } from './rules.js';

/** Returns the ride that a journey id names, without its walk, or null when its run or its calls are unknown. */
function resolveRide(context, { tripId, serviceDate, startTime, fromStopSequence, toStopSequence, staysAboard }) {
  const datedRun = findRun(context, { tripId, day: parseIsoDate(serviceDate), startTime });
  if (!datedRun) return null;
  const fromPosition = datedRun.sequences.indexOf(fromStopSequence);
  const toPosition = datedRun.sequences.indexOf(toStopSequence);
  return fromPosition !== -1 && fromPosition < toPosition ? { datedRun, fromPosition, toPosition, staysAboard } : null;
}

/** Adds the walks to `rides`. Returns the itinerary, or null when a walk exceeds its limit. */
function connectRides({ planner, from, to, preferences: { stepFree } }, rides) {
  const locateCall = ({ datedRun }, position) => locateStop(planner, datedRun.stopIndexes[position], stepFree);
  const starts = [from.location, ...rides.map((ride) => locateCall(ride, ride.toPosition))];
  const ends = [...rides.map((ride) => locateCall(ride, ride.fromPosition)), to.location];

  // A journey replanned on the way joins two plans, so a walk at a change can be as long as a first walk.
  const options = { maxMetres: MAX_WIDENED_END_WALK_METRES, stepFree };
  const walkMetres = starts.map((start, index) =>
    rides[index]?.staysAboard ? 0 : measureWalk(planner.streets, start, ends[index], options),
  );
  if (walkMetres.includes(Infinity)) return null;
  return {
    rides: rides.map((ride, index) => ({ ...ride, walkMetres: walkMetres[index] })),
    lastWalkMetres: walkMetres[rides.length],
  };
}

function refreshWalkOnly(planner, request, context, departMs) {
  const plan = createPlanContext(planner, request, context, { earliestMs: context.nowMs, timeMs: context.nowMs });
  const metres = createDirectWalk(plan).getMetresWithin(MAX_WALK_ONLY_METRES);
  return metres === Infinity ? null : describeWalkOnly(plan, { metres, departMs });
}

/**
 * Evaluates the option `request.id` on the current live times, also after it has begun. `request` repeats the `from`,
 * `to`, `pace` and `stepFree` that it was planned with. Returns the option, whose `problem` tells what has broken it,
 * or null when the id names no journey between these ends in this timetable.
 */
export function refreshJourney(planner, request, context) {
  const journey = parseJourneyId(request.id);
  if (!journey) return null;
  if (!journey.rides) return refreshWalkOnly(planner, request, context, journey.walkDepartMs);

  const rides = journey.rides.map((ride) => resolveRide({ ...context, timetable: planner.timetable }, ride));
  if (rides.includes(null)) return null;
  const timeMs = getRideDepartureMs(rides[0]);
  const plan = createPlanContext(planner, request, context, { earliestMs: timeMs, timeMs });
  const itinerary = connectRides(plan, rides);
  return itinerary && describeItinerary(plan, itinerary);
}
