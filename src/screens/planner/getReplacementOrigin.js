import { isRide } from '@waslet/core/guidance/track.js';

/** The time at which the rider meant to leave: the option's departure without the delay of its first ride. */
function getPlannedDepartureMs(option) {
  const ride = option.legs.find(isRide);
  return Date.parse(option.departAt) - (Date.parse(ride.departAt) - Date.parse(ride.scheduledDepartAt));
}

/**
 * Where and when a replacement for a broken `option` starts: `{ from, fromName, departAtMs }`. On board, that is the
 * next stop; otherwise it is the rider's `position`, or without one the start of the current leg. `fromName` is null
 * for the rider's position. `departAtMs` may be in the past, which means now.
 */
export function getReplacementOrigin({ link, option, guidance, position }) {
  const { progress, source, nextStop, nextStopTimeMs } = guidance;
  if (progress.isAboard) return { from: nextStop, fromName: nextStop.name, departAtMs: nextStopTimeMs };

  const departAtMs = getPlannedDepartureMs(option);
  if (progress.legIndex === 0 && progress.offsetMetres === 0)
    return { from: link.from, fromName: link.fromName, departAtMs };
  if (source === 'rider') return { from: position, fromName: null, departAtMs };
  const { from } = option.legs[progress.legIndex];
  return { from, fromName: from.name ?? link.fromName, departAtMs };
}
