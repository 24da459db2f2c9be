// The options of one answer share most of their geometry, and a refresh repeats all of it, so recent polylines are
// kept.
import { encodePolyline } from '../../geo/polyline.js';
import { traceWalk } from '../../streets/walks.js';
import { getOrCreateWithEviction } from '../cache.js';
import { encodeRidePolyline } from './ridePolyline.js';

const MAX_CACHED_POLYLINES = 1000;

export function getRidePolyline({ planner, timetable }, ride) {
  const { datedRun, fromPosition, toPosition } = ride;
  const encodeRide = () => encodeRidePolyline(timetable, ride);
  if (datedRun.patternIndex === -1) return encodeRide();
  const key = `ride:${datedRun.patternIndex}:${fromPosition}:${toPosition}`;
  return getOrCreateWithEviction(planner.polylines, key, encodeRide, MAX_CACHED_POLYLINES);
}

/** `from` and `to` are locations (see streets/walks.js), and `metres` is the measured length of the walk. */
export function getWalkPolyline({ planner, preferences: { stepFree } }, from, to, metres) {
  const encodeWalk = () => encodePolyline(traceWalk(planner.streets, from, to, { metres, stepFree }));
  if (from.snap === null || to.snap === null) return encodeWalk();
  const key = `walk:${from.lat},${from.lon}:${to.lat},${to.lon}:${stepFree}`;
  return getOrCreateWithEviction(planner.polylines, key, encodeWalk, MAX_CACHED_POLYLINES);
}
