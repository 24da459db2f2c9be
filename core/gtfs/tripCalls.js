// The calls of one trip: parallel arrays by position, with the column names of readStopTimes.
import { SECONDS_PER_DAY } from '../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/callFlags.js';
import { BLANK_TIME } from './fields.js';

/** Collects the calls from the given `rowIndexes` of `stopTimes`, ordered by sequence and without duplicate rows. */
export function collectCalls(stopTimes, rowIndexes) {
  const { sequences, stopIndexes, arrivalSeconds, departureSeconds } = stopTimes;
  const isDuplicate = (row, other) => sequences[row] === sequences[other] && stopIndexes[row] === stopIndexes[other];
  const rows = Array.from(rowIndexes)
    .sort((first, second) => sequences[first] - sequences[second] || arrivalSeconds[first] - arrivalSeconds[second])
    .filter((row, index, sortedRows) => index === 0 || !isDuplicate(row, sortedRows[index - 1]));

  const flags = rows.map((row) => stopTimes.flags[row]);
  if (rows.length > 0) {
    flags[0] &= ~CAN_ALIGHT;
    flags[rows.length - 1] &= ~CAN_BOARD;
  }
  return {
    flags,
    sequences: rows.map((row) => sequences[row]),
    stopIndexes: rows.map((row) => stopIndexes[row]),
    arrivalSeconds: rows.map((row) => (arrivalSeconds[row] === BLANK_TIME ? departureSeconds : arrivalSeconds)[row]),
    departureSeconds: rows.map(
      (row) => (departureSeconds[row] === BLANK_TIME ? arrivalSeconds : departureSeconds)[row],
    ),
    headsignIndexes: rows.map((row) => stopTimes.headsignIndexes[row]),
    distances: rows.map((row) => stopTimes.distances[row]),
  };
}

/** A time more than half a day before `previousSeconds` has wrapped at midnight; a smaller step back is clamped. */
function repairTime(seconds, previousSeconds) {
  const hasWrapped = previousSeconds - seconds > SECONDS_PER_DAY / 2;
  return Math.max(previousSeconds, hasWrapped ? seconds + SECONDS_PER_DAY : seconds);
}

/** Makes the times that are not blank non-decreasing, in place. Returns whether any time changed. */
export function repairBackwardTimes({ arrivalSeconds, departureSeconds }) {
  let previousSeconds = 0;
  let isRepaired = false;
  for (let position = 0; position < arrivalSeconds.length; position++) {
    if (arrivalSeconds[position] === BLANK_TIME) continue;
    const arrival = repairTime(arrivalSeconds[position], previousSeconds);
    const departure = repairTime(departureSeconds[position], arrival);
    isRepaired ||= arrival !== arrivalSeconds[position] || departure !== departureSeconds[position];
    arrivalSeconds[position] = arrival;
    departureSeconds[position] = departure;
    previousSeconds = departure;
  }
  return isRepaired;
}

/** Whether `distances` never decrease from `start` to `end` and cover some length. NaN fails every comparison. */
function isIncreasing(distances, start, end) {
  for (let position = start; position < end; position++) {
    if (!(distances[position + 1] >= distances[position])) return false;
  }
  return distances[end] > distances[start];
}

function interpolateSpan(calls, patternOffsetsMetres, start, end) {
  const distances = [calls.distances, patternOffsetsMetres].find((candidate) => isIncreasing(candidate, start, end));
  const startSeconds = calls.departureSeconds[start];
  const spanSeconds = calls.arrivalSeconds[end] - startSeconds;
  for (let position = start + 1; position < end; position++) {
    const fraction = distances
      ? (distances[position] - distances[start]) / (distances[end] - distances[start])
      : (position - start) / (end - start);
    calls.arrivalSeconds[position] = startSeconds + Math.round(spanSeconds * fraction);
    calls.departureSeconds[position] = calls.arrivalSeconds[position];
  }
}

/**
 * Fills blank times in place, by the feed's own distances where it has them and else by `patternOffsetsMetres`.
 * The first and the last call must have a time.
 */
export function interpolateBlankTimes(calls, patternOffsetsMetres) {
  let start = 0;
  for (let end = 1; end < calls.arrivalSeconds.length; end++) {
    if (calls.arrivalSeconds[end] === BLANK_TIME) continue;
    if (end > start + 1) interpolateSpan(calls, patternOffsetsMetres, start, end);
    start = end;
  }
}
