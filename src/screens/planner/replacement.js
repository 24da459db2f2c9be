import { isRide } from '@waslet/core/guidance/track.js';
import { formatRideJourneyId } from '@waslet/core/planner/itinerary/journeyId.js';

import { MS_PER_MINUTE } from '../../utils/journey/describeJourney';
import { getRunKey } from '../../utils/runKeys';

/** The time at which the rider meant to leave: the option's departure without the delay of its first ride. */
function getPlannedDepartureMs(option) {
  const ride = option.legs.find(isRide);
  return Date.parse(option.departAt) - (Date.parse(ride.departAt) - Date.parse(ride.scheduledDepartAt));
}

/** The planned alighting stop, with a minute for the change, or the next stop when this ride has the problem. */
function getOnboardOrigin({ legs }, guidance) {
  const { problem, progress, nextProgress, ride, target, nextStop } = guidance;
  const listRidesBefore = (legIndex) => legs.slice(0, legIndex).filter(isRide);
  if (problem.legIndex >= nextProgress.legIndex) {
    // A whole minute, so that a shift of seconds in the prediction does not cause a new request.
    const departAtMs = (Math.ceil(guidance.alightTimeMs / MS_PER_MINUTE) + 1) * MS_PER_MINUTE;
    return { from: target, fromName: target.name, departAtMs, keptRides: listRidesBefore(nextProgress.legIndex) };
  }
  const shortenedRide = { ...ride, toStopSequence: nextStop.stopSequence ?? ride.toStopSequence };
  const keptRides = [...listRidesBefore(progress.legIndex), shortenedRide];
  return { from: nextStop, fromName: nextStop.name, departAtMs: guidance.nextStopTimeMs, keptRides };
}

/**
 * Where and when the replacement of a broken `option` starts: `{ from, fromName, departAtMs, keptRides }`. On foot
 * or off the route, that is the rider's `position` (`fromName` is then null), or without one the start of the current
 * leg. On board it is a stop ahead, and `keptRides` lists the rides that lead there. A past `departAtMs` means now.
 */
export function getReplacementOrigin({ link, option, guidance, position }) {
  const { problem, progress } = guidance;
  if (problem?.kind === 'off_route') return { from: position, fromName: null, departAtMs: 0, keptRides: null };
  if (progress.isAboard) return getOnboardOrigin(option, guidance);

  const origin = { departAtMs: getPlannedDepartureMs(option), keptRides: null };
  if (progress.legIndex === 0 && progress.offsetMetres === 0 && !guidance.problemPosition)
    return { ...origin, from: link.from, fromName: link.fromName };
  if (position) return { ...origin, from: position, fromName: null };
  const { from } = option.legs[progress.legIndex];
  return { ...origin, from, fromName: from.name ?? link.fromName };
}

/** The id of the journey that takes `keptRides` and then `replacement`. Two adjacent rides on one run become one. */
export function getJoinedJourneyId(keptRides, replacement) {
  const newRides = replacement.legs.filter(isRide);
  const currentRide = keptRides[keptRides.length - 1];
  const staysOnRun = newRides.length > 0 && getRunKey(newRides[0]) === getRunKey(currentRide);
  if (!staysOnRun) return formatRideJourneyId([...keptRides, ...newRides]);

  const extendedRide = { ...currentRide, toStopSequence: newRides[0].toStopSequence };
  return formatRideJourneyId([...keptRides.slice(0, -1), extendedRide, ...newRides.slice(1)]);
}
