import { getClosures } from '../alerts/closures.js';
import { getLiveRuns } from '../realtime/freshness.js';
import { createPointEnd, createStopEnd } from './itinerary/places.js';
import { getSchedule } from './network/schedule.js';
import { SEARCH_WINDOW_SECONDS } from './rules.js';

/**
 * Gathers what every step of one request reads: `{ planner, timetable, realtime, nowMs, language, preferences, from,
 * to, schedule }`. The ends are those of itinerary/places.js. The schedule runs from `earliestMs` to a day after
 * `timeMs`.
 */
export function createPlanContext(planner, request, { realtime = null, nowMs, language }, { earliestMs, timeMs }) {
  const { timetable } = planner;
  const { pace = 'normal', stepFree = false } = request;
  const context = { planner, timetable, realtime, nowMs, language, preferences: { pace, stepFree } };

  function createEnd(end) {
    const stopIndex = timetable.stops.indexById.get(end.stopId);
    return stopIndex === undefined ? createPointEnd(context, end) : createStopEnd(context, stopIndex);
  }

  return {
    ...context,
    from: createEnd(request.from),
    to: createEnd(request.to),
    schedule: getSchedule(planner, {
      fromMs: earliestMs,
      toMs: timeMs + SEARCH_WINDOW_SECONDS * 1000,
      stepFree,
      liveRuns: getLiveRuns(realtime, nowMs),
      closures: getClosures(realtime),
    }),
  };
}
