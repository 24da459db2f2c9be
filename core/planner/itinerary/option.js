// The API's JourneyOption record. An itinerary is `{ rides, lastWalkMetres }`, with rides as in legs.js.
import { getWalkSeconds } from '../rules.js';
import { describeChange, getChangeReadyMs, isChangeMissed } from './changes.js';
import { formatRideJourneyId, formatWalkJourneyId } from './journeyId.js';
import { describeRide, describeWalk, getRideArrivalMs, getRideDepartureMs } from './legs.js';
import { createStopEnd } from './places.js';

const MS_PER_MINUTE = 60_000;

function getDurationMs(departAt, arriveAt) {
  return Date.parse(arriveAt) - Date.parse(departAt);
}

function summariseLegs(id, legs, problem) {
  const { departAt } = legs[0];
  const { arriveAt } = legs[legs.length - 1];
  const walks = legs.filter((leg) => leg.mode === 'walk');
  const rides = legs.filter((leg) => leg.mode === 'bus');
  const walkMs = walks.reduce((totalMs, walk) => totalMs + getDurationMs(walk.departAt, walk.arriveAt), 0);
  return {
    id,
    departAt,
    arriveAt,
    totalMin: Math.ceil(getDurationMs(departAt, arriveAt) / MS_PER_MINUTE),
    walkMin: Math.ceil(walkMs / MS_PER_MINUTE),
    walkMetres: walks.reduce((metres, walk) => metres + walk.metres, 0),
    changes: rides.filter((ride) => ride.change).length,
    live: rides.some((ride) => ride.live),
    lastOfNight: false,
    alertIds: Array.from(new Set(rides.flatMap((ride) => ride.alertIds))),
    tight: rides.some((ride) => ride.change?.tight),
    problem,
    legs,
  };
}

/** Describes the walk to `ride`. A first walk ends as the bus leaves, and a walk at a change starts on alighting. */
function describeWalkToRide(plan, previousRide, ride) {
  const to = createStopEnd(plan, ride.datedRun.stopIndexes[ride.fromPosition]);
  const metres = ride.walkMetres;
  if (!previousRide) {
    const arriveMs = getRideDepartureMs(ride);
    const departMs = arriveMs - getWalkSeconds(metres, plan.preferences.pace) * 1000;
    return describeWalk(plan, { from: plan.from, to, metres, departMs, arriveMs });
  }
  const from = createStopEnd(plan, previousRide.datedRun.stopIndexes[previousRide.toPosition]);
  const arriveMs = getChangeReadyMs(plan, previousRide, ride);
  return describeWalk(plan, { from, to, metres, departMs: getRideArrivalMs(previousRide), arriveMs });
}

function describeLastWalk(plan, lastRide, metres) {
  const from = createStopEnd(plan, lastRide.datedRun.stopIndexes[lastRide.toPosition]);
  const departMs = getRideArrivalMs(lastRide);
  const arriveMs = departMs + getWalkSeconds(metres, plan.preferences.pace) * 1000;
  return describeWalk(plan, { from, to: plan.to, metres, departMs, arriveMs });
}

/** Returns what keeps the rider from taking `ride`, or null. A ride that is over is no problem. */
function getProblemKind(plan, previousRide, ride, leg) {
  if (leg.status !== 'running' && getRideArrivalMs(ride) >= plan.nowMs) return leg.status;
  return leg.change && isChangeMissed(plan, previousRide, ride) ? 'missed_connection' : null;
}

export function describeItinerary(plan, { rides, lastWalkMetres }) {
  const legs = [];
  let problem = null;

  rides.forEach((ride, index) => {
    const previousRide = index > 0 ? rides[index - 1] : null;
    if (ride.walkMetres > 0) legs.push(describeWalkToRide(plan, previousRide, ride));
    const leg = describeRide(plan, ride, {
      change: previousRide && !ride.staysAboard ? describeChange(plan, previousRide, ride) : null,
      continuesAboard: index + 1 < rides.length && rides[index + 1].staysAboard,
    });
    const kind = getProblemKind(plan, previousRide, ride, leg);
    if (kind && !problem) problem = { kind, legIndex: legs.length };
    legs.push(leg);
  });
  if (lastWalkMetres > 0) legs.push(describeLastWalk(plan, rides[rides.length - 1], lastWalkMetres));

  return summariseLegs(formatRideJourneyId(legs.filter((leg) => leg.mode === 'bus')), legs, problem);
}

export function describeWalkOnly(plan, { metres, departMs }) {
  const arriveMs = departMs + getWalkSeconds(metres, plan.preferences.pace) * 1000;
  const leg = describeWalk(plan, { from: plan.from, to: plan.to, metres, departMs, arriveMs });
  return summariseLegs(formatWalkJourneyId(departMs), [leg], null);
}
