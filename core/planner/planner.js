import { measureWalk, traceWalk } from '../streets/walks.js';
import { listWalksToStops, locateEnd, locateStop } from './network/stopWalks.js';
import { MAX_WIDENED_END_WALK_METRES } from './rules.js';

/** Creates the planner of one network. `streets` may be null. Its indexes are built on first use and kept. */
export function createPlanner({ timetable, streets }) {
  return {
    timetable,
    streets,
    indexes: new Map(),
    schedules: new Map(),
    polylines: new Map(),
    stopLocations: new Array(timetable.stops.count),
    stepFreeStopLocations: new Array(timetable.stops.count),
  };
}

/** Returns the walked metres from `point` by stop index, for the stops within `maxMetres` on foot. */
export function getWalkMetresToStops(planner, point, maxMetres, { stepFree = false } = {}) {
  const walks = listWalksToStops(planner, locateEnd(planner, point, stepFree), { maxMetres, stepFree });
  return new Map(walks.map((walk) => [walk.stopIndex, walk.metres]));
}

/** Returns the walk from `point` to a stop as `{ metres, points }`, or null when it is longer than 2,500 m. */
export function findWalkToStop(planner, point, stopIndex, { stepFree = false } = {}) {
  const from = locateEnd(planner, point, stepFree);
  const to = locateStop(planner, stopIndex, stepFree);
  const metres = measureWalk(planner.streets, from, to, { maxMetres: MAX_WIDENED_END_WALK_METRES, stepFree });
  if (metres === Infinity) return null;
  return { metres, points: traceWalk(planner.streets, from, to, { metres, stepFree }) };
}
