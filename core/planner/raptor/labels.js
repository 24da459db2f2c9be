// The labels of a range search, as `labels[round][index]`, where `round` counts from 1 and `index` is a node or a call.
// A label holds the best value with at most `round` boardings, and is kept from one departure to the next.
//
//   readyTimes    by node: the earliest time at which the rider can make the round's boarding there
//   earliestRuns  by call: the earliest run on which the rider can arrive there
//   arrivalTimes  by node: the earliest time at which the rider can alight there
import { MAX_BOARDINGS } from '../rules.js';
import { UNREACHED } from './searchNetwork.js';

export function createLabels(count) {
  const values = new Int32Array(count * MAX_BOARDINGS).fill(UNREACHED);
  const labels = [null];
  for (let round = 1; round <= MAX_BOARDINGS; round++) labels.push(values.subarray((round - 1) * count, round * count));
  return labels;
}

/** Lowers the label of `index` to `value` for `round` and every later round. */
export function lowerLabel(labels, index, round, value) {
  for (let laterRound = round; laterRound < labels.length && value < labels[laterRound][index]; laterRound++) {
    labels[laterRound][index] = value;
  }
}
