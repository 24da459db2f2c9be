import { isRide } from '@waslet/core/guidance/track.js';

import { getLegMinutes, subtractClockTimes } from './describeJourney';

/** The wait before `legs[index]`: the minutes between the clock times of a change, less those shown for its walk. */
export function getWaitMinutes(legs, index) {
  if (!legs[index]?.change) return 0;
  const { departAt } = legs[index];
  const previousLeg = legs[index - 1];
  const minutes = isRide(previousLeg)
    ? subtractClockTimes(departAt, previousLeg.arriveAt)
    : subtractClockTimes(departAt, previousLeg.departAt) - getLegMinutes(previousLeg, legs);
  return Math.max(0, minutes);
}

/**
 * The rows of a timeline. Each is `{ key, kind, place, time, leg, previousLeg, walkMinutes, waitMinutes }` and begins
 * at `place`. `kind` is 'walk', 'ride', 'wait' (a change at one stop, with no `leg`) or 'arrival' (no `leg`).
 */
export function listTimelineSteps(legs) {
  const steps = legs.flatMap((leg, index) => {
    const previousLeg = legs[index - 1];
    const step = { place: leg.from, time: leg.departAt, leg, previousLeg };
    if (!isRide(leg)) {
      return [
        { ...step, kind: 'walk', walkMinutes: getLegMinutes(leg, legs), waitMinutes: getWaitMinutes(legs, index + 1) },
      ];
    }

    const waitMinutes = getWaitMinutes(legs, index);
    const rideStep = { ...step, kind: 'ride', waitMinutes };
    if (!leg.change || !isRide(previousLeg)) return [rideStep];
    const waitStep = { kind: 'wait', place: previousLeg.to, time: previousLeg.arriveAt, previousLeg };
    return [{ ...waitStep, waitMinutes }, rideStep];
  });
  const lastLeg = legs[legs.length - 1];
  const arrivalStep = { kind: 'arrival', place: lastLeg.to, time: lastLeg.arriveAt, previousLeg: lastLeg };
  return [...steps, arrivalStep].map((step, index) => ({ ...step, key: `${index}:${step.kind}` }));
}
