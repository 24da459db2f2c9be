// `targetTimes[k]` is the time before which a new journey with at most `k` boardings must end. A journey can end only
// when a run arrives at a target, so each time is moved back over the gap in service that precedes it. That prunes the
// wait for a rare bus, or for the first of the morning, which the lower bounds do not count.
import { findLastRunBefore, getArrivalTime, UNREACHED } from './runTimes.js';

/** A shorter gap prunes too little to pay for finding its start. */
const MIN_GAP_SECONDS = 90;

/** Returns the last arrival at `call` before `time`, or -UNREACHED when there is none. */
function findPreviousArrivalTime(network, call, time) {
  const run = findLastRunBefore(network, network.arrivals, call, time);
  return run === -1 ? -UNREACHED : getArrivalTime(network, run, call);
}

/** Returns a time, at most `endTime`, from which no journey can end until `endTime`. */
function findGapStartTime({ network, targets }, endTime) {
  const { offsets, indexes: calls } = network.alightings;
  let startTime = -UNREACHED;
  for (const { node, seconds } of targets) {
    for (let offset = offsets[node]; offset < offsets[node + 1]; offset++) {
      startTime = Math.max(startTime, findPreviousArrivalTime(network, calls[offset], endTime - seconds) + seconds + 1);
      if (endTime - startTime < MIN_GAP_SECONDS) return endTime;
    }
  }
  return startTime;
}

/** Requires journeys with `round` boardings or more to end before `endTime`. */
export function lowerTargetTimes(search, round, endTime) {
  const { targetTimes } = search;
  const time = findGapStartTime(search, endTime);
  for (let laterRound = round; time < targetTimes[laterRound]; laterRound++) targetTimes[laterRound] = time;
}

/** Returns the earliest end of a journey with at most `round` boardings that the search has reached. */
export function findEarliestEndTime({ targets, arrivalTimes }, round) {
  const roundArrivalTimes = arrivalTimes[round];
  let time = UNREACHED;
  for (let index = 0; index < targets.length; index++) {
    time = Math.min(time, roundArrivalTimes[targets[index].node] + targets[index].seconds);
  }
  return time;
}
