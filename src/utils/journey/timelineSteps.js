import { isRide } from '@waslet/core/guidance/track.js';

function getWaitMinutes(ride) {
  return Math.max(0, Math.floor((ride?.change?.spareSeconds ?? 0) / 60));
}

/**
 * The rows of a timeline. Each is `{ key, kind, place, time, leg, previousLeg, waitMinutes }` and begins at `place`.
 * `kind` is 'walk', 'ride', 'wait' (a change at one stop, with no `leg`) or 'arrival' (no `leg`).
 */
export function listTimelineSteps(legs) {
  const steps = legs.flatMap((leg, index) => {
    const previousLeg = legs[index - 1];
    const step = { place: leg.from, time: leg.departAt, leg, previousLeg };
    if (!isRide(leg)) return [{ ...step, kind: 'walk', waitMinutes: getWaitMinutes(legs[index + 1]) }];

    const rideStep = { ...step, kind: 'ride' };
    if (!leg.change || !isRide(previousLeg)) return [rideStep];
    const waitStep = { kind: 'wait', place: previousLeg.to, time: previousLeg.arriveAt, previousLeg };
    return [{ ...waitStep, waitMinutes: getWaitMinutes(leg) }, rideStep];
  });
  const lastLeg = legs[legs.length - 1];
  const arrivalStep = { kind: 'arrival', place: lastLeg.to, time: lastLeg.arriveAt, previousLeg: lastLeg };
  return [...steps, arrivalStep].map((step, index) => ({ ...step, key: `${index}:${step.kind}` }));
}
