import { parseGtfsTime } from '../time/gtfsTime.js';
import { parseIsoDate } from '../time/serviceDay.js';
import { createDatedRun, getTripRunIndexes } from '../timetable/datedRun.js';
import { getRoutePatternIndexes } from '../timetable/routes.js';
import { getServiceDay, listServiceDays } from '../timetable/services.js';
import { listTripIndexes } from '../timetable/trips.js';
import { getUpdateEpochSeconds, listCallPositions } from './matchCalls.js';

/** Returns `{ day, startSeconds }` of a trip descriptor; each is null when absent or malformed. */
export function parseRunStart({ startDate = '', startTime = '' }) {
  return { day: parseIsoDate(startDate), startSeconds: parseGtfsTime(startTime) };
}

/** A descriptor with no trip id names its run by route, direction and start time. */
function listRouteRuns(timetable, { routeId, directionId }, startSeconds) {
  const { routes, patterns, runs } = timetable;
  if (!routes.indexById.has(routeId)) return [];
  const runIndexes = [];
  for (const patternIndex of getRoutePatternIndexes(timetable, routes.indexById.get(routeId))) {
    const patternDirectionId = patterns.directionIds[patternIndex];
    if (directionId !== undefined && patternDirectionId >= 0 && patternDirectionId !== directionId) continue;
    for (let run = patterns.runOffsets[patternIndex]; run < patterns.runOffsets[patternIndex + 1]; run++) {
      if (runs.startSeconds[run] === startSeconds) runIndexes.push(run);
    }
  }
  return runIndexes;
}

const createCandidate = ({ runs }, runIndex) => ({ runIndex, startSeconds: runs.startSeconds[runIndex] });

function listTripCandidates(timetable, tripIndex, startSeconds) {
  const { trips } = timetable;
  const candidates = Array.from(getTripRunIndexes(timetable, tripIndex), (index) => createCandidate(timetable, index));
  if (!trips.isHeadway[tripIndex] || startSeconds === null) return candidates;
  if (trips.hasExactTimes[tripIndex]) return candidates.filter((run) => run.startSeconds === startSeconds);

  // Without exact times a vehicle may start at any time, and it stands for the nearest nominal run.
  const measureGap = (run) => Math.abs(run.startSeconds - startSeconds);
  const nearest = candidates.reduce((best, run) => (measureGap(run) < measureGap(best) ? run : best));
  return [{ runIndex: nearest.runIndex, startSeconds }];
}

/** The runs that a descriptor can denote on some day, as `{ runIndex, startSeconds }`. */
function listCandidateRuns(timetable, descriptor, startSeconds) {
  if (!descriptor.tripId) {
    return listRouteRuns(timetable, descriptor, startSeconds).map((runIndex) => createCandidate(timetable, runIndex));
  }
  const tripIndexes = listTripIndexes(timetable, descriptor.tripId);
  return tripIndexes.flatMap((tripIndex) => listTripCandidates(timetable, tripIndex, startSeconds));
}

/**
 * The POSIX time at which the updated run is timetabled to start, estimated from the first clock time in `updates`.
 * With no clock time the run is assumed to be half done at `nowMs`.
 */
function estimateStartEpochSeconds(timetable, runIndex, updates, nowMs) {
  const template = createDatedRun(timetable, runIndex, 0, 0);
  for (const update of updates) {
    const epochSeconds = getUpdateEpochSeconds(update);
    const [position] = listCallPositions(timetable, template, update);
    if (epochSeconds !== null && position !== undefined) return epochSeconds - template.departureSeconds[position];
  }
  return nowMs / 1000 - template.arrivalSeconds.at(-1) / 2;
}

function selectNearestCandidate(timetable, candidates, updates, nowMs) {
  if (candidates.length === 1) return candidates[0];
  const estimate = estimateStartEpochSeconds(timetable, candidates[0].run.runIndex, updates, nowMs);
  const measureGap = ({ run, serviceDay }) => Math.abs(serviceDay.startMs / 1000 + run.startSeconds - estimate);
  return candidates.reduce((best, other) => (measureGap(other) < measureGap(best) ? other : best));
}

/**
 * The timetabled dated run that a trip descriptor denotes, or null. Where the descriptor leaves the date or the start
 * time open, it is the run nearest to the clock times of the stop time `updates`, or else nearest to `nowMs`.
 */
export function matchRun(timetable, descriptor, updates, nowMs) {
  const { day, startSeconds } = parseRunStart(descriptor);
  const runs = listCandidateRuns(timetable, descriptor, startSeconds);
  const serviceDays = day === null ? listServiceDays(timetable, nowMs, nowMs) : [getServiceDay(timetable, day)];
  const candidates = [];
  for (const serviceDay of serviceDays) {
    for (const run of runs) {
      if (serviceDay.activeServices[timetable.runs.serviceIndexes[run.runIndex]]) candidates.push({ run, serviceDay });
    }
  }
  if (candidates.length === 0) return null;

  const { run, serviceDay } = selectNearestCandidate(timetable, candidates, updates, nowMs);
  return createDatedRun(timetable, run.runIndex, serviceDay.day, run.startSeconds);
}
