// The calls of one trip: parallel arrays by position, with the column names of readStopTimes.
import { SECONDS_PER_DAY } from '../time/serviceDay.js';
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/callFlags.js';
import { BLANK_TIME } from './fields.js';

/** Orders rows by sequence, and removes repeated rows. */
function orderRows({ sequences, stopIndexes, arrivalSeconds }, rows) {
  if (rows.every((row, index) => index === 0 || sequences[row] > sequences[rows[index - 1]])) return rows;
  const isDuplicate = (row, other) => sequences[row] === sequences[other] && stopIndexes[row] === stopIndexes[other];
  return rows
    .sort((first, second) => sequences[first] - sequences[second] || arrivalSeconds[first] - arrivalSeconds[second])
    .filter((row, index) => index === 0 || !isDuplicate(row, rows[index - 1]));
}

function selectValues(column, rows) {
  const values = new Array(rows.length);
  for (let index = 0; index < rows.length; index++) values[index] = column[rows[index]];
  return values;
}

/** Collects the calls from `rowIndexes` of `stopTimes`. A call with only one of its two times gets it for both. */
export function collectCalls(stopTimes, rowIndexes) {
  const rows = orderRows(stopTimes, rowIndexes);
  const flags = selectValues(stopTimes.flags, rows);
  const arrivalSeconds = selectValues(stopTimes.arrivalSeconds, rows);
  const departureSeconds = selectValues(stopTimes.departureSeconds, rows);
  for (let position = 0; position < rows.length; position++) {
    if (position === 0) flags[position] &= ~CAN_ALIGHT;
    if (position === rows.length - 1) flags[position] &= ~CAN_BOARD;
    if (arrivalSeconds[position] === BLANK_TIME) arrivalSeconds[position] = departureSeconds[position];
    if (departureSeconds[position] === BLANK_TIME) departureSeconds[position] = arrivalSeconds[position];
  }
  return {
    flags,
    arrivalSeconds,
    departureSeconds,
    sequences: selectValues(stopTimes.sequences, rows),
    stopIndexes: selectValues(stopTimes.stopIndexes, rows),
    headsignIndexes: selectValues(stopTimes.headsignIndexes, rows),
    // Only interpolation reads distances.
    distances: arrivalSeconds.includes(BLANK_TIME) ? Array.from(rows, (row) => stopTimes.distances[row]) : [],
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
