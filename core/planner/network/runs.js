// The runs of a schedule (see schedule.js): `{ key, runIndex, day, liveRun, startSeconds, times, timeOffset }`.
// `liveRun` is the dated run of a trip update, or null, and `key` is null for a run that the timetable lacks.
// Times are seconds since the schedule's origin.
import { getServiceDayStartMs } from '../../time/serviceDay.js';
import { createDatedRun, getRunKey } from '../../timetable/datedRun.js';
import { getActiveServices } from '../../timetable/services.js';

/** A service day starts up to this long after midnight when the clocks change. */
const MAX_CLOCK_CHANGE_SECONDS = 7200;

export function getArrivalSeconds(run, position) {
  return run.startSeconds + run.times.arrivalSeconds[run.timeOffset + position];
}

export function getDepartureSeconds(run, position) {
  return run.startSeconds + run.times.departureSeconds[run.timeOffset + position];
}

/** Returns the dated run (see timetable/datedRun.js) of `run`. */
export function getDatedRun(timetable, run) {
  return run.liveRun ?? createDatedRun(timetable, run.runIndex, run.day);
}

/**
 * Lists the runs of service day `day`, except those that end before the calendar date of service day start `originMs`.
 */
export function listDayRuns(timetable, day, originMs) {
  const { patterns, runs, times } = timetable;
  const activeServices = getActiveServices(timetable, day);
  const dayStartSeconds = (getServiceDayStartMs(timetable.timeZone, day) - originMs) / 1000;
  const dayRuns = [];
  for (let pattern = 0; pattern < patterns.count; pattern++) {
    const lastPosition = patterns.callOffsets[pattern + 1] - patterns.callOffsets[pattern] - 1;
    for (let runIndex = patterns.runOffsets[pattern]; runIndex < patterns.runOffsets[pattern + 1]; runIndex++) {
      if (!activeServices[runs.serviceIndexes[runIndex]]) continue;
      const run = {
        key: getRunKey(timetable, runIndex, day),
        runIndex,
        day,
        liveRun: null,
        startSeconds: dayStartSeconds + runs.startSeconds[runIndex],
        times,
        timeOffset: runs.timeOffsets[runIndex],
      };
      if (getArrivalSeconds(run, lastPosition) >= -MAX_CLOCK_CHANGE_SECONDS) dayRuns.push(run);
    }
  }
  return dayRuns;
}

export function createLiveRun(key, liveRun, originMs) {
  return {
    key,
    runIndex: liveRun.runIndex,
    day: liveRun.day,
    liveRun,
    startSeconds: (liveRun.dayStartMs - originMs) / 1000,
    times: { arrivalSeconds: liveRun.arrivalSeconds, departureSeconds: liveRun.departureSeconds },
    timeOffset: 0,
  };
}
